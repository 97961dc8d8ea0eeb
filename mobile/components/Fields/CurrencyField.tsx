import { CURRENCIES } from '@family-office/core/money/currencies';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from './OptionList';
import { SelectField, type SelectFieldProps } from './SelectField';

const MOST_HELD = ['USD', 'EUR', 'GBP', 'CHF', 'JPY', 'CAD', 'AUD', 'SGD', 'HKD'];

const rank = (code: string): number =>
  MOST_HELD.includes(code) ? MOST_HELD.indexOf(code) : MOST_HELD.length;

const OPTIONS: Option[] = [...CURRENCIES]
  .sort((a, b) => rank(a.code) - rank(b.code))
  .map(({ code, name }) => ({ value: code, label: code, detail: name }));

interface CurrencyFieldProps<Values extends FieldValues> extends Omit<
  SelectFieldProps<Values>,
  'options' | 'remote'
> {
  /** Offers this as the choice of no currency. */
  noneLabel?: string;
}

export function CurrencyField<Values extends FieldValues>({
  noneLabel,
  ...props
}: CurrencyFieldProps<Values>): ReactElement {
  return (
    <SelectField {...props} options={noneLabel ? [{ value: null, label: noneLabel }, ...OPTIONS] : OPTIONS} />
  );
}
