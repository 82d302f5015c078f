import type { Category, Comparison, Outcome } from './worry';

export const CATEGORY_LABELS: Record<Category, string> = {
  health: 'Health',
  work: 'Work',
  relationships: 'Relationships',
  finances: 'Finances',
  social: 'Social',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  happened: 'Happened',
  partial: 'Partially happened',
  not: "Didn't happen",
};

export const COMPARISON_LABELS: Record<Comparison, string> = {
  better: 'Better than I feared',
  same: 'About as I feared',
  worse: 'Worse than I feared',
};
