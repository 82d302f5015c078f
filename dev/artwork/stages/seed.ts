import type { Part } from '../part';
import { acorns } from '../parts/acorns';
import { glow, grass, mound } from '../parts/setting';

export const seed: Part[] = [
  glow,
  ...mound('soil'),
  ...grass({ at: [60, 208], turn: -10, height: 36 }, { at: [180, 208], turn: 10, height: 28 }),
  ...acorns({ at: [126, 144], turn: 20, height: 156 }),
];
