import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '@/db/client';
import type { Job } from './job';

export interface Jobs {
  start(jobs: Job[]): Promise<void>;
  /** Never call this inside a transaction: use `afterCommit`. */
  send<Data extends object>(job: Job<Data>, data: Data, options?: PgBoss.SendOptions): Promise<void>;
  stop(): Promise<void>;
}

const STOP_TIMEOUT_MS = 10_000;

export function createJobs(database: Database, log: Logger): Jobs {
  const boss = new PgBoss({ db: { executeSql: (text, values) => database.query(text, values) } });
  boss.on('error', (err) => log.error({ err }, 'The job queue failed'));

  async function register({ name, cron, queue, run }: Job): Promise<void> {
    await boss.createQueue(name, { ...queue, name });
    if (cron) await boss.schedule(name, cron);
    await boss.work<object>(name, async ([job]) => {
      try {
        await run(job!.data);
      } catch (err) {
        log.error({ err, job: name }, 'A job failed');
        // pg-boss stores what is thrown, and the original may quote amounts or credentials.
        throw new Error('See the log.');
      }
    });
  }

  return {
    async start(jobs) {
      await database.inTurn(async () => {
        await boss.start();
        for (const job of jobs) await register(job);
      });
    },
    async send({ name }, data, options = {}) {
      await boss.send(name, data, options);
    },
    stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }),
  };
}
