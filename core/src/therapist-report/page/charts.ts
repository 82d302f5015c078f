import type { MonthScore } from '../../insights/progress';
import type { CategoryScore } from '../../scoring/categories';
import { formatPercent } from '../../scoring/sentences';
import { CATEGORY_LABELS } from '../../worry/labels';
import type { DateWriter } from '../date-writer';
import { INK } from './styles';

// The charts are SVG because printing drops CSS backgrounds.
const WIDTH = 600;
const BARS = { left: 150, length: 360, thickness: 9, rowHeight: 34 };
const LINE = { left: 36, right: 24, top: 8, height: 90, bottom: 32, maxLabels: 8 };

/** For each category, how much was predicted beside how much came true. */
export function categoryChart(categories: readonly CategoryScore[]): string {
  const rows = categories.map(
    ({ category, score }, index) => `
      <g transform="translate(0 ${index * BARS.rowHeight})">
        <text y="10" font-weight="bold" fill="${INK.text}">${CATEGORY_LABELS[category]}</text>
        <text y="23">${score.resolved} resolved, ${formatPercent(score.calibration)} accuracy</text>
        ${bar(2, score.predictedRate, INK.faint, 'predicted')}
        ${bar(15, score.actualRate, INK.accent, 'came true')}
      </g>`,
  );

  return svg(categories.length * BARS.rowHeight, rows);
}

export function monthlyChart(months: readonly MonthScore[], dates: DateWriter): string {
  const spacing = (WIDTH - LINE.left - LINE.right) / months.length;
  const labelEvery = Math.ceil(months.length / LINE.maxLabels);
  const points = months.map((month, index) => ({
    ...month,
    x: LINE.left + spacing * (index + 0.5),
    y: heightOf(month.score.calibration),
  }));

  const path = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const line = `<polyline points="${path}" fill="none" stroke="${INK.accent}" stroke-width="1.5"/>`;
  const dots = points.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="2" fill="${INK.accent}"/>`);
  const labels = points
    .filter((_, index) => index % labelEvery === 0)
    .map(
      ({ x, start, score }) => `
        <g transform="translate(${x} ${heightOf(0)})" text-anchor="middle">
          <text y="14">${dates.month(start)}</text>
          <text y="27">${score.resolved} resolved</text>
        </g>`,
    );

  return svg(heightOf(0) + LINE.bottom, [...[0, 0.5, 1].map(rule), line, ...dots, ...labels]);
}

function svg(height: number, parts: string[]): string {
  return `<svg viewBox="0 0 ${WIDTH} ${height}" fill="${INK.muted}">${parts.join('')}</svg>`;
}

function bar(top: number, fraction: number, color: string, meaning: string): string {
  const length = fraction * BARS.length;

  return `
    <g transform="translate(${BARS.left} ${top})">
      <rect width="${length}" height="${BARS.thickness}" rx="2" fill="${color}"/>
      <text x="${length + 5}" y="8">${formatPercent(fraction)} ${meaning}</text>
    </g>`;
}

function rule(fraction: number): string {
  const y = heightOf(fraction);

  return `
    <line x1="${LINE.left}" x2="${WIDTH}" y1="${y}" y2="${y}" stroke="${INK.line}"/>
    <text y="${y + 3}">${formatPercent(fraction)}</text>`;
}

function heightOf(fraction: number): number {
  return LINE.top + LINE.height * (1 - fraction);
}
