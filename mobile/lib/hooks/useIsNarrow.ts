import { useWindowDimensions } from 'react-native';

const NARROW_BELOW = 360;

/** On the smallest phones, and with large text, ornaments give their room to words and figures. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_BELOW;
}
