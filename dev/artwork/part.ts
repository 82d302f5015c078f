import type { Path, Point } from './geometry';

export const BACK_TO_FRONT = [
  'glow',
  'far foliage',
  'far ground',
  'leaf',
  'branch',
  'trunk',
  'near foliage',
  'acorn',
  'grass',
  'near ground',
] as const;

export type PartKind = (typeof BACK_TO_FRONT)[number];

export interface Shape {
  paths: Path[];
  color: string;
  opacity?: number;
  /** With a width the paths are drawn as lines. Without one they are closed and filled. */
  lineWidth?: number;
}

/**
 * One thing in a picture. The third leaf of a stage grows into the third leaf of the next, so it
 * must have as many shapes and knots in both.
 */
export interface Part {
  kind: PartKind;
  index: number;
  at: Point;
  /** Degrees clockwise. */
  turn?: number;
  scale?: number;
  /** From back to front, measured from `at`. */
  shapes: Shape[];
  /** The places in the picture where other parts can grow out of this one. */
  joints?: Point[];
}

/** The side of the square that every stage is drawn in. */
export const CANVAS_SIZE = 240;
