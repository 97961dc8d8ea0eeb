import type { Report } from '@family-office/core/schemas/reports';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PeriodChart } from '@/components/Charts/PeriodChart';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { useStealth } from '@/lib/hooks/useStealth';
import { axisLabelsOf, describePeriods } from '@/lib/reports/chartWords';
import { seriesOf } from '@/lib/reports/series';
import { Legend } from './Legend';

interface ReportChartProps {
  report: Report;
  height: number;
  /** Stacks groups, and adds axes. Stealth takes the axes away, since even a bare grid marks round amounts. */
  detailed?: boolean;
  selected?: number;
  onSelect?: (index: number) => void;
}

export function ReportChart({ report, detailed, ...chart }: ReportChartProps): ReactElement {
  const { stealth } = useStealth();
  const amountText = useAmountText();
  const { widgetType, periods, period: kind } = report;
  const [hasAxes, isSelectable] = [detailed && !stealth, chart.onSelect !== undefined];

  const series = useMemo(() => seriesOf(report, detailed), [report, detailed]);
  const labels = useMemo(
    () => (hasAxes ? axisLabelsOf(report, amountText) : undefined),
    [hasAxes, report, amountText],
  );
  // Only a screen reader needs these, so they follow a new report and are hidden until then. Stealth never lags.
  const described = useDeferredValue(report);
  const descriptions = useMemo(
    () => (isSelectable ? describePeriods(described, amountText) : undefined),
    [isSelectable, described, amountText],
  );

  const drawing = (
    <PeriodChart
      {...chart}
      shape={widgetType === 'net_worth' || widgetType === 'cash' ? 'area' : 'bars'}
      series={series}
      smallestStep={widgetType === 'performance' ? 0.001 : 1}
      descriptions={descriptions}
      isDescribed={described === report}
      labels={labels}
    />
  );
  return (
    <>
      {isSelectable ? (
        drawing
      ) : (
        <View role="img" accessibilityLabel={`Chart of the last ${periods.length} ${kind}s`}>
          {drawing}
        </View>
      )}
      <Legend series={series} />
    </>
  );
}
