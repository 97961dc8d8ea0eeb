import { currencySchema, daySchema } from '@family-office/core/schemas/common';
import { router } from 'expo-router';

interface DataRoutes {
  account: { id?: string };
  'edit-account': { id: string };
  holding: { id?: string; accountId?: string };
  'edit-holding': { id: string };
  'close-holding': { id: string };
  valuation: { holdingId?: string; id?: string; date?: string };
  transaction: { id?: string; accountId?: string; holdingId?: string };
  grouping: { id?: string };
  rates: undefined;
  rate: { id?: string; base?: string; quote?: string; date?: string };
  benchmarks: undefined;
  benchmark: { id?: string; symbol?: string };
  'edit-benchmark': { id: string };
  labels: undefined;
  label: { dimension: string; name: string };
  files: { kind?: string };
}

export type DataParams<Name extends keyof DataRoutes> = NonNullable<DataRoutes[Name]> &
  Record<string, string>;

/** Opens one of the screens under /data. Without an id, a record's screen is the form for a new one. */
export function openData<Name extends keyof DataRoutes>(
  name: Name,
  params?: DataRoutes[Name],
  how: 'push' | 'replace' = 'push',
): void {
  router[how]({ pathname: `/data/${name}`, params });
}

// An address can be typed by hand, so what it fills in is checked first.
export const dayParam = (text: string | undefined): string | undefined => daySchema.safeParse(text).data;
export const currencyParam = (text: string | undefined): string | undefined =>
  currencySchema.safeParse(text).data;
