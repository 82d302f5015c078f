import { type FileProblem, MAX_IMPORT_MEGABYTES, MAX_IMPORT_RECORDS } from '@predictions/core';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Intro } from '../../ui/intro';
import { List, ListRow } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { ImportReportScreen } from './import-report-screen';
import { useImport } from './use-import';

const PROBLEMS: Record<FileProblem, string> = {
  tooLarge: `That file is over the limit of ${MAX_IMPORT_MEGABYTES} MB.`,
  tooManyRecords: `That file is over the limit of ${MAX_IMPORT_RECORDS.toLocaleString('en')} records.`,
  tooDeep: 'That file is nested far more deeply than an export is. Try the original file.',
  notAnExport:
    "That isn't an export from this app. Look for a name that starts with “predictions”. If you edited it, save it as UTF-8.",
  newerVersion: 'That file is from a newer version of this app. Update the app, then try again.',
  damaged: 'That export was cut short or its layout was changed. Try the original file.',
};

export function ImportScreen(): ReactNode {
  const { state, start } = useImport();
  if (state.status === 'imported') return <ImportReportScreen report={state.report} />;

  const footer = (
    <>
      {state.status === 'merging' && (
        <ProgressBar label="Importing" fraction={state.fractionDone} />
      )}
      <Button
        label={state.status === 'merging' ? 'Importing' : 'Choose a file'}
        busy={state.status === 'reading' || state.status === 'merging'}
        onPress={() => void start()}
      />
    </>
  );

  return (
    <Screen title="Import" footer={footer}>
      {state.status === 'refused' && (
        <Notice
          tone="attention"
          title="Nothing was imported"
          message={`${PROBLEMS[state.problem]} Your journal is as it was.`}
        />
      )}
      {state.status === 'interrupted' && (
        <Notice
          tone="attention"
          title="The import didn't finish"
          message="Nothing was lost. Check that the file is an export and that this phone has free space, then try again."
        />
      )}
      <Intro
        icon="download-outline"
        title="Bring a journal back"
        message={`Choose a file that you exported from this app, up to ${MAX_IMPORT_MEGABYTES} MB.`}
      />
      <List>
        <ListRow
          icon="git-merge-outline"
          title="It only adds"
          detail="What you already have stays, so importing twice does no harm."
        />
        <ListRow
          icon="lock-closed-outline"
          title="Your past stays as it is"
          detail="No prediction is rewritten, and nothing that you deleted comes back."
        />
      </List>
    </Screen>
  );
}
