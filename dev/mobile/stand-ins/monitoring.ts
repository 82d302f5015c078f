import type { Monitoring } from '@predictions/mobile/src/device/monitoring';

export interface StandInMonitoring extends Monitoring {
  reported: unknown[];
}

export function createStandInMonitoring(): StandInMonitoring {
  const reported: unknown[] = [];

  return { reported, report: (error) => reported.push(error), time: (_name, task) => task() };
}
