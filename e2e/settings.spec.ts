import { signInUser } from './support/apiClient';
import { expect, test } from './support/fixtures';

test('the owner invites, changes a role and removes', async ({ portfolio, openApp }) => {
  const guest = await signInUser();
  const page = await openApp(portfolio, { path: '/settings' });
  const tap = (name: string) => page.getByRole('button', { name }).tap();
  await tap('Members and invites');

  await page.getByLabel('E-mail').fill('not an address');
  await tap('Send invitation');
  await expect(page.getByText('Must be an e-mail address')).toBeVisible();
  await page.getByLabel('E-mail').fill(guest.email);
  await page.getByRole('radio', { name: 'Editor' }).tap();
  await tap('Send invitation');
  await expect(page.getByLabel(`${guest.email}, Editor, invited`)).toBeVisible();
  await expect(page.getByRole('button', { name: ', Owner' })).toHaveCount(0);

  const [invitation] = await guest.api.list('/invitations');
  await guest.api.post(`/members/${invitation?.id}/accept`);
  await page.reload();
  await page.getByRole('button', { name: `${guest.email}, Editor`, exact: true }).tap();
  await tap('Make viewer');
  await expect(page.getByLabel(`${guest.email}, Viewer`)).toBeVisible();
  expect(await guest.api.list('/portfolios')).toMatchObject([{ role: 'viewer' }]);

  await expect(page.getByText('Make owner')).toBeHidden();
  await tap(`${guest.email}, Viewer`);
  await tap('Remove from portfolio');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove', exact: true }).tap();
  await expect(page.getByLabel(guest.email)).toBeHidden();
  expect(await guest.api.list('/portfolios')).toEqual([]);
});

test('in a browser the daily report shows while the app is open', async ({
  page,
  api,
  portfolio,
  openApp,
  network,
}) => {
  await page.clock.install();
  await openApp(portfolio, { path: '/settings' });
  await expect(page.getByText('This device has no biometrics')).toBeVisible();

  // Half a day away, so that the report cannot come due by itself during the test.
  const time = new Date(Date.now() + 12 * 3_600_000).toISOString().slice(11, 16);
  await page.getByLabel('Report time').fill(time);
  await page.getByRole('switch', { name: 'Daily report' }).tap();
  await expect
    .poll(() => api.get(`/notification-prefs?portfolioId=${portfolio.id}`))
    .toMatchObject({ daily: true, weekly: false, sendAtLocal: time });
  await expect.poll(() => network.requests).toContain('GET /digests/daily');
  // Refreshes run one after another, so once the next has begun the daily report is scheduled.
  await page.getByRole('switch', { name: 'Weekly report' }).tap();
  await expect.poll(() => network.requests).toContain('GET /digests/weekly');

  await page.clock.fastForward('12:00:00');
  await page.getByRole('button', { name: 'Open', exact: true }).tap();
  await expect(page).toHaveURL(/\/home$/);
});
