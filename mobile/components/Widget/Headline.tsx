import type { Figures, Report } from '@family-office/core/schemas/reports';
import type { ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { HeroAmount } from '@/components/Figures/HeroAmount';
import { Percent } from '@/components/Figures/Percent';
import type { TextProps } from '@/components/Kit/Text';

interface HeadlineProps extends Pick<TextProps, 'variant' | 'medium' | 'testID'> {
  report: Pick<Report, 'widgetType' | 'currency'>;
  figures: Figures;
  exact?: boolean;
}

/** The one figure that a widget is about: a return for performance, else an amount. */
export function Headline({
  report: { widgetType, currency },
  figures,
  exact,
  ...text
}: HeadlineProps): ReactElement {
  if (widgetType === 'performance' && figures.value !== null) {
    return <Percent {...text} signed value={figures.return ?? null} />;
  }
  const amount = { ...text, value: figures.value, currency };
  if (text.variant === 'hero') return <HeroAmount {...amount} form="whole" />;
  return <Amount {...amount} tone="primary" form={exact ? 'exact' : 'whole'} />;
}
