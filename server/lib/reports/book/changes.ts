import { ALL_DAYS, NEVER, type Span } from '@family-office/core/engine/series';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { notFound } from '@/lib/http/errors';

/** The size of each portfolio's ring of notes, in migrations/0001_triggers.sql. */
export const KEPT_REVISIONS = 1000;

const KINDS = [
  'accounts',
  'holdings',
  'valuations',
  'transactions',
  'groupings',
  'rates',
  'benchmarks',
  'closes',
] as const;
type Kind = (typeof KINDS)[number];

/** The days that changed, by the id of a holding, account or benchmark. The key null stands for them all. */
export type Touched = Map<string | null, Span>;
export type Changes = Partial<Record<Kind, Touched>>;

type Note = [kind: Kind, targets: string[] | null, from: number | null, to: number | null];

export const EVERYTHING: Changes = Object.fromEntries(
  KINDS.map((kind) => [kind, new Map([[null, ALL_DAYS]])]),
);

export const dayNumberOf = (column: string): SQL => sql.raw(`(${column} - date '1970-01-01')`);

const union = (a: Span | undefined, b: Span | undefined): Span | undefined =>
  a && b ? { from: Math.min(a.from, b.from), to: Math.max(a.to, b.to) } : (a ?? b);

export const spanOf = (touched: Touched | undefined, id: string | null): Span | undefined =>
  touched && union(touched.get(id), touched.get(null));

/** The portfolio's revision, and what has changed since `known`: everything, if the notes do not reach back. */
export async function readChanges(
  db: Db,
  portfolioId: string,
  known: number,
): Promise<{ revision: number; changes: Changes }> {
  const { rows } = await db.execute<{ revision: string; notes: Note[] | null }>(sql`
    select p.revision, (
      select json_agg((
        select json_build_array(kind, targets, ${dayNumberOf('first_day')}, ${dayNumberOf('last_day')})
        from ledger_changes where portfolio_id = p.id and slot = (n % ${KEPT_REVISIONS})::int and revision = n
      ))
      from generate_series(${known + 1}::bigint, least(p.revision, ${known + KEPT_REVISIONS})) n
    ) as notes
    from portfolios p where p.id = ${portfolioId}`);
  if (!rows[0]) throw notFound('Portfolio');
  const revision = Number(rows[0].revision);
  const notes = rows[0].notes?.filter(Boolean) ?? [];
  if (notes.length !== revision - known) return { revision, changes: EVERYTHING };

  const changes: Changes = {};
  for (const [kind, targets, from, to] of notes) {
    const touched = (changes[kind] ??= new Map());
    const span = { from: from ?? -NEVER, to: to ?? NEVER };
    for (const target of targets ?? [null]) touched.set(target, union(touched.get(target), span)!);
  }
  return { revision, changes };
}
