import type { AccountType } from '../schemas/accounts';
import type { AccountSettings } from './model';
import { anyOf, plainText } from './text';

const TYPES_BY_NAME: [AccountType, RegExp][] = [
  [
    'loan',
    anyOf(
      'mortgage, (?<!savings |savings and )loans?, heloc, home equity, line of credit, credit line, hypothe\\w+, darlehen',
    ),
  ],
  ['bank', anyOf('checking, chequing, current account, debit, prepaid, gift card, giro\\w*')],
  ['card', anyOf('card, visa, mastercard, amex, american express, credit(?! union| suisse| agricole)')],
  [
    'brokerage',
    anyOf(
      'brokerage, invest\\w*, ira, roth, 401 ?k, 403 ?b, 529, sipp, pension, retirement, portfolio, depot',
    ),
  ],
  ['bank', anyOf('savings?, money market, deposit, cash')],
];

/** What the guesses go by, and what the user has chosen instead. */
export interface Evidence {
  name: string;
  hasPositions: boolean;
  /** How many more of its balances were reported above zero than below. */
  signVotes: number;
  type: AccountType | null;
  flipBalance: boolean | null;
  flipTransactions: boolean | null;
}

function guessType({ name, hasPositions, signVotes }: Evidence): AccountType {
  if (hasPositions) return 'brokerage';
  const plainName = plainText(name);
  return (
    TYPES_BY_NAME.find(([, pattern]) => pattern.test(plainName))?.[0] ?? (signVotes < 0 ? 'card' : 'bank')
  );
}

export const isDebt = (type: AccountType): boolean => type === 'card' || type === 'loan';

export function settingsOf(evidence: Evidence): AccountSettings {
  const type = evidence.type ?? guessType(evidence);
  return {
    type,
    // All the balances vote, so that a card which is in credit for a while does not turn its debt around.
    flipBalance: evidence.flipBalance ?? (isDebt(type) && evidence.signVotes > 0),
    flipTransactions: evidence.flipTransactions ?? false,
  };
}
