import { formatDay } from '@family-office/core/format/dates';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { addMember, type ApiClient } from './support/apiClient';
import { expect, test } from './support/fixtures';
import { ledgerOf, monthsAgo } from './support/ledger';
import { centreOf, swipe, touch } from './support/touch';

const [last, second, third] = [monthsAgo(1), monthsAgo(2), monthsAgo(3)];

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const column = (page: Page, { name }: { name: string }) =>
  page.getByRole('radio', { name: new RegExp(`^${name}`) });
const headline = (page: Page) => page.getByTestId('headline-card').getByTestId('headline');
const groups = (page: Page) => page.getByTestId('breakdown').getByTestId('figure-row');
const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

async function choose(page: Page, action: string): Promise<void> {
  await button(page, 'More').tap();
  await page.getByText(action, { exact: true }).tap();
}

/** Last month: equity 100,000 → 110,000 with 5,000 paid in, and bonds of EUR 10,000 → 11,000 at 1.10. */
async function invest(api: ApiClient, portfolioId: string) {
  const ledger = ledgerOf(api, portfolioId);
  const [broker, paris] = [await ledger.account('Broker'), await ledger.account('Paris', 'EUR')];
  await ledger.holding(broker, 'Growth', 'equity', { [second.middle]: 60_000, [last.end]: 66_000 });
  await ledger.holding(broker, 'Value', 'equity', { [second.middle]: 40_000, [last.end]: 44_000 });
  await ledger.transaction(broker, last.middle, 'contribution', 5000);
  await ledger.holding(paris, 'Bonds', 'fixed_income', { [second.end]: 10_000, [last.end]: 11_000 });
  await ledger.rate('EUR', second.end, 1.1);
  await ledger.rate('EUR', last.middle, 1.1);
  await ledger.close('IDX', second.end, 200);
  await ledger.close('IDX', last.end, 206);
  return { ledger, broker, paris };
}

test('touch selects a period, the benchmark stands beside it, and chips and swipes move between views', async ({
  api,
  portfolio,
  openApp,
}) => {
  const { ledger, broker } = await invest(api, portfolio.id);
  const viewId = await ledger.view('Against the index', 'performance', {
    groupBy: 'asset_class',
    benchmarkSymbol: 'IDX',
  });
  await ledger.view('Another widget', 'cash');
  await ledger.view('Broker alone', 'performance', { filters: { account: { in: [broker] } } });
  const page = await openApp(portfolio, { path: `/widget/${viewId}` });
  const title = page.getByTestId('period-title');
  await expect(title).toHaveText(`${monthsAgo(0).name}, to date`);

  await column(page, last).tap();
  await expect(headline(page)).toHaveText('+5.37%');
  await expect(page.getByText('IDX +3.00% · ahead by 2.37 points')).toBeVisible();
  await expect(groups(page)).toContainText([
    /Fixed income.*\+10\.00%/,
    /Equity.*\+4\.88%/,
    /Total.*\+5\.37%/,
  ]);
  await expect(page.getByTestId('period-row')).toHaveText([
    /to date0\.00%Benchmark unavailable$/,
    /\+5\.37%\+3\.00%$/,
    /since 15 .*0\.00%Benchmark unavailable$/,
  ]);
  await expect(page.getByText('Simple Dietz returns')).toBeVisible();

  const blank = await centreOf(column(page, third));
  const finger = await touch(page, await centreOf(column(page, monthsAgo(0))));
  await finger.moveTo(blank);
  await finger.lift();
  await expect(title).toHaveText(third.name);
  await expect(headline(page)).toHaveText('–');
  await expect(page.getByText('View 1 of 2')).toBeVisible();

  await radio(page, 'Year').tap();
  await expect(title).toHaveText(/^\d{4}, .*to date$/);

  await swipe(headline(page), 'left');
  await expect(radio(page, 'Broker alone')).toBeChecked();
  await expect(radio(page, 'Month')).toBeChecked();
  await column(page, last).tap();
  await expect(headline(page)).toHaveText('+4.88%');
  await swipe(headline(page), 'right');
  await expect(page.getByText('View 1 of 2')).toBeVisible();
  await radio(page, 'Broker alone').tap();
  await expect(page.getByText('View 2 of 2')).toBeVisible();

  // A mouse swipe that begins on a row does not open it.
  const row = await centreOf(groups(page).first());
  await page.mouse.move(row.x - 70, row.y);
  await page.mouse.down();
  await page.mouse.move(row.x + 70, row.y, { steps: 10 });
  await page.mouse.up();
  await expect(page).toHaveURL(`/app/widget/${viewId}`);
  await expect(page.getByText('View 1 of 2')).toBeVisible();
});

