import { ANXIETY_TYPE_LABELS, type AnxietyType } from '../account/preferences';
import type { Category } from '../worry/worry';
import { MATCHES } from './content/matches';
import type { ExampleTheme, Exercise } from './exercise';
import { EXERCISES, findExercise } from './exercises';
import { type ExerciseId, TECHNIQUE_IDS } from './names';

export interface Suggestion {
  exercise: Exercise;
  /** Why it suits this person, when it does. */
  reason: string | null;
}

/** With intrusive thoughts or health anxiety, debating a thought easily becomes another check. */
export function mayFeedChecking(id: ExerciseId, types: readonly AnxietyType[]): boolean {
  const isProneToChecking = types.includes('intrusive') || types.includes('health');

  return isProneToChecking && findExercise(id)?.argues === true;
}

/** All ten techniques, the best match first. Any that may feed checking come last. */
export function suggestTechniques(types: readonly AnxietyType[]): Suggestion[] {
  const matches = types.flatMap((type) =>
    MATCHES[type].map(({ id, why }, place) => ({
      id,
      points: MATCHES[type].length - place,
      reason: `For ${ANXIETY_TYPE_LABELS[type].toLowerCase()}: ${why}.`,
    })),
  );

  const scored = TECHNIQUE_IDS.map((id) => {
    if (mayFeedChecking(id, types)) return { id, points: -1, reason: null };

    const own = matches.filter((match) => match.id === id).sort(byPoints);
    const points = own.reduce((sum, match) => sum + match.points, 0);

    return { id, points, reason: own[0]?.reason ?? null };
  });

  return scored.sort(byPoints).map(({ id, reason }) => ({ exercise: EXERCISES[id], reason }));
}

function byPoints(first: { points: number }, second: { points: number }): number {
  return second.points - first.points;
}

// The types whose examples need the most care come first.
const THEMES = ['intrusive', 'health', 'social', 'work', 'rumination'] as const;

/** Whose examples to show: those of the worry at hand, or else of the person's anxiety type. */
export function exampleTheme(types: readonly AnxietyType[], category?: Category): ExampleTheme {
  return (
    THEMES.find((theme) => theme === category) ??
    THEMES.find((theme) => types.includes(theme)) ??
    'general'
  );
}
