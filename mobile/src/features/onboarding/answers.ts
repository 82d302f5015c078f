import {
  type AnxietyType,
  EMPTY_WORRY_DRAFT,
  type Prediction,
  predictionSchema,
  preferencesSchema,
  type WorryDraft,
  worryDraftSchema,
} from '@predictions/core';

import type { LocalValue } from '../../data/local-values';

// Until someone signs in there is no journal, so onboarding keeps its answers on the phone.

export const CHOSEN_ANXIETY_TYPES: LocalValue<AnxietyType[]> = {
  key: 'onboarding.anxietyTypes',
  schema: preferencesSchema.shape.anxietyTypes,
  fallback: [],
};

export const FIRST_WORRY_DRAFT: LocalValue<WorryDraft> = {
  key: 'onboarding.draft',
  schema: worryDraftSchema,
  fallback: { ...EMPTY_WORRY_DRAFT, probability: 70 },
};

export const FIRST_WORRY: LocalValue<Prediction | null> = {
  key: 'onboarding.worry',
  schema: predictionSchema.nullable(),
  fallback: null,
};
