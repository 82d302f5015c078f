import { MILESTONE_THRESHOLDS, milestoneId, type MilestoneThreshold } from '@predictions/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from '../../shell/account';

/** Lowest first. They are found by id, so those that this phone has no key to open count too. */
export function useRecordedMilestones(): MilestoneThreshold[] {
  const { journal } = useAccount();
  const selectRecorded = useShallow(() =>
    MILESTONE_THRESHOLDS.filter((threshold) => journal.has('milestone', milestoneId(threshold))),
  );

  return useStore(journal.state, selectRecorded);
}
