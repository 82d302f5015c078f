import {
  across,
  add,
  curveThrough,
  direction,
  ORIGIN,
  type Path,
  type Point,
  pointsOf,
  subtract,
  times,
} from '../geometry';
import { palette } from '../palette';
import type { Part } from '../part';

const TWIG_WIDTH = 1.8;

const SKINS = {
  green: { lit: palette.leaf, shaded: palette.fern },
  bark: { lit: palette.bark, shaded: palette.barkShade },
};

/** A cut across a limb. `reach` goes from its centre to the limb's right-hand edge. */
interface Ring {
  centre: Point;
  reach: Point;
}

interface Trunk {
  /** Joints from the ground up, with one width for each. */
  through: string;
  widths: number[];
  skin?: keyof typeof SKINS;
}

export function trunk({ through, widths, skin = 'bark' }: Trunk): Part {
  const joints = pointsOf(through);
  const rings = ringsAlong(joints, widths);
  const shapes = [
    { paths: [strip(rings, -1, 1)], color: SKINS[skin].lit },
    { paths: [strip(rings, 0.3, 1)], color: SKINS[skin].shaded },
  ];

  return { kind: 'trunk', index: 0, at: footOf(joints), shapes, joints };
}

interface Branch {
  /** Joints from the fork outwards. */
  through: string;
  /** At the fork. It tapers from there to a twig. */
  width: number;
}

export function branches(...list: Branch[]): Part[] {
  return list.map(({ through, width }, index) => {
    const joints = pointsOf(through);
    const at = footOf(joints);
    const taper = (width - TWIG_WIDTH) / (joints.length - 1);
    const widths = joints.map((_, joint) => width - joint * taper);
    // The light comes from the left, so each branch matches the side of the trunk that it leaves.
    const side = joints.some(([x]) => x < at[0]) ? 'lit' : 'shaded';
    const outline = strip(ringsAlong(joints, widths), -1, 1);

    return {
      kind: 'branch',
      index,
      at,
      shapes: [{ paths: [outline], color: SKINS.bark[side] }],
      joints,
    };
  });
}

function footOf([foot = ORIGIN]: Point[]): Point {
  return foot;
}

function ringsAlong(joints: Point[], widths: number[]): Ring[] {
  return joints.map((joint, index) => {
    const heading = direction(joints[index - 1] ?? joint, joints[index + 1] ?? joint);
    const width = widths[index] ?? TWIG_WIDTH;

    return { centre: subtract(joint, footOf(joints)), reach: times(across(heading), width / 2) };
  });
}

/** A lengthwise strip of a limb, whose left edge is at -1 and whose right edge is at 1. */
function strip(rings: Ring[], left: number, right: number): Path {
  const edge = (side: number): Point[] =>
    rings.map(({ centre, reach }) => add(centre, times(reach, side)));

  return [...curveThrough(...edge(left)), ...curveThrough(...edge(right).reverse())];
}
