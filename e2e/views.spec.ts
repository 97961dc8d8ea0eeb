import type { Locator, Page } from '@playwright/test';
import type { ApiClient } from './support/apiClient';
import { expect, test } from './support/fixtures';
import { signInCodeFor } from './support/serverConsole';
import { centreOf, dragOnto, hold, swipe, touch } from './support/touch';

const MIXED = {
  'Family wealth': 'net_worth',
  Trusts: 'net_worth',
  'Liquid returns': 'performance',
  'Private funds': 'performance',
  'Cash in Europe': 'cash',
};
const NAMES = Object.keys(MIXED);

async function addViews(
  api: ApiClient,
  portfolioId: string,
  views: Record<string, string>,
  bookmarked: string[] = [],
) {
  for (const [name, widgetType] of Object.entries(views)) {
    await api.post('/views', { portfolioId, name, widgetType, bookmarked: bookmarked.includes(name) });
  }
}

const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });
const row = (page: Page, name: string): Locator =>
  page.getByTestId('view-row').filter({ has: page.getByText(name, { exact: true }) });

const homeCards = (page: Page): Locator => page.getByTestId('home-card').getByRole('heading');

async function expectListed(page: Page, names: string[]): Promise<void> {
  await expect(page.getByTestId('view-row')).toContainText(names);
  await expect(page.getByTestId('view-row')).toHaveCount(names.length);
}

const savedNames = async (api: ApiClient, portfolioId: string) =>
  (await api.list(`/views?portfolioId=${portfolioId}`)).map(({ name }) => name);

test('check 5: a swipe copies a view to the end, and deletes it from Views and Home', async ({
  api,
  portfolio,
  openApp,
}) => {
  await addViews(api, portfolio.id, MIXED, ['Family wealth']);
  const page = await openApp(portfolio);
  await button(page, 'Views').tap();

  await swipe(row(page, 'Trusts'), 'left');
  await button(page, 'Copy').tap();
  await expectListed(page, [...NAMES, 'Trusts (copy)']);

  await swipe(row(page, 'Trusts (copy)'), 'right');
  await expect(button(page, 'Remove bookmark from Trusts (copy)')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(homeCards(page)).toHaveText(['Family wealth', 'Trusts (copy)']);

  await button(page, 'Views').tap();
  await swipe(row(page, 'Trusts (copy)'), 'left');
  await button(page, 'Delete').tap();
  await expectListed(page, NAMES);
  await button(page, 'Back').tap();
  await expect(homeCards(page)).toHaveText(['Family wealth']);
  await expect.poll(() => savedNames(api, portfolio.id)).toEqual(NAMES);
});

test('check 6: the third view, dragged to the top and bookmarked, is first on Home after signing in again', async ({
  user,
  api,
  portfolio,
  openApp,
}) => {
  await addViews(api, portfolio.id, MIXED, ['Family wealth', 'Cash in Europe']);
  const page = await openApp(portfolio, { path: '/views' });

  await dragOnto(row(page, 'Liquid returns'), row(page, 'Family wealth'), -20);
  await expectListed(page, ['Liquid returns', 'Family wealth', 'Trusts', 'Private funds', 'Cash in Europe']);
  await swipe(row(page, 'Liquid returns'), 'right');
  await expect
    .poll(async () => (await api.list(`/views?portfolioId=${portfolio.id}`))[0])
    .toMatchObject({ name: 'Liquid returns', bookmarked: true });

  await page.goto('/app/portfolios');
  await button(page, 'Sign out').tap();
  await page.getByLabel('E-mail').fill(user.email);
  await button(page, 'Send code').tap();
  const code = page.getByRole('textbox', { name: 'Code' });
  await expect(code).toBeVisible();
  await code.fill(await signInCodeFor(user.email));
  await button(page, 'Sign in').tap();
  await page.getByRole('button', { name: /^Smith Family/ }).tap();

  await expect(homeCards(page)).toHaveText(['Liquid returns', 'Family wealth', 'Cash in Europe']);
});

test('drags land true after a delete, on the exact pixel, and past the edge of a long list', async ({
  api,
  portfolio,
  openApp,
}) => {
  const names = Array.from({ length: 18 }, (_, index) => `Cash ${String.fromCharCode(65 + index)}`);
  await addViews(api, portfolio.id, {
    Worth: 'net_worth',
    ...Object.fromEntries(names.map((name) => [name, 'cash'])),
  });
  const page = await openApp(portfolio, { path: '/views' });
  const firstSaved = async (count: number) => (await savedNames(api, portfolio.id)).slice(0, count);

  await swipe(row(page, 'Worth'), 'left');
  await button(page, 'Delete').tap();
  await expect(row(page, 'Worth')).toHaveCount(0);
  await dragOnto(row(page, 'Cash A'), row(page, 'Cash C'), 10);
  await expect.poll(() => firstSaved(4)).toEqual(['Cash B', 'Cash C', 'Cash A', 'Cash D']);

  await dragOnto(row(page, 'Cash D'), row(page, 'Cash C'));
  await expect.poll(() => firstSaved(4)).toEqual(['Cash B', 'Cash D', 'Cash C', 'Cash A']);

  const start = await centreOf(row(page, 'Cash F'));
  const scrolling = await touch(page, start);
  await scrolling.moveTo({ x: start.x, y: start.y - 400 });
  await scrolling.lift();
  await expect(row(page, 'Cash B')).not.toBeInViewport();

  const finger = await hold(row(page, 'Cash R'));
  await finger.moveTo({ x: finger.start.x, y: 70 });
  await expect(page.getByRole('heading', { name: 'Cash', exact: true })).toBeInViewport({ ratio: 1 });
  // The list moves the row one place for each event, so on a slow machine it needs a few more.
  await finger.moveTo({ x: finger.start.x, y: 5 });
  await finger.lift();
  await expect.poll(() => firstSaved(1)).toEqual(['Cash R']);
});
