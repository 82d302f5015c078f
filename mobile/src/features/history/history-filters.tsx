import { OUTCOME_LABELS, OUTCOMES, type WorryFilter } from '@predictions/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, type Option } from '../../ui/chips';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Input } from '../../ui/text-field';
import { GUTTER, space } from '../../ui/theme';
import { CATEGORY_OPTIONS } from '../worries/categories';

const OUTCOME_OPTIONS = OUTCOMES.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

interface Props {
  filter: WorryFilter;
  onChange: (filter: WorryFilter) => void;
  /** How many worries were found. */
  summary: string;
}

export function HistoryFilters({ filter, onChange, summary }: Props): ReactNode {
  return (
    <Column gap="sm">
      <Input
        role="searchbox"
        label="Search your worries"
        placeholder="Search your worries"
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <FilterChips
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterChips
        options={OUTCOME_OPTIONS}
        value={filter.outcome}
        onChange={(outcome) => onChange({ ...filter, outcome })}
      />
      <Text variant="caption" color="muted" aria-live="polite" style={styles.summary}>
        {summary}
      </Text>
    </Column>
  );
}

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Tapping the chosen chip takes the filter off. */
function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          icon={option.icon}
          chosen={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -GUTTER },
  chips: { gap: space.sm, paddingHorizontal: GUTTER },
  summary: { marginTop: space.sm },
});
