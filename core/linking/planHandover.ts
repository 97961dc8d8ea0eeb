import { type Day, dayFromNumber } from '../calendar/days';
import type { BookAccount, BookHolding } from '../engine/book';
import { SPREAD } from '../engine/cash';
import { legsOf } from '../engine/legs';
import { NEVER } from '../engine/series';
import { absolute, formatCents } from '../money/decimal';
import type { AccountType } from '../schemas/accounts';
import { isDebt } from './accountSettings';
import { lowest } from './collections';
import { positionKey } from './lots';
import { sameWords } from './matchAccounts';
import { BALANCE_KEY, type Handover, type Position } from './model';

export interface JoiningAccount {
  type: AccountType;
  currency: string;
  /** As it counts in net worth. */
  balance: bigint;
  positions: Position[];
}

const valueOf = ({ valuations }: BookHolding): bigint => valuations.values[valuations.days.length - 1] ?? 0n;

function lastOf(days: number[]): Day | null {
  return days.length > 0 ? dayFromNumber(Math.max(...days)) : null;
}

/** A bank balance or a debt replaces one holding: a house kept in the same account as its mortgage stays. */
function keysForBalance(
  valued: BookHolding[],
  { type, currency, balance }: JoiningAccount,
): Map<BookHolding, string | null> {
  const alike = valued.filter((holding) =>
    isDebt(type) ? valueOf(holding) <= 0n : holding.assetClass === 'cash' || valued.length === 1,
  );
  const inCurrency = alike.filter((holding) => holding.currency === currency);
  const closest = lowest(inCurrency.length > 0 ? inCurrency : alike, (holding) =>
    absolute(valueOf(holding) - balance),
  );
  return new Map(closest ? [[closest, closest.currency === currency ? BALANCE_KEY : null]] : []);
}

/** A brokerage balance replaces everything but the kinds of asset that no broker holds. */
function keysForBrokerage(
  valued: BookHolding[],
  symbols: ReadonlyMap<string, string | null>,
  { currency, positions }: JoiningAccount,
): Map<BookHolding, string | null> {
  const keys = new Map<BookHolding, string | null>();
  const openFirst = valued.toSorted((a, b) => Number(valueOf(a) === 0n) - Number(valueOf(b) === 0n));
  for (const holding of openFirst) {
    const ownKey = positionKey({ name: holding.name, symbol: symbols.get(holding.id) ?? null });
    const position = positions.find(({ key, name }) => key === ownKey || sameWords(name, holding.name));
    const key = position?.key ?? (holding.assetClass === 'cash' ? BALANCE_KEY : null);
    const isPrivate = ['real_estate', 'private_equity'].includes(holding.assetClass) && valued.length > 1;
    if (key && holding.currency === currency && ![...keys.values()].includes(key)) keys.set(holding, key);
    else if (valueOf(holding) !== 0n && (position || !isPrivate)) keys.set(holding, null);
  }
  return keys;
}

/** Decides which of a hand-kept account's holdings a link takes over, and notes where they stood. */
export function planHandover(
  account: BookAccount,
  symbols: ReadonlyMap<string, string | null>,
  joining: JoiningAccount,
): Handover {
  const valued = account.holdings.filter(({ valuations }) => valuations.days.length > 0);
  const keys =
    joining.type === 'brokerage'
      ? keysForBrokerage(valued, symbols, joining)
      : keysForBalance(valued, joining);
  const replaced = new Set([null, ...[...keys.keys()].map(({ id }) => id)]);
  const valuedDays = [...keys.keys()].flatMap(({ valuations }) => valuations.days.at(-1) ?? []);
  const waiting = legsOf(account)
    .legs.filter(({ countsOn }) => countsOn === NEVER)
    .map(({ holding, adds, transaction: { currency, cents } }) => ({
      holdingId: holding === SPREAD ? null : (account.holdings[holding]?.id ?? null),
      currency,
      amount: formatCents(adds ? cents : -cents),
    }));
  return {
    valuedUntil: lastOf(valuedDays),
    keptUntil: lastOf([...valuedDays, ...account.transactions.slice(-1).map(({ day }) => day)]),
    holdings: [...keys].map(([holding, key]) => ({
      id: holding.id,
      key,
      currency: holding.currency,
      value: formatCents(valueOf(holding)),
    })),
    waiting: waiting.filter(({ holdingId }) => replaced.has(holdingId)),
  };
}
