import { setImmediate as breathe } from 'node:timers/promises';
import type { FileKind, ImportProgress, ImportResult } from '@family-office/core/schemas/imports';
import { insertMany } from '@/db/bulk';
import type { Db } from '@/db/client';
import { copyMany } from '@/db/copyMany';
import { readTable } from '@/lib/csv/read';
import { ApiError } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';
import { benchmarkImporter } from './benchmarks';
import { clearJournal, runJournalled, undoUnfinishedImports } from './journal';
import type { Change, ImportContext, Importer } from './plan';
import { rateImporter } from './rates';
import { Sheet } from './sheet';
import { type Step, rowCountOf, stepsOf } from './steps';
import { transactionImporter } from './transactions';
import { valuationImporter } from './valuations';

const IMPORTERS: Record<FileKind, Importer> = {
  valuations: valuationImporter,
  transactions: transactionImporter,
  'fx-rates': rateImporter,
  benchmarks: benchmarkImporter,
};

const PROBLEMS_IN_A_REFUSAL = 20;

export interface ImportRequest<Answer> extends ImportContext {
  kind: FileKind;
  bytes: Buffer;
  progress: ImportProgress;
  /** Runs the last step in a transaction, and stores its answer with it. */
  finish(step: (tx: Db) => Promise<ImportResult>): Promise<Answer>;
}

function refuseBadRows({ problems, problemCount }: ImportResult): void {
  const [first] = problems;
  if (!first) return;
  const others =
    problemCount > 1
      ? ` ${problemCount - 1} more ${problemCount > 2 ? 'rows have' : 'row has'} a problem.`
      : '';
  const fields = problems
    .slice(0, PROBLEMS_IN_A_REFUSAL)
    .map(({ line, message }) => [`line ${line}`, message]);
  throw new ApiError(
    400,
    'invalid_rows',
    `Nothing was imported. Line ${first.line}: ${first.message}${others}`,
    Object.fromEntries(fields),
  );
}

/** Previews a file, or imports all of it or none. */
export async function runImport<Answer>(request: ImportRequest<Answer>): Promise<Answer | ImportResult> {
  const { db, portfolioId, progress, finish } = request;
  const { database, gates, shelf } = runtime();
  const importer = IMPORTERS[request.kind];
  const during = (stage: ImportProgress['stage']) => (done: number, total: number) =>
    void Object.assign(progress, { stage, done, total });
  const table = await readTable(request.bytes, importer.missingFrom, during('reading'));

  async function check(connection: Db): Promise<{ result: ImportResult; changes: Change[] }> {
    const sheet = new Sheet(table, importer.layout, during('checking'));
    const { changes, questions, ...counts } = await importer.plan(sheet, { ...request, db: connection });
    const { problems, problemCount } = sheet;
    const result = {
      newAccounts: [],
      newHoldings: [],
      ...counts,
      problems,
      problemCount,
      notices: [...sheet.notices],
      questions: { newHoldings: 0, tradesWithoutCash: 0, ...questions },
    };
    return { result, changes };
  }

  async function save(connection: Db, run: (step: Step) => Promise<void>): Promise<ImportResult> {
    const { result, changes } = await check(connection);
    refuseBadRows(result);
    during('saving')(
      0,
      changes.reduce((rows, change) => rows + rowCountOf(change), 0),
    );
    for (const step of stepsOf(changes, database.isEmbedded ? copyMany : insertMany)) {
      await run(step);
      progress.done += step.rowCount;
      await breathe();
    }
    return result;
  }

  async function saveInSteps(): Promise<Answer> {
    try {
      const result = await save(db, (step) => runJournalled(db, portfolioId, step));
      return await finish((tx) => clearJournal(tx, portfolioId).then(() => result));
    } finally {
      await undoUnfinishedImports(db, portfolioId);
    }
  }

  if (request.query.dryRun) return (await check(db)).result;
  if (!database.isEmbedded) return finish((tx) => save(tx, (step) => step.run(tx)));
  return gates.whileClosed(portfolioId, () => shelf.whileFrozen(portfolioId, saveInSteps));
}
