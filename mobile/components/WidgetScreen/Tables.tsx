import type { Report } from '@family-office/core/schemas/reports';
import type { View } from '@family-office/core/schemas/views';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFirstFrame } from '@/lib/hooks/useFirstFrame';
import { listedPeriods, periodAt } from '@/lib/reports/periods';
import { TOUCH_TARGET } from '@/lib/theme';
import { Breakdown } from './Breakdown';
import { PeriodsTable } from './PeriodsTable';

/** The least that the header, the chips, the headline card and a table's title take. */
const ABOVE_FIRST_ROW = 560;

interface TablesProps {
  settings: View;
  report: Report;
  /** The selected period. */
  index: number;
  onSelect: (index: number) => void;
}

/** Market value leads with the periods, and every other widget with the selected period's breakdown. */
export function Tables({ settings, report, index, onSelect }: TablesProps): ReactElement {
  const rowsInSight = Math.max(1, Math.ceil((useWindowDimensions().height - ABOVE_FIRST_ROW) / TOUCH_TARGET));
  const room = useFirstFrame(settings.id) ? rowsInSight : Infinity;

  const periods = (mostRows: number): ReactElement => (
    <PeriodsTable report={report} selected={index} onSelect={onSelect} mostRows={mostRows} />
  );
  const breakdown = (mostRows: number): ReactElement => (
    <Breakdown settings={settings} report={report} index={index} mostRows={mostRows} />
  );
  const [first, second, rowsOfFirst] =
    report.widgetType === 'market_value'
      ? [periods, breakdown, listedPeriods(report).length]
      : [breakdown, periods, periodAt(report, index).groups.length + 1];

  return (
    <>
      {first(room)}
      {room > rowsOfFirst && second(room - rowsOfFirst)}
    </>
  );
}
