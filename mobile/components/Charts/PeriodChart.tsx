import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useCardWidth } from '@/lib/hooks/useCardWidth';
import { colors } from '@/lib/theme';
import { AreaMarks } from './AreaMarks';
import { PERIOD_LABELS_HEIGHT, PeriodLabels, ValueLabels, widthOfLabels } from './AxisLabels';
import { BarMarks } from './BarMarks';
import { PeriodColumns } from './PeriodColumns';
import { plotOf, valueAxisOf, type AxisWords, type Series } from './plot';

interface PeriodChartProps {
  shape: 'area' | 'bars';
  series: Series[];
  /** The finest difference that a value label can state. */
  smallestStep: number;
  height: number;
  /** What a screen reader says of each period that can be selected. */
  descriptions?: string[];
  /** False while the descriptions are still those of other figures. */
  isDescribed: boolean;
  /** Grid lines come with them. */
  labels?: AxisWords;
  selected?: number;
  onSelect?: (index: number) => void;
}

/**
 * Draws with Victory's primitives on a plot of its own. VictoryChart would lay out every child again on
 * each touch, and bring its axes, containers and labels into the bundle.
 */
export function PeriodChart(props: PeriodChartProps): ReactElement {
  const { shape, series, smallestStep, height, descriptions, isDescribed, labels, selected, onSelect } =
    props;
  const [measuredWidth, setMeasuredWidth] = useState(useCardWidth());

  const axis = useMemo(
    () => valueAxisOf(series, shape === 'bars', smallestStep),
    [series, shape, smallestStep],
  );
  const valueLabels = useMemo(
    () => labels && axis.ticks.map((value) => ({ value, text: labels.value(value, axis.ticks) })),
    [axis, labels],
  );
  const width = measuredWidth - (valueLabels ? widthOfLabels(valueLabels.map(({ text }) => text)) : 0);
  const plotHeight = height - (labels ? PERIOD_LABELS_HEIGHT : 0);
  const columns = series[0]?.values.length ?? 0;
  const edgeToEdge = shape === 'area' && selected === undefined;
  const plot = useMemo(
    () => plotOf(axis, columns, width, plotHeight, edgeToEdge),
    [axis, columns, width, plotHeight, edgeToEdge],
  );

  const marked = selected ?? columns - 1;
  // Without grid lines, this is all that shows the blank periods before the first figure.
  const floor = shape === 'bars' ? plot.y(0) : plotHeight - 1;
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
            {selected !== undefined && shape === 'area' && (
              <Line
                x1={plot.x(selected)}
                x2={plot.x(selected)}
                y2={plotHeight}
                stroke={colors.handle}
                strokeDasharray="2 4"
              />
            )}
            {selected !== undefined && shape === 'bars' && (
              <Rect
                x={selected * plot.columnWidth}
                width={plot.columnWidth}
                height={plotHeight}
                rx={6}
                fill={colors.accentSoft}
              />
            )}
            {labels &&
              axis.ticks.map((tick, index) => (
                <Line key={index} x2={width} y1={plot.y(tick)} y2={plot.y(tick)} stroke={colors.hairline} />
              ))}
            {!labels && series.every(({ values }) => values[0] === null) && (
              <Line x2={width} y1={floor} y2={floor} stroke={colors.hairline} />
            )}
            {shape === 'bars' ? (
              <BarMarks plot={plot} series={series} emphasised={series.length === 1 ? marked : undefined} />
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
            isDescribed={isDescribed}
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
