import { formatDay } from '@family-office/core/format/dates';
import type { Holding } from '@family-office/core/schemas/holdings';
import type { Valuation } from '@family-office/core/schemas/valuations';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormGate, RecordGate } from '@/components/Data/RecordGate';
import { AmountField } from '@/components/Fields/AmountField';
import { DateField } from '@/components/Fields/DateField';
import { FormScreen } from '@/components/Fields/FormScreen';
import { Banner } from '@/components/Kit/Banner';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { useValuationForm, ZERO_VALUE_WARNING } from '@/lib/hooks/useValuationForm';
import { dayParam, openData, type DataParams } from '@/lib/ledger/routes';

export function ValuationFormScreen(): ReactElement {
  const { id, holdingId, date } = useLocalSearchParams<DataParams<'valuation'>>();
  const formFor = (valuation?: Valuation): ReactElement => (
    <RecordGate forForm collection="holdings" id={valuation?.holdingId ?? holdingId} title="Value">
      {(holding) => <ValuationForm holding={holding} valuation={valuation} date={dayParam(date)} />}
    </RecordGate>
  );
  return (
    <FormGate collection="valuations" id={id} title="Value" blank={formFor()}>
      {formFor}
    </FormGate>
  );
}

function ValuationForm({
  holding,
  valuation,
  date,
}: {
  holding: Holding;
  valuation?: Valuation;
  date?: string;
}): ReactElement {
  const { id, currency, latestValue, lastValuedOn } = holding;
  const { closes, ...controller } = useValuationForm(holding, valuation, date);
  const { control, reset } = controller.form;
  const amountText = useAmountText();

  function closeInstead(): void {
    reset();
    // After the next draw, when the emptied form no longer asks before it is left.
    requestAnimationFrame(() => openData('close-holding', { id }, 'replace'));
  }

  return (
    <FormScreen
      {...controller}
      title={valuation ? 'Edit value' : 'New value'}
      subtitle={holding.name}
      backTo="/data/holdings"
    >
      <AmountField
        control={control}
        name="marketValue"
        label="Value"
        currency={currency}
        allowNegative
        hint={
          lastValuedOn
            ? `Last valued at ${amountText(latestValue, currency)} on ${formatDay(lastValuedOn)}`
            : 'For all of it. Enter a debt with a minus.'
        }
      />
      <DateField control={control} name="asOf" label="As of" />
      {closes && (
        <Banner
          title="Was it sold?"
          message={ZERO_VALUE_WARNING}
          action={valuation ? undefined : { label: 'Close it', onPress: closeInstead }}
        />
      )}
    </FormScreen>
  );
}
