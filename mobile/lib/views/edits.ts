import type { OrderViews, UpdateView, View } from '@family-office/core/schemas/views';
import { insertAt, positionForNew, reorderAmong } from '@family-office/core/views/ordering';
import { settingsOf } from '@family-office/core/views/settings';
import type { Edit, QueuedEdit } from '@/store/outbox/edit';
import { applyEdit, settled, type Pending } from '@/store/outbox/overlay';

export type ListedView = Pending<View>;

type Named = Pick<View, 'id' | 'name'>;

/** What an edit that adds a view shows until the server has it. */
interface Arrival {
  view: View;
  /** Of a restored view: those that were ahead of it. */
  precedingIds?: string[];
}

const about = ({ id, name }: Named): Pick<Edit, 'resource' | 'recordId' | 'label'> => ({
  resource: 'views',
  recordId: id,
  label: `View “${name}”`,
});

const adding = (action: string, path: string, arrival: Arrival, body?: object): Edit => ({
  ...about(arrival.view),
  method: 'POST',
  path,
  body,
  action,
  preview: arrival,
});

export function createEdit(view: View): Edit {
  const { id, portfolioId, bookmarked, currency } = view;

  return adding('create', '/views', { view }, { ...settingsOf(view, currency), id, portfolioId, bookmarked });
}

export const copyEdit = (original: View, copy: View): Edit =>
  adding('copy', `/views/${original.id}/copy`, { view: copy }, { id: copy.id });

export const restoreEdit = (view: View, precedingIds: string[]): Edit =>
  adding('restore', `/views/${view.id}/restore`, { view, precedingIds });

export const updateEdit = (view: Named, body: UpdateView): Edit => ({
  ...about(view),
  method: 'PUT',
  path: `/views/${view.id}`,
  body,
});

export const deleteEdit = (view: Named): Edit => ({
  ...about(view),
  method: 'DELETE',
  path: `/views/${view.id}`,
});

export const orderEdit = (portfolioId: string, viewIds: string[]): Edit => ({
  resource: 'views',
  label: 'The order of your views',
  method: 'PUT',
  path: '/views/order',
  body: { portfolioId, viewIds, keepPlaces: true } satisfies OrderViews,
  action: 'order',
});

function positionOf(others: View[], action: string, { view, precedingIds }: Arrival): number {
  if (action === 'create') return positionForNew(others, view.widgetType);
  if (action === 'copy') return others.length;
  const preceding = new Set(precedingIds);
  return others.filter(({ id }) => preceding.has(id)).length;
}

function layOver(views: ListedView[], edit: QueuedEdit): ListedView[] {
  if (!edit.action) return applyEdit<View>(views, edit);
  if (edit.action === 'order') return reorderAmong(views, (edit.body as OrderViews).viewIds);

  const arrival = edit.preview as Arrival;
  // Undo can be tapped after moving to another portfolio.
  if (arrival.view.portfolioId !== edit.portfolioId || views.some(({ id }) => id === arrival.view.id))
    return views;
  return insertAt(views, { ...arrival.view, pending: !edit.sent }, positionOf(views, edit.action, arrival));
}

/** The server's views as they will be once the queued edits have reached it. */
export function withQueuedEdits(views: readonly View[], edits: readonly QueuedEdit[]): ListedView[] {
  return edits.reduce(layOver, views.map(settled));
}
