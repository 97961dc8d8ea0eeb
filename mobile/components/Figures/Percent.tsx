import { formatPercent, type PercentOptions } from '@family-office/core/format/percentages';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/Kit/Text';
import { toneOf } from './toneOf';

interface PercentProps extends PercentOptions, Omit<TextProps, 'children'> {
  /** A ratio: "0.048780" shows as 4.88%, and null as n/a. */
  value: string | null;
}

/** Stays visible under Stealth. A signed one is green or red, unless it is given a tone. */
export function Percent({ value, signed, decimals, tone, ...props }: PercentProps): ReactElement {
  const text = formatPercent(value, { signed, decimals });
  return (
    <Text tabular tone={tone ?? (signed ? toneOf(text) : undefined)} {...props}>
      {text}
    </Text>
  );
}
