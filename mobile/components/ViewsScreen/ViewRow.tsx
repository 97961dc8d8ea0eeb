import { describeView } from '@family-office/core/views/describe';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDragHandle } from '@/components/DragList/useDragHandle';
import { IconButton } from '@/components/Kit/IconButton';
import { Row } from '@/components/Kit/Row';
import { useActionMenu } from '@/components/Kit/useActionMenu';
import { widgetAppearance } from '@/lib/appearance';
import type { ViewCommands } from '@/lib/hooks/useViewCommands';
import { colors } from '@/lib/theme';
import type { ListedView } from '@/lib/views/edits';
import type { Place } from '@/lib/views/moves';
import { useAppSelector } from '@/store/hooks';
import { styles } from './style';
import { SwipeRow, type OpenRow } from './SwipeRow';

interface ViewRowProps extends Place {
  view: ListedView;
  commands: ViewCommands;
  openRow: OpenRow;
}

export const ViewRow = memo(function ViewRow({
  view,
  commands,
  openRow,
  ...place
}: ViewRowProps): ReactElement {
  const { dragProps, isDragging } = useDragHandle();
  const showMenu = useActionMenu();
  // An edit that is on its way does not grey its row, or every bookmark would blink.
  const waiting = useAppSelector(
    ({ connection, outbox }) => view.pending && (!connection.online || outbox.stalled),
  );
  const { label, icon, color } = widgetAppearance[view.widgetType];
  const { name, bookmarked } = view;
  const summary = describeView(view);
  const actions = commands.menuOf(view, place);

  function lift(): void {
    openRow.current?.close();
    dragProps.onLongPress();
  }

  return (
    <SwipeRow view={view} commands={commands} openRow={openRow} enabled={!isDragging}>
      {(unlessSwiped) => (
        <View style={[styles.card, isDragging && styles.lifted]}>
          <Row
            {...dragProps}
            testID="view-row"
            title={name}
            subtitle={summary}
            icon={icon}
            color={color}
            pending={waiting}
            onPress={unlessSwiped(() => commands.open(view))}
            onLongPress={unlessSwiped(lift)}
            accessibilityLabel={[name, label, summary, bookmarked && 'on Home', waiting && 'waiting to sync']
              .filter(Boolean)
              .join(', ')}
            accessibilityActions={actions.map((action) => ({ name: action.label, label: action.label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find((action) => action.label === nativeEvent.actionName)?.onPress()
            }
            accessory={
              <>
                <IconButton
                  variant="plain"
                  icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
                  color={bookmarked ? colors.accentText : colors.textSecondary}
                  label={bookmarked ? `Remove bookmark from ${name}` : `Bookmark ${name}`}
                  onPress={unlessSwiped(() => commands.toggleBookmark(view))}
                />
                <IconButton
                  variant="plain"
                  icon="ellipsis-vertical"
                  color={colors.textSecondary}
                  label={`More for ${name}`}
                  onPress={unlessSwiped(() => showMenu({ title: name, actions }))}
                />
              </>
            }
          />
        </View>
      )}
    </SwipeRow>
  );
});
