import { formatPercent } from '../../format/percentages';
import type { Figures, Report, ReportPeriod } from '../../schemas/reports';
import { FEB, JAN, type TestHolding, type TestLedger, type TestTransaction } from './ledger';

export const oneAccount = (holdings: TestHolding[], ...transactions: TestTransaction[]): TestLedger => ({
  accounts: [{ holdings, transactions }],
});

/** Valued at the ends of January and February. */
export const held = (name: string, start: number, end: number, more?: Partial<TestHolding>): TestHolding => ({
  name,
  values: { [JAN]: start, [FEB]: end },
  ...more,
});

export const cash = (start: number, end: number, more?: Partial<TestHolding>): TestHolding =>
  held('Cash', start, end, { assetClass: 'cash', ...more });

/** In the middle of February. */
export const flow = (
  kind: TestTransaction['kind'],
  amount: number,
  more?: Partial<TestTransaction>,
): TestTransaction => ({
  date: '2026-02-14',
  kind,
  amount,
  ...more,
});

export const latest = (report: Report): ReportPeriod => report.periods.at(-1)!;

export const codes = (report: Report): string[] => report.warnings.map(({ code }) => code);

function byGroup<Value>(report: Report, read: (figures: Figures) => Value): Record<string, Value> {
  const { total, groups } = latest(report);
  return { total: read(total), ...Object.fromEntries(groups.map((group) => [group.label, read(group)])) };
}

/** The last period's returns as a screen writes them, in total and by group. */
export const returns = (report: Report): Record<string, string> =>
  byGroup(report, (figures) => formatPercent(figures.return ?? null));

export const values = (report: Report): Record<string, string | null> =>
  byGroup(report, ({ value }) => value);
