import type { Warning } from '@family-office/core/schemas/warnings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Kit/Banner';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { dataRemedyOf, detailOf, isGrave, WARNING_TITLES } from '@/lib/reports/warnings';

interface WarningNoticesProps {
  warnings: Warning[];
  benchmark?: string;
  onEditFilters?: () => void;
}

/** Each warning in full, with the way to put it right for those who may. */
export function WarningNotices({ warnings, benchmark, onEditFilters }: WarningNoticesProps): ReactElement {
  const { canEdit } = usePortfolio();

  function actionFor(warning: Warning): { label: string; onPress: () => void } | undefined {
    if (warning.code === 'filter_target_missing')
      return onEditFilters && { label: 'Edit', onPress: onEditFilters };
    const remedy = canEdit ? dataRemedyOf(warning, benchmark) : undefined;
    return remedy && { label: remedy.label, onPress: () => router.push(remedy.href) };
  }

  return (
    <>
      {warnings.map((warning) => (
        <Banner
          key={warning.message}
          tone={isGrave(warning) ? 'warning' : 'info'}
          title={WARNING_TITLES[warning.code]}
          message={detailOf(warning)}
          action={actionFor(warning)}
        />
      ))}
    </>
  );
}
