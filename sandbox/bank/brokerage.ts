import { entriesBefore, OPENING_DAY, totalCents, wobble, type Habit } from './calendar';
import { MONTHLY_INVESTMENT, SANDBOX_TRUST } from './everyday';
import type { BankAccount, Entry, Position } from './types';

interface Security {
  symbol: string;
  description: string;
  openingPrice: number;
  yearlyGrowth: number;
  swing: number;
}

const STOCK_FUND = {
  symbol: 'SBXT',
  description: 'Total Stock Market Index ETF',
  openingPrice: 130,
  yearlyGrowth: 0.08,
  swing: 0.04,
};
const BOND_FUND = {
  symbol: 'SBXB',
  description: 'Aggregate Bond Index Fund',
  openingPrice: 78,
  yearlyGrowth: 0.01,
  swing: 0.01,
};
const NORTHWIND = {
  symbol: 'NWND',
  description: 'Northwind Industries Inc',
  openingPrice: 54,
  yearlyGrowth: 0.11,
  swing: 0.08,
};
const NORTHWIND_LOTS = [600, 250];
const OPENING_CASH_CENTS = 1_200_000;

const PURCHASE: Habit = {
  key: 'buy',
  dayOfMonth: 8,
  payee: STOCK_FUND.description,
  description: 'BUY SBXT TOTAL STOCK MARKET INDEX ETF',
  amount: -MONTHLY_INVESTMENT,
};
const HABITS: Habit[] = [
  PURCHASE,
  {
    key: 'funding',
    dayOfMonth: 3,
    payee: 'Checking',
    description: 'TRANSFER FROM CHECKING',
    amount: MONTHLY_INVESTMENT,
  },
  {
    key: 'dividend',
    dayOfMonth: 21,
    payee: STOCK_FUND.description,
    description: 'DIVIDEND SBXT',
    amount: 1650,
    spread: 0.1,
    everyMonths: 3,
    firstMonth: 2,
  },
  {
    key: 'coupon',
    dayOfMonth: 14,
    payee: BOND_FUND.description,
    description: 'DIVIDEND SBXB',
    amount: 420,
    spread: 0.05,
  },
  {
    key: 'fee',
    dayOfMonth: 26,
    payee: 'Sandbox Trust',
    description: 'ADVISORY FEE',
    amount: -1900,
    everyMonths: 3,
  },
];

function price({ symbol, openingPrice, yearlyGrowth, swing }: Security, day: number): number {
  const trend = (1 + yearlyGrowth) ** ((day - OPENING_DAY) / 365);
  return openingPrice * trend * (1 + swing * Math.sin(day / 40) + (swing / 10) * wobble(symbol, day));
}

function position(security: Security, shares: number, day: number, lot = 0): Position {
  const { symbol, description } = security;
  return {
    id: `POS-${symbol}-${lot}`,
    symbol,
    description,
    shares,
    cents: Math.round(shares * price(security, day) * 100),
  };
}

const northwindLots = (day: number): Position[] =>
  NORTHWIND_LOTS.map((shares, lot) => position(NORTHWIND, shares, day, lot));

function northwindSale(day: number): Entry {
  return {
    id: `TRN-sale-${day}`,
    day,
    cents: totalCents(northwindLots(day)),
    description: 'SELL NWND NORTHWIND INDUSTRIES INC',
    payee: NORTHWIND.description,
  };
}

/** The balance includes the positions; what remains is cash. */
export function brokerage(today: number, northwindSoldOn = Infinity): BankAccount {
  const sold = northwindSoldOn < today;
  const entries = [...entriesBefore(today, HABITS), ...(sold ? [northwindSale(northwindSoldOn)] : [])];
  const sharesBought = entriesBefore(today, [PURCHASE]).reduce(
    (shares, { day }) => shares + Math.round((MONTHLY_INVESTMENT / price(STOCK_FUND, day)) * 1000) / 1000,
    0,
  );
  const positions = [
    position(STOCK_FUND, 1400 + sharesBought, today),
    position(BOND_FUND, 2100, today),
    ...(sold ? [] : northwindLots(today)),
  ];
  return {
    id: 'ACT-brokerage',
    institution: SANDBOX_TRUST,
    name: 'Brokerage',
    currency: 'USD',
    balanceCents: OPENING_CASH_CENTS + totalCents(entries) + totalCents(positions),
    balanceDay: today,
    entries,
    positions,
  };
}
