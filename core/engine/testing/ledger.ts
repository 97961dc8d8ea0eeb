import { type Day, dayNumber } from '../../calendar/days';
import { AMOUNT_SCALE, RATE_SCALE, parseCents, parseScaled } from '../../money/decimal';
import type { LinkStatus } from '../../schemas/accounts';
import type { AssetClass } from '../../schemas/holdings';
import type { Report } from '../../schemas/reports';
import type { TransactionKind } from '../../schemas/transactions';
import type { Book } from '../book';
import { type ReportRequest, buildReport } from '../report';
import type { Series } from '../series';

export type Dated = Record<Day, string | number>;

/** A name serves as the id. Whatever is left out is in dollars, and an equity. */
export interface TestHolding {
  name: string;
  values: Dated;
  assetClass?: AssetClass;
  strategy?: string | null;
  currency?: string;
  alreadyOwned?: boolean;
}

export interface TestTransaction {
  date: Day;
  kind: TransactionKind;
  amount: string | number;
  holding?: string | null;
  currency?: string;
  category?: string | null;
  grouping?: string | null;
  household?: boolean;
}

export interface TestAccount {
  name?: string;
  advisor?: string | null;
  link?: { status: LinkStatus; balanceDate: Day };
  holdings: TestHolding[];
  transactions?: TestTransaction[];
}

export interface TestLedger {
  accounts: TestAccount[];
  /** By pair, as in `EURUSD`. */
  rates?: Record<string, Dated>;
  groupings?: Record<string, string[]>;
  benchmarks?: Record<string, { currency?: string; closes: Dated }>;
}

function seriesOf(dated: Dated, scale: number): Series {
  const days = Object.keys(dated).sort();
  return {
    days: Int32Array.from(days, dayNumber),
    values: days.map((day) => parseScaled(String(dated[day]), scale)),
  };
}

export function bookOf({ accounts, rates = {}, groupings = {}, benchmarks = {} }: TestLedger): Book {
  const pairs = new Map(Object.entries(rates).map(([pair, dated]) => [pair, seriesOf(dated, RATE_SCALE)]));
  const kept = new Map<string, object>();
  return {
    remember: (key, _rows, make) =>
      (kept.get(key) ?? kept.set(key, make()).get(key)) as ReturnType<typeof make>,
    rates: { pairs, edits: [] },
    groupings: Object.entries(groupings).map(([name, holdingIds]) => ({ id: name, name, holdingIds })),
    benchmarks: Object.entries(benchmarks).map(([symbol, { currency = null, closes }]) => {
      return { id: symbol, symbol, currency, closes: seriesOf(closes, RATE_SCALE) };
    }),
    accounts: accounts.map(({ name = 'Main', advisor = null, link, holdings, transactions = [] }) => ({
      id: name,
      name,
      institution: '',
      currency: 'USD',
      advisor,
      linkStatus: link?.status ?? null,
      balanceDay: link ? dayNumber(link.balanceDate) : null,
      holdings: holdings.map((holding) => ({
        id: holding.name,
        name: holding.name,
        assetClass: holding.assetClass ?? 'equity',
        strategy: holding.strategy ?? null,
        currency: holding.currency ?? 'USD',
        alreadyOwned: holding.alreadyOwned ?? false,
        valuations: seriesOf(holding.values, AMOUNT_SCALE),
      })),
      transactions: transactions
        .map((transaction, index) => ({
          id: `${name} ${index}`,
          day: dayNumber(transaction.date),
          kind: transaction.kind,
          cents: parseCents(String(transaction.amount)),
          currency: transaction.currency ?? 'USD',
          holdingId: transaction.holding ?? null,
          category: transaction.category ?? null,
          groupingId: transaction.grouping ?? null,
          household: transaction.household ?? false,
          note: null,
        }))
        .sort((a, b) => a.day - b.day),
    })),
  };
}

export const [JAN, FEB, MAR] = ['2026-01-31', '2026-02-28', '2026-03-31'];

export const requestOf = (settings: Partial<ReportRequest> = {}): ReportRequest => ({
  widgetType: 'performance',
  period: 'month',
  groupBy: 'asset_class',
  filters: {},
  currency: 'USD',
  benchmark: null,
  asOf: FEB,
  today: '2026-06-15',
  ...settings,
});

/** By default, monthly performance by asset class up to the end of February 2026. */
export const reportOf = (ledger: TestLedger, settings?: Partial<ReportRequest>): Report =>
  buildReport(bookOf(ledger), requestOf(settings));
