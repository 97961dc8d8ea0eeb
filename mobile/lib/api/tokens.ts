import { deleteSecret, readSecret, writeSecret } from '@/lib/device/secrets';

export const TOKENS_KEY = 'family-office.tokens';

export interface Tokens {
  userId: string;
  token: string;
  refreshToken: string;
}

/** Read afresh for each request, since another browser tab may have rotated them. */
export async function readTokens(): Promise<Tokens | null> {
  const stored = await readSecret(TOKENS_KEY);
  return stored ? (JSON.parse(stored) as Tokens) : null;
}

export function writeTokens({ userId, token, refreshToken }: Tokens): Promise<void> {
  return writeSecret(TOKENS_KEY, JSON.stringify({ userId, token, refreshToken }));
}

export function deleteTokens(): Promise<void> {
  return deleteSecret(TOKENS_KEY);
}
