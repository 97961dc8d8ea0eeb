import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  PanResponder,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_CONTENT_WIDTH, radius, spacing } from '@/lib/theme';
import { useCoverScreens } from './BehindSheets';
import { Text } from './Text';

const ENTRY_DISTANCE = 120;
const DISMISS_DISTANCE = 80;
const useNativeDriver = Platform.OS !== 'web';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  /** Turn off when the content brings its own list. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Drawn in the app's own tree and not in a native modal, which would stay above the lock screen. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  useCoverScreens(visible);
  if (!visible) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}

function OpenSheet({
  onClose,
  title,
  footer,
  scroll = true,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(ENTRY_DISTANCE));
  const settle = useMemo(
    () => Animated.timing(offset, { toValue: 0, duration: 180, useNativeDriver }),
    [offset],
  );

  useEffect(() => {
    Keyboard.dismiss();
    settle.start();
    return () => settle.stop();
  }, [settle]);
  useSystemDismiss(onClose);

  const pull = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) => (dy > DISMISS_DISTANCE ? onClose() : settle.start()),
      }),
    [offset, onClose, settle],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.layer, { paddingTop: insets.top + spacing.xl }]}>
      <Pressable role="button" accessibilityLabel="Dismiss" onPress={onClose} style={styles.scrim} />
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityLabel={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + spacing.lg, transform: [{ translateY: offset }] },
        ]}
      >
        <View {...pull.panHandlers} style={styles.grip}>
          <View style={styles.handle} />
          <Text variant="title" role="heading" selectable={false}>
            {title}
          </Text>
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinking]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Android's Back button, and Escape in a browser. */
function useSystemDismiss(onClose: () => void): void {
  useEffect(() => {
    if (Platform.OS === 'web') {
      const closeOnEscape = (event: KeyboardEvent): void => {
        if (event.key === 'Escape') onClose();
      };
      window.addEventListener('keyup', closeOnEscape);
      return () => window.removeEventListener('keyup', closeOnEscape);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.raised,
  },
  grip: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  handle: {
    width: 48,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.handle,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  shrinking: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
