import { formatScaled, parseScaled } from '@family-office/core/money/decimal';
import type { Figures, Report, ReportPeriod } from '@family-office/core/schemas/reports';
import { sumsTransactions } from '@family-office/core/schemas/widgets';
import { DIMENSION_LABELS, WIDGET_LABELS } from '@family-office/core/views/labels';
import type { Cell } from '@/lib/csv/write';

/** A group of a period, or the period's total. */
interface Line {
  period: ReportPeriod;
  figures: Figures;
  group: string | null;
  warnings: string;
}

type Column = [heading: string, cell: (line: Line) => Cell];
type AmountField = Exclude<keyof Figures, 'count' | 'since'>;

const RATIO_SCALE = 6;

const amount = (heading: string, field: AmountField): Column => [
  heading,
  ({ figures }) => ({ number: figures[field] ?? null }),
];

const percent = (heading: string, ratioOf: (line: Line) => string | null | undefined): Column => [
  `${heading} (%)`,
  (line) => {
    const ratio = ratioOf(line);
    return { number: ratio ? formatScaled(parseScaled(ratio, RATIO_SCALE), RATIO_SCALE - 2) : null };
  },
];

function figureColumns({ widgetType, benchmark }: Report): Column[] {
  const waiting = amount('Awaiting valuation', 'waiting');
  if (widgetType === 'performance') {
    return [
      ['Measured since', ({ figures }) => figures.since ?? null],
      amount('Start value', 'startValue'),
      amount('Net flows', 'netFlows'),
      amount('Gain', 'gain'),
      amount('End value', 'value'),
      percent('Return', ({ figures }) => figures.return),
      ...(benchmark
        ? [percent(benchmark, ({ period, group }) => (group === null ? period.benchmarkReturn : null))]
        : []),
      waiting,
    ];
  }
  const common = [
    amount(WIDGET_LABELS[widgetType], 'value'),
    percent('Share', ({ figures }) => figures.share),
    amount('Change', 'change'),
    percent('Change', ({ figures }) => figures.changeRatio),
  ];
  if (sumsTransactions(widgetType)) return common;
  return [...common, amount('Assets', 'assets'), amount('Liabilities', 'liabilities'), waiting];
}

function linesOf({ periods, warnings }: Report): Line[] {
  return periods.flatMap((period, index) => [
    ...period.groups.map((figures) => ({ period, figures, group: figures.label, warnings: '' })),
    {
      period,
      figures: period.total,
      group: null,
      warnings: warnings
        .flatMap((warning) => (warning.periods.includes(index) ? warning.message : []))
        .join(' '),
    },
  ]);
}

/** A report as a spreadsheet, oldest period first. The "Row" column keeps totals apart from groups when summing. */
export function tableOf(report: Report): Cell[][] {
  const { groupBy, currency } = report;
  const groupColumn: Column[] = groupBy ? [[DIMENSION_LABELS[groupBy], ({ group }) => group]] : [];
  const columns: Column[] = [
    ['Start', ({ period }) => period.start],
    ['End', ({ period }) => period.end],
    ['Row', ({ group }) => (group === null ? 'Total' : 'Group')],
    ...groupColumn,
    ['Currency', () => currency],
    ...figureColumns(report),
    ['Warnings', ({ warnings }) => warnings],
  ];
  return [
    columns.map(([heading]) => heading),
    ...linesOf(report).map((line) => columns.map(([, cell]) => cell(line))),
  ];
}
