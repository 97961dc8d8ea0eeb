import type { ReactElement } from 'react';
import { BenchmarkCurrencyField } from '@/components/DataFields/BenchmarkCurrencyField';
import { AmountField } from '@/components/Fields/AmountField';
import { DateField } from '@/components/Fields/DateField';
import { FormScreen } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { Banner } from '@/components/Kit/Banner';
import { useCloseForm } from '@/lib/hooks/useCloseForm';
import { openData } from '@/lib/ledger/routes';

export function CloseForm({ symbol = '' }: { symbol?: string }): ReactElement {
  const { symbols, series, continueWithNext, ...controller } = useCloseForm(symbol);
  const { control } = controller.form;
  return (
    <FormScreen
      {...controller}
      title={symbol ? 'New close' : 'New benchmark'}
      backTo="/data/benchmarks"
      saveAnd={{ label: 'Save and add another', next: continueWithNext }}
    >
      <Banner
        tone="info"
        title="A return takes two closes"
        message="Add one for each month's end, or import years of them at once."
        action={{ label: 'Import', onPress: () => openData('files', { kind: 'benchmarks' }) }}
      />
      <TextField
        control={control}
        name="symbol"
        label="Symbol"
        placeholder="SPX"
        autoCapitalize="characters"
        autoCorrect={false}
        suggestions={symbols}
      />
      {!series && <BenchmarkCurrencyField control={control} name="currency" />}
      <DateField control={control} name="date" label="Date" hint="It replaces any close of that day." />
      <AmountField control={control} name="close" kind="rate" label="Closing level" />
    </FormScreen>
  );
}
