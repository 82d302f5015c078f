import { distance, type Point } from './geometry';
import { BACK_TO_FRONT, CANVAS_SIZE, type Part } from './part';

export const FRAMES_PER_SECOND = 30;
export const GROWTH_FRAMES = 135;

export type Frames = readonly [first: number, last: number];

const STRETCHING: Frames = [10, 100];
const WITHERING: Frames = [50, 110];
const FIRST_BUD_OPENS = 14;
const LAST_BUD_OPENS = 46;
const BUD_OPENING_FRAMES = 84;

const ROOT: Point = [120, 212];

export interface Change {
  from: Part;
  to: Part;
  /** When it changes place, shape and colour. */
  moving: Frames;
  /** When it changes size. */
  swelling: Frames;
}

/** What happens to each part, from back to front, as one stage becomes another. */
export function changesBetween(before: Part[], after: Part[]): Change[] {
  const growing = after.map((to) => {
    const from = counterpart(to, before);

    return from
      ? { from, to, swelling: STRETCHING }
      : { from: budOf(to, after, before), to, swelling: openingOf(to) };
  });
  const withering = before
    .filter((from) => !counterpart(from, after))
    .map((from) => ({ from, to: budOf(from, before, after), swelling: WITHERING }));

  return [...growing, ...withering]
    .map((change) => ({ ...change, moving: STRETCHING }))
    .sort((a, b) => depthOf(a.to) - depthOf(b.to) || a.to.index - b.to.index);
}

function counterpart(part: Part, stage: Part[]): Part | undefined {
  return stage.find(({ kind, index }) => kind === part.kind && index === part.index);
}

function depthOf({ kind }: Part): number {
  return BACK_TO_FRONT.indexOf(kind);
}

/** A part as it is in a stage that lacks it: of no size, inside the joint that it grows nearest. */
function budOf(part: Part, own: Part[], other: Part[]): Part {
  const sharedJoints = own.flatMap((limb) => jointPairs(limb, counterpart(limb, other)));
  const [nearest] = sharedJoints.sort(
    (a, b) => distance(a.own, part.at) - distance(b.own, part.at),
  );

  return { ...part, at: nearest?.other ?? ROOT, scale: 0 };
}

function jointPairs(own: Part, other: Part | undefined): { own: Point; other: Point }[] {
  return (own.joints ?? []).flatMap((joint, index) => {
    const match = other?.joints?.[index];

    return match ? [{ own: joint, other: match }] : [];
  });
}

/** New wood grows with the old, so that they stay joined. Buds then open from the ground up. */
function openingOf({ at, joints }: Part): Frames {
  if (joints) return STRETCHING;

  const height = 1 - at[1] / CANVAS_SIZE;
  const first = Math.round(FIRST_BUD_OPENS + height * (LAST_BUD_OPENS - FIRST_BUD_OPENS));

  return [first, first + BUD_OPENING_FRAMES];
}
