import type { ImportProgress } from '@family-office/core/schemas/imports';
import { found } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';

/** Lets the user who started an import follow it, on this instance, while it runs. */
export async function withProgress<Result>(
  userId: string,
  progressId: string | undefined,
  work: (progress: ImportProgress) => Promise<Result>,
): Promise<Result> {
  const { importProgress } = runtime();
  const progress: ImportProgress = { stage: 'reading', done: 0, total: 1 };
  if (progressId) importProgress.set(userId + progressId, progress);
  try {
    return await work(progress);
  } finally {
    importProgress.delete(userId + progressId);
  }
}

export const readProgress = (userId: string, progressId: string): ImportProgress =>
  found(runtime().importProgress.get(userId + progressId), 'Import');
