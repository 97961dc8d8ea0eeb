import { formatCents } from '../money/decimal';
import type { TransactionsDrill } from '../schemas/drillDowns';
import type { Book, BookTransaction } from './book';
import { type Member, rangeIn, streamsOf } from './members';
import { type DrillRequest, nextCursorOf, openRow, originalOf } from './openRow';
import { apportion } from './precise';
import { type Rate, applyRate } from './rates';
import { NOT_CHOSEN } from './selection';

/** The transactions behind a row of income or expenses, rounded so that they add up to it. */
export function drillTransactions(
  book: Book,
  request: DrillRequest & { widgetType: 'income' | 'expenses' },
): TransactionsDrill {
  const { gauge, selection, now, heading } = openRow(book, request);
  const found: { transaction: BookTransaction; member: Member; rate: Rate | null }[] = [];
  for (const { account, members, cellOf } of selection.accounts) {
    const streams = streamsOf[request.widgetType](account);
    const [from, to] = rangeIn(streams, now.window);
    for (let place = from; place < to; place += 1) {
      const transaction = streams.transactions[place]!;
      const index = streams.memberIndexes[place]!;
      if (cellOf[index] === NOT_CHOSEN) continue;
      found.push({
        transaction,
        member: members[index]!,
        rate: gauge.rateOn(transaction.currency, transaction.day),
      });
    }
  }
  const lines = found.sort(
    ({ transaction: a }, { transaction: b }) => b.day - a.day || (a.id < b.id ? 1 : -1),
  );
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
    note: transaction.note,
  }));
  return { ...heading, items, nextCursor: nextCursorOf(request, lines.length) };
}
