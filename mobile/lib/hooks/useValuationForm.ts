import { valuationDraftSchema, type ValuationDraft } from '@family-office/core/entry/simpleDrafts';
import { formatDay } from '@family-office/core/format/dates';
import type { Holding } from '@family-office/core/schemas/holdings';
import type { Valuation } from '@family-office/core/schemas/valuations';
import { useWatch } from 'react-hook-form';
import type { FormController, SaveOutcome } from '@/components/Fields/FormScreen';
import { useConfirm } from '@/components/Kit/Confirm';
import { isReadNumber } from '@/lib/forms/numberEntry';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useConfirmRevaluing } from './useConfirmReplacing';
import { useDeleteRecord } from './useDeleteRecord';
import { useSaveRecord } from './useSaveRecord';
import { useToday } from './useToday';

interface ValuationForm extends FormController<ValuationDraft, ValuationDraft> {
  /** A zero would close the holding without saying where the money went. */
  closes: boolean;
}

export const ZERO_VALUE_WARNING =
  'Unless a sale or a withdrawal is recorded too, all of its value counts as lost.';

export function useValuationForm(
  holding: Holding,
  valuation: Valuation | undefined,
  date: string | undefined,
): ValuationForm {
  const today = useToday();
  const form = useSchemaForm(valuationDraftSchema(today), {
    asOf: valuation?.asOf ?? date ?? today,
    marketValue: valuation?.marketValue ?? '',
  });
  const typed = useWatch({ control: form.control, name: 'marketValue' });
  const { save } = useSaveRecord('valuations', valuation);
  const deleteRecord = useDeleteRecord('valuations');
  const confirmRevaluing = useConfirmRevaluing();
  const confirm = useConfirm();

  const valueBefore = Number(valuation?.marketValue ?? holding.latestValue);
  const closes =
    isReadNumber(typed) && Number(typed) === 0 && valueBefore > 0 && holding.assetClass !== 'cash';

  async function onSave(body: ValuationDraft): Promise<SaveOutcome> {
    const agreed =
      (!closes ||
        (await confirm({
          title: 'Value it at zero?',
          message: ZERO_VALUE_WARNING,
          confirmLabel: 'Save zero',
        }))) &&
      (body.asOf === valuation?.asOf || (await confirmRevaluing(holding, body.asOf)));
    if (!agreed) return { status: 'cancelled' };
    return save({
      label: `The value of “${holding.name}”`,
      body: { ...body, holdingId: holding.id },
      derived: { source: 'manual' },
    });
  }

  return {
    form,
    closes,
    onSave,
    removal: valuation && {
      label: 'Delete value',
      remove: () =>
        deleteRecord({
          id: valuation.id,
          name: `the value of ${formatDay(valuation.asOf)}`,
          loss: `The value before it, if “${holding.name}” has one, counts until the next. Transactions stay as they are.`,
        }),
    },
  };
}
