import type { Account } from '@family-office/core/schemas/accounts';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import { SelectField, type SelectFieldProps } from '@/components/Fields/SelectField';
import { useRecord } from '@/lib/hooks/useRecord';
import { useRecords } from '@/lib/hooks/useRecords';

interface AccountFieldProps<Values extends FieldValues> extends Omit<
  SelectFieldProps<Values>,
  'options' | 'remote' | 'onChange'
> {
  onChange?: (account: Account) => void;
}

export function AccountField<Values extends FieldValues>({
  onChange,
  ...field
}: AccountFieldProps<Values>): ReactElement {
  const accounts = useRecords('accounts');
  const chosen = useRecord('accounts', useWatch({ control: field.control, name: field.name })).record;
  return (
    <SelectField
      {...field}
      remote={accounts}
      valueLabel={chosen?.name ?? field.valueLabel}
      options={accounts.rows.map(({ id, name, institution, currency }) => ({
        value: id,
        label: name,
        detail: [institution, currency].filter(Boolean).join(' · '),
      }))}
      onChange={(id) => {
        const account = accounts.rows.find((row) => row.id === id);
        if (account) onChange?.(account);
      }}
    />
  );
}
