import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Icon } from '@/components/Kit/Icon';
import { Sheet } from '@/components/Kit/Sheet';
import { Text } from '@/components/Kit/Text';
import { Touchable } from '@/components/Kit/Touchable';
import { colors } from '@/lib/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { OptionList, type Option, type RemoteOptions } from './OptionList';
import { styles } from './style';

export interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
  remote?: RemoteOptions;
  /** Names the value while it is not among the options that are loaded. */
  valueLabel?: string;
  placeholder?: string;
  disabled?: boolean;
  onChange?: (value: string | null) => void;
}

export function SelectField<Values extends FieldValues>(props: SelectFieldProps<Values>): ReactElement {
  const {
    control,
    name,
    label,
    hint,
    options,
    remote,
    valueLabel,
    placeholder = 'Choose',
    disabled,
    onChange,
  } = props;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === field.value)?.label ?? valueLabel;

  function close(): void {
    setOpen(false);
    remote?.setSearch('');
  }

  function choose({ value }: Option): void {
    close();
    if (value === field.value) return;
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focused={open}>
      <Touchable
        accessibilityLabel={`${label}: ${shown ?? placeholder}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={styles.opener}
      >
        <Text tone={shown ? 'primary' : 'secondary'} numberOfLines={1} style={styles.value}>
          {shown ?? placeholder}
        </Text>
        {!disabled && <Icon name="chevron-down" size={16} color={colors.textSecondary} />}
      </Touchable>
      <Sheet visible={open} title={label} scroll={false} onClose={close}>
        <OptionList
          options={options}
          remote={remote}
          isChosen={({ value }) => value === field.value}
          onChoose={choose}
        />
      </Sheet>
    </FieldFrame>
  );
}
