import type { Figures, Report } from '@family-office/core/schemas/reports';
import type { ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { Percent } from '@/components/Figures/Percent';
import type { TextProps } from '@/components/Kit/Text';

interface HeadlineProps extends Pick<TextProps, 'variant'> {
  report: Pick<Report, 'widgetType' | 'currency'>;
  figures: Figures;
  exact?: boolean;
}

/** The one figure that a widget is about: a return for performance, else an amount. */
export function Headline({ report, figures, exact, variant }: HeadlineProps): ReactElement {
  if (report.widgetType === 'performance' && figures.value !== null) {
    return <Percent testID="headline" variant={variant} signed value={figures.return ?? null} />;
  }
  return (
    <Amount
      testID="headline"
      variant={variant}
      form={exact ? 'exact' : 'whole'}
      value={figures.value}
      currency={report.currency}
    />
  );
}
