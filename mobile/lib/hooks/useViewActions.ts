import type { View, ViewDraft } from '@family-office/core/schemas/views';
import { copyName } from '@family-office/core/views/naming';
import { settingsOf } from '@family-office/core/views/settings';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { newId } from '@/lib/device/ids';
import { showToast } from '@/lib/toast';
import {
  copyEdit,
  createEdit,
  deleteEdit,
  orderEdit,
  restoreEdit,
  updateEdit,
  withQueuedEdits,
} from '@/lib/views/edits';
import type { RootState } from '@/store';
import { viewsApi } from '@/store/endpoints/views';
import type { WriteOutcome } from '@/store/outbox/edit';
import { useMe } from './useMe';
import { usePortfolio } from './usePortfolio';
import { useWrite, type WriteOptions } from './useWrite';

type NewView = ViewDraft & Pick<View, 'name' | 'widgetType'> & { id?: string };

export interface ViewActions {
  create(draft: NewView, options?: WriteOptions): Promise<WriteOutcome<View>>;
  update(view: View, changes: ViewDraft, options?: WriteOptions): Promise<WriteOutcome<View>>;
  toggleBookmark(view: View): void;
  /** Answers the copy's id. */
  copy(view: View): string;
  /** Offers Undo in a toast. */
  remove(view: View): void;
  /** Takes all the views or only some, such as Home's; the rest stay put. */
  reorder(viewIds: string[]): void;
}

function idsAhead(state: RootState, view: View): string[] {
  const saved = viewsApi.endpoints.getViews.select(view.portfolioId)(state).data ?? [];
  const edits = state.outbox.edits.filter(
    (edit) => edit.resource === 'views' && edit.portfolioId === view.portfolioId,
  );
  const ids = withQueuedEdits(saved, edits).map(({ id }) => id);
  return ids.slice(0, Math.max(0, ids.indexOf(view.id)));
}

/** Every change to views. Each shows at once, and waits in the queue while offline. */
export function useViewActions(): ViewActions {
  const write = useWrite();
  const store = useStore<RootState>();
  const { id: portfolioId, baseCurrency } = usePortfolio();
  const userId = useMe().id;

  return useMemo(() => {
    function unsaved({ id = newId(), bookmarked = false, ...draft }: NewView): View {
      return {
        ...settingsOf(draft, baseCurrency),
        id,
        bookmarked,
        portfolioId,
        userId,
        version: 1,
        sortOrder: 0,
      };
    }

    return {
      create: (draft, options) => write(createEdit(unsaved(draft)), options),
      update: (view, changes, options) =>
        write(updateEdit(view, { ...changes, baseVersion: view.version }), options),
      toggleBookmark: (view) => void write(updateEdit(view, { bookmarked: !view.bookmarked })),
      reorder: (viewIds) => void write(orderEdit(portfolioId, viewIds)),
      copy(view) {
        const copy = unsaved({ ...settingsOf(view, baseCurrency), name: copyName(view.name) });
        void write(copyEdit(view, copy));
        return copy.id;
      },
      remove(view) {
        const undo = restoreEdit(view, idsAhead(store.getState(), view));
        void write(deleteEdit(view));
        showToast({
          message: `Deleted “${view.name}”`,
          action: { label: 'Undo', onPress: () => void write(undo) },
        });
      },
    };
  }, [write, store, portfolioId, baseCurrency, userId]);
}
