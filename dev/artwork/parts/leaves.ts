import type { Point } from '../geometry';
import { palette, type Tone, TONES } from '../palette';
import type { Part, Shape } from '../part';
import {
  LEAF_BLADE,
  LEAF_LENGTH,
  LEAF_MIDRIB,
  LEAF_RIGHT_HALF,
  LEAF_STALK,
  LEAF_VEINS,
} from './leaf-outline';

interface Leaf {
  at: Point;
  turn: number;
  length: number;
  tone: Tone;
}

export function leaves(...list: Leaf[]): Part[] {
  return list.map(({ at, turn, length, tone }, index) => ({
    kind: 'leaf',
    index,
    at,
    turn,
    scale: length / LEAF_LENGTH,
    shapes: leafShapes(tone),
  }));
}

function leafShapes(tone: Tone): Shape[] {
  const { lit, shaded } = TONES[tone];

  return [
    { paths: [LEAF_STALK], color: palette.fern, lineWidth: 4 },
    { paths: [LEAF_BLADE], color: lit },
    { paths: [LEAF_RIGHT_HALF], color: shaded },
    { paths: [LEAF_MIDRIB, ...LEAF_VEINS], color: palette.bud, lineWidth: 1.6 },
  ];
}
