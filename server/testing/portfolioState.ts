import type { Client } from './client';

/** What a user sees of a portfolio, on a fixed day, for comparing two servers. */
export async function portfolioState(
  client: Client,
  portfolioId: string,
  asOf: string,
): Promise<Record<string, unknown>> {
  const lists = [
    '/accounts',
    '/holdings',
    '/transactions',
    '/groupings',
    '/fx-rates',
    '/benchmarks',
    '/views',
    '/members',
  ];
  const reports = ['net_worth', 'performance', 'income'].map((type) => `/reports/${type}`);
  const state: Record<string, unknown> = {};
  for (const path of [...lists, ...reports]) {
    const answer = await client.read(path, { portfolioId, asOf, limit: 500 });
    // The two databases may sort names differently.
    state[path] = answer.items ? new Set(answer.items) : answer.periods;
  }
  return state;
}
