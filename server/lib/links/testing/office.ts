import type { Page } from '@family-office/core/schemas/common';
import type { Account } from '@family-office/core/schemas/accounts';
import type { Holding } from '@family-office/core/schemas/holdings';
import type { Link, LinkedAccount, SyncResult } from '@family-office/core/schemas/links';
import type { Report } from '@family-office/core/schemas/reports';
import type { Transaction } from '@family-office/core/schemas/transactions';
import { beforeEach, vi } from 'vitest';
import { sessions } from '@/db/schema/sessions';
import type { Environment } from '@/lib/settings';
import { type TestApi, startApi } from '@/testing/api';

const TODAY = '2026-06-28';

/** Sets the clock to a day and time in UTC, keeping everyone signed in. */
export async function goTo(api: TestApi, day: string, time = '12:00'): Promise<void> {
  vi.setSystemTime(`${day}T${time}Z`);
  await api.db.update(sessions).set({ tokenExpiresAt: new Date('2999-01-01') });
}

/**
 * The API, with every test starting on 28 June 2026. PGlite's timers overflow when the clock goes back by over
 * 24 days, so a test that goes further than that comes last in its file.
 */
export async function startOnFixedDay(environment: Environment): Promise<TestApi> {
  vi.setSystemTime(TODAY);
  const api = await startApi({ AGGREGATOR_DAILY_REQUESTS: '1000', ...environment });
  beforeEach(() => goTo(api, TODAY));
  return api;
}

/** A new family, with short ways to link and to read what its owner would see. */
export async function openOffice(api: TestApi) {
  const family = await api.family();
  const { owner, portfolioId } = family;

  async function list<Item>(path: string, query: object = { portfolioId }): Promise<Item[]> {
    const items: Item[] = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const page: Page<Item> = await owner.read(path, { ...query, limit: 500, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  async function succeed<Body>(path: string, body: object): Promise<Body> {
    const reply = await owner.put(path, body);
    if (reply.status !== 200)
      throw new Error(`${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  const links = () => list<Link>('/links');
  const holdings = () => list<Holding>('/holdings');
  const report = (type: string, query: object = {}) =>
    owner.read<Report>(`/reports/${type}`, { portfolioId, period: 'month', ...query });
  const complete = async (sessionPath: string, setupToken: string, member = owner) => {
    const { sessionId } = await member.create(sessionPath, { portfolioId });
    return member.create<SyncResult>('/links/complete', { sessionId, setupToken });
  };
  const linked = async (name: string): Promise<LinkedAccount> =>
    (await links()).flatMap(({ accounts }) => accounts).find((account) => account.name === name)!;

  return {
    ...family,
    list,
    links,
    linked,
    holdings,
    report,
    put: succeed,
    accounts: () => list<Account>('/accounts'),
    transactions: async () => (await list<Transaction>('/transactions')).reverse(),
    link: (token: string, member = owner) => complete('/links/session', token, member),
    relink: (linkId: string, token: string) => complete(`/links/${linkId}/relink`, token),
    async sync(linkId?: string): Promise<Link> {
      return (await owner.create<SyncResult>(`/links/${linkId ?? (await links())[0]!.id}/sync`)).link;
    },
    review: async (name: string, changes: object) =>
      succeed<Link>(`/links/accounts/${(await linked(name)).id}`, changes),
    /** The total of the current month, or of one that many months back. */
    value: async (type = 'net_worth', monthsBack = 0) =>
      (await report(type)).periods[11 - monthsBack]!.total.value,
    /** A month's gains, in total and by asset class. */
    async gains(monthsBack = 0): Promise<Record<string, string | null | undefined>> {
      const { total, groups } = (await report('performance', { groupBy: 'asset_class' })).periods[
        11 - monthsBack
      ]!;
      return { total: total.gain, ...Object.fromEntries(groups.map(({ key, gain }) => [key, gain])) };
    },
    async values(holdingName: string): Promise<Record<string, string>> {
      const holdingId = (await holdings()).find(({ name }) => name === holdingName)!.id;
      const found = await list<{ asOf: string; marketValue: string }>('/valuations', { holdingId });
      return Object.fromEntries(found.map(({ asOf, marketValue }) => [asOf, marketValue]));
    },
    /** An account kept by hand, with its holdings and their values by day. */
    async keepByHand(name: string, kept: ({ values: Record<string, string> } & Partial<Holding>)[]) {
      const account = await owner.create<Account>('/accounts', { portfolioId, name, currency: 'USD' });
      const holdingIds: string[] = [];
      for (const { values, ...holding } of kept) {
        const { id } = await owner.create('/holdings', { accountId: account.id, name, ...holding });
        holdingIds.push(id);
        for (const [asOf, marketValue] of Object.entries(values))
          await owner.create('/valuations', { holdingId: id, asOf, marketValue });
      }
      return { accountId: account.id, holdingIds };
    },
  };
}

export type Office = Awaited<ReturnType<typeof openOffice>>;

export const summaryOf = ({ kind, amount, household, inferred }: Transaction): string =>
  [kind, amount, household && 'household', inferred && 'inferred'].filter(Boolean).join(' ');
