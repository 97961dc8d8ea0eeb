import type { Report } from '@family-office/core/schemas/reports';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/Kit/States';
import { widgetAppearance } from '@/lib/appearance';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import type { Emptiness } from '@/lib/reports/emptiness';

interface EmptyReportProps {
  report: Report;
  emptiness: Emptiness;
  onEdit?: () => void;
}

export function EmptyReport({
  report,
  emptiness: { cause, message },
  onEdit,
}: EmptyReportProps): ReactElement {
  const { canEdit } = usePortfolio();
  const list = report.coverage.unit === 'holding' ? '/data/holdings' : '/data/transactions';
  const actions = {
    filters: onEdit && { label: 'Edit filters', onPress: onEdit },
    data: canEdit ? { label: 'Open Data', onPress: () => router.push(list) } : undefined,
    // The warning below offers the rate form.
    rates: undefined,
  };
  return (
    <EmptyState
      icon={widgetAppearance[report.widgetType].icon}
      title="No figures"
      message={message}
      action={actions[cause]}
    />
  );
}
