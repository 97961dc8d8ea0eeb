import { createHash } from 'node:crypto';
import type { AssetClass } from '@family-office/core/schemas/holdings';

export const SAMPLE_INDEX = 'Sample Index';

/** Dollars for one unit, around which each made-up rate wanders. */
export const DOLLAR_RATES: Record<string, number> = { EUR: 1.1, GBP: 1.28, CHF: 1.12 };

/** A month's growth: its trend, how far it follows the market, and how far it goes its own way. */
const BEHAVIOUR: Record<AssetClass, { trend: number; market: number; own: number }> = {
  cash: { trend: 0, market: 0, own: 0 },
  equity: { trend: 0.007, market: 1, own: 0.03 },
  fixed_income: { trend: 0.0003, market: 0.1, own: 0.008 },
  real_estate: { trend: 0.003, market: 0.05, own: 0.004 },
  private_equity: { trend: 0.008, market: 0.4, own: 0.02 },
  alternative: { trend: 0.004, market: 0.15, own: 0.02 },
  other: { trend: -0.001, market: 0, own: 0.004 },
};

/** Between -1 and 1, and always the same for one key. */
export const noise = (key: string): number =>
  createHash('sha256').update(key).digest().readInt32BE() / 2 ** 31;

const marketMove = (month: number): number => 0.035 * noise(`market ${month}`);

export const indexGrowth = (month: number): number => 0.0055 + 0.8 * marketMove(month);

export function holdingGrowth(name: string, assetClass: AssetClass, month: number): number {
  const { trend, market, own } = BEHAVIOUR[assetClass];
  return trend + market * marketMove(month) + own * noise(`${name} ${month}`);
}

export const dollarRate = (currency: string, month: number): number =>
  DOLLAR_RATES[currency]! *
  (1 + 0.04 * Math.sin(month / 7 + noise(currency) * 3) + 0.008 * noise(`${currency} ${month}`));
