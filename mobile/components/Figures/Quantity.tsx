import { formatQuantity } from '@family-office/core/format/amounts';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/Kit/Text';
import { useStealth } from '@/lib/hooks/useStealth';

interface QuantityProps extends Omit<TextProps, 'children'> {
  value: string | null;
}

/** A number of units, masked under Stealth because a public price turns it into an amount. */
export function Quantity({ value, ...props }: QuantityProps): ReactElement {
  const { stealth } = useStealth();
  return <Text {...props}>{formatQuantity(value, { masked: stealth })}</Text>;
}
