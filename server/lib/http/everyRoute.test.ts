// These find the routes by themselves. A route that names a new kind of record needs one in testing/everyRecord.ts.
import { randomUUID } from 'node:crypto';
import { MAX_IMPORT_BYTES } from '@family-office/core/schemas/imports';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { tablesInOrder } from '@/host/backupFormat';
import { changeLicence } from '@/lib/licence/change';
import { startApi, type TestUser } from '@/testing/api';
import type { Client } from '@/testing/client';
import { createEveryRecord, type RecordIds } from '@/testing/everyRecord';
import {
  exampleOf,
  exampleRequest,
  fieldsOf,
  sendExample,
  withField,
  type Example,
  type Hints,
  type Route,
} from '@/testing/exampleRequests';
import { JSON_BODY_LIMIT } from './input';
import { allRoutes } from './routeTable';

const api = await startApi();
const routes: Route[] = (await allRoutes())
  .map(({ method, path, handler }) => ({ ...handler.description, method, path }))
  // What deletes goes last, so that the other routes still find their records.
  .sort((first, second) => deletionRank(first) - deletionRank(second));
const portfolioRoutes = routes.filter(({ portfolio }) => portfolio);

const TELLTALE = 'ZEPHYR';
const TELLTALE_AMOUNT = '7654321.09';
const family = await api.family();
const familyIds = await createEveryRecord(family, TELLTALE, TELLTALE_AMOUNT);

const VALID_VALUES: Record<string, unknown> = {
  email: 'someone@example.com',
  currency: 'USD',
  baseCurrency: 'USD',
  base: 'EUR',
  quote: 'USD',
  password: 'long enough',
  filters: {},
  periodIndex: 11,
  sendAtLocal: '08:00',
  timezone: 'UTC',
};

function deletionRank({ method, path }: Route): number {
  return method === 'DELETE'
    ? ['/links/{id}', '/holdings/{id}', '/accounts/{id}', '/portfolios/{id}'].indexOf(path) + 2
    : 0;
}

const nameOf = ({ method, path }: Route) => `${method} ${path}`;
// Without a token, so that /auth/sign-out leaves the session for the routes after it.
const callerOf = ({ role }: Route, user: Client) => (role === 'anyone' ? api.anonymous : user);
const sourcesOf = (route: Route) => [route.portfolio ?? []].flat();
const hintsFor =
  (ids: RecordIds): Hints =>
  (name) =>
    ids[name] ?? (/^id$|Id$/.test(name) ? randomUUID() : VALID_VALUES[name]);

/** A request to the route that names records of one portfolio. */
async function exampleIn(route: Route, ids: RecordIds): Promise<Example> {
  const example = exampleRequest(route, hintsFor(ids));
  const [source] = sourcesOf(route);
  if (!source) return example;
  for (const id of Object.values(ids)) {
    const { rows } = await api.db.execute(
      sql`select 1 where (${source.portfolioOf(id)}) = ${ids.portfolioId}`,
    );
    if (rows.length > 0) return withField(example, { place: source.place, name: source.field }, id);
  }
  throw new Error(`${nameOf(route)} needs a "${source.thing}" from createEveryRecord.`);
}

async function expectEach(chosen: Route[], client: Client, status: number, code: string): Promise<void> {
  for (const route of chosen) {
    const reply = await sendExample(client, route, await exampleIn(route, familyIds));
    expect.soft([reply.status, reply.body.error?.code], nameOf(route)).toEqual([status, code]);
  }
}

async function invitedUser(accepts: boolean): Promise<TestUser & { memberId: string }> {
  const invited = await api.signIn();
  const { id } = await family.owner.create('/members', {
    portfolioId: family.portfolioId,
    email: invited.user.email,
    role: 'editor',
  });
  if (accepts) await invited.create(`/members/${id}/accept`);
  return { ...invited, memberId: id };
}

async function everyRow(): Promise<string[]> {
  const selects = (await tablesInOrder(api.db)).map(
    (table) => `select to_jsonb(r)::text as json from "${table}" r`,
  );
  return (await api.runtime.database.query<{ json: string }>(selects.join(' union all '))).rows.map(
    ({ json }) => json,
  );
}

