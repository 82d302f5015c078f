import { MAX_IMPORT_BYTES } from '@predictions/core';
import { useState } from 'react';

import { useAccount } from '../../shell/account';
import { useServices } from '../../shell/services';
import { importJournal, type ImportResult } from './import-journal';

type ImportState =
  | { status: 'idle' | 'reading' | 'interrupted' }
  | { status: 'merging'; fractionDone: number }
  | ImportResult;

export function useImport(): { state: ImportState; start: () => Promise<void> } {
  const { files, monitoring } = useServices();
  const account = useAccount();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  async function showProgress(fractionDone: number): Promise<void> {
    setState({ status: 'merging', fractionDone });
    await new Promise(requestAnimationFrame);
  }

  async function pickAndImport(): Promise<ImportState> {
    const picked = await files.pickText(MAX_IMPORT_BYTES);
    if (picked.status === 'cancelled') return { status: 'idle' };
    if (picked.status === 'tooLarge') return { status: 'refused', problem: 'tooLarge' };

    return monitoring.time('import', () => importJournal(account, picked.text, showProgress));
  }

  async function start(): Promise<void> {
    setState({ status: 'reading' });

    try {
      setState(await pickAndImport());
    } catch (error) {
      monitoring.report(error);
      setState({ status: 'interrupted' });
    }
  }

  return { state, start };
}
