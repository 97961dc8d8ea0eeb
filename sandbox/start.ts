import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { Grants } from './grants';
import { pageRoutes } from './pages/routes';
import { protocolRoutes } from './protocol';

export interface SandboxOptions {
  /** 0 takes a free port. */
  port: number;
  /** Where links are kept across restarts. Without it they live in memory. */
  dataDir?: string;
  /** The clock, in milliseconds. */
  now?: () => number;
}

export interface Sandbox {
  /** The SimpleFIN root address, on loopback. */
  url: string;
  close(): Promise<void>;
}

export async function startSandbox({ port, dataDir, now = Date.now }: SandboxOptions): Promise<Sandbox> {
  const grants = new Grants(dataDir, now);
  // Its callers share this process, so after a busy spell they would reuse a connection just as it timed out.
  const server = createServer({ keepAliveTimeout: 0 }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const app = new Hono().route('/', pageRoutes(grants, url)).route('/', protocolRoutes(grants, url, now));
  // The sandbox shares a process with the main server, whose Request and Response must stay Node's own.
  server.on('request', getRequestListener(app.fetch, { overrideGlobalObjects: false }));

  return {
    url,
    close: async () => {
      const closed = promisify(server.close.bind(server))();
      server.closeAllConnections();
      await closed;
    },
  };
}
