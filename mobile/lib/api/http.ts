import axios, { isAxiosError, type AxiosResponse } from 'axios';
import { TIMED_OUT, UNREACHABLE, type ApiError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  params?: object;
  /** JSON, unless `contentType` says otherwise. */
  body?: unknown;
  contentType?: string;
  responseType?: 'text';
  idempotencyKey?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
  onUploadProgress?: (fraction: number) => void;
}

/** Sends one request. Rejects with an `ApiError`. */
export async function send<Answer>(serverUrl: string, request: ApiRequest, token?: string): Promise<Answer> {
  const { onUploadProgress } = request;
  try {
    const response = await axios.request<Answer>({
      baseURL: serverUrl,
      url: request.path,
      allowAbsoluteUrls: false,
      method: request.method ?? 'GET',
      params: request.params,
      data: request.body,
      responseType: 'text',
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal: request.signal,
      // The API has no cookies, and reading the browser's blocks each request.
      withXSRFToken: false,
      transitional: { clarifyTimeoutError: true },
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': request.contentType,
        'Idempotency-Key': request.idempotencyKey,
      },
      transformResponse: (text: string, _headers, status = 0) =>
        !text || status >= 400 || request.responseType === 'text' ? text : JSON.parse(text),
      onUploadProgress: onUploadProgress && (({ progress }) => onUploadProgress(progress ?? 0)),
    });
    return response.data;
  } catch (error) {
    if (isAxiosError(error) && error.response) throw refusalIn(error.response);
    // A success that is not JSON, such as a hotel's Wi-Fi page, is no answer from our server either.
    throw isAxiosError(error) && error.code === 'ETIMEDOUT' ? TIMED_OUT : UNREACHABLE;
  }
}

function refusalIn({ status, data }: AxiosResponse<string>): ApiError {
  const error = errorBodyOf(data);
  if (error) return { ...error, status };
  if (status === 413)
    return { status, code: 'too_large', message: 'That is too large for the server to accept.' };
  // Something in between answered. Taking that as a refusal would drop queued edits or end the session.
  return status >= 500
    ? { status, code: 'server_error', message: 'The server had a problem. Try again.' }
    : UNREACHABLE;
}

function errorBodyOf(text: string): Omit<ApiError, 'status'> | undefined {
  try {
    const { error } = JSON.parse(text);
    return typeof error.code === 'string' && typeof error.message === 'string' ? error : undefined;
  } catch {
    return undefined;
  }
}
