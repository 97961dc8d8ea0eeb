import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL of the test file's own, from Debian's package, that it may stop and start. */
export async function startPostgres(): Promise<{ url: string; start(): void; crash(): void }> {
  const version = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  // PostgreSQL refuses to run as root.
  const uid = process.getuid!() || Number(execFileSync('id', ['-u', 'postgres']));
  chownSync(folder, uid, process.getgid!());
  const run = (program: string, ...args: string[]) =>
    void execFileSync(join(DEBIAN_VERSIONS, String(version), 'bin', program), ['-D', 'data', ...args], {
      uid,
      cwd: folder,
      stdio: 'ignore',
    });

  const port = await freePort();
  const start = () =>
    run('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=off`);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  start();
  afterAll(() => {
    crash();
    rmSync(folder, { recursive: true });
  });
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, start, crash };
}
