import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { changeLicence } from '@/lib/licence/change';
import { startApi, type TestUser } from '@/testing/api';

const api = await startApi();
afterEach(() => vi.useRealTimers());

const itemsAt = async (user: TestUser, path: string, portfolioId?: string) =>
  (await user.read(path, { portfolioId })).items;

async function memberPath(owner: TestUser, portfolioId: string, { user }: TestUser): Promise<string> {
  const members = await itemsAt(owner, '/members', portfolioId);
  return `/members/${members.find(({ userId }: { userId: string }) => userId === user.id).id}`;
}

describe('the signed-in user', () => {
  test('changes settings, but not what is read-only', async () => {
    const { user, put } = await api.signIn();
    const settings = {
      displayName: 'Ada',
      lockTimeoutMin: 15,
      stealthDefault: true,
      biometricEnabled: true,
      timezone: 'Europe/Zurich',
    };
    const readOnly = {
      id: randomUUID(),
      authId: 'x',
      email: 'x@example.com',
      licence: { status: 'suspended' },
    };

    expect((await put('/me', { ...settings, ...readOnly, baseVersion: 1 })).body).toEqual({
      ...user,
      ...settings,
      version: 2,
      conflict: false,
    });
    expect((await put('/me', { displayName: 'A', baseVersion: 1 })).body).toMatchObject({
      displayName: 'A',
      lockTimeoutMin: 15,
      conflict: true,
    });
    const refusal = await put('/me', { lockTimeoutMin: 2, timezone: 'Mars/Olympus' });
    expect(Object.keys(refusal.body.error.fields).sort()).toEqual(['lockTimeoutMin', 'timezone']);
  });
});

describe('portfolios', () => {
  test('are created, listed in pages with the role, and renamed', async () => {
    const { create, post, put, read } = await api.signIn();
    const id = randomUUID();
    await create('/portfolios', { id, name: 'b', baseCurrency: 'chf' });
    await create('/portfolios', { name: 'C', baseCurrency: 'USD' });
    expect((await post('/portfolios', { id, name: 'Twin', baseCurrency: 'USD' })).status).toBe(409);
    const refusal = await post('/portfolios', { name: 'x'.repeat(61), baseCurrency: 'ABC' });
    expect(Object.keys(refusal.body.error.fields).sort()).toEqual(['baseCurrency', 'name']);

    const first = await read('/portfolios', { limit: 1 });
    expect(first.items).toMatchObject([{ id, name: 'b', baseCurrency: 'CHF', role: 'owner' }]);
    expect(await read('/portfolios', { cursor: first.nextCursor })).toMatchObject({
      items: [{ name: 'C' }],
      nextCursor: null,
    });
    expect((await put(`/portfolios/${id}`, { name: 'D' })).body).toMatchObject({ name: 'D', version: 2 });
  });
});

describe('Idempotency-Key', () => {
  const key = { idempotencyKey: 'same' };

  test('a repeat returns the first answer and does nothing, even at the same moment', async () => {
    const { owner, portfolioId } = await api.family();
    const invite = () =>
      owner.post('/members', { portfolioId, email: 'once@example.com', role: 'viewer' }, key);
    const [first, second] = await Promise.all([invite(), invite()]);
    expect([first.status, second.status]).toEqual([201, 201]);
    expect(second.body).toEqual(first.body);
    expect(api.mail.filter(({ to }) => to === 'once@example.com')).toHaveLength(1);
  });

  test('belongs to one user and route, and a refusal does not use it up', async () => {
    const { owner, editor, portfolioId } = await api.family();
    const account = { portfolioId, name: 'Bank', currency: 'USD' };
    expect((await owner.post('/accounts', { ...account, name: '' }, key)).status).toBe(400);
    await owner.create('/accounts', account, key);
    await editor.create('/accounts', account, key);
    await owner.create('/groupings', { portfolioId, name: 'Heirs' }, key);
    expect(await itemsAt(owner, '/accounts', portfolioId)).toHaveLength(2);
    expect(await itemsAt(owner, '/groupings', portfolioId)).toHaveLength(1);
  });

  test('repeats a delete whose record is gone, but only after the role is checked', async () => {
    const { owner, editor, portfolioId } = await api.family();
    const { id } = await editor.create('/accounts', { portfolioId, name: 'Bank', currency: 'USD' });
    const remove = async () => (await editor.delete(`/accounts/${id}`, key)).status;
    expect([await remove(), await remove()]).toEqual([204, 204]);
    expect((await editor.delete(`/accounts/${id}`)).status).toBe(404);

    const path = await memberPath(owner, portfolioId, editor);
    await owner.put(path, { role: 'viewer' });
    expect(await remove()).toBe(403);
    await owner.delete(path);
    expect(await remove()).toBe(404);
  });
});

