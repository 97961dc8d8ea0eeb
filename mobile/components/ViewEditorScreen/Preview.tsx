import { describeCoverage } from '@family-office/core/views/describe';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Kit/Card';
import { ReportPreview } from '@/components/Widget/ReportPreview';
import type { ReportState } from '@/lib/hooks/useReport';
import { styles } from './style';

/** While the next report loads the last one stays, faded, so the form below does not jump at each change. */
export function Preview({ report, error, refetch }: ReportState): ReactElement {
  const [last, setLast] = useState(report);
  if (report && report !== last) setLast(report);
  const updating = !report && !error;

  return (
    <Card testID="view-preview" title={report ? `Preview · ${describeCoverage(report.coverage)}` : 'Preview'}>
      <View aria-busy={updating} style={updating && styles.outdated}>
        <ReportPreview report={updating ? last : report} error={error} refetch={refetch} />
      </View>
    </Card>
  );
}
