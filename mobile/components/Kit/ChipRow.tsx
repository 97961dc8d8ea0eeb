import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '@/lib/theme';

interface ChipRowProps {
  /** Wrap onto more lines, in place of scrolling sideways. */
  wrap?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ChipRow({ wrap, ref, children }: ChipRowProps): ReactElement {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

// A chip's touch target is taller than its face; the negative margins take the difference back.
const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginVertical: -6 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -6 },
  line: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
