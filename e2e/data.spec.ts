import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { addMember } from './support/apiClient';
import { expect, test } from './support/fixtures';
import { choose, press, words } from './support/forms';

async function chooseFile(page: Page, button: string, lines: string[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await press(page, button);
  await (
    await chooser
  ).setFiles({ name: 'office.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}

test('check 9: a viewer sees Data with no create or edit buttons, and a direct write is refused', async ({
  user,
  sampleFamily,
  openApp,
}) => {
  const viewer = await addMember(user, sampleFamily.id, 'viewer');
  const page = await openApp(sampleFamily, { path: '/data/accounts', as: viewer });
  const editing = page.getByRole('button', {
    name: /^(New |Add |Edit |Delete |Save|Link account|Update value|Close holding|Import a)/,
  });

  for (const [tab, row] of [
    ['Accounts', /\d holdings?/],
    ['Holdings', /Equity/],
    ['Transactions', /\$/],
    ['Groupings', /\d holdings?/],
  ] as const) {
    await page.getByRole('tab', { name: tab }).tap();
    await expect(page.getByRole('heading', { name: tab, exact: true })).toBeVisible();
    const first = page.getByRole('button', { name: row }).first();
    await first.waitFor();
    await expect(editing).toHaveCount(0);
    await first.tap();
    await expect(page).toHaveURL(/\?id=/);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(editing).toHaveCount(0);
    await press(page, 'Back');
  }

  await page.goto('/app/data/holding');
  await expect(words(page, 'You can only view this portfolio')).toBeVisible();
  const write = await viewer.api.request('POST', '/accounts', {
    portfolioId: sampleFamily.id,
    name: 'Mine',
    currency: 'USD',
  });
  expect(write.status).toBe(403);
});

test('a spreadsheet is previewed, asked about, imported once and exported again', async ({
  api,
  portfolio,
  openApp,
}) => {
  const page = await openApp(portfolio, { path: '/data/files' });
  const rows = [
    'Account;Holding;Date;Value',
    'Zürich;Fund;03/04/2025;1.200,50',
    'Zürich;Fund;03/05/2025;1.300,00',
  ];

  await chooseFile(page, 'Choose a file', [...rows, 'Zürich;Fund;03/06/2025;lots']);
  await choose(page, /^Day first/);
  await expect(page.getByTestId('import-problem')).toContainText('Line 4');

  await chooseFile(page, 'Choose the file again', rows);
  await choose(page, /^Day first/);
  await expect(page.getByRole('button', { name: 'Import 2 rows' })).toBeDisabled();
  await choose(page, 'Already owned');
  await expect(page.getByRole('radio', { name: 'Already owned' })).toBeChecked();
  expect(await api.list(`/holdings?portfolioId=${portfolio.id}`)).toEqual([]);
  await press(page, 'Import 2 rows');
  await expect(page.getByTestId('import-created')).toHaveText('2Created');
  expect(await api.list(`/holdings?portfolioId=${portfolio.id}`)).toMatchObject([
    { accountName: 'Zürich', alreadyOwned: true, lastValuedOn: '2025-05-03', latestValue: '1300.00' },
  ]);
  await press(page, 'Done');

  const download = page.waitForEvent('download');
  await press(page, 'Export valuations');
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toMatch(/^\uFEFFaccount.*Zürich,Fund,2025-04-03,1200\.50/s);
  await chooseFile(page, 'Choose a file', [exported]);
  await expect(words(page, 'Nothing new')).toBeVisible();
});

test('a long list loads a page at a time, and the server searches the rest', async ({
  api,
  portfolio,
  openApp,
}) => {
  await api.post('/accounts', { portfolioId: portfolio.id, name: 'Bank', currency: 'USD' });
  const rows = Array.from(
    { length: 120 },
    (_, index) => `Bank,${1900 + index}-01-15,expense,10,Bill of ${1900 + index}`,
  );
  await api.post(
    `/imports/transactions?portfolioId=${portfolio.id}`,
    ['account,date,kind,amount,note', ...rows].join('\n'),
  );
  const page = await openApp(portfolio, { path: '/data/transactions' });
  await expect(words(page, 'Bill of 2019')).toBeVisible();
  await page.getByLabel('Search transactions').fill('of 1903');
  await expect(words(page, /^Bill of/)).toHaveText(['Bill of 1903']);

  await press(page, 'Clear search');
  await words(page, 'Bill of 2019').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(words(page, 'Bill of 1900')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});
