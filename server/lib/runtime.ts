import type { ImportProgress } from '@family-office/core/schemas/imports';
import type { Logger } from 'pino';
import type { Database, Db } from '@/db/client';
import type { PortfolioGates } from './http/portfolioGates';
import type { Jobs } from './jobs/queue';
import type { Mailer } from './mail/mailer';
import type { Shelf } from './reports/book/shelf';
import type { Secrets } from './secrets';
import type { Settings } from './settings';

/**
 * What one running server shares among its requests and jobs. Routes reach native and WebAssembly packages only
 * through it, which keeps Next's build free of links into node_modules, so that it can be packed.
 */
export interface Runtime {
  settings: Settings;
  database: Database;
  db: Db;
  log: Logger;
  secrets: Secrets;
  mailer: Mailer;
  jobs: Jobs;
  gates: PortfolioGates;
  importProgress: Map<string, ImportProgress>;
  /** The portfolios in use, held in memory for reports. */
  shelf: Shelf;
  /** The SimpleFIN server's root address: the operator's, or the bundled sandbox's once it has started. */
  aggregator: { url: string | undefined; isSandbox: boolean };
}

// On globalThis, because the server's entry and Next's bundle each load their own copy of this module.
const shared = globalThis as { familyOfficeRuntime?: Runtime };

export function runtime(): Runtime {
  if (!shared.familyOfficeRuntime) throw new Error('The server has not been started.');
  return shared.familyOfficeRuntime;
}

export function installRuntime(started: Runtime): void {
  shared.familyOfficeRuntime = started;
}
