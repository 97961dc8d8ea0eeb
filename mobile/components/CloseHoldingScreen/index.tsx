import { isDebt } from '@family-office/core/entry/closingDraft';
import type { Holding } from '@family-office/core/schemas/holdings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormGate } from '@/components/Data/RecordGate';
import { CashNotes } from '@/components/DataFields/CashNotes';
import { ACCOUNT_CASH, MoneyFields, WITHIN_ACCOUNT } from '@/components/DataFields/MoneyFields';
import { AmountField } from '@/components/Fields/AmountField';
import { ChoiceField } from '@/components/Fields/ChoiceField';
import { DateField } from '@/components/Fields/DateField';
import { FormScreen } from '@/components/Fields/FormScreen';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { useClosingForm } from '@/lib/hooks/useClosingForm';
import type { DataParams } from '@/lib/ledger/routes';

const ASSET_ENDINGS = [
  {
    value: false,
    label: 'Sold or paid out',
    hint: 'Its value becomes zero from this day, and its history stays.',
  },
  { value: true, label: 'Written off', hint: 'Nothing came back, so all of its value counts as a loss.' },
];
const DEBT_ENDINGS = [
  { value: false, label: 'Paid off', hint: 'Its value becomes zero from this day, and its history stays.' },
  { value: true, label: 'Written off', hint: 'Nothing was paid, so all of the debt counts as a gain.' },
];

export function CloseHoldingScreen(): ReactElement {
  const { id } = useLocalSearchParams<DataParams<'close-holding'>>();
  return (
    <FormGate collection="holdings" id={id} title="Close holding">
      {(holding) => <ClosingForm holding={holding} />}
    </FormGate>
  );
}

function ClosingForm({ holding }: { holding: Holding }): ReactElement {
  const { accountId, currency, latestValue } = holding;
  const { hasCash, ...controller } = useClosingForm(holding);
  const { form } = controller;
  const { control } = form;
  const [date, writeOff, money] = useWatch({ control, name: ['date', 'writeOff', 'money'] });
  const amountText = useAmountText();
  const debt = isDebt(holding);
  const redate = (day: string): void => form.setValue('date', day, { shouldDirty: true });

  return (
    <FormScreen {...controller} title="Close holding" subtitle={holding.name} backTo="/data/holdings">
      <ChoiceField
        control={control}
        name="writeOff"
        label="What happened?"
        options={debt ? DEBT_ENDINGS : ASSET_ENDINGS}
      />
      <DateField control={control} name="date" label="Date" />
      {!writeOff && (
        <>
          <AmountField
            control={control}
            name="amount"
            label={debt ? 'Amount paid' : 'Amount received'}
            currency={currency}
            hint={`Last valued at ${amountText(latestValue, currency)}`}
          />
          <MoneyFields
            form={form}
            direction={debt ? 'from' : 'to'}
            here={hasCash ? ACCOUNT_CASH : WITHIN_ACCOUNT}
            date={date}
            onRedate={redate}
          />
          {money === 'same' && hasCash && (
            <CashNotes
              accountId={accountId}
              currency={currency}
              kind={debt ? 'withdrawal' : 'contribution'}
              date={date}
              onRedate={redate}
            />
          )}
        </>
      )}
    </FormScreen>
  );
}
