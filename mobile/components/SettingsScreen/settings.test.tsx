import { addDays, isoWeekday, utcDay } from '@family-office/core/calendar/days';
import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import { createStore } from '@/store';
import '@/store/notifications/background';
import { refreshReports } from '@/store/notifications/refreshing';
import {
  addMember,
  createFamily,
  currentPath,
  launchApp,
  leaveAndReturn,
  network,
  renderApp,
  setAirplaneMode,
  type Family,
} from '@/testing/app';
import { device } from '@/testing/device';
import { press, turn } from '@/testing/touch';
import { tapNotification } from '@/testing/fakeNotifications';
import { ApiClient } from '../../../e2e/support/apiClient';

const runBackgroundTask = jest.mocked(defineTask).mock.calls[0]![1] as () => Promise<number>;
const AMOUNT = /\$\d/;

const scheduled = (kind = '') =>
  [...device.notifications.scheduled.values()]
    .filter(({ content }) => content.title.includes(kind))
    .sort((a, b) => a.trigger.date - b.trigger.date);
const nextBody = () => scheduled('daily')[0]?.content.body;
const everyBody = () =>
  scheduled()
    .map(({ content }) => content.body)
    .join();

/** A zone where it is now between 14:00 and 15:00, so that the next 08:00 is tomorrow's whenever the test runs. */
function afternoonZone() {
  const hoursAhead = ((14 - new Date().getUTCHours() + 36) % 24) - 12;
  return {
    timezone: `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`,
    today: utcDay(new Date(Date.now() + hoursAhead * 3_600_000)),
    eightOn: (day: string) => Date.parse(`${day}T08:00Z`) - hoursAhead * 3_600_000,
  };
}

/** Net worth has gone from 100,000 yesterday to 101,234 today. */
async function familyWithGain() {
  const family = await createFamily();
  const zone = afternoonZone();
  const { api, portfolio } = family;
  await api.put('/me', { timezone: zone.timezone });
  const account = await api.post('/accounts', {
    portfolioId: portfolio.id,
    name: 'Custody',
    currency: 'USD',
  });
  const holding = await api.post('/holdings', {
    accountId: account.id,
    name: 'Fund',
    assetClass: 'equity',
    currency: 'USD',
    quantity: 1,
  });
  const value = (asOf: string, marketValue: number) =>
    api.post('/valuations', { holdingId: holding.id, asOf, marketValue });
  await value(addDays(zone.today, -1), 100_000);
  await value(zone.today, 101_234);
  return { ...family, ...zone, valueToday: (amount: number) => value(zone.today, amount) };
}

async function turnOnElsewhere({ api, portfolio }: Family) {
  device.notifications.status = 'granted';
  await api.put(`/notification-prefs?portfolioId=${portfolio.id}`, { daily: true });
}

// The last test's app may still be scheduling. Refreshes run in turn, so an empty one waits that out.
beforeEach(async () => {
  await createStore().dispatch(refreshReports());
  device.notifications.scheduled.clear();
  device.registeredTasks.clear();
});

