import { randomUUID } from 'node:crypto';
import type { Day } from '@family-office/core/calendar/days';
import type { Portfolio } from '@family-office/core/schemas/portfolios';
import type { CreateView } from '@family-office/core/schemas/views';
import { insertMany } from '@/db/bulk';
import type { Db } from '@/db/client';
import {
  accounts,
  groupingHoldings,
  groupings,
  holdings,
  transactions,
  valuations,
} from '@/db/schema/ledger';
import { benchmarkCloses, benchmarks, fxRates } from '@/db/schema/marketData';
import { createPortfolio } from '@/lib/portfolios/portfolios';
import { createView } from '@/lib/views/write';
import { SAMPLE_ACCOUNTS } from './catalogue';
import { DOLLAR_RATES, SAMPLE_INDEX, dollarRate, indexGrowth, noise } from './market';
import { type Position, sampleMonths, shareOfMonth, simulate } from './simulation';

const BASE_CURRENCY = 'USD';

const SAMPLE_VIEWS: Omit<CreateView, 'portfolioId'>[] = [
  { name: 'Net worth', widgetType: 'net_worth', groupBy: 'asset_class' },
  {
    name: 'Liquid portfolio vs index',
    widgetType: 'performance',
    groupBy: 'asset_class',
    benchmarkSymbol: SAMPLE_INDEX,
    filters: { asset_class: { in: ['equity', 'fixed_income', 'cash'] } },
  },
  {
    name: 'Cash in Europe',
    widgetType: 'cash',
    groupBy: 'account',
    currency: 'EUR',
    filters: { currency: { notIn: ['USD'] } },
  },
  { name: 'Value by advisor', widgetType: 'market_value', period: 'quarter', groupBy: 'advisor' },
  { name: 'Income', widgetType: 'income', groupBy: 'category' },
  { name: 'Expenses', widgetType: 'expenses', groupBy: 'category' },
];

function sharesOf({ name, assetClass, account, value }: Position): string {
  const isTraded = !account.isPrivate && assetClass !== 'cash' && value > 0;
  return isTraded ? String(Math.round(value / (120 + 80 * noise(name)))) : '1';
}

async function addHoldings(db: Db, portfolioId: string): Promise<Position[]> {
  const planned = SAMPLE_ACCOUNTS.map((account) => ({ ...account, id: randomUUID() }));
  const positions = planned.flatMap((account) =>
    account.holdings.map(([name, assetClass, value, strategy = null]) => ({
      id: randomUUID(),
      name,
      assetClass,
      strategy,
      account,
      value,
    })),
  );
  await insertMany(
    db,
    accounts,
    planned.map(({ id, name, institution, currency, advisor }) => ({
      id,
      portfolioId,
      name,
      institution,
      currency,
      advisor,
    })),
  );
  await insertMany(
    db,
    holdings,
    positions.map((position) => {
      const { account, value, ...holding } = position;
      return {
        ...holding,
        portfolioId,
        accountId: account.id,
        currency: account.currency,
        quantity: sharesOf(position),
        alreadyOwned: true,
      };
    }),
  );
  return positions;
}

async function addGroupings(db: Db, portfolioId: string, positions: Position[]): Promise<void> {
  const namesOf = ({ account }: Position): string[] => [
    account.region,
    ...(account.heir ? [`For ${account.heir}`] : []),
  ];
  const ids = new Map(positions.flatMap(namesOf).map((name) => [name, randomUUID()]));
  await insertMany(
    db,
    groupings,
    [...ids].map(([name, id]) => ({ id, portfolioId, name })),
  );
  await insertMany(
    db,
    groupingHoldings,
    positions.flatMap((position) =>
      namesOf(position).map((name) => ({ groupingId: ids.get(name)!, holdingId: position.id })),
    ),
  );
}

async function addMarketData(db: Db, portfolioId: string, today: Day): Promise<void> {
  const months = sampleMonths(today);
  const rates = months.flatMap(({ end }, month) =>
    Object.keys(DOLLAR_RATES).map((base) => ({
      portfolioId,
      date: end,
      base,
      quote: BASE_CURRENCY,
      rate: dollarRate(base, month).toFixed(4),
    })),
  );
  await insertMany(db, fxRates, rates);

  const benchmarkId = randomUUID();
  await db
    .insert(benchmarks)
    .values({ id: benchmarkId, portfolioId, symbol: SAMPLE_INDEX, currency: BASE_CURRENCY });
  let level = 1000;
  const closes = months.map((range, month) => {
    level *= 1 + indexGrowth(month) * shareOfMonth(range);
    return { benchmarkId, date: range.end, close: level.toFixed(2) };
  });
  await insertMany(db, benchmarkCloses, closes);
}

/** A made-up family with five years of history up to today, and six bookmarked views. */
export async function createSample(
  db: Db,
  user: { id: string; email: string },
  today: Day,
): Promise<Portfolio> {
  const portfolio = await createPortfolio(db, user, { name: 'Sample Family', baseCurrency: BASE_CURRENCY });
  const portfolioId = portfolio.id;
  const positions = await addHoldings(db, portfolioId);
  const history = simulate(positions, today);
  await insertMany(db, valuations, history.valuations);
  await insertMany(
    db,
    transactions,
    history.transactions.map((transaction) => ({ ...transaction, portfolioId })),
  );
  await addGroupings(db, portfolioId, positions);
  await addMarketData(db, portfolioId, today);
  for (const view of SAMPLE_VIEWS) {
    await createView(
      db,
      { portfolioId, userId: user.id },
      { ...view, portfolioId, bookmarked: true },
      BASE_CURRENCY,
    );
  }
  return portfolio;
}
