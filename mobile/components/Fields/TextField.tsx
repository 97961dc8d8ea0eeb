import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { Chip } from '@/components/Kit/Chip';
import { ChipRow } from '@/components/Kit/ChipRow';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { LineInput } from './LineInput';
import { styles } from './style';

const MAX_SUGGESTIONS = 8;

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  /** Labels in use already, offered so that one is not spelled two ways. */
  suggestions?: readonly string[];
  secure?: boolean;
}

function matching(suggestions: readonly string[], text: string): string[] {
  const typed = text.trim();
  if (suggestions.includes(typed)) return [];
  return suggestions
    .filter((label) => label.toLowerCase().includes(typed.toLowerCase()))
    .slice(0, MAX_SUGGESTIONS);
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { control, name, label, hint, suggestions = [], secure, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const [focused, setFocused] = useState(false);
  const text: string = field.value ?? '';
  const offered = matching(suggestions, text);

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      focused={focused}
      below={
        offered.length > 0 && (
          <View style={styles.chips}>
            <ChipRow>
              {offered.map((suggestion) => (
                <Chip
                  key={suggestion}
                  label={suggestion}
                  accessibilityLabel={`Use ${suggestion}`}
                  onPress={() => field.onChange(suggestion)}
                />
              ))}
            </ChipRow>
          </View>
        )
      }
    >
      <LineInput
        ref={field.ref}
        accessibilityLabel={label}
        secureTextEntry={secure}
        {...(secure && { autoCapitalize: 'none', autoCorrect: false })}
        {...input}
        value={text}
        onChangeText={field.onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          field.onBlur();
        }}
      />
    </FieldFrame>
  );
}
