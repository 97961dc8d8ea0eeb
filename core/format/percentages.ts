import { digitsOf, groupThousands, signOf } from './digits';

export const NOT_APPLICABLE = 'n/a';

export interface PercentOptions {
  /** Puts a plus before a positive figure, for returns and changes. */
  signed?: boolean;
  decimals?: number;
}

function hundredfold(ratio: string, decimals: number): string {
  const { whole, fraction } = digitsOf(ratio, decimals, 2);
  return decimals > 0 ? `${groupThousands(whole)}.${fraction}` : groupThousands(whole);
}

/** Writes a ratio as a percentage: "0.048780" is 4.88%. */
export function formatPercent(ratio: string | null, options: PercentOptions = {}): string {
  if (ratio === null) return NOT_APPLICABLE;
  const figure = hundredfold(ratio, options.decimals ?? 2);
  return `${signOf(ratio, figure, options.signed)}${figure}%`;
}

/** Writes the size of a difference between two returns: "-0.0063" is 0.63 points. */
export function formatPoints(difference: string): string {
  return `${hundredfold(difference, 2)} points`;
}

export type Direction = 'up' | 'down' | 'flat';

/** Which way a written figure points, so that its colour always agrees with its sign. */
export function directionOf(signedText: string): Direction {
  if (signedText.startsWith('+')) return 'up';
  return signedText.startsWith('−') ? 'down' : 'flat';
}
