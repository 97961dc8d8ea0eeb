import { StyleSheet } from 'react-native';
import { colors, radius, spacing, TOUCH_TARGET } from '@/lib/theme';

export const CHART_HEIGHT = 170;
/** Leaves room for net worth's breakdown on the first screen. */
export const LOW_CHART_HEIGHT = 110;
const HEADLINE_HEIGHT = 76;

export const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.md },
  // Takes no room in the row of chips.
  marker: { marginRight: -spacing.sm },
  headlineCard: { gap: spacing.md },
  overviewPlaceholder: { minHeight: HEADLINE_HEIGHT + spacing.md + CHART_HEIGHT, justifyContent: 'center' },
  table: { paddingBottom: spacing.sm },
  total: {
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },

  shares: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    marginVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },

  columnNames: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  columnName: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
  periodRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  selectedRow: { backgroundColor: colors.accentSoft },
  periodCell: { flex: 1 },
  figureCell: { minWidth: 72, maxWidth: '50%', alignItems: 'flex-end' },
  benchmarkCell: { width: 96 },
  endAligned: { textAlign: 'right' },
  shrinking: { flexShrink: 1 },
});
