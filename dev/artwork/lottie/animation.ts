// Only shape layers, paths, plain fills and strokes, and eased transforms. Masks, mattes, effects
// and expressions are where Lottie's iOS and Android players differ.
import {
  type Change,
  changesBetween,
  type Frames,
  FRAMES_PER_SECOND,
  GROWTH_FRAMES,
} from '../growth';
import { CANVAS_SIZE, type Part, type Shape } from '../part';
import { colorValue, eased, fixed, pathValue, pointValue, scaleValue } from './values';

const FORMAT_VERSION = '5.7.0';
const SHAPE_LAYER = 4;
const ROUND = 2;
const NON_ZERO_WINDING = 1;

const UNMOVED = {
  a: fixed([0, 0]),
  p: fixed([0, 0]),
  s: fixed([100, 100]),
  r: fixed(0),
  o: fixed(100),
};

/** A Lottie file whose first frame is one stage and whose last frame is another. */
export function lottieAnimation(name: string, before: Part[], after: Part[]): object {
  return {
    v: FORMAT_VERSION,
    nm: name,
    fr: FRAMES_PER_SECOND,
    ip: 0,
    op: GROWTH_FRAMES,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    assets: [],
    // Lottie lists layers and shapes from front to back.
    layers: changesBetween(before, after).reverse().map(layer),
  };
}

function layer({ from, to, moving, swelling }: Change, index: number): object {
  return {
    ty: SHAPE_LAYER,
    nm: `${to.kind} ${to.index + 1}`,
    ind: index + 1,
    st: 0,
    ip: 0,
    // A layer is hidden from its out point on, and a player comes to rest on the file's.
    op: GROWTH_FRAMES + 1,
    ks: {
      ...UNMOVED,
      p: eased(pointValue(from.at), pointValue(to.at), moving),
      r: eased(from.turn ?? 0, to.turn ?? 0, moving),
      s: eased(scaleValue(from.scale), scaleValue(to.scale), swelling),
    },
    shapes: inPairs(from.shapes, to.shapes)
      .map((shapes) => group(shapes, moving))
      .reverse(),
  };
}

function group([from, to]: [Shape, Shape], frames: Frames): object {
  const { lineWidth, opacity = 1 } = to;
  const isFilled = lineWidth === undefined;
  const paths = inPairs(from.paths, to.paths).map(([start, end]) => ({
    ty: 'sh',
    ks: eased(pathValue(start, isFilled), pathValue(end, isFilled), frames),
  }));
  const ink = {
    c: eased(colorValue(from.color), colorValue(to.color), frames),
    o: fixed(100 * opacity),
  };
  const paint = isFilled
    ? { ty: 'fl', ...ink, r: NON_ZERO_WINDING }
    : { ty: 'st', ...ink, w: fixed(lineWidth), lc: ROUND, lj: ROUND };

  return { ty: 'gr', it: [...paths, paint, { ty: 'tr', ...UNMOVED }] };
}

function inPairs<Item>(before: Item[], after: Item[]): [Item, Item][] {
  return after.map((item, index) => [before[index] ?? item, item]);
}
