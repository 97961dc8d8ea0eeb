import { addDays, utcDay } from '@family-office/core/calendar/days';
import type { Link, LinkSession, SyncResult } from '@family-office/core/schemas/links';
import type { Report } from '@family-office/core/schemas/reports';
import type { Transaction } from '@family-office/core/schemas/transactions';
import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import {
  addMember,
  createFamily,
  currentPath,
  goTo,
  launchApp,
  network,
  renderApp,
  setAirplaneMode,
  type Family,
} from '@/testing/app';
import { choose, press, select, turn } from '@/testing/touch';
import { standInUrl } from '../../../e2e/support/faultSwitch';
import { ledgerOf } from '../../../e2e/support/ledger';

async function tokenFor(username: string): Promise<string> {
  const submit = (page: string) =>
    axios.post<string>(`${standInUrl()}/sandbox/${page}`, `username=${username}&password=sandbox`);
  await submit('create');
  return /data-token="([^"]+)"/.exec((await submit('consent')).data)![1]!;
}

async function link({ api, portfolio }: Family, username: string): Promise<Link> {
  const { sessionId } = await api.post<LinkSession>('/links/session', { portfolioId: portfolio.id });
  return (await api.post<SyncResult>('/links/complete', { sessionId, setupToken: await tokenFor(username) }))
    .link;
}

async function pageSays(message: object, url?: string) {
  const page = await screen.findByTestId('provider-page');
  fireEvent(page, 'message', {
    nativeEvent: { data: JSON.stringify(message), url: url ?? page.props.source.uri },
  });
}

async function paste(token: string) {
  fireEvent.changeText(await screen.findByLabelText('Setup token'), token);
  await press('Link');
}

const list = <Item = { id: string },>({ api, portfolio }: Family, path: string) =>
  api.list<Item>(`${path}?portfolioId=${portfolio.id}&limit=500`);
const accountsOf = async (family: Family) =>
  (await list<Link>(family, '/links')).flatMap(({ accounts }) => accounts);
const netWorth = async ({ api, portfolio }: Family) =>
  (await api.get<Report>(`/reports/net_worth?portfolioId=${portfolio.id}`)).periods[11]!.total.value;

it('links through the webview, and gives each failure its own message with nothing half-made', async () => {
  const family = await renderApp('/links/new');
  const { props } = await screen.findByTestId('provider-page');
  expect(props.source.uri).toBe(`${network.url}/sandbox/create`);
  expect(Object.keys(props).filter((name) => name.startsWith('injected'))).toEqual([]);
  expect(screen.getByText('Sandbox')).toBeOnTheScreen();
  await press('Open in browser');
  expect(Linking.openURL).toHaveBeenCalledWith(props.source.uri);

  const setupToken = await tokenFor('demo');
  await pageSays({ outcome: 'granted', setupToken }, 'https://elsewhere.example/');
  await pageSays({ outcome: 'cancelled' });
  await screen.findByText('Linking was cancelled');
  expect(network.requests).not.toContain('POST /links/complete');

  await paste('hello');
  await screen.findByText('Check the token');
  const used = await tokenFor('demo');
  await axios.post(atob(used));
  await paste(used);
  await screen.findByText('That token was already used');
  expect(screen.getByText(/compromised/)).toBeOnTheScreen();

  const once = { path: '/links/complete', times: 1 };
  network.fail({ status: 409, code: 'link_session_expired', message: 'Start again.' }, once);
  await paste(setupToken);
  await screen.findByText('Session expired');
  await press('Start again');
  network.fail({ status: 502, code: 'link_provider_down', message: 'Try later.' }, once);
  await pageSays({ outcome: 'granted', setupToken });
  await screen.findByText('Provider unavailable');
  expect([await list(family, '/links'), await list(family, '/accounts')]).toEqual([[], []]);

  network.fail('hang', once);
  await press('Try again');
  await screen.findByRole('progressbar');
  network.restore();
  await screen.findByText('Here is what came in');
  expect(screen.getByLabelText('Accounts: 2')).toBeOnTheScreen();
});

it('finds the link when the answer is lost, and says why a later sync failed', async () => {
  const family = await renderApp('/links/new');
  network.fail('lost-answer', { path: '/links/complete' });
  await pageSays({ outcome: 'granted', setupToken: await tokenFor('unpaid') });
  await screen.findByText('Here is what came in');

  await launchApp(currentPath());
  await press('Sync now');
  await screen.findByText('Sandbox Trust could not be synced');
  expect(screen.getAllByText(/payment/i).length).toBeGreaterThan(1);
  expect(await list(family, '/links')).toHaveLength(1);
});

