import type { ComponentProps, ReactElement } from 'react';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { useCardWidth } from '@/lib/hooks/useCardWidth';
import { Amount } from './Amount';

const HERO_SIZE = 32;
/** A figure's average character, as a share of its font size. */
const CHARACTER_WIDTH = 0.62;

/** A card's main amount. It shrinks to fit, since an amount that broke across lines would be misread. */
export function HeroAmount(amount: ComponentProps<typeof Amount>): ReactElement {
  const { length } = useAmountText()(amount.value, amount.currency, { form: amount.form });
  const fontSize = Math.min(HERO_SIZE, useCardWidth() / (length * CHARACTER_WIDTH));
  return <Amount {...amount} variant="hero" allowFontScaling={false} style={{ fontSize }} />;
}
