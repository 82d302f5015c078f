import { useEffect } from 'react';

import { usePhone } from '../../shell/phone';
import { useLocalValue } from '../../shell/use-local-value';
import { FIRST_WORRY } from '../onboarding/answers';
import { createPushTokenStep } from './push-token';
import { KNOWN_PERMISSION } from './remembered';
import { createScheduleStep } from './schedule';
import { useJournalStep } from './use-journal-step';

/** Used once, above sign-in, since onboarding's worry has a reminder and signing out cancels all. */
export function useReminders(): void {
  const { local, installation } = usePhone();
  const firstWorry = useLocalValue(local, FIRST_WORRY);
  const permission = useLocalValue(installation, KNOWN_PERMISSION);
  const updateSchedule = useJournalStep(createScheduleStep);
  const updatePushToken = useJournalStep(createPushTokenStep);

  useEffect(() => {
    void updateSchedule();
    void updatePushToken();
  }, [updateSchedule, updatePushToken, firstWorry, permission]);
}
