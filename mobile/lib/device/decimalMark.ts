import type { DecimalMark } from '@family-office/core/money/numberText';
import { getLocales } from 'expo-localization';

/** The mark that the device's region writes before decimals. */
export const deviceDecimalMark = (): DecimalMark =>
  getLocales()[0]?.decimalSeparator === ',' ? 'comma' : 'point';
