import type { Score } from './score';
import {
  falseAlarmSentence,
  formatGap,
  formatPercent,
  gapSentence,
  wholePercent,
} from './sentences';

export interface KeyFigure {
  name: string;
  value: string;
  sentence: string;
}

/** A score's three figures, as the screens and the therapist's report both give them. */
export function keyFigures(score: Score): KeyFigure[] {
  return [
    {
      name: 'False alarm rate',
      value: formatPercent(score.falseAlarmRate),
      sentence: falseAlarmSentence(score),
    },
    { name: 'Reality gap', value: formatGap(score.gap), sentence: gapSentence(score) },
    {
      name: 'Calibration',
      value: (wholePercent(score.calibration) / 100).toFixed(2),
      sentence: 'Your accuracy, from 0 to 1. Answering 50% every time would score at least 0.75.',
    },
  ];
}
