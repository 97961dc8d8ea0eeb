import type { TransactionKind } from '../schemas/transactions';

export const TRANSFER_CATEGORY = 'Transfer';

export const isIncomeOrExpense = (kind: TransactionKind): boolean => kind === 'income' || kind === 'expense';

export const isTrade = (kind: TransactionKind): boolean => kind === 'buy' || kind === 'sell';

/** The rules that span a transaction's fields, as a message for each field that breaks one. */
export function transactionProblems(entry: {
  kind: TransactionKind;
  amount: string;
  household?: boolean;
}): Partial<Record<'amount' | 'household', string>> {
  if (isIncomeOrExpense(entry.kind)) return {};
  return {
    ...(entry.amount.startsWith('-') && {
      amount:
        'Must be positive, since the kind gives the direction. Only income and expenses may be negative',
    }),
    ...(entry.household && { household: 'Only income and expenses can be marked household' }),
  };
}
