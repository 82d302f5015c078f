import type { TreeStage } from '@predictions/core';
import type { AnimationObject } from 'lottie-react-native';

import oak from '../../../assets/tree/oak.json';
import sapling from '../../../assets/tree/sapling.json';
import seed from '../../../assets/tree/seed.json';
import sprout from '../../../assets/tree/sprout.json';
import tree from '../../../assets/tree/tree.json';
import youngTree from '../../../assets/tree/young-tree.json';

interface Stage {
  name: string;
  /** The name as it reads inside a sentence. */
  phrase: string;
  still: AnimationObject;
}

export const STAGES: Record<TreeStage, Stage> = {
  seed: { name: 'Seed', phrase: 'a seed', still: seed },
  sprout: { name: 'Sprout', phrase: 'a sprout', still: sprout },
  sapling: { name: 'Sapling', phrase: 'a sapling', still: sapling },
  youngTree: { name: 'Young tree', phrase: 'a young tree', still: youngTree },
  tree: { name: 'Tree', phrase: 'a tree', still: tree },
  oak: { name: 'Oak', phrase: 'an oak', still: oak },
};
