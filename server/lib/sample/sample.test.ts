import { ASSET_CLASSES } from '@family-office/core/schemas/holdings';
import { afterAll, expect, test, vi } from 'vitest';
import { startApi } from '@/testing/api';

const api = await startApi();
afterAll(() => vi.useRealTimers());

test.each(['2026-03-01', '2026-08-31'])(
  'on %s the sample family is whole, varied and solvent',
  async (today) => {
    vi.setSystemTime(`${today}T12:00:00Z`);
    const user = await api.signIn();
    const { id: portfolioId } = await user.create('/portfolios/sample');
    const list = async (path) => (await user.read(path, { portfolioId })).items;
    const holdings = await list('/holdings');

    expect(holdings).toHaveLength(60);
    expect(new Set(holdings.map((holding) => holding.assetClass))).toEqual(new Set(ASSET_CLASSES));
    expect(new Set(holdings.map((holding) => holding.currency)).size).toBe(4);
    expect(new Set(holdings.map((holding) => holding.lastValuedOn))).toEqual(new Set([today]));
    expect(holdings.filter((holding) => holding.latestValue < 0).map((holding) => holding.name)).toEqual([
      'Family card',
      'Home mortgage',
      'Mill Street loan',
    ]);
    expect((await list('/groupings')).map((grouping) => grouping.name)).toEqual([
      'Americas',
      'Europe',
      'For Ada',
      'For Ben',
    ]);
    expect((await list('/views')).filter((view) => view.bookmarked)).toHaveLength(6);
  },
);
