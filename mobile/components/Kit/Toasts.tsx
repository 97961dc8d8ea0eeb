import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, MAX_CONTENT_WIDTH, radius, spacing } from '@/lib/theme';
import type { ToastContent } from '@/lib/toast';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const icons = {
  info: { name: 'information-circle', color: colors.accentText },
  success: { name: 'checkmark-circle', color: colors.gain },
  error: { name: 'alert-circle', color: colors.loss },
} as const;

function Notice({ isVisible, hide, props }: ToastConfigParams<ToastContent>): ReactElement | null {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  const { message, tone = 'info', action } = props;
  return (
    <View role="status" style={[styles.notice, !action && styles.passive]}>
      <Icon {...icons[tone]} />
      <Text variant="label" tone="primary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = { notice: (params) => <Notice {...params} />, success: () => null };

export function Toasts(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={insets.bottom + 76} />;
}

const styles = StyleSheet.create({
  notice: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.lg,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
});
