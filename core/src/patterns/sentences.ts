import type { Score } from '../scoring/score';
import {
  actualSentence,
  categoriesInWords,
  countWorries,
  expectedInWords,
  falseAlarmSentence,
  formatPercent,
} from '../scoring/sentences';
import { CATEGORY_PATTERN_DAYS, isMostlyFalseAlarms, type Pattern } from './patterns';
import type { TrackRecord } from './track-record';

const MAX_NAMED_CATEGORIES = 2;

/** Goes wherever past false alarms about health are shown. */
export const SYMPTOM_CAUTION =
  'Past results say nothing about a symptom you have now. If it is new, severe or getting worse, get it checked.';

export function needsSymptomCaution({ categories, score }: Pattern): boolean {
  return categories.includes('health') && score !== null && isMostlyFalseAlarms(score);
}

export function patternTitle({ keyword, categories }: Pattern): string {
  if (keyword !== null) return `“${keyword}”`;

  return categoriesInWords(categories);
}

/** "6 worries in Work and Social" or "4 worries in the last 30 days". */
export function patternSize({ keyword, categories, worries }: Pattern): string {
  const count = countWorries(worries.length);

  if (keyword === null) return `${count} in the last ${CATEGORY_PATTERN_DAYS} days`;
  if (categories.length > MAX_NAMED_CATEGORIES)
    return `${count} in ${categories.length} categories`;

  return `${count} in ${categoriesInWords(categories)}`;
}

/** "83% false alarms (5 of 6)". Null when fewer than half were. */
export function patternFalseAlarms({ score }: Pattern): string | null {
  if (score === null || !isMostlyFalseAlarms(score)) return null;

  return `${formatPercent(score.falseAlarmRate)} false alarms (${score.falseAlarms} of ${score.resolved})`;
}

/** "Of the 6 resolved, you expected about 5 to happen. 1 did." */
export function patternOutcomeSentence(score: Score): string {
  if (score.resolved === 1) return falseAlarmSentence(score);

  return `Of the ${score.resolved} resolved, you ${expectedAndActual(score)}`;
}

/** "You've had 6 worries about “boss”. You expected about 5 to happen. 1 did." */
export function trackRecordSentence({ keyword, score }: TrackRecord): string {
  return `You've had ${score.resolved} worries about “${keyword}”. You ${expectedAndActual(score)}`;
}

function expectedAndActual(score: Score): string {
  return `expected ${expectedInWords(score)} to happen. ${actualSentence(score)}`;
}
