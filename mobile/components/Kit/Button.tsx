import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, spacing, TOUCH_TARGET } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text, toneColors } from './Text';
import { Touchable } from './Touchable';

const labelTones = { primary: 'onAccent', secondary: 'primary', danger: 'onAccent', text: 'accent' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelTones;
  icon?: IconName;
  /** A small pill, for a header or the end of a row. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, compact, loading, disabled, accessibilityLabel } = props;
  const tone = labelTones[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, compact && styles.compact, faces[variant]]}>
        {loading ? (
          <ActivityIndicator color={toneColors[tone]} />
        ) : (
          icon && <Icon name={icon} size={17} color={toneColors[tone]} />
        )}
        <Text variant="heading" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  face: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: 36, borderRadius: radius.pill },
  label: { flexShrink: 1, textAlign: 'center' },
});

const faces = StyleSheet.create({
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.pressed, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
});
