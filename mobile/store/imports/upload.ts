import type { ImportProgress, ImportResult } from '@family-office/core/schemas/imports';
import { sendAsUser } from '@/lib/api/sendAsUser';
import { newId } from '@/lib/device/ids';
import type { AppThunk } from '@/store';
import { baseQuery } from '@/store/baseQuery';
import { LARGEST_FILE_TIMEOUT_MS } from '@/store/endpoints/files';
import { selectUserId } from '@/store/session/selectors';
import type { ImportJob, UploadProgress } from './slice';

const POLL_MS = 700;

interface Upload {
  bytes: ArrayBuffer;
  dryRun: boolean;
  onProgress: (progress: UploadProgress) => void;
}

/**
 * Sends a job's file and follows the server's work on it. Rejects with an `ApiError`.
 * It is no RTK Query mutation, since no edit's figures are refetched while one of those runs.
 */
export const upload =
  (job: ImportJob, { bytes, dryRun, onProgress }: Upload): AppThunk<Promise<ImportResult>> =>
  async (dispatch, getState) => {
    const { id, kind, portfolioId, answers, requests } = job;
    // A repeated save is the very same request, so the server answers it without importing again.
    const progressId = dryRun ? newId() : id;
    let ended = false;

    async function follow(): Promise<void> {
      const userId = selectUserId(getState());
      if (ended || !userId) return;
      // Not through baseQuery: the server knows of an import only while it works on it, so a 404 means nothing.
      const progress = await sendAsUser<ImportProgress>(getState().connection.serverUrl, userId, {
        path: `/imports/progress/${progressId}`,
      }).catch(() => undefined);
      if (ended) return;
      if (progress) onProgress(progress);
      timer = setTimeout(follow, POLL_MS);
    }
    let timer = setTimeout(follow, POLL_MS);

    const { data, error } = await baseQuery(
      {
        method: 'POST',
        path: `/imports/${kind}`,
        // In a preview, `same` adds no note about other sides before the user has chosen them.
        params: { ...answers, portfolioId, progressId, ...(dryRun && { dryRun, tradeMoney: 'same' }) },
        body: bytes,
        contentType: 'text/csv',
        idempotencyKey: dryRun ? undefined : id,
        timeoutMs: LARGEST_FILE_TIMEOUT_MS,
        signal: requests.signal,
        onUploadProgress: (done) => ended || onProgress({ stage: 'sending', done, total: 1 }),
      },
      { dispatch, getState },
    );
    ended = true;
    clearTimeout(timer);
    if (error) throw error;
    return data as ImportResult;
  };
