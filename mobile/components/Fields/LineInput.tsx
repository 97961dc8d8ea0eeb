import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '@/lib/theme';
import { styles } from './style';

export function LineInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentText}
      keyboardAppearance="dark"
      {...props}
      style={styles.input}
    />
  );
}
