import type { Counterpart } from '../schemas/counterpart';
import { positiveAmountSchema } from '../schemas/decimals';
import { chosenSchema, type DraftReader } from './draft';

export type MoneyPlace = 'same' | 'account' | 'outside';

/** The answer to "where did the money come from, or go?". */
export interface MoneyDraft {
  accountId: string;
  currency: string;
  money: MoneyPlace | null;
  otherAccountId: string;
  otherHoldingId: string | null;
  /** The other account's currency, and the amount in it when the money was changed on the way. */
  otherCurrency: string;
  otherAmount: string;
}

export const UNANSWERED_MONEY = {
  money: null,
  otherAccountId: '',
  otherHoldingId: null,
  otherCurrency: '',
  otherAmount: '',
} as const;

export const mayBeExchanged = (draft: Pick<MoneyDraft, 'currency' | 'otherCurrency'>): boolean =>
  draft.otherCurrency !== '' && draft.otherCurrency !== draft.currency;

export function readOtherAccount({ draft, read, refuse }: DraftReader<MoneyDraft>): Counterpart {
  const accountId = read('otherAccountId', chosenSchema('Choose an account'));
  if (accountId === draft.accountId) refuse('otherAccountId', 'Choose a different account');
  const exchanged = mayBeExchanged(draft) && draft.otherAmount !== '';
  return {
    type: 'account',
    accountId,
    holdingId: draft.otherHoldingId,
    ...(exchanged && {
      received: { amount: read('otherAmount', positiveAmountSchema), currency: draft.otherCurrency },
    }),
  };
}

/** Undefined when the money stayed within the account. */
export function readCounterpart(reader: DraftReader<MoneyDraft>): Counterpart | undefined {
  const place = reader.read(
    'money',
    chosenSchema('Choose one, so that it is not taken for a gain or a loss'),
  );
  if (place === 'account') return readOtherAccount(reader);
  return place === 'outside' ? { type: 'outside' } : undefined;
}
