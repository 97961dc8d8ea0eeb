import { unavailable } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';
import { simplefin } from './simplefin';
import { type Provider, ProviderError } from './types';

function rootUrl(): string {
  const { url } = runtime().aggregator;
  if (!url) throw unavailable('Account linking is unavailable, because the sandbox has not started.');
  return url;
}

export const configuredProvider = (): Provider => simplefin(rootUrl());

export function unsealAccess(link: { sealedAccess: string | null; sandbox: boolean }): string {
  const { secrets, aggregator } = runtime();
  let access: URL;
  try {
    access = new URL(secrets.decrypt(link.sealedAccess ?? ''));
  } catch {
    throw new ProviderError('token_refused', {
      text: 'The server’s secret key has changed since it was stored.',
    });
  }
  // The sandbox's port follows the server's, which may differ from one start to the next.
  if (link.sandbox && aggregator.isSandbox) access.host = new URL(rootUrl()).host;
  return access.href;
}
