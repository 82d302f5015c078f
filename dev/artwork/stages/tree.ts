import type { Part } from '../part';
import { farFoliage, nearFoliage } from '../parts/foliage';
import { glow, grass, mound } from '../parts/setting';
import { branches, trunk } from '../parts/wood';

export const tree: Part[] = [
  glow,
  ...mound('moss'),
  ...grass(
    { at: [68, 207], turn: -10, height: 16 },
    { at: [182, 208], turn: 10, height: 14 },
    { at: [152, 206], turn: 4, height: 11 },
  ),
  trunk({
    through: '120,212 120,196 118,170 120,144 122,116 118,88 120,70',
    widths: [46, 26, 21, 19, 13, 9, 4],
  }),
  ...branches(
    { through: '117,176 105,153 87,142 68,126', width: 13 },
    { through: '120,166 135,143 155,133 172,116', width: 13 },
    { through: '121,136 108,116 94,104 82,84', width: 9 },
    { through: '121,124 133,106 148,96 158,78', width: 8 },
    { through: '94,146 90,130 84,114 72,98', width: 5.5 },
    { through: '144,137 149,122 152,108 162,92', width: 5.5 },
  ),
  ...farFoliage(
    { at: [88, 114], turn: -8, width: 84 },
    { at: [152, 110], turn: 8, width: 86 },
    { at: [120, 76], turn: 0, width: 116 },
  ),
  ...nearFoliage(
    { at: [62, 126], turn: -8, width: 64, tone: 'middle' },
    { at: [178, 120], turn: 8, width: 62, tone: 'dark' },
    { at: [170, 86], turn: 12, width: 68, tone: 'middle' },
    { at: [68, 92], turn: -12, width: 68, tone: 'middle' },
    { at: [152, 54], turn: 14, width: 68, tone: 'middle' },
    { at: [86, 58], turn: -14, width: 70, tone: 'light' },
    { at: [119, 34], turn: 0, width: 68, tone: 'light' },
    { at: [122, 78], turn: 3, width: 66, tone: 'light' },
  ),
];
