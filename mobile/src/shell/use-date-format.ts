import { useMemo } from 'react';

import { useTimeZone } from './use-time';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  dayAndTime: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/**
 * Gives a function that writes a time in the phone's language and zone. Making one is slow on
 * Hermes, so a list makes one for all of its rows.
 */
export function useDateFormat(style: keyof typeof STYLES): (time: number) => string {
  const timeZone = useTimeZone();

  return useMemo(() => {
    const formatter = new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone });

    return (time) => formatter.format(time);
  }, [style, timeZone]);
}
