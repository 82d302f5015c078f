import { isDealtWith, planReminders, type WorryFacts } from '@predictions/core';

import type { Phone } from '../../data/phone';
import type { Services } from '../../shell/services';
import { FIRST_WORRY } from '../onboarding/answers';
import { KNOWN_PERMISSION } from './remembered';

/** Makes the step that brings the phone's notifications into line with the plan. */
export function createScheduleStep(services: Services, phone: Phone): () => Promise<void> {
  const { notifications, clock, lifecycle } = services;
  // After a force-stop Android still lists alarms that it has cleared, so a launch sets them anew.
  let isFirstRun = true;
  // A run in the background plans from here. Planning from the present would prolong the digests,
  // and cancel a reminder that Android is late in delivering.
  let lastOpen = clock.now();

  return async () => {
    const permission = await notifications.permission();
    const existing = await notifications.scheduledIds();
    const worries = permission === 'granted' ? worriesToRemindOf(phone) : null;

    const now = clock.now();
    if (lifecycle.presence() !== 'background') lastOpen = now;
    const plan = planReminders(worries ?? [], lastOpen, clock.timeZone());

    const unwanted = existing.filter((id) => !plan.some((reminder) => reminder.id === id));
    const missing = plan.filter(({ id, at }) => at > now && (isFirstRun || !existing.includes(id)));
    // Cancelling comes first, to stay within the number that iOS keeps.
    for (const id of unwanted) await notifications.cancel(id);
    for (const reminder of missing) await notifications.schedule(reminder);
    isFirstRun = false;

    await dismissDealtWith(services, worries);
    if (permission !== phone.installation.get(KNOWN_PERMISSION)) {
      phone.installation.set(KNOWN_PERMISSION, permission);
    }
  };
}

/** Null when nobody on this phone wants reminders. */
function worriesToRemindOf({ state, local }: Phone): WorryFacts[] | null {
  const { account } = state.getState();

  if (account === null) {
    const firstWorry = local.get(FIRST_WORRY);
    return firstWorry && [{ ...firstWorry, outcome: null, resolvedAt: null }];
  }

  const { remindersEnabled } = account.preferences.state.getState();
  return remindersEnabled ? account.journal.state.getState().open : null;
}

async function dismissDealtWith(
  { notifications, clock }: Services,
  worries: WorryFacts[] | null,
): Promise<void> {
  for (const { id, destination } of await notifications.delivered()) {
    if (worries === null || isDealtWith(destination, worries, clock.now())) {
      await notifications.dismiss(id);
    }
  }
}
