import type { Report } from '@family-office/core/schemas/reports';
import type { View } from '@family-office/core/schemas/views';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ROW_HEIGHT } from '@/components/Kit/Row';
import { useFirstFrame } from '@/lib/hooks/useFirstFrame';
import { listedPeriods, periodAt } from '@/lib/reports/periods';
import { TOUCH_TARGET } from '@/lib/theme';
import { Breakdown } from './Breakdown';
import { PeriodsTable } from './PeriodsTable';

/** The least height above a table's first row: the header, the chips, the headline card and the table's title. */
const ABOVE_BREAKDOWN = 560;
const ABOVE_PERIODS = 640;

interface TablesProps {
  settings: View;
  report: Report;
  /** The selected period. */
  index: number;
  onSelect: (index: number) => void;
}

/** Market value leads with the periods, and every other widget with the selected period's breakdown. */
export function Tables({ settings, report, index, onSelect }: TablesProps): ReactElement {
  const { height } = useWindowDimensions();
  const periodsLead = report.widgetType === 'market_value';
  const rowsInSight = periodsLead
    ? (height - ABOVE_PERIODS) / TOUCH_TARGET
    : (height - ABOVE_BREAKDOWN) / ROW_HEIGHT;
  const room = useFirstFrame(settings.id) ? Math.max(1, Math.ceil(rowsInSight)) : Infinity;

  const periods = (mostRows: number): ReactElement => (
    <PeriodsTable report={report} selected={index} onSelect={onSelect} mostRows={mostRows} />
  );
  const breakdown = (mostRows: number): ReactElement => (
    <Breakdown settings={settings} report={report} index={index} mostRows={mostRows} />
  );
  const [first, second, rowsOfFirst] = periodsLead
    ? [periods, breakdown, listedPeriods(report).length]
    : [breakdown, periods, periodAt(report, index).groups.length + 1];

  return (
    <>
      {first(room)}
      {room > rowsOfFirst && second(room - rowsOfFirst)}
    </>
  );
}
