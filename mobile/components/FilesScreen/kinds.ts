import type { FileKind } from '@family-office/core/schemas/imports';

export const KINDS: Record<FileKind, { label: string; columns: string; hasAmounts: boolean }> = {
  valuations: {
    label: 'Valuations',
    columns:
      'Columns: account, holding, date and value. Missing accounts and holdings are created, so start with this one.',
    hasAmounts: true,
  },
  transactions: {
    label: 'Transactions',
    columns: 'Columns: account, date, kind and amount. The template shows the optional ones.',
    hasAmounts: true,
  },
  'fx-rates': {
    label: 'Rates',
    columns: "Columns: date, base, quote and rate. The ECB's files work as published.",
    hasAmounts: false,
  },
  benchmarks: {
    label: 'Benchmarks',
    columns: 'A date and a close on each row, as FRED, Yahoo and Stooq export them.',
    hasAmounts: false,
  },
};
