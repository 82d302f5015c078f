import {
  countResolved,
  formatPercent,
  type Insights,
  MIN_RESOLVED_TO_COMPARE,
  trendSentence,
  wholePercent,
} from '@predictions/core';
import type { ReactNode } from 'react';

import { useDateFormat } from '../../shell/use-date-format';
import { LineChart } from '../../ui/line-chart';
import { Finding } from './finding';

const MAX_SPOKEN_MONTHS = 6;

export function TrendFinding({ insights }: { insights: Insights }): ReactNode {
  const { months, trend } = insights;
  const nameMonth = useDateFormat('monthAndYear');
  const labelMonth = useDateFormat('shortMonthAndYear');

  const points = months.map(({ start, score }) => ({
    label: labelMonth(start),
    value: wholePercent(score.calibration),
  }));
  const spokenMonths = months
    .slice(-MAX_SPOKEN_MONTHS)
    .map(({ start, score }) => `${nameMonth(start)}, ${formatPercent(score.calibration)}`);

  return (
    <Finding
      title="Accuracy by month"
      sentence={trendSentence(trend, nameMonth)}
      basis={basisOf(insights)}
    >
      <LineChart
        label={`Accuracy in your latest months: ${spokenMonths.join('; ')}`}
        points={points}
        max={100}
        unit="%"
      />
    </Finding>
  );
}

function basisOf({ trend, score }: Insights): string {
  if (trend === null) {
    return `From ${countResolved(score.resolved)}. A trend needs two months with ${MIN_RESOLVED_TO_COMPARE} or more each.`;
  }

  return `From ${countResolved(trend.before.resolved)} before, and ${trend.since.resolved} since.`;
}
