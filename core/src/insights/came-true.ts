import type { Comparison, Worry } from '../worry/worry';

/** How the fears that came true, wholly or partly, compared with what was feared. */
export interface CameTrue {
  total: number;
  /** How many of them the user gave a comparison for. */
  rated: number;
  counts: Record<Comparison, number>;
}

export function whenItCameTrue(worries: readonly Worry[]): CameTrue | null {
  const cameTrue = worries.filter(({ outcome }) => outcome === 'happened' || outcome === 'partial');
  const counts = { better: 0, same: 0, worse: 0 };

  for (const { reflection } of cameTrue) {
    if (reflection?.comparison) counts[reflection.comparison] += 1;
  }

  const rated = counts.better + counts.same + counts.worse;

  return rated === 0 ? null : { total: cameTrue.length, rated, counts };
}
