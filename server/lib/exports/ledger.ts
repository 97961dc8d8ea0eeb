import { isTrade } from '@family-office/core/ledger/transactionRules';
import { ASSET_CLASS_LABELS } from '@family-office/core/schemas/holdings';
import { eq, getTableColumns } from 'drizzle-orm';
import { allPages } from '@/db/allPages';
import {
  accounts,
  groupingHoldings,
  groupings,
  holdings,
  transactions,
  valuations,
} from '@/db/schema/ledger';
import { joinNames, referencesTo } from '@/lib/csv/names';
import type { Cell } from '@/lib/csv/write';
import type { Scope } from '@/lib/ledger/scope';

interface Contents {
  accountRows: (typeof accounts.$inferSelect)[];
  holdingRows: (typeof holdings.$inferSelect)[];
  /** How the file refers to an account, holding or grouping. */
  nameOf(id: string | null): string | null;
}

const VALUATION = { asOf: valuations.asOf, marketValue: valuations.marketValue };

const yesNo = (value: boolean): string => (value ? 'yes' : 'no');

async function loadContents({ db, portfolioId }: Scope): Promise<Contents> {
  const accountRows = await db
    .select()
    .from(accounts)
    .where(eq(accounts.portfolioId, portfolioId))
    .orderBy(accounts.name, accounts.id);
  const holdingRows = await db
    .select()
    .from(holdings)
    .where(eq(holdings.portfolioId, portfolioId))
    .orderBy(holdings.name, holdings.id);
  const groupingRows = await db.select().from(groupings).where(eq(groupings.portfolioId, portfolioId));
  const names = new Map([
    ...referencesTo(accountRows, () => ''),
    ...referencesTo(holdingRows, ({ accountId }) => accountId),
    ...groupingRows.map(({ id, name }) => [id, name] as const),
  ]);
  return { accountRows, holdingRows, nameOf: (id) => names.get(id ?? '') ?? null };
}

async function groupingsByHolding({ db, portfolioId }: Scope): Promise<Map<string, string[]>> {
  const members = await db
    .select({ holdingId: groupingHoldings.holdingId, name: groupings.name })
    .from(groupings)
    .innerJoin(groupingHoldings, eq(groupingHoldings.groupingId, groupings.id))
    .where(eq(groupings.portfolioId, portfolioId))
    .orderBy(groupings.name);
  const names = new Map<string, string[]>();
  for (const { holdingId, name } of members) names.set(holdingId, [...(names.get(holdingId) ?? []), name]);
  return names;
}

/** Every account and holding has at least one row, with no date or value if it has none. */
export async function* valuationPages(scope: Scope): AsyncGenerator<Cell[][]> {
  yield [
    [
      'account',
      'holding',
      'date',
      'value',
      'currency',
      'asset class',
      'strategy',
      'symbol',
      'quantity',
      'already owned',
      'groupings',
      'institution',
      'advisor',
      'account currency',
    ],
  ];
  const { accountRows, holdingRows, nameOf } = await loadContents(scope);
  const groupingNames = await groupingsByHolding(scope);
  for (const account of accountRows) {
    const aboutAccount = [account.institution, account.advisor, account.currency];
    const held = holdingRows.filter(({ accountId }) => accountId === account.id);
    if (held.length === 0) yield [[nameOf(account.id), ...Array<Cell>(10).fill(null), ...aboutAccount]];
    for (const { id, currency, assetClass, strategy, symbol, quantity, alreadyOwned } of held) {
      const aboutHolding = [
        currency,
        ASSET_CLASS_LABELS[assetClass],
        strategy,
        symbol,
        { number: quantity },
        yesNo(alreadyOwned),
        joinNames(groupingNames.get(id) ?? []),
      ];
      const row = (date: string | null, value: string | null): Cell[] => [
        nameOf(account.id),
        nameOf(id),
        date,
        { number: value },
        ...aboutHolding,
        ...aboutAccount,
      ];
      for await (const page of allPages(scope.db, VALUATION, eq(valuations.holdingId, id), ['asOf'])) {
        yield page.length > 0
          ? page.map(({ asOf, marketValue }) => row(asOf, marketValue))
          : [row(null, null)];
      }
    }
  }
}

export async function* transactionPages(scope: Scope): AsyncGenerator<Cell[][]> {
  yield [
    [
      'account',
      'date',
      'kind',
      'amount',
      'holding',
      'currency',
      'category',
      'grouping',
      'note',
      'household',
      'movement',
    ],
  ];
  const { nameOf } = await loadContents(scope);
  const chosen = eq(transactions.portfolioId, scope.portfolioId);
  for await (const page of allPages(scope.db, getTableColumns(transactions), chosen, ['date', 'id'])) {
    yield page.map((row) => [
      nameOf(row.accountId),
      row.date,
      row.kind,
      { number: row.amount },
      nameOf(row.holdingId),
      row.currency,
      row.category,
      nameOf(row.groupingId),
      row.note,
      yesNo(row.household),
      // A trade's money is accounted for already, so importing it must add no other side.
      row.transferId ?? (isTrade(row.kind) ? row.id : null),
    ]);
  }
}
