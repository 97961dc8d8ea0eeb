import type {
  FileKind,
  ImportProgress,
  ImportQuery,
  ImportResult,
} from '@family-office/core/schemas/imports';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import type { PickedFile } from '@/lib/device/files';
import { newId } from '@/lib/device/ids';
import { useGetImportProgressQuery, useImportFileMutation } from '@/store/endpoints/files';
import { usePortfolio } from './usePortfolio';

const POLL_MS = 700;

export interface UploadProgress extends Omit<ImportProgress, 'stage'> {
  stage: ImportProgress['stage'] | 'sending';
  dryRun: boolean;
}

export type UploadQuery = Omit<ImportQuery, 'portfolioId' | 'progressId'>;

interface Upload {
  /** Rejects with an `ApiError`. */
  send: (file: PickedFile, query: UploadQuery) => Promise<ImportResult>;
  /** Undefined while nothing is being sent. */
  progress: UploadProgress | undefined;
}

/** Sends a file to be previewed or imported, and follows the server's work on it. */
export function useUpload(kind: FileKind): Upload {
  const portfolioId = usePortfolio().id;
  const [importFile] = useImportFileMutation();
  const [run, setRun] = useState<{ id: string; dryRun: boolean }>();
  const [sent, setSent] = useState(0);
  const [slowRunId, setSlowRunId] = useState<string>();

  // Most files are done before it would be worth asking how far the server is.
  useEffect(() => {
    const timer = run && setTimeout(() => setSlowRunId(run.id), POLL_MS);
    return () => clearTimeout(timer);
  }, [run]);
  const onServer = useGetImportProgressQuery(run && run.id === slowRunId && sent === 1 ? run.id : skipToken, {
    pollingInterval: POLL_MS,
  }).currentData;

  async function send(file: PickedFile, query: UploadQuery): Promise<ImportResult> {
    const progressId = newId();
    setSent(0);
    setRun({ id: progressId, dryRun: query.dryRun === true });
    try {
      const bytes = await file.read();
      return await importFile({
        kind,
        bytes,
        query: { ...query, portfolioId, progressId },
        onUploadProgress: setSent,
      }).unwrap();
    } finally {
      setRun(undefined);
    }
  }

  return {
    send,
    progress: run && { dryRun: run.dryRun, ...(onServer ?? { stage: 'sending', done: sent, total: 1 }) },
  };
}
