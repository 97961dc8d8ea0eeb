import { BlurView } from 'expo-blur';
import type { Href } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/goBack';
import { colors, MAX_CONTENT_WIDTH, radius, spacing, TOUCH_TARGET } from '@/lib/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const HEADER_HEIGHT = 64;

const WAYS_OUT = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: 'back' | 'close' | 'none' | ReactElement;
  /** Where Back leads when there is no screen behind this one. */
  backTo?: Href;
  onTitlePress?: () => void;
  /** What a screen reader says of a title that can be pressed. */
  titleLabel?: string;
  /** Takes the title's place: a search field, say. */
  titleContent?: ReactNode;
  actions?: ReactNode;
}

export function Header({
  leading = 'back',
  backTo,
  titleContent,
  actions,
  ...title
}: HeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Glass />
      <View style={styles.bar}>
        {(leading === 'back' || leading === 'close') && <WayOut kind={leading} backTo={backTo} />}
        {typeof leading !== 'string' && <View style={styles.leading}>{leading}</View>}
        <View style={styles.middle}>{titleContent ?? <Title {...title} />}</View>
        {actions}
      </View>
    </View>
  );
}

const Glass = memo(function Glass() {
  return (
    <>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View style={styles.tint} />
    </>
  );
});

const WayOut = memo(function WayOut({ kind, backTo }: { kind: keyof typeof WAYS_OUT; backTo?: Href }) {
  return <IconButton {...WAYS_OUT[kind]} onPress={() => goBack(backTo)} />;
});

function Title({ title, subtitle, onTitlePress, titleLabel }: HeaderProps): ReactElement {
  const words = (
    <View style={styles.words}>
      <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  if (!onTitlePress) return words;
  return (
    <Touchable accessibilityLabel={titleLabel ?? title} onPress={onTitlePress} style={styles.titleButton}>
      {words}
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden', borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  tint: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.headerGlass },
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: HEADER_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  leading: { minWidth: TOUCH_TARGET, alignItems: 'center' },
  middle: { flex: 1, paddingLeft: spacing.sm, paddingRight: spacing.xs },
  words: { flexShrink: 1 },
  title: { fontSize: 16, lineHeight: 22 },
  titleButton: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
