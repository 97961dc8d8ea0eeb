import type { Account } from '@family-office/core/schemas/accounts';
import type { Page } from '@family-office/core/schemas/common';
import { LICENCE_ERROR_CODE } from '@family-office/core/schemas/me';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { readTokens } from '@/lib/api/tokens';
import { newId } from '@/lib/device/ids';
import { showToast } from '@/lib/toast';
import { createStore, type AppStore } from '@/store';
import { api } from '@/store/api';
import { chooseAnswers, MAX_ANSWER_BYTES, MAX_ANSWERS } from '@/store/cache/budget';
import type { CachedAnswer } from '@/store/cache/actions';
import { connectionLost } from '@/store/connection';
import { portfoliosApi } from '@/store/endpoints/portfolios';
import { restoreSession, signIn, signOut } from '@/store/session/lifecycle';
import { probeServer } from '@/store/sync';
import { addMember, createFamily, network, storeSession, type Family } from '@/testing/app';
import { device } from '@/testing/device';
import type { Edit, QueuedEdit } from './edit';
import { applyEdit, type Pending } from './overlay';
import { sendEdits } from './sending';
import { editsPut, selectUnsentCount } from './slice';
import { MAX_QUEUED_EDITS, write } from './write';

jest.mock('@/lib/toast');

const { accountsUnderTest } = api.injectEndpoints({
  endpoints: (build) => ({
    accountsUnderTest: build.query<Page<Account>, { portfolioId: string; search?: string }>({
      query: (params) => ({ path: '/accounts', params }),
      providesTags: ['accounts'],
    }),
  }),
}).endpoints;

const PASSWORD = 'correct horse battery';
let family: Family;
let store: AppStore;

async function launch(): Promise<void> {
  store = createStore();
  await store.dispatch(restoreSession());
}

const showAccounts = (search?: string) =>
  store.dispatch(accountsUnderTest.initiate({ portfolioId: family.portfolio.id, search }));

/** The list as a screen would draw it. A pending row ends in a star. */
function shownNames(): string[] {
  const state = store.getState();
  const cached = accountsUnderTest.select({ portfolioId: family.portfolio.id })(state).data?.items ?? [];
  const rows = cached.map((row): Pending<Account> => ({ ...row, pending: false }));
  return state.outbox.edits
    .reduce((list, edit) => applyEdit<Account>(list, edit), rows)
    .map(({ name, pending }) => name + (pending ? '*' : ''))
    .sort();
}

const onServer = async (): Promise<Account[]> =>
  family.api.list<Account>(`/accounts?portfolioId=${family.portfolio.id}`);
const addOnServer = (name: string) =>
  family.api.post<Account>('/accounts', { portfolioId: family.portfolio.id, name, currency: 'USD' });
const toasts = (): string[] => jest.mocked(showToast).mock.calls.map(([{ message }]) => message);
const writesSent = (): string[] =>
  network.requests.filter((line) => /^(POST|PUT|DELETE) \/accounts/.test(line));
const settled = () =>
  waitFor(() => expect(store.getState().outbox).toMatchObject({ edits: [], sending: false }));
const storedKeys = (part: string): string[] => [...device.storage.keys()].filter((key) => key.includes(part));

function creation(name: string, currency = 'USD', id = newId()): Edit {
  const body = { id, portfolioId: family.portfolio.id, name, currency };
  return {
    method: 'POST',
    path: '/accounts',
    body,
    resource: 'accounts',
    recordId: id,
    label: `Account “${name}”`,
  };
}

function change(method: 'PUT' | 'DELETE', id: string, body?: object): Edit {
  return { method, path: `/accounts/${id}`, body, resource: 'accounts', recordId: id, label: 'Account' };
}

function goOffline(): void {
  network.fail('offline');
  store.dispatch(connectionLost());
}

async function reconnect(): Promise<void> {
  network.restore();
  await store.dispatch(probeServer());
}

beforeEach(async () => {
  jest.mocked(showToast).mockClear();
  family = await createFamily();
  await storeSession(family);
  await launch();
});

