import type { CategoryScore } from '../scoring/categories';
import { categoriesInWords, countWorries, listInWords, wholePercent } from '../scoring/sentences';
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

export function closestCategorySentence(categories: readonly CategoryScore[]): string {
  const best = Math.max(...categories.map(({ score }) => wholePercent(score.calibration)));
  const closest = categories.filter(({ score }) => wholePercent(score.calibration) === best);
  const names = categoriesInWords(closest.map(({ category }) => category));

  if (closest.length === categories.length) {
    return `Your accuracy was ${best}% in ${names}.`;
  }

  return `Your predictions came closest in ${names}, at ${best}%.`;
}
