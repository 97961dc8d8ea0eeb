import { z } from 'zod';
import { EARLIEST_DAY } from '../calendar/days';
import { isCurrency } from '../money/currencies';

export const MAX_PAGE_SIZE = 500;
export const DEFAULT_PAGE_SIZE = 100;
export const MAX_NAME_LENGTH = 120;

/** Lower-cased, because ids are also compared outside the database. */
export const idSchema = z.guid('Must be an id').toLowerCase();

// PostgreSQL cannot store NUL or half of a surrogate pair.
export const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const textSchema = (maxLength: number): z.ZodString =>
  z
    .string('Must be text')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Contains a character that cannot be stored');

export const nameSchema = (maxLength: number = MAX_NAME_LENGTH): z.ZodString =>
  textSchema(maxLength).min(1, 'Enter a name');

/** Text that may be left out: empty becomes null. */
export const optionalTextSchema = (
  maxLength: number = MAX_NAME_LENGTH,
): z.ZodType<string | null, string | null> =>
  textSchema(maxLength)
    .nullable()
    .transform((text) => text || null);

export const currencySchema = z
  .string('Choose a currency')
  .trim()
  .toUpperCase()
  .refine(isCurrency, 'Must be an ISO 4217 currency code, such as USD');

export const daySchema = z.iso
  .date({ error: 'Must be a date, written YYYY-MM-DD', abort: true })
  .refine((day) => day >= EARLIEST_DAY, 'Must be in 1900 or later');

export const FUTURE_DAY_MESSAGE = 'Cannot be in the future';

export const timestampSchema = z.iso.datetime();

/** A yes-or-no query parameter: 1, true, 0 or false. */
export const flagSchema = z.stringbool();

export const idParamsSchema = z.object({ id: idSchema });

export const portfolioQuerySchema = z.object({ portfolioId: idSchema });

export const pagingFields = {
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
};

export const listQuerySchema = portfolioQuerySchema.extend(pagingFields);

export const MAX_SEARCH_LENGTH = 100;
export const searchField = { search: textSchema(MAX_SEARCH_LENGTH).optional() };

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageSchema = <Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** On every stored record. `conflict` is on the answer to a PUT that overwrote a newer version. */
export const recordFields = { id: idSchema, version: z.int(), conflict: z.boolean().optional() };

export const createFields = { id: idSchema.optional() };

export const updateFields = { baseVersion: z.int32().optional() };

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
