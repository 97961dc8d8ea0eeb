import { z } from 'zod';
import { currencySchema, idSchema } from './common';
import { positiveAmountSchema } from './decimals';

/**
 * Where the money for a trade, contribution or withdrawal came from or went. The server records the other
 * side with it. Left out, the money stays within the account.
 */
export const counterpartSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('outside') }),
  z.object({
    type: z.literal('account'),
    accountId: idSchema,
    holdingId: idSchema.nullish(),
    /** What arrived or left there, when that is another amount or currency. */
    received: z.object({ amount: positiveAmountSchema, currency: currencySchema }).optional(),
  }),
]);

export type Counterpart = z.infer<typeof counterpartSchema>;
