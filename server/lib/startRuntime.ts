import type { Database } from '@/db/client';
import { PortfolioGates } from './http/portfolioGates';
import { createJobs } from './jobs/queue';
import { createLog } from './log';
import { createMailer } from './mail/mailer';
import { createShelf } from './reports/book/shelf';
import { installRuntime, type Runtime } from './runtime';
import { createSecrets } from './secrets';
import type { Settings } from './settings';

export function startRuntime(settings: Settings, database: Database, secretKey: string): Runtime {
  const log = createLog(settings.LOG_LEVEL);
  const started: Runtime = {
    settings,
    database,
    db: database.db,
    log,
    secrets: createSecrets(secretKey),
    mailer: createMailer(settings),
    jobs: createJobs(database, log),
    gates: new PortfolioGates(),
    importProgress: new Map(),
    shelf: createShelf(database.db),
    aggregator: { url: settings.AGGREGATOR_URL, isSandbox: !settings.AGGREGATOR_URL },
  };
  installRuntime(started);
  return started;
}