describe('who may call each route', () => {
  test('only signing in and the description of the server need no session', async () => {
    const open = routes.filter(({ role }) => role === 'anyone').map(({ path }) => path);
    expect(open.filter((path) => !path.startsWith('/auth/')).sort()).toEqual(['/health', '/openapi.json']);

    const guarded = routes.filter(({ role }) => role !== 'anyone');
    await expectEach(guarded, api.anonymous, 401, 'unauthenticated');
    await expectEach(guarded, api.withToken('not-a-token'), 401, 'unauthenticated');
  });

  test('an outsider, someone only invited and someone removed get 404', async () => {
    const removed = await invitedUser(true);
    await family.owner.delete(`/members/${removed.memberId}`);
    for (const client of [family.outsider, await invitedUser(false), removed]) {
      await expectEach(portfolioRoutes, client, 404, 'not_found');
    }
  });

  test('a viewer can write nothing but their own views and notification settings', async () => {
    const writes = portfolioRoutes.filter(
      ({ method, path }) => method !== 'GET' && !/^\/(views|notification-prefs)/.test(path),
    );
    await expectEach(writes, family.viewer, 403, 'forbidden');
  });

  test('an editor cannot manage the members or the portfolio itself', async () => {
    const managing = portfolioRoutes.filter(
      ({ method, path }) =>
        path.startsWith('/members') || (path.startsWith('/portfolios') && method !== 'GET'),
    );
    await expectEach(managing, family.editor, 403, 'forbidden');
  });

  test('without a licence only /me is left', async () => {
    const suspended = await invitedUser(true);
    await changeLicence(api.db, { email: suspended.user.email, licenceSuspended: true });
    const needed = routes.filter(({ role, path }) => role !== 'anyone' && !/^\/me(\/|$)/.test(path));
    await expectEach(needed, suspended, 403, 'licence_inactive');
  });

  test("no field can read, change or refer to another portfolio's record", async () => {
    const neighbour = await api.family();
    const ownIds = await createEveryRecord(neighbour, 'OWN', '1.00');
    const foreignIds = Object.values(familyIds);
    const touchingFamily = async () =>
      (await everyRow()).filter((row) => foreignIds.some((id) => row.includes(id))).sort();
    const before = await touchingFamily();

    for (const route of routes.filter(({ role }) => role !== 'anyone')) {
      const example = await exampleIn(route, ownIds);
      for (const field of fieldsOf(route).filter(({ shape }) => JSON.stringify(shape).includes('"uuid"'))) {
        // Neither is a reference: a new record may take any free id, and a filter's unknown id matches nothing.
        if (field.place === 'body' && (field.name === 'id' || field.name === 'filters')) continue;
        const candidates =
          field.name in familyIds || field.shape.type !== 'string'
            ? [familyIds]
            : foreignIds.map((id) => ({ [field.name]: id }));
        for (const ids of candidates) {
          const foreign = exampleOf(field.name, field.shape, hintsFor(ids));
          const reply = await sendExample(neighbour.owner, route, withField(example, field, foreign));
          expect.soft(reply.status, `${nameOf(route)} ${field.name}`).toBeLessThan(500);
          expect
            .soft(JSON.stringify(reply.body), `${nameOf(route)} ${field.name}`)
            .not.toMatch(new RegExp(`${TELLTALE}|${TELLTALE_AMOUNT}`, 'i'));
        }
      }
      if (route.method !== 'GET') expect(await touchingFamily(), nameOf(route)).toEqual(before);
    }
  });
});

describe('bad input', () => {
  const nested = (depth: number) => '{"a":['.repeat(depth) + ']}'.repeat(depth);

  test('a malformed, deeply nested or oversized body is refused', async () => {
    const malformed = [
      '{',
      'null',
      '[]',
      '"text"',
      '{"name":"\\u0000"}',
      '{"name":"\\ud800"}',
      nested(50_000),
      new Uint8Array([0x22, 0xff, 0x22]),
    ];
    for (const route of routes.filter(({ body, rawBody }) => body || rawBody)) {
      const example = await exampleIn(route, familyIds);
      const statusFor = async (body: string | Uint8Array) =>
        (await sendExample(callerOf(route, family.owner), route, example, body)).status;
      for (const body of malformed)
        expect.soft(await statusFor(body), `${nameOf(route)} ${body.slice(0, 20)}`).toBe(400);
      expect
        .soft(
          await statusFor(new Uint8Array((route.rawBody ? MAX_IMPORT_BYTES : JSON_BODY_LIMIT) + 1)),
          nameOf(route),
        )
        .toBe(413);
    }
  });

  test('no value in any field is a fault in the server', async () => {
    const texts = [
      '',
      'a\0b',
      `'"; --%_\\`,
      '9'.repeat(400),
      '1e999',
      '-1',
      '0000-00-00',
      '9999-12-31',
      '__proto__',
      nested(2000),
      btoa('["\\u0000",{}]'),
    ];
    const values = [...texts.slice(0, -2), null, 2 ** 31, 1e308, -0.001, [[]], { toString: 1 }];
    const { owner, ...rest } = await api.family();
    const ids = await createEveryRecord({ owner, ...rest }, 'OWN', '1.00');

    for (const route of routes) {
      const example = await exampleIn(route, ids);
      for (const field of fieldsOf(route)) {
        for (const value of field.place === 'body' ? values : texts) {
          const reply = await sendExample(callerOf(route, owner), route, withField(example, field, value));
          expect
            .soft(reply.status, `${nameOf(route)} ${field.name}=${JSON.stringify(value).slice(0, 30)}`)
            .toBeLessThan(500);
        }
      }
      const reply = await sendExample(callerOf(route, owner), route, example);
      expect.soft(reply.status, nameOf(route)).toBeLessThan(500);
    }
    expect(await owner.read('/me')).toMatchObject({ id: owner.user.id });
  });
});

test('/openapi.json describes every route', async () => {
  const { paths } = await api.anonymous.read('/openapi.json');
  for (const route of routes)
    expect(paths[route.path][route.method.toLowerCase()].summary).toBe(route.summary);
  expect(paths['/portfolios'].post.requestBody.content['application/json'].schema.required).toEqual([
    'name',
    'baseCurrency',
  ]);
});
