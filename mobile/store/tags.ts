/** Any change to a portfolio's data can alter the other lists' counts and every report. */
export const LEDGER_TAGS = [
  'accounts',
  'holdings',
  'valuations',
  'transactions',
  'groupings',
  'fxRates',
  'benchmarks',
  'links',
  'reports',
] as const;

export const TAGS = [...LEDGER_TAGS, 'me', 'portfolios', 'members', 'views', 'notificationPrefs'] as const;

export type Tag = (typeof TAGS)[number];

export function tagsChangedBy(resource: Tag): readonly Tag[] {
  return (LEDGER_TAGS as readonly Tag[]).includes(resource) ? LEDGER_TAGS : [resource];
}
