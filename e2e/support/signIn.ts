import type { Page } from '@playwright/test';
import type { TestUser } from './apiClient';

/** Leaves in the browser what signing in and opening a portfolio would. docs/device.md has the format. */
export async function storeSession(
  page: Page,
  { session, api }: TestUser,
  portfolioId: string,
): Promise<void> {
  const { user: signedIn, ...tokens } = session;
  const [user, portfolios] = await Promise.all([api.get('/me'), api.list('/portfolios')]);
  const portfolio = portfolios.find(({ id }) => id === portfolioId);
  const records = {
    'family-office.tokens': { userId: signedIn.id, ...tokens },
    [`family-office.v1.${signedIn.id}.session.profile`]: {
      user,
      portfolio,
      knownPortfolios: [portfolio],
      stealthChoice: null,
    },
  };
  await page.goto('/health');
  await page.evaluate((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, Object.entries(records));
}
