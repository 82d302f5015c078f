import type { MilestoneThreshold } from '@predictions/core';
import type { AnimationObject } from 'lottie-react-native';

import oak from '../../../assets/tree/oak-growing.json';
import sapling from '../../../assets/tree/sapling-growing.json';
import sprout from '../../../assets/tree/sprout-growing.json';
import tree from '../../../assets/tree/tree-growing.json';
import youngTree from '../../../assets/tree/young-tree-growing.json';

interface Celebration {
  title: string;
  /** Starts as the stage before, and comes to rest as the new one. */
  growing: AnimationObject;
}

export const CELEBRATIONS: Record<MilestoneThreshold, Celebration> = {
  5: { title: 'Your seed has sprouted', growing: sprout },
  10: { title: 'Your sprout is a sapling', growing: sapling },
  25: { title: 'You have a young tree', growing: youngTree },
  50: { title: 'Your tree has filled out', growing: tree },
  100: { title: 'You have grown an oak', growing: oak },
};
