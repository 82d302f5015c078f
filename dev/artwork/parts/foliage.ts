import { across, add, bezier, type Path, type Point, pointsOf, subtract, times } from '../geometry';
import { palette, type Tone, TONES } from '../palette';
import type { Part, Shape } from '../part';

interface Clump {
  at: Point;
  turn: number;
  width: number;
}

interface LitClump extends Clump {
  tone: Tone;
}

const DRAWN_WIDTH = 100;
const LOBES = 11;
const UPPER_NOTCHES = 6;
const LOBE_HEIGHT = 0.42;
const EDGE_OF_SHADE = pointsOf('25,1 2,7 -22,8');
const GLINT = bezier(
  '-14,6  -14,-1 -8,-4 -3,-2  0,-9 10,-10 14,-4  8,-6.5 2,-5 -1.5,2  -6,-1 -11,1 -14,6',
);

/** The dark inside of the crown, seen behind the branches. */
export function farFoliage(...clumps: Clump[]): Part[] {
  return clumps.map((clump, index) => ({
    ...placed(clump),
    kind: 'far foliage',
    index,
    shapes: [{ paths: [scalloped(notchesAround(index))], color: palette.forest }],
  }));
}

/** The clumps in front of the branches. A later one overlaps an earlier one. */
export function nearFoliage(...clumps: LitClump[]): Part[] {
  return clumps.map((clump, index) => ({
    ...placed(clump),
    kind: 'near foliage',
    index,
    shapes: litShapes(clump, index),
  }));
}

function placed({ at, turn, width }: Clump): Pick<Part, 'at' | 'turn' | 'scale'> {
  return { at, turn, scale: width / DRAWN_WIDTH };
}

function litShapes({ tone }: LitClump, seed: number): Shape[] {
  const { shaded, lit, bright } = TONES[tone];
  const notches = notchesAround(seed);
  const edgeOfShade = EDGE_OF_SHADE.map((notch, step) => add(notch, [0, 4 * wobble(seed + step)]));
  const glintAt: Point = [-12 + 8 * wobble(seed), -16 + 2 * wobble(seed + 3)];

  return [
    { paths: [scalloped(notches)], color: shaded },
    { paths: [scalloped([...notches.slice(0, UPPER_NOTCHES), ...edgeOfShade])], color: lit },
    { paths: [GLINT.map((knot) => ({ ...knot, at: add(knot.at, glintAt) }))], color: bright },
  ];
}

/** Unevenly spaced points, clockwise from the left, around a dome with a flatter underside. */
function notchesAround(seed: number): Point[] {
  return Array.from({ length: LOBES }, (_, lobe) => {
    const step = seed * LOBES + lobe;
    const angle = Math.PI + (2 * Math.PI * (lobe + 0.2 * wobble(step))) / LOBES;
    const radius = 1 + 0.06 * wobble(3 * step);
    const height = Math.sin(angle) < 0 ? 33 : 22;

    return [45 * radius * Math.cos(angle), height * radius * Math.sin(angle)];
  });
}

/** An outline that swells into a round lobe between each notch and the next. */
function scalloped(notches: Point[]): Path {
  const handle = (chord: Point, outwards: number): Point =>
    add(times(chord, 0.12), times(across(chord), outwards));

  return notches.map((at, index) => ({
    at,
    handleIn: handle(subtract(notches.at(index - 1) ?? at, at), LOBE_HEIGHT),
    handleOut: handle(subtract(notches[(index + 1) % notches.length] ?? at, at), -LOBE_HEIGHT),
  }));
}

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** From -1 to 1. It looks random from step to step, yet draws the same tree every time. */
function wobble(step: number): number {
  return 2 * ((step * GOLDEN_RATIO) % 1) - 1;
}
