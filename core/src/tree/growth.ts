import { MILESTONE_THRESHOLDS, type MilestoneThreshold } from './milestone';

export type TreeStage = 'seed' | 'sprout' | 'sapling' | 'youngTree' | 'tree' | 'oak';

export const MILESTONE_STAGES: Record<MilestoneThreshold, TreeStage> = {
  5: 'sprout',
  10: 'sapling',
  25: 'youngTree',
  50: 'tree',
  100: 'oak',
};

export interface NextStage {
  stage: TreeStage;
  /** How many more false alarms it takes. */
  remaining: number;
  /** Counted from zero, so that reaching a milestone never empties the bar. */
  fraction: number;
}

export interface TreeGrowth {
  stage: TreeStage;
  next: NextStage | null;
}

/** Deleting worries lowers the count, but never takes the tree below a recorded milestone. */
export function treeGrowth(
  falseAlarms: number,
  recorded: readonly MilestoneThreshold[],
): TreeGrowth {
  const highestCount = Math.max(falseAlarms, ...recorded);
  const reached = MILESTONE_THRESHOLDS.filter((threshold) => threshold <= highestCount).at(-1);
  const ahead = MILESTONE_THRESHOLDS.find((threshold) => threshold > highestCount);

  return {
    stage: reached === undefined ? 'seed' : MILESTONE_STAGES[reached],
    next: ahead === undefined ? null : nextStage(falseAlarms, ahead),
  };
}

function nextStage(falseAlarms: number, threshold: MilestoneThreshold): NextStage {
  return {
    stage: MILESTONE_STAGES[threshold],
    remaining: threshold - falseAlarms,
    fraction: falseAlarms / threshold,
  };
}
