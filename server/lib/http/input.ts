import { UNSTORABLE } from '@family-office/core/schemas/common';
import type { z } from 'zod';
import { invalid, tooLarge, type FieldErrors } from './errors';
import type { Call } from './exchange';

const MEGABYTE = 1024 * 1024;
export const JSON_BODY_LIMIT = MEGABYTE;
const MAX_DEPTH = 16;
const MAX_FIELD_ERRORS = 20;

export async function readBytes(request: Call, limit: number): Promise<Buffer> {
  const refusal = `The request is larger than ${limit / MEGABYTE} MB.`;
  if (Number(request.header('content-length')) > limit) throw tooLarge(refusal);

  const chunks: Uint8Array[] = [];
  let size = 0;
  try {
    for await (const chunk of request.body()) {
      size += chunk.length;
      if (size > limit) break;
      chunks.push(chunk);
    }
  } catch {
    throw invalid('The request ended before its body was complete.');
  }
  if (size > limit) throw tooLarge(refusal);
  return Buffer.concat(chunks);
}

function assertStorable(value: unknown, depth = 0): void {
  if (typeof value === 'string' && UNSTORABLE.test(value)) {
    throw invalid('The request holds a NUL or a broken Unicode character.');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth >= MAX_DEPTH) throw invalid(`The request is nested more than ${MAX_DEPTH} levels deep.`);
  for (const [key, item] of Object.entries(value)) {
    assertStorable(key);
    assertStorable(item, depth + 1);
  }
}

/** An empty body reads as `{}`. */
export async function readJson(request: Call): Promise<unknown> {
  const bytes = await readBytes(request, JSON_BODY_LIMIT);
  if (bytes.length === 0) return {};
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw invalid('The body is not valid JSON in UTF-8.');
  }
}

/** Parses input, or refuses with 400 and a message for each field. */
export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  assertStorable(input);
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const problems = result.error.issues
    .slice(0, MAX_FIELD_ERRORS)
    .map(({ path, message }) => [path.join('.'), message] as const);
  // Reversed, so that a field keeps its first message.
  const fields: FieldErrors = Object.fromEntries(problems.filter(([field]) => field).reverse());
  const summary = problems[0]!.filter(Boolean).join(': ');
  throw invalid(summary, Object.keys(fields).length > 0 ? fields : undefined);
}
