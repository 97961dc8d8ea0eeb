import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '@/components/Kit/Text';
import { styles } from './style';

/** What every field takes. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  focused?: boolean;
  /** Chips and lists have no line under them. */
  plain?: boolean;
  /** Follows the hint: suggestions, or a question about the entry. */
  below?: ReactNode;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  error,
  focused,
  plain,
  below,
  children,
}: FieldFrameProps): ReactElement {
  const line = [styles.line, focused && styles.focusedLine, error !== undefined && styles.invalidLine];
  return (
    <View style={styles.field}>
      <Text variant="overline">{label}</Text>
      <View style={!plain && line}>{children}</View>
      {error !== undefined ? (
        <Text variant="caption" tone="loss" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
      {below}
    </View>
  );
}

/** Two short fields on one line. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}
