import { AMOUNT_SCALE, QUANTITY_SCALE, parseScaled } from '@family-office/core/money/decimal';
import { MAX_NAME_LENGTH } from '@family-office/core/schemas/common';
import { z } from 'zod';

// Providers are trusted no more than users: each field is bounded, and one bad record spoils only itself.

const UNSTORABLE = /[\p{Control}\p{Surrogate}]/gu;
// Leaves room to add up a hundred of the largest amounts.
const DECIMAL = /^([-+]?)(\d{0,14})(?:\.(\d{0,30}))?$/;
const LAST_SECOND = Date.UTC(9999, 0) / 1000;

const scalar = z.union([z.string(), z.number()]);

/** Empty when it is missing. */
const text = (maxLength: number): z.ZodType<string> =>
  z
    .unknown()
    .optional()
    .transform((value) => (typeof value === 'string' || typeof value === 'number' ? String(value) : ''))
    .transform((value) => value.slice(0, maxLength).replace(UNSTORABLE, ' ').trim());

const name = text(MAX_NAME_LENGTH);
const id = text(180);
const messageSchema = text(500);

const decimal = (scale: number): z.ZodType<bigint> =>
  scalar.transform((value, context) => {
    const given = String(value).trim();
    const plain = /^[-+]?[\d.]+e[-+]?\d+$/i.test(given) ? Number(given).toFixed(scale) : given;
    const [, sign, whole = '', fraction = ''] = DECIMAL.exec(plain) ?? [];
    if (whole || fraction) return parseScaled(`${sign === '-' ? '-' : ''}0${whole}.${fraction}`, scale);
    context.addIssue({ code: 'custom', message: 'Not a decimal' });
    return z.NEVER;
  });

const amount = decimal(AMOUNT_SCALE);
const seconds = scalar.transform(Number).pipe(z.number().min(0).max(LAST_SECOND));
const list = z.array(z.unknown()).nullish();

export const transactionSchema = z.object({
  id,
  posted: seconds,
  amount,
  description: messageSchema,
  payee: name,
  memo: messageSchema,
});

export function isPending(transaction: unknown): boolean {
  const { pending, posted } = Object(transaction) as { pending?: unknown; posted?: unknown };
  return pending === true || posted === 0;
}

export const holdingSchema = z.object({
  symbol: text(40),
  description: name,
  shares: decimal(QUANTITY_SCALE).catch(0n),
  market_value: amount,
  currency: name,
});

export const accountHeadSchema = z.object({
  id,
  name,
  currency: name,
  conn_id: id,
  org: z.object({ id, name, domain: name }).catch({ id: '', name: '', domain: '' }),
});

export const accountBodySchema = z.object({
  balance: amount,
  'balance-date': seconds.refine((value) => value > 0),
  transactions: list,
  holdings: list,
});

const NO_ERROR = { code: '', msg: '', message: '', conn_id: '', account_id: '' };

export const errorsSchema = z.object({
  errors: z.array(messageSchema).catch([]),
  errlist: z
    .array(
      z
        .object({ code: name, msg: messageSchema, message: messageSchema, conn_id: id, account_id: id })
        .catch(NO_ERROR),
    )
    .catch([]),
  connections: z.array(z.object({ conn_id: id, name })).catch([]),
});
export type AnswerErrors = z.infer<typeof errorsSchema>;

export const answerSchema = errorsSchema.extend({ accounts: list });
