import {
  dayContent,
  type DayNumber,
  type ProgramFocus,
  type ScheduledDay,
} from '@predictions/core';

export const PROGRAM_NAME = 'Seven-day program';

/** Until the focus is fixed, days 4 to 7 go by what they are about for everyone. */
const THEMES: Partial<Record<DayNumber, string>> = {
  4: 'Your own pattern',
  5: 'Trying something different',
  6: 'Letting it rest',
  7: 'What to keep',
};

export function dayName(day: DayNumber, focus: ProgramFocus | null): string {
  return `Day ${day}: ${dayContent(day, focus)?.title ?? THEMES[day]}`;
}

export function dayStatus(scheduled: ScheduledDay): string {
  switch (scheduled.status) {
    case 'finished':
      return 'Done';
    case 'open':
      return 'Ready when you are';
    case 'locked':
      return scheduled.daysToWait === 1
        ? 'Opens tomorrow'
        : `Opens in ${scheduled.daysToWait} days`;
  }
}
