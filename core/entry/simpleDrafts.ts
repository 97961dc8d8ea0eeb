import type { z } from 'zod';
import type { Day } from '../calendar/days';
import { createAccountSchema } from '../schemas/accounts';
import { currencySchema } from '../schemas/common';
import { amountSchema, rateSchema } from '../schemas/decimals';
import { createGroupingSchema } from '../schemas/groupings';
import {
  benchmarkSymbolSchema,
  SAME_CURRENCY_MESSAGE,
  type CreateBenchmarkClose,
  type CreateFxRate,
} from '../schemas/marketData';
import { chosenSchema, draftSchema, pastDaySchema, type DraftReader } from './draft';

export const accountDraftSchema = createAccountSchema.pick({
  name: true,
  institution: true,
  currency: true,
  advisor: true,
});
export type AccountDraft = z.input<typeof accountDraftSchema>;
export type AccountBody = z.output<typeof accountDraftSchema>;

export const groupingDraftSchema = createGroupingSchema.pick({ name: true, holdingIds: true }).required();
export type GroupingDraft = z.input<typeof groupingDraftSchema>;

export interface ValuationDraft {
  asOf: Day;
  marketValue: string;
}

export const valuationDraftSchema = (today: Day): z.ZodType<ValuationDraft, ValuationDraft> =>
  draftSchema(({ read }: DraftReader<ValuationDraft>) => ({
    asOf: read('asOf', pastDaySchema(today)),
    marketValue: read('marketValue', amountSchema),
  }));

export type RateDraft = Omit<CreateFxRate, 'id' | 'portfolioId'>;

export const rateDraftSchema = (today: Day): z.ZodType<RateDraft, RateDraft> =>
  draftSchema(({ draft, read, refuse }: DraftReader<RateDraft>) => {
    const chosenCurrency = chosenSchema('Choose a currency').pipe(currencySchema);
    if (draft.base !== '' && draft.base === draft.quote) refuse('quote', SAME_CURRENCY_MESSAGE);
    return {
      base: read('base', chosenCurrency),
      quote: read('quote', chosenCurrency),
      date: read('date', pastDaySchema(today)),
      rate: read('rate', rateSchema),
    };
  });

export type CloseDraft = Omit<CreateBenchmarkClose, 'id' | 'portfolioId'>;

export const closeDraftSchema = (today: Day): z.ZodType<CloseDraft, CloseDraft> =>
  draftSchema(({ draft, read }: DraftReader<CloseDraft>) => ({
    symbol: read('symbol', benchmarkSymbolSchema),
    currency: draft.currency ?? undefined,
    date: read('date', pastDaySchema(today)),
    close: read('close', rateSchema),
  }));
