import type { FileKind } from '@family-office/core/schemas/imports';
import { api } from '../api';

export const LARGEST_FILE_TIMEOUT_MS = 10 * 60_000;

export const { useExportFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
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
