import { type ToolSession, toolSessions } from '@predictions/core';
import { useMemo } from 'react';

import { useRecords } from '../../../shell/account';

export function useToolSessions(): ToolSession[] {
  const sessions = useRecords('exerciseSession');

  return useMemo(() => toolSessions(sessions), [sessions]);
}