test('a view arrives with its first rows and none of the last one’s, and the rest follow', async ({
  api,
  portfolio,
  openApp,
}) => {
  const ledger = ledgerOf(api, portfolio.id);
  const account = await ledger.account('Bank');
  for (let source = 1; source <= 12; source += 1)
    await ledger.transaction(account, monthsAgo(0).start, 'income', source, { category: `Source ${source}` });
  await ledger.rate('EUR', last.start, 2);
  const bySource = { groupBy: 'category', bookmarked: true } as const;
  const ids: string[] = [];
  for (let view = 1; view <= 8; view += 1)
    ids.push(await ledger.view(`In dollars ${view}`, 'income', bySource));
  await ledger.view('In euros', 'income', { ...bySource, currency: 'EUR' });
  const page = await openApp(portfolio, { path: `/widget/${ids.at(-1)}` });
  await expect(radio(page, 'In dollars 8')).toBeInViewport({ ratio: 1 });
  await button(page, 'Show more (2)').tap();
  await expect(groups(page)).toHaveCount(13);

  const firstTableInEuros = await page.evaluateHandle(() => ({
    text: new Promise<string>((resolve) =>
      new MutationObserver(() => {
        if (document.querySelector('[data-testid=headline]')?.textContent === '€39')
          resolve(document.querySelector('[data-testid=breakdown]')?.textContent ?? '');
      }).observe(document.body, { subtree: true, childList: true, characterData: true }),
    ),
  }));
  await radio(page, 'In euros').tap();
  expect(await firstTableInEuros.evaluate(({ text }) => text)).toMatch(/^[^$]*Source 12€6\.00[^$]*$/);
  await expect(groups(page)).toHaveCount(11);
  await expect(groups(page).last()).toHaveText(/^Total.*€39\.00/);
  await expect(page.getByTestId('period-row').first()).toContainText('€39');
});

test('a row opens what adds up to it, shows its workings, and can be saved as a view', async ({
  api,
  portfolio,
  openApp,
}) => {
  const { ledger, broker, paris } = await invest(api, portfolio.id);
  const category = '50% off & more';
  await ledger.transaction(broker, last.start, 'expense', 120.5, { category });
  await ledger.transaction(paris, last.middle, 'expense', 100, { category });
  await ledger.holding(await ledger.account('Card'), 'Card', 'other', { [second.end]: -1800 });
  const expenses = await ledger.view('Spending', 'expenses', { groupBy: 'category' });
  const netWorth = await ledger.view('Everything', 'net_worth', { groupBy: 'asset_class' });
  const page = await openApp(portfolio, { path: `/widget/${netWorth}` });

  await expect(page.getByTestId('side')).toHaveText(['Assets$122,100', 'Liabilities$1,800']);
  await column(page, last).tap();
  await button(page, 'How this is worked out').tap();
  await expect(page.getByTestId('working')).toHaveText([
    'Start value$109,200.00',
    /^Flows.*\+\$5,000\.00$/,
    /^Opening balances.*\$0\.00$/,
    'Gain+$6,100.00',
    'End value$120,300.00',
    'Assets$122,100.00',
    'Liabilities−$1,800.00',
    'Net worth$120,300.00',
    /^Awaiting valuation.*\$0\.00$/,
    new RegExp(`^EUR rates.*${formatDay(last.middle)}$`),
  ]);
  await page.keyboard.press('Escape');

  await groups(page).filter({ hasText: 'Equity' }).tap();
  await expect(shown(page, 'row-figure')).toHaveText('$110,000.00');
  await expect(shown(page, 'item-amount')).toHaveText(['$66,000.00', '$44,000.00']);
  await page.getByText('Value', { exact: true }).tap();
  await expect(shown(page, 'figure-row')).toHaveText([/End value\$44,000\.00$/, /Start value\$40,000\.00$/]);

  await page.goto(`/app/widget/${expenses}`);
  await column(page, last).tap();
  await groups(page).filter({ hasText: category }).tap();
  await expect(shown(page, 'item-amount')).toHaveText(['$110.00', '$120.50']);
  await page.reload();
  await expect(shown(page, 'row-figure')).toHaveText('$230.50');
  await button(page, 'Save as a view').tap();
  await button(page, 'Save').tap();
  await expect
    .poll(() => api.list(`/views?portfolioId=${portfolio.id}`))
    .toContainEqual(
      expect.objectContaining({ widgetType: 'expenses', filters: { category: { in: [category] } } }),
    );
});

