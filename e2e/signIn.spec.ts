import { freshEmail, signInUser } from './support/apiClient';
import { expect, test } from './support/fixtures';
import { button } from './support/forms';
import { addNetWorth, NET_WORTH } from './support/netWorth';
import { signInCodeFor } from './support/serverConsole';

test('check 1: a new user signs in, creates a portfolio, and is offered a widget', async ({
  page,
  network,
}) => {
  const email = freshEmail();
  await page.goto('/');
  await page.getByLabel('E-mail').fill('nobody');
  await button(page, 'Send code').tap();
  await expect(page.getByText('Must be an e-mail address')).toBeVisible();

  await page.getByLabel('E-mail').fill(email);
  network.fail('offline');
  await button(page, 'Send code').tap();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  network.restore();
  await button(page, 'Retry').tap();
  await expect(page.getByText(`A six-digit code for ${email} is in the server's console`)).toBeVisible();

  const code = await signInCodeFor(email);
  await page.getByLabel('Code', { exact: true }).fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('alert')).toContainText(/code/i);
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Create your first portfolio')).toBeVisible();
  await button(page, 'New portfolio').tap();
  await page.getByLabel('Name').fill('Smith Family');
  await expect(button(page, 'Base currency: USD')).toBeVisible();
  network.fail('lost-answer', { method: 'POST', path: '/portfolios', times: 1 });
  await button(page, 'Create portfolio').tap();
  await expect(page.getByRole('dialog').getByText("Can't reach the server")).toBeVisible();
  await button(page, 'Create portfolio').tap();
  await expect(button(page, 'Add a widget')).toBeVisible();

  await button(page, 'Smith Family, switch portfolio').tap();
  await expect(page.getByText('Owner · USD')).toHaveCount(1);
  await button(page, 'Try a sample family').tap();
  await expect(page.getByTestId('home-card').first()).toBeVisible();
  await page.goto('/');
  await expect(page.getByTestId('home-card').first()).toBeVisible();
});

test('a slow sign-in shows a spinner, gives up, and works on retry', async ({ page, network, user, api }) => {
  await api.put('/me/password', { password: 'correct horse' });
  // The browser's own timer enforces the limit, so the test notes it and shortens it.
  await page.addInitScript(() => {
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout')!;
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set(limit: number) {
        sessionStorage.limit = limit;
        Object.assign(window, { runOutOfTime: () => set!.call(this, 1) });
      },
    });
  });
  await page.goto('/app/sign-in');
  await page.getByText('Password', { exact: true }).tap();
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse');

  network.fail('hang');
  await button(page, 'Sign in').tap();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect.poll(() => network.requests).toContain('POST /auth/sign-in');
  expect(await page.evaluate('sessionStorage.limit')).toBe('15000');
  await page.evaluate('runOutOfTime()');
  await expect(page.getByText("Can't reach the server")).toBeVisible();

  network.restore();
  await button(page, 'Retry').tap();
  await expect(page.getByText('Create your first portfolio')).toBeVisible();
});

test('an invitation is accepted in the picker; a 401 that a refresh cannot mend returns to Sign-in', async ({
  page,
  network,
  api,
  user,
  portfolio,
  openApp,
}) => {
  const host = await signInUser();
  const theirs = await host.api.post('/portfolios', { name: 'Jones Family', baseCurrency: 'GBP' });
  await host.api.post('/members', { portfolioId: theirs.id, email: user.email, role: 'viewer' });
  await addNetWorth(api, portfolio.id);

  network.fail(401, { path: '/invitations', times: 1 });
  await openApp(portfolio, { path: '/portfolios' });
  await button(page, 'Accept Jones Family').tap();
  await button(page, 'Jones Family, switch portfolio').tap();
  await expect(page.getByText('Viewer · GBP')).toBeVisible();
  await button(page, /^S?\s*Smith Family/).tap();
  await expect(page.getByTestId('headline')).toHaveText(NET_WORTH);

  // Closed first, or a request still under way would end the session before the launch does.
  await page.goto('about:blank');
  network.fail(401);
  await page.goto('/app/home');
  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/1234567|Smith|token/);
});
