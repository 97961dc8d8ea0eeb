import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const tones = {
  warning: {
    icon: 'warning-outline',
    color: colors.warning,
    border: colors.warningBorder,
    fill: colors.warningSoft,
  },
  loss: { icon: 'alert-circle-outline', color: colors.loss, border: colors.loss, fill: colors.lossSoft },
  info: {
    icon: 'information-circle-outline',
    color: colors.accentText,
    border: colors.border,
    fill: colors.raised,
  },
} as const;

interface BannerProps {
  title: string;
  message?: ReactNode;
  tone?: keyof typeof tones;
  icon?: IconName;
  action?: { label: string; onPress: () => void; disabled?: boolean };
}

export function Banner({ title, message, tone = 'warning', icon, action }: BannerProps): ReactElement {
  const look = tones[tone];
  return (
    <View role="alert" style={[styles.banner, { borderColor: look.border, backgroundColor: look.fill }]}>
      <Icon name={icon ?? look.icon} size={22} color={look.color} />
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </View>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.row,
    borderWidth: 1,
  },
  words: { flex: 1, gap: 2 },
});
