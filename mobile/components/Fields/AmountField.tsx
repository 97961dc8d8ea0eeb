import { formatCount, formatNumber, STEALTH_MASK } from '@family-office/core/format/amounts';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { Text } from '@/components/Kit/Text';
import { deviceDecimalMark } from '@/lib/device/decimalMark';
import {
  DECIMALS,
  entryOf,
  isReadNumber,
  textOf,
  type NumberEntry,
  type NumberKind,
} from '@/lib/forms/numberEntry';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { useStealth } from '@/lib/hooks/useStealth';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { LineInput } from './LineInput';

// The decimal pad has no minus, nor has "numeric" on iOS.
const SIGNED_KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

interface AmountFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** A rate or an index's close is public, so Stealth leaves it alone. */
  kind?: NumberKind;
  currency?: string;
  allowNegative?: boolean;
  placeholder?: string;
}

/** The form holds the number as a plain decimal, however it was typed. */
export function AmountField<Values extends FieldValues>(props: AmountFieldProps<Values>): ReactElement {
  const { control, name, label, hint, kind = 'amount', currency, allowNegative, placeholder } = props;
  const { field, fieldState } = useController({ control, name });
  const amountText = useAmountText();
  const masked = useStealth().stealth && kind !== 'rate';
  const [mark] = useState(deviceDecimalMark);
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState<NumberEntry>();

  const value: string = field.value ?? '';
  const entry = typed?.value === value ? typed : undefined;
  // Even masked text would give away its length, so it shows only while it is being typed.
  const text = masked ? (focused && entry?.text) || '' : (entry?.text ?? textOf(value, mark));
  const problem = !focused || fieldState.error ? entry?.problem : undefined;

  function reading(): string {
    if (masked) {
      const decimals = value.split('.')[1]?.length ?? 0;
      return decimals === 0
        ? 'Read as a whole number'
        : `Read as a number with ${formatCount(decimals, 'decimal')}`;
    }
    return `Read as ${currency ? amountText(value, currency) : formatNumber(value, DECIMALS[kind])}`;
  }

  return (
    <FieldFrame
      label={label}
      hint={entry && isReadNumber(value) ? reading() : hint}
      error={problem ?? (fieldState.error && value === '' ? 'Enter a number' : fieldState.error?.message)}
      focused={focused}
    >
      <LineInput
        ref={field.ref}
        accessibilityLabel={label}
        value={text}
        placeholder={masked && value !== '' ? STEALTH_MASK : placeholder}
        secureTextEntry={masked}
        keyboardType={allowNegative ? SIGNED_KEYPAD : 'decimal-pad'}
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(changed) => {
          const next = entryOf(changed, kind, mark);
          setTyped(next);
          field.onChange(next.value);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          field.onBlur();
        }}
      />
      {currency ? <Text variant="label">{currency}</Text> : null}
    </FieldFrame>
  );
}
