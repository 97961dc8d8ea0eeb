import { formatAmount, type AmountOptions } from '@family-office/core/format/amounts';
import { useCallback } from 'react';
import { useStealth } from './useStealth';

export type AmountStyle = Omit<AmountOptions, 'masked'>;
export type AmountText = (value: string | null, currency: string, style?: AmountStyle) => string;

/** The only way from an amount to text in the app, so that Stealth misses none. */
export function useAmountText(): AmountText {
  const { stealth } = useStealth();
  return useCallback(
    (value, currency, style) => formatAmount(value, currency, { ...style, masked: stealth }),
    [stealth],
  );
}
