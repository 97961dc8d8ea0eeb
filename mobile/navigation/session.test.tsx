import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { router } from 'expo-router';
import { mustLock } from '@/lib/timeAway';
import {
  addMember,
  createFamily,
  currentPath,
  launchApp,
  leaveAndReturn,
  network,
  renderApp,
  setAirplaneMode,
  setAppState,
  stayAway,
  type Family,
} from '@/testing/app';
import { device } from '@/testing/device';
import { addNetWorth, NET_WORTH } from '../../e2e/support/netWorth';
import { signInCodeFor } from '../../e2e/support/serverConsole';

const MINUTE = 60_000;
const user = userEvent.setup();

const press = async (name: string | RegExp) => user.press(await screen.findByRole('button', { name }));
const fill = async (label: string, text: string) => user.paste(await screen.findByLabelText(label), text);
const figuresShow = () => screen.findAllByText(NET_WORTH);
const cachedRecords = (): string[] => [...device.storage.keys()].filter((key) => key.includes('.cache.'));

/** Looks at everything that is mounted, hidden or not. */
function expectNoData(): void {
  expect(screen.queryAllByText(/1,234,567|Smith Family|Our wealth/, { includeHiddenElements: true })).toEqual(
    [],
  );
}

async function wealthyFamily(settings?: object): Promise<Family> {
  const family = await createFamily();
  await addNetWorth(family.api, family.portfolio.id);
  if (settings) await family.api.put('/me', settings);
  return family;
}

describe('signing in', () => {
  test('takes a server address and a code, offers biometrics, and leads to the picker with the last used first', async () => {
    device.security = 'biometrics';
    const { email, api } = await wealthyFamily();
    await api.post('/portfolios', { name: 'Abbott Trust', baseCurrency: 'EUR' });
    await api.post('/portfolios', { name: 'Young Estate', baseCurrency: 'GBP' });
    await launchApp('/views');

    await fill('E-mail', email.toUpperCase());
    await fill('Server address', 'not an address');
    await press('Send code');
    await screen.findByText(/Enter an address, such as/);
    await fill('Server address', `${network.url}/app/`);
    await press('Send code');
    await screen.findByText(/is in the server's console/);
    await fill('Code', await signInCodeFor(email));
    device.promptAnswers = ['match'];
    await press('Sign in');
    await press('Turn on');
    await waitFor(async () => expect(await api.get('/me')).toMatchObject({ biometricEnabled: true }));
    expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: false }));
    expect(currentPath()).toBe('/portfolios');

    await press(/Young Estate/);
    await screen.findByText('Add a widget');
    await press('Settings');
    device.promptAnswers = ['match'];
    await stayAway(20 * MINUTE);
    await screen.findByText('Add a widget');
    await press('Young Estate, switch portfolio');
    await api.put('/me/password', { password: 'correct horse' });
    await press('Sign out');
    await fill('E-mail', email);
    await user.press(screen.getByText('Password'));
    await fill('Password', 'correct horse');
    network.requests.length = 0;
    await press('Sign in');

    const rows = await screen.findAllByText(/^Owner · /);
    expect(rows[0]).toHaveTextContent('Owner · GBP');
    await waitFor(() => expect(network.requests).toContain('GET /home'));
    expect(screen.queryByText('Unlock with biometrics?')).toBeNull();
  });
});

test('a declined invitation leaves the picker, and gives no access', async () => {
  const [owner, invited] = [await createFamily(), await createFamily()];
  const { id: portfolioId } = await owner.api.post('/portfolios', {
    name: 'Abbott Trust',
    baseCurrency: 'EUR',
  });
  await owner.api.post('/members', { portfolioId, email: invited.email, role: 'viewer' });
  await renderApp('/portfolios', invited);

  await press('Decline Abbott Trust');
  await waitFor(() => expect(screen.queryAllByText('Abbott Trust')).toHaveLength(0));
  expect(await invited.api.list('/invitations')).toEqual([]);
  expect(await invited.api.list('/portfolios')).toMatchObject([{ id: invited.portfolio.id }]);
});

