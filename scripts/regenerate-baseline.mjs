// Rewrites the baseline migration from server/db/schema, and keeps the hand-written migrations after it.
// Only for schemas that no released version has applied; after a release, use `drizzle-kit generate`.
import { execSync } from 'node:child_process';
import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const FIRST_STAMP = Date.UTC(2026, 0, 1);
const scratch = '.cache/baseline';
const target = 'db/migrations';
const writeJson = (path, value) => writeFileSync(path, `${JSON.stringify(value, null, 2)}\n`);

process.chdir(fileURLToPath(new URL('../server', import.meta.url)));
rmSync(scratch, { recursive: true, force: true });
execSync('npx drizzle-kit generate --name baseline', {
  env: { ...process.env, MIGRATIONS_OUT: scratch },
  stdio: ['ignore', 'ignore', 'inherit'],
});

mkdirSync(`${target}/meta`, { recursive: true });
copyFileSync(`${scratch}/0000_baseline.sql`, `${target}/0000_baseline.sql`);

// Fixed ids and stamps make the output depend on the schema alone.
const snapshot = JSON.parse(readFileSync(`${scratch}/meta/0000_snapshot.json`, 'utf8'));
writeJson(`${target}/meta/0000_snapshot.json`, { ...snapshot, id: '00000000-0000-4000-8000-000000000001' });

const entries = readdirSync(target)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name, idx) => ({ idx, version: '7', when: FIRST_STAMP + idx, tag: name.slice(0, -4), breakpoints: true }));
writeJson(`${target}/meta/_journal.json`, { version: '7', dialect: 'postgresql', entries });
