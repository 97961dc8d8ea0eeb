import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Kit/Chip';
import { ChipRow } from '@/components/Kit/ChipRow';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { styles } from './style';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Takes the field's hint's place while this is chosen. */
  hint?: string;
}

interface ChoicesProps<Value> {
  label: string;
  hint?: string;
  error?: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

/** One of a few, for a question outside a form. */
export function Choices<Value>({
  label,
  hint,
  error,
  options,
  value,
  disabled,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame plain label={label} hint={chosen?.hint ?? hint} error={error}>
      <View role="radiogroup" accessibilityLabel={label} style={styles.chips}>
        <ChipRow wrap>
          {options.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              selected={option === chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: readonly Choice<Value>[];
  onChange?: (value: Value) => void;
}

export function ChoiceField<Values extends FieldValues, Value>(
  props: ChoiceFieldProps<Values, Value>,
): ReactElement {
  const { control, name, onChange, ...choices } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Choices<Value>
      {...choices}
      error={fieldState.error?.message}
      value={field.value}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
    />
  );
}
