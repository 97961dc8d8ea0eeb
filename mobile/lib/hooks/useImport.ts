import { MAX_IMPORT_BYTES, type FileKind, type ImportResult } from '@family-office/core/schemas/imports';
import { useEffect, useState } from 'react';
import { toApiError, type ApiError } from '@/lib/api/errors';
import { pickFile, type PickedFile } from '@/lib/device/files';
import { useUpload, type UploadProgress, type UploadQuery } from './useUpload';

export type ImportAnswers = Omit<UploadQuery, 'dryRun'>;

export type ImportStep =
  | { name: 'previewed' | 'imported'; result: ImportResult }
  | { name: 'failed'; error: ApiError; whileSaving: boolean };

const TOO_LARGE: ApiError = {
  status: 413,
  code: 'too_large',
  message: `A file may be at most ${MAX_IMPORT_BYTES / 1024 / 1024} MB. Split it, and import the parts one by one.`,
};

export interface FileImport {
  file: PickedFile | undefined;
  answers: ImportAnswers;
  step: ImportStep | undefined;
  progress: UploadProgress | undefined;
  choose: () => Promise<void>;
  /** Previews the file again with these answers added. */
  answer: (answers: ImportAnswers) => Promise<void>;
  confirm: () => Promise<void>;
  cancel: () => void;
}

/** Pick a file, see what it would do, answer its questions, then confirm. */
export function useImport(kind: FileKind): FileImport {
  const { send, progress } = useUpload(kind);
  const [file, setFile] = useState<PickedFile>();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const [step, setStep] = useState<ImportStep>();
  useEffect(() => file?.discard, [file]);

  async function run(chosen: PickedFile | undefined, given: ImportAnswers, dryRun: boolean): Promise<void> {
    if (!chosen) return;
    setAnswers(given);
    if (chosen.size > MAX_IMPORT_BYTES)
      return setStep({ name: 'failed', error: TOO_LARGE, whileSaving: false });
    try {
      setStep({ name: dryRun ? 'previewed' : 'imported', result: await send(chosen, { ...given, dryRun }) });
    } catch (error) {
      setStep({ name: 'failed', error: toApiError(error), whileSaving: !dryRun });
    }
  }

  return {
    file,
    answers,
    step,
    progress,
    choose: async () => {
      const picked = await pickFile();
      if (!picked) return;
      setFile(picked);
      // How one file's dates and numbers read says nothing of the next one's.
      await run(picked, {}, true);
    },
    answer: (added) => run(file, { ...answers, ...added }, true),
    confirm: () => run(file, answers, false),
    cancel: () => {
      setFile(undefined);
      setStep(undefined);
    },
  };
}
