import { bezier, curveThrough, type Path, type Point, pointsOf } from '../geometry';
import { palette } from '../palette';
import type { Part, Shape } from '../part';

const DRAWN_HEIGHT = 120;

const NUT = bezier(`
  -32,-14  -37,14 -28,42 -7,51  -4,52.5 -3,57 0,57  3,57 4,52.5 7,51  28,42 37,14 32,-14`);
const NUT_SHADE = bezier(`
  -32,-14  -33,-9 -33.4,-4 -33.3,1  -18,6 2,7 19,4.5  20,24 14,44 0,57
  3,57 4,52.5 7,51  28,42 37,14 32,-14`);
const SHINE = bezier('-23,13 -22,21 -19,28 -15,33');
const STALK = bezier('0,-42 -1,-50 1,-56 7,-60');
const CAP = bezier(`
  0,-45  23,-45 39,-31 39,-13  39,-7 35,-5 30,-4  12,0 -12,0 -30,-4
  -35,-5 -39,-7 -39,-13  -39,-31 -23,-45 0,-45`);
const SCALE_CENTRES = pointsOf(`
  -13,-34 0,-33 13,-34
  -21,-24.5 -7,-22.5 7,-22.5 21,-24.5
  -28,-14 -14,-11.5 0,-10.5 14,-11.5 28,-14`);

const SHAPES: Shape[] = [
  { paths: [NUT], color: palette.nut },
  { paths: [NUT_SHADE], color: palette.nutShade },
  { paths: [SHINE], color: palette.nutShine, lineWidth: 4.5 },
  { paths: [STALK], color: palette.barkShade, lineWidth: 7 },
  { paths: [CAP], color: palette.bark },
  { paths: SCALE_CENTRES.map(capScale), color: palette.capScale, lineWidth: 2 },
];

interface Acorn {
  at: Point;
  turn: number;
  height: number;
}

export function acorns(...list: Acorn[]): Part[] {
  return list.map(({ at, turn, height }, index) => ({
    kind: 'acorn',
    index,
    at,
    turn,
    scale: height / DRAWN_HEIGHT,
    shapes: SHAPES,
  }));
}

function capScale([x, y]: Point): Path {
  return curveThrough([x - 4, y - 1.5], [x, y + 1.5], [x + 4, y - 1.5]);
}
