import { asksHousehold, asksWhereMoneyWent } from '@family-office/core/entry/transactionDraft';
import type { ReactElement } from 'react';
import { AccountField } from '@/components/DataFields/AccountField';
import { HoldingField } from '@/components/DataFields/HoldingField';
import { LabelField } from '@/components/DataFields/LabelField';
import { MoneyFields, OtherAccountFields, WITHIN_ACCOUNT } from '@/components/DataFields/MoneyFields';
import { AmountField } from '@/components/Fields/AmountField';
import { ChoiceField } from '@/components/Fields/ChoiceField';
import { CurrencyField } from '@/components/Fields/CurrencyField';
import { DateField } from '@/components/Fields/DateField';
import { FieldPair } from '@/components/Fields/FieldFrame';
import { FormScreen } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { TransferAction } from '@/components/Linking/TransferAction';
import { useRecords } from '@/lib/hooks/useRecords';
import { useTransactionForm, type TransactionStart } from '@/lib/hooks/useTransactionForm';
import { NEW_KINDS, PURPOSES, STORED_KINDS } from './choices';
import { HowItCounts } from './HowItCounts';
import { NoteField } from './NoteField';
import { OtherSides } from './OtherSides';

export function TransactionForm(start: TransactionStart): ReactElement {
  const { transaction } = start;
  const { draft, category, revalued, onAccountChange, onHoldingChange, ...controller } =
    useTransactionForm(start);
  const { form } = controller;
  const { control } = form;
  const groupings = useRecords('groupings').rows.map(({ name }) => name);
  const imported = transaction?.source === 'linked';
  const oneSide = Boolean(transaction?.transferId);
  const kinds = transaction
    ? STORED_KINDS.filter(({ value }) => !oneSide || value === transaction.kind)
    : NEW_KINDS;
  const isTransfer = draft.kind === 'transfer';
  const dating = {
    date: draft.date,
    onRedate: (day: string) => form.setValue('date', day, { shouldDirty: true }),
  };

  return (
    <FormScreen
      {...controller}
      title={transaction ? 'Edit transaction' : 'New transaction'}
      subtitle={imported ? 'Imported. Your changes last.' : undefined}
      backTo="/data/transactions"
    >
      {transaction && <TransferAction transaction={transaction} />}
      <ChoiceField control={control} name="kind" label="Kind" options={kinds} />
      <AccountField
        control={control}
        name="accountId"
        label={isTransfer ? 'From account' : 'Account'}
        valueLabel={transaction?.accountName}
        disabled={imported || oneSide}
        onChange={onAccountChange}
      />
      <HoldingField
        control={control}
        name="holdingId"
        label={isTransfer ? 'From holding' : 'Holding'}
        accountId={draft.accountId}
        valueLabel={transaction?.holdingName ?? undefined}
        onChange={onHoldingChange}
      />
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        currency={draft.currency}
        allowNegative={asksHousehold(draft.kind)}
      />
      <FieldPair>
        <DateField control={control} name="date" label="Date" />
        <CurrencyField control={control} name="currency" label="Currency" />
      </FieldPair>
      {asksHousehold(draft.kind) && (
        <ChoiceField control={control} name="household" label="Investment or household?" options={PURPOSES} />
      )}
      <HowItCounts
        form={form}
        draft={draft}
        revalued={revalued}
        isNew={!transaction}
        onRedate={dating.onRedate}
      />
      {isTransfer && <OtherAccountFields form={form} direction="to" {...dating} />}
      {!transaction && asksWhereMoneyWent(draft) && (
        <MoneyFields
          form={form}
          direction={draft.kind === 'buy' ? 'from' : 'to'}
          here={WITHIN_ACCOUNT}
          {...dating}
        />
      )}
      <LabelField control={control} name="category" label="Category" edit={category} />
      <TextField
        control={control}
        name="grouping"
        label="Grouping"
        placeholder="Optional"
        hint="Without one, it follows its holding's. A new name creates the grouping."
        suggestions={groupings}
      />
      <NoteField control={control} stored={transaction?.note ?? ''} />
      {transaction && <OtherSides transaction={transaction} />}
    </FormScreen>
  );
}
