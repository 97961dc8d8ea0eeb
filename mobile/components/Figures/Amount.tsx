import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/Kit/Text';
import { useAmountText, type AmountStyle } from '@/lib/hooks/useAmountText';
import { toneOf } from './toneOf';

interface AmountProps extends AmountStyle, Omit<TextProps, 'children'> {
  value: string | null;
  currency: string;
}

/** An amount of money, masked under Stealth. A signed one is green or red, unless it is given a tone. */
export function Amount({ value, currency, form, signed, tone, ...props }: AmountProps): ReactElement {
  const text = useAmountText()(value, currency, { form, signed });
  return (
    <Text tabular tone={tone ?? (signed ? toneOf(text) : undefined)} {...props}>
      {text}
    </Text>
  );
}
