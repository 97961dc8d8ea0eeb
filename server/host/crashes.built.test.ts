// One server on one data folder, killed three times, and then backed up with all that it has been through.
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, utcDay } from '@family-office/core/calendar/days';
import { describe, expect, test, vi } from 'vitest';
import { BANK_PASSWORD, startBank } from '@/lib/links/testing/bank';
import { PATIENTLY, runCommand, scratchFolder, startServer } from '@/testing/builtServer';
import { portfolioState } from '@/testing/portfolioState';

const AMOUNT = '7654321.09';
const scratch = scratchFolder();
const bank = await startBank();
const settings = {
  DATA_DIR: join(scratch, 'data'),
  AGGREGATOR_URL: bank.url,
  AGGREGATOR_DAILY_REQUESTS: '1000',
};
let server = await startServer(settings);
let earlierOutput = '';
let linkId = '';
const token = await server.signIn('owner@example.com');
const owner = () => server.withToken(token);

async function crashAndRestart(): Promise<void> {
  await server.stop('SIGKILL');
  earlierOutput += server.output();
  server = await startServer(settings);
}

/** Asks without a pause, so that it is answered between two steps of the work. */
async function crashWhen(work: Promise<unknown>, isPartWay: () => Promise<boolean>): Promise<void> {
  let hasEnded = false;
  void Promise.allSettled([work]).then(() => (hasEnded = true));
  while (!hasEnded && !(await isPartWay()));
  await crashAndRestart();
}

const newPortfolio = async (): Promise<string> =>
  (await owner().create('/portfolios', { name: 'Smith Family', baseCurrency: 'USD' })).id;
const rowsExported = async (kind: string, portfolioId: string): Promise<number> =>
  (await owner().read(`/exports/${kind}`, { portfolioId })).trim().split('\n').length - 1;

