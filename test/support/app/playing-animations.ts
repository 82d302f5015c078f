import { screen } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';

/** The Lottie files that were told to play. The player is native, so its props are all there is. */
export function playingAnimations() {
  return screen
    .UNSAFE_queryAllByType(LottieView)
    .filter(({ props }) => props.autoPlay)
    .map(({ props }) => ({ name: props.source.nm, loop: props.loop }));
}
