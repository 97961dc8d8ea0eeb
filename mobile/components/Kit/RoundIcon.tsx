import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, deepened, radius } from '@/lib/theme';
import { Icon, type IconName } from './Icon';

interface RoundIconProps {
  name: IconName;
  color?: string;
  size?: number;
}

export const RoundIcon = memo(function RoundIcon({ name, color = colors.accent, size = 38 }: RoundIconProps) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: deepened[color] ?? color }]}>
      <Icon name={name} size={Math.round(size / 2)} color={colors.onAccent} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
