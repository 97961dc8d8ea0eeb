import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Text } from '@/components/Kit/Text';
import { errorMessage } from '@/lib/api/errors';
import type { ReportState } from '@/lib/hooks/useReport';
import { latestIndex } from '@/lib/reports/periods';
import { warningsAt } from '@/lib/reports/warnings';
import { colors } from '@/lib/theme';
import { ReportSummary } from './ReportSummary';
import { WarningBadges } from './WarningBadges';

/** A summary with its warnings, for a view that is not saved yet. */
export function ReportPreview({
  report,
  brief = true,
  ...state
}: ReportState & { brief?: boolean }): ReactElement {
  if (!report) return <SummaryPlaceholder {...state} />;
  return (
    <>
      <ReportSummary report={report} brief={brief} />
      <WarningBadges warnings={warningsAt(report, latestIndex(report))} />
    </>
  );
}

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