describe('reports', () => {
  it('check 11: the daily report comes at the next 08:00 with the change, masked when Stealth is the default', async () => {
    const family = await familyWithGain();
    await renderApp('/settings', family);
    await turn('Daily report', true);

    await waitFor(() => expect(scheduled()).toHaveLength(7));
    const days = [1, 2, 3, 4, 5, 6, 7].map((ahead) => addDays(family.today, ahead));
    expect(scheduled().map(({ trigger }) => trigger)).toMatchObject(
      days.map((day) => ({ type: 'date', date: family.eightOn(day) })),
    );
    expect(nextBody()).toMatch(/change \+\$1,234\.00, return \+1\.23%.*Figures as of .* 1[45]:\d\d/);
    // The later days have not begun, and must not repeat today's figure.
    expect(
      scheduled()
        .slice(1)
        .filter(({ content }) => /\d/.test(content.body)),
    ).toEqual([]);

    await turn('Weekly report', true);
    const monday = days.find((day) => isoWeekday(day) === 1)!;
    await waitFor(() =>
      expect(scheduled('weekly')).toMatchObject([{ trigger: { date: family.eightOn(monday) } }]),
    );

    await turn('Stealth by default', true);
    await waitFor(() => expect(nextBody()).toMatch(/change •••••, return \+1\.23%/));
    expect(everyBody()).not.toMatch(AMOUNT);

    await turn('Daily report', false);
    await waitFor(() => expect(scheduled()).toHaveLength(1));
    await waitFor(async () =>
      expect(await family.api.get(`/notification-prefs?portfolioId=${family.portfolio.id}`)).toMatchObject({
        daily: false,
        weekly: true,
        deviceToken: expect.stringMatching(/^local:/),
      }),
    );

    expect(device.registeredTasks.size).toBe(1);
    await press('Sign out');
    await waitFor(() => expect([scheduled(), device.registeredTasks.size]).toEqual([[], 0]));
  });

  it('rewrites the text at each sync and in the background, and hides amounts at once even offline', async () => {
    const family = await familyWithGain();
    await turnOnElsewhere(family);
    await renderApp('/home', family);
    await waitFor(() => expect(nextBody()).toContain('$1,234.00'));

    await family.valueToday(102_000);
    await leaveAndReturn();
    await waitFor(() => expect(nextBody()).toContain('$2,000.00'));

    await cleanupAsync();
    await family.valueToday(103_000);
    await runBackgroundTask();
    expect(nextBody()).toContain('$3,000.00');
    network.fail(500);
    await runBackgroundTask();
    expect(nextBody()).toContain('$3,000.00');

    await setAirplaneMode(true);
    await launchApp('/home');
    await press('Turn Stealth on');
    await waitFor(() => expect(device.notifications.dismissals).toBe(1));
    expect(scheduled()).toHaveLength(7);
    expect(everyBody()).not.toMatch(AMOUNT);
    await setAirplaneMode(false);
    await waitFor(() => expect(nextBody()).toContain('change •••••'));
  });

  it('opens the tapped report’s portfolio, also from a cold start, and stops when access ends', async () => {
    const owner = await createFamily();
    const member = await addMember(owner, owner.portfolio.id, 'viewer');
    const own = {
      ...member,
      portfolio: await member.api.post<Family['portfolio']>('/portfolios', {
        name: 'My own',
        baseCurrency: 'EUR',
      }),
    };
    await member.api.put('/me', { timezone: afternoonZone().timezone });
    await Promise.all([turnOnElsewhere(own), turnOnElsewhere({ ...member, portfolio: owner.portfolio })]);
    await renderApp('/settings', own);
    await waitFor(() => expect(scheduled()).toHaveLength(14));

    await act(async () => tapNotification(scheduled('Smith Family')[0]!));
    await screen.findByLabelText('Smith Family, switch portfolio');
    await cleanupAsync();
    tapNotification(scheduled('My own')[0]!);
    await launchApp();
    await screen.findByLabelText('My own, switch portfolio');

    const members = await owner.api.list(`/members?portfolioId=${owner.portfolio.id}`);
    await owner.api.delete(`/members/${members.find(({ role }) => role === 'viewer')?.id}`);
    await leaveAndReturn();
    await waitFor(() =>
      expect([scheduled('Smith Family').length, scheduled('My own').length]).toEqual([0, 7]),
    );
  });

  it('shows "Enable in system settings" while permission is denied', async () => {
    device.notifications.answer = 'denied';
    await renderApp('/settings');
    await turn('Daily report', true);
    expect(await screen.findAllByText('Enable in system settings')).toHaveLength(2);
    expect(network.requests).not.toContain('PUT /notification-prefs');
    await press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    device.notifications.status = 'granted';
    await leaveAndReturn();
    await waitFor(() => expect(screen.queryByText('Enable in system settings')).not.toBeOnTheScreen());
  });
});

it('changes the name, time zone, password, biometrics and auto-lock, and shows the licence', async () => {
  const { api, email } = await renderApp('/settings');
  await screen.findByText('This device has no biometrics');
  expect(screen.getByText('Active')).toBeOnTheScreen();

  await press(/^Name:/);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ada Smith');
  fireEvent.changeText(screen.getByLabelText('Time zone'), 'Zuri');
  await press('Save');
  await screen.findByText(/Must be a time zone/);
  await press('Use Europe/Zurich');
  await press('Save');
  await screen.findByText('Ada Smith');

  await press(/Set a password/);
  fireEvent.changeText(await screen.findByLabelText('New password'), 'correct horse');
  await press('Save');
  await screen.findByText('Change password');
  expect(currentPath()).toBe('/settings');
  await new ApiClient().post('/auth/sign-in', { email, password: 'correct horse' });

  Object.assign(device, { security: 'biometrics', promptAnswers: ['match'] });
  await leaveAndReturn();
  await press('Not now');
  await screen.findByText('At launch and after time away');
  await turn('Biometric unlock', true);
  fireEvent.press(await screen.findByRole('radio', { name: '15 min' }));
  await waitFor(async () =>
    expect(await api.get('/me')).toMatchObject({
      displayName: 'Ada Smith',
      timezone: 'Europe/Zurich',
      biometricEnabled: true,
      lockTimeoutMin: 15,
    }),
  );
});

it('disables invitations offline, and keeps Members from anyone but an owner', async () => {
  const owner = await renderApp('/settings/members');
  await screen.findByText(/\(you\)/);
  await setAirplaneMode(true);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send invitation' })).toBeDisabled());
  await setAirplaneMode(false);

  await cleanupAsync();
  await renderApp('/settings/members', {
    ...(await addMember(owner, owner.portfolio.id, 'editor')),
    portfolio: owner.portfolio,
  });
  await screen.findByText('Only an owner manages members');
  await press('Back');
  await screen.findByText('Linked institutions');
  expect(screen.queryByText('Members and invites')).not.toBeOnTheScreen();
});
