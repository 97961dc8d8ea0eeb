import { MAX_IMPORT_BYTES } from '@family-office/core/schemas/imports';
import { act, screen, waitFor } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { router } from 'expo-router';
import { forgetSharedFiles } from '@/lib/device/files';
import {
  createFamily,
  currentPath,
  network,
  renderApp,
  setAirplaneMode,
  stayAway,
  type Family,
} from '@/testing/app';
import { device, type FileToPick } from '@/testing/device';
import { choose, press, type } from '@/testing/touch';
import { ledgerOf } from '../../../e2e/support/ledger';

const VALUES = ['account,holding,date,value', 'Bank,Fund,2025-01-31,100', 'Bank,Fund,2025-02-28,110'];
const LONG_AWAY_MS = 20 * 60_000;

const request = axios.request.bind(axios);
const fileOf = (lines: string[]): FileToPick => ({ name: 'office.csv', text: lines.join('\n') });
const list = ({ api, portfolio }: Family, path: string) => api.list(`${path}?portfolioId=${portfolio.id}`);
const uploads = () => network.requests.filter((line) => line.startsWith('POST /imports')).length;
const copiesKept = () => [...device.files.keys()].filter((uri) => uri.includes('DocumentPicker'));

function pick(file: FileToPick, button = 'Choose a file'): Promise<void> {
  device.fileToPick = Promise.resolve(file);
  return press(button);
}

async function importRows(button: string): Promise<void> {
  await press(button);
  await press('Done');
}

async function share(button: string): Promise<{ name: string; text: string }> {
  await press(button);
  await waitFor(() => expect(device.shared).toHaveLength(1));
  return device.shared.pop()!;
}

async function openWithLock(): Promise<Family> {
  const family = await createFamily();
  await family.api.put('/me', { biometricEnabled: true });
  device.security = 'biometrics';
  device.promptAnswers = ['match'];
  await renderApp('/data/files', family);
  return family;
}

test('each question is asked once and decides the figures, and each kind exports what came in', async () => {
  const family = await createFamily();
  await ledgerOf(family.api, family.portfolio.id).account('Harbor');
  await renderApp('/data/files', family);

  await pick(fileOf(['Account;Holding;Date;Value', 'Zürich;Fund;03/04/2025;3.000']));
  await choose(/^Month first/);
  await choose(/^A comma/);
  await screen.findByText('1 new account: Zürich');
  expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeDisabled();
  await choose('Already owned');
  expect(uploads()).toBe(3);
  await importRows('Import 1 row');
  expect(await list(family, '/holdings')).toMatchObject([
    { alreadyOwned: true, lastValuedOn: '2025-03-04', latestValue: '3000.00' },
  ]);
  expect(await share('Export valuations')).toEqual({
    name: expect.stringMatching(/^Smith Family valuations [\d-]{10}\.csv$/),
    text: expect.stringMatching(/^\uFEFFaccount.*Zürich,Fund,2025-03-04,3000\.00/s),
  });

  await choose('Transactions');
  await pick(fileOf(['account,holding,date,kind,amount', 'Zürich,Fund,2025-05-20,buy,500']));
  await screen.findByText('One answer for 1 trade in accounts with no cash holding.');
  expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeDisabled();
  await choose('Another account');
  await choose(/^Harbor/);
  await screen.findByText('Each gets a transfer from or to Harbor.');
  await importRows('Import 1 row');
  const rows = await list(family, '/transactions');
  expect(rows.map((row) => `${row.accountName} ${row.kind} ${row.amount}`).sort()).toEqual([
    'Harbor withdrawal 500.00',
    'Zürich buy 500.00',
    'Zürich contribution 500.00',
  ]);
  expect((await share('Export transactions')).text).toMatch(/Harbor.*withdrawal,500\.00/);

  await choose('Benchmarks');
  await pick(fileOf(['Date,Close', '2025-01-31,6040.53']));
  await type('Symbol', 'SPX');
  await press('Preview');
  await screen.findByText('office.csv, as SPX');
  await importRows('Import 1 row');
  expect((await share('Export benchmarks')).text).toMatch(/SPX.*6040\.53/);

  await choose('Rates');
  const template = await share('Get the template');
  expect(template.name).toBe('fx-rates-template.csv');
  await pick(template);
  await press(/^Import \d rows?$/);
  await press('Done');
  const [{ date }] = (await list(family, '/fx-rates')) as [{ id: string; date: string }];
  expect((await share('Export rates')).text).toContain(date);
  expect(copiesKept()).toEqual([]);

  for (const name of ['Inter.ttf', 'Returns.png', 'DocumentPicker/abandoned.csv'])
    device.files.set(`file:///cache/${name}`, Buffer.alloc(0));
  forgetSharedFiles();
  expect([...device.files.keys()]).toEqual(['file:///cache/Inter.ttf']);
});

