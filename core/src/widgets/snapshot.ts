import { z } from 'zod';

import type { Preferences } from '../account/preferences';
import type { Score } from '../scoring/score';
import { timeSchema } from '../time';
import { categorySchema, type WorryFacts } from '../worry/worry';

const DEADLINES_SHOWN = 3;

export const widgetSnapshotSchema = z.object({
  score: z.object({ gap: z.number(), resolved: z.int() }).nullable(),
  pending: z.int(),
  deadlines: z.array(z.object({ at: timeSchema, category: categorySchema.nullable() })),
});
/** All that leaves the encrypted journal for the home screen. No field can hold free text. */
export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

export const EMPTY_WIDGET_SNAPSHOT: WidgetSnapshot = { score: null, pending: 0, deadlines: [] };

/** Takes the open worries with the soonest deadline first. */
export function widgetSnapshot(
  { score, open }: { score: Score | null; open: readonly WorryFacts[] },
  { blurEnabled, scoresHidden }: Preferences,
): WidgetSnapshot {
  return {
    score: score && !scoresHidden ? { gap: score.gap, resolved: score.resolved } : null,
    pending: open.length,
    deadlines: open.slice(0, DEADLINES_SHOWN).map(({ deadline, category }) => ({
      at: deadline,
      category: blurEnabled ? null : category,
    })),
  };
}