test('a view is copied, bookmarked, edited and deleted by its owner alone, and says when its account is gone', async ({
  user,
  api,
  portfolio,
  openApp,
}) => {
  const ledger = ledgerOf(api, portfolio.id);
  const [a, b] = [await ledger.account('A'), await ledger.account('B')];
  await ledger.holding(a, 'In A', 'equity', { [last.end]: 100 });
  await ledger.holding(b, 'In B', 'equity', { [last.end]: 200 });
  const viewId = await ledger.view('A alone', 'market_value', { filters: { account: { in: [a] } } });
  const viewer = await addMember(user, portfolio.id, 'viewer');
  const viewersViews = () => viewer.api.list(`/views?portfolioId=${portfolio.id}`);
  const page = await openApp(portfolio, { path: `/widget/${viewId}`, as: viewer });

  await expect(headline(page)).toHaveText('$100');
  await expect(button(page, 'Bookmark')).toHaveCount(0);
  await button(page, 'More').tap();
  await expect(page.getByText('Export table as CSV')).toBeVisible();
  await expect(page.getByText(/^(Edit|Delete)/)).toHaveCount(0);
  await page.getByText('Copy', { exact: true }).tap();
  await expect(radio(page, 'A alone (copy)')).toBeChecked();
  await button(page, 'Bookmark').tap();
  await expect.poll(viewersViews).toMatchObject([{ name: 'A alone (copy)', bookmarked: true }]);

  await choose(page, 'Edit view and filters');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('A alone (copy)');
  await button(page, 'Close').tap();

  await api.delete(`/accounts/${a}`);
  await page.reload();
  await expect(page.getByText('Filter target deleted')).toBeVisible();
  await expect(page.getByText('Nothing matches this view’s filters.')).toBeVisible();
  await expect(page.getByText('$200')).toHaveCount(0);

  await choose(page, 'Delete');
  await expect(button(page, 'Add a widget')).toBeVisible();
  await expect.poll(viewersViews).toEqual([]);
});

test('Stealth masks the shared image and drops the axis labels, and exporting asks first', async ({
  api,
  portfolio,
  openApp,
}) => {
  const { ledger } = await invest(api, portfolio.id);
  await ledger.holding(await ledger.account('Tokyo', 'JPY'), 'Yen', 'cash', { [last.end]: 1_000_000 });
  const viewId = await ledger.view('Value / class', 'market_value', { groupBy: 'asset_class' });
  const page = await openApp(portfolio, { path: `/widget/${viewId}` });
  await expect(page.getByTestId('value-axis')).toContainText('$100K');

  await choose(page, 'Turn Stealth on');
  await expect(headline(page)).toHaveText('•••••');
  await expect(page.getByTestId(/-axis$/)).toHaveCount(0);
  await expect(groups(page).first()).toContainText('90.1%');

  await button(page, 'Share').tap();
  const picture = page.getByTestId('shared-picture');
  await expect(picture).toContainText(/as of \d+ \w+ \d{4}.*•••••.*No JPY to USD rate/);
  expect(await page.content()).not.toMatch(/\$\d+[,K]|122,?100/);
  const [image] = await Promise.all([page.waitForEvent('download'), button(page, 'Share image').tap()]);
  expect(image.suggestedFilename()).toMatch(/^Value class \d{4}-\d\d-\d\d\.png$/);
  expect((await readFile(await image.path())).toString('latin1', 1, 4)).toBe('PNG');

  await choose(page, 'Export table as CSV');
  await expect(page.getByText('Stealth is on, but the file will show every amount.')).toBeVisible();
  const [table] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').tap()]);
  expect(await readFile(await table.path(), 'utf8')).toMatch(/^\uFEFFStart,End,[^]*Total,,USD,122100\.00/);
});
