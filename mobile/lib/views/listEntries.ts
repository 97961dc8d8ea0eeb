import type { View } from '@family-office/core/schemas/views';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import { describeView } from '@family-office/core/views/describe';
import { WIDGET_LABELS } from '@family-office/core/views/labels';
import { move, runsOf } from '@family-office/core/views/ordering';
import type { ListedView } from './edits';

/** Headers are lines of their own, so that a dragged view leaves its header behind. */
export type ListEntry = { key: string } & ({ header: WidgetType } | { view: ListedView });

export function entriesOf(views: readonly ListedView[]): ListEntry[] {
  return runsOf(views).flatMap((run) =>
    run.flatMap((view, index): ListEntry[] => {
      const row = { key: view.id, view };
      return index === 0 ? [{ key: `over ${view.id}`, header: view.widgetType }, row] : [row];
    }),
  );
}

/** The views' ids once the line at `from` has been dropped at `to`. */
export function idsAfterDrop(entries: readonly ListEntry[], from: number, to: number): string[] {
  return move(entries, from, to).flatMap((entry) => ('view' in entry ? [entry.view.id] : []));
}

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Every word must be in the view's name, its widget, its summary line or its owner's name. */
export function searchViews<Item extends View>(views: Item[], search: string): Item[] {
  const words = plain(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return views;
  return views.filter((view) => {
    const text = plain(
      [view.name, WIDGET_LABELS[view.widgetType], describeView(view), view.ownerName].join(' '),
    );
    return words.every((word) => text.includes(word));
  });
}
