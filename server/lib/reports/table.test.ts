import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { startApi } from '@/testing/api';

const api = await startApi();
const { portfolioId, owner, viewer } = await api.family();

async function hold(accountName: string, currency: string, values: Record<string, string>): Promise<string> {
  const account = await owner.create('/accounts', {
    portfolioId,
    name: accountName,
    institution: 'Bank',
    currency,
  });
  const holding = await owner.create('/holdings', {
    accountId: account.id,
    name: 'Fund',
    assetClass: 'equity',
    currency,
  });
  for (const [asOf, marketValue] of Object.entries(values)) {
    await owner.create('/valuations', { holdingId: holding.id, asOf, marketValue });
  }
  return account.id;
}

const accountId = await hold('=SUM(A1)', 'USD', { '2024-12-31': '100000', '2025-01-31': '110000' });
await owner.create('/transactions', {
  accountId,
  date: '2025-01-15',
  kind: 'contribution',
  amount: '5000',
  currency: 'USD',
});
await hold('Loan, "bridge"', 'USD', { '2024-12-31': '-1800.50' });
await hold('Tokyo', 'JPY', { '2025-01-31': '1000000' });

async function exported(widgetType: string, query: object): Promise<Record<string, string>[]> {
  const { status, body } = await viewer.get(`/reports/${widgetType}/table`, {
    portfolioId,
    asOf: '2025-01-31',
    ...query,
  });
  expect(status).toBe(200);
  return parse(body, { bom: true, columns: true });
}

it('exports groups and totals, with names as text, amounts as numbers, blanks blank and the warnings', async () => {
  const rows = await exported('net_worth', { groupBy: 'account' });
  const january = rows.filter(({ End }) => End === '2025-01-31');

  expect(january.map((row) => [row.Row, row.Account, row['Net worth']])).toEqual([
    ['Group', "'=SUM(A1)", '110000.00'],
    ['Group', 'Loan, "bridge"', '-1800.50'],
    ['Total', '', '108199.50'],
  ]);
  expect(january[2]).toMatchObject({ Currency: 'USD', Assets: '110000.00', Liabilities: '-1800.50' });
  expect(january[2]?.Warnings).toContain('No JPY to USD rate');
  expect(rows.filter(({ Row }) => Row === 'Total')).toHaveLength(12);
  expect(rows[0]).toMatchObject({ Start: '2024-02-01', 'Net worth': '', Warnings: '' });
});

it('exports the return beside the benchmark, within the filters', async () => {
  await owner.create('/benchmarks', { portfolioId, symbol: '+IDX', date: '2024-12-31', close: '100' });
  await owner.create('/benchmarks', { portfolioId, symbol: '+IDX', date: '2025-01-31', close: '97' });
  const filters = JSON.stringify({ account: { in: [accountId] } });

  expect((await exported('performance', { benchmark: '+IDX', filters })).at(-1)).toMatchObject({
    'Start value': '100000.00',
    'Net flows': '5000.00',
    Gain: '5000.00',
    'End value': '110000.00',
    'Return (%)': '4.8780',
    "'+IDX (%)": '-3.0000',
  });
});
