import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeInput } from '@/lib/device/DateTimeInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface TimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Hears each complete time, for a setting that saves at once. */
  onChange?: (time: string) => void;
}

/** A time of day, `HH:mm`. */
export function TimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  onChange,
}: TimeFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <DateTimeInput
        mode="time"
        label={label}
        value={field.value}
        onChange={(time) => {
          field.onChange(time);
          if (time) onChange?.(time);
        }}
      />
    </FieldFrame>
  );
}
