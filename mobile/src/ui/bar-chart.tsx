import type { ReactNode } from 'react';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { ChartFrame } from './chart-frame';
import { Column, Row } from './layout';
import { useColors } from './theme';

const HEIGHT = 110;
const MAX_BAR_WIDTH = 40;
const BAR_SHARE_OF_SLOT = 0.6;
const CORNER = 6;
const HALF_OPAQUE = '80';

export interface Bar {
  value: number;
  /** Drawn under the bar. */
  mark: ReactNode;
  /** The bar that the chart's sentence speaks of. */
  standsOut: boolean;
}

interface Props {
  /** Says what the chart shows, for a screen reader. */
  label: string;
  bars: readonly Bar[];
  /** The top of the scale, which always starts at zero. */
  max: number;
}

export function BarChart({ label, bars, max }: Props): ReactNode {
  const colors = useColors();

  function draw(width: number): ReactNode {
    const slot = width / bars.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slot * BAR_SHARE_OF_SLOT);
    const gap = slot - barWidth;

    return (
      <>
        <GiftedBarChart
          data={bars.map(({ value, standsOut }) => ({
            value,
            frontColor: standsOut ? colors.accent : colors.accent + HALF_OPAQUE,
          }))}
          width={width - gap}
          height={HEIGHT}
          maxValue={max}
          noOfSections={2}
          barWidth={barWidth}
          spacing={gap}
          initialSpacing={0}
          endSpacing={0}
          barBorderTopLeftRadius={CORNER}
          barBorderTopRightRadius={CORNER}
          disableScroll
          disablePress
          rulesType="solid"
          rulesColor={colors.line}
          xAxisColor={colors.line}
          xAxisLabelsHeight={0}
          hideYAxisText
          yAxisThickness={0}
          // Stands in for initialSpacing, whose effect depends on the layout engine.
          yAxisLabelWidth={gap / 2}
        />
        <Row gap="none" align="flex-start">
          {bars.map(({ mark }, index) => (
            <Column key={index} fill gap="none" align="center">
              {mark}
            </Column>
          ))}
        </Row>
      </>
    );
  }

  return (
    <ChartFrame label={label} minHeight={HEIGHT}>
      {draw}
    </ChartFrame>
  );
}
