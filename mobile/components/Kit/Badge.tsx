import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, TOUCH_TARGET } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text, toneColors } from './Text';
import { Touchable } from './Touchable';

const HEIGHT = 26;

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: 'neutral' | 'gain' | 'warning' | 'loss';
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
  onPress,
  accessibilityLabel,
}: BadgeProps): ReactElement {
  const textTone = tone === 'neutral' ? 'secondary' : tone;
  const face = (
    <View style={styles.face}>
      {icon && <Icon name={icon} size={13} color={toneColors[textTone]} />}
      <Text variant="caption" tone={textTone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return face;
  return (
    <Touchable accessibilityLabel={accessibilityLabel ?? label} onPress={onPress} style={styles.target}>
      {face}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    marginVertical: (HEIGHT - TOUCH_TARGET) / 2,
    flexShrink: 1,
    justifyContent: 'center',
  },
  face: {
    minHeight: HEIGHT,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1 },
});