test('offline edits show as pending, survive a restart, and replay in order and once', async () => {
  const old = await addOnServer('Old');
  await showAccounts();
  await waitFor(() => expect(storedKeys('.cache.')).toHaveLength(1));
  goOffline();
  const id = newId();
  for (const edit of [
    creation('Draft', 'USD', id),
    change('PUT', id, { name: 'Second draft', baseVersion: 1 }),
    change('PUT', id, { name: 'Final', baseVersion: 1 }),
    change('DELETE', old.id),
  ]) {
    expect(await store.dispatch(write(edit))).toEqual({ status: 'queued' });
  }
  expect(shownNames()).toEqual(['Final*']);

  await launch();
  expect(shownNames()).toEqual(['Final*']);

  network.restore();
  network.fail('lost-answer', { method: 'PUT', times: 1 });
  await showAccounts();
  await store.dispatch(sendEdits());
  expect(selectUnsentCount(store.getState())).toBe(3);
  await reconnect();
  await settled();

  const put = `PUT /accounts/${id}`;
  expect(writesSent()).toEqual(['POST /accounts', put, put, put, `DELETE /accounts/${old.id}`]);
  expect(await onServer()).toMatchObject([{ name: 'Final', version: 3 }]);
  expect(shownNames()).toEqual(['Final']);
  expect(toasts()).toEqual([]);
  expect(storedKeys('.outbox.')).toEqual([]);
});

test('a 500 is retried three times, and the edit then stays queued ahead of later ones', async () => {
  network.fail(500, { method: 'POST' });
  expect(await store.dispatch(write(creation('First')))).toEqual({ status: 'queued' });
  expect(await store.dispatch(write(creation('Second')))).toEqual({ status: 'queued' });
  await waitFor(() => expect(store.getState().outbox.sending).toBe(false));
  expect(writesSent()).toHaveLength(4);
  expect(shownNames()).toEqual(['First*', 'Second*']);

  network.restore();
  await store.dispatch(sendEdits());
  expect(await onServer()).toHaveLength(2);
  await settled();
});

test('a timeout is retried three times with backoff, and the edit then stays queued', async () => {
  goOffline();
  await store.dispatch(write(creation('Slow')));
  network.fail('hang');
  const { request } = axios;
  const attempts = jest
    .spyOn(axios, 'request')
    .mockImplementation((config) => request({ ...config, timeout: 50 }));
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await store.dispatch(sendEdits());
  const keys = attempts.mock.calls.map(([{ headers }]) => headers?.['Idempotency-Key']);
  const delays = timers.mock.calls.map(([, delay]) => delay);
  attempts.mockRestore();
  timers.mockRestore();

  expect(keys).toEqual(Array(4).fill(store.getState().outbox.edits[0]?.key));
  expect(delays).toEqual(expect.arrayContaining([500, 1_000, 2_000]));
  expect(shownNames()).toEqual(['Slow*']);
  expect(toasts()).toEqual([]);

  await reconnect();
  await settled();
  expect(await onServer()).toMatchObject([{ name: 'Slow' }]);
});

test("a removed member's queued edits are dropped, with a notice that counts them", async () => {
  const { portfolio } = family;
  const member = await addMember(family, portfolio.id, 'editor');
  await storeSession({ ...member, portfolio });
  await launch();
  network.fail('offline', { path: '/accounts' });
  for (const name of ['First', 'Second']) await store.dispatch(write(creation(name)));
  expect(storedKeys('.outbox.')).toHaveLength(2);

  const members = await family.api.list(`/members?portfolioId=${portfolio.id}`);
  await family.api.delete(`/members/${members.find(({ email }) => email === member.email)?.id}`);
  await store.dispatch(portfoliosApi.endpoints.getPortfolios.initiate());
  await settled();
  await waitFor(() => expect(storedKeys('.outbox.')).toEqual([]));
  expect(store.getState().session.notice).toBe(
    'You no longer have access to “Smith Family”. 2 unsent changes could not be saved.',
  );
  expect(await onServer()).toEqual([]);
});

