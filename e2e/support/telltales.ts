import type { SyncResult } from '@family-office/core/schemas/links';
import { obtainSetupToken } from '@family-office/sandbox/testing/setupToken';
import type { ApiClient } from './apiClient';
import { standInUrl } from './faultSwitch';

export const TELLTALE = /(?<![\d.])(7,?531|8,?642)/;

/** Adds a holding and a transaction with telltale figures, a missing rate and a link. Answers each screen's queries. */
export async function plantTelltales(api: ApiClient, portfolioId: string): Promise<Record<string, string[]>> {
  const first = async (path: string) => (await api.get<{ items: { id: string }[] }>(path)).items[0]!.id;
  const ofPortfolio = (path: string) => first(`${path}?portfolioId=${portfolioId}&limit=1`);

  const account = await api.post('/accounts', {
    portfolioId,
    name: 'Telltale',
    currency: 'SEK',
    advisor: 'Ask',
  });
  const holding = await api.post('/holdings', {
    accountId: account.id,
    name: 'A telltale fund',
    assetClass: 'equity',
    quantity: '8642',
    firstValue: { asOf: '2024-01-31', marketValue: '7531' },
  });
  const transaction = await api.post('/transactions', {
    accountId: account.id,
    holdingId: holding.id,
    date: '2024-02-01',
    kind: 'income',
    amount: '7531',
    note: 'Paid 7,531',
  });
  // The linked account of this name may be the same one, so it waits for an answer.
  await api.post('/accounts', {
    portfolioId,
    name: 'Brokerage',
    institution: 'Sandbox Trust',
    currency: 'USD',
  });
  const { sessionId } = await api.post('/links/session', { portfolioId });
  const { link } = await api.post<SyncResult>('/links/complete', {
    sessionId,
    setupToken: await obtainSetupToken(`${standInUrl()}/sandbox`),
  });
  const checking = link.accounts.find(({ state }) => state === 'included')!;
  const imported = await first(`/transactions?accountId=${checking.accountId}`);
  await api.put(`/links/transactions/${imported}`, { category: 'Telltale', always: true });
  // With no positions, all of its balance becomes a remainder to class.
  await api.put(`/links/accounts/${checking.id}`, { type: 'brokerage' });
  const benchmark = await ofPortfolio('/benchmarks');

  return {
    '/views/edit': [`viewId=${await ofPortfolio('/views')}`],
    '/data/account': [`id=${account.id}`, `id=${checking.accountId}`],
    '/data/edit-account': [`id=${account.id}`],
    '/data/holding': [`id=${holding.id}`],
    '/data/edit-holding': [`id=${holding.id}`],
    '/data/close-holding': [`id=${holding.id}`],
    '/data/valuation': [
      `id=${await first(`/valuations?holdingId=${holding.id}`)}`,
      `holdingId=${holding.id}&date=2024-01-31`,
    ],
    '/data/transaction': [`id=${transaction.id}`, `id=${imported}`],
    '/data/grouping': [`id=${await ofPortfolio('/groupings')}`],
    '/data/benchmark': [`id=${benchmark}`],
    '/data/edit-benchmark': [`id=${benchmark}`],
    '/data/label': ['dimension=advisor&name=Ask'],
    '/links/[linkId]': [`linkId=${link.id}`, `linkId=${link.id}&review=1`],
    '/links/account': [`linkId=${link.id}&id=${checking.id}`],
    '/links/transaction': [`id=${imported}`],
  };
}
