import { test as base, expect, type Page } from '@playwright/test';
import { signInUser, type ApiClient, type TestUser } from './apiClient';
import { openFaultSwitch, type FaultSwitch } from './faultSwitch';
import { storeSession } from './signIn';

export interface TestPortfolio {
  id: string;
  name: string;
}

interface Fixtures {
  /** The switch between this test's pages and the server. */
  network: FaultSwitch;
  /** A new user, signed in through the API only. */
  user: TestUser;
  api: ApiClient;
  /** The user's empty "Smith Family" portfolio, in USD. */
  portfolio: TestPortfolio;
  sampleFamily: TestPortfolio;
  /** Opens a screen, such as '/views', already signed in. */
  openApp(portfolio: TestPortfolio, options?: { path?: string; as?: TestUser }): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  network: async ({}, provide) => {
    const network = await openFaultSwitch();
    await provide(network);
    await network.close();
  },
  baseURL: ({ network }, provide) => provide(network.url),
  context: async ({ context }, provide) => {
    const uncaught: string[] = [];
    context.on('weberror', (event) => uncaught.push(event.error().stack ?? event.error().message));
    await provide(context);
    expect(uncaught, 'errors that the page did not catch').toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- As above.
  user: async ({}, provide) => provide(await signInUser()),
  api: ({ user }, provide) => provide(user.api),
  portfolio: async ({ api }, provide) =>
    provide(await api.post<TestPortfolio>('/portfolios', { name: 'Smith Family', baseCurrency: 'USD' })),
  sampleFamily: async ({ api }, provide) => provide(await api.post<TestPortfolio>('/portfolios/sample')),
  openApp: ({ page, user }, provide) =>
    provide(async (portfolio, { path = '/home', as = user } = {}) => {
      await storeSession(page, as, portfolio.id);
      await page.goto(`/app${path}`);
      return page;
    }),
});

export { expect };
