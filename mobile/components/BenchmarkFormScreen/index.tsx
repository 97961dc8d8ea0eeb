import { updateBenchmarkSchema, type Benchmark } from '@family-office/core/schemas/marketData';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormGate } from '@/components/Data/RecordGate';
import { BenchmarkCurrencyField } from '@/components/DataFields/BenchmarkCurrencyField';
import { FormScreen } from '@/components/Fields/FormScreen';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useSaveRecord } from '@/lib/hooks/useSaveRecord';
import type { DataParams } from '@/lib/ledger/routes';

export function BenchmarkFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<DataParams<'edit-benchmark'>>();
  return (
    <FormGate collection="benchmarks" id={id} title="Benchmark">
      {(series) => <BenchmarkForm series={series} />}
    </FormGate>
  );
}

function BenchmarkForm({ series }: { series: Benchmark }): ReactElement {
  const form = useSchemaForm(updateBenchmarkSchema, { currency: series.currency });
  const { save } = useSaveRecord('benchmarks', series);
  return (
    <FormScreen
      form={form}
      title="Edit benchmark"
      subtitle={series.symbol}
      backTo="/data/benchmarks"
      onSave={(body) => save({ label: `Benchmark “${series.symbol}”`, body })}
    >
      <BenchmarkCurrencyField control={form.control} name="currency" />
    </FormScreen>
  );
}
