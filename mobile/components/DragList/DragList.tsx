import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListProps,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { HEADER_HEIGHT } from '@/components/Kit/Header';
import { feelImpact, feelTick } from '@/lib/device/haptics';
import { spacing } from '@/lib/theme';
import { PAN_AFTER_MS } from './useDragHandle';
import { SETTLE_MS, useDrop } from './useDrop';

const OPAQUE = { opacity: 1 };

interface DragListProps<Item> extends Omit<
  ReorderableListProps<Item>,
  'keyExtractor' | 'onReorder' | 'extraData'
> {
  keyOf: (item: Item) => string;
  onMove: (from: number, to: number) => void;
}

/**
 * A Screen's list whose rows are held and dragged; see `useDragHandle`. Space the rows with padding of their own,
 * because the library does not measure gaps.
 */
export function DragList<Item>({
  keyOf,
  onMove,
  contentContainerStyle,
  ...list
}: DragListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const pan = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_AFTER_MS), []);
  const { onRelease, onReorder, drops, missedDrops } = useDrop(onMove);
  const holdScroll = useScrollHold();
  const nudged = useFlipOnChange(`${drops} ${list.data.map(keyOf).join()}`);

  const lift = useCallback(() => {
    holdScroll(true);
    feelImpact();
  }, [holdScroll]);
  const release = useCallback(
    (move: ReorderableListReorderEvent) => {
      holdScroll(false);
      onRelease(move);
    },
    [holdScroll, onRelease],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(lift);
  }, [lift]);
  const onIndexChange = useCallback(() => {
    'worklet';
    scheduleOnRN(feelTick);
  }, []);
  const onDragEnd = useCallback(
    (move: ReorderableListReorderEvent) => {
      'worklet';
      scheduleOnRN(release, move);
    },
    [release],
  );

  return (
    <ReorderableList
      {...list}
      keyExtractor={(item) => `${keyOf(item)}:${missedDrops}`}
      extraData={drops}
      contentContainerStyle={[contentContainerStyle, nudged && Platform.OS === 'web' && styles.nudged]}
      panGesture={pan}
      shouldUpdateActiveItem
      cellAnimations={OPAQUE}
      animationDuration={SETTLE_MS}
      autoscrollThresholdOffset={{ start: insets.top + HEADER_HEIGHT }}
      onDragStart={onDragStart}
      onIndexChange={onIndexChange}
      onDragEnd={onDragEnd}
      onReorder={onReorder}
    />
  );
}

/** A browser turns a moving touch into a scroll, which ends the drag, unless the move is cancelled. */
function useScrollHold(): (held: boolean) => void {
  const isHeld = useRef(false);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const cancelWhileHeld = (event: Event): void => {
      if (isHeld.current && event.cancelable) event.preventDefault();
    };
    document.addEventListener('touchmove', cancelWhileHeld, { passive: false });
    return () => document.removeEventListener('touchmove', cancelWhileHeld);
  }, []);
  return useCallback((held) => {
    isHeld.current = held;
  }, []);
}

function useFlipOnChange(value: string): boolean {
  const [seen, setSeen] = useState({ value, flipped: false });
  if (seen.value !== value) setSeen({ value, flipped: !seen.flipped });
  return seen.flipped;
}

const styles = StyleSheet.create({
  // A browser reports a row's layout when it resizes but not when it moves, which leaves the library's
  // measurements stale. An invisible change of width makes every row report again.
  nudged: { paddingRight: spacing.lg + 0.1 },
});
