import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { AMOUNT_SHAPES, watchTexts } from './support/amountWatch';
import { expect, test } from './support/fixtures';
import { button } from './support/forms';
import { plantTelltales, TELLTALE } from './support/telltales';

const MASK = '•••••';
/** Exchange rates and an index's closes are public, so these screens may show plain numbers. */
const PUBLIC_FIGURES = ['/data/benchmark', '/data/rates'];

/** The buttons that open a sheet or a question about a screen's figures or records. */
const SHEETS: Record<string, (string | RegExp)[]> = {
  '/home': [/^Arrange /],
  '/views/edit': ['Filter by account', 'Filter by holding'],
  '/data/account': ['Delete account'],
  '/data/holding': ['Delete holding'],
  '/data/valuation': ['Delete value'],
  '/data/transaction': [/^Account:/, /^Holding:/, 'Delete transaction'],
  '/data/grouping': ['Choose holdings', 'Delete grouping'],
  '/data/files': ['Export valuations'],
  '/links/[linkId]': [/^Remove the rule for /, 'Unlink'],
  '/links/account': [/^Advisor/, /^Join to an account/],
};

const visible = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const looksLikeAmount = (text: string): boolean =>
  TELLTALE.test(text) || AMOUNT_SHAPES.some((shape) => shape.test(text));

/** Every screen behind sign-in, by its route file, so that a new screen cannot be left out of the walk. */
function allScreens(): string[] {
  return readdirSync('mobile/app/(signed-in)', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx') && file !== 'index.tsx')
    .map((file) => `/${file}`.replace(/\/\(.*?\)|(\/index)?\.tsx$/g, ''))
    .sort();
}

/** Moves within the running app, which is many times quicker than loading it again. */
async function goTo(page: Page, screen: string, query = ''): Promise<void> {
  const path = screen.replace(/\[(\w+)\]/, (_part, name) => new URLSearchParams(query).get(name) ?? '');
  await page.evaluate(async (address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, `/app${path}?${query}`);
}

test('check 7: Stealth masks every amount on Home and Widget detail, and percentages stay', async ({
  page,
  sampleFamily,
  openApp,
}) => {
  const textsSince = await watchTexts(page);
  await openApp(sampleFamily);
  const headline = visible(page, 'headline').first();
  await expect(headline).toHaveText(/^\$[\d,]+$/);
  expect((await textsSince()).some(looksLikeAmount)).toBe(true);

  await button(page, 'Turn Stealth on').tap();
  await expect(headline).toHaveText(MASK);
  await page.reload();
  await expect(headline).toHaveText(MASK);
  await expect(visible(page, 'figure-row').first()).toContainText(new RegExp(`${MASK}.*\\d%`));

  await headline.tap();
  await expect(visible(page, 'headline-card').getByTestId('headline')).toHaveText(MASK);
  await expect(visible(page, 'breakdown')).toContainText(/\d%/);
  expect((await textsSince()).filter(looksLikeAmount)).toEqual([]);
});

test('under Stealth no screen ever holds an amount, in text, fields, labels or toasts', async ({
  page,
  network,
  api,
  sampleFamily,
  openApp,
}) => {
  test.slow();
  const queries = await plantTelltales(api, sampleFamily.id);
  const views = await api.list<{ id: string; name: string }>(`/views?portfolioId=${sampleFamily.id}`);
  await api.put('/me', { stealthDefault: true, displayName: 'Ada' });
  const textsSince = await watchTexts(page);
  const inFlight = new Set<unknown>();
  page.on('request', (request) => request.resourceType() === 'xhr' && inFlight.add(request));
  page.on('requestfinished', (request) => inFlight.delete(request));
  page.on('requestfailed', (request) => inFlight.delete(request));

  const leaks: string[] = [];
  async function inspect(place: string): Promise<void> {
    // An answer can lead to another request, so it takes two quiet frames in a row.
    for (let quiet = 0; quiet < 2; quiet = inFlight.size === 0 ? quiet + 1 : 0) {
      await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))));
    }
    await expect(
      page.getByText(/Couldn't load|no longer|not found/i).filter({ visible: true }),
      place,
    ).toHaveCount(0);
    const isLeak = PUBLIC_FIGURES.includes(place)
      ? (text: string) => /[$€£]|7,?531\.00/.test(text)
      : looksLikeAmount;
    leaks.push(
      ...(await textsSince())
        .filter((text) => !text.includes('@') && isLeak(text))
        .map((text) => `${place}: ${text}`),
    );
  }

  async function inspectSheet(opener: string | RegExp): Promise<void> {
    await button(page, opener).first().tap();
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect(`the sheet behind ${opener}`);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  async function visit(screens: string[]): Promise<void> {
    for (const screen of screens) {
      for (const [index, query] of (queries[screen] ?? ['']).entries()) {
        await goTo(page, screen, query);
        await inspect(screen);
        expect(page.url(), 'the screen did not redirect').toContain(screen.replace(/\[.*/, ''));
        if (index > 0) continue;
        for (const opener of SHEETS[screen] ?? []) await inspectSheet(opener);
      }
    }
  }

  await openApp(sampleFamily);
  await expect(visible(page, 'headline').first()).toHaveText(MASK);
  await inspect('launch');

  for (const view of views.slice(0, 6)) {
    await goTo(page, '/widget/[viewId]', `viewId=${view.id}`);
    await expect(visible(page, 'headline-card')).toBeVisible();
    await inspect(view.name);
    await inspectSheet('Share');
    // Early in a month, income and expenses may have no rows yet.
    if (view !== views[0] && (await visible(page, 'figure-row').count()) === 0) continue;
    await visible(page, 'figure-row').first().tap();
    await expect(visible(page, 'opened-row')).toBeVisible();
    await inspect(`behind ${view.name}`);
    if (view === views[0]) await visible(page, 'drill-list').getByTestId('item-amount').first().tap();
    await inspect(`a holding of ${view.name}`);
    await inspectSheet('How this is worked out');
  }

  await visit(
    allScreens().filter((screen) => !['/widget/[viewId]', '/drill', ...PUBLIC_FIGURES].includes(screen)),
  );

  await goTo(page, '/data/valuation', queries['/data/valuation']![1]);
  await page.getByLabel('Value', { exact: true }).filter({ visible: true }).fill('8642');
  await inspectSheet('Save');
  await button(page, 'Close').tap();
  await button(page, 'Discard').tap();

  await goTo(page, '/data/files');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').tap();
  const csv =
    'account,holding,date,value,asset class,Total 7531\nTelltale,New one,2024-03-31,1,7531\nTelltale,New one,2024-04-30,8642.123\nTelltale,New one,8642,7531\n';
  await (await chooser).setFiles({ name: 'values.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await expect(page.getByText(/Line 4/)).toBeVisible();
  await inspect('import preview');

  await goTo(page, '/data/transaction', queries['/data/transaction']![0]);
  network.fail(403, { method: 'DELETE' });
  await button(page, /^Delete/).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText(/change undone/)).toBeVisible();
  await inspect('a refused delete');

  // Last, so that their late rows are not taken for the next screen's.
  await visit(PUBLIC_FIGURES);
  expect(leaks).toEqual([]);
});
