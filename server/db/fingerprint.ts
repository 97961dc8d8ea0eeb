import { hashToken } from '@/lib/auth/tokens';
import { allMigrations } from './migrate';

/** Names the schema that the first `version` migrations make: by default, all of them. */
export function schemaFingerprint(version?: number): string {
  const hashes = allMigrations().map(({ hash }) => hash);
  return hashToken(hashes.slice(0, version).join());
}

/** Undefined for a schema that only a later release knows. */
export function versionOfFingerprint(fingerprint: string): number | undefined {
  return allMigrations()
    .map((_, index) => index + 1)
    .find((version) => schemaFingerprint(version) === fingerprint);
}
