import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Kit/Icon';
import { colors, radius, spacing } from '@/lib/theme';

interface NoticeProps {
  icon: IconName;
  warning: boolean;
  children: ReactNode;
}

/** A line under the header of every screen. */
export function Notice({ icon, warning, children }: NoticeProps): ReactElement {
  return (
    <View role="alert" style={[styles.notice, warning && styles.warning]}>
      <Icon name={icon} size={16} color={warning ? colors.warning : colors.accentText} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  warning: { borderColor: colors.warningBorder },
});
