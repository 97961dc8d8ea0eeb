import { isClosed } from '@family-office/core/entry/closingDraft';
import { ASSET_CLASS_LABELS, type Holding } from '@family-office/core/schemas/holdings';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { SelectField, type SelectFieldProps } from '@/components/Fields/SelectField';
import { useRecord } from '@/lib/hooks/useRecord';
import { useRecords } from '@/lib/hooks/useRecords';

const NONE = { value: null, label: 'None', detail: 'The account as a whole' };

interface HoldingFieldProps<Values extends FieldValues> extends Omit<
  SelectFieldProps<Values>,
  'options' | 'remote' | 'onChange'
> {
  accountId: string;
  onChange?: (holding: Holding | undefined) => void;
}

/** One of an account's holdings, or none. */
export function HoldingField<Values extends FieldValues>({
  accountId,
  onChange,
  ...field
}: HoldingFieldProps<Values>): ReactElement {
  const holdings = useRecords('holdings', accountId ? { accountId } : null);
  const chosen = useRecord('holdings', useWatch({ control: field.control, name: field.name })).record;
  const options = holdings.rows.map((holding) => ({
    value: holding.id,
    label: holding.name,
    detail: `${ASSET_CLASS_LABELS[holding.assetClass]} · ${isClosed(holding) ? 'closed' : holding.currency}`,
  }));
  return (
    <SelectField
      {...field}
      remote={holdings}
      valueLabel={chosen?.name ?? field.valueLabel}
      options={holdings.search ? options : [NONE, ...options]}
      onChange={(id) => onChange?.(holdings.rows.find((row) => row.id === id))}
    />
  );
}
