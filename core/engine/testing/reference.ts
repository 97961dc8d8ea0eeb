import type { Day } from '../../calendar/days';
import type { Figures } from '../../schemas/reports';
import type { WidgetType } from '../../schemas/widgets';
import { type Exact, ONE, ZERO, exact, negative, over, size, sum, times, written } from './fractions';
import type { TestAccount, TestHolding, TestLedger } from './ledger';
import {
  type ReferenceLeg,
  daysValued,
  hasOpeningBalance,
  latestValued,
  referenceLegs,
} from './referenceLegs';

export interface Question {
  ledger: TestLedger;
  currency: string;
  /** The previous period's last day, and this one's. */
  before: Day;
  end: Day;
}

type Quote = { day: Day; rate: Exact };
export type InSet = (account: TestAccount, holding?: TestHolding) => boolean;

const freshest = (quotes: Quote[]): Quote[] => quotes.sort((a, b) => b.day.localeCompare(a.day)).slice(0, 1);

function convert(
  { ledger, currency: to }: Question,
  amount: string | number,
  from = 'USD',
  day: Day,
): Exact | null {
  if (from === to || Number(amount) === 0) return exact(amount);
  const stored = (pair: string): Quote[] =>
    Object.entries(ledger.rates?.[pair] ?? {}).flatMap(([dated, rate]) =>
      dated <= day ? { day: dated, rate: exact(rate) } : [],
    );
  const simple = (base: string, quote: string): Quote[] =>
    freshest([
      ...stored(base + quote),
      ...stored(quote + base).map((each) => ({ ...each, rate: over(ONE, each.rate) })),
    ]);
  const others = Object.keys(ledger.rates ?? {})
    .flatMap((pair) => [pair.slice(0, 3), pair.slice(3)])
    .sort();
  const crosses = others.flatMap((via) =>
    simple(from, via).flatMap((first) =>
      simple(via, to).map((second) => ({
        day: [first.day, second.day].sort()[0]!,
        rate: times(first.rate, second.rate),
      })),
    ),
  );
  const [best] = freshest([...simple(from, to), ...crosses]);
  return best ? times(exact(amount), best.rate) : null;
}

function valueOn(question: Question, holding: TestHolding, day: Day): Exact | null {
  const valued = latestValued(holding, day);
  return valued ? convert(question, holding.values[valued]!, holding.currency, valued) : ZERO;
}

function netOf(question: Question, legs: ReferenceLeg[]): Exact | null {
  const amounts = legs.map(({ transaction: { amount, currency, date } }) =>
    convert(question, amount, currency, date),
  );
  return amounts.includes(null)
    ? null
    : sum(legs.map(({ sign }, index) => times(amounts[index]!, exact(sign))));
}

/** The holdings that take part in the period's return. */
function linesOf(question: Question, account: TestAccount) {
  const { before, end } = question;
  const legs = referenceLegs(account).filter(
    ({ countsOn }) => countsOn && countsOn > before && countsOn <= end,
  );
  const lines = account.holdings.flatMap((holding) => {
    const first = daysValued(holding).find((day) => day <= end);
    const own = legs.filter((leg) => leg.holding === holding);
    const opens = first && first > before && hasOpeningBalance(account, holding);
    const [start, value] = [valueOn(question, holding, before), valueOn(question, holding, end)];
    const [opening, flows] = [opens ? valueOn(question, holding, first) : ZERO, netOf(question, own)];
    return start && value && opening && flows && (first || own.length > 0)
      ? { holding, first, start, value, opening, flows }
      : [];
  });

  const net = netOf(
    question,
    legs.filter(({ holding }) => !holding),
  );
  const isFirstPeriod = daysValued(...account.holdings)[0]! > before;
  const valued = lines.filter(({ first }) => first);
  const sizes = valued.map((line) =>
    sum([size(isFirstPeriod ? line.opening : line.start), size(line.value)]),
  );
  const weights = sum(sizes)[0] === 0n ? sizes.map(() => ONE) : sizes;
  return lines.flatMap((line) => {
    const weight = weights[valued.indexOf(line)];
    if (!weight || weight[0] === 0n) return line;
    return net ? { ...line, flows: sum([line.flows, times(net, over(weight, sum(weights)))]) } : [];
  });
}

function performance(question: Question, inSet: InSet): Partial<Figures> {
  const lines = question.ledger.accounts.flatMap((account) =>
    linesOf(question, account).filter(({ holding }) => inSet(account, holding)),
  );
  if (lines.length === 0) return { value: null, gain: null, return: null };
  const total = (field: 'start' | 'value' | 'opening' | 'flows'): Exact =>
    sum(lines.map((line) => line[field]));
  const [first] = lines.flatMap((line) => line.first ?? []).sort();
  const since = first && first > question.before ? first : null;
  const start = since ? total('opening') : total('start');
  const flows = since ? total('flows') : sum([total('flows'), total('opening')]);
  const gain = sum([total('value'), negative(start), negative(flows)]);
  const base = sum([start, times(flows, exact(0.5))]);
  return {
    value: written(total('value'), 2),
    startValue: written(start, 2),
    netFlows: written(flows, 2),
    gain: written(gain, 2),
    return: base[0] > 0n ? written(over(gain, base), 6) : null,
    since,
  };
}

export function referenceFigures(question: Question, widgetType: WidgetType, inSet: InSet): Partial<Figures> {
  const { ledger, before, end } = question;
  if (widgetType === 'performance') return performance(question, inSet);
  if (widgetType === 'income' || widgetType === 'expenses') {
    const amounts = ledger.accounts.flatMap((account) =>
      account
        .transactions!.filter(({ kind, date }) => widgetType.startsWith(kind) && date > before && date <= end)
        .filter(({ holding }) =>
          inSet(
            account,
            account.holdings.find(({ name }) => name === holding),
          ),
        )
        .map(({ amount, currency, date }) => convert(question, amount, currency, date))
        .filter((amount) => amount !== null),
    );
    return amounts.length > 0 ? { value: written(sum(amounts), 2), count: amounts.length } : { count: 0 };
  }
  const values = ledger.accounts.flatMap((account) =>
    account.holdings
      .filter((holding) => inSet(account, holding) && latestValued(holding, end))
      .filter(({ assetClass }) => widgetType !== 'cash' || assetClass === 'cash')
      .map((holding) => valueOn(question, holding, end))
      .filter((value) => value !== null),
  );
  if (values.length === 0) return { value: null };
  return { value: written(sum(values), 2), liabilities: written(sum(values.filter(([top]) => top < 0n)), 2) };
}
