import type { ReactNode } from 'react';
import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';

import { ChartFrame } from './chart-frame';
import { Row } from './layout';
import { Text } from './text';
import { themedStyles, useColors } from './theme';

const HEIGHT = 140;
const AXIS_WIDTH = 40;
const MAX_LABELLED_POINTS = 6;
const MAX_DOTTED_POINTS = 18;

export interface ChartPoint {
  /** Short, such as "Mar". With many points, only the first, middle and last are shown. */
  label: string;
  value: number;
}

interface Props {
  /** Says what the chart shows, for a screen reader. */
  label: string;
  points: readonly ChartPoint[];
  /** The top of the scale, which always starts at zero. */
  max: number;
  unit?: string;
}

/** Evenly spaced points that always fit the width, whether there is one or hundreds. */
export function LineChart({ label, points, max, unit = '' }: Props): ReactNode {
  const colors = useColors();
  const styles = useStyles();

  function draw(width: number): ReactNode {
    const spacing = (width - AXIS_WIDTH) / points.length;

    return (
      <>
        <GiftedLineChart
          data={points.map(({ value }) => ({ value }))}
          width={width - AXIS_WIDTH}
          height={HEIGHT}
          maxValue={max}
          noOfSections={2}
          showFractionalValues={false}
          spacing={spacing}
          initialSpacing={spacing / 2}
          endSpacing={0}
          disableScroll
          color={colors.accent}
          thickness={2.5}
          dataPointsColor={colors.accent}
          dataPointsRadius={4}
          hideDataPoints={points.length > MAX_DOTTED_POINTS}
          rulesType="solid"
          rulesColor={colors.line}
          xAxisColor={colors.line}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisLabelSuffix={unit}
          yAxisTextStyle={styles.axisText}
          allowFontScaling={false}
        />
        <PointLabels points={points} />
      </>
    );
  }

  return (
    <ChartFrame label={label} minHeight={HEIGHT}>
      {draw}
    </ChartFrame>
  );
}

function PointLabels({ points }: Pick<Props, 'points'>): ReactNode {
  const styles = useStyles();
  const showsAll = points.length <= MAX_LABELLED_POINTS;
  const landmarks = [0, Math.floor(points.length / 2), points.length - 1];
  const shown = points.filter((_, index) => showsAll || landmarks.includes(index));

  return (
    <Row spread gap="none" align="flex-start" style={styles.labels}>
      {shown.map(({ label }, index) => (
        <Text
          key={index}
          centered
          allowFontScaling={false}
          style={[styles.axisText, showsAll && styles.underItsPoint]}
        >
          {label}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  axisText: { color: colors.muted, fontSize: 12, lineHeight: 16 },
  labels: { marginStart: AXIS_WIDTH },
  underItsPoint: { flex: 1, paddingHorizontal: 3 },
}));
