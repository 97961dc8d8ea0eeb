import type { View } from '@family-office/core/schemas/views';
import { move } from '@family-office/core/views/ordering';
import { router } from 'expo-router';
import { useMemo } from 'react';
import type { MenuAction } from '@/components/Kit/useActionMenu';
import { feelImpact } from '@/lib/device/haptics';
import { editorHref } from '@/lib/editorHref';
import { showToast } from '@/lib/toast';
import { movesFrom, type Place } from '@/lib/views/moves';
import { useLatest } from './useLatest';
import { useViewActions } from './useViewActions';

export interface ViewCommands {
  open(view: View): void;
  copy(view: View): void;
  remove(view: View): void;
  toggleBookmark(view: View): void;
  /** Everything that the gestures do, for the row's menu and for screen readers. */
  menuOf(view: View, place: Place): MenuAction[];
}

/** What a row of the Views list can do. It keeps its identity, so that a change redraws only its own row. */
export function useViewCommands(views: readonly View[]): ViewCommands {
  const actions = useViewActions();
  const order = useLatest(views);

  return useMemo(() => {
    function moveTo(view: View, destination: (from: number) => number): void {
      const ids = order.current.map(({ id }) => id);
      const from = ids.indexOf(view.id);
      actions.reorder(move(ids, from, destination(from)));
    }

    function copy(view: View): void {
      const viewId = actions.copy(view);
      showToast({
        message: 'Copied to the end of your views',
        tone: 'success',
        action: { label: 'Edit', onPress: () => router.push(editorHref({ viewId })) },
      });
    }

    function toggleBookmark(view: View): void {
      feelImpact();
      actions.toggleBookmark(view);
    }

    function menuOf(view: View, place: Place): MenuAction[] {
      return [
        {
          label: 'Edit',
          icon: 'options-outline',
          onPress: () => router.push(editorHref({ viewId: view.id })),
        },
        {
          label: view.bookmarked ? 'Remove bookmark' : 'Bookmark',
          icon: 'bookmark-outline',
          onPress: () => toggleBookmark(view),
        },
        { label: 'Copy', icon: 'copy-outline', onPress: () => copy(view) },
        ...movesFrom(place, (destination) => moveTo(view, destination)),
        { label: 'Delete', icon: 'trash-outline', destructive: true, onPress: () => actions.remove(view) },
      ];
    }

    return {
      open: ({ id }) => router.push(`/widget/${id}`),
      remove: actions.remove,
      copy,
      toggleBookmark,
      menuOf,
    };
  }, [actions, order]);
}
