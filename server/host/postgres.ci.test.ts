// Two instances on one PostgreSQL, which starts with data moved from the embedded database.
import { join } from 'node:path';
import { readFileSync } from 'node:fs';
import { utcDay } from '@family-office/core/calendar/days';
import pg from 'pg';
import { afterAll, expect, test, vi } from 'vitest';
import { POOL_SIZE } from '@/db/postgres';
import { expiryJob } from '@/lib/auth/expiry';
import { startBank } from '@/lib/links/testing/bank';
import { checking, entry } from '@/lib/links/testing/stories';
import { PATIENTLY, runCommand, scratchFolder, startServer } from '@/testing/builtServer';
import type { Client } from '@/testing/client';
import { portfolioState } from '@/testing/portfolioState';
import { startPostgres } from '@/testing/postgresCluster';

const EMAIL = 'owner@example.com';
const WATCHING_A_LEASE = `select from pg_stat_activity where query like 'select "lease_expires_at" from%'`;
const bank = await startBank();
const scratch = scratchFolder();
const postgres = await startPostgres();
const inspector = new pg.Pool({ connectionString: postgres.url }).on('error', () => {});
afterAll(() => inspector.end());

const embeddedSettings = { DATA_DIR: join(scratch, 'data') };
const embedded = await startServer(embeddedSettings);
const token = await embedded.signIn(EMAIL);
const sample = await embedded.withToken(token).create('/portfolios/sample');
const asOf = sample.createdAt.slice(0, 10);
const stateBeforeMove = await portfolioState(embedded.withToken(token), sample.id, asOf);
await embedded.stop('SIGTERM');

const SECRET_KEY = readFileSync(join(embeddedSettings.DATA_DIR, 'secret.key'), 'utf8');
const settings = {
  DATA_DIR: join(scratch, 'instances'),
  DATABASE_URL: postgres.url,
  SECRET_KEY,
  AGGREGATOR_URL: bank.url,
};
// Together, so that both try to migrate the empty database.
const [first, second] = await Promise.all([startServer(settings), startServer(settings)]);
const [here, there] = [first.withToken(token), second.withToken(token)];

test('a backup moves the embedded database to PostgreSQL', async () => {
  const file = join(scratch, 'move.backup');
  await runCommand(['backup', file], embeddedSettings);
  expect((await runCommand(['restore', file], settings)).output).toBe(`Restored ${file}.`);
  expect(await portfolioState(here, sample.id, asOf)).toEqual(stateBeforeMove);
  expect((await runCommand(['restore', file], settings)).output).toContain('already has users');
  expect((await runCommand(['backup', `${file}2`], settings)).succeeded).toBe(true);
});

test("a write through one instance shows in the other's next report, and a repeat there does nothing", async () => {
  const { id: portfolioId } = await here.create('/portfolios', { name: 'Shared', baseCurrency: 'USD' });
  const { id: accountId } = await here.create('/accounts', { portfolioId, name: 'Bank', currency: 'USD' });
  const holding = { accountId, name: 'Cash', assetClass: 'cash', currency: 'USD' };
  const [one, other] = await Promise.all(
    [here, there].map((client) => client.create('/holdings', holding, { idempotencyKey: 'key' })),
  );
  expect(other).toEqual(one);

  for (const [day, writer, reader] of [
    [1, here, there],
    [2, there, here],
    [3, here, there],
  ] as const) {
    await writer.create('/valuations', {
      holdingId: one.id,
      asOf: `2024-01-0${day}`,
      marketValue: `${day}00.00`,
    });
    expect((await reader.read('/reports/net_worth', { portfolioId })).periods[11].total.value).toBe(
      `${day}00.00`,
    );
  }
});

test('writers that wait for one portfolio leave the connections to everyone else', async () => {
  const { id } = await here.create('/portfolios', { name: 'Importing', baseCurrency: 'USD' });
  const longImport = await inspector.connect();
  await longImport.query('begin');
  await longImport.query('select from portfolios where id = $1 for no key update', [id]);
  const waiting = Array.from({ length: 2 * POOL_SIZE }, (_, number) =>
    here.post('/accounts', { portfolioId: id, name: `Account ${number}`, currency: 'USD' }),
  );
  try {
    await vi.waitUntil(
      async () => (await inspector.query('select from pg_locks where not granted')).rowCount,
      PATIENTLY,
    );
    for (let turn = 0; turn < POOL_SIZE; turn++) {
      expect((await here.get('/accounts', { portfolioId: id })).status).toBe(200);
      expect((await here.put(`/portfolios/${sample.id}`, { name: `Turn ${turn}` })).status).toBe(200);
    }
  } finally {
    await longImport.query('commit');
    longImport.release();
  }
  for (const { status } of await Promise.all(waiting)) expect(status).toBe(201);
});

