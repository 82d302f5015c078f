import { CATEGORIES, type Category, CATEGORY_LABELS } from '@predictions/core';

import type { Option } from '../../ui/chips';
import type { IconName } from '../../ui/icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  health: 'pulse-outline',
  work: 'briefcase-outline',
  relationships: 'heart-outline',
  finances: 'wallet-outline',
  social: 'people-outline',
};

export const CATEGORY_OPTIONS: Option<Category>[] = CATEGORIES.map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category],
}));
