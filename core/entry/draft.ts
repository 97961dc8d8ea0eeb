import { z } from 'zod';
import type { Day } from '../calendar/days';
import { daySchema, FUTURE_DAY_MESSAGE } from '../schemas/common';

export interface DraftReader<Draft> {
  draft: Draft;
  /** Checks one field. After a failure its result is undefined, and the whole reading is thrown away. */
  read: <Value>(name: keyof Draft & string, schema: z.ZodType<Value>) => Value;
  refuse: (name: keyof Draft & string, message: string) => void;
}

/**
 * Turns a form's draft into a request's body. Which questions a form asks depends on its other answers, so only
 * the fields that `toBody` reads are checked, each by the schema that the server uses for it.
 */
export function draftSchema<Draft, Body>(
  toBody: (reader: DraftReader<Draft>) => Body,
): z.ZodType<Body, Draft> {
  return z.custom<Draft>().transform((draft, context) => {
    const refuse = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    return toBody({
      draft,
      refuse,
      read: <Value>(name: keyof Draft & string, schema: z.ZodType<Value>) => {
        const { data, error } = schema.safeParse(draft[name]);
        error?.issues.forEach(({ message }) => refuse(name, message));
        return data as Value;
      },
    });
  });
}

export const pastDaySchema = (today: Day): z.ZodType<Day> =>
  daySchema.refine((day) => day <= today, FUTURE_DAY_MESSAGE);

export const chosenSchema = (message: string): z.ZodType<string> => z.string(message).min(1, message);

/** An edit sends only what it changed, so it cannot undo another member's change to a different field. */
export function changedFields<Body extends object>(record: object, body: Body): Partial<Body> {
  const before = new Map(Object.entries(record));
  const changes = Object.entries(body).filter(
    ([name, value]) => value !== undefined && JSON.stringify(value) !== JSON.stringify(before.get(name)),
  );
  return Object.fromEntries(changes) as Partial<Body>;
}
