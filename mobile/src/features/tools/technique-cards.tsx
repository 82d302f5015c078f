import {
  EXERCISE_NAMES,
  type ExerciseId,
  type Suggestion,
  suggestTechniques,
} from '@predictions/core';
import type { ReactNode } from 'react';

import { usePreferences } from '../../shell/account';
import { TouchableCard } from '../../ui/card';
import { IconBadge } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { EXERCISE_ICONS } from './exercise-icons';

interface Props {
  onChoose: (id: ExerciseId) => void;
}

/** The ten techniques, in the order that suits this user. */
export function TechniqueCards({ onChoose }: Props): ReactNode {
  const { anxietyTypes } = usePreferences();

  return (
    <Column gap="sm">
      {suggestTechniques(anxietyTypes).map((suggestion) => (
        <TechniqueCard key={suggestion.exercise.id} onChoose={onChoose} {...suggestion} />
      ))}
    </Column>
  );
}

function TechniqueCard({ exercise, reason, onChoose }: Props & Suggestion): ReactNode {
  const { id, kind, minutes, purpose } = exercise;
  const name = EXERCISE_NAMES[id];
  const school = kind.toUpperCase();

  return (
    <TouchableCard
      label={`${name}. ${school}, ${minutes} minutes. ${purpose} ${reason ?? ''}`}
      onPress={() => onChoose(id)}
    >
      <Row>
        <IconBadge name={EXERCISE_ICONS[id]} />
        <Column gap="none" fill>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="muted">
            {school} · {minutes} min
          </Text>
        </Column>
      </Row>
      <Text>{purpose}</Text>
      {reason !== null && (
        <Text variant="caption" color="accent">
          {reason}
        </Text>
      )}
    </TouchableCard>
  );
}
