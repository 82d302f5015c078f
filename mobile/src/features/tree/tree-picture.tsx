import type { TreeStage } from '@predictions/core';
import LottieView, { type AnimationObject } from 'lottie-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { STAGES } from './stages';

interface Props {
  stage: TreeStage;
  /** Played once in place of the still picture, unless Reduce Motion is on. */
  growing?: AnimationObject;
  style: ViewStyle;
}

export function TreePicture({ stage, growing, style }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const { phrase, still } = STAGES[stage];
  const plays = growing !== undefined && !isMotionReduced;

  return (
    <View accessible role="img" aria-label={`A drawing of ${phrase}`} style={style}>
      <LottieView
        source={plays ? growing : still}
        autoPlay={plays}
        loop={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
