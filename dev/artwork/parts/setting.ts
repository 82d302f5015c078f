import { bezier, ellipse, ORIGIN, type Point } from '../geometry';
import { palette } from '../palette';
import type { Part } from '../part';

/** A faint disc that gives the small stages weight, and that the oak outgrows. */
export const glow: Part = {
  kind: 'glow',
  index: 0,
  at: [120, 120],
  shapes: [{ paths: [ellipse(ORIGIN, 102)], color: palette.glow, opacity: 0.16 }],
};

const COVERS = {
  soil: { far: palette.soilShade, near: palette.soil, speck: palette.pebble },
  moss: { far: palette.mossShade, near: palette.moss, speck: palette.bud },
};

const FAR_MOUND = bezier('-84,8  -62,-10 -34,-19 0,-19  34,-19 64,-10 86,8');
const NEAR_MOUND = bezier(`
  -88,9  -68,-3 -48,-7 -28,-5  -8,-3 8,-2 28,-4  50,-6.2 72,-2 89,9
  94,12.2 92,16 86,17  40,25 -40,25 -85,17  -91,16 -93,12 -88,9`);
const SPECKS = [
  ellipse([-50, 7], 4.5, 2.6),
  ellipse([-38, 12], 2.2, 1.5),
  ellipse([6, 13], 2.6, 1.6),
  ellipse([44, 6], 2.2, 1.5),
  ellipse([55, 10], 3.8, 2.3),
];

/** Two banks of earth. Whatever grows stands between them. */
export function mound(cover: keyof typeof COVERS): Part[] {
  const { far, near, speck } = COVERS[cover];
  const at: Point = [120, 210];

  return [
    { kind: 'far ground', index: 0, at, shapes: [{ paths: [FAR_MOUND], color: far }] },
    {
      kind: 'near ground',
      index: 0,
      at,
      shapes: [
        { paths: [NEAR_MOUND], color: near },
        { paths: SPECKS, color: speck },
      ],
    },
  ];
}

const TUFT_HEIGHT = 30;
const TUFT = bezier(`
  -4,2  -5,-7 -9,-14 -14,-19  -8,-17 -4,-12 -2,-8  -3,-16 -1,-24 3,-30
  3,-22 3,-14 2.5,-7  5,-12 9,-15 14,-16  9,-11 6,-5 5,2`);

interface Tuft {
  at: Point;
  turn: number;
  height: number;
}

export function grass(...tufts: Tuft[]): Part[] {
  return tufts.map(({ at, turn, height }, index) => ({
    kind: 'grass',
    index,
    at,
    turn,
    scale: height / TUFT_HEIGHT,
    shapes: [{ paths: [TUFT], color: palette.fern }],
  }));
}
