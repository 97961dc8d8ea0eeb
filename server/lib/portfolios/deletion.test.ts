import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { tablesInOrder } from '@/host/backupFormat';
import { startApi } from '@/testing/api';
import { createEveryRecord } from '@/testing/everyRecord';
import { closePortfolio, eraseClosedJob, eraseClosedPortfolio } from './deletion';

const api = await startApi();
const { db } = api;
const neighbour = await api.family();
await createEveryRecord(neighbour, 'neighbour', '12.00');

const OF_USERS = ['users', 'sessions', 'rate_limits', 'idempotency_keys'];

async function rowCounts(): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const table of await tablesInOrder(db))
    if (!OF_USERS.includes(table)) counts[table] = await db.$count(sql`${sql.identifier(table)}`);
  return counts;
}

test('a portfolio is deleted with everything in it, and nothing of any other', async () => {
  const before = await rowCounts();
  const family = await api.family();
  const { owner, portfolioId } = family;
  await createEveryRecord(family, 'doomed', '34.00');

  const remove = async () =>
    (await owner.delete(`/portfolios/${portfolioId}`, { idempotencyKey: 'key' })).status;
  expect([await remove(), await remove()]).toEqual([204, 204]);
  expect((await owner.read('/portfolios')).items).toEqual([]);
  expect(await rowCounts()).toEqual(before);
});

test('others are served while a large one is erased, and its own members see no part of it', async () => {
  const before = await rowCounts();
  const owner = await api.signIn();
  const { id: portfolioId } = await owner.create('/portfolios/sample');
  const remove = () => owner.delete(`/portfolios/${portfolioId}`, { idempotencyKey: 'key' });
  const holdingsLeft = () => db.$count(sql`holdings`, sql`portfolio_id = ${portfolioId}`);

  const deletion = remove();
  let left = 60;
  while (left === 60) left = await setImmediate().then(holdingsLeft);
  expect(left).toBeGreaterThan(0);
  expect((await owner.get(`/reports/net_worth?portfolioId=${portfolioId}`)).status).toBe(404);
  expect((await neighbour.owner.get(`/home?portfolioId=${neighbour.portfolioId}`)).status).toBe(200);
  expect((await remove()).status).toBe(204);

  expect((await deletion).status).toBe(204);
  expect(await holdingsLeft()).toBe(0);
  expect(await rowCounts()).toEqual(before);
});

test('a deletion that a crash cut short stays out of reach, and is finished by the job', async () => {
  const before = await rowCounts();
  const family = await api.family();
  const { accountId } = await createEveryRecord(family, 'interrupted', '56.00');
  await db.transaction((tx) => closePortfolio(tx, family.portfolioId));

  expect((await family.viewer.read('/portfolios')).items).toEqual([]);
  expect((await family.owner.get(`/accounts/${accountId}`)).status).toBe(404);
  await eraseClosedJob.run({});
  expect(await rowCounts()).toEqual(before);
});

test('erasing never touches an open portfolio, such as a new one that took the id', async () => {
  const before = await rowCounts();
  await eraseClosedPortfolio(neighbour.portfolioId);
  expect(await rowCounts()).toEqual(before);
});
