import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';

import type { Tone } from '@/constants/colors';
import type { ChartDay } from '@/domain/health/week';
import { useColors } from '@/hooks/useTheme';

const CHART_HEIGHT = 84;
const BAR_WIDTH_RATIO = 0.68;
/** Keeps a change of a few beats from filling the line chart's whole height. */
const LINE_MARGIN = 6;

const BARE_CHART = {
  height: CHART_HEIGHT,
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisExtraHeight: 0,
  initialSpacing: 0,
  endSpacing: 0,
  disableScroll: true,
};

interface WeekChartProps {
  type: 'bar' | 'line';
  tone: Tone;
  /** At least one has a value. */
  days: ChartDay[];
}

/** Draws each day in the middle of an equal column, so that a row of labels lines up under it. */
export function WeekChart({ type, tone, days }: WeekChartProps) {
  const [width, setWidth] = useState(0);
  const { text: strongColor, border: softColor } = useColors().tones[tone];
  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const values = days.flatMap(({ value }) => value ?? []);
  const baseline = Math.min(...values) - LINE_MARGIN;

  return (
    <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && type === 'bar' && (
        <View style={{ marginLeft: (columnWidth - barWidth) / 2 }}>
          <BarChart
            {...BARE_CHART}
            data={days.map(({ value }, index) => ({
              value: value ?? 0,
              frontColor: index === days.length - 1 ? strongColor : softColor,
            }))}
            width={width - (columnWidth - barWidth)}
            maxValue={Math.max(...values, 1)}
            barWidth={barWidth}
            spacing={columnWidth - barWidth}
            barBorderRadius={6}
            disablePress
          />
        </View>
      )}
      {width > 0 && type === 'line' && (
        <LineChart
          {...BARE_CHART}
          data={days.map(({ value }) => ({ value: value === null ? undefined : value - baseline }))}
          width={width}
          maxValue={Math.max(...values) + LINE_MARGIN / 2 - baseline}
          spacing={columnWidth}
          initialSpacing={columnWidth / 2}
          interpolateMissingValues={false}
          color={strongColor}
          thickness={3}
          dataPointsColor={strongColor}
          dataPointsRadius={5}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
});
