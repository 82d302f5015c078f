import {
  type ChatMessage,
  DAY,
  HOUR,
  type Milestone,
  type Prediction,
  type Worry,
} from '@predictions/core';

export const NOW = Date.parse('2027-03-04T09:00:00Z');

export function words(text: string) {
  return { text, worst: '', best: '', likely: '' };
}

/** Already due at NOW, so that it can be resolved either way. */
export function aPrediction(overrides?: Partial<Prediction>): Prediction {
  return {
    id: crypto.randomUUID(),
    category: 'work',
    probability: 80,
    createdAt: NOW - DAY,
    deadline: NOW - HOUR,
    words: words('I will freeze in the meeting'),
    ...overrides,
  };
}

export function aWorry(overrides?: Partial<Worry>): Worry {
  const resolvedAt = overrides?.outcome ? NOW : null;

  return { ...aPrediction(), outcome: null, resolvedAt, reflection: null, ...overrides };
}

export function asRecords(...worries: Worry[]) {
  return worries.map((value) => ({ kind: 'worry' as const, value }));
}

export function manyWorries(count: number, overrides?: Partial<Worry>) {
  return asRecords(...Array.from({ length: count }, () => aWorry(overrides)));
}

export function aMilestone(overrides?: Partial<Milestone>): Milestone {
  return { id: 'milestone-5', threshold: 5, reachedAt: NOW, seen: false, ...overrides };
}

export function aChatMessage(overrides?: Partial<ChatMessage>): ChatMessage {
  return {
    id: crypto.randomUUID(),
    role: 'user',
    text: 'I cannot sleep',
    createdAt: NOW,
    flaggedCrisis: false,
    ...overrides,
  };
}
