import { z } from 'zod';
import { currencySchema, flagSchema, idSchema, portfolioQuerySchema } from './common';
import { benchmarkSymbolSchema } from './marketData';

export const FILE_KINDS = ['valuations', 'transactions', 'fx-rates', 'benchmarks'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 1_000_000;
export const MAX_LISTED_PROBLEMS = 200;

export const fileKindParamsSchema = z.object({ kind: z.enum(FILE_KINDS) });

export const importQuerySchema = portfolioQuerySchema.extend({
  dryRun: flagSchema.optional(),
  /** Benchmarks only, for a file with no symbol column. */
  symbol: benchmarkSymbolSchema.optional(),
  currency: currencySchema.optional(),
  /** Answers the error `ambiguous_date`. */
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  /** Answers the error `ambiguous_number`. */
  decimalMark: z.enum(['point', 'comma']).optional(),
  /** Answers `questions.newHoldings`. Left out, a holding counts as bought if a buy names it in time. */
  alreadyOwned: flagSchema.optional(),
  /** Answers `questions.tradesWithoutCash`: `outside` the family, within the `same` account, or an account's id. */
  tradeMoney: z.union([z.enum(['outside', 'same']), idSchema]).optional(),
  /** Made by the client, to follow this import at GET /imports/progress/:id. */
  progressId: idSchema.optional(),
});

const problemSchema = z.object({ line: z.int(), message: z.string() });

/** A preview lists its bad rows here. A real import with any is refused: 400 `invalid_rows`. */
export const importResultSchema = z.object({
  created: z.int(),
  updated: z.int(),
  skipped: z.int(),
  /** Names of what the rows bring with them. */
  newAccounts: z.array(z.string()),
  newHoldings: z.array(z.string()),
  problemCount: z.int(),
  problems: z.array(problemSchema),
  notices: z.array(z.string()),
  /** How many holdings or rows each question is about. Zero: nothing to ask. */
  questions: z.object({ newHoldings: z.int(), tradesWithoutCash: z.int() }),
});

export const importProgressSchema = z.object({
  stage: z.enum(['reading', 'checking', 'saving']),
  done: z.int(),
  total: z.int(),
});

/** `template=1` gives the columns with example rows. */
export const exportQuerySchema = portfolioQuerySchema.extend({ template: flagSchema.optional() });

export type ImportQuery = z.infer<typeof importQuerySchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type ImportProblem = z.infer<typeof problemSchema>;
export type ImportProgress = z.infer<typeof importProgressSchema>;
