import { EARLIEST_DAY } from '@family-office/core/calendar/days';
import { amountSchema, quantitySchema } from '@family-office/core/schemas/decimals';
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { accounts, groupingHoldings, groupings, holdings, valuations } from '@/db/schema/ledger';
import { needed } from './cells';
import { DailySeries } from './dailySeries';
import { dateReader } from './dateColumn';
import { type HoldingEntry, loadDirectory } from './directory';
import { type Description, holdingRows } from './holdingRows';
import { numberReaders } from './numberColumn';
import type { Change, Importer } from './plan';
import { cellOf, missingColumns } from './sheet';

type Described = [HoldingEntry, Description];

const MAX_LISTED_NAMES = 200;

const layout = {
  account: ['account name'],
  holding: ['holding name', 'asset', 'security'],
  date: ['as of', 'as of date', 'valuation date'],
  value: ['market value', 'valuation'],
  currency: ['ccy', 'currency code'],
  'asset class': ['class'],
  symbol: ['ticker'],
  quantity: ['qty', 'shares', 'units'],
  advisor: ['adviser'],
  groupings: ['grouping'],
};

/** A stored holding takes the file's quantity, unless it has been valued since. */
async function quantityChanges(db: Db, described: Described[]): Promise<Change> {
  const update = [];
  for (const [{ id, version, quantity: before }, { asOf, quantity = before }] of described) {
    if (
      quantity === before ||
      (await db.$count(valuations, and(eq(valuations.holdingId, id), gt(valuations.asOf, asOf)))) > 0
    )
      continue;
    update.push({ from: { id, version, quantity: before }, to: { id, version: version + 1, quantity } });
  }
  return { table: holdings, update };
}

const disagrees = ([holding, said]: Described): boolean =>
  (['assetClass', 'strategy', 'symbol'] as const).some(
    (field) => said[field] && said[field] !== holding[field],
  );

const namesOf = (entries: Set<{ name: string }>): string[] =>
  [...entries].slice(0, MAX_LISTED_NAMES).map(({ name }) => name);

export const valuationImporter: Importer = {
  layout,
  missingFrom: (titles) => missingColumns(titles, layout, ['account', 'holding', 'date', 'value']),
  async plan(sheet, context) {
    const directory = await loadDirectory(context);
    const rows = holdingRows(sheet, directory, context);
    const dateIn = await dateReader(sheet, context);
    const [valueIn, quantityIn] = await numberReaders(sheet, context, [
      { column: sheet.column('value'), schema: amountSchema, isAmount: true },
      { column: sheet.column('quantity'), schema: quantitySchema },
    ]);
    sheet.noteOtherColumns();

    const series = new DailySeries(valuations, ['holdingId', 'asOf'], 'marketValue');
    const accountCurrency = sheet.column('account currency');
    await sheet.eachRow((row) => {
      const [date, value] = [dateIn(row), valueIn!(row)];
      // An export lists accounts and holdings that have no value yet, and always gives the account's currency.
      const onlyNames = !date && !value && cellOf(row, accountCurrency) !== '';
      const valuation = onlyNames
        ? null
        : { asOf: needed(date, 'date'), marketValue: needed(value, 'value').value };
      const sign = value?.currencySign ?? null;
      const holding = rows.holdingIn(row, rows.accountIn(row, sign), sign);
      if (holding) rows.describe(row, holding, date ?? EARLIEST_DAY, quantityIn!(row)?.value ?? null);
      if (valuation) series.add(row.line, { holdingId: needed(holding, 'holding').id, ...valuation });
    });

    const fresh = [...rows.descriptions].filter(([holding]) => directory.holdings.added.has(holding));
    const known = [...rows.descriptions].filter(([holding]) => !directory.holdings.added.has(holding));
    if (fresh.some(([, { assetClass }]) => !assetClass))
      sheet.notices.add('New holdings with no asset class are classed as Other.');
    if (known.some(disagrees))
      sheet.notices.add('Holdings that exist already keep their asset class, strategy and symbol.');

    const alreadyOwned = context.query.alreadyOwned ?? false;
    const freshIds = new Set<unknown>(fresh.map(([{ id }]) => id));
    const plan = await series.plan(context.db, ({ holdingId }) => freshIds.has(holdingId));
    return {
      ...plan,
      newAccounts: namesOf(directory.accounts.added),
      newHoldings: namesOf(directory.holdings.added),
      questions: { newHoldings: fresh.filter(([, said]) => said.alreadyOwned === undefined).length },
      changes: [
        { table: accounts, add: [...directory.accounts.added] },
        { table: groupings, add: [...directory.groupings.added] },
        {
          table: holdings,
          add: fresh.map(([holding, { asOf, groupingIds, ...said }]) => ({
            ...holding,
            alreadyOwned,
            ...said,
          })),
        },
        {
          table: groupingHoldings,
          add: fresh.flatMap(([{ id: holdingId }, said]) =>
            [...new Set(said.groupingIds)].map((groupingId) => ({ groupingId, holdingId })),
          ),
        },
        await quantityChanges(context.db, known),
        ...plan.changes,
      ],
    };
  },
};
