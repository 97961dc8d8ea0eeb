import { randomUUID } from 'node:crypto';
import type { Day } from '@family-office/core/calendar/days';
import { type DayRange, periodsUpTo } from '@family-office/core/calendar/periods';
import type { AssetClass } from '@family-office/core/schemas/holdings';
import type { TransactionKind } from '@family-office/core/schemas/transactions';
import type { transactions, valuations } from '@/db/schema/ledger';
import type { SampleAccount } from './catalogue';
import { HABITS, type Habit } from './habits';
import { holdingGrowth, noise } from './market';

const MONTHS = 60;

export interface Position {
  id: string;
  name: string;
  assetClass: AssetClass;
  strategy: string | null;
  account: SampleAccount & { id: string };
  value: number;
}

export interface History {
  valuations: (typeof valuations.$inferInsert)[];
  transactions: Omit<typeof transactions.$inferInsert, 'portfolioId'>[];
}

/** The month whose end opens the books, and the five years since. */
export const sampleMonths = (today: Day): DayRange[] => periodsUpTo(today, 'month', MONTHS + 1);

/** How much of its month a range covers, since the current one ends today. */
export const shareOfMonth = ({ end }: DayRange): number => Math.min(1, Number(end.slice(8)) / 28);

/** Plays the family's habits and the market forward, so that every balance agrees with the transactions. */
export function simulate(positions: Position[], today: Day): History {
  const history: History = { valuations: [], transactions: [] };
  const inAccount = (name: string): Position[] => positions.filter(({ account }) => account.name === name);

  function record(
    habit: Habit,
    place: NonNullable<Habit['to']>,
    kind: TransactionKind,
    date: Day,
    amount: number,
    transferId: string | null,
  ): void {
    const cash = inAccount(place.account).find(({ assetClass }) => assetClass === 'cash')!;
    const named = inAccount(place.account).find(({ name }) => name === place.holding);
    const { category, note, household = false } = habit;
    const { id: accountId, currency } = cash.account;
    history.transactions.push({
      accountId,
      holdingId: named?.id ?? null,
      date,
      kind,
      amount: amount.toFixed(2),
      currency,
      category,
      note,
      household,
      transferId,
    });

    const signed = kind === 'income' || kind === 'sell' || kind === 'contribution' ? amount : -amount;
    if (kind === 'buy' || kind === 'sell') named!.value -= signed;
    (kind === 'contribution' && named ? named : cash).value += signed;
  }

  function live(range: DayRange, month: number): void {
    for (const position of positions) {
      if (position.value < 0) continue;
      position.value *= 1 + holdingGrowth(position.name, position.assetClass, month) * shareOfMonth(range);
    }
    for (const [index, habit] of HABITS.entries()) {
      const date = range.start.slice(0, 8) + String(habit.dayOfMonth).padStart(2, '0');
      if ((month + index) % habit.everyMonths !== 0 || date > range.end) continue;
      const amount = Math.round(habit.amount * (1 + (habit.varies ?? 0) * noise(`habit ${index} ${month}`)));
      const transferId = habit.to ? randomUUID() : null;
      record(habit, habit, habit.kind, date, amount, transferId);
      if (habit.to) record(habit, habit.to, 'contribution', date, amount, transferId);
    }
  }

  const settledMonthly = new Set(HABITS.flatMap(({ to }) => to?.holding ?? []));
  for (const [month, range] of sampleMonths(today).entries()) {
    if (month > 0) live(range, month);
    const valuesEverything = month === 0 || range.end === today || Number(range.end.slice(5, 7)) % 3 === 0;
    for (const { id, name, account, assetClass, value } of positions) {
      if (valuesEverything || !account.isPrivate || assetClass === 'cash' || settledMonthly.has(name)) {
        history.valuations.push({ holdingId: id, asOf: range.end, marketValue: value.toFixed(2) });
      }
    }
  }
  return history;
}