describe('the device cache', () => {
  test('a later launch paints Home before any answer, and a return or a reconnect refreshes it', async () => {
    const { api, portfolio } = await renderApp('/home', await wealthyFamily());
    await figuresShow();

    network.fail('hang');
    await launchApp();
    await figuresShow();
    expect(currentPath()).toBe('/home');

    const [holding] = await api.list(`/holdings?portfolioId=${portfolio.id}`);
    const revalue = (asOf: string, marketValue: string) =>
      api.post('/valuations', { holdingId: holding?.id, asOf, marketValue });
    await revalue('2020-02-15', '1500000');
    network.restore();
    await screen.findAllByText('$1,500,000');

    await setAirplaneMode(true);
    await screen.findByText(/^Offline – as of /);
    await revalue('2020-02-29', '2000000');
    await setAirplaneMode(false);
    await screen.findAllByText('$2,000,000');
    expect(screen.queryByText(/^Offline/)).toBeNull();

    await revalue('2020-03-31', '3000000');
    await leaveAndReturn();
    await screen.findAllByText('$3,000,000');

    network.fail(500);
    await leaveAndReturn();
    await screen.findByText(/^Can't refresh – as of /);
  });

  test('Stealth by default masks the first frame, even when the change is still in the queue', async () => {
    await renderApp('/home', await wealthyFamily());
    await figuresShow();
    await setAirplaneMode(true);
    await press('Settings');
    await act(() => screen.getByLabelText(/Stealth/).props.onChange({ nativeEvent: { value: true } }));
    await screen.findByText('1 change waiting');

    await launchApp();
    await screen.findByText('Our wealth');
    expect(screen.queryAllByText(/1,234,567/, { includeHiddenElements: true })).toEqual([]);
    await press('Turn Stealth off');
    await figuresShow();

    await launchApp();
    await screen.findByRole('button', { name: 'Turn Stealth off' });
    await press('Settings');
    await press('Sign out');
    await screen.findByText('Discard 1 unsent change?');
    await press('Discard and sign out');
    await screen.findByLabelText('E-mail');
    await waitFor(() => expect([...device.storage.keys()].filter((key) => key.includes('.v1.'))).toEqual([]));
  });

  test('a removed member is told why, and the portfolio leaves the device', async () => {
    const owner = await wealthyFamily();
    const { portfolio } = owner;
    const member = await addMember(owner, portfolio.id, 'editor');
    await member.api.post('/views', {
      portfolioId: portfolio.id,
      name: 'Our wealth',
      widgetType: 'net_worth',
      bookmarked: true,
    });
    await renderApp('/home', { ...member, portfolio });
    await figuresShow();
    const before = cachedRecords();

    const membership = (await owner.api.list(`/members?portfolioId=${portfolio.id}`)).find(
      ({ email }) => email === member.email,
    );
    await owner.api.delete(`/members/${membership?.id}`);
    await press('Views');
    await screen.findByText('You no longer have access to “Smith Family”.');
    await screen.findByText('Create your first portfolio');
    expect(cachedRecords().filter((key) => before.includes(key))).toEqual([]);

    await setAirplaneMode(true);
    await launchApp('/home');
    await screen.findByText('Portfolios');
    expectNoData();
  });
});

describe('the lock', () => {
  beforeEach(() => {
    device.security = 'biometrics';
  });

  test('check 8: after the timeout in the background it asks, and a failed match keeps the data hidden', async () => {
    device.promptAnswers = ['match'];
    await renderApp('/views', await wealthyFamily({ biometricEnabled: true, lockTimeoutMin: 5 }));
    await press('Back');
    await figuresShow();
    await waitFor(() => expect(device.hiddenFromSwitcher).toBe(true));

    await setAppState('inactive');
    screen.getByTestId('cover');
    await stayAway(4 * MINUTE);
    await figuresShow();
    expect(device.prompts).toBe(1);

    await press('Views');
    device.promptAnswers = ['authentication_failed'];
    await stayAway(5 * MINUTE + 1_000);
    await screen.findByText(/Not recognised. 4 more tries/);
    expect(device.prompts).toBe(2);
    expectNoData();

    device.promptAnswers = ['match'];
    await press('Unlock');
    await figuresShow();
    expect(currentPath()).toBe('/home');

    await stayAway(-60 * MINUTE);
    await screen.findByText('Locked');
    await act(() => router.push('/views'));
    expectNoData();
  });

  test('a deep link mounts nothing, and five failures across restarts force a full sign-in', async () => {
    device.security = 'passcode';
    device.promptAnswers = ['authentication_failed', 'user_cancel', 'authentication_failed'];
    await renderApp('/views', await wealthyFamily({ biometricEnabled: true }));
    await screen.findByText(/4 more tries/);
    await press('Unlock');
    await press('Unlock');
    await screen.findByText(/3 more tries/);
    expectNoData();
    expect(network.requests).toEqual([]);

    device.promptAnswers = Array(3).fill('authentication_failed');
    await launchApp();
    await screen.findByText(/2 more tries/);
    await launchApp();
    await screen.findByText(/1 more try/);
    await press('Unlock');
    await screen.findByText('Unlocking failed five times. Sign in again.');

    await launchApp('/home');
    await screen.findByLabelText('E-mail');
  });

  test("the system's lockout counts as five", async () => {
    device.promptAnswers = ['lockout'];
    await renderApp('/home', await wealthyFamily({ biometricEnabled: true }));
    await screen.findByText('Unlocking failed five times. Sign in again.');
  });

  test.each([
    ['just under the timeout', 59_000, 59_000, false],
    ['at the timeout', MINUTE, MINUTE, true],
    ['while the phone slept', 60 * MINUTE, 1_000, true],
    ['with the clock set back to hide the time away', 1_000, 60 * MINUTE, true],
    ['with the clock set back to hide part of a sleep', 10_000, 30_000, true],
    ['with the clock set back to just after leaving, following a long sleep', 40_000, 20_000, true],
  ])('a return %s', (_case, wall, monotonic, locks) => {
    expect(mustLock({ wall: 0, monotonic: 0 }, { wall, monotonic }, 1)).toBe(locks);
  });
});
