import { DateTime, type DurationLike } from 'luxon';
import { z } from 'zod';

import { DAY, HOUR, timeSchema } from '../time';

const DEADLINE_PRESETS = ['hour', 'tonight', 'tomorrow', 'week', 'month'] as const;
export type DeadlinePreset = (typeof DEADLINE_PRESETS)[number];

/** A preset, which becomes a time only when the worry is saved, or a time from the picker. */
export const deadlineChoiceSchema = z.union([z.enum(DEADLINE_PRESETS), timeSchema]);
export type DeadlineChoice = z.infer<typeof deadlineChoiceSchema>;

const MAX_DAYS_AHEAD = 365;
const EVENING_HOUR = 18;
const NIGHT_HOUR = 21;

export function deadlineFor(choice: DeadlineChoice, now: number, zone: string): number {
  function localTime(ahead: DurationLike, hour: number): number {
    const day = DateTime.fromMillis(now, { zone }).set({ hour }).startOf('hour');

    return day.plus(ahead).toMillis();
  }

  switch (choice) {
    case 'hour':
      return now + HOUR;
    case 'tonight':
      return localTime({ days: 0 }, NIGHT_HOUR);
    case 'tomorrow':
      return localTime({ days: 1 }, EVENING_HOUR);
    case 'week':
      return localTime({ weeks: 1 }, EVENING_HOUR);
    case 'month':
      return localTime({ months: 1 }, EVENING_HOUR);
    default:
      return choice;
  }
}

export function deadlineRange(now: number): { earliest: number; latest: number } {
  return { earliest: now + HOUR, latest: now + MAX_DAYS_AHEAD * DAY };
}

/** The presets that can be chosen now. "Tonight" drops out once it is under an hour away. */
export function availablePresets(now: number, zone: string): DeadlinePreset[] {
  const { earliest } = deadlineRange(now);

  return DEADLINE_PRESETS.filter((preset) => deadlineFor(preset, now, zone) >= earliest);
}

export function deadlineProblem(deadline: number, now: number): string | undefined {
  const { earliest, latest } = deadlineRange(now);

  if (deadline < earliest) return 'Choose a time at least an hour from now.';
  if (deadline > latest) return `Choose a time within ${MAX_DAYS_AHEAD} days.`;

  return undefined;
}
