import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from '@/lib/device/DateTimeInput';
import { useToday } from '@/lib/hooks/useToday';
import { FieldFrame, type FieldProps } from './FieldFrame';

/** A calendar day, `YYYY-MM-DD`, up to today. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const today = useToday();
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DateTimeInput mode="date" label={label} value={field.value} latest={today} onChange={field.onChange} />
    </FieldFrame>
  );
}
