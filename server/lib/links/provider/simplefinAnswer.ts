import { utcDay } from '@family-office/core/calendar/days';
import { type Lot, sumLots } from '@family-office/core/linking/lots';
import { isCurrency } from '@family-office/core/money/currencies';
import type { LinkProblemCode } from '@family-office/core/schemas/links';
import {
  type AnswerErrors,
  accountBodySchema,
  accountHeadSchema,
  answerSchema,
  holdingSchema,
  isPending,
  transactionSchema,
} from './simplefinFields';
import { type ProviderAnswer, ProviderError, type ReportedProblem, type TimedEntry } from './types';

const MAX_ACCOUNTS = 500;
const MAX_PROBLEMS = 100;
const NEEDS_ATTENTION = /^Connection to (.+?) may need attention/i;

const dayAt = (seconds: number): string => utcDay(new Date(seconds * 1000));

/** A code that is not known is treated as its prefix. */
function problemCodeOf(code: string): LinkProblemCode {
  const [prefix, detail] = code.split('.');
  if (prefix === 'act') return 'account_failed';
  if (detail === 'auth' && prefix === 'gen') return 'token_refused';
  if (detail === 'auth' && prefix === 'con') return 'institution_sign_in';
  return 'provider_message';
}

export function readProblems({ errors, errlist, connections }: AnswerErrors): ReportedProblem[] {
  const coded = errlist.map(({ code, msg, message, conn_id, account_id }): ReportedProblem => {
    const isGeneral = code.startsWith('gen');
    return {
      code: problemCodeOf(code),
      text: msg || message || null,
      institutionKey: (!isGeneral && conn_id) || undefined,
      institution: isGeneral ? undefined : connections.find((each) => each.conn_id === conn_id)?.name,
      providerId: (!isGeneral && account_id) || undefined,
    };
  });
  // A version 2 answer may repeat its errors as plain strings, for older clients.
  const worded = (coded.length > 0 ? [] : errors).map((text): ReportedProblem => {
    const institution = NEEDS_ATTENTION.exec(text)?.[1];
    return {
      code: institution ? 'institution_sign_in' : 'provider_message',
      text: text || null,
      institution,
    };
  });
  return [...coded, ...worded].slice(0, MAX_PROBLEMS);
}

function readEntries(transactions: unknown[], onUnreadable: () => void): TimedEntry[] {
  return transactions.flatMap((raw) => {
    if (isPending(raw)) return [];
    const { data } = transactionSchema.safeParse(raw);
    if (!data) onUnreadable();
    if (!data || data.amount === 0n || data.posted === 0) return [];
    return {
      providerId: data.id,
      postedAt: data.posted,
      postedOn: dayAt(data.posted),
      cents: data.amount,
      description: data.description || data.memo,
      payee: data.payee,
    };
  });
}

function readAccount(raw: unknown, { connections }: AnswerErrors, answer: ProviderAnswer): void {
  const head = accountHeadSchema.safeParse(raw).data;
  if (!head?.id) return void answer.problems.push({ code: 'bad_answer', text: 'An account has no id.' });
  const { org, conn_id } = head;
  const address = {
    providerId: head.id,
    institutionKey: conn_id || org.id || `${org.domain} ${org.name}`,
    institution:
      connections.find((each) => each.conn_id === conn_id)?.name ||
      org.name ||
      org.domain ||
      'Unnamed institution',
  };
  const name = head.name || 'Unnamed account';
  const currency = head.currency.toUpperCase();
  if (!isCurrency(currency))
    return void answer.notices.push(`“${name}” was skipped, because it is not kept in an ISO 4217 currency.`);

  const complain = (code: LinkProblemCode, text: string): void => {
    if (answer.problems.at(-1)?.text !== text || answer.problems.at(-1)?.providerId !== head.id)
      answer.problems.push({ ...address, code, text });
  };
  const body = accountBodySchema.safeParse(raw).data;
  if (!body) return complain('account_failed', 'Its balance, or the date of it, could not be read.');

  const lots = (body.holdings ?? []).flatMap((each): Lot | [] => {
    const holding = holdingSchema.safeParse(each).data;
    if (!holding) {
      complain('bad_answer', 'A position could not be read.');
      return [];
    }
    const lotName = holding.description || holding.symbol || 'Unnamed position';
    if (holding.currency && holding.currency.toUpperCase() !== currency) {
      // Taking it out of the balance would need the institution's own exchange rate.
      answer.notices.push(
        `“${lotName}” is in another currency than “${name}”, so it stays part of that balance.`,
      );
      return [];
    }
    return {
      name: lotName,
      symbol: holding.symbol || null,
      shares: holding.shares,
      cents: holding.market_value,
    };
  });
  answer.accounts.push({
    ...address,
    name,
    currency,
    cents: body.balance,
    balanceDate: dayAt(body['balance-date']),
    entries: readEntries(body.transactions ?? [], () =>
      complain('bad_answer', 'A transaction could not be read.'),
    ),
    positions: body.holdings ? sumLots(lots) : null,
  });
}

/** Reads the body of `GET /accounts`, in version 1 or 2. */
export function readAnswer(json: unknown): ProviderAnswer {
  const { data } = answerSchema.safeParse(json);
  const answer: ProviderAnswer = { accounts: [], problems: data ? readProblems(data) : [], notices: [] };
  const refusal = answer.problems.find(({ code }) => code === 'token_refused');
  if (refusal) throw new ProviderError('token_refused', { text: refusal.text });
  if (!data || (!data.accounts && answer.problems.length === 0)) throw new ProviderError('bad_answer');
  if ((data.accounts?.length ?? 0) > MAX_ACCOUNTS)
    throw new ProviderError('bad_answer', { text: `A link may have at most ${MAX_ACCOUNTS} accounts.` });

  for (const account of data.accounts ?? []) readAccount(account, data, answer);
  return answer;
}
