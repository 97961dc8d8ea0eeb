import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { colors, MAX_CONTENT_WIDTH, spacing } from '@/lib/theme';
import { AreaMarks } from './AreaMarks';
import { PERIOD_LABELS_HEIGHT, PeriodLabels, ValueLabels, widthOfLabels } from './AxisLabels';
import { BarMarks } from './BarMarks';
import { PeriodColumns } from './PeriodColumns';
import { plotOf, valueAxisOf, type Series } from './plot';

/** The page's margins, and a card's padding and border. */
const CARD_INSETS = 4 * spacing.lg + 2;

export interface PeriodChartProps {
  shape: 'area' | 'bars';
  series: Series[];
  /** The finest difference that a value label can state. */
  smallestStep: number;
  height: number;
  /** What a screen reader says of each period that can be selected. */
  descriptions?: string[];
  gridLines?: boolean;
  labels?: { periods: string[]; value: (value: number, ticks: number[]) => string };
  selected?: number;
  onSelect?: (index: number) => void;
}

/**
 * Draws with Victory's primitives on a plot of its own. VictoryChart would lay out every child again on
 * each touch, and bring its axes, containers and labels into the bundle.
 */
export function PeriodChart(props: PeriodChartProps): ReactElement {
  const { shape, series, smallestStep, height, descriptions, gridLines, labels, selected, onSelect } = props;
  // Starting from a card's usual width draws the chart in the first frame, before it is measured.
  const usualWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - CARD_INSETS;
  const [measuredWidth, setMeasuredWidth] = useState(usualWidth);

  const axis = useMemo(
    () => valueAxisOf(series, shape === 'bars', smallestStep),
    [series, shape, smallestStep],
  );
  const valueLabels = labels && axis.ticks.map((value) => ({ value, text: labels.value(value, axis.ticks) }));
  const width = measuredWidth - (valueLabels ? widthOfLabels(valueLabels.map(({ text }) => text)) : 0);
  const plotHeight = height - (labels ? PERIOD_LABELS_HEIGHT : 0);
  const columns = series[0]?.values.length ?? 0;
  const plot = useMemo(() => plotOf(axis, columns, width, plotHeight), [axis, columns, width, plotHeight]);

  const marked = selected ?? columns - 1;
  const markedValue = series[0]?.values[marked];

  return (
    <View
      testID="chart"
      style={[styles.chart, { height }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasuredWidth(layout.width)}
    >
      {valueLabels && <ValueLabels plot={plot} labels={valueLabels} />}
      <View style={styles.plot}>
        <View aria-hidden pointerEvents="none">
          <Svg width={width} height={plotHeight}>
            {selected !== undefined && (
              <Rect
                x={selected * plot.columnWidth}
                width={plot.columnWidth}
                height={plotHeight}
                rx={6}
                fill={colors.accentSoft}
              />
            )}
            {gridLines &&
              axis.ticks.map((tick) => (
                <Line key={tick} x2={width} y1={plot.y(tick)} y2={plot.y(tick)} stroke={colors.hairline} />
              ))}
            {shape === 'bars' ? (
              <BarMarks plot={plot} series={series} />
            ) : (
              series.map((one) => <AreaMarks key={one.color} plot={plot} series={one} />)
            )}
            {shape === 'area' && markedValue != null && (
              <Circle cx={plot.x(marked)} cy={plot.y(markedValue)} r={4} fill={colors.text} />
            )}
          </Svg>
        </View>
        {labels && <PeriodLabels plot={plot} labels={labels.periods} />}
        {onSelect && descriptions && (
          <PeriodColumns
            descriptions={descriptions}
            columnWidth={plot.columnWidth}
            selected={selected}
            onSelect={onSelect}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { flex: 1 },
});
