import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { CurrencyField } from '@/components/Fields/CurrencyField';
import type { FieldProps } from '@/components/Fields/FieldFrame';

export function BenchmarkCurrencyField<Values extends FieldValues>(
  field: Pick<FieldProps<Values>, 'control' | 'name'>,
): ReactElement {
  return (
    <CurrencyField
      {...field}
      label="Currency"
      noneLabel="None"
      hint="With one, its closes are converted for a view in another currency."
    />
  );
}
