import { launchServer } from '../../server/testing/serverProcess';

/**
 * Starts the built server on an in-memory database, and returns the way to stop it.
 * For a runner's global set-up: its workers inherit STAND_IN_URL and STAND_IN_CONSOLE.
 */
export async function startStandIn({ dataDir = ':memory:' } = {}): Promise<() => Promise<void>> {
  const server = await launchServer({ DATA_DIR: dataDir, TRUSTED_PROXIES: '1', LOG_LEVEL: 'warn' });
  process.env.STAND_IN_URL = server.origin;
  process.env.STAND_IN_CONSOLE = server.consoleFile;
  return async () => void (await server.stop('SIGKILL'));
}
