import type { Part } from '../part';
import { leaves } from '../parts/leaves';
import { glow, grass, mound } from '../parts/setting';
import { branches, trunk } from '../parts/wood';

export const sapling: Part[] = [
  glow,
  ...mound('moss'),
  ...grass(
    { at: [66, 207], turn: -10, height: 23 },
    { at: [182, 208], turn: 10, height: 19 },
    { at: [142, 207], turn: 4, height: 15 },
  ),
  trunk({
    through: '120,212 120,198 118,166 121,140 120,116 118,98 120,80',
    widths: [17, 11, 9, 7.5, 6, 4.2, 2.4],
  }),
  ...branches(
    { through: '118,166 107,152 93,143 78,138', width: 5.5 },
    { through: '121,146 133,133 148,125 161,116', width: 5 },
    { through: '120,120 112,110 103,103 95,95', width: 4 },
  ),
  ...leaves(
    { at: [79, 139], turn: -76, length: 56, tone: 'middle' },
    { at: [160, 117], turn: 70, length: 56, tone: 'middle' },
    { at: [119.5, 82], turn: -2, length: 57, tone: 'light' },
    { at: [95.5, 96], turn: -42, length: 57, tone: 'middle' },
    { at: [118, 98], turn: 47, length: 58, tone: 'middle' },
    { at: [94, 143], turn: -32, length: 47, tone: 'light' },
    { at: [148, 125], turn: 26, length: 46, tone: 'light' },
    { at: [103, 150], turn: -116, length: 46, tone: 'dark' },
    { at: [138, 130], turn: 112, length: 52, tone: 'dark' },
  ),
];
