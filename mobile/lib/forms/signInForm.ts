import { codeSchema, emailSchema, passwordSchema } from '@family-office/core/schemas/auth';
import { z } from 'zod';

const serverUrlSchema = z
  .string()
  .trim()
  .transform((address) => (/^https?:\/\//i.test(address) ? address : `https://${address}`))
  // People paste the address that the server prints, which ends in /app.
  .transform((address) => address.replace(/(\/app)?\/*$/, ''))
  .pipe(
    z
      .string()
      .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i, 'Enter an address, such as https://office.example.com'),
  );

const fields = z.object({
  serverUrl: serverUrlSchema,
  email: emailSchema,
  code: z.string(),
  password: z.string(),
});

/** Each step checks only the fields that it shows. */
export const signInSchemas = {
  askForCode: fields,
  enterCode: fields.extend({
    code: z
      .string()
      .transform((code) => code.replace(/\s/g, ''))
      .pipe(codeSchema),
  }),
  enterPassword: fields.extend({ password: passwordSchema }),
};

export type SignInStep = keyof typeof signInSchemas;
export type SignInValues = z.infer<typeof fields>;
