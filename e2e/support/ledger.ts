import { utcDay } from '@family-office/core/calendar/days';
import { periodOf } from '@family-office/core/calendar/periods';
import { formatPeriod } from '@family-office/core/format/dates';
import type { ApiClient } from './apiClient';

export interface Month {
  start: string;
  middle: string;
  end: string;
  /** "December 2026". */
  name: string;
}

/** A whole month, counted back from the current one. Data dated in it is never in the future. */
export function monthsAgo(count: number): Month {
  const { start, end } = periodOf(utcDay(new Date()), 'month', -count);
  return { start, middle: `${start.slice(0, 8)}15`, end, name: formatPeriod(start, 'month') };
}

/** Fills a portfolio through the API. Each method answers the new record's id. */
export function ledgerOf(api: ApiClient, portfolioId: string) {
  const add = async (path: string, body: object) => (await api.post(path, body)).id;
  return {
    account: (name: string, currency = 'USD') =>
      add('/accounts', { portfolioId, name, institution: 'Bank', currency }),
    async holding(accountId: string, name: string, assetClass: string, values: Record<string, number>) {
      const holdingId = await add('/holdings', { accountId, name, assetClass });
      for (const [asOf, marketValue] of Object.entries(values))
        await add('/valuations', { holdingId, asOf, marketValue });
      return holdingId;
    },
    transaction: (accountId: string, date: string, kind: string, amount: number, more: object = {}) =>
      add('/transactions', { accountId, date, kind, amount, ...more }),
    rate: (base: string, date: string, rate: number) =>
      add('/fx-rates', { portfolioId, base, quote: 'USD', date, rate }),
    close: (symbol: string, date: string, close: number) =>
      add('/benchmarks', { portfolioId, symbol, date, close }),
    view: (name: string, widgetType: string, settings: object = {}) =>
      add('/views', { portfolioId, name, widgetType, ...settings }),
  };
}
