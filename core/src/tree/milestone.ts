import { z } from 'zod';

import { recordIdSchema } from '../sync/rows';
import { timeSchema } from '../time';

export const MILESTONE_THRESHOLDS = [5, 10, 25, 50, 100] as const;

export const milestoneSchema = z.object({
  id: recordIdSchema,
  threshold: z.literal(MILESTONE_THRESHOLDS),
  reachedAt: timeSchema,
  seen: z.boolean(),
});
export type Milestone = z.infer<typeof milestoneSchema>;
export type MilestoneThreshold = Milestone['threshold'];

/** Fixed, so that two phones that reach the same milestone write one record. */
export function milestoneId(threshold: MilestoneThreshold): string {
  return `milestone-${threshold}`;
}

/** The milestones that this many false alarms reach and that have no record yet, lowest first. */
export function newlyReached(
  falseAlarms: number,
  recorded: readonly MilestoneThreshold[],
): MilestoneThreshold[] {
  return MILESTONE_THRESHOLDS.filter(
    (threshold) => threshold <= falseAlarms && !recorded.includes(threshold),
  );
}

/** The highest new milestone, unless the tree has already grown past it. */
export function milestoneToCelebrate(
  falseAlarms: number,
  recorded: readonly MilestoneThreshold[],
): MilestoneThreshold | null {
  const highest = newlyReached(falseAlarms, recorded).at(-1);
  if (highest === undefined) return null;

  return recorded.every((threshold) => threshold < highest) ? highest : null;
}
