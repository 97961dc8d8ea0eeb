import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Sits at the end of the title's line. */
  accessory?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({ title, accessory, onPress, style, children, ...props }: CardProps): ReactElement {
  const content = (
    <>
      {title !== undefined && <CardTitle title={title} accessory={accessory} style={styles.titleGap} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View {...props} style={[styles.card, style]}>
      {content}
    </View>
  );
}

export function CardTitle({
  title,
  accessory,
  style,
}: Pick<CardProps, 'title' | 'accessory' | 'style'>): ReactElement {
  return (
    <View style={[styles.titleLine, style]}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleGap: { marginBottom: spacing.xs },
  title: { flex: 1 },
});
