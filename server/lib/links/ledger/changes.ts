import type { SyncChanges } from '@family-office/core/schemas/links';

export function addChanges(parts: Partial<SyncChanges>[]): SyncChanges {
  const total = (field: keyof SyncChanges): number =>
    parts.reduce((sum, part) => sum + (part[field] ?? 0), 0);
  return {
    transactionsAdded: total('transactionsAdded'),
    transactionsChanged: total('transactionsChanged'),
    transactionsRemoved: total('transactionsRemoved'),
    holdingsAdded: total('holdingsAdded'),
    holdingsClosed: total('holdingsClosed'),
    valuationsChanged: total('valuationsChanged'),
  };
}
