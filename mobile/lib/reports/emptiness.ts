import type { Report } from '@family-office/core/schemas/reports';
import type { WarningCode } from '@family-office/core/schemas/warnings';
import { WIDGET_LABELS } from '@family-office/core/views/labels';

export interface Emptiness {
  cause: 'filters' | 'rates' | 'data';
  message: string;
}

/** Why a report has no figures, or nothing if it has some. */
export function emptinessOf({
  periods,
  coverage,
  warnings,
  widgetType,
  period,
}: Report): Emptiness | undefined {
  if (coverage.matched > 0 && periods.some(({ total }) => total.value !== null)) return undefined;
  const warns = (code: WarningCode): boolean => warnings.some((warning) => warning.code === code);

  if (coverage.matched === 0 && (coverage.available > 0 || warns('filter_target_missing'))) {
    return { cause: 'filters', message: 'Nothing matches this view’s filters.' };
  }
  if (warns('missing_fx'))
    return { cause: 'rates', message: 'Nothing can be shown without an exchange rate.' };
  if (coverage.unit === 'transaction') {
    const what = WIDGET_LABELS[widgetType].toLowerCase();
    return { cause: 'data', message: `No ${what} in the last ${periods.length} ${period}s.` };
  }
  return { cause: 'data', message: `No ${widgetType === 'cash' ? 'cash ' : ''}holding has a value yet.` };
}
