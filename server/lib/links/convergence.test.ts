import { addDays } from '@family-office/core/calendar/days';
import { formatCents } from '@family-office/core/money/decimal';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { finishImportJob } from './jobs';
import type { BankAccount, Customer } from './testing/bank';
import { type Office, openOffice } from './testing/office';
import { brokerage, position, startStories } from './testing/stories';

const crash = vi.hoisted(() => ({ afterWrites: Infinity }));

vi.mock('node:timers/promises', async (original) => {
  const timers = await original<typeof import('node:timers/promises')>();
  return { ...timers, setTimeout: () => timers.setTimeout(1) };
});

// Fails an account's transaction after its rows were written, as a crash before the commit would.
vi.mock('./ledger/writeFeed', async (original) => {
  const actual = await original<typeof import('./ledger/writeFeed')>();
  const writeFeed: typeof actual.writeFeed = async (...input) => {
    const changes = await actual.writeFeed(...input);
    if (crash.afterWrites-- <= 0) throw new Error('Crashed');
    return changes;
  };
  return { ...actual, writeFeed };
});

const { api, bank } = await startStories({ LOG_LEVEL: 'silent' });
const TODAY = '2026-06-28';
const NAMES = ['Checking', 'Savings', 'Visa', 'Brokerage'];

// Few amounts, words and days, so that twins and transfers are common.
const movement = fc.record({
  account: fc.nat(NAMES.length - 1),
  daysAgo: fc.oneof(fc.nat(8), fc.nat(130)),
  cents: fc.constantFrom(-50_000n, 50_000n, -450n, 2_000_000n),
  description: fc.constantFrom('Transfer', 'Coffee', 'Interest', 'Buy ACME'),
});
type Movement = typeof movement extends fc.Arbitrary<infer Value> ? Value : never;

const step = fc.record({
  action: fc.constantFrom('sync', 'two syncs', 'relink', 'link again'),
  trouble: fc.constantFrom('none', 'none', 'outage', 'outage midway', 'missing data', 'sign-in', 'crash'),
  newIds: fc.boolean(),
  daysBehind: fc.oneof(fc.nat(6), fc.nat(100)),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** The accounts as the provider saw them some days ago. Positions have no history to fetch, so they stand still. */
function seenAt(movements: Movement[], daysBehind: number, entryIds: number, signIn: number): BankAccount[] {
  return NAMES.map((name, account) => {
    const isBrokerage = name === 'Brokerage';
    const opening: Movement = { account, daysAgo: 200, cents: BigInt(account + 1), description: 'Opening' };
    const posted = [opening, ...movements].filter(
      (each) => each.account === account && (isBrokerage || each.daysAgo >= daysBehind),
    );
    const balance = posted.reduce(
      (sum, { cents }) => sum + cents,
      name === 'Visa' ? -90_000_000n : 90_000_000n,
    );
    return {
      name,
      id: `${name} ${signIn}`,
      connection: `sign-in ${signIn}`,
      balance: formatCents(balance),
      day: addDays(TODAY, -daysBehind),
      ...(isBrokerage && { ...brokerage('1000', position('ACME', '9', '900')), day: TODAY }),
      entries: posted.map(({ daysAgo, cents, description }, index) => ({
        id: String(index + entryIds),
        day: addDays(TODAY, -daysAgo),
        amount: formatCents(cents),
        description,
      })),
    };
  });
}

function actOut(customer: Customer, trouble: Step['trouble']): void {
  const firstRequest = customer.requests.length + 1;
  const failsFrom =
    { outage: firstRequest, 'outage midway': firstRequest + 2 }[trouble as string] ?? Infinity;
  customer.intercept = (number) => (number >= failsFrom ? { status: 503 } : undefined);
  const [checking] = customer.accounts as [BankAccount];
  customer.errors = [];
  if (trouble === 'sign-in') customer.errors = [{ code: 'con.auth', conn_id: checking.connection }];
  if (trouble === 'missing data') {
    customer.errors = [{ code: 'act.missingdata', account_id: checking.id }];
    checking.entries = checking.entries?.filter((_, index) => index % 2 === 0);
  }
  crash.afterWrites = trouble === 'crash' ? 1 : Infinity;
}

/** Every row, without the ids that differ from one portfolio to the next. */
async function ledgerOf({ portfolioId }: Office): Promise<string[]> {
  const { rows } = await api.db.execute<{ line: string }>(sql`
    select concat_ws('|', a.name, a.type, a.link_status, a.balance_date, item.line) as line
    from accounts a, lateral (
      select concat_ws('|', h.name, h.asset_class, h.quantity, v.as_of, v.market_value) as line
      from holdings h left join valuations v on v.holding_id = h.id where h.account_id = a.id
      union all
      select concat_ws('|', t.date, t.kind, t.amount, t.category, t.note, t.household, t.inferred, h.name, t.transfer_id is null)
      from transactions t left join holdings h on h.id = t.holding_id where t.account_id = a.id
    ) item where a.portfolio_id = ${portfolioId}`);
  return rows.map(({ line }) => line).sort();
}

async function run(movements: Movement[], steps: Step[]): Promise<string[]> {
  const office = await openOffice(api);
  const customer = bank.customer([]);
  let [behind, entryIds, signIn] = [Infinity, 0, 0];
  let linkId: string | undefined;
  for (const { action, trouble, newIds, daysBehind } of steps) {
    behind = Math.min(behind, daysBehind);
    if (newIds) entryIds += 1;
    if (newIds && action === 'relink') signIn += 1;
    customer.accounts = seenAt(movements, behind, entryIds, signIn);
    actOut(customer, trouble);
    if (!linkId || action === 'link again') linkId = (await office.link(customer.token())).link.id;
    else if (action === 'relink') await office.relink(linkId, customer.token());
    else await Promise.all((action === 'sync' ? [linkId] : [linkId, linkId]).map(office.sync));
    crash.afterWrites = Infinity;

    // Where the evidence is thin the user is asked, and knows the answer.
    for (const { id, candidates, name } of (await office.links()).flatMap(({ accounts }) => accounts)) {
      const same = candidates.find((candidate) => candidate.name === name);
      if (candidates.length > 0) await office.put(`/links/accounts/${id}`, { sameAs: same?.id ?? null });
    }
  }
  await finishImportJob.run({ portfolioId: office.portfolioId });
  return ledgerOf(office);
}

test('any sequence of repeated, overlapping, failed and re-linked syncs ends in the ledger of one clean sync', async () => {
  const clean: Step = { action: 'sync', trouble: 'none', newIds: false, daysBehind: 0 };
  const movements = fc.array(movement, { minLength: 10, maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(movements, fc.array(step, { minLength: 2, maxLength: 5 }), async (made, steps) => {
      expect(await run(made, [...steps, clean])).toEqual(await run(made, [clean]));
    }),
    { seed: 4, numRuns: 12, endOnFailure: true },
  );
}, 180_000);
