import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/forms';

async function openProviderWindow(page: Page): Promise<Page> {
  const opening = page.waitForEvent('popup');
  await button(page, 'Continue to sign-in').tap();
  return opening;
}

/** The window closes itself as it hands back, which may be before Playwright has seen the tap end. */
async function endFlow(provider: Page, name: string): Promise<void> {
  const control = provider.getByText(name, { exact: true });
  await control.waitFor();
  await provider.waitForLoadState();
  const closed = provider.waitForEvent('close');
  await control
    .evaluate((element: HTMLElement) => void setTimeout(() => element.click()))
    .catch(() => undefined);
  await closed;
}

async function signInAt(provider: Page, username: string): Promise<void> {
  await provider.getByLabel('Username').fill(username);
  await provider.getByLabel('Password').fill('sandbox');
  await button(provider, 'Sign in').click();
}

async function linkAs(page: Page, username: string): Promise<void> {
  const provider = await openProviderWindow(page);
  await signInAt(provider, username);
  await endFlow(provider, 'Allow');
  await expect(page.getByText('Here is what came in')).toBeVisible();
}

test('check 12: linking through the sandbox imports two accounts, and a repeat sync doubles nothing', async ({
  api,
  portfolio,
  openApp,
}) => {
  const page = await openApp(portfolio, { path: '/data/accounts' });
  const list = (resource: string) => api.list(`/${resource}?portfolioId=${portfolio.id}&limit=500`);
  await button(page, 'Link account').tap();
  await expect(page.getByText('Sandbox', { exact: true })).toBeVisible();

  await endFlow(await openProviderWindow(page), 'Cancel');
  await expect(page.getByText('Linking was cancelled')).toBeVisible();
  expect([await list('links'), await list('accounts')]).toEqual([[], []]);

  await button(page, 'Start again').tap();
  await linkAs(page, 'demo');
  await expect(page.getByLabel('Accounts: 2')).toBeVisible();
  await button(page, 'Done').tap();
  await expect(page.getByText(/^Linked · /)).toHaveCount(2);
  expect((await list('accounts')).map(({ name, source }) => [name, source]).sort()).toEqual([
    ['Brokerage', 'linked'],
    ['Checking', 'linked'],
  ]);
  const imported = await list('transactions');
  expect(imported.length).toBeGreaterThan(200);

  await button(page, /^Synced .* Sandbox Trust$/).tap();
  await button(page, 'Sync now').tap();
  await expect(page.getByText(/^On request/)).toBeVisible();
  // Past midnight the sandbox has a new day to report, which is no duplicate.
  const lastDay = String(imported[0]?.date);
  const again = (await list('transactions')).filter(({ date }) => String(date) <= lastDay);
  expect(again.map(({ id }) => id)).toEqual(imported.map(({ id }) => id));
});

test('a dead link shows a banner on Home and in Data until it is re-linked, with the same accounts', async ({
  api,
  portfolio,
  openApp,
}) => {
  const page = await openApp(portfolio, { path: '/links/new' });
  const accountIds = async () =>
    (await api.list(`/accounts?portfolioId=${portfolio.id}`)).map(({ id }) => id);
  const banner = page.getByText('Sandbox Trust needs you to sign in').filter({ visible: true });
  await linkAs(page, 'expired');
  const before = await accountIds();
  const [link] = await api.list(`/links?portfolioId=${portfolio.id}`);
  await api.post(`/links/${link?.id}/sync`);

  await page.goto('/app/home');
  await expect(banner).toBeVisible();
  await button(page, 'Data').tap();
  await expect(button(page, /^Needs sign-in/)).toBeVisible();
  await expect(banner).toBeVisible();
  await button(page, 'Re-link').tap();

  // In a tab of its own the page cannot hand back, so the token is pasted.
  const opening = page.context().waitForEvent('page');
  await button(page, 'Open in browser').tap();
  const tab = await opening;
  await signInAt(tab, 'expired');
  await button(tab, 'Allow').click();
  await page.getByLabel('Setup token').fill(await tab.getByLabel('Setup token').innerText());
  await tab.close();
  await button(page, 'Link').tap();
  await expect(page.getByText('Here is what came in')).toBeVisible();
  await button(page, 'Done').tap();

  await expect(button(page, /^Synced/)).toBeVisible();
  await expect(banner).toBeHidden();
  expect(await accountIds()).toEqual(before);
});
