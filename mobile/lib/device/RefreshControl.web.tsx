import { useRef, useState, type ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type RefreshControlProps,
} from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';

const PULL_DISTANCE = 90;
/** A touch that rests for longer before it moves is picking a row up. */
const HOLD_MS = 400;

function touchOf({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
  const [touch] = nativeEvent.changedTouches;
  return { x: touch?.pageX ?? 0, y: touch?.pageY ?? 0 };
}

/** react-native-web's RefreshControl does nothing. This one wraps the list in the same way, and follows a touch. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  const { refreshing, onRefresh, progressViewOffset = 0, tintColor, style, children } = props;
  const start = useRef<{ x: number; y: number; at: number }>(undefined);
  const [progress, setProgress] = useState(0);

  function begin(event: GestureResponderEvent): void {
    const list = (event.currentTarget as unknown as Element).firstElementChild;
    start.current = list?.scrollTop === 0 ? { ...touchOf(event), at: event.timeStamp } : undefined;
  }

  function follow(event: GestureResponderEvent): void {
    if (!start.current) return;
    const { x, y } = touchOf(event);
    const [across, down] = [Math.abs(x - start.current.x), y - start.current.y];
    const wasHeld = progress === 0 && event.timeStamp - start.current.at > HOLD_MS;
    if (wasHeld || across > down) return end();
    setProgress(Math.min(down / PULL_DISTANCE, 1));
  }

  function end(): void {
    start.current = undefined;
    setProgress(0);
  }

  function release(): void {
    if (progress === 1) onRefresh?.();
    end();
  }

  const shown = refreshing ? 1 : progress;
  return (
    <View style={style} onTouchStart={begin} onTouchMove={follow} onTouchEnd={release} onTouchCancel={end}>
      {children}
      {shown > 0 && (
        <View style={[styles.disc, { top: progressViewOffset + shown * spacing.lg, opacity: shown }]}>
          <ActivityIndicator color={tintColor} accessibilityLabel="Refreshing" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
});
