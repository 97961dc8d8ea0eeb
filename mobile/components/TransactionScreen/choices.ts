import type { EntryKind } from '@family-office/core/entry/transactionDraft';
import { TRANSACTION_KINDS, type TransactionKind } from '@family-office/core/schemas/transactions';
import type { Choice } from '@/components/Fields/ChoiceField';
import { kindAppearance } from '@/lib/ledger/transactionLook';

const KIND_HINTS: Record<TransactionKind, string> = {
  income: 'A dividend, interest, rent or a salary. Enter a reversal with a minus.',
  expense: 'A fee, a tax or spending. Enter a refund with a minus.',
  contribution: 'Money put in from outside this portfolio. It is not a gain.',
  withdrawal: 'Money taken out of this portfolio. It is not a loss.',
  buy: 'Money moved into one of its holdings.',
  sell: 'Money taken out of one of its holdings. If all of it went, close the holding instead.',
};

export const STORED_KINDS: Choice<EntryKind>[] = TRANSACTION_KINDS.map((value) => ({
  value,
  label: kindAppearance[value].label,
  hint: KIND_HINTS[value],
}));

export const NEW_KINDS: Choice<EntryKind>[] = [
  ...STORED_KINDS,
  {
    value: 'transfer',
    label: 'Transfer',
    hint: 'Between two of these accounts: a withdrawal from one and a contribution to the other.',
  },
];

export const PURPOSES: Choice<boolean>[] = [
  {
    value: false,
    label: 'Investment',
    hint: 'Earned or spent by the holdings, such as a dividend or a fee. It is part of their return.',
  },
  {
    value: true,
    label: 'Household',
    hint: 'Such as a salary or groceries. It counts as money in or out, never as a return.',
  },
];
