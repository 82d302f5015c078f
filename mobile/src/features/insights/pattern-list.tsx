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
import type { ReactNode } from 'react';

import type { IconName } from '../../ui/icon';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { CATEGORY_ICONS } from '../worries/categories';

export function PatternList({ patterns }: { patterns: readonly Pattern[] }): ReactNode {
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
        {patterns.map((pattern, rank) => (
          <ListRow
            key={pattern.id}
            icon={iconOf(pattern)}
            title={patternTitle(pattern)}
            detail={[patternSize(pattern), patternFalseAlarms(pattern)].join('\n').trim()}
            onPress={() => router.navigate(`/patterns/${rank}`)}
          />
        ))}
      </List>
      {patterns.some(needsSymptomCaution) && (
        <Text variant="caption" color="muted">
          {SYMPTOM_CAUTION}
        </Text>
      )}
    </Section>
  );
}

function iconOf({ keyword, categories: [category] }: Pattern): IconName {
  return keyword === null && category ? CATEGORY_ICONS[category] : 'repeat-outline';
}