test('queued edits outlast a licence refusal and a restart, and are sent when the licence returns', async () => {
  network.fail(
    { status: 403, code: LICENCE_ERROR_CODE, message: 'Your licence is suspended.' },
    { path: '/accounts' },
  );
  expect(await store.dispatch(write(creation('Patient')))).toEqual({ status: 'queued' });
  await waitFor(() => expect(store.getState().session.profile?.portfolio).toBeNull());
  expect(toasts()).toEqual([]);

  await launch();
  expect(selectUnsentCount(store.getState())).toBe(1);
  network.restore();
  await store.dispatch(sendEdits());
  await settled();
  expect(await onServer()).toMatchObject([{ name: 'Patient' }]);
});

test('a refusal is undone with a toast and blocks nothing, and a conflict is won with a toast', async () => {
  const shared = await addOnServer('Shared');
  const gone = await addOnServer('Gone');
  await showAccounts();
  goOffline();
  await store.dispatch(write(creation('Forbidden')));
  await store.dispatch(write(change('PUT', shared.id, { name: 'Mine', baseVersion: shared.version })));
  await store.dispatch(write(change('DELETE', gone.id)));
  await family.api.put(`/accounts/${shared.id}`, { name: 'Theirs' });
  await family.api.delete(`/accounts/${gone.id}`);

  network.restore();
  network.fail(403, { method: 'POST', times: 1 });
  await store.dispatch(probeServer());
  await settled();
  expect(shownNames()).toEqual(['Mine']);
  expect(toasts()).toEqual([
    'Account “Forbidden”: change undone. Your role does not allow this.',
    'Account was also changed elsewhere. Your change was kept.',
  ]);
});

test('a form gets its refusal by field, with no toast', async () => {
  const outcome = await store.dispatch(write(creation('Odd', 'ZZZ'), () => true));
  expect(outcome).toMatchObject({
    status: 'refused',
    error: { status: 400, fields: { currency: expect.any(String) } },
  });
  expect(shownNames()).toEqual([]);
  expect(toasts()).toEqual([]);
});

test('a saved edit never leaves the screen, even when its refetch fails and the app restarts', async () => {
  await showAccounts();
  await waitFor(() => expect(storedKeys('.cache.')).toHaveLength(1));
  network.fail(500, { method: 'GET' });
  expect(await store.dispatch(write(creation('Kept')))).toMatchObject({
    status: 'saved',
    record: { name: 'Kept' },
  });
  await waitFor(() =>
    expect(Object.values(store.getState().api.queries)).toMatchObject([{ status: 'rejected' }]),
  );
  expect(shownNames()).toEqual(['Kept']);

  await launch();
  network.restore();
  const frames = new Set([shownNames().join()]);
  store.subscribe(() => frames.add(shownNames().join()));
  void showAccounts();
  await store.dispatch(sendEdits());
  await settled();
  expect([...frames]).toEqual(['Kept']);
  expect(writesSent()).toHaveLength(1);
});

test('an edit that cannot be stored, or is past the limit, is refused and not silently lost', async () => {
  goOffline();
  device.storageFull = true;
  expect(await store.dispatch(write(creation('No room')))).toMatchObject({ error: { code: 'storage_full' } });
  expect(shownNames()).toEqual([]);

  const waiting = (position: number): QueuedEdit => ({
    ...creation('Waiting'),
    key: newId(),
    position,
    portfolioId: null,
    sent: false,
  });
  store.dispatch(editsPut(Array.from({ length: MAX_QUEUED_EDITS }, (_, position) => waiting(position))));
  expect(await store.dispatch(write(creation('One more')))).toMatchObject({ error: { code: 'queue_full' } });
  expect(toasts()).toHaveLength(2);
});

