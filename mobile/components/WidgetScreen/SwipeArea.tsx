import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { ignoreClickOfDrag } from '@/lib/device/dragClick';
import { feelTick } from '@/lib/device/haptics';
import { styles } from './style';

const SWIPE_START = 20;
const SCROLL_START = 14;
const TURN_DISTANCE = 70;
const FLICK_SPEED = 600;
const ENTRY_DISTANCE = 48;
/** At either end the page gives a little, to show that there is no more. */
const END_RESISTANCE = 0.2;
const SETTLE = { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' };

interface SwipeAreaProps {
  /** The page on show. When it changes, the new one slides in from its side. */
  position: number;
  onPrevious?: () => void;
  onNext?: () => void;
  children: ReactNode;
}

/** Turns the page on a sideways swipe. Only one page is ever drawn, however many there are. */
export function SwipeArea({ position, onPrevious, onNext, children }: SwipeAreaProps): ReactElement {
  const [offset] = useState(() => new Animated.Value(0));
  const shown = useRef(position);

  useLayoutEffect(() => {
    if (shown.current === position) return;
    offset.setValue(position > shown.current ? ENTRY_DISTANCE : -ENTRY_DISTANCE);
    shown.current = position;
    const entry = Animated.timing(offset, SETTLE);
    entry.start();
    return () => entry.stop();
  }, [offset, position]);

  const turnFor = (distance: number): (() => void) | undefined => (distance < 0 ? onNext : onPrevious);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SCROLL_START, SCROLL_START])
    .onUpdate(({ translationX }) =>
      offset.setValue(translationX * (turnFor(translationX) ? 1 : END_RESISTANCE)),
    )
    .onEnd(({ translationX, velocityX }, finished) => {
      ignoreClickOfDrag();
      const meant =
        Math.abs(translationX) > TURN_DISTANCE || velocityX * Math.sign(translationX) > FLICK_SPEED;
      const turn = finished && meant && turnFor(translationX);
      if (!turn) return Animated.timing(offset, SETTLE).start();
      feelTick();
      turn();
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View collapsable={false} style={[styles.page, { transform: [{ translateX: offset }] }]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
