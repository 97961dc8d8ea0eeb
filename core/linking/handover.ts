import type { Day } from '../calendar/days';
import { absolute, formatCents, parseCents } from '../money/decimal';
import { ADJUSTMENT_CATEGORY } from './categories';
import { groupBy, sumCents } from './collections';
import {
  BALANCE_KEY,
  type Feed,
  type Handover,
  type IdMaker,
  type Series,
  type TransactionRow,
  type WantedRows,
  holdingIdOf,
} from './model';
import { flowKind, isFlow } from './postings';

interface Difference {
  holdingId: string | null;
  currency: string;
  cents: bigint;
}

const paysIn = (kind: TransactionRow['kind']): boolean => kind === 'income' || kind === 'contribution';

function reversalOf({ holdingId, currency, kind, amount }: TransactionRow): Difference {
  const cents = parseCents(amount);
  return { holdingId, currency, cents: paysIn(kind) ? -cents : cents };
}

function adjustments(feed: Feed, day: Day, differences: Difference[], idOf: IdMaker): TransactionRow[] {
  const groups = groupBy(differences, ({ holdingId, currency }) => `handover ${holdingId} ${currency}`);
  return [...groups].flatMap(([key, group]) => {
    const cents = sumCents(group);
    if (!group[0] || cents === 0n) return [];
    return {
      id: idOf(feed.id, key),
      accountId: feed.accountId,
      holdingId: group[0].holdingId,
      date: day,
      kind: flowKind(cents),
      amount: formatCents(absolute(cents)),
      currency: group[0].currency,
      category: ADJUSTMENT_CATEGORY,
      note: 'From the value kept by hand to the linked value',
      household: false,
      externalId: null,
      inferred: false,
      transferId: null,
    };
  });
}

/**
 * Makes a linked account's rows carry on from a history kept by hand. The link takes over at its first value after
 * that history. Whatever differs on that day is a contribution or a withdrawal, so it is neither gain nor loss.
 */
export function continueHandKept(
  feed: Feed,
  handover: Handover,
  rows: WantedRows,
  idOf: IdMaker,
): WantedRows {
  const keptUntil = handover.keptUntil ?? '';
  const linkedDays = rows.valuations.get(holdingIdOf(feed, BALANCE_KEY, idOf))?.keys() ?? [];
  const day = [...linkedDays].find((each) => each > (handover.valuedUntil ?? '') && each >= keptUntil);
  if (!day) return { holdings: [], valuations: new Map(), transactions: [] };

  const valuations = new Map<string, Series>();
  for (const [holdingId, values] of rows.valuations) {
    const since = [...values].filter(([date]) => date >= day);
    if (since.length > 0) valuations.set(holdingId, new Map(since));
  }
  const differences: Difference[] = handover.waiting.map(({ amount, ...place }) => ({
    ...place,
    cents: -parseCents(amount),
  }));
  for (const { id, currency, value } of handover.holdings) {
    const linkedValue = valuations.get(id)?.get(day) ?? 0n;
    valuations.set(id, new Map([[day, linkedValue], ...(valuations.get(id) ?? [])]));
    differences.push({ holdingId: id, currency, cents: linkedValue - parseCents(value) });
  }

  const byHand = new Set(handover.holdings.map(({ id }) => id));
  const transactions = rows.transactions
    .filter(({ date, inferred }) => date > (inferred ? day : keptUntil))
    .map((row) => {
      // Naming no holding, a dividend or a trade from before the takeover moves nothing in the returns.
      const mayName = valuations.has(row.holdingId ?? '') && (row.date > day || isFlow(row));
      return mayName ? row : { ...row, holdingId: null };
    });
  const early = groupBy(
    transactions.filter(({ date }) => date <= day),
    ({ holdingId }) => holdingId,
  );
  for (const [holdingId, values] of valuations) {
    const flows = early.get(holdingId) ?? [];
    if (!byHand.has(holdingId)) {
      // A new holding's first value is an opening balance, and needs no adjusting, unless money was paid into it.
      if (!flows.some(({ kind }) => paysIn(kind))) continue;
      differences.push({ holdingId, currency: feed.currency, cents: values.get(day) ?? 0n });
    }
    differences.push(...flows.map(reversalOf));
  }

  return {
    holdings: rows.holdings
      .filter(({ id }) => valuations.has(id))
      .map((holding) => ({ ...holding, adopted: byHand.has(holding.id) })),
    valuations,
    transactions: transactions.concat(adjustments(feed, day, differences, idOf)),
  };
}
