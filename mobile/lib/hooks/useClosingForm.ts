import { closingDraftOf, closingSchema, type ClosingDraft } from '@family-office/core/entry/closingDraft';
import type { CloseHolding, Holding } from '@family-office/core/schemas/holdings';
import type { FormController } from '@/components/Fields/FormScreen';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useRecords } from './useRecords';
import { useToday } from './useToday';
import { useWrite } from './useWrite';

interface ClosingForm extends FormController<ClosingDraft, CloseHolding> {
  /** The account has a cash holding, other than the one being closed. */
  hasCash: boolean;
}

export function useClosingForm(holding: Holding): ClosingForm {
  const { id, name, accountId } = holding;
  const today = useToday();
  const write = useWrite();
  const cashHoldings = useRecords('holdings', { accountId, assetClass: 'cash' }).rows;

  return {
    form: useSchemaForm(closingSchema(today, holding), closingDraftOf(today, holding)),
    hasCash: cashHoldings.some((cash) => cash.id !== id),
    onSave: (body) =>
      write(
        {
          method: 'POST',
          path: `/holdings/${id}/close`,
          body,
          resource: 'valuations',
          // Until it is sent, it shows as the zero valuation that it will become.
          recordId: `${id}-closing`,
          preview: { holdingId: id, asOf: body.date, marketValue: '0.00', source: 'manual' },
          label: `Closing “${name}”`,
        },
        { inForm: true },
      ),
  };
}
