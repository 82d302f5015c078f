import escapeHtml from 'escape-html';

import { CATEGORY_LABELS, COMPARISON_LABELS, OUTCOME_LABELS } from '../../worry/labels';
import type { Worry } from '../../worry/worry';
import type { DateWriter } from '../date-writer';
import type { TherapistReport } from '../report';
import { reportedText, WRITTEN_DETAILS } from '../written';

const HEADINGS = ['Logged', 'Category', 'Predicted', 'Resolved', 'Outcome'];

export function worryTable({ worries, includesWords }: TherapistReport, dates: DateWriter): string {
  const headings = HEADINGS.map((heading) => `<th>${heading}</th>`).join('');
  // A body for each worry keeps its figures and its words on one page.
  const bodies = worries.map(
    (worry) => `<tbody>${factsRow(worry, dates)}${includesWords ? wordsRow(worry) : ''}</tbody>`,
  );

  return `<table><thead><tr>${headings}</tr></thead>${bodies.join('')}</table>`;
}

function factsRow(worry: Worry, dates: DateWriter): string {
  return `<tr>
    <td>${dates.day(worry.createdAt)}</td>
    <td>${CATEGORY_LABELS[worry.category]}</td>
    <td>${worry.probability}%</td>
    <td>${worry.resolvedAt === null ? '' : dates.day(worry.resolvedAt)}</td>
    <td>${outcomeInWords(worry)}</td>
  </tr>`;
}

function outcomeInWords({ outcome, reflection }: Worry): string {
  if (outcome === null) return 'Not resolved yet';
  if (!reflection?.comparison) return OUTCOME_LABELS[outcome];

  return `${OUTCOME_LABELS[outcome]} · ${COMPARISON_LABELS[reflection.comparison]}`;
}

/** The only place where a user's text enters the page. */
function wordsRow(worry: Worry): string {
  const text = `<p class="worry" dir="auto">${escapeHtml(reportedText(worry))}</p>`;
  const details = WRITTEN_DETAILS.filter(({ read }) => read(worry) !== '').map(
    ({ label, read }) => `<p class="muted"><b>${label}:</b> ${escapeHtml(read(worry))}</p>`,
  );

  return `<tr><td colspan="${HEADINGS.length}">${text}${details.join('')}</td></tr>`;
}
