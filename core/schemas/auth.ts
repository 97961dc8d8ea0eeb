import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, userSchema } from './me';

export const emailSchema = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, { error: 'Use at most 254 characters', abort: true })
  .regex(z.regexes.html5Email, 'Must be an e-mail address, such as ada@example.com');

export const codeSchema = z
  .string('Enter the six-digit code')
  .trim()
  .regex(/^\d{6}$/, 'Enter the six-digit code');

export const passwordSchema = z
  .string('Enter your password')
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH);

export const codeRequestSchema = z.object({ email: emailSchema });

export const signInSchema = z
  .object({
    email: emailSchema,
    code: codeSchema.optional(),
    password: passwordSchema.optional(),
    /** The device's, for a new user. One that the server does not know is passed over. */
    timezone: z.string().max(100).optional(),
  })
  .refine(
    ({ code, password }) => (code === undefined) !== (password === undefined),
    'Send a code or a password',
  );
export type SignIn = z.infer<typeof signInSchema>;

export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const signOutSchema = refreshSchema.partial();

export const sessionSchema = z.object({ token: z.string(), refreshToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const serverOptionsSchema = z.object({
  codeDelivery: z.enum(['mail', 'console']),
  signUp: z.enum(['open', 'invited']),
  linking: z.enum(['provider', 'sandbox']),
});
export type ServerOptions = z.infer<typeof serverOptionsSchema>;