it('reports a refusal and a failed first import after their screen was left, and keeps the link', async () => {
  const family = await renderApp('/data/accounts');
  async function pasteAndLeave(token: string) {
    await press('Link account');
    network.fail('hang', { path: '/links/complete' });
    await paste(token);
    await screen.findByText('Importing your accounts');
    await press('Close');
    network.restore();
  }

  await pasteAndLeave('hello');
  await screen.findByText(/^Linking did not finish\./);
  await pasteAndLeave(await tokenFor('outage'));
  await press('Review');
  await screen.findByText(/^First import · /);
  expect(screen.getAllByText(/^The provider is not answering/)).toHaveLength(2);
  expect(screen.queryByText('Here is what came in')).not.toBeOnTheScreen();
  await press('Done');
  await screen.findByText('Nothing has been imported yet');
  expect(await list(family, '/links')).toMatchObject([{ status: 'error', accounts: [] }]);
});

it('keeps a possible double out of totals until asked, separates a join, and classes a remainder', async () => {
  const family = await createFamily();
  const { api, portfolio } = family;
  const byHand = await api.post('/accounts', {
    portfolioId: portfolio.id,
    name: 'Checking',
    institution: 'Sandbox Trust',
    currency: 'USD',
  });
  await ledgerOf(api, portfolio.id).holding(byHand.id, 'Cash', 'cash', { '2020-01-31': 90_000 });
  const { id, accounts } = await link(family, 'demo');
  const [brokerage, checking] = ['Brokerage', 'Checking'].map((name) =>
    accounts.find((account) => account.name === name),
  );
  const expectWorth = async (...parts: unknown[]) =>
    expect(await netWorth(family)).toBe(
      parts.reduce<number>((sum, part) => sum + Number(part), 0).toFixed(2),
    );

  await renderApp('/data/accounts', family);
  await screen.findByText('1 account may be here twice');
  await press('Details');
  await screen.findByText('Is Checking already here?');
  await expectWorth(brokerage!.balance, 90_000);
  await press('Same as Checking (kept by hand)');
  await waitFor(() => expect(screen.queryByText('Is Checking already here?')).not.toBeOnTheScreen());
  await expectWorth(brokerage!.balance, checking!.balance);

  await goTo(`/links/account?linkId=${id}&id=${checking!.id}`);
  await press(/^Joined to your own account/);
  await press('Separate');
  await screen.findByText('Join to an account kept by hand');
  await expectWorth(brokerage!.balance, checking!.balance, 90_000);

  // As a brokerage account with no positions, all of its balance is a remainder.
  await choose('Brokerage');
  await screen.findByText(/is in no position that the provider lists/);
  await choose('Real estate');
  await screen.findByText(/^Counted as real estate/);
  expect(await list(family, '/holdings')).toContainEqual(
    expect.objectContaining({ assetClass: 'real_estate', latestValue: checking!.balance }),
  );
});

it('corrects an account’s type, signs and advisor, leaves one out, and hides its figures under Stealth', async () => {
  const family = await createFamily();
  const { id } = await link(family, 'debts');
  const mortgage = async () => (await accountsOf(family)).find(({ name }) => name === 'Home mortgage');
  await renderApp(`/links/${id}`, family);
  await screen.findByText(/Air miles/);
  await press(/Home mortgage/);
  await screen.findByText(/^−\$[\d,]+\.\d\d$/);

  await turn('Reverse the balance', false);
  await screen.findByText(/^\$[\d,]+\.\d\d$/);
  await choose('Bank');
  await turn('Reverse the transactions', true);
  await press(/^Advisor/);
  fireEvent.changeText(await screen.findByLabelText('Advisor'), 'Northgate');
  await press('Save');
  await waitFor(async () =>
    expect(await mortgage()).toMatchObject({
      type: 'bank',
      flipBalance: false,
      flipTransactions: true,
      advisor: 'Northgate',
    }),
  );

  await turn('Count this account', false);
  await press('Leave out');
  await screen.findByText('Not counted');
  expect(await list(family, '/accounts')).toHaveLength(2);

  await cleanupAsync();
  await family.api.put('/me', { stealthDefault: true });
  await renderApp(`/links/${id}`, family);
  await screen.findByText('Up for review');
  expect(screen.getAllByText('•••••').length).toBeGreaterThan(3);
  expect(screen.queryByText(/\$\d/)).not.toBeOnTheScreen();
});

