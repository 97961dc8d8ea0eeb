import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, opacity, spacing } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { RoundIcon } from './RoundIcon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const ROW_HEIGHT = 52;

interface RowProps extends Omit<TouchableProps, 'style' | 'children'> {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  color?: string;
  /** Takes the round icon's place. */
  leading?: ReactNode;
  /** Ends the tappable area: a figure, a badge. */
  trailing?: ReactNode;
  /** Follows the tappable area, so it may be a button of its own. */
  accessory?: ReactNode;
  chevron?: boolean;
  /** The row shows an edit that the server has not confirmed yet. */
  pending?: boolean;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, icon, color, leading, trailing, accessory, chevron, pending, ...pressable } =
    props;
  const content = (
    <>
      {leading ?? (icon && <RoundIcon name={icon} color={color} />)}
      {subtitle ? (
        <View style={styles.words}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
      ) : (
        <Text variant="heading" numberOfLines={2} style={styles.filling}>
          {title}
        </Text>
      )}
      {pending && (
        <View accessible role="img" accessibilityLabel="Waiting to sync">
          <Icon name="cloud-upload-outline" size={16} />
        </View>
      )}
      {trailing}
      {chevron && <Icon name="chevron-forward" size={16} color={colors.textSecondary} />}
    </>
  );
  const style = [styles.main, accessory ? styles.filling : pending && styles.pending];
  const main = pressable.onPress ? (
    <Touchable {...pressable} style={style}>
      {content}
    </Touchable>
  ) : (
    <View testID={pressable.testID} accessibilityLabel={pressable.accessibilityLabel} style={style}>
      {content}
    </View>
  );
  if (!accessory) return main;
  return (
    <View style={[styles.row, pending && styles.pending]}>
      {main}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pending: { opacity: opacity.pending },
  main: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  filling: { flex: 1 },
  words: { flex: 1, gap: 1 },
});
