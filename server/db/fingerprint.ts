import { readMigrationFiles } from 'drizzle-orm/migrator';
import { hashToken } from '@/lib/auth/tokens';
import { migrationsFolder } from '@/lib/paths';

/** Changes whenever a migration does. */
export function schemaFingerprint(): string {
  return hashToken(
    readMigrationFiles({ migrationsFolder })
      .map(({ hash }) => hash)
      .join(),
  );
}
