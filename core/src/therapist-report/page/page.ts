import { cameTrueSentence } from '../../insights/sentences';
import type { Score } from '../../scoring/score';
import { keyFigures } from '../../scoring/key-figures';
import { countResolved, countWorries, headlineSentence } from '../../scoring/sentences';
import { createDateWriter, type DateWriter } from '../date-writer';
import type { TherapistReport } from '../report';
import { categoryChart, monthlyChart } from './charts';
import { STYLES } from './styles';
import { worryTable } from './worry-table';

const METHOD = `Each worry was given a probability and a deadline, which were then locked. Its
  outcome was recorded later by the same person, and counts as 1 (happened), 0.5 (partially) or 0.
  Calibration, also shown as accuracy, is 1 minus the mean squared difference between probability
  and outcome. This is a self-help journal, not a clinical measure or a diagnosis.`;

/** A page to print. It loads nothing and runs nothing. */
export function reportAsHtml(report: TherapistReport): string {
  const { period, score, worries, includesWords } = report;
  const dates = createDateWriter(report.zone);

  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Predictions report</title>
        <style>${STYLES}</style>
      </head>
      <body>
        <h1>Worries and what happened</h1>
        <p class="muted">${dates.day(period.start)} to ${dates.day(period.end - 1)}</p>
        ${score ? findings(score, report, dates) : '<p class="headline">Nothing was resolved in these dates.</p>'}
        ${section('How to read this', `<p class="muted">${METHOD}</p>`)}
        <h2 class="${score ? 'new-page' : ''}">The worries</h2>
        <p class="muted">
          ${countWorries(worries.length)} logged or resolved in these dates.
          ${includesWords ? '' : 'The words were left out.'}
        </p>
        ${worryTable(report, dates)}
      </body>
    </html>`;
}

function findings(score: Score, report: TherapistReport, dates: DateWriter): string {
  const { categories, months, cameTrue } = report;
  const figures = keyFigures(score).map(
    ({ name, value, sentence }) =>
      `<div>${name}<b>${value}</b><p class="muted">${sentence}</p></div>`,
  );

  return `
    <p class="headline">${headlineSentence(score)}</p>
    <div class="figures">${figures.join('')}</div>
    <p class="muted">From the ${countResolved(score.resolved)} in these dates.</p>
    ${section('Predicted against actual', categoryChart(categories))}
    ${months.length > 1 ? section('Accuracy by month', monthlyChart(months, dates)) : ''}
    ${cameTrue ? section('When it did happen', `<p>${cameTrueSentence(cameTrue)}</p>`) : ''}`;
}

function section(title: string, content: string): string {
  return `<section><h2>${title}</h2>${content}</section>`;
}
