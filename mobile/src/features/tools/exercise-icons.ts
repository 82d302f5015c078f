import type { ExerciseId } from '@predictions/core';

import type { IconName } from '../../ui/icon';

export const EXERCISE_ICONS: Record<ExerciseId, IconName> = {
  breathing: 'water-outline',
  defusion: 'cloud-outline',
  grounding: 'hand-left-outline',
  willingness: 'sunny-outline',
  decatastrophizing: 'git-branch-outline',
  'weigh-the-evidence': 'swap-horizontal-outline',
  'solve-or-shelve': 'file-tray-outline',
  'test-the-fear': 'flask-outline',
  'leaves-on-a-stream': 'leaf-outline',
  'making-room': 'expand-outline',
  'toward-a-value': 'compass-outline',
  tipp: 'snow-outline',
  'radical-acceptance': 'rainy-outline',
  'check-the-facts': 'search-outline',
};
