import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.accentText} accessibilityLabel={label} />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        <Icon name={icon} size={30} color={colors.accentText} />
      </View>
      <Text variant="title" role="heading" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text tone="secondary" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = "Couldn't load this",
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', onPress: () => onRetry() }}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 48 },
  halo: {
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
  words: { maxWidth: 340, textAlign: 'center' },
  action: { minWidth: 200, marginTop: spacing.md },
});
