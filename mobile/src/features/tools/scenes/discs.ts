import { themedStyles } from '../../../ui/theme';

export const SCENE_SIZE = 220;
export const RING_SIZE = 160;
const CENTER_SIZE = 84;

/** The round scenes are a disc that swells between a still center and a thin rim. */
export const useDiscStyles = themedStyles((colors) => ({
  rim: {
    width: SCENE_SIZE,
    height: SCENE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: SCENE_SIZE / 2,
  },
  swelling: {
    position: 'absolute',
    inset: 6,
    borderRadius: SCENE_SIZE / 2,
    backgroundColor: colors.accent,
    opacity: 0.25,
  },
  center: {
    width: CENTER_SIZE,
    height: CENTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CENTER_SIZE / 2,
    backgroundColor: colors.accent,
  },
}));
