import {
  busiestDaySentence,
  closestCategorySentence,
  countWorries,
  type WeeklyReport,
} from '@predictions/core';
import type { ReactNode } from 'react';

import { BarChart } from '../../ui/bar-chart';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { CategoryChart } from '../insights/category-chart';
import { Finding } from '../insights/finding';
import { ScoreCard } from '../insights/score-card';

export function WeekFindings({ report }: { report: WeeklyReport }): ReactNode {
  const { isQuiet, score, categories } = report;

  if (isQuiet) {
    return (
      <EmptyState
        icon="leaf-outline"
        title="A quiet week"
        message="No worries were logged or resolved."
      />
    );
  }

  return (
    <>
      <BusiestDay report={report} />
      {score ? (
        <>
          <Section title="How it turned out">
            <ScoreCard score={score} />
          </Section>
          <Finding
            title="Accuracy by category"
            sentence={closestCategorySentence(categories)}
            basis="A worry counts in the week that you resolved it."
          >
            <CategoryChart categories={categories} standingOut={categories} />
          </Finding>
        </>
      ) : (
        <Notice
          icon="hourglass-outline"
          message="Nothing was resolved in this week, so it has no scores."
        />
      )}
    </>
  );
}

function BusiestDay({ report }: { report: WeeklyReport }): ReactNode {
  const { days, busiestDays, logged } = report;
  const sentence = busiestDaySentence(report);
  if (logged === 0) return <Notice icon="leaf-outline" message={sentence} />;

  const bars = days.map((day) => ({
    value: day.logged,
    standsOut: busiestDays.includes(day.weekday),
    mark: (
      <>
        <Text variant="tag" color="muted" allowFontScaling={false}>
          {day.weekday.slice(0, 3)}
        </Text>
        <Text variant="caption" allowFontScaling={false}>
          {day.logged}
        </Text>
      </>
    ),
  }));

  return (
    <Finding
      title="Day by day"
      sentence={sentence}
      basis={`From the ${countWorries(logged)} that you logged.`}
    >
      <BarChart
        label={days.map((day) => `${day.weekday} ${day.logged}`).join(', ')}
        bars={bars}
        max={Math.max(...bars.map(({ value }) => value))}
      />
    </Finding>
  );
}
