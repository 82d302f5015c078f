/** As on a screen, y grows downwards. */
export type Point = readonly [x: number, y: number];

/** A point on a Bézier path. Its two handles are measured from it. */
export interface Knot {
  at: Point;
  handleIn: Point;
  handleOut: Point;
}

export type Path = readonly Knot[];

export const ORIGIN: Point = [0, 0];

export function add(a: Point, b: Point): Point {
  return [a[0] + b[0], a[1] + b[1]];
}

export function subtract(a: Point, b: Point): Point {
  return [a[0] - b[0], a[1] - b[1]];
}

export function times([x, y]: Point, factor: number): Point {
  return [x * factor, y * factor];
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(...subtract(b, a));
}

/** A step of length one from `a` towards `b`, or no step if they are the same point. */
export function direction(a: Point, b: Point): Point {
  const length = distance(a, b);

  return length === 0 ? ORIGIN : times(subtract(b, a), 1 / length);
}

/** A quarter turn clockwise. */
export function across([x, y]: Point): Point {
  return [-y, x];
}

const HANDLE_LENGTH = 0.37;

/** A smooth line through the points. Two such lines, one after the other, meet in a corner. */
export function curveThrough(...points: Point[]): Path {
  return points.map((at, index) => {
    const before = points[index - 1] ?? at;
    const after = points[index + 1] ?? at;
    const heading = direction(ORIGIN, add(direction(before, at), direction(at, after)));

    return {
      at,
      handleIn: times(heading, -HANDLE_LENGTH * distance(before, at)),
      handleOut: times(heading, HANDLE_LENGTH * distance(at, after)),
    };
  });
}

/** Reads points written as in SVG: "0,0 12,-4 20,-15". */
export function pointsOf(text: string): Point[] {
  return Array.from(text.matchAll(/(\S+),(\S+)/g), ([, x, y]) => [Number(x), Number(y)]);
}

/** Reads what follows "M" and "C" in SVG: a start, then two controls and an end for each curve. */
export function bezier(text: string): Path {
  const points = pointsOf(text);
  const knots = points.map((at, index) => ({
    at,
    handleIn: subtract(points[index - 1] ?? at, at),
    handleOut: subtract(points[index + 1] ?? at, at),
  }));

  return knots.filter((_, index) => index % 3 === 0);
}

// The handle length, in radii, with which a Bézier curve best follows a quarter circle.
const KAPPA = 0.5523;

export function ellipse(centre: Point, radiusX: number, radiusY = radiusX): Path {
  const stretch = ([x, y]: Point): Point => [x * radiusX, y * radiusY];

  return pointsOf('1,0 0,1 -1,0 0,-1').map((outwards) => ({
    at: add(centre, stretch(outwards)),
    handleIn: stretch(times(across(outwards), -KAPPA)),
    handleOut: stretch(times(across(outwards), KAPPA)),
  }));
}
