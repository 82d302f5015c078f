import {
  fixedFocus,
  type ProgramFocus,
  programSchedule,
  type ScheduledDay,
} from '@predictions/core';
import { useMemo } from 'react';

import { useAccount, useRecords } from '../../shell/account';
import { useServices } from '../../shell/services';
import { useNow, useTimeZone } from '../../shell/use-time';
import { createProgramActions, type ProgramActions } from './program-actions';

interface Program {
  /** Null before the start. */
  schedule: ScheduledDay[] | null;
  focus: ProgramFocus | null;
}

export function useProgram(): Program {
  const records = useRecords('programDay');
  const now = useNow();
  const zone = useTimeZone();

  return { schedule: programSchedule(records, now, zone), focus: fixedFocus(records) };
}

export function useProgramActions(): ProgramActions {
  const account = useAccount();
  const services = useServices();

  return useMemo(() => createProgramActions(account, services), [account, services]);
}
