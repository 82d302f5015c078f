import {
  busiestDaySentence,
  CATEGORY_LABELS,
  closestCategorySentence,
  countWorries,
  falseAlarmSentence,
  formatPercent,
  headlineSentence,
  type Period,
  type WeeklyReport,
} from '@predictions/core';
import { DateTime } from 'luxon';

import {
  figure,
  footnote,
  heading,
  link,
  mailBody,
  paragraph,
  type Part,
  table,
} from '../email/mail-body';
import type { Mail } from '../email/mailer';

// A lock screen shows the subject and the first lines, so neither says what the app is for.
const SUBJECT = 'Your weekly report';
const OPENING =
  "Here's a look back at last week, in your own numbers. There's nothing that you need to do, so read it whenever you have a quiet moment. It's in the app too.";

interface Reader {
  address: string;
  timeZone: string;
  unsubscribeUrl: string;
}

export function reportMail(
  report: WeeklyReport,
  { address, timeZone, unsubscribeUrl }: Reader,
): Mail {
  const body = mailBody(weekInWords(report.week, timeZone), [
    paragraph(OPENING),
    ...outcomes(report),
    ...dayByDay(report),
    footnote(
      "This email never holds what you wrote, which we can't read. Predictions is a self-help journal, not medical care.",
    ),
    link('Unsubscribe', unsubscribeUrl),
  ]);

  return { to: address, subject: SUBJECT, unsubscribeUrl, ...body };
}

function weekInWords({ start, end }: Period, zone: string): string {
  return [start, end - 1]
    .map((time) => DateTime.fromMillis(time, { zone, locale: 'en' }).toFormat('MMMM d'))
    .join(' to ');
}

function outcomes({ score, categories }: WeeklyReport): Part[] {
  if (score === null) {
    return [
      heading('How it turned out'),
      paragraph('Nothing was resolved in this week, so it has no scores.'),
    ];
  }

  const accuracies = categories.map((each) => ({
    label: `${CATEGORY_LABELS[each.category]}, ${countWorries(each.score.resolved)}`,
    value: formatPercent(each.score.calibration),
  }));

  return [
    heading('False alarm rate'),
    figure(formatPercent(score.falseAlarmRate)),
    paragraph(`${falseAlarmSentence(score)} ${headlineSentence(score)}`),
    heading('Accuracy by category'),
    paragraph(closestCategorySentence(categories)),
    table(accuracies),
  ];
}

function dayByDay(report: WeeklyReport): Part[] {
  const summary = [heading('Day by day'), paragraph(busiestDaySentence(report))];
  if (report.logged === 0) return summary;

  const days = report.days.map((day) => ({ label: day.weekday, value: String(day.logged) }));
  return [...summary, table(days)];
}