test('a link syncs in one instance at a time, and another takes over from one that is killed', async () => {
  const { id: portfolioId } = await here.create('/portfolios', { name: 'Linked', baseCurrency: 'USD' });
  const customer = bank.customer([checking('100')]);
  const { sessionId } = await here.create('/links/session', { portfolioId });
  const { link } = await here.create('/links/complete', { sessionId, setupToken: customer.token() });
  const sync = (client: Client) => client.create(`/links/${link.id}/sync`);
  const held: (() => void)[] = [];
  customer.intercept = () => new Promise((answer) => held.push(answer));
  customer.accounts = [checking('75', entry(utcDay(new Date()), '-25', 'Shop'))];

  const doomed = await startServer(settings);
  const interrupted = sync(doomed.withToken(token)).catch(() => 'killed');
  await vi.waitUntil(() => held.length > 0, PATIENTLY);
  const waiting = [sync(here), sync(there)];
  await vi.waitUntil(async () => (await inspector.query(WATCHING_A_LEASE)).rowCount! >= 2, PATIENTLY);
  expect(held).toHaveLength(1);

  await doomed.stop('SIGKILL');
  expect(await interrupted).toBe('killed');
  // In place of waiting for the lease to run out.
  await inspector.query(`update links set lease_expires_at = now() - interval '1 second'`);
  await vi.waitUntil(() => held.length > 1, PATIENTLY);
  customer.intercept = undefined;
  for (const answer of held) answer();
  for (const result of await Promise.all(waiting)) expect(result.link.status).toBe('ok');
  expect((await there.read('/transactions', { portfolioId })).items).toMatchObject([{ amount: '25.00' }]);
  expect((await there.read('/reports/cash', { portfolioId })).periods[11].total.value).toBe('75.00');
});

test('a database error, which quotes its values, reaches neither the caller nor the log', async () => {
  await inspector.query(`
    create function refuse() returns trigger language plpgsql as $$begin raise 'Not %', new.rate; end$$;
    create trigger refuse before insert on fx_rates for each row execute function refuse()`);
  const rate = { portfolioId: sample.id, date: '2020-01-01', base: 'EUR', quote: 'JPY', rate: '7654321' };
  const reply = await here.post('/fx-rates', rate);
  await inspector.query('drop function refuse cascade');
  expect(reply.status).toBe(500);
  await vi.waitUntil(() => first.output().includes('P0001'), PATIENTLY);
  expect(first.output() + JSON.stringify(reply.body)).not.toMatch(new RegExp(`${rate.rate}|${token}`));
});

test('the instances share rate limits and licences', async () => {
  const guess = async (turn: number) =>
    (await (turn % 2 ? here : there).post('/auth/sign-in', { email: EMAIL, password: 'guess' })).status;
  for (let turn = 0; turn < 10; turn++) await guess(turn);
  expect([await guess(0), await guess(1)]).toEqual([429, 429]);

  await runCommand(['licence', EMAIL, '--suspend'], settings);
  for (const client of [here, there]) expect((await client.get('/portfolios')).status).toBe(403);
  await runCommand(['licence', EMAIL, '--activate'], settings);
});

test('a job runs once', async () => {
  await inspector.query(`
    create table job_runs (at timestamptz);
    create function count_run() returns trigger language plpgsql as 'begin insert into job_runs values (now()); return null; end';
    create trigger count_run after delete on rate_limits execute function count_run()`);
  await inspector.query('insert into pgboss.job (name) select $1 from generate_series(1, 4)', [
    expiryJob.name,
  ]);

  // Any that the clock has added are counted too.
  const tally = async () =>
    (
      await inspector.query(
        `select count(*)::int as jobs, count(*) filter (where state = 'completed')::int as done,
      (select count(*)::int from job_runs) as runs,
      count(*) filter (where completed_on < (select min(at) from job_runs))::int as earlier from pgboss.job where name = $1`,
        [expiryJob.name],
      )
    ).rows[0];
  const { jobs, runs, earlier } = await vi.waitUntil(async () => {
    const counts = await tally();
    return counts.done === counts.jobs && counts;
  }, PATIENTLY);
  expect(runs).toBe(jobs - earlier);
});

test('while PostgreSQL is down every request gets 503, and afterwards all is as it was', async () => {
  const rename = () => here.put(`/portfolios/${sample.id}`, { name: 'Renamed' });
  const inFlight = Array.from({ length: 30 }, rename);
  await Promise.race(inFlight);
  postgres.crash();
  for (const { status } of await Promise.all(inFlight)) expect([200, 503]).toContain(status);

  const refusals = [
    await rename(),
    await there.get('/health'),
    await there.get('/home', { portfolioId: sample.id }),
    await here.post('/auth/code', { email: EMAIL }),
  ];
  for (const reply of refusals)
    expect(reply).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });

  postgres.start();
  for (const { status } of await Promise.all(Array.from({ length: 30 }, rename))) expect(status).toBe(200);
  expect(await portfolioState(there, sample.id, asOf)).toEqual(stateBeforeMove);
  expect(await Promise.all([first.stop('SIGTERM'), second.stop('SIGTERM')])).toEqual([0, 0]);
});
