import type { Part } from '../part';
import { farFoliage, nearFoliage } from '../parts/foliage';
import { leaves } from '../parts/leaves';
import { glow, grass, mound } from '../parts/setting';
import { branches, trunk } from '../parts/wood';

export const youngTree: Part[] = [
  glow,
  ...mound('moss'),
  ...grass(
    { at: [70, 206], turn: -10, height: 19 },
    { at: [180, 208], turn: 10, height: 16 },
    { at: [146, 207], turn: 4, height: 13 },
  ),
  trunk({
    through: '120,212 120,197 118,166 121,140 120,112 118,86 120,56',
    widths: [26, 15, 12, 10.5, 8, 6, 3],
  }),
  ...branches(
    { through: '118,166 106,149 90,139 76,124', width: 8 },
    { through: '121,148 135,132 152,123 164,108', width: 7.5 },
    { through: '120,118 110,104 99,96 90,82', width: 5.5 },
    { through: '119,104 129,92 140,85 148,72', width: 5 },
  ),
  ...leaves(
    { at: [98, 144], turn: -112, length: 27, tone: 'middle' },
    { at: [142, 128], turn: 116, length: 27, tone: 'middle' },
  ),
  ...farFoliage(
    { at: [96, 106], turn: -8, width: 58 },
    { at: [144, 98], turn: 8, width: 60 },
    { at: [119, 70], turn: 0, width: 76 },
  ),
  ...nearFoliage(
    { at: [72, 122], turn: -8, width: 60, tone: 'middle' },
    { at: [166, 110], turn: 8, width: 58, tone: 'middle' },
    { at: [154, 76], turn: 10, width: 54, tone: 'dark' },
    { at: [84, 84], turn: -10, width: 56, tone: 'middle' },
    { at: [140, 52], turn: 12, width: 50, tone: 'middle' },
    { at: [98, 54], turn: -12, width: 52, tone: 'light' },
    { at: [120, 32], turn: 0, width: 52, tone: 'light' },
  ),
];
