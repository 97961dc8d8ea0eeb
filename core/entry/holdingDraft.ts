import type { z } from 'zod';
import type { Day } from '../calendar/days';
import { formatDay } from '../format/dates';
import { trimZeros } from '../money/decimal';
import type { Account } from '../schemas/accounts';
import { currencySchema } from '../schemas/common';
import { amountSchema, positiveAmountSchema, quantitySchema } from '../schemas/decimals';
import { createHoldingSchema, type AssetClass, type CreateHolding, type Holding } from '../schemas/holdings';
import { chosenSchema, draftSchema, pastDaySchema, type DraftReader } from './draft';
import { readCounterpart, UNANSWERED_MONEY, type MoneyDraft } from './moneyDraft';

export interface HoldingDraft extends MoneyDraft {
  accountHasCash: boolean;
  name: string;
  assetClass: AssetClass | null;
  symbol: string;
  strategy: string;
  quantity: string;
  alreadyOwned: boolean | null;
  marketValue: string;
  asOf: Day;
  price: string;
  boughtOn: Day;
}

export type HoldingBody = CreateHolding & { currency: string };

export function holdingDraftOf(today: Day, account?: Account, holding?: Holding): HoldingDraft {
  const quantity = trimZeros(holding?.quantity ?? '0');
  return {
    ...UNANSWERED_MONEY,
    accountId: holding?.accountId ?? account?.id ?? '',
    accountHasCash: account?.hasCash ?? false,
    currency: holding?.currency ?? account?.currency ?? '',
    name: holding?.name ?? '',
    assetClass: holding?.assetClass ?? null,
    symbol: holding?.symbol ?? '',
    strategy: holding?.strategy ?? '',
    quantity: quantity === '0' ? '' : quantity,
    alreadyOwned: holding?.alreadyOwned ?? null,
    marketValue: '',
    asOf: today,
    price: '',
    boughtOn: today,
  };
}

/** Cash is not bought, so its first value is always an opening balance. */
export const asksHowAcquired = (draft: Pick<HoldingDraft, 'assetClass'>): boolean =>
  draft.assetClass !== 'cash';

export const isPurchase = (draft: Pick<HoldingDraft, 'assetClass' | 'alreadyOwned'>): boolean =>
  asksHowAcquired(draft) && draft.alreadyOwned === false;

function readDetails({ draft, read, refuse }: DraftReader<HoldingDraft>): HoldingBody {
  const { shape } = createHoldingSchema;
  if (draft.assetClass === null) refuse('assetClass', 'Choose an asset class');
  return {
    accountId: read('accountId', chosenSchema('Choose an account')),
    name: read('name', shape.name),
    assetClass: draft.assetClass ?? 'other',
    currency: read('currency', chosenSchema('Choose a currency').pipe(currencySchema)),
    symbol: read('symbol', shape.symbol),
    strategy: read('strategy', shape.strategy),
    quantity: draft.quantity === '' ? '0' : read('quantity', quantitySchema),
  };
}

function readPurchase(
  reader: DraftReader<HoldingDraft>,
  today: Day,
): Pick<HoldingBody, 'purchase' | 'firstValue'> {
  const { draft, read, refuse } = reader;
  const purchase = {
    date: read('boughtOn', pastDaySchema(today)),
    amount: read('price', positiveAmountSchema),
    counterpart: draft.accountHasCash ? undefined : readCounterpart(reader),
  };
  if (draft.marketValue === '')
    return { purchase, firstValue: { asOf: purchase.date, marketValue: purchase.amount } };

  const firstValue = {
    asOf: read('asOf', pastDaySchema(today)),
    marketValue: read('marketValue', amountSchema),
  };
  // A value before the buy would be an opening balance, and the money would count twice.
  if (firstValue.asOf < purchase.date)
    refuse('asOf', `Cannot be before it was bought, on ${formatDay(purchase.date)}`);
  return { purchase, firstValue };
}

export const newHoldingSchema = (today: Day): z.ZodType<HoldingBody, HoldingDraft> =>
  draftSchema((reader: DraftReader<HoldingDraft>) => {
    const { draft, read, refuse } = reader;
    const details = readDetails(reader);
    if (isPurchase(draft)) return { ...details, alreadyOwned: false, ...readPurchase(reader, today) };
    if (asksHowAcquired(draft) && draft.alreadyOwned === null) refuse('alreadyOwned', 'Choose one');
    const firstValue = {
      asOf: read('asOf', pastDaySchema(today)),
      marketValue: read('marketValue', amountSchema),
    };
    return { ...details, alreadyOwned: true, firstValue };
  });

export const editedHoldingSchema = draftSchema((reader: DraftReader<HoldingDraft>): HoldingBody => ({
  ...readDetails(reader),
  alreadyOwned: reader.draft.alreadyOwned === true,
}));
