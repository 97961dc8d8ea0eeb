import { formatCents } from '../money/decimal';
import type { DrillTransaction, TransactionsDrill } from '../schemas/drillDowns';
import type { Book } from './book';
import { rangeIn, streamsOf } from './members';
import { type DrillRequest, nextCursorOf, openRow, originalOf } from './openRow';
import { apportion } from './precise';
import { applyRate } from './rates';

/** A book holds no notes, since no figure depends on them. */
export type TransactionLines = Omit<TransactionsDrill, 'items'> & { items: Omit<DrillTransaction, 'note'>[] };

/** The transactions behind a row of income or expenses, rounded so that they add up to it. */
export function drillTransactions(
  book: Book,
  request: DrillRequest & { widgetType: 'income' | 'expenses' },
): TransactionLines {
  const { gauge, selection, now, heading } = openRow(book, request);
  const lines = selection.accounts
    .flatMap(({ account, choices }) => {
      const streams = streamsOf[request.widgetType](account);
      const chosen = new Map(choices.map(({ index, member }) => [index, member]));
      const [from, to] = rangeIn(streams, now.window);
      return streams.transactions.slice(from, to).flatMap((transaction, place) => {
        const member = chosen.get(streams.memberIndexes[from + place]!);
        return member
          ? { transaction, member, rate: gauge.rateOn(transaction.currency, transaction.day) }
          : [];
      });
    })
    .sort(({ transaction: a }, { transaction: b }) => b.day - a.day || (a.id < b.id ? 1 : -1));
  const rounded = apportion(
    lines.map(({ transaction, rate }) => (rate ? applyRate(transaction.cents, rate) : 0n)),
  );

  const { offset, limit } = request;
  const items = lines.slice(offset, offset + limit).map(({ transaction, member, rate }, place) => ({
    id: transaction.id,
    ...originalOf(gauge, transaction.cents, transaction.currency, transaction.day),
    value: rate && formatCents(rounded[offset + place]!),
    accountName: member.account.name,
    holdingName: member.holding?.name ?? null,
    category: transaction.category,
  }));
  return { ...heading, items, nextCursor: nextCursorOf(request, lines.length) };
}
