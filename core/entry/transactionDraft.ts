import type { z } from 'zod';
import type { Day } from '../calendar/days';
import {
  isIncomeOrExpense,
  isTrade,
  transactionProblems,
  TRANSFER_CATEGORY,
} from '../ledger/transactionRules';
import type { Account } from '../schemas/accounts';
import { currencySchema } from '../schemas/common';
import { amountSchema } from '../schemas/decimals';
import type { Holding } from '../schemas/holdings';
import {
  createTransactionSchema,
  type CreateTransaction,
  type Transaction,
  type TransactionKind,
} from '../schemas/transactions';
import { chosenSchema, draftSchema, pastDaySchema, type DraftReader } from './draft';
import { readCounterpart, readOtherAccount, UNANSWERED_MONEY, type MoneyDraft } from './moneyDraft';

/** A transfer is stored as a withdrawal here and a contribution there. */
export type EntryKind = TransactionKind | 'transfer';

export interface TransactionDraft extends MoneyDraft {
  accountHasCash: boolean;
  kind: EntryKind;
  holdingId: string | null;
  date: Day;
  amount: string;
  household: boolean | null;
  category: string;
  grouping: string;
  note: string;
  /** The holding whose new value is recorded with the transaction, once the user takes up that offer. */
  revaluedHoldingId: string | null;
  newValue: string;
}

export type TransactionBody = CreateTransaction & { currency: string };

export const storedKind = (kind: EntryKind): TransactionKind => (kind === 'transfer' ? 'withdrawal' : kind);

export const asksHousehold = (kind: EntryKind): boolean => isIncomeOrExpense(storedKind(kind));

export const asksWhereMoneyWent = (draft: Pick<TransactionDraft, 'kind' | 'accountHasCash'>): boolean =>
  isTrade(storedKind(draft.kind)) && !draft.accountHasCash;

export const newTransactionDraft = (today: Day, account?: Account, holding?: Holding): TransactionDraft => ({
  ...UNANSWERED_MONEY,
  accountId: account?.id ?? '',
  accountHasCash: account?.hasCash ?? false,
  currency: holding?.currency ?? account?.currency ?? '',
  kind: 'income',
  holdingId: holding?.id ?? null,
  date: today,
  amount: '',
  household: null,
  category: '',
  grouping: '',
  note: '',
  revaluedHoldingId: null,
  newValue: '',
});

export const transactionDraftOf = (transaction: Transaction): TransactionDraft => ({
  ...newTransactionDraft(transaction.date),
  accountId: transaction.accountId,
  currency: transaction.currency,
  kind: transaction.kind,
  holdingId: transaction.holdingId,
  amount: transaction.amount,
  household: isIncomeOrExpense(transaction.kind) ? transaction.household : null,
  category: transaction.category ?? '',
  grouping: transaction.grouping ?? '',
  note: transaction.note ?? '',
});

function readEntry({ draft, read, refuse }: DraftReader<TransactionDraft>, today: Day): TransactionBody {
  const { shape } = createTransactionSchema;
  const kind = storedKind(draft.kind);
  const { amount: wrongSign } = transactionProblems({ kind, amount: draft.amount });
  if (wrongSign) refuse('amount', wrongSign);
  if (isIncomeOrExpense(kind) && draft.household === null) refuse('household', 'Choose one');
  return {
    accountId: read('accountId', chosenSchema('Choose an account')),
    holdingId: draft.holdingId,
    kind,
    date: read('date', pastDaySchema(today)),
    amount: read('amount', shape.amount),
    currency: read('currency', chosenSchema('Choose a currency').pipe(currencySchema)),
    household: isIncomeOrExpense(kind) && draft.household === true,
    category: read('category', shape.category),
    grouping: read('grouping', shape.grouping),
    note: read('note', shape.note),
  };
}

export const editedTransactionSchema = (today: Day): z.ZodType<TransactionBody, TransactionDraft> =>
  draftSchema((reader: DraftReader<TransactionDraft>) => readEntry(reader, today));

function readNewValue({ draft, read }: DraftReader<TransactionDraft>): TransactionBody['newValue'] {
  const holdingId = draft.revaluedHoldingId;
  return holdingId === null ? undefined : { holdingId, marketValue: read('newValue', amountSchema) };
}

export const newTransactionSchema = (today: Day): z.ZodType<TransactionBody, TransactionDraft> =>
  draftSchema((reader: DraftReader<TransactionDraft>) => {
    const { draft, refuse } = reader;
    const entry = { ...readEntry(reader, today), newValue: readNewValue(reader) };
    if (isTrade(entry.kind) && entry.holdingId === null)
      refuse('holdingId', 'Choose the holding that was traded');
    if (draft.kind === 'transfer')
      return {
        ...entry,
        category: entry.category ?? TRANSFER_CATEGORY,
        counterpart: readOtherAccount(reader),
      };
    return asksWhereMoneyWent(draft) ? { ...entry, counterpart: readCounterpart(reader) } : entry;
  });
