import { sql, type AnyColumn, type SQL, type Table } from 'drizzle-orm';
import { invalidField, notFound } from './errors';

export type Place = 'params' | 'query' | 'body';

/** Where a request names its portfolio: an id in the request, and the SQL that leads from it to the portfolio. */
export interface PortfolioSource {
  place: Place;
  field: string;
  /** What the id names, for the 404. */
  thing: string;
  portfolioOf(id: string): SQL;
}

export interface PortfolioTarget {
  thing: string;
  portfolioId: SQL;
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** The portfolio's own id is in the request. */
export function portfolioIn(place: Place, field = 'portfolioId'): PortfolioSource {
  return { place, field, thing: 'Portfolio', portfolioOf: (id) => sql`${id}::uuid` };
}

/** The request names a row that has a portfolio: by default as `:id` in the path. */
export function portfolioOfRow(
  thing: string,
  table: Table & { id: AnyColumn; portfolioId: AnyColumn },
  place: Place = 'params',
  field = 'id',
): PortfolioSource {
  return {
    place,
    field,
    thing,
    portfolioOf: (id) => sql`select ${table.portfolioId} from ${table} where ${table.id} = ${id}`,
  };
}

/** Picks the first source that the request fills in. It runs before validation, so that the role is checked first. */
export function findTarget(sources: PortfolioSource[], input: Record<Place, unknown>): PortfolioTarget {
  for (const { place, field, thing, portfolioOf } of sources) {
    const id = (input[place] as Record<string, unknown> | null)?.[field];
    if (id == null) continue;
    if (typeof id === 'string' && UUID.test(id)) return { thing, portfolioId: portfolioOf(id) };
    throw place === 'params' ? notFound(thing) : invalidField(field, `${field} must be a UUID.`);
  }
  const fields = sources.map(({ field }) => field);
  throw invalidField(fields[0]!, `${fields.join(' or ')} is required.`);
}
