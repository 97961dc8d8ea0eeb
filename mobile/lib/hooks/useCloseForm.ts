import { closeDraftSchema, type CloseDraft } from '@family-office/core/entry/simpleDrafts';
import { formatDay } from '@family-office/core/format/dates';
import type { Benchmark } from '@family-office/core/schemas/marketData';
import { useWatch } from 'react-hook-form';
import type { FormController } from '@/components/Fields/FormScreen';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { openData } from '@/lib/ledger/routes';
import { showToast } from '@/lib/toast';
import { useRecords } from './useRecords';
import { useSaveRecord } from './useSaveRecord';
import { useToday } from './useToday';

interface CloseForm extends FormController<CloseDraft, CloseDraft> {
  symbols: string[];
  /** The series that the typed symbol names, if there is one already. */
  series: Benchmark | undefined;
  /** Leaves the form open for the next close, in place of going back. */
  continueWithNext: () => void;
}

export function useCloseForm(symbol: string): CloseForm {
  const today = useToday();
  const form = useSchemaForm(closeDraftSchema(today), { symbol, currency: null, date: today, close: '' });
  const typed = useWatch({ control: form.control, name: 'symbol' }).trim();
  const all = useRecords('benchmarks').rows;
  const series = all.find((row) => row.symbol === typed);
  const { save } = useSaveRecord('benchmarkCloses');

  return {
    form,
    series,
    symbols: all.map((row) => row.symbol),
    onSave: (close) =>
      save({
        label: `The close of ${close.symbol} on ${formatDay(close.date)}`,
        body: series ? { ...close, currency: undefined } : close,
        derived: { benchmarkId: series?.id },
      }),
    continueWithNext: () => {
      showToast({ message: `Saved the close of ${formatDay(form.getValues('date'))}`, tone: 'success' });
      openData('benchmark', { symbol: typed }, 'replace');
    },
  };
}
