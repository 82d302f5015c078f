import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { TOUCH_TARGET, useColors } from './theme';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  value: number;
  /** The value as a screen reader says it, such as "70%, 7 times in 10". */
  spokenValue: string;
  max: number;
  step: number;
  /** Words under each end of the track. */
  lowLabel: string;
  highLabel: string;
  onChange: (value: number) => void;
}

/** A slider from zero. A screen reader moves it one step at a time on both platforms. */
export function Slider(props: Props): ReactNode {
  const { label, value, spokenValue, max, step, lowLabel, highLabel, onChange } = props;
  const colors = useColors();

  function adjust({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') onChange(Math.min(max, value + step));
    if (nativeEvent.actionName === 'decrement') onChange(Math.max(0, value - step));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={spokenValue}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjust}
    >
      <View aria-hidden>
        <NativeSlider
          value={value}
          minimumValue={0}
          maximumValue={max}
          step={step}
          tapToSeek
          onValueChange={(next) => onChange(Math.round(next))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          style={styles.track}
        />
        <Row spread>
          <Text variant="caption" color="muted">
            {lowLabel}
          </Text>
          <Text variant="caption" color="muted">
            {highLabel}
          </Text>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: TOUCH_TARGET } });
