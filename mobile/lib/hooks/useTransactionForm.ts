import { transactionLoss } from '@family-office/core/entry/deletion';
import {
  editedTransactionSchema,
  newTransactionDraft,
  newTransactionSchema,
  transactionDraftOf,
  type TransactionBody,
  type TransactionDraft,
} from '@family-office/core/entry/transactionDraft';
import { formatDay } from '@family-office/core/format/dates';
import type { Account } from '@family-office/core/schemas/accounts';
import type { Holding } from '@family-office/core/schemas/holdings';
import type { Transaction } from '@family-office/core/schemas/transactions';
import { useWatch } from 'react-hook-form';
import type { FormController, SaveOutcome } from '@/components/Fields/FormScreen';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { kindAppearance } from '@/lib/ledger/transactionLook';
import { useConfirmRevaluing } from './useConfirmReplacing';
import { useDeleteRecord } from './useDeleteRecord';
import { useLabelEdit, type LabelEdit } from './useLabels';
import { useRecord } from './useRecord';
import { useSaveRecord } from './useSaveRecord';
import { useToday } from './useToday';

export interface TransactionStart {
  transaction?: Transaction;
  account?: Account;
  holding?: Holding;
}

interface TransactionForm extends FormController<TransactionDraft, TransactionBody> {
  draft: TransactionDraft;
  category: LabelEdit;
  revalued: Holding | undefined;
  onAccountChange: (account: Account) => void;
  onHoldingChange: (holding: Holding | undefined) => void;
}

const NEW_TRANSACTION: Partial<Transaction> = {
  source: 'manual',
  inferred: false,
  externalId: null,
  transferId: null,
  groupingId: null,
};

const nameOf = ({ kind, date }: Pick<Transaction, 'kind' | 'date'>): string =>
  `${kindAppearance[kind].label.toLowerCase()} of ${formatDay(date)}`;

export function useTransactionForm({ transaction, ...start }: TransactionStart): TransactionForm {
  const today = useToday();
  const form = useSchemaForm(
    transaction ? editedTransactionSchema(today) : newTransactionSchema(today),
    transaction ? transactionDraftOf(transaction) : newTransactionDraft(today, start.account, start.holding),
  );
  const draft = useWatch({ control: form.control }) as TransactionDraft;
  const account = useRecord('accounts', draft.accountId).record;
  const holding = useRecord('holdings', draft.holdingId).record;
  const revalued = useRecord('holdings', draft.revaluedHoldingId).record;
  const category = useLabelEdit('category', transaction?.category);
  const { save } = useSaveRecord('transactions', transaction);
  const deleteRecord = useDeleteRecord('transactions');
  const confirmRevaluing = useConfirmRevaluing();

  /** A new entry takes the currency of what it is for, until the user picks one. */
  function follow(currency: string | undefined): void {
    form.setValue('revaluedHoldingId', null);
    if (currency && !transaction && !form.getFieldState('currency').isDirty)
      form.setValue('currency', currency, { shouldValidate: true });
  }

  async function onSave(body: TransactionBody): Promise<SaveOutcome> {
    if (revalued && !(await confirmRevaluing(revalued, body.date))) return { status: 'cancelled' };
    const derived = {
      ...(!transaction && NEW_TRANSACTION),
      accountName: account?.name ?? transaction?.accountName ?? '',
      holdingName: body.holdingId ? holding?.name : null,
    };
    return category.save(body.category, (label) =>
      save({ label: `The ${nameOf(body)}`, body: { ...body, category: label }, derived }),
    );
  }

  return {
    form,
    draft,
    category,
    revalued,
    onSave,
    onAccountChange: ({ hasCash, currency }) => {
      form.setValue('accountHasCash', hasCash);
      form.setValue('holdingId', null);
      follow(currency);
    },
    onHoldingChange: (chosen) => follow((chosen ?? account)?.currency),
    removal: transaction && {
      label: 'Delete transaction',
      remove: () =>
        deleteRecord({
          id: transaction.id,
          name: `the ${nameOf(transaction)}`,
          loss: transactionLoss(transaction),
        }),
    },
  };
}
