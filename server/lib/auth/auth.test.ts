import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { users } from '@/db/schema/identity';
import { idempotencyKeys, sessions, signInCodes } from '@/db/schema/sessions';
import { createMailer } from '@/lib/mail/mailer';
import { startApi } from '@/testing/api';
import { expiryJob } from './expiry';

const api = await startApi({ LOG_LEVEL: 'silent' });
const { anonymous } = api;
const PASSWORD = 'correct horse battery';
const MINUTES_A_DAY = 24 * 60;

function passMinutes(minutes: number): void {
  vi.setSystemTime(Date.now() + minutes * 60_000);
}
afterEach(() => {
  vi.useRealTimers();
  api.runtime.settings.SIGN_UP = 'open';
});

async function requestCode(email: string): Promise<string> {
  await anonymous.create('/auth/code', { email });
  return /\d{6}$/.exec(api.mail.at(-1)!.consoleLine)![0];
}
const signIn = (body: object) => anonymous.post('/auth/sign-in', body);
const refresh = (refreshToken: string) => anonymous.post('/auth/refresh', { refreshToken });
const newSession = async (email: string) => (await signIn({ email, code: await requestCode(email) })).body;
const statusOfToken = async (token: string) => (await api.withToken(token).get('/me')).status;
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

describe('codes', () => {
  test('the first sign-in creates the user, in the time zone of the device', async () => {
    expect(await anonymous.post('/auth/code', { email: ' Ada@Example.com ' })).toMatchObject({
      status: 204,
      body: '',
    });
    const code = /^Sign-in code for ada@example.com: (\d{6})$/.exec(api.mail.at(-1)!.consoleLine)![1];
    const { status, body } = await signIn({ email: 'ADA@example.com', code, timezone: 'Asia/Tokyo' });

    expect(status).toBe(200);
    expect(body.user).toMatchObject({
      email: 'ada@example.com',
      timezone: 'Asia/Tokyo',
      licence: { status: 'active', expiresOn: null },
    });
    const again = await signIn({
      email: 'ada@example.com',
      code: await requestCode('ada@example.com'),
      timezone: 'Mars',
    });
    expect(again.body.user).toEqual(body.user);
  });

  test('a code works once, even when sent twice at the same moment, and only for its address', async () => {
    const email = 'once@example.com';
    const code = await requestCode(email);
    expect((await signIn({ email: 'other@example.com', code })).status).toBe(401);
    const replies = await Promise.all([signIn({ email, code }), signIn({ email, code })]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code answers %i', async (wrongTries, status) => {
    const email = `tries${wrongTries}@example.com`;
    const code = await requestCode(email);
    for (let tried = 0; tried < wrongTries; tried++) await signIn({ email, code: otherThan(code) });
    expect((await signIn({ email, code })).status).toBe(status);
  });

  test('a code expires after ten minutes', async () => {
    const code = await requestCode('late@example.com');
    passMinutes(10);
    expect((await signIn({ email: 'late@example.com', code })).status).toBe(401);
  });

  test('asking again and again is refused for a while', async () => {
    const ask = () => anonymous.post('/auth/code', { email: 'eager@example.com' });
    for (let asked = 0; asked < 10; asked++) await ask();
    const refusal = await ask();
    expect(refusal.status).toBe(429);
    expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
    passMinutes(16);
    expect((await ask()).status).toBe(204);
  });

  test('one network address cannot work through a list of people', async () => {
    const ask = (person: number) =>
      anonymous.post(
        '/auth/code',
        { email: `${person}@example.com` },
        { headers: { 'x-client-address': 'one office' } },
      );
    for (let person = 0; person < 300; person++) await ask(person);
    expect((await ask(300)).status).toBe(429);
  });

  test('with invited sign-up a stranger gets the same answer as anyone, but no mail', async () => {
    const { owner, portfolioId } = await api.family();
    await owner.create('/members', { portfolioId, email: 'heir@example.com', role: 'viewer' });
    const earlierCode = await requestCode('early@example.com');
    api.runtime.settings.SIGN_UP = 'invited';
    api.mail.length = 0;

    expect((await anonymous.post('/auth/code', { email: 'stranger@example.com' })).status).toBe(204);
    expect(api.mail).toEqual([]);
    expect((await signIn({ email: 'early@example.com', code: earlierCode })).status).toBe(401);
    expect((await newSession('heir@example.com')).user.email).toBe('heir@example.com');
    expect((await newSession(owner.user.email)).user.id).toBe(owner.user.id);
  });
});

describe('passwords', () => {
  test('a fresh sign-in by code may set one, which ends the other sessions', async () => {
    const email = 'fresh@example.com';
    const [phone, laptop] = [await newSession(email), await newSession(email)];
    expect(
      (await api.withToken(phone.token).put('/me/password', { password: 'short' })).body.error.fields,
    ).toHaveProperty('password');
    expect((await api.withToken(phone.token).put('/me/password', { password: PASSWORD })).status).toBe(204);

    expect(await statusOfToken(phone.token)).toBe(200);
    expect(await statusOfToken(laptop.token)).toBe(401);
    expect((await refresh(laptop.refreshToken)).status).toBe(401);
    expect((await signIn({ email, password: PASSWORD })).body.user.hasPassword).toBe(true);
  });

  test('otherwise a change needs the old password', async () => {
    const byCode = await api.signIn();
    await byCode.put('/me/password', { password: PASSWORD });
    const byPassword = api.withToken(
      (await signIn({ email: byCode.user.email, password: PASSWORD })).body.token,
    );
    const change = { password: 'another long one' };

    expect((await byPassword.put('/me/password', change)).status).toBe(403);
    passMinutes(16);
    expect((await byCode.put('/me/password', change)).status).toBe(403);
    expect((await byCode.put('/me/password', { ...change, currentPassword: 'a guess' })).status).toBe(403);
    expect((await byCode.put('/me/password', { ...change, currentPassword: PASSWORD })).status).toBe(204);
    expect((await signIn({ email: byCode.user.email, password: PASSWORD })).status).toBe(401);
  });

  test('guesses get the same answers whether or not the user exists, and are limited', async () => {
    const { user, put } = await api.signIn();
    await put('/me/password', { password: PASSWORD });
    const guess = async (email: string) => {
      const { status, body } = await signIn({ email, password: 'a guess' });
      return { status, body };
    };
    for (let tried = 0; tried < 11; tried++) {
      const [known, unknown] = await Promise.all([guess(user.email), guess('nobody@example.com')]);
      expect(known).toEqual(unknown);
      expect(known.status).toBe(tried < 10 ? 401 : 429);
    }
    expect((await signIn({ email: user.email, password: PASSWORD })).status).toBe(429);
    expect((await newSession(user.email)).user.id).toBe(user.id);
  });
});

describe('sessions', () => {
  test('refresh rotates both tokens, and a lost answer can be asked for again', async () => {
    const first = await newSession('rotate@example.com');
    passMinutes(61);
    expect(await statusOfToken(first.token)).toBe(401);

    const lost = await refresh(first.refreshToken);
    const second = (await refresh(first.refreshToken)).body;
    expect(second).toEqual(lost.body);
    expect(new Set([first.token, first.refreshToken, second.token, second.refreshToken]).size).toBe(4);

    expect(await statusOfToken(second.token)).toBe(200);
    expect((await refresh(first.refreshToken)).status).toBe(401);
    expect((await refresh(second.refreshToken)).status).toBe(200);
    expect(await statusOfToken(second.token)).toBe(401);
  });

  test('either token signs out', async () => {
    const [first, second] = [await newSession('out@example.com'), await newSession('out@example.com')];
    expect((await api.withToken(first.token).post('/auth/sign-out')).status).toBe(204);
    expect((await refresh(first.refreshToken)).status).toBe(401);
    expect(await statusOfToken(second.token)).toBe(200);
    await anonymous.post('/auth/sign-out', { refreshToken: second.refreshToken });
    expect(await statusOfToken(second.token)).toBe(401);
  });

  test('no token, code or password is stored as it is', async () => {
    const { token, refreshToken } = await newSession('stored@example.com');
    await api.withToken(token).put('/me/password', { password: PASSWORD }, { idempotencyKey: 'key' });
    const code = await requestCode('stored@example.com');
    const tables = [users, sessions, signInCodes, idempotencyKeys];
    const stored = JSON.stringify(await Promise.all(tables.map((table) => api.db.select().from(table))));

    for (const secret of [token, refreshToken, PASSWORD, `"${code}"`]) expect(stored).not.toContain(secret);
    expect(stored).toContain('$argon2id$');
  });

  test('a session ends after 90 days unused, and is then deleted', async () => {
    const { refreshToken } = await newSession('idle@example.com');
    await expiryJob.run({});
    passMinutes(89 * MINUTES_A_DAY);
    const renewed = (await refresh(refreshToken)).body;
    passMinutes(91 * MINUTES_A_DAY);
    expect((await refresh(renewed.refreshToken)).status).toBe(401);
    await expiryJob.run({});
    for (const table of [sessions, signInCodes, idempotencyKeys]) expect(await api.db.$count(table)).toBe(0);
  });
});

test('mail goes through a real SMTP server, and a failure to send a code is reported', async () => {
  const received: { to: string[]; raw: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: 'office' }) : done(new Error('No')),
    onData: async (stream, { envelope }, done) => {
      received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { mailer, settings } = api.runtime;
  onTestFinished(() => {
    api.runtime.mailer = mailer;
    smtp.close();
  });
  const mailWithPassword = (password: string) => {
    const SMTP_URL = `smtp://office:${password}@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
    api.runtime.mailer = createMailer({ ...settings, SMTP_URL, MAIL_FROM: 'Office <office@example.com>' });
  };

  mailWithPassword('p%40ss');
  await anonymous.create('/auth/code', { email: 'post@example.com' });
  const code = /code is (\d{6})/.exec(received[0]!.raw)![1];
  const owner = api.withToken((await signIn({ email: 'post@example.com', code })).body.token);
  const { id } = await owner.create('/portfolios', {
    name: 'A\r\nBcc: copy@example.com',
    baseCurrency: 'USD',
  });
  await owner.create('/members', { portfolioId: id, email: 'guest@example.com', role: 'viewer' });
  expect(received.map(({ to }) => to)).toEqual([['post@example.com'], ['guest@example.com']]);
  expect(received[1]!.raw.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);

  mailWithPassword('wrong');
  expect((await anonymous.post('/auth/code', { email: 'post@example.com' })).status).toBe(503);
  expect(
    (await owner.post('/members', { portfolioId: id, email: 'next@example.com', role: 'viewer' })).status,
  ).toBe(201);
});
