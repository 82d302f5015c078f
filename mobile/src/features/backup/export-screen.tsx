import { countOf, writeExport } from '@predictions/core';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAccount, usePreferences } from '../../shell/account';
import { useServices } from '../../shell/services';
import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useSharing } from '../share/use-sharing';

export function ExportScreen(): ReactNode {
  const { clock, files, monitoring } = useServices();
  const journal = useStore(useAccount().journal.state);
  const preferences = usePreferences();

  const { isBusy, start } = useSharing(async () => {
    const now = clock.now();
    const today = DateTime.fromMillis(now, { zone: clock.timeZone() }).toISODate();
    const text = monitoring.time('export', () => writeExport({ ...journal, preferences }, now));

    await files.shareText({
      name: `predictions-${today}.json`,
      mimeType: 'application/json',
      text,
    });
  });

  const footer = <Button label="Export" icon="share-outline" busy={isBusy} onPress={start} />;

  return (
    <Screen title="Export to JSON" footer={footer}>
      <Intro
        icon="document-outline"
        title="A copy that is yours"
        message="One file with your worries, exercises, safety plan, program, chat and settings. You can import it on any phone."
      />
      <Gaps />
      <Notice
        icon="lock-open-outline"
        title="The file isn't encrypted"
        message="Anyone who has it can read it, so save it somewhere private. The app keeps no copy."
      />
    </Screen>
  );
}

/** Says what an export made now would lack. */
function Gaps(): ReactNode {
  const { journal, sync } = useAccount();
  const closed = useStore(journal.state, (state) => state.unopened + state.unreadable);
  const isBehind = useStore(sync.state, (state) => state.remaining > 0 || !state.lastSyncedAt);

  return (
    <>
      {closed > 0 && (
        <Notice
          tone="attention"
          title="Some words will be missing"
          message={`This phone can't open the words of ${countOf(closed, 'record')}, so the file won't have them.`}
        />
      )}
      {isBehind && (
        <Notice
          tone="attention"
          title="This phone hasn't finished syncing"
          message="The file will have only what is on this phone so far."
        />
      )}
    </>
  );
}
