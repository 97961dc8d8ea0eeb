import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, spacing, TOUCH_TARGET } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text, toneColors } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<ViewProps, 'accessibilityLabel'> {
  label: string;
  /** Set, to true or false, on a chip that is one of a choice. */
  selected?: boolean;
  icon?: IconName;
  tone?: 'primary' | 'warning';
  disabled?: boolean;
  onPress?: () => void;
}

export function Chip({
  label,
  selected,
  icon,
  tone = 'primary',
  onPress,
  ...props
}: ChipProps): ReactElement {
  const face = (
    <View style={[styles.face, selected && styles.selected]}>
      {icon && <Icon name={icon} size={14} color={toneColors[tone]} />}
      <Text tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  const choice = selected === undefined ? {} : ({ role: 'radio', 'aria-checked': selected } as const);
  return onPress ? (
    <Touchable accessibilityLabel={label} {...choice} {...props} onPress={onPress} style={styles.target}>
      {face}
    </Touchable>
  ) : (
    <View {...props} style={styles.target}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: 280, justifyContent: 'center' },
  face: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
