import { type Day, addDays } from '@family-office/core/calendar/days';
import { urlOnOrigin } from './origin';
import { type Limits, REQUEST_LIMITS, type Reply, request } from './request';
import { readAnswer, readProblems } from './simplefinAnswer';
import { errorsSchema } from './simplefinFields';
import { type Provider, ProviderError } from './types';

const MAX_ACCESS_URL_BYTES = 64 * 1024;

const unixSeconds = (day: Day): string => String(Date.parse(day) / 1000);

function below(base: URL, page: string): URL {
  const url = new URL(base);
  url.pathname = `${url.pathname.replace(/\/+$/, '')}/${page}`;
  return url;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function retryAfterMs(header: string | null): number | undefined {
  const ms = /^\d+$/.test(header ?? '') ? Number(header) * 1000 : Date.parse(header ?? '') - Date.now();
  return ms > 0 ? ms : undefined;
}

function failureOf({ status, headers, text: body }: Reply): ProviderError {
  const errors = errorsSchema.safeParse(parseJson(body)).data;
  const text = errors && readProblems(errors)[0]?.text;
  // A page, and not the protocol's refusal, is more likely from a firewall in front of the provider.
  const isPage = /^\s*</.test(body) || (!errors && /html/.test(headers.get('content-type') ?? ''));
  if (status === 401 || status === 403)
    return new ProviderError('token_refused', { text, retryable: isPage });
  if (status === 402) return new ProviderError('payment_required', { text });
  if (status !== 408 && status !== 429 && status < 500)
    return new ProviderError('bad_answer', { text: text ?? `It answered with HTTP status ${status}.` });
  return new ProviderError('provider_down', {
    text,
    retryable: true,
    retryAfterMs: retryAfterMs(headers.get('retry-after')),
  });
}

/** A SimpleFIN server, of version 1 or 2. Nothing is ever sent to another origin than that of `rootUrl`. */
export function simplefin(rootUrl: string, limits: Limits = REQUEST_LIMITS): Provider {
  const root = new URL(rootUrl);
  return {
    signInUrl: below(root, 'create').href,

    async claim(setupToken) {
      const claimText = Buffer.from(setupToken, 'base64').toString().trim();
      if (!/^https?:\/\//i.test(claimText)) return { refusal: 'token_invalid' };
      const claimUrl = urlOnOrigin(claimText, root);
      if (!claimUrl) return { refusal: 'token_foreign' };

      // Never repeated: if the first one got through, a second would report the token as stolen.
      const reply = await request('POST', claimUrl, { ...limits, maxBytes: MAX_ACCESS_URL_BYTES }).catch(
        () => null,
      );
      if (reply?.status === 403) return { refusal: 'token_used' };
      if (reply?.status === 402) return { refusal: 'payment_required' };
      if (reply?.status === 400 || reply?.status === 404) return { refusal: 'token_invalid' };
      if (!reply || reply.status >= 300 || !URL.canParse(reply.text.trim()))
        return { refusal: 'provider_down' };
      const accessUrl = urlOnOrigin(reply.text.trim(), root);
      return accessUrl ? { access: accessUrl.href } : { refusal: 'token_foreign' };
    },

    async fetchAccounts(access, { from, through }) {
      const accessUrl = urlOnOrigin(access, root);
      if (!accessUrl)
        throw new ProviderError('token_refused', { text: 'This server now uses another provider.' });
      const url = below(accessUrl, 'accounts');
      // No `pending`: some servers read any value of it, even 0, as a yes.
      url.searchParams.set('version', '2');
      url.searchParams.set('start-date', unixSeconds(from));
      url.searchParams.set('end-date', unixSeconds(addDays(through, 1)));
      const reply = await request('GET', url, limits);
      if (reply.status !== 200) throw failureOf(reply);
      return readAnswer(parseJson(reply.text));
    },
  };
}
