import {
  buildInsights,
  type Insights,
  isResolved,
  MIN_RESOLVED_FOR_INSIGHT,
  misjudgedSentence,
} from '@predictions/core';
import { memo, type ReactNode, useMemo } from 'react';

import { Screen } from '../../ui/screen';
import { BandsFinding } from './bands-finding';
import { CameTrueFinding } from './came-true-finding';
import { CategoryChart } from './category-chart';
import { Finding } from './finding';
import { InsightsGate } from './insights-gate';
import { LatelyFinding } from './lately-finding';
import { PatternList } from './pattern-list';
import { ReportLinks } from './report-links';
import { ScoreCard } from './score-card';
import { TrendFinding } from './trend-finding';
import { useJournalInView } from './use-journal-in-view';

export function InsightsScreen(): ReactNode {
  const { worries, now, zone } = useJournalInView();
  const insights = useMemo(() => buildInsights(worries, now, zone), [worries, now, zone]);

  return (
    <Screen>
      {insights ? (
        <Findings insights={insights} />
      ) : (
        <InsightsGate resolved={worries.filter(isResolved).length} />
      )}
    </Screen>
  );
}

// Memoized so that the charts are not drawn again at each tick of the clock.
const Findings = memo(function Findings({ insights }: { insights: Insights }): ReactNode {
  const { score, lately, patterns, categories, mostMisjudged, cameTrue } = insights;

  return (
    <>
      <ScoreCard score={score} />
      <ReportLinks hasScores />
      {lately && <LatelyFinding lately={lately} />}
      <BandsFinding insights={insights} />
      <PatternList patterns={patterns} />
      <Finding
        title="Accuracy by category"
        sentence={misjudgedSentence(mostMisjudged)}
        basis={`Only categories with ${MIN_RESOLVED_FOR_INSIGHT} or more resolved worries are compared.`}
      >
        <CategoryChart categories={categories} standingOut={mostMisjudged} />
      </Finding>
      <TrendFinding insights={insights} />
      {cameTrue && <CameTrueFinding cameTrue={cameTrue} />}
    </>
  );
});
