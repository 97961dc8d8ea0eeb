import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { migrationsFolder } from '@/lib/paths';
import type { Database, Db } from './client';

/** Drizzle's own record. Its migrator is not used, because it can neither stop part-way nor join a transaction. */
const APPLIED = sql.raw('drizzle.__drizzle_migrations');

export const allMigrations = (): MigrationMeta[] => readMigrationFiles({ migrationsFolder });

/** How many migrations the database has had. One that a later version has migrated is refused. */
export async function schemaVersion(db: Db): Promise<number> {
  const { rows } = await db.execute(sql`select where to_regclass('${APPLIED}') is not null`);
  const version = rows.length === 0 ? 0 : await db.$count(APPLIED);
  if (version > allMigrations().length) {
    throw new Error('The database belongs to a later version of family-office. Install that version again.');
  }
  return version;
}

/** Applies the missing ones among the first `version` migrations: by default, among all. */
export async function migrateTo(tx: Db, version?: number): Promise<void> {
  await tx.execute(sql`create schema if not exists drizzle`);
  await tx.execute(
    sql`create table if not exists ${APPLIED} (id serial primary key, hash text not null, created_at bigint)`,
  );
  for (const migration of allMigrations().slice(await schemaVersion(tx), version)) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(
      sql`insert into ${APPLIED} (hash, created_at) values (${migration.hash}, ${migration.folderMillis})`,
    );
  }
}

/** Brings the database up to this version, in one transaction. */
export async function migrate(database: Database): Promise<void> {
  await database.inTurn(() => database.db.transaction((tx) => migrateTo(tx)));
}

/** Removes every table, with its rows. Only for a database that nothing else shares. */
export async function dropSchema(tx: Db): Promise<void> {
  await tx.execute(sql`drop schema if exists public, drizzle cascade`);
  await tx.execute(sql`create schema public`);
}
