import {
  CATEGORY_PATTERN_DAYS,
  MIN_PATTERN_WORRIES,
  needsSymptomCaution,
  type Pattern,
  patternFalseAlarms,
  patternSize,
  patternTitle,
  SYMPTOM_CAUTION,
} from '@predictions/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '../../ui/button';
import type { IconName } from '../../ui/icon';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { CATEGORY_ICONS } from '../worries/categories';

const SHOWN_OF_EACH_KIND = 2;

export function PatternList({ patterns }: { patterns: readonly Pattern[] }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? patterns : strongestOf(patterns);

  if (patterns.length === 0) {
    return (
      <Section title="Patterns">
        <Notice
          icon="repeat-outline"
          title="Nothing keeps coming back"
          message={`A pattern shows when ${MIN_PATTERN_WORRIES} worries share a word, or share a category within ${CATEGORY_PATTERN_DAYS} days.`}
        />
      </Section>
    );
  }

  return (
    <Section title="Patterns">
      <List>
        {shown.map((pattern) => (
          <ListRow
            key={pattern.id}
            icon={iconOf(pattern)}
            title={patternTitle(pattern)}
            detail={[patternSize(pattern), patternFalseAlarms(pattern)].join('\n').trim()}
            onPress={() => router.navigate(`/patterns/${patterns.indexOf(pattern)}`)}
          />
        ))}
      </List>
      {shown.some(needsSymptomCaution) && (
        <Text variant="caption" color="muted">
          {SYMPTOM_CAUTION}
        </Text>
      )}
      {shown.length < patterns.length && (
        <Button
          kind="quiet"
          label={`Show ${patterns.length - shown.length} more`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

function strongestOf(patterns: readonly Pattern[]): Pattern[] {
  const keywords = patterns.filter(({ keyword }) => keyword !== null);
  const categories = patterns.filter(({ keyword }) => keyword === null);

  return [...keywords.slice(0, SHOWN_OF_EACH_KIND), ...categories.slice(0, SHOWN_OF_EACH_KIND)];
}

function iconOf({ keyword, categories: [category] }: Pattern): IconName {
  return keyword === null && category ? CATEGORY_ICONS[category] : 'repeat-outline';
}
