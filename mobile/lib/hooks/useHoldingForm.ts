import {
  editedHoldingSchema,
  holdingDraftOf,
  newHoldingSchema,
  type HoldingBody,
  type HoldingDraft,
} from '@family-office/core/entry/holdingDraft';
import type { Account } from '@family-office/core/schemas/accounts';
import type { Holding } from '@family-office/core/schemas/holdings';
import { useWatch } from 'react-hook-form';
import type { FormController } from '@/components/Fields/FormScreen';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useLabelEdit, type LabelEdit } from './useLabels';
import { useRecord } from './useRecord';
import { useSaveRecord } from './useSaveRecord';
import { useToday } from './useToday';

interface HoldingForm extends FormController<HoldingDraft, HoldingBody> {
  strategy: LabelEdit;
  onAccountChange: (account: Account) => void;
}

export function useHoldingForm(start: Account | undefined, holding: Holding | undefined): HoldingForm {
  const today = useToday();
  const form = useSchemaForm(
    holding ? editedHoldingSchema : newHoldingSchema(today),
    holdingDraftOf(today, start, holding),
  );
  const account = useRecord('accounts', useWatch({ control: form.control, name: 'accountId' })).record;
  const strategy = useLabelEdit('strategy', holding?.strategy);
  const { save } = useSaveRecord('holdings', holding);

  function derivedFrom({ firstValue }: HoldingBody): Partial<Holding> {
    const accountName = account?.name ?? holding?.accountName ?? '';
    if (!firstValue) return { accountName };
    return {
      accountName,
      firstValuedOn: firstValue.asOf,
      lastValuedOn: firstValue.asOf,
      latestValue: firstValue.marketValue,
    };
  }

  return {
    form,
    strategy,
    onAccountChange: ({ hasCash, currency }) => {
      form.setValue('accountHasCash', hasCash);
      // A stored holding's values are in its own currency, wherever it moves.
      if (!holding && !form.getFieldState('currency').isDirty)
        form.setValue('currency', currency, { shouldValidate: true });
    },
    onSave: (body) =>
      strategy.save(body.strategy, (label) =>
        save({
          label: `Holding “${body.name}”`,
          body: { ...body, strategy: label },
          derived: derivedFrom(body),
        }),
      ),
  };
}
