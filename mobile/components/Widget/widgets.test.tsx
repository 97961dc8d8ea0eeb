import type { DrillTransaction } from '@family-office/core/schemas/drillDowns';
import type { Home } from '@family-office/core/schemas/home';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFamily, currentPath, leaveAndReturn, renderApp } from '@/testing/app';
import { device } from '@/testing/device';
import { ledgerOf, monthsAgo } from '../../../e2e/support/ledger';

const [last, second] = [monthsAgo(1), monthsAgo(2)];
const press = async (label: string) => fireEvent.press(await screen.findByLabelText(label));
const pressRow = async (title: string) => fireEvent.press(await screen.findByText(title));

test('the gallery draws all six widgets, and Home refreshes on a pull and on return', async () => {
  const family = await createFamily();
  const ledger = ledgerOf(family.api, family.portfolio.id);
  const account = await ledger.account('Bank');
  const holdingId = await ledger.holding(account, 'Checking', 'cash', { [second.end]: 2000 });
  await ledger.holding(account, 'Card', 'other', { [second.end]: -1800 });
  await ledger.transaction(account, last.middle, 'income', 70, { category: 'Interest' });
  await ledger.transaction(account, last.middle, 'expense', 30, { category: 'Fees' });
  await renderApp('/home', family);

  await press('Add a widget');
  await waitFor(() => expect(screen.getAllByTestId('chart')).toHaveLength(6));
  const figures = ['$200', '$200', '0.00%', '$2,000', '$0', '$0'];
  expect(screen.getAllByTestId('headline').map(({ props }) => props.children)).toEqual(figures);
  await press('Add Cash');
  await press('Done');
  await waitFor(() => expect(currentPath()).toBe('/home'));
  const bookmarks = () => family.api.get<Home>(`/home?portfolioId=${family.portfolio.id}`);
  await waitFor(async () => expect((await bookmarks()).items).toHaveLength(1));
  expect(await screen.findByText('$2,000')).toBeVisible();

  await family.api.post('/valuations', { holdingId, asOf: last.middle, marketValue: 2500 });
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText('$2,500')).toBeVisible();

  await family.api.post('/valuations', { holdingId, asOf: last.end, marketValue: 2750 });
  await leaveAndReturn();
  expect(await screen.findByText('$2,750')).toBeVisible();
});

test('Widget detail selects a period, shares its picture and drills down to valuations', async () => {
  const family = await createFamily();
  const ledger = ledgerOf(family.api, family.portfolio.id);
  const account = await ledger.account('Broker');
  await ledger.holding(account, 'Fund', 'equity', { [second.end]: 100_000, [last.end]: 110_000 });
  await ledger.transaction(account, last.middle, 'contribution', 5000);
  await ledger.close('IDX', second.end, 200);
  await ledger.close('IDX', last.end, 206);
  const viewId = await ledger.view('Returns', 'performance', {
    groupBy: 'asset_class',
    benchmarkSymbol: 'IDX',
  });
  await renderApp(`/widget/${viewId}`, family);

  await press(`${last.name}: +4.88%, IDX +3.00%`);
  expect(screen.getByTestId('headline')).toHaveTextContent('+4.88%');
  await press('How this is worked out');
  expect(await screen.findByText(/^Simple Dietz: /)).toBeOnTheScreen();
  expect(screen.getAllByTestId('working')[0]).toHaveTextContent('Start value$100,000.00');
  fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }));

  await press('Share');
  const picture = within(await screen.findByTestId('shared-picture'));
  expect(picture.getByTestId('headline')).toHaveTextContent('+4.88%');
  expect(picture.getByText(/Smith Family · Performance · as of \d/)).toBeOnTheScreen();
  await press('Share image');
  await waitFor(() => expect(screen.queryByTestId('shared-picture')).toBeNull());
  expect(device.shared).toMatchObject([{ name: expect.stringMatching(/^Returns [\d-]{10}\.png$/) }]);

  await pressRow('Equity');
  await pressRow('Fund');
  expect(await screen.findByText('End value')).toBeOnTheScreen();
  expect(screen.getAllByTestId('item-amount').map(({ props }) => props.children)).toEqual([
    '$110,000.00',
    '$100,000.00',
  ]);
});

test('the breakdown shows more groups on request, and a drill-down reads past its first page', async () => {
  const family = await createFamily();
  const ledger = ledgerOf(family.api, family.portfolio.id);
  const account = await ledger.account('Bank');
  const amounts = Array.from({ length: 51 }, (_, index) => index + 1);
  for (const amount of amounts)
    await ledger.transaction(account, last.middle, 'income', amount, { category: `Source ${amount % 12}` });
  await renderApp(`/widget/${await ledger.view('Earnings', 'income', { groupBy: 'category' })}`, family);

  fireEvent.press(await screen.findByLabelText(new RegExp(`^${last.name}: `)));
  const groups = () => within(screen.getByTestId('breakdown')).getAllByText(/^Source \d+$/);
  const showMore = await screen.findByText('Show more (2)');
  expect(groups()).toHaveLength(10);
  fireEvent.press(showMore);
  expect(groups()).toHaveLength(12);
  expect(screen.queryByText(/^Show more/)).toBeNull();

  await pressRow('Total');
  // The list mounts only the rows in sight, so its data is read instead.
  const listed = (): number[] =>
    screen.getByTestId('drill-list').props.data.map(({ value }: DrillTransaction) => Number(value));
  await waitFor(() => expect(listed()).toHaveLength(50));
  fireEvent(screen.getByTestId('drill-list'), 'endReached');
  await waitFor(() => expect(listed().sort((one, other) => one - other)).toEqual(amounts));
});
