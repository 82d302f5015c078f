import { useEffect, useMemo } from 'react';

import type { Phone } from '../../data/phone';
import { createScheduler } from '../../data/sync/scheduler';
import { useAccountIfSignedIn, usePhone } from '../../shell/phone';
import { type Services, useServices } from '../../shell/services';
import { useTimeZone } from '../../shell/use-time';

type Step = () => Promise<void>;

/**
 * Keeps something outside the app in line with the journal. The step runs at start, on foreground,
 * and when the account, its worries, its preferences or the zone change. Runs never overlap, and a
 * failed one is retried. Gives a function that asks for another run.
 */
export function useJournalStep(createStep: (services: Services, phone: Phone) => Step): Step {
  const services = useServices();
  const phone = usePhone();
  const account = useAccountIfSignedIn();
  const zone = useTimeZone();

  const scheduler = useMemo(
    () => createScheduler(services, createStep(services, phone)),
    [createStep, services, phone],
  );

  useEffect(() => {
    scheduler.start();
    return scheduler.stop;
  }, [scheduler]);

  useEffect(() => {
    const run = (): void => void scheduler.run();
    const subscriptions = [
      services.clock.onChange(run),
      account?.journal.state.subscribe((next, previous) => {
        if (next.worries !== previous.worries) run();
      }),
      account?.preferences.state.subscribe(run),
      account?.session.state.subscribe(run),
    ];
    run();

    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, [scheduler, services, account, zone]);

  return scheduler.run;
}