describe('kill -9', () => {
  test('during writes loses nothing acknowledged, and repeating them all doubles nothing', async () => {
    const portfolioId = await newPortfolio();
    const account = await owner().create('/accounts', { portfolioId, name: 'Bank', currency: 'USD' });
    // Money from outside makes each of these two rows, so a half-done write would show.
    const buy = (key: string) =>
      owner().create(
        '/transactions',
        {
          accountId: account.id,
          date: '2024-01-15',
          kind: 'buy',
          amount: AMOUNT,
          note: key,
          counterpart: { type: 'outside' },
        },
        { idempotencyKey: key },
      );
    const stored = async (): Promise<{ id: string; kind: string }[]> =>
      (await owner().read('/transactions', { portfolioId, limit: 500 })).items;

    const sent: string[] = [];
    const acknowledged: string[] = [];
    async function keepWriting(): Promise<void> {
      for (;;) {
        sent.push(randomUUID());
        acknowledged.push((await buy(sent.at(-1)!)).id);
        if (acknowledged.length === 20) await server.stop('SIGKILL');
      }
    }
    await Promise.allSettled([keepWriting(), keepWriting(), keepWriting()]);
    await crashAndRestart();

    const survivors = await stored();
    expect(acknowledged.length).toBeGreaterThanOrEqual(20);
    expect(survivors.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
    expect(survivors).toHaveLength(2 * survivors.filter(({ kind }) => kind === 'buy').length);
    for (const key of sent) await buy(key);
    expect(await stored()).toHaveLength(2 * sent.length);
  });

  test('during an import leaves all of it or none', async () => {
    const portfolioId = await newPortfolio();
    const ROWS = 20_000;
    const lines = Array.from(
      { length: ROWS },
      (_, row) => `Bank,Fund ${row % 20},${addDays('2020-01-01', Math.floor(row / 20))},${AMOUNT}`,
    );
    const query = { portfolioId, progressId: randomUUID() };
    const upload = () =>
      owner().create('/imports/valuations', ['account,holding,date,value', ...lines].join('\n'), {
        query,
        idempotencyKey: 'import',
      });

    await crashWhen(upload(), async () => {
      const { stage, done } = (await owner().get(`/imports/progress/${query.progressId}`)).body;
      return stage === 'saving' && done > 100;
    });
    const accounts = (await owner().read('/accounts', { portfolioId })).items;
    expect(await rowsExported('valuations', portfolioId)).toBe(accounts.length * ROWS);

    expect((await upload()).created).toBe(ROWS);
    expect((await owner().read('/reports/net_worth', { portfolioId })).periods[11].total.value).toBe(
      '153086421.80',
    );
  });

  test('during a first sync keeps the link, is finished by the next start, and doubles nothing', async () => {
    const portfolioId = await newPortfolio();
    const [ACCOUNTS, ENTRIES] = [10, 200];
    const entries = Array.from({ length: ENTRIES }, (_, entry) => ({
      day: addDays(utcDay(new Date()), -2 - entry),
      amount: '-1.25',
      description: `Shop ${entry}`,
    }));
    const customer = bank.customer(
      Array.from({ length: ACCOUNTS }, (_, account) => ({
        name: `Checking ${account}`,
        balance: AMOUNT,
        entries,
      })),
    );
    const { sessionId } = await owner().create('/links/session', { portfolioId });

    await crashWhen(
      owner().post('/links/complete', { sessionId, setupToken: customer.token() }),
      async () => {
        const { progress } = await owner().read(`/links/session/${sessionId}`);
        return progress?.step === 'importing' && progress.done > 0;
      },
    );
    expect(await rowsExported('transactions', portfolioId)).toBe(ACCOUNTS * ENTRIES);

    linkId = (await owner().read('/links', { portfolioId })).items[0].id;
    expect((await owner().create(`/links/${linkId}/sync`)).link.status).toBe('ok');
    expect(await rowsExported('transactions', portfolioId)).toBe(ACCOUNTS * ENTRIES);
    expect((await owner().read('/reports/net_worth', { portfolioId })).periods[11].total.value).toBe(
      '76543210.90',
    );
  });
});

test('a backup of the running server restores to the same figures and links, whole or not at all', async () => {
  const { id, createdAt } = await owner().create('/portfolios/sample');
  const asOf = createdAt.slice(0, 10);
  const file = join(scratch, 'office.backup');
  expect((await runCommand(['backup', file], settings)).output).toBe(`Backed up to ${file}.`);
  await vi.waitUntil(
    () => readdirSync(join(settings.DATA_DIR, 'backups-in-progress')).length === 0,
    PATIENTLY,
  );
  expect(statSync(file).mode & 0o077).toBe(0);
  expect((await runCommand(['backup', file], settings)).output).toContain('already exists');
  expect((await runCommand(['restore', file], settings)).succeeded).toBe(false);

  const elsewhere = { ...settings, DATA_DIR: join(scratch, 'restored') };
  const cutShort = join(scratch, 'cut.backup');
  writeFileSync(cutShort, readFileSync(file).subarray(0, -100));
  expect((await runCommand(['restore', cutShort], elsewhere)).output).toContain('is damaged');
  expect((await runCommand(['restore', file], elsewhere)).output).toBe(`Restored ${file}.`);

  const restored = await startServer(elsewhere);
  expect(await portfolioState(restored.withToken(token), id, asOf)).toEqual(
    await portfolioState(owner(), id, asOf),
  );
  const { link } = await restored.withToken(token).create(`/links/${linkId}/sync`);
  expect(link).toMatchObject({ status: 'ok', syncs: { 0: { changes: { transactionsAdded: 0 } } } });
});

test('it stops cleanly, having printed no amount, token or credential', async () => {
  expect(await server.stop('SIGTERM')).toBe(0);
  for (const secret of [AMOUNT, token, BANK_PASSWORD])
    expect(earlierOutput + server.output()).not.toContain(secret);
});
