import {
  asksHowAcquired,
  isPurchase,
  type HoldingBody,
  type HoldingDraft,
} from '@family-office/core/entry/holdingDraft';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { CashNotes } from '@/components/DataFields/CashNotes';
import { MoneyFields, WITHIN_ACCOUNT } from '@/components/DataFields/MoneyFields';
import { AmountField } from '@/components/Fields/AmountField';
import { ChoiceField } from '@/components/Fields/ChoiceField';
import { DateField } from '@/components/Fields/DateField';
import type { SchemaForm } from '@/lib/forms/useSchemaForm';

const WAYS_ACQUIRED = [
  { value: true, label: 'Already owned', hint: 'Its first value is an opening balance, not a gain.' },
  {
    value: false,
    label: 'Bought in this account',
    hint: 'The buy is recorded too, so its return starts from the price.',
  },
];

export function FirstValueFields({ form }: { form: SchemaForm<HoldingDraft, HoldingBody> }): ReactElement {
  const { control } = form;
  const draft = useWatch({ control }) as HoldingDraft;
  const { accountId, currency, boughtOn } = draft;
  const bought = isPurchase(draft);
  const redate = (day: string): void => form.setValue('boughtOn', day, { shouldDirty: true });

  return (
    <>
      {asksHowAcquired(draft) && (
        <ChoiceField
          control={control}
          name="alreadyOwned"
          label="Already owned, or bought?"
          options={WAYS_ACQUIRED}
        />
      )}
      {bought && (
        <>
          <AmountField
            control={control}
            name="price"
            label="Price paid"
            currency={currency}
            hint="For all of it, with costs."
          />
          <DateField control={control} name="boughtOn" label="Bought on" />
          {draft.accountHasCash ? (
            <CashNotes
              accountId={accountId}
              currency={currency}
              kind="withdrawal"
              date={boughtOn}
              onRedate={redate}
            />
          ) : (
            <MoneyFields
              form={form}
              direction="from"
              here={WITHIN_ACCOUNT}
              date={boughtOn}
              onRedate={redate}
            />
          )}
        </>
      )}
      <AmountField
        control={control}
        name="marketValue"
        label="Value"
        currency={currency}
        allowNegative
        hint={
          bought ? 'Leave it empty to value it at its price.' : 'For all of it. Enter a debt with a minus.'
        }
      />
      {(!bought || draft.marketValue !== '') && <DateField control={control} name="asOf" label="As of" />}
    </>
  );
}
