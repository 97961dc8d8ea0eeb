import type { z } from 'zod';
import type { Day } from '../calendar/days';
import { formatDay } from '../format/dates';
import { positiveAmountSchema } from '../schemas/decimals';
import type { CloseHolding, Holding } from '../schemas/holdings';
import { draftSchema, pastDaySchema, type DraftReader } from './draft';
import { readCounterpart, UNANSWERED_MONEY, type MoneyDraft } from './moneyDraft';

export interface ClosingDraft extends MoneyDraft {
  date: Day;
  writeOff: boolean;
  amount: string;
}

type Valued = Pick<Holding, 'latestValue'>;

export const isClosed = ({ latestValue }: Valued): boolean =>
  latestValue !== null && Number(latestValue) === 0;

export const isDebt = ({ latestValue }: Valued): boolean => Number(latestValue) < 0;

export const closingDraftOf = (today: Day, { accountId, currency }: Holding): ClosingDraft => ({
  ...UNANSWERED_MONEY,
  accountId,
  currency,
  date: today,
  writeOff: false,
  amount: '',
});

export const closingSchema = (today: Day, holding: Holding): z.ZodType<CloseHolding, ClosingDraft> =>
  draftSchema((reader: DraftReader<ClosingDraft>) => {
    const { draft, read, refuse } = reader;
    const date = read('date', pastDaySchema(today));
    if (holding.lastValuedOn !== null && date < holding.lastValuedOn) {
      refuse('date', `It has a later value, of ${formatDay(holding.lastValuedOn)}. Delete that first`);
    }
    if (date === holding.firstValuedOn) refuse('date', 'Must be after the day of its first value');
    if (draft.writeOff) return { date, proceeds: null };
    const amount = read('amount', positiveAmountSchema);
    return {
      date,
      proceeds: { amount: isDebt(holding) ? `-${amount}` : amount, counterpart: readCounterpart(reader) },
    };
  });
