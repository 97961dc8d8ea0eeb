import type { Account } from '@family-office/core/schemas/accounts';
import { ASSET_CLASS_LABELS, ASSET_CLASSES, type Holding } from '@family-office/core/schemas/holdings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountChoiceGate } from '@/components/Data/AccountChoiceGate';
import { FormGate } from '@/components/Data/RecordGate';
import { AccountField } from '@/components/DataFields/AccountField';
import { LabelField } from '@/components/DataFields/LabelField';
import { AmountField } from '@/components/Fields/AmountField';
import { ChoiceField } from '@/components/Fields/ChoiceField';
import { CurrencyField } from '@/components/Fields/CurrencyField';
import { FieldPair } from '@/components/Fields/FieldFrame';
import { FormScreen } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { useHoldingForm } from '@/lib/hooks/useHoldingForm';
import type { DataParams } from '@/lib/ledger/routes';
import { FirstValueFields } from './FirstValueFields';

const CLASSES = ASSET_CLASSES.map((value) => ({ value, label: ASSET_CLASS_LABELS[value] }));

const FIRST_VALUE_MEANINGS = [
  {
    value: true,
    label: 'Already owned',
    hint: 'Its first value is an opening balance, whatever its transactions say.',
  },
  {
    value: false,
    label: 'Bought in this account',
    hint: 'Its return starts from a buy dated on or before its first value, if there is one.',
  },
];

export function HoldingFormScreen(): ReactElement {
  const { id, accountId } = useLocalSearchParams<DataParams<'holding'>>();
  const blank = (
    <AccountChoiceGate title="New holding" accountId={accountId}>
      {(account) => <HoldingForm account={account} />}
    </AccountChoiceGate>
  );
  return (
    <FormGate collection="holdings" id={id} title="Holding" blank={blank}>
      {(holding) => <HoldingForm holding={holding} />}
    </FormGate>
  );
}

function HoldingForm({ account, holding }: { account?: Account; holding?: Holding }): ReactElement {
  const { strategy, onAccountChange, ...controller } = useHoldingForm(account, holding);
  const { form } = controller;
  const { control } = form;
  return (
    <FormScreen {...controller} title={holding ? 'Edit holding' : 'New holding'} backTo="/data/holdings">
      <TextField control={control} name="name" label="Name" placeholder="Cash, a fund, a house, a loan" />
      <AccountField control={control} name="accountId" label="Account" onChange={onAccountChange} />
      <ChoiceField control={control} name="assetClass" label="Asset class" options={CLASSES} />
      <CurrencyField
        control={control}
        name="currency"
        label="Currency"
        hint={holding && 'Changing it keeps every value as written. Nothing is converted.'}
      />
      {holding ? (
        <ChoiceField
          control={control}
          name="alreadyOwned"
          label="Already owned, or bought?"
          options={FIRST_VALUE_MEANINGS}
        />
      ) : (
        <FirstValueFields form={form} />
      )}
      <FieldPair>
        <TextField
          control={control}
          name="symbol"
          label="Symbol"
          placeholder="Optional"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <AmountField
          control={control}
          name="quantity"
          label="Quantity"
          kind="quantity"
          placeholder="Optional"
          allowNegative
        />
      </FieldPair>
      <LabelField control={control} name="strategy" label="Strategy" edit={strategy} />
    </FormScreen>
  );
}
