import type { RateDraft } from '@family-office/core/entry/simpleDrafts';
import type { FxRate } from '@family-office/core/schemas/marketData';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormGate } from '@/components/Data/RecordGate';
import { AmountField } from '@/components/Fields/AmountField';
import { CurrencyField } from '@/components/Fields/CurrencyField';
import { DateField } from '@/components/Fields/DateField';
import { FieldPair } from '@/components/Fields/FieldFrame';
import { FormScreen } from '@/components/Fields/FormScreen';
import { useRateForm } from '@/lib/hooks/useRateForm';
import { currencyParam, dayParam, type DataParams } from '@/lib/ledger/routes';

export function RateFormScreen(): ReactElement {
  const { id, base, quote, date } = useLocalSearchParams<DataParams<'rate'>>();
  const start = { base: currencyParam(base), quote: currencyParam(quote), date: dayParam(date) };
  return (
    <FormGate collection="fxRates" id={id} title="Exchange rate" blank={<RateForm start={start} />}>
      {(stored) => <RateForm stored={stored} />}
    </FormGate>
  );
}

function RateForm({ stored, start }: { stored?: FxRate; start?: Partial<RateDraft> }): ReactElement {
  const controller = useRateForm(stored, start);
  const { control } = controller.form;
  const [base, quote] = useWatch({ control, name: ['base', 'quote'] });
  return (
    <FormScreen {...controller} title={stored ? 'Edit rate' : 'New rate'} backTo="/data/rates">
      <FieldPair>
        <CurrencyField control={control} name="base" label="From" />
        <CurrencyField control={control} name="quote" label="To" />
      </FieldPair>
      <AmountField
        control={control}
        name="rate"
        kind="rate"
        label={base ? `1 ${base} in ${quote}` : 'Rate'}
        hint="It serves the other way round too."
      />
      <DateField
        control={control}
        name="date"
        label="Date"
        hint="It converts values and transactions from this day on, until the next rate."
      />
    </FormScreen>
  );
}
