import { CATEGORY_LABELS, OUTCOME_LABELS, type Worry, type WorryStatus } from '@predictions/core';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { TouchableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { CATEGORY_ICONS } from './categories';
import { worryText } from './worry-text';

interface Props {
  worry: Worry;
  status: WorryStatus;
  /** Its deadline, or the day that it was resolved, in words. */
  when: string;
}

export function WorryRow({ worry, status, when }: Props): ReactNode {
  const prediction = `${CATEGORY_LABELS[worry.category]} · ${worry.probability}%`;
  const tag = tagFor(worry, status);

  return (
    <TouchableCard
      label={[worryText(worry), prediction, tag.label, when].join(', ')}
      onPress={() => router.navigate(`/worries/${worry.id}`)}
    >
      <Row wrap spread gap="sm">
        <Row gap="sm">
          <Icon name={CATEGORY_ICONS[worry.category]} size={17} color="muted" />
          <Text variant="tag" color="muted">
            {prediction}
          </Text>
        </Row>
        <Tag {...tag} />
      </Row>
      <Text numberOfLines={3} color={worry.words ? 'text' : 'muted'}>
        {worryText(worry)}
      </Text>
      <Text variant="caption" color="muted">
        {when}
      </Text>
    </TouchableCard>
  );
}

function tagFor({ outcome }: Worry, status: WorryStatus): ComponentProps<typeof Tag> {
  if (outcome !== null)
    return { label: OUTCOME_LABELS[outcome], tone: outcome === 'not' ? 'accent' : 'muted' };
  if (status === 'due') return { label: 'Ready to resolve', tone: 'ready' };

  return { label: 'Pending', tone: 'muted' };
}
