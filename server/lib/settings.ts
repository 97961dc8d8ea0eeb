import { z } from 'zod';
import { isPrivateTransport } from './links/provider/origin';

/** The DATA_DIR value that keeps everything in memory and loses it at exit. */
export const IN_MEMORY = ':memory:';

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function address(protocol: RegExp, example: string): z.ZodType<string> {
  const isValid = (text: string): boolean => URL.canParse(text) && protocol.test(new URL(text).protocol);
  return z.string().refine(isValid, `must be an address such as ${example}`);
}

const environmentSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(4600),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string(),
    DATABASE_URL: address(/^postgres(ql)?:$/, 'postgres://user:password@host/database').optional(),
    SECRET_KEY: z.string().min(32, 'must have at least 32 characters').optional(),
    SMTP_URL: address(/^smtps?:$/, 'smtps://user:password@host').optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    SIGN_UP: z.enum(['open', 'invited'], 'must be "open" or "invited"').default('open'),
    AGGREGATOR_URL: address(/^https?:$/, 'https://provider.example/simplefin')
      .refine(
        (url) => !URL.canParse(url) || isPrivateTransport(new URL(url)),
        'must use https, unless it is on this machine',
      )
      .optional(),
    AGGREGATOR_DAILY_REQUESTS: wholeNumber(1, 100_000).default(24),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, { path: ['MAIL_FROM'], error: 'is needed with SMTP_URL' });

export type Settings = z.output<typeof environmentSchema>;
export type Environment = Record<string, string | undefined>;

/** Reads the settings. An empty variable counts as unset, and an error never repeats a value. */
export function readSettings(environment: Environment): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'));
}