describe('members', () => {
  test('an invitation waits for someone with no account, and gives nothing until it is accepted', async () => {
    const { owner, outsider, portfolioId } = await api.family();
    const invitation = await owner.create('/members', {
      portfolioId,
      email: 'Heir@Example.com',
      role: 'editor',
    });
    expect(api.mail.at(-1)).toMatchObject({
      to: 'heir@example.com',
      subject: 'You are invited to Smith Family',
    });
    expect(
      (await owner.post('/members', { portfolioId, email: 'heir@example.com', role: 'viewer' })).status,
    ).toBe(409);

    const heir = await api.signIn('heir@example.com');
    expect(await itemsAt(heir, '/invitations')).toEqual([
      { id: invitation.id, portfolioId, portfolioName: 'Smith Family', role: 'editor' },
    ]);
    expect(await itemsAt(heir, '/portfolios')).toEqual([]);
    expect((await outsider.post(`/members/${invitation.id}/accept`)).status).toBe(404);

    expect((await heir.post(`/members/${invitation.id}/accept`)).body).toMatchObject({
      id: portfolioId,
      role: 'editor',
    });
    expect(await itemsAt(heir, '/invitations')).toEqual([]);
    expect((await heir.post('/accounts', { portfolioId, name: 'Bank', currency: 'USD' })).status).toBe(201);
  });

  test('inviting does not show who has an account, and can be declined or withdrawn', async () => {
    const { owner, outsider, portfolioId } = await api.family();
    const invite = () =>
      owner.create('/members', { portfolioId, email: outsider.user.email, role: 'viewer' });
    const declined = await invite();
    expect(declined).toMatchObject({ userId: null, displayName: null, status: 'invited' });
    expect((await outsider.post(`/members/${declined.id}/decline`)).status).toBe(204);

    const withdrawn = await invite();
    await owner.delete(`/members/${withdrawn.id}`);
    expect((await outsider.post(`/members/${withdrawn.id}/accept`)).status).toBe(404);
    expect(await itemsAt(owner, '/members', portfolioId)).toHaveLength(3);
  });

  test('removal holds from the next request, and only a new invitation undoes it', async () => {
    const { owner, editor, portfolioId } = await api.family();
    const path = await memberPath(owner, portfolioId, editor);
    await owner.delete(path);
    expect((await editor.get('/accounts', { portfolioId })).status).toBe(404);
    expect(await itemsAt(editor, '/portfolios')).toEqual([]);
    expect((await editor.post(`${path}/accept`)).status).toBe(404);
    expect((await owner.put(path, { role: 'viewer' })).status).toBe(404);

    const { id } = await owner.create('/members', { portfolioId, email: editor.user.email, role: 'viewer' });
    expect((await editor.create(`/members/${id}/accept`)).role).toBe('viewer');
  });

  test('a portfolio always has an owner', async () => {
    const { owner, editor, portfolioId } = await api.family();
    const [ownerPath, editorPath] = [
      await memberPath(owner, portfolioId, owner),
      await memberPath(owner, portfolioId, editor),
    ];
    const invited = await owner.create('/members', {
      portfolioId,
      email: 'later@example.com',
      role: 'editor',
    });
    expect((await owner.put(ownerPath, { role: 'editor' })).status).toBe(409);
    expect((await owner.delete(ownerPath)).status).toBe(409);
    expect((await owner.put(`/members/${invited.id}`, { role: 'owner' })).status).toBe(409);

    await owner.put(editorPath, { role: 'owner' });
    const removals = await Promise.all([owner.delete(editorPath), editor.delete(ownerPath)]);
    expect(removals.map(({ status }) => status).sort()).toEqual([204, 404]);
  });
});

describe('the licence', () => {
  test('while suspended refuses portfolio requests with the reason, and loses nothing', async () => {
    const { owner, editor, portfolioId } = await api.family();
    const { email } = owner.user;
    await owner.create('/accounts', { portfolioId, name: 'Bank', currency: 'USD' });
    await changeLicence(api.db, { email, licenceSuspended: true });

    const refusal = await owner.get('/portfolios');
    expect(refusal).toMatchObject({ status: 403, body: { error: { code: 'licence_inactive' } } });
    expect(refusal.body.error.message).toContain('suspended');
    expect((await owner.read('/me')).licence).toEqual({ status: 'suspended', expiresOn: null });
    expect(await itemsAt(editor, '/accounts', portfolioId)).toHaveLength(1);

    await changeLicence(api.db, { email, licenceSuspended: false });
    expect(await itemsAt(owner, '/accounts', portfolioId)).toHaveLength(1);
  });

  test("holds through its last day, in the user's time zone", async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: Date.parse('2026-03-31T14:30:00Z') });
    const { user, get, put, read } = await api.signIn();
    await put('/me', { timezone: 'Asia/Tokyo' });
    await changeLicence(api.db, { email: user.email, licenceExpiresOn: '2026-03-31' });
    expect((await get('/portfolios')).status).toBe(200);

    vi.setSystemTime('2026-03-31T15:00:00Z');
    expect((await get('/portfolios')).body.error.message).toContain('ended on 2026-03-31');
    expect((await read('/me')).licence).toEqual({ status: 'expired', expiresOn: '2026-03-31' });
  });
});
