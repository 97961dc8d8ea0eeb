import type {
  FileKind,
  ImportProgress,
  ImportQuery,
  ImportResult,
} from '@family-office/core/schemas/imports';
import { api } from '../api';
import { LEDGER_TAGS } from '../tags';

const LARGEST_FILE_TIMEOUT_MS = 10 * 60_000;

interface ImportRequest {
  kind: FileKind;
  bytes: ArrayBuffer;
  query: ImportQuery;
  onUploadProgress: (fraction: number) => void;
}

export const { useImportFileMutation, useGetImportProgressQuery, useExportFileMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      importFile: build.mutation<ImportResult, ImportRequest>({
        query: ({ kind, bytes, query, onUploadProgress }) => ({
          method: 'POST',
          path: `/imports/${kind}`,
          params: query,
          body: bytes,
          contentType: 'text/csv',
          timeoutMs: LARGEST_FILE_TIMEOUT_MS,
          onUploadProgress,
        }),
        // Also after a failure: an import whose answer was lost may have been saved.
        invalidatesTags: (_result, _error, { query }) => (query.dryRun ? [] : LEDGER_TAGS),
      }),
      getImportProgress: build.query<ImportProgress, string>({
        query: (progressId) => ({ path: `/imports/progress/${progressId}` }),
        keepUnusedDataFor: 0,
      }),
      exportFile: build.mutation<string, { kind: FileKind; portfolioId: string; template: boolean }>({
        query: ({ kind, ...params }) => ({
          path: `/exports/${kind}`,
          params,
          responseType: 'text',
          timeoutMs: LARGEST_FILE_TIMEOUT_MS,
        }),
      }),
    }),
  });
