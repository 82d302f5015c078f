import type { Part } from '../part';
import { acorns } from '../parts/acorns';
import { farFoliage, nearFoliage } from '../parts/foliage';
import { glow, grass, mound } from '../parts/setting';
import { branches, trunk } from '../parts/wood';

export const oak: Part[] = [
  glow,
  ...mound('moss'),
  ...grass(
    { at: [62, 208], turn: -10, height: 14 },
    { at: [186, 209], turn: 10, height: 13 },
    { at: [160, 206], turn: 4, height: 10 },
  ),
  trunk({
    through: '120,213 120,196 119,176 120,152 123,126 118,98 120,80',
    widths: [78, 46, 36, 33, 19, 13, 5],
  }),
  ...branches(
    { through: '116,188 97,160 68,152 38,140', width: 21 },
    { through: '123,184 145,157 174,150 202,136', width: 21 },
    { through: '117,160 102,131 85,118 72,90', width: 16 },
    { through: '123,152 140,126 157,114 166,86', width: 14 },
    { through: '82,156 74,139 64,127 46,112', width: 8 },
    { through: '160,153 169,137 178,126 196,110', width: 8 },
  ),
  ...farFoliage(
    { at: [68, 124], turn: -6, width: 108 },
    { at: [172, 122], turn: 6, width: 108 },
    { at: [120, 80], turn: 0, width: 150 },
    { at: [120, 120], turn: 0, width: 100 },
  ),
  ...nearFoliage(
    { at: [37, 140], turn: -8, width: 64, tone: 'middle' },
    { at: [204, 137], turn: 8, width: 62, tone: 'dark' },
    { at: [200, 105], turn: 14, width: 68, tone: 'dark' },
    { at: [40, 107], turn: -14, width: 68, tone: 'middle' },
    { at: [182, 73], turn: 20, width: 72, tone: 'middle' },
    { at: [58, 75], turn: -18, width: 74, tone: 'light' },
    { at: [152, 45], turn: 14, width: 78, tone: 'middle' },
    { at: [104, 41], turn: -8, width: 88, tone: 'light' },
    { at: [94, 88], turn: -4, width: 76, tone: 'middle' },
    { at: [146, 85], turn: 6, width: 74, tone: 'light' },
  ),
  ...acorns(
    { at: [50, 159], turn: 8, height: 17 },
    { at: [103, 114], turn: -6, height: 17 },
    { at: [52, 101], turn: 10, height: 17 },
    { at: [176, 64], turn: -8, height: 17 },
    { at: [194, 156], turn: -10, height: 17 },
  ),
];
