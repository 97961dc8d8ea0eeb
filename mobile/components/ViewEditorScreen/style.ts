import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';

export const styles = StyleSheet.create({
  outdated: { opacity: 0.35 },
  chips: { paddingVertical: 6 },
  filter: {
    marginVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  brokenFilter: { borderColor: colors.warningBorder, backgroundColor: colors.warningSoft },
});
