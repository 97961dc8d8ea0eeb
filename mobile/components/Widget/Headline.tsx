import type { Figures, Report } from '@family-office/core/schemas/reports';
import type { ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { Percent } from '@/components/Figures/Percent';
import type { TextProps } from '@/components/Kit/Text';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { useCardWidth } from '@/lib/hooks/useCardWidth';

const HERO_SIZE = 32;
/** A figure's average character, as a share of its font size. */
const CHARACTER_WIDTH = 0.62;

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
  if (text.variant === 'hero') return <HeroAmount {...amount} />;
  return <Amount {...amount} tone="primary" form={exact ? 'exact' : 'whole'} />;
}

/** Shrinks to fit, since an amount that broke across lines would be misread. */
function HeroAmount(amount: TextProps & { value: string | null; currency: string }): ReactElement {
  const { length } = useAmountText()(amount.value, amount.currency, { form: 'whole' });
  const fontSize = Math.min(HERO_SIZE, useCardWidth() / (length * CHARACTER_WIDTH));
  return <Amount {...amount} form="whole" allowFontScaling={false} style={{ fontSize }} />;
}
