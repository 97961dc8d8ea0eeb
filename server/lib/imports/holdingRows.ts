import type { Day } from '@family-office/core/calendar/days';
import { currencySchema, nameSchema } from '@family-office/core/schemas/common';
import type { AssetClass } from '@family-office/core/schemas/holdings';
import { splitNames } from '@/lib/csv/names';
import type { Row } from '@/lib/csv/read';
import { assetClassReader, needed, readerOf, schemaReader, labelReader, yesNoReader } from './cells';
import { currencyNamedBy, refuseOtherSign } from './currencySigns';
import {
  type AccountEntry,
  type Directory,
  type HoldingEntry,
  type NameInFile,
  findAccount,
  nameReader,
  onlyOne,
} from './directory';
import type { ImportContext } from './plan';
import { RowProblem, type Sheet } from './sheet';

/** What a file's rows say about one holding. Where they differ, the latest day's word stands. */
export interface Description {
  asOf: Day;
  assetClass?: AssetClass;
  strategy?: string;
  symbol?: string;
  quantity?: string;
  alreadyOwned?: boolean;
  groupingIds?: string[];
}

export interface HoldingRows {
  accountIn(row: Row, currencySign: string | null): AccountEntry;
  /** Null where the row names none. */
  holdingIn(row: Row, account: AccountEntry, currencySign: string | null): HoldingEntry | null;
  describe(row: Row, holding: HoldingEntry, asOf: Day, quantity: string | null): void;
  descriptions: Map<HoldingEntry, Description>;
}

/** Finds, or adds, the account and the holding that each row of a valuations file names. */
export function holdingRows(
  sheet: Sheet,
  directory: Directory,
  { portfolioId, baseCurrency }: ImportContext,
): HoldingRows {
  const cells = {
    account: nameReader(sheet.column('account')),
    holding: nameReader(sheet.column('holding')),
    currency: schemaReader(sheet.column('currency'), currencySchema),
    accountCurrency: schemaReader(sheet.column('account currency'), currencySchema),
    assetClass: assetClassReader(sheet.column('asset class')),
    alreadyOwned: yesNoReader(sheet.column('already owned')),
    groupingIds: readerOf(sheet.column('groupings'), (text) => splitNames(text).map(directory.groupingId)),
    strategy: labelReader(
      sheet.column('strategy'),
      directory.holdings.stored.map(({ strategy }) => strategy),
    ),
    symbol: schemaReader(sheet.column('symbol'), nameSchema(40)),
    institution: schemaReader(sheet.column('institution'), nameSchema()),
    advisor: labelReader(
      sheet.column('advisor'),
      directory.accounts.stored.map(({ advisor }) => advisor),
    ),
  };
  const descriptions = new Map<HoldingEntry, Description>();

  function accountIn(row: Row, currencySign: string | null): AccountEntry {
    const name = needed(cells.account(row), 'account');
    const institution = cells.institution(row);
    const currency =
      cells.accountCurrency(row) ?? cells.currency(row) ?? currencyNamedBy(currencySign) ?? baseCurrency;
    const account =
      findAccount(directory, name, institution) ??
      directory.accounts.add(name, { portfolioId, currency, institution: '', advisor: null });
    if (directory.accounts.added.has(account)) {
      account.institution ||= institution ?? '';
      account.advisor ??= cells.advisor(row);
    }
    return account;
  }

  function findHolding(
    name: NameInFile,
    accountId: string,
    currency: string | null,
  ): HoldingEntry | undefined {
    const namesakes = directory.holdings.called(name, accountId);
    const holding = onlyOne(
      namesakes.filter((each) => !currency || each.currency === currency),
      'holding in the account',
      name,
      'give a currency column',
    );
    const stored = namesakes.find((each) => !directory.holdings.added.has(each));
    // Adding a namesake here would count one asset twice.
    if (!holding && stored)
      throw new RowProblem(`"${stored.name}" is kept in ${stored.currency}, not ${currency}.`);
    return holding;
  }

  function holdingIn(row: Row, account: AccountEntry, currencySign: string | null): HoldingEntry | null {
    const name = cells.holding(row);
    if (!name) return null;
    const currency = cells.currency(row) ?? currencyNamedBy(currencySign);
    const holding =
      findHolding(name, account.id, currency) ??
      directory.holdings.add(name, {
        portfolioId,
        accountId: account.id,
        version: 1,
        currency: currency ?? account.currency,
        assetClass: 'other',
        strategy: null,
        symbol: null,
        quantity: '1',
        alreadyOwned: false,
      });
    refuseOtherSign(currencySign, holding.currency);
    return holding;
  }

  function describe(row: Row, holding: HoldingEntry, asOf: Day, quantity: string | null): void {
    const cellsSaid = {
      assetClass: cells.assetClass(row),
      strategy: cells.strategy(row),
      symbol: cells.symbol(row),
      alreadyOwned: cells.alreadyOwned(row),
      groupingIds: cells.groupingIds(row),
      quantity,
    };
    const said: Description = {
      asOf,
      ...Object.fromEntries(Object.entries(cellsSaid).filter(([, value]) => value !== null)),
    };
    const earlier = descriptions.get(holding) ?? said;
    descriptions.set(holding, asOf >= earlier.asOf ? { ...earlier, ...said } : { ...said, ...earlier });
  }

  return { accountIn, holdingIn, describe, descriptions };
}
