import type { Account } from '@family-office/core/schemas/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormGate } from '@/components/Data/RecordGate';
import { LabelField } from '@/components/DataFields/LabelField';
import { CurrencyField } from '@/components/Fields/CurrencyField';
import { FormScreen } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { useAccountForm } from '@/lib/hooks/useAccountForm';
import type { DataParams } from '@/lib/ledger/routes';

export function AccountFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<DataParams<'account'>>();
  return (
    <FormGate collection="accounts" id={id} title="Account" blank={<AccountForm />}>
      {(account) => <AccountForm account={account} />}
    </FormGate>
  );
}

function AccountForm({ account }: { account?: Account }): ReactElement {
  const { institutions, advisor, ...controller } = useAccountForm(account);
  const { control } = controller.form;
  return (
    <FormScreen {...controller} title={account ? 'Edit account' : 'New account'} backTo="/data/accounts">
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Brokerage, Properties, Private funds"
      />
      <TextField
        control={control}
        name="institution"
        label="Institution"
        placeholder="Optional"
        suggestions={institutions}
      />
      <CurrencyField
        control={control}
        name="currency"
        label="Currency"
        disabled={account?.source === 'linked'}
        hint="New holdings and transactions start in it. Each keeps its own."
      />
      <LabelField control={control} name="advisor" label="Advisor" edit={advisor} />
    </FormScreen>
  );
}
