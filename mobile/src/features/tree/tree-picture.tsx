import type { TreeStage } from '@predictions/core';
import LottieView, { type AnimationObject } from 'lottie-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useReduceMotion } from '../../ui/use-reduce-motion';
import { STAGES } from './stages';

interface Props {
  stage: TreeStage;
  /** Played once in place of the still picture, unless Reduce Motion is on. */
  growing?: AnimationObject;
  style: ViewStyle;
}

export function TreePicture({ stage, growing, style }: Props): ReactNode {
  const { phrase, still } = STAGES[stage];
  const stillPicture = <LottieView source={still} style={StyleSheet.absoluteFill} />;

  return (
    <View accessible role="img" aria-label={`A drawing of ${phrase}`} style={style}>
      {growing ? <PlayedOnce source={growing} withoutMotion={stillPicture} /> : stillPicture}
    </View>
  );
}

interface PlayedOnceProps {
  source: AnimationObject;
  withoutMotion: ReactNode;
}

function PlayedOnce({ source, withoutMotion }: PlayedOnceProps): ReactNode {
  const isMotionReduced = useReduceMotion();
  if (isMotionReduced === null) return null;
  if (isMotionReduced) return withoutMotion;

  return <LottieView source={source} autoPlay loop={false} style={StyleSheet.absoluteFill} />;
}
