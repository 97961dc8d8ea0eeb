import type { View as SavedView } from '@family-office/core/schemas/views';
import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, type IconName } from '@/components/Kit/Icon';
import { Text } from '@/components/Kit/Text';
import { Touchable } from '@/components/Kit/Touchable';
import { feelTick } from '@/lib/device/haptics';
import type { ViewCommands } from '@/lib/hooks/useViewCommands';
import { colors } from '@/lib/theme';
import { styles } from './style';

const SPRING = { mass: 1, damping: 50, stiffness: 600 };

/** The one row of a list that is swiped open. */
export type OpenRow = RefObject<SwipeableMethods | null>;

type Handler = () => void;

interface SwipeRowProps {
  view: SavedView;
  commands: ViewCommands;
  openRow: OpenRow;
  enabled: boolean;
  /** A swipe with a mouse also ends in a press, so the row wraps its handlers in `unlessSwiped`. */
  children: (unlessSwiped: (handler: Handler) => Handler) => ReactElement;
}

/** Swiping left uncovers Copy and Delete. Swiping right switches the bookmark and springs back. */
export function SwipeRow({ view, commands, openRow, enabled, children }: SwipeRowProps): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  // Tiles exist only during a swipe, which keeps long lists light and hides them from screen readers.
  // The bookmark tile keeps the wording that it began with while the row springs back.
  const [swipe, setSwipe] = useState<{ wasBookmarked: boolean }>();
  const swiping = useRef(false);

  function begin(): void {
    if (openRow.current !== row.current) openRow.current?.close();
    openRow.current = row.current;
    swiping.current = true;
    setSwipe({ wasBookmarked: view.bookmarked });
  }

  function end(): void {
    if (openRow.current === row.current) openRow.current = null;
    swiping.current = false;
    setSwipe(undefined);
  }

  function willOpen(direction: SwipeDirection): void {
    if (direction === SwipeDirection.LEFT) return feelTick();
    commands.toggleBookmark(view);
    row.current?.close();
  }

  function copy(): void {
    row.current?.close();
    commands.copy(view);
  }

  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      overshootFriction={6}
      animationOptions={SPRING}
      containerStyle={styles.swipeable}
      onSwipeableOpenStartDrag={begin}
      onSwipeableWillOpen={willOpen}
      onSwipeableClose={end}
      renderLeftActions={() => (
        <View style={styles.bookmarkTray}>
          {swipe && (
            <View aria-hidden style={[styles.tile, styles.accentTile]}>
              <TileFace
                icon={swipe.wasBookmarked ? 'bookmark-outline' : 'bookmark'}
                label={swipe.wasBookmarked ? 'Remove' : 'Bookmark'}
              />
            </View>
          )}
        </View>
      )}
      renderRightActions={() => (
        <View style={styles.actionTray}>
          {swipe && (
            <>
              <Touchable accessibilityLabel="Copy" onPress={copy} style={[styles.tile, styles.accentTile]}>
                <TileFace icon="copy-outline" label="Copy" />
              </Touchable>
              <Touchable
                accessibilityLabel="Delete"
                onPress={() => commands.remove(view)}
                style={[styles.tile, styles.dangerTile]}
              >
                <TileFace icon="trash-outline" label="Delete" />
              </Touchable>
            </>
          )}
        </View>
      )}
    >
      {children((handler) => () => {
        if (!swiping.current) handler();
      })}
    </Swipeable>
  );
}

function TileFace({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <>
      <Icon name={icon} color={colors.onAccent} />
      <Text variant="caption" tone="onAccent" medium maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </>
  );
}
