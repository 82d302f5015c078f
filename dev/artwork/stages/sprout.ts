import type { Part } from '../part';
import { acorns } from '../parts/acorns';
import { leaves } from '../parts/leaves';
import { glow, grass, mound } from '../parts/setting';
import { trunk } from '../parts/wood';

export const sprout: Part[] = [
  glow,
  ...mound('soil'),
  ...grass({ at: [62, 208], turn: -10, height: 28 }, { at: [186, 209], turn: 10, height: 22 }),
  ...acorns({ at: [142, 193], turn: 62, height: 56 }),
  trunk({
    through: '120,212 116,188 115,162 118,142 120,131 121,122 121,114',
    widths: [9.5, 8, 6.5, 5.5, 4.6, 3.8, 3],
    skin: 'green',
  }),
  ...leaves(
    { at: [114, 162], turn: -58, length: 90, tone: 'dark' },
    { at: [118, 142], turn: 56, length: 94, tone: 'middle' },
    { at: [120.2, 119], turn: -6, length: 88, tone: 'light' },
  ),
];
