import type { ApiClient } from './apiClient';

export const NET_WORTH = '$1,234,567';

/** Gives a portfolio one holding, and a bookmarked view whose headline is `NET_WORTH`. */
export async function addNetWorth(api: ApiClient, portfolioId: string): Promise<void> {
  const account = await api.post('/accounts', { portfolioId, name: 'Custody', currency: 'USD' });
  await api.post('/holdings', {
    accountId: account.id,
    name: 'Index fund',
    assetClass: 'equity',
    firstValue: { asOf: '2020-01-31', marketValue: '1234567' },
  });
  await api.post('/views', { portfolioId, name: 'Our wealth', widgetType: 'net_worth', bookmarked: true });
}
