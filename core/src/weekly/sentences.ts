import { countWorries, listInWords } from '../scoring/sentences';
import type { WeeklyReport } from './weekly-report';

/** "Tuesday was your busiest day, with 3 of the week's 7 worries." A tie names every tied day. */
export function busiestDaySentence({ busiestDays, days, logged }: WeeklyReport): string {
  const names = listInWords(busiestDays);
  const most = Math.max(...days.map((day) => day.logged));

  if (logged === 0) return 'You logged no new worries.';
  if (most === logged) return `You logged ${countWorries(logged)}, on ${names}.`;
  if (busiestDays.length === 1) {
    return `${names} was your busiest day, with ${most} of the week's ${logged} worries.`;
  }

  return `${names} were your busiest days, with ${countWorries(most)} each.`;
}
