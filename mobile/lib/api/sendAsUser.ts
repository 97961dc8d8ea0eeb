import { inOneTab } from '@/lib/device/tabs';
import { NO_SESSION, toApiError } from './errors';
import { send, type ApiRequest } from './http';
import { readTokens, writeTokens, type Tokens } from './tokens';

let refreshing: Promise<void> | undefined;

/** Sends with the user's token. A 401 gets one refresh, shared by all the requests that met it. */
export async function sendAsUser<Answer>(
  serverUrl: string,
  userId: string,
  request: ApiRequest,
): Promise<Answer> {
  const { token } = await tokensOf(userId);
  try {
    return await send<Answer>(serverUrl, request, token);
  } catch (error) {
    if (toApiError(error).status !== 401) throw error;
  }
  refreshing ??= inOneTab('refresh', () => replaceToken(serverUrl, userId, token)).finally(() => {
    refreshing = undefined;
  });
  await refreshing;
  return send<Answer>(serverUrl, request, (await tokensOf(userId)).token);
}

async function tokensOf(userId: string): Promise<Tokens> {
  const tokens = await readTokens();
  if (tokens?.userId !== userId) throw NO_SESSION;
  return tokens;
}

async function replaceToken(serverUrl: string, userId: string, refusedToken: string): Promise<void> {
  const { token, refreshToken } = await tokensOf(userId);
  if (token !== refusedToken) return;
  const rotated = await send<Omit<Tokens, 'userId'>>(serverUrl, {
    method: 'POST',
    path: '/auth/refresh',
    body: { refreshToken },
  });
  // The user may have signed out while the answer was on its way.
  if ((await tokensOf(userId)).token === refusedToken) await writeTokens({ ...rotated, userId });
}
