import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Text } from '@/components/Kit/Text';
import { errorMessage } from '@/lib/api/errors';
import type { ReportState } from '@/lib/hooks/useReport';
import { colors } from '@/lib/theme';

/** Takes a summary's place, and about its height, while its report is loading or has failed. */
export function SummaryPlaceholder({ error, refetch }: Omit<ReportState, 'report'>): ReactElement {
  return (
    <View style={styles.placeholder}>
      {error ? (
        <>
          <Text tone="secondary" style={styles.message}>
            {errorMessage(error)}
          </Text>
          <Button variant="text" label="Try again" onPress={() => void refetch()} />
        </>
      ) : (
        <ActivityIndicator color={colors.accentText} accessibilityLabel="Loading" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 124, alignItems: 'center', justifyContent: 'center' },
  message: { textAlign: 'center' },
});