it('joins an account kept by hand, marks a transfer for a payee, and unlinks keeping the data', async () => {
  const family = await createFamily();
  const { api, portfolio } = family;
  const { id } = await link(family, 'demo');
  const linkedWorth = await netWorth(family);
  const addAccount = (name: string) =>
    api.post('/accounts', { portfolioId: portfolio.id, name, currency: 'USD' });
  const [byHand, funds] = [await addAccount('Old checking'), await addAccount('Private funds')];
  const cash = await api.post('/holdings', {
    accountId: byHand.id,
    name: 'Cash',
    assetClass: 'cash',
    currency: 'USD',
    quantity: 1,
  });
  await api.post('/valuations', {
    holdingId: cash.id,
    asOf: addDays(utcDay(new Date()), -500),
    marketValue: 90_000,
  });

  await renderApp(`/links/${id}`, family);
  await press(/^.?Checking/);
  await press(/Join to an account kept by hand/);
  await choose('Old checking');
  await press('Join');
  await screen.findByText('Joined to your own account');
  expect(await netWorth(family)).toBe(linkedWorth);
  await press('Back');

  fireEvent.press((await screen.findAllByRole('button', { name: /Cedar Fund III/ }))[0]!);
  await choose('A transfer');
  await press('Save');
  await screen.findByText('Choose an account');
  await select('To account', /^Private funds/);
  await turn('Always for this payee', true);
  await press('Save');
  await screen.findByText('Transfer: Private funds');
  expect((await api.list<Transaction>(`/transactions?accountId=${funds.id}`))[0]).toMatchObject({
    kind: 'contribution',
    amount: '75000.00',
  });

  await press('Unlink');
  await press('Unlink and keep');
  await waitFor(() => expect(currentPath()).toBe('/data/accounts'));
  expect(await list(family, '/accounts')).toMatchObject([
    { source: 'manual' },
    { source: 'manual' },
    { source: 'manual' },
  ]);
  expect(await netWorth(family)).toBe(linkedWorth);
});

it('recategorises from the transaction form, asks for a re-link, and unlinks deleting the data', async () => {
  const family = await createFamily();
  const { id } = await link(family, 'demo');
  const coffees = async () =>
    (await list<Transaction>(family, '/transactions')).filter(({ amount }) => amount === '4.50');
  await renderApp(`/data/transaction?id=${(await coffees())[0]!.id}`, family);
  await press(/Mark as a transfer/);
  await screen.findByText('Count it as');
  fireEvent.changeText(screen.getByLabelText('Category'), 'Small treats');
  await turn('Always for this payee', true);
  await press('Save');
  await waitFor(async () =>
    expect(new Set((await coffees()).map(({ category }) => category))).toEqual(new Set(['Small treats'])),
  );

  await launchApp(`/links/${id}`);
  await press('Remove the rule for Corner Coffee');
  await press('Remove');
  await waitFor(() => expect(screen.queryByText('Category: Small treats')).not.toBeOnTheScreen());

  await press('Sign in again');
  await screen.findByTestId('provider-page');
  await press('Close');
  await screen.findByText('Sandbox Trust needs you to sign in');
  await press('Keep the current sign-in');
  await screen.findByRole('button', { name: 'Sync now' });

  await press('Unlink');
  await choose(/^Delete the data/);
  await press('Unlink and delete');
  await press('Delete the data');
  await waitFor(async () =>
    expect([await list(family, '/links'), await list(family, '/accounts')]).toEqual([[], []]),
  );
});

it('says on Home and in Widget detail that a view rests on a stale link', async () => {
  const family = await createFamily();
  const { api, portfolio } = family;
  const { id } = await link(family, 'attention');
  await api.post(`/links/${id}/sync`);
  const view = await api.post('/views', {
    portfolioId: portfolio.id,
    name: 'Everything',
    widgetType: 'net_worth',
    bookmarked: true,
  });

  await renderApp('/home', family);
  await screen.findByText('Link out of date');
  await launchApp(`/widget/${view.id}`);
  await screen.findByText(/^The link to .+ is not up to date\. Its figures are as of /);
  await press('Check');
  await waitFor(() => expect(currentPath()).toBe('/data/accounts'));
});

it('names only the bank that needs a sign-in, gives a viewer no controls, and disables them offline', async () => {
  const family = await createFamily();
  const { id } = await link(family, 'attention');
  await family.api.post(`/links/${id}/sync`);
  const viewer = await addMember(family, family.portfolio.id, 'viewer');

  await renderApp('/links', { ...viewer, portfolio: family.portfolio });
  await screen.findByText('Harbor Bank needs you to sign in');
  await press('Details');
  await screen.findByText('Last syncs');
  expect(
    screen.queryByRole('button', { name: /Sync now|Unlink|Sign in again|Link account/ }),
  ).not.toBeOnTheScreen();

  await cleanupAsync();
  await renderApp(`/links/${id}`, family);
  await screen.findByText('Last syncs');
  await setAirplaneMode(true);
  await screen.findByRole('button', { name: 'Sync now', disabled: true });
});
