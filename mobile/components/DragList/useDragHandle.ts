import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

/** The list's pan starts only after this hold, or a swipe or a scroll would fight it. */
export const PAN_AFTER_MS = 520;
// A row must lift first: on a phone the pan cancels a press that has not fired yet.
const LIFT_AFTER_MS = 450;

interface DragHandle {
  /** For the Touchable that picks the row up. */
  dragProps: { onLongPress: () => void; delayLongPress: number; undimmed: boolean };
  isDragging: boolean;
}

/** For a row of a DragList. */
export function useDragHandle(): DragHandle {
  const lift = useReorderableDrag();
  const isDragging = useIsActive();
  return {
    dragProps: { onLongPress: () => lift(), delayLongPress: LIFT_AFTER_MS, undimmed: isDragging },
    isDragging,
  };
}
