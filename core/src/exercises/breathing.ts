import { MINUTE, SECOND } from '../time';

export interface BreathPhase {
  instruction: string;
  /** Milliseconds from the start of the round. */
  endsAt: number;
  /** How full the lungs are by then: 0 or 1. */
  fullness: number;
}

export interface BreathPattern {
  /** The length of one round, in milliseconds. */
  round: number;
  phases: [BreathPhase, ...BreathPhase[]];
}

export const BOX_BREATH: BreathPattern = {
  round: 16 * SECOND,
  phases: [
    { instruction: 'Breathe in', endsAt: 4 * SECOND, fullness: 1 },
    { instruction: 'Hold', endsAt: 8 * SECOND, fullness: 1 },
    { instruction: 'Breathe out', endsAt: 12 * SECOND, fullness: 0 },
    { instruction: 'Hold', endsAt: 16 * SECOND, fullness: 0 },
  ],
};

/** Holding the breath makes some people more anxious. */
export const BREATH_WITHOUT_HOLDS: BreathPattern = {
  round: 10 * SECOND,
  phases: [
    { instruction: 'Breathe in', endsAt: 4 * SECOND, fullness: 1 },
    { instruction: 'Breathe out', endsAt: 10 * SECOND, fullness: 0 },
  ],
};

/** Worked out from the time alone, so that a late timer cannot make the rhythm drift. */
export function breathAt(
  { round, phases }: BreathPattern,
  elapsed: number,
): { phase: BreathPhase; secondsLeft: number } {
  const intoRound = elapsed % round;
  const phase = phases.find(({ endsAt }) => intoRound < endsAt) ?? phases[0];

  return { phase, secondsLeft: Math.ceil((phase.endsAt - intoRound) / SECOND) };
}

/** About this many minutes, in whole rounds, so that it never ends in the middle of a breath. */
export function breathingDuration({ round }: BreathPattern, minutes: number): number {
  return Math.round((minutes * MINUTE) / round) * round;
}
