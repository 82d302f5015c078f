import { EMPTY_WIDGET_SNAPSHOT, widgetSnapshot } from '@predictions/core';

import type { Phone } from '../../data/phone';
import type { Services } from '../../shell/services';
import { useJournalStep } from '../reminders/use-journal-step';

/** Used once, above sign-in, so that it is still there to clear the widgets afterwards. */
export function useWidgets(): void {
  useJournalStep(createWidgetStep);
}

function createWidgetStep({ widgets }: Services, phone: Phone): () => Promise<void> {
  return () => {
    const { account } = phone.state.getState();
    if (account === null) return widgets.show(EMPTY_WIDGET_SNAPSHOT);

    const { journal, preferences } = account;
    return widgets.show(widgetSnapshot(journal.state.getState(), preferences.state.getState()));
  };
}
