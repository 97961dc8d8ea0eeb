import { formatCount, formatNumber } from '@family-office/core/format/amounts';
import type { Coverage } from '@family-office/core/schemas/reports';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Kit/Card';
import { ReportPreview } from '@/components/Widget/ReportPreview';
import type { ReportState } from '@/lib/hooks/useReport';
import { styles } from './style';

function titleOf({ matched, available, unit }: Coverage): string {
  const part = matched === available ? '' : `${formatNumber(String(matched), 0)} of `;
  return `Preview · ${part}${formatCount(available, unit)}`;
}

/** While the next report loads the last one stays, faded, so the form below does not jump at each change. */
export function Preview({ report, error, refetch }: ReportState): ReactElement {
  const [last, setLast] = useState(report);
  if (report && report !== last) setLast(report);
  const updating = !report && !error;

  return (
    <Card testID="view-preview" title={report ? titleOf(report.coverage) : 'Preview'}>
      <View aria-busy={updating} style={updating && styles.outdated}>
        <ReportPreview report={updating ? last : report} error={error} refetch={refetch} />
      </View>
    </Card>
  );
}
