import type {
  FileKind,
  ImportProgress,
  ImportQuery,
  ImportResult,
} from '@family-office/core/schemas/imports';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/lib/api/errors';
import type { PickedFile } from '@/lib/device/files';
import type { RootState } from '@/store';
import { selectOpenPortfolio } from '@/store/session/selectors';
import { accessLost, sessionEnded } from '@/store/session/slice';

export type ImportAnswers = Omit<ImportQuery, 'portfolioId' | 'progressId' | 'dryRun'>;

export interface UploadProgress extends Omit<ImportProgress, 'stage'> {
  stage: ImportProgress['stage'] | 'sending';
}

export type ImportStep =
  | { name: 'previewing' | 'saving'; progress: UploadProgress }
  | { name: 'previewed'; result: ImportResult }
  | { name: 'imported'; result: ImportResult }
  | { name: 'failed'; error: ApiError; whileSaving: boolean };

/** A chosen file on its way in. It is in the store so that it outlasts its screen, and the lock. */
export interface ImportJob {
  id: string;
  portfolioId: string;
  kind: FileKind;
  file: PickedFile;
  answers: ImportAnswers;
  step: ImportStep;
  /** Aborted once the job has left the store. */
  requests: AbortController;
}

type JobChange = Pick<ImportJob, 'id'> & Partial<Pick<ImportJob, 'answers' | 'step'>>;

/** At most one job for each portfolio. */
export const importsSlice = createSlice({
  name: 'imports',
  initialState: [] as ImportJob[],
  reducers: {
    fileChosen: (jobs, { payload }: PayloadAction<ImportJob>) => [
      ...jobs.filter(({ portfolioId }) => portfolioId !== payload.portfolioId),
      payload,
    ],
    importChanged: (jobs, { payload }: PayloadAction<JobChange>) =>
      jobs.map((job) => (job.id === payload.id ? { ...job, ...payload } : job)),
    importClosed: (jobs, { payload }: PayloadAction<string>) => jobs.filter(({ id }) => id !== payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionEnded, () => [])
      .addCase(accessLost, (jobs, { payload }) =>
        jobs.filter(({ portfolioId }) => !payload.portfolioIds.includes(portfolioId)),
      ),
});

export const { fileChosen, importChanged, importClosed } = importsSlice.actions;

export const selectImport = (state: RootState): ImportJob | undefined =>
  state.imports.find(({ portfolioId }) => portfolioId === selectOpenPortfolio(state)?.id);

/** While this holds, the server makes the open portfolio's other requests wait. */
export const selectIsImporting = (state: RootState): boolean => selectImport(state)?.step.name === 'saving';