test('a bad file is refused with its cause, and Stealth masks its cells and asks before an export', async () => {
  const family = await createFamily();
  const ledger = ledgerOf(family.api, family.portfolio.id);
  await ledger.holding(await ledger.account('Bank'), 'Fund', 'equity', { '2025-01-31': 8642 });
  const viewId = await ledger.view('Worth', 'net_worth');
  await family.api.put('/me', { stealthDefault: true });
  await renderApp('/data/files?kind=transactions', family);

  await pick({ ...fileOf([]), size: MAX_IMPORT_BYTES + 1 });
  await screen.findByText(/^A file may be at most 50 MB/);
  expect(uploads()).toBe(0);
  const slipped = ['account,date,kind,amount', 'Bank,2025-02-03,income,5', '', 'Bank,2025-02-04,7531.20,5'];
  await pick(fileOf(slipped), 'Choose another file');
  expect(await screen.findByTestId('import-problem')).toHaveTextContent(/^Line 4kind: "•••••" is not one of/);
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
  await press('Cancel');

  expect((await share('Get the template')).text).toMatch(/^\uFEFFaccount/);
  await press('Export transactions');
  await screen.findByText('Export with amounts?');
  await press('Cancel');
  expect(network.requests.filter((line) => line.startsWith('GET /exports'))).toHaveLength(1);
  await setAirplaneMode(true);
  await screen.findByRole('button', { name: 'Choose a file', disabled: true });
  await setAirplaneMode(false);

  await renderApp(`/widget/${viewId}`, family);
  await press('More');
  await press('Export table as CSV');
  expect(await share('Export')).toEqual({
    name: expect.stringMatching(/^Worth [\d-]{10}\.csv$/),
    text: expect.stringContaining('8642.00'),
  });
});

test('an import outlasts the lock, its screen and a lost answer, and edits made meanwhile are kept', async () => {
  const family = await openWithLock();

  // The picker is another app on Android, so choosing can take long enough to lock this one.
  let finishPicking = (_file: FileToPick): void => {};
  device.fileToPick = new Promise((resolve) => (finishPicking = resolve));
  await press('Choose a file');
  await stayAway(LONG_AWAY_MS);
  await screen.findByText('Locked');
  await act(async () => finishPicking(fileOf(VALUES)));
  device.promptAnswers = ['match'];
  await press('Unlock');
  await press('Your file is not imported yet. Open');
  await choose('Already owned');

  network.fail('lost-answer', { path: '/imports/valuations', times: 1 });
  await press('Import 2 rows');
  await screen.findByText(/^Either all of it was imported or none/);
  await setAirplaneMode(false);
  network.fail('hang', { method: 'POST' });
  // What a long import looks like: the server reports its progress, and other requests time out.
  const longImport = jest.spyOn(axios, 'request').mockImplementation(async (config) => {
    if (config.url?.startsWith('/imports/progress')) return { data: { stage: 'saving', done: 1, total: 3 } };
    if (config.url === '/accounts' && config.method === 'POST') throw new AxiosError('', 'ETIMEDOUT');
    return request(config);
  });
  await press('Try again');
  expect((await screen.findByRole('progressbar', { name: 'Saving' })).props['aria-valuenow']).toBe(70);

  await press('Back');
  await press('Data');
  await press('New account');
  await type('Name', 'Harbor');
  await press('Save');
  await screen.findByText('1 change waiting');
  expect(screen.queryByText(/^Offline/)).toBeNull();

  longImport.mockRestore();
  network.restore();
  await press('Your file is imported. Open');
  expect(await screen.findByTestId('import-created')).toHaveTextContent('2Created');
  await press('Done');
  await waitFor(async () => expect(await list(family, '/accounts')).toHaveLength(2));
  expect(await list(family, '/holdings')).toMatchObject([{ latestValue: '110.00' }]);
  expect([currentPath(), copiesKept()]).toEqual(['/data/files', []]);
});

test('a slow export is shared neither over the lock screen nor after signing out', async () => {
  await openWithLock();
  const answers: (() => void)[] = [];
  const slowExports = jest.spyOn(axios, 'request').mockImplementation(async (config) => {
    const answer = await request(config);
    if (config.url?.startsWith('/exports')) await new Promise<void>((arrive) => answers.push(arrive));
    return answer;
  });

  async function exportAcross(interruption: () => Promise<unknown>): Promise<void> {
    await press('Export valuations');
    await waitFor(() => expect(answers).toHaveLength(1));
    await interruption();
    await act(async () => answers.pop()!());
  }

  await exportAcross(async () => {});
  expect(device.shared.splice(0)).toHaveLength(1);

  await exportAcross(() => stayAway(LONG_AWAY_MS).then(() => screen.findByText('Locked')));
  expect(device.shared).toEqual([]);

  device.promptAnswers = ['match'];
  await press('Unlock');
  await screen.findByLabelText('Data');
  await act(async () => router.push('/data/files'));
  await exportAcross(async () => {
    await act(async () => router.push('/settings'));
    await press('Sign out');
    await screen.findByLabelText('E-mail');
  });
  expect(device.shared).toEqual([]);
  slowExports.mockRestore();
});
