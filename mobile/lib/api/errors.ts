import { LICENCE_ERROR_CODE } from '@family-office/core/schemas/me';

/** A failed request as plain data, so that it can sit in the store. `status` is 0 when no answer came. */
export interface ApiError {
  status: number;
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export const UNREACHABLE: ApiError = { status: 0, code: 'unreachable', message: "Can't reach the server" };
export const TIMED_OUT: ApiError = { ...UNREACHABLE, code: 'timeout' };
export const HELD_BY_IMPORT: ApiError = {
  status: 503,
  code: 'importing',
  message: 'The server is busy with your import. This loads once that is done.',
};
export const NO_SESSION: ApiError = { status: 401, code: 'no_session', message: 'Sign in to continue.' };

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' && error !== null && 'status' in error && 'code' in error && 'message' in error
  );
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  return { status: 0, code: 'device', message: 'Something went wrong on this device. Try again.' };
}

export function errorMessage(error: unknown): string {
  return toApiError(error).message;
}

/** Whether the same request may succeed later, as opposed to a refusal. */
export function isTemporary({ status }: ApiError): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}

export function isLicenceRefusal({ status, code }: ApiError): boolean {
  return status === 403 && code === LICENCE_ERROR_CODE;
}
