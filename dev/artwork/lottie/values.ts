import { isDeepStrictEqual } from 'node:util';

import type { Path, Point } from '../geometry';
import type { Frames } from '../growth';

type Value = number | object;

const EASE_IN_AND_OUT = { o: { x: 0.35, y: 0 }, i: { x: 0.45, y: 1 } };

export function fixed(value: Value): object {
  return { a: 0, k: value };
}

export function eased(from: Value, to: Value, [first, last]: Frames): object {
  if (isDeepStrictEqual(from, to)) return fixed(to);

  // A keyframe's value is always a list, even of one number or one path.
  const start = { t: first, s: [from].flat(), ...EASE_IN_AND_OUT };
  const end = { t: last, s: [to].flat() };

  return { a: 1, k: [start, end] };
}

export function pointValue(point: Point): number[] {
  return point.map((coordinate) => rounded(coordinate, 1));
}

export function scaleValue(scale = 1): number[] {
  const percent = rounded(100 * scale, 1);

  return [percent, percent, 100];
}

export function colorValue(hex: string): number[] {
  const channels = Buffer.from(hex.slice(1), 'hex');

  return [...Array.from(channels, (channel) => rounded(channel / 255, 3)), 1];
}

export function pathValue(path: Path, closed: boolean): object {
  return {
    c: closed,
    v: path.map(({ at }) => pointValue(at)),
    i: path.map(({ handleIn }) => pointValue(handleIn)),
    o: path.map(({ handleOut }) => pointValue(handleOut)),
  };
}

function rounded(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}
