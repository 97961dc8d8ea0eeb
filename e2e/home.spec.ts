import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { ledgerOf, monthsAgo } from './support/ledger';
import { dragOnto, touch } from './support/touch';

const lastMonth = monthsAgo(1);

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const cards = (page: Page) => page.getByTestId('home-card');
const cardNames = (page: Page) => cards(page).getByRole('heading');

test('the gallery previews the user’s figures, one tap adds a card, and its badge leads to a dated rate form', async ({
  api,
  portfolio,
  openApp,
}) => {
  const ledger = ledgerOf(api, portfolio.id);
  await ledger.holding(await ledger.account('New York'), 'Fund', 'equity', { [lastMonth.end]: 100_000 });
  await ledger.holding(await ledger.account('Paris', 'EUR'), 'Flat', 'real_estate', {
    [lastMonth.middle]: 50_000,
  });
  await ledger.view('My accounts', 'net_worth', { groupBy: 'account' });
  const page = await openApp(portfolio);

  await button(page, 'Add a widget').tap();
  await expect(page.getByTestId(/^offers-/)).toHaveCount(6);
  const netWorth = page.getByTestId('offers-net_worth');
  await expect(netWorth.getByTestId('headline')).toHaveText('$100,000');
  await expect(page.getByTestId('offers-income')).toContainText('No income in the last 12 months.');
  await button(page, 'Add Net worth').tap();
  await netWorth.getByRole('radio', { name: 'By account' }).tap();
  await button(page, 'Add Net worth by account').tap();
  await button(page, 'Done').tap();

  // The second was a view that the user already had.
  await expect(cardNames(page)).toHaveText(['My accounts', 'Net worth']);
  await expect
    .poll(() => api.list(`/views?portfolioId=${portfolio.id}`))
    .toMatchObject([{ bookmarked: true }, { bookmarked: true }]);

  await button(page, '1 rate missing').first().tap();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(lastMonth.middle);
  await page.getByRole('textbox', { name: '1 EUR in USD' }).fill('1.10');
  await button(page, 'Save').tap();
  await expect(cards(page).getByTestId('headline')).toHaveText(['$155,000', '$155,000']);
  await expect(button(page, '1 rate missing')).toHaveCount(0);
});

test('Home paints from the cache, refreshes in place in one request, and its cards open offline', async ({
  sampleFamily,
  openApp,
  network,
}) => {
  const page = await openApp(sampleFamily);
  const headlines = cards(page).getByTestId('headline');
  const layout = () =>
    cards(page).evaluateAll((all) => all.map((card) => card.getBoundingClientRect().toJSON()));
  const figureRequests = () => network.requests.filter((request) => /^GET \/(home|reports)/.test(request));
  await expect(headlines).toHaveCount(6);
  await expect(cards(page).getByTestId('chart')).toHaveCount(6);
  const figures = await headlines.allTextContents();
  expect(figureRequests()).toEqual(['GET /home']);

  network.fail('hang');
  await page.reload();
  await expect(headlines).toHaveText(figures);
  const cachedLayout = await layout();
  const refreshed = page.waitForResponse('**/home?*');
  network.restore();
  await refreshed;
  expect(figureRequests()).toEqual(['GET /home', 'GET /home']);

  // Tried again if need be: on a busy machine the finger may rest long enough to count as a hold.
  const asked = figureRequests().length;
  await expect(async () => {
    const finger = await touch(page, { x: 8, y: 200 });
    await finger.moveTo({ x: 8, y: 360 });
    await finger.lift();
    expect(figureRequests().length).toBeGreaterThan(asked);
  }).toPass();
  await expect(page.getByLabel('Refreshing')).toHaveCount(0);
  expect(new Set(figureRequests())).toEqual(new Set(['GET /home']));
  expect(await layout()).toEqual(cachedLayout);

  network.fail('offline');
  const detail = page.getByTestId('headline-card');
  for (const [position, figure] of figures.entries()) {
    await headlines.nth(position).tap();
    await expect(detail.getByTestId('headline')).toHaveText(figure);
    await detail.getByRole('radiogroup', { name: 'Chart' }).getByRole('radio').nth(9).tap();
    await expect(page.getByTestId('breakdown').getByTestId('figure-row').nth(1)).toBeAttached();
    await button(page, 'Back').tap();
  }
});

test('cards are reordered and unbookmarked on Home, offline too, and a failing one leaves the others', async ({
  api,
  portfolio,
  openApp,
  network,
  page,
}) => {
  const ledger = ledgerOf(api, portfolio.id);
  await ledger.holding(await ledger.account('Checking'), 'Cash', 'cash', { [lastMonth.end]: 2000 });
  for (const name of ['A', 'B', 'C']) await ledger.view(name, 'cash', { bookmarked: true });
  const savedOrder = async () =>
    (await api.get<{ items: { view: { name: string } }[] }>(`/home?portfolioId=${portfolio.id}`)).items.map(
      ({ view }) => view.name,
    );

  // No valid view makes the server fail, so its answer is given the form of a failed card.
  await page.route(
    '**/home?*',
    async (route) => {
      const home = await (await route.fetch()).json();
      Object.assign(home.items[1], {
        report: null,
        error: { code: 'internal', message: 'This view could not be worked out.' },
      });
      await route.fulfill({ json: home });
    },
    { times: 1 },
  );
  await openApp(portfolio);
  await expect(cards(page)).toContainText(['$2,000', 'This view could not be worked out.', '$2,000']);
  await button(page, 'Try again').tap();
  await expect(cards(page).getByTestId('headline')).toHaveCount(3);

  await dragOnto(cards(page).nth(1), cards(page).first(), -20);
  await expect(cardNames(page)).toHaveText(['B', 'A', 'C']);
  await expect.poll(savedOrder).toEqual(['B', 'A', 'C']);

  network.fail('offline');
  await button(page, 'Arrange C').tap();
  await page.getByText('Move to top').tap();
  await expect(cardNames(page)).toHaveText(['C', 'B', 'A']);
  await button(page, 'Arrange B').tap();
  await page.getByText('Remove from Home').tap();
  await expect(cardNames(page)).toHaveText(['C', 'A']);
  await button(page, 'Undo').tap();
  await expect(cardNames(page)).toHaveText(['C', 'B', 'A']);
  await button(page, 'Arrange A').tap();
  await page.getByText('Remove from Home').tap();

  await expect(cardNames(page)).toHaveText(['C', 'B']);

  network.restore();
  await page.evaluate(`dispatchEvent(new Event('online'))`);
  await expect.poll(savedOrder).toEqual(['C', 'B']);
  await expect(cardNames(page)).toHaveText(['C', 'B']);
});
