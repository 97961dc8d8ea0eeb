import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof discs;
  color?: string;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  color,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} disabled={disabled} style={styles.target}>
      <Disc icon={icon} variant={variant} color={color} />
    </Touchable>
  );
}

const Disc = memo(function Disc({
  icon,
  variant = 'outline',
  color,
}: Pick<IconButtonProps, 'icon' | 'variant' | 'color'>) {
  return (
    <View style={[styles.disc, discs[variant]]}>
      <Icon name={icon} size={19} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

const discs = StyleSheet.create({
  outline: { backgroundColor: colors.pressed, borderWidth: 1, borderColor: colors.hairline },
  filled: { backgroundColor: colors.accent },
  plain: {},
});
