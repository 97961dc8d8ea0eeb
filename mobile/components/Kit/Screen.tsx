import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RefreshControl } from '@/lib/device/RefreshControl';
import { colors, MAX_CONTENT_WIDTH, spacing } from '@/lib/theme';
import { Header, HEADER_HEIGHT, type HeaderProps } from './Header';

/** Shown under the header of every screen: being offline, and an import under way. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

/** What a list needs in order to scroll under the header and end clear of the home bar. */
export type ScreenScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'scrollIndicatorInsets' | 'refreshControl' | 'keyboardShouldPersistTaps'
>;

interface ScreenProps extends HeaderProps {
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => void;
  refreshing?: boolean;
  /** The tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
  /** Content to scroll, or a function that makes the screen's own list. */
  children: ReactNode | ((scrollProps: ScreenScrollProps) => ReactNode);
}

export function Screen({
  pinned,
  footer,
  onRefresh,
  refreshing = false,
  aboveTabs,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const notice = useContext(ScreenNoticeContext);
  const [top, setTop] = useState(insets.top + HEADER_HEIGHT);
  const bottom = (aboveTabs ? 0 : insets.bottom) + spacing.lg;

  const scrollProps: ScreenScrollProps = {
    contentContainerStyle: [
      styles.column,
      { paddingTop: top + spacing.md, paddingBottom: footer ? spacing.lg : bottom },
    ],
    scrollIndicatorInsets: { top: top - insets.top },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        progressViewOffset={top}
        tintColor={colors.accentText}
        colors={[colors.accent]}
      />
    ),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[styles.top, Boolean(pinned) && styles.opaque]}
        // On the web a screen that another covers measures zero.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setTop(layout.height)}
      >
        <Header {...header} />
        <View style={styles.column}>{notice}</View>
        {pinned ? <View style={[styles.column, styles.pinned]}>{pinned}</View> : null}
      </View>
      {typeof children === 'function' ? (
        children(scrollProps)
      ) : (
        <ScrollView
          {...scrollProps}
          contentContainerStyle={[scrollProps.contentContainerStyle, styles.stack]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.column, styles.footer, { paddingBottom: bottom }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: spacing.lg },
  pinned: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  opaque: { backgroundColor: colors.page },
  stack: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
