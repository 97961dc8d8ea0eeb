import { MAX_IMPORT_BYTES, type FileKind } from '@family-office/core/schemas/imports';
import { toApiError, type ApiError } from '@/lib/api/errors';
import { pickFile, type PickedFile } from '@/lib/device/files';
import { newId } from '@/lib/device/ids';
import { showToast } from '@/lib/toast';
import type { AppThunk } from '@/store';
import { api } from '@/store/api';
import { startListening } from '@/store/listeners';
import { selectOpenPortfolio } from '@/store/session/selectors';
import { syncNow } from '@/store/sync';
import { LEDGER_TAGS } from '@/store/tags';
import {
  fileChosen,
  importChanged,
  importClosed,
  selectImport,
  type ImportAnswers,
  type ImportJob,
  type ImportStep,
  type UploadProgress,
} from './slice';
import { upload } from './upload';

const NOTHING_SENT: UploadProgress = { stage: 'sending', done: 0, total: 1 };

const TOO_LARGE: ApiError = {
  status: 413,
  code: 'too_large',
  message: `A file may be at most ${MAX_IMPORT_BYTES / 1024 / 1024} MB. Split it, and import the parts one by one.`,
};
const UNREADABLE: ApiError = {
  status: 400,
  code: 'unreadable_file',
  message: 'This device could not read the file. It may have been changed or moved since you chose it.',
};

function bytesOf(file: PickedFile): Promise<ArrayBuffer> {
  if (file.size > MAX_IMPORT_BYTES) return Promise.reject(TOO_LARGE);
  return file.read().catch(() => Promise.reject(UNREADABLE));
}

const run =
  (job: ImportJob, name: 'previewing' | 'saving'): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const dryRun = name === 'previewing';
    const show = (step: ImportStep): void => void dispatch(importChanged({ id: job.id, step }));
    const onProgress = (progress: UploadProgress): void => show({ name, progress });
    onProgress(NOTHING_SENT);
    try {
      const result = await dispatch(upload(job, { bytes: await bytesOf(job.file), dryRun, onProgress }));
      show({ name: dryRun ? 'previewed' : 'imported', result });
    } catch (error) {
      show({ name: 'failed', error: toApiError(error), whileSaving: !dryRun });
    }
  };

export const chooseFile =
  (kind: FileKind): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const portfolioId = selectOpenPortfolio(getState())?.id;
    const file = await pickFile().catch(() =>
      showToast({ message: "Couldn't open that file. Copy it to this device first.", tone: 'error' }),
    );
    if (!file) return;
    if (!portfolioId || portfolioId !== selectOpenPortfolio(getState())?.id) return file.discard();
    const job: ImportJob = {
      id: newId(),
      portfolioId,
      kind,
      file,
      // How one file's dates and numbers read says nothing of the next one's.
      answers: {},
      step: { name: 'previewing', progress: NOTHING_SENT },
      requests: new AbortController(),
    };
    dispatch(fileChosen(job));
    await dispatch(run(job, 'previewing'));
  };

/** Adds answers that change no count of the preview. */
export const answerQuestion =
  (added: ImportAnswers): AppThunk =>
  (dispatch, getState) => {
    const job = selectImport(getState());
    if (job) dispatch(importChanged({ id: job.id, answers: { ...job.answers, ...added } }));
  };

/** Previews the file again, with any answers about how it reads. */
export const previewAgain =
  (added: ImportAnswers = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(answerQuestion(added));
    const job = selectImport(getState());
    if (job && !('progress' in job.step)) await dispatch(run(job, 'previewing'));
  };

export const confirmImport = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const job = selectImport(getState());
  if (!job || 'progress' in job.step) return;
  await dispatch(run(job, 'saving'));
  // Also after a failure: an import whose answer was lost may have been saved.
  dispatch(api.util.invalidateTags([...LEDGER_TAGS]));
  dispatch(syncNow());
};

/** A file goes with its screen, unless it is being saved or the lock has taken the screen's place. */
export const leaveImport =
  (portfolioId: string): AppThunk =>
  (dispatch, getState) => {
    const job = getState().imports.find((each) => each.portfolioId === portfolioId);
    if (job && job.step.name !== 'saving' && !getState().lock.locked) dispatch(importClosed(job.id));
  };

startListening({
  predicate: (_action, state, before) => state.imports !== before.imports,
  effect: (_action, { getState, getOriginalState }) => {
    for (const { id, file, requests } of getOriginalState().imports) {
      if (getState().imports.some((job) => job.id === id)) continue;
      requests.abort();
      file.discard();
    }
  },
});
