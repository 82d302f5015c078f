import { milestoneId, milestoneToCelebrate, newlyReached } from '@predictions/core';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useAccount, usePreferences, useScore } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useSave } from '../../shell/use-save';
import { useIsLocked } from '../privacy/use-is-locked';
import { useRecordedMilestones } from './use-recorded-milestones';

/**
 * Records each new milestone, then opens the highest. It waits for Home to have focus, because by
 * then the last outcome can no longer be undone.
 */
export function MilestoneCelebration(): ReactNode {
  const { journal, sync } = useAccount();
  const { clock } = useServices();
  const { scoresHidden } = usePreferences();
  const save = useSave();
  const recorded = useRecordedMilestones();
  const falseAlarms = useScore()?.falseAlarms ?? 0;

  const isInView = useIsInView();
  // A milestone's record can arrive on a later page than the worries that reached it.
  const isPulling = useStore(sync.state, (state) => state.remaining > 0);

  useFocusEffect(
    useCallback(() => {
      if (!isInView || isPulling) return;

      const celebrated = scoresHidden ? null : milestoneToCelebrate(falseAlarms, recorded);
      const isSaved = save(() => {
        for (const threshold of newlyReached(falseAlarms, recorded)) {
          journal.saveRecord('milestone', {
            id: milestoneId(threshold),
            threshold,
            reachedAt: clock.now(),
            seen: threshold === celebrated,
          });
        }
      });

      if (isSaved && celebrated !== null) router.navigate('/milestone');
    }, [isInView, isPulling, scoresHidden, falseAlarms, recorded, save, journal, clock]),
  );

  return null;
}

function useIsInView(): boolean {
  const { lifecycle } = useServices();
  const presence = useSyncExternalStore(lifecycle.onChange, lifecycle.presence);
  const isLocked = useIsLocked();

  return presence === 'active' && !isLocked;
}
