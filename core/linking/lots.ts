import { QUANTITY_SCALE, formatCents, formatScaled, trimZeros } from '../money/decimal';
import { groupBy, sumCents } from './collections';
import type { Position } from './model';
import { compareText, plainText } from './text';

export interface Lot {
  name: string;
  symbol: string | null;
  /** Scaled like a quantity. */
  shares: bigint;
  cents: bigint;
}

/** Not the provider's id, which differs between lots and may be reissued. */
export const positionKey = ({ name, symbol }: Pick<Lot, 'name' | 'symbol'>): string =>
  symbol ? `symbol ${symbol.toUpperCase()}` : `name ${plainText(name)}`;

/** One position for each security. One listed with no shares and no value has been sold. */
export function sumLots(lots: Lot[]): Position[] {
  return [...groupBy(lots, positionKey)]
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([key, ofSecurity]) => {
      const shares = ofSecurity.reduce((sum, lot) => sum + lot.shares, 0n);
      const cents = sumCents(ofSecurity);
      if (!ofSecurity[0] || (shares === 0n && cents === 0n)) return [];
      const { name, symbol } = ofSecurity[0];
      return {
        key,
        name,
        symbol,
        shares: trimZeros(formatScaled(shares, QUANTITY_SCALE)),
        value: formatCents(cents),
      };
    });
}
