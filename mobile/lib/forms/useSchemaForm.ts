import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type SchemaForm<Values extends FieldValues, Parsed> = UseFormReturn<Values, unknown, Parsed>;

/** A form checked by a zod schema: on save, then on each change. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): SchemaForm<Values, Parsed> {
  return useForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
}