test('the cache and queue are encrypted, a damaged record costs only itself, and sign-out wipes all', async () => {
  await addOnServer('Zurich vault');
  await showAccounts();
  await waitFor(() => expect(storedKeys('.cache.')).toHaveLength(1));
  goOffline();
  await store.dispatch(write(creation('Damaged')));
  await store.dispatch(write(creation('Cayman trust')));

  const readable = [...device.storage].flatMap(([key, value]) => [
    key,
    value,
    Buffer.from(value, 'base64').toString(),
  ]);
  expect(readable.join()).not.toMatch(
    new RegExp(`Zurich|Cayman|Smith|${family.email}|${family.session.token}`),
  );

  device.storage.set(storedKeys('.outbox.')[0]!, Buffer.alloc(64).toString('base64'));
  await launch();
  expect(shownNames()).toEqual(['Cayman trust*', 'Zurich vault']);

  await store.dispatch(signOut());
  expect(storedKeys('.v1.')).toEqual([]);
  expect(device.secureStore.size).toBe(0);
  expect(shownNames()).toEqual([]);
});

test('a forced sign-out keeps the queue for that user alone', async () => {
  const other = await createFamily();
  for (const user of [family, other]) await user.api.put('/me/password', { password: PASSWORD });
  await showAccounts();
  network.fail(401);
  expect(await store.dispatch(write(creation('Patient')))).toEqual({ status: 'queued' });
  await waitFor(() => expect(storedKeys('.v1.')).toEqual([expect.stringContaining('.outbox.')]));
  expect(store.getState().session).toMatchObject({
    profile: null,
    notice: 'Your session has ended. Sign in again.',
  });
  expect(network.requests.filter((line) => line === 'POST /auth/refresh')).toHaveLength(1);
  network.restore();

  await store.dispatch(signIn(network.url, { email: other.email, password: PASSWORD }));
  await store.dispatch(sendEdits());
  expect(shownNames()).toEqual([]);
  await store.dispatch(signOut());
  expect(writesSent()).toHaveLength(1);

  await store.dispatch(signIn(network.url, { email: family.email, password: PASSWORD }));
  await store.dispatch(sendEdits());
  expect(await onServer()).toMatchObject([{ name: 'Patient' }]);
  await settled();
});

test('requests that meet a 401 share one refresh, and a lost refresh answer signs nobody out', async () => {
  network.fail(401, { path: '/accounts', times: 3 });
  const answers = await Promise.all(['a', 'b', 'c'].map(showAccounts));
  expect(answers.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
  expect(network.requests.filter((line) => line === 'POST /auth/refresh')).toHaveLength(1);
  expect((await readTokens())?.token).not.toBe(family.session.token);

  network.fail(401, { path: '/accounts', times: 2 });
  network.fail('lost-answer', { path: '/auth/refresh', times: 1 });
  expect((await showAccounts('d')).error).toMatchObject({ status: 0 });
  expect((await showAccounts('e')).status).toBe('fulfilled');
  await settled();
});

test('tokens that outlive a reinstall do not sign anyone in', async () => {
  device.storage.clear();
  await launch();
  expect(store.getState().session.profile).toBeNull();
  expect(await readTokens()).toBeNull();
});

test('the cache keeps what is on screen, then the newest, within its limits', () => {
  const answer = (cacheKey: string, fulfilledTimeStamp: number, bytes = 10) =>
    ({ cacheKey, entry: { fulfilledTimeStamp, data: { text: 'é'.repeat(bytes / 2) } } }) as CachedAnswer;
  const choose = (answers: CachedAnswer[]) =>
    Object.values(chooseAnswers(answers, ({ cacheKey }) => cacheKey.startsWith('shown'))).map((list) =>
      list.map(({ cacheKey }) => cacheKey),
    );

  const large = 1_200_000;
  expect(
    choose([
      answer('old', 2, large),
      answer('shown', 1, large),
      answer('new', 3, large),
      answer('shown, huge', 4, MAX_ANSWER_BYTES),
    ]),
  ).toEqual([['shown', 'new'], ['old']]);
  expect(choose(Array.from({ length: MAX_ANSWERS + 1 }, (_, time) => answer(`${time}`, time)))[1]).toEqual([
    '0',
  ]);
});
