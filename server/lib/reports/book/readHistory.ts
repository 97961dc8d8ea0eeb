import { setImmediate } from 'node:timers/promises';
import { dayFromNumber } from '@family-office/core/calendar/days';
import type { BookTransaction } from '@family-office/core/engine/book';
import { pairKey } from '@family-office/core/engine/rates';
import { NEVER, type Series, type Span } from '@family-office/core/engine/series';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { dayNumberOf } from './changes';

// The embedded database blocks the process while it works, so history is read in pieces.
const SERIES_A_QUERY = 25;
const TRANSACTIONS_A_QUERY = 5000;

type SeriesRow = { key: string; days: string | null; digits: string | null };

const dateOf = (day: number): string =>
  Math.abs(day) === NEVER ? `${day < 0 ? '-' : ''}infinity` : dayFromNumber(day);

/** A numeric column is written to its full scale, so without the point it is the scaled integer. */
const seriesColumns = (day: string, value: string): SQL =>
  sql`string_agg(${dayNumberOf(day)}::text, ',') as days, string_agg(${sql.raw(value)}::text, ',') as digits`;

function seriesOf({ days, digits }: SeriesRow, values: (length: number) => bigint[] | BigInt64Array): Series {
  const texts = digits?.replaceAll('.', '').split(',') ?? [];
  const series = { days: new Int32Array(JSON.parse(`[${days ?? ''}]`)), values: values(texts.length) };
  texts.forEach((text, index) => (series.values[index] = BigInt(text)));
  return series;
}

const SOURCES = {
  valuations: { table: 'valuations', owner: 'holding_id', day: 'as_of', value: 'market_value' },
  closes: { table: 'benchmark_closes', owner: 'benchmark_id', day: 'date', value: 'close' },
};

/** Cents fit 64 bits. Rates and closes may not. */
export const STORAGE = {
  valuations: (length: number): BigInt64Array => new BigInt64Array(length),
  closes: (length: number): bigint[] => new Array<bigint>(length),
};

/** The valuations of holdings or the closes of benchmarks, each within its own span. */
export async function readSeries(
  db: Db,
  source: keyof typeof SOURCES,
  spans: [id: string, span: Span][],
): Promise<Map<string, Series>> {
  const { table, owner, day, value } = SOURCES[source];
  const found = new Map<string, Series>();
  for (let start = 0; start < spans.length; start += SERIES_A_QUERY) {
    if (start > 0) await setImmediate();
    const wanted = spans
      .slice(start, start + SERIES_A_QUERY)
      .map(([id, { from, to }]) => sql`(${id}::uuid, ${dateOf(from)}::date, ${dateOf(to)}::date)`);
    const { rows } = await db.execute<SeriesRow>(sql`
      select w.id as key, s.* from (values ${sql.join(wanted, sql`, `)}) w (id, since, until), lateral (
        select ${seriesColumns(day, value)} from (${sql.raw(
          `select ${day}, ${value} from ${table} where ${owner} = w.id and ${day} between w.since and w.until order by ${day}`,
        )}) r
      ) s`);
    for (const row of rows) found.set(row.key, seriesOf(row, STORAGE[source]));
  }
  return found;
}

export async function readRates(
  db: Db,
  portfolioId: string,
  { from, to }: Span,
): Promise<Map<string, Series>> {
  const { rows } = await db.execute<SeriesRow & { quote: string }>(sql`
    select base as key, quote, ${seriesColumns('date', 'rate')} from (
      select base, quote, date, rate from fx_rates
      where portfolio_id = ${portfolioId} and date between ${dateOf(from)} and ${dateOf(to)}
      order by base, quote, date
    ) r group by base, quote`);
  return new Map(rows.map((row) => [pairKey(row.key, row.quote), seriesOf(row, STORAGE.closes)]));
}

type TransactionColumns = { [Field in Exclude<keyof BookTransaction, 'cents'>]: BookTransaction[Field][] } & {
  digits: string | null;
};

async function readSomeTransactions(db: Db, chosen: SQL): Promise<BookTransaction[]> {
  const { rows } = await db.execute<TransactionColumns>(sql`
    select json_agg(id) as id, json_agg(${dayNumberOf('date')}) as day, json_agg(kind) as kind,
      string_agg(amount::text, ',') as digits, json_agg(currency) as currency, json_agg(holding_id) as "holdingId",
      json_agg(category) as category, json_agg(grouping_id) as "groupingId", json_agg(household) as household,
      json_agg(note) as note
    from (select * from transactions where ${chosen} order by date, id limit ${TRANSACTIONS_A_QUERY}) r`);
  const columns = rows[0]!;
  // One copy of each repeated text keeps a book small.
  const seen = new Map<string | null, string | null>();
  const shared = <Text extends string | null>(text: Text): Text =>
    (seen.get(text) ?? seen.set(text, text).get(text)) as Text;
  return (columns.digits?.replaceAll('.', '').split(',') ?? []).map((cents, index) => ({
    id: columns.id[index]!,
    day: columns.day[index]!,
    kind: shared(columns.kind[index]!),
    cents: BigInt(cents),
    currency: columns.currency[index]!,
    holdingId: shared(columns.holdingId[index]!),
    category: shared(columns.category[index]!),
    groupingId: shared(columns.groupingId[index]!),
    household: columns.household[index]!,
    note: columns.note[index]!,
  }));
}

/** Oldest first. */
export async function readTransactions(db: Db, accountId: string, span: Span): Promise<BookTransaction[]> {
  const found: BookTransaction[] = [];
  for (let start = sql`date >= ${dateOf(span.from)}`; ; await setImmediate()) {
    const chosen = sql`account_id = ${accountId} and ${start} and date <= ${dateOf(span.to)}`;
    const some = await readSomeTransactions(db, chosen);
    found.push(...some);
    const last = some[TRANSACTIONS_A_QUERY - 1];
    if (!last) return found;
    start = sql`(date, id) > (${dateOf(last.day)}, ${last.id})`;
  }
}
