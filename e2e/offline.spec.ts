import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/forms';
import { addNetWorth, NET_WORTH } from './support/netWorth';

const offlineBanner = (page: Page) =>
  page.getByText(/^Offline – as of .*\d\d:\d\d$/).filter({ visible: true });

async function readyForOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.waitForFunction(
    () =>
      /Our wealth/.test(JSON.stringify(localStorage)) && /holdingCount/.test(JSON.stringify(localStorage)),
  );
}

async function addAccount(page: Page, name: string): Promise<void> {
  await button(page, 'New account').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await button(page, 'Save').tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await button(page, 'Back').tap();
}

test('check 10: in airplane mode the app opens on cached widgets, with the banner and no linking', async ({
  page,
  context,
  network,
  api,
  portfolio,
  openApp,
}) => {
  await addNetWorth(api, portfolio.id);
  await openApp(portfolio);
  await expect(page.getByTestId('headline')).toHaveText(NET_WORTH);
  await readyForOffline(page);

  network.fail('offline');
  await context.setOffline(true);
  await page.goto('/');
  await expect(page.getByTestId('headline')).toHaveText(NET_WORTH);
  await expect(offlineBanner(page)).toBeVisible();

  await page.getByTestId('headline').tap();
  await expect(page).toHaveURL(/\/widget\//);
  await expect(page.getByTestId('headline').filter({ visible: true })).toHaveText(NET_WORTH);
  await expect(offlineBanner(page)).toBeVisible();

  await button(page, 'Back').tap();
  await button(page, 'Data').tap();
  await expect(page.getByText('Custody')).toBeVisible();
  await expect(button(page, 'Link account')).toBeDisabled();
  await expect(offlineBanner(page)).toBeVisible();

  const keptByWorker = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys())))
      .flat()
      .map(({ url }) => new URL(url).pathname);
  });
  expect(keptByWorker.filter((path) => !/^\/app\/.*\.(html|js|ttf|svg)$/.test(path))).toEqual([]);

  network.restore();
  await context.setOffline(false);
  await expect(button(page, 'Link account')).toBeEnabled();
  await expect(offlineBanner(page)).toBeHidden();
});

test("two tabs keep each other's offline edits, send them once, and sign out together", async ({
  page,
  context,
  network,
  api,
  portfolio,
  openApp,
}) => {
  await addNetWorth(api, portfolio.id);
  await openApp(portfolio, { path: '/data/accounts' });
  await readyForOffline(page);
  network.fail('offline');
  const other = await context.newPage();
  await other.goto('/app/data/accounts');

  await addAccount(other, 'From the second tab');
  await addAccount(page, 'From the first tab');
  await expect(page.getByText(/^\d changes? waiting$/).filter({ visible: true })).toBeVisible();
  await other.reload();
  await expect(other.getByRole('img', { name: 'Waiting to sync' })).toHaveCount(2);

  network.restore();
  for (const tab of [page, other]) await tab.evaluate(() => window.dispatchEvent(new Event('online')));
  for (const tab of [page, other])
    await expect(tab.getByRole('img', { name: 'Waiting to sync' })).toHaveCount(0);
  expect((await api.list(`/accounts?portfolioId=${portfolio.id}`)).map(({ name }) => name).sort()).toEqual([
    'Custody',
    'From the first tab',
    'From the second tab',
  ]);

  await other.goto('/app/portfolios');
  await button(other, 'Sign out').tap();
  await expect(page.getByText('You were signed out in another tab.')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toMatch(/\.v1\.|tokens/);
});
