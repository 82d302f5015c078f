import { EMPTY_WORRY_DRAFT, type WorryDraft, worryDraftSchema } from '@predictions/core';

import type { LocalValue } from '../../data/local-values';

export const WORRY_DRAFT: LocalValue<WorryDraft> = {
  key: 'worryDraft',
  schema: worryDraftSchema,
  fallback: EMPTY_WORRY_DRAFT,
};
