import { mayBeExchanged, type MoneyDraft, type MoneyPlace } from '@family-office/core/entry/moneyDraft';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '@/components/Fields/AmountField';
import { ChoiceField, type Choice } from '@/components/Fields/ChoiceField';
import type { SchemaForm } from '@/lib/forms/useSchemaForm';
import { AccountField } from './AccountField';
import { CashNotes } from './CashNotes';
import { HoldingField } from './HoldingField';

interface MoneyFieldsProps<Draft extends MoneyDraft, Body> {
  form: SchemaForm<Draft, Body>;
  /** Whether the money reaches the other side, or leaves it. */
  direction: 'to' | 'from';
  date: string;
  onRedate: (date: string) => void;
}

// The form's types do not narrow by themselves to the fields that every such draft shares.
const sharedPart = (form: object): SchemaForm<MoneyDraft, unknown> => form as SchemaForm<MoneyDraft, unknown>;

/** The other side of money that moves between two of the family's accounts. */
export function OtherAccountFields<Draft extends MoneyDraft, Body>({
  form,
  direction,
  date,
  onRedate,
}: MoneyFieldsProps<Draft, Body>): ReactElement {
  const { control, setValue } = sharedPart(form);
  const [currency, accountId, holdingId, otherCurrency] = useWatch({
    control,
    name: ['currency', 'otherAccountId', 'otherHoldingId', 'otherCurrency'],
  });

  function changeCurrency(changed: string): void {
    if (changed === otherCurrency) return;
    setValue('otherCurrency', changed);
    setValue('otherAmount', '');
  }

  return (
    <>
      <AccountField
        control={control}
        name="otherAccountId"
        label={direction === 'to' ? 'To account' : 'From account'}
        onChange={(account) => {
          setValue('otherHoldingId', null);
          changeCurrency(account.currency);
        }}
      />
      {accountId !== '' && (
        <HoldingField
          control={control}
          name="otherHoldingId"
          accountId={accountId}
          label={direction === 'to' ? 'To holding' : 'From holding'}
          hint="With none, it is that account's cash."
          onChange={(holding) => holding && changeCurrency(holding.currency)}
        />
      )}
      {mayBeExchanged({ currency, otherCurrency }) && (
        <AmountField
          control={control}
          name="otherAmount"
          label={`Amount in ${otherCurrency}`}
          currency={otherCurrency}
          hint={`Leave it empty if the money stayed in ${currency}.`}
        />
      )}
      <CashNotes
        accountId={accountId}
        holdingId={holdingId}
        currency={otherCurrency}
        kind={direction === 'to' ? 'contribution' : 'withdrawal'}
        date={date}
        onRedate={onRedate}
      />
    </>
  );
}

const ELSEWHERE: Choice<MoneyPlace>[] = [
  { value: 'account', label: 'Another account', hint: 'Recorded as a transfer between the two.' },
  {
    value: 'outside',
    label: 'Outside this portfolio',
    hint: 'Recorded as money entering or leaving the portfolio.',
  },
];

export const WITHIN_ACCOUNT: Choice<MoneyPlace> = {
  value: 'same',
  label: 'Within this account',
  hint: 'For a switch from one of its holdings to another. Record the other trade too.',
};

export const ACCOUNT_CASH: Choice<MoneyPlace> = { value: 'same', label: "This account's cash" };

/** Asks where the money for a trade came from or went. `here` is the answer that keeps it in the account, if any. */
export function MoneyFields<Draft extends MoneyDraft, Body>({
  here,
  ...props
}: MoneyFieldsProps<Draft, Body> & { here?: Choice<MoneyPlace> }): ReactElement {
  const { control } = sharedPart(props.form);
  const money = useWatch({ control, name: 'money' });
  return (
    <>
      <ChoiceField
        control={control}
        name="money"
        label={props.direction === 'to' ? 'Where did the money go?' : 'Where did the money come from?'}
        options={here ? [here, ...ELSEWHERE] : ELSEWHERE}
      />
      {money === 'account' && <OtherAccountFields {...props} />}
    </>
  );
}
