import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFamily, currentPath, goTo, renderApp, setAirplaneMode, type Family } from '@/testing/app';
import { choose, press, select, type } from '@/testing/touch';
import { ledgerOf } from '../../../e2e/support/ledger';

const saveAndLeave = async (path: string) => {
  await press('Save');
  await waitFor(() => expect(currentPath()).toBe(path));
};

async function familyWithAHouse(): Promise<Family & { accountId: string; houseId: string }> {
  const family = await createFamily();
  const { api, portfolio } = family;
  const account = await api.post('/accounts', {
    portfolioId: portfolio.id,
    name: 'Properties',
    currency: 'USD',
    advisor: 'Northgate',
  });
  const firstValue = { asOf: '2025-01-31', marketValue: '512345' };
  const house = await api.post('/holdings', {
    accountId: account.id,
    name: 'House',
    assetClass: 'real_estate',
    alreadyOwned: true,
    firstValue,
  });
  return { ...family, accountId: account.id, houseId: house.id };
}

test('a second value on a day asks first, and the keypad has a minus', async () => {
  const family = await familyWithAHouse();
  await renderApp(`/data/valuation?holdingId=${family.houseId}&date=2025-01-31`, family);
  await type('Value', '520 000,50');
  expect(screen.getByText('Read as $520,000.50')).toBeTruthy();
  expect(screen.getByLabelText('Value').props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
  expect(screen.getByRole('button', { name: 'As of: 31 Jan 2025' })).toBeTruthy();
  await press('Save');
  await screen.findByText(/There is already a value of “House” on 31 Jan 2025/);
  await press('Replace');
  await waitFor(() => expect(currentPath()).toBe('/data/holdings'));
  expect(await family.api.list(`/valuations?holdingId=${family.houseId}`)).toMatchObject([
    { marketValue: '520000.50' },
  ]);
});

test('a house sold at its value asks where the money went, and returns 0.00%', async () => {
  const family = await familyWithAHouse();
  await renderApp(`/data/close-holding?id=${family.houseId}`, family);
  await type('Amount received', '512,345');
  await press('Save');
  await screen.findByText(/not taken for a gain or a loss/);
  await choose('Outside this portfolio');
  await saveAndLeave('/data/holdings');
  await screen.findByText('Closed');
  const report = await family.api.get<{ periods: { total: object }[] }>(
    `/reports/performance?portfolioId=${family.portfolio.id}`,
  );
  expect(report.periods.at(-1)?.total).toMatchObject({ gain: '0.00', return: '0.000000' });
});

test('a flow after the latest value is pointed out, and one tap records the new value with it', async () => {
  const family = await familyWithAHouse();
  await renderApp(`/data/transaction?holdingId=${family.houseId}`, family);
  await choose('Contribution');
  await type('Amount', '30000');
  await screen.findByText('Waits for a value of House');
  await press('Add the value');
  await type('New value of House', '542345');
  await waitFor(() => expect(screen.queryAllByTestId('counting-note').length).toBe(0));
  await saveAndLeave('/data/transactions');
  await screen.findByText('+$30,000.00');
  expect(await family.api.get(`/holdings/${family.houseId}`)).toMatchObject({ latestValue: '542345.00' });
});

test('a renamed advisor keeps its view, and deleting the account names that view and what else goes', async () => {
  const family = await familyWithAHouse();
  const { api, portfolio, accountId, houseId } = family;
  const filters = { advisor: { in: ['Northgate'] }, holding: { in: [houseId] } };
  await api.post('/views', {
    portfolioId: portfolio.id,
    name: 'Bricks',
    widgetType: 'net_worth',
    period: 'month',
    currency: 'USD',
    filters,
  });
  await renderApp('/data/accounts', family);
  await press(/Properties/);
  await press('Edit account');
  await type('Advisor', 'Southgate');
  await choose('Rename everywhere');
  await saveAndLeave('/data/account');
  expect(await api.list(`/views?portfolioId=${portfolio.id}`)).toMatchObject([
    { filters: { advisor: { in: ['Southgate'] } } },
  ]);

  await screen.findByText(/advised by Southgate/);
  await press('Delete account');
  await screen.findByText(/its 1 holding and 1 valuation\.\s+Your view “Bricks”/);
  await press('Delete');
  await screen.findByText('No accounts yet');
  await waitFor(async () => expect((await api.request('GET', `/accounts/${accountId}`)).status).toBe(404));
});

test('a holding bought with money from another account records both sides, and is no gain', async () => {
  const family = await familyWithAHouse();
  const { api, portfolio, accountId } = family;
  await api.post('/accounts', { portfolioId: portfolio.id, name: 'Harbor', currency: 'USD' });
  await renderApp(`/data/holding?accountId=${accountId}`, family);
  await type('Name', 'Barn');
  await choose('Real estate');
  await choose(/^Bought in this account/);
  await type('Price paid', '70,000');
  await type('Value', '70,000');
  await choose(/^Another account/);
  await select('From account', /^Harbor/);
  await press('Save');

  await waitFor(async () => {
    const rows = await api.list(`/transactions?portfolioId=${portfolio.id}`);
    expect(rows.map((row) => `${row.accountName} ${row.kind} ${row.amount}`).sort()).toEqual([
      'Harbor withdrawal 70000.00',
      'Properties buy 70000.00',
      'Properties contribution 70000.00',
    ]);
  });
  const { periods } = await api.get(`/reports/performance?portfolioId=${portfolio.id}`);
  expect(periods[11].total.gain).toBe('0.00');
});

test('a transfer between currencies records both sides, which are deleted together', async () => {
  const family = await familyWithAHouse();
  const { api, portfolio, accountId } = family;
  await ledgerOf(api, portfolio.id).account('Zürich', 'CHF');
  const sides = async () =>
    (await api.list(`/transactions?portfolioId=${portfolio.id}`))
      .map((row) => `${row.accountName} ${row.kind} ${row.amount} ${row.currency} ${row.category}`)
      .sort();
  await renderApp(`/data/transaction?accountId=${accountId}`, family);
  await choose('Transfer');
  await type('Amount', '1,000');
  await select('To account', /^Properties/);
  await press('Save');
  await screen.findByText('Choose a different account');
  await select('To account', /^Zürich/);
  await type('Amount in CHF', '880.50');
  await saveAndLeave('/data/transactions');
  expect(await sides()).toEqual([
    'Properties withdrawal 1000.00 USD Transfer',
    'Zürich contribution 880.50 CHF Transfer',
  ]);

  await screen.findByText(/^\+CHF\s880\.50$/);
  await press(/1,000\.00/);
  await screen.findByText('Its other side');
  await press('Delete transaction');
  await screen.findByText(/^Its other sides that were entered by hand go too/);
  await press('Delete');
  await waitFor(async () => expect(await sides()).toEqual([]));
});

test('editing a holding sends only what changed, so another member’s edit stays', async () => {
  const family = await familyWithAHouse();
  const { api, portfolio, houseId } = family;
  const trust = await ledgerOf(api, portfolio.id).account('Trust', 'EUR');
  await api.put(`/holdings/${houseId}`, { quantity: '1.5' });
  await renderApp(`/data/edit-holding?id=${houseId}`, family);
  await type('Name', 'Lake house');
  await api.put(`/holdings/${houseId}`, { quantity: '2', symbol: 'LAKE' });
  await select('Account', /^Trust/);
  await choose('Alternative');
  await saveAndLeave('/data/holdings');
  await screen.findByText('Alternative · Trust');
  expect(await api.get(`/holdings/${houseId}`)).toMatchObject({
    name: 'Lake house',
    accountId: trust,
    quantity: '2',
    symbol: 'LAKE',
    currency: 'USD',
    latestValue: '512345.00',
  });
});

test('rates, closes and labels are changed from their pages', async () => {
  const family = await familyWithAHouse();
  const { api, portfolio } = family;
  const ledger = ledgerOf(api, portfolio.id);
  const list = (path: string) => api.list(`${path}?portfolioId=${portfolio.id}`);
  await ledger.rate('EUR', '2025-01-31', 1.04);
  await ledger.close('SPX', '2025-01-31', 6040.53);
  await ledger.close('SPX', '2025-02-28', 5954.5);
  await api.post('/accounts', { portfolioId: portfolio.id, name: 'Bank', currency: 'USD', advisor: 'Alder' });

  await renderApp('/data/rates', family);
  await press(/1\.04 USD/);
  await type('1 EUR in USD', '1,0385');
  await saveAndLeave('/data/rates');
  expect(await list('/fx-rates')).toMatchObject([{ rate: '1.0385', date: '2025-01-31' }]);
  await press(/1\.0385 USD/);
  await press('Delete rate');
  await press('Delete');
  await screen.findByText('No rates yet');

  await goTo('/data/benchmarks');
  await press(/^2 closes/);
  await press('Delete the close of 28 Feb 2025');
  await press('Delete');
  await press('Edit benchmark');
  await select('Currency', /^USD/);
  await saveAndLeave('/data/benchmark');
  await screen.findByText('Closes in USD');
  expect(await list('/benchmarks')).toMatchObject([
    { currency: 'USD', closeCount: 1, lastDate: '2025-01-31' },
  ]);

  await goTo('/data/labels');
  await press(/^Northgate/);
  await type('New name', 'Alder');
  await press('Save');
  await screen.findByText('Not saved');
  await type('New name', 'Southgate');
  await saveAndLeave('/data/labels');
  await screen.findByText('Southgate');
  expect((await list('/accounts')).map(({ advisor }) => advisor)).toEqual(['Alder', 'Southgate']);
});

test('a grouping made offline is listed as waiting, and is sent on reconnecting', async () => {
  const family = await familyWithAHouse();
  await renderApp('/data/groupings', family);
  await press('Add a grouping');
  await press('Choose holdings');
  await press(/^House/, 'checkbox');
  await press('Done');
  await setAirplaneMode(true);
  await type('Name', 'Europe');
  await saveAndLeave('/data/groupings');
  await screen.findByLabelText('Waiting to sync');
  await setAirplaneMode(false);
  await waitFor(() => expect(screen.queryAllByLabelText('Waiting to sync').length).toBe(0));
  expect(await family.api.list(`/groupings?portfolioId=${family.portfolio.id}`)).toMatchObject([
    { name: 'Europe', holdingIds: [family.houseId] },
  ]);
});

test('Stealth masks a stored amount and its note in the form, and an edit keeps both', async () => {
  const family = await familyWithAHouse();
  const { api, accountId } = family;
  const rent = await api.post('/transactions', {
    accountId,
    date: '2025-02-03',
    kind: 'income',
    amount: '7654.32',
    note: 'Rent 7654.32',
  });
  await api.put('/me', { stealthDefault: true });
  await renderApp(`/data/transaction?id=${rent.id}`, family);
  expect((await screen.findByLabelText('Amount')).props).toMatchObject({
    value: '',
    placeholder: '•••••',
    secureTextEntry: true,
  });
  expect(screen.queryByText(/7,?654/)).toBeNull();
  expect(screen.queryByDisplayValue(/7,?654/)).toBeNull();
  await type('Category', 'Rent');
  await saveAndLeave('/data/transactions');
  expect(await api.get(`/transactions/${rent.id}`)).toMatchObject({
    category: 'Rent',
    amount: '7654.32',
    note: 'Rent 7654.32',
  });
});
