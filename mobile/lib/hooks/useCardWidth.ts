import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '@/lib/theme';

/** The page's margins, and a card's padding and border. */
const INSETS = 4 * spacing.lg + 2;

/** The room inside a card, known in the first frame, before anything is measured. */
export function useCardWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - INSETS;
}
