import type { User } from '@family-office/core/schemas/me';
import type { Portfolio } from '@family-office/core/schemas/portfolios';
import { act, cleanupAsync, renderAsync } from '@testing-library/react-native';
import { ExpoRoot, router, type Href } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import { join } from 'node:path';
import type { AppStateStatus } from 'react-native';
import { writeTokens } from '@/lib/api/tokens';
import { saveServerAddress } from '@/lib/device/serverAddress';
import { vaultOf } from '@/lib/storage/vault';
import type { Profile } from '@/store/session/slice';
import { signInUser, type TestUser } from '../../e2e/support/apiClient';
import { openFaultSwitch, type FaultSwitch } from '../../e2e/support/faultSwitch';
import { device } from './device';

export { addMember } from '../../e2e/support/apiClient';

export interface Family extends TestUser {
  portfolio: Portfolio;
}

/** The switch between this test's app and the server. */
export let network: FaultSwitch;

beforeEach(async () => {
  network = await openFaultSwitch();
  await saveServerAddress(network.url);
});

afterEach(async () => {
  await cleanupAsync();
  await network.close();
});

/** A new user with an empty "Smith Family" portfolio in USD, or with the sample family. */
export async function createFamily({ sample = false } = {}): Promise<Family> {
  const user = await signInUser();
  const portfolio = await (sample
    ? user.api.post<Portfolio>('/portfolios/sample')
    : user.api.post<Portfolio>('/portfolios', { name: 'Smith Family', baseCurrency: 'USD' }));
  return { ...user, portfolio };
}

/** Leaves on the device what signing in and opening the portfolio would. */
export async function storeSession({ session, api, portfolio: { id } }: Family): Promise<void> {
  const [user, portfolios] = await Promise.all([api.get<User>('/me'), api.list<Portfolio>('/portfolios')]);
  const portfolio = portfolios.find((each) => each.id === id) ?? null;
  const profile: Profile = { user, portfolio, knownPortfolios: portfolios, stealthChoice: null };
  await vaultOf(user.id).write('session', 'profile', profile);
  await writeTokens({ ...session, userId: user.id });
}

/** Starts the whole app on what the device holds, closing it first if it is open. */
export async function launchApp(path = '/'): Promise<void> {
  await cleanupAsync();
  await renderAsync(<ExpoRoot context={requireContext(join(__dirname, '../app'))} location={path} />);
}

/** Opens a screen, signed in as this family's user or as a new one. */
export async function renderApp(path: string, family?: Family): Promise<Family> {
  const signedIn = family ?? (await createFamily());
  await storeSession(signedIn);
  await launchApp(path);
  return signedIn;
}

export const goTo = (path: Href): Promise<void> => act(async () => router.push(path));

export const currentPath = (): string => routerStore.getRouteInfo().pathname;

export function setAppState(state: AppStateStatus): Promise<void> {
  device.appState = state;
  return act(async () => [...device.appStateListeners].forEach((listener) => listener(state)));
}

/** Sends the app to the background and brings it back, which makes it sync. */
export async function leaveAndReturn(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

/** Returns from the background after this long by the wall clock. */
export async function stayAway(wallClockMs: number): Promise<void> {
  await setAppState('background');
  const now = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + wallClockMs);
  // Never turned back, since React schedules its work by this clock.
  const monotonic = performance.now.bind(performance);
  performance.now = () => monotonic() + Math.max(0, wallClockMs);
  await setAppState('active');
  jest.mocked(Date.now).mockRestore();
}

export function setAirplaneMode(on: boolean): Promise<void> {
  if (on) network.fail('offline');
  else network.restore();
  return act(async () => device.networkListeners.forEach((listener) => listener({ isConnected: !on })));
}
