import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Kit/Icon';
import { Row } from '@/components/Kit/Row';
import { colors, spacing } from '@/lib/theme';

interface FigureRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  figure: ReactNode;
  /** Sits under the figure. */
  note?: ReactNode;
  onPress?: () => void;
}

/** A table's row: what it is on the left, and its figure on the right. */
export function FigureRow({ figure, note, ...row }: FigureRowProps): ReactElement {
  return (
    <Row
      {...row}
      testID="figure-row"
      trailing={
        <>
          <View style={[styles.figures, row.onPress && styles.beforeChevron]}>
            {figure}
            {note}
          </View>
          {row.onPress && <Icon name="chevron-forward" size={14} color={colors.textSecondary} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 1 },
  beforeChevron: { marginRight: -spacing.sm },
});
