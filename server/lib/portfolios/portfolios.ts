import type { CreatePortfolio, Portfolio, Role } from '@family-office/core/schemas/portfolios';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/db/client';
import { memberships, portfolios } from '@/db/schema/identity';
import { conflict, found } from '@/lib/http/errors';
import { nextVersion, withConflict } from '@/lib/http/versioning';

const MAX_PORTFOLIOS_CREATED = 200;

function toPortfolio(row: typeof portfolios.$inferSelect, role: Role): Portfolio {
  const { id, version, name, baseCurrency, createdBy, createdAt } = row;
  return { id, version, name, baseCurrency, createdBy, createdAt: createdAt.toISOString(), role };
}

export async function listPortfolios(db: Db, userId: string): Promise<Portfolio[]> {
  const rows = await db
    .select({ portfolio: portfolios, role: memberships.role })
    .from(memberships)
    .innerJoin(portfolios, eq(portfolios.id, memberships.portfolioId))
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')))
    .orderBy(sql`lower(${portfolios.name})`, portfolios.id);
  return rows.map(({ portfolio, role }) => toPortfolio(portfolio, role));
}

export async function readPortfolio(db: Db, id: string, role: Role): Promise<Portfolio> {
  const [row] = await db.select().from(portfolios).where(eq(portfolios.id, id));
  return toPortfolio(found(row, 'Portfolio'), role);
}

/** Creates a portfolio that `user` owns. Call it in a transaction. */
export async function createPortfolio(
  tx: Db,
  user: { id: string; email: string },
  fields: CreatePortfolio,
): Promise<Portfolio> {
  if ((await tx.$count(portfolios, eq(portfolios.createdBy, user.id))) >= MAX_PORTFOLIOS_CREATED) {
    throw conflict(`One user can create at most ${MAX_PORTFOLIOS_CREATED} portfolios. Delete one first.`);
  }
  const [row] = await tx
    .insert(portfolios)
    .values({ ...fields, createdBy: user.id })
    .returning();
  await tx
    .insert(memberships)
    .values({ portfolioId: row!.id, userId: user.id, email: user.email, role: 'owner', status: 'active' });
  return toPortfolio(row!, 'owner');
}

export async function renamePortfolio(
  db: Db,
  id: string,
  { name, baseVersion }: { name?: string; baseVersion?: number },
): Promise<Portfolio> {
  const [row] = await db
    .update(portfolios)
    .set({ name, version: nextVersion(portfolios) })
    .where(eq(portfolios.id, id))
    .returning();
  return withConflict(row && toPortfolio(row, 'owner'), baseVersion);
}
