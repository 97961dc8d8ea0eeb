import type { FieldPath, FieldValues } from 'react-hook-form';
import type { SchemaForm } from './useSchemaForm';

export interface Refusal {
  message: string;
  fields?: Record<string, string>;
}

/** Puts each of the server's field errors beside its field, and the cause under the form as `errors.root`. */
export function showRefusal<Values extends FieldValues, Parsed>(
  form: SchemaForm<Values, Parsed>,
  refusal: Refusal,
): void {
  const values = form.getValues();
  const elsewhere: string[] = [];
  for (const [name, message] of Object.entries(refusal.fields ?? {})) {
    if (name in values) form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    else if (!refusal.message.includes(message)) elsewhere.push(message);
  }
  form.setError('root', { message: [refusal.message, ...elsewhere].join('\n') });
}
