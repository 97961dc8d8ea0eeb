import type { WidgetType } from '../schemas/widgets';

interface Identified {
  id: string;
}

interface Typed {
  widgetType: WidgetType;
}

/** The stretches of neighbouring views that share a widget type. */
export function runsOf<Item extends Typed>(views: readonly Item[]): Item[][] {
  const runs: Item[][] = [];
  for (const view of views) {
    const run = runs.at(-1);
    if (run?.[0]?.widgetType === view.widgetType) run.push(view);
    else runs.push([view]);
  }
  return runs;
}

/**
 * Where a new view goes: after its type's run, or last when there is none. Of several runs it takes the longest,
 * so a lone copy at the end or a favourite dragged to the top does not attract it.
 */
export function positionForNew(views: readonly Typed[], widgetType: WidgetType): number {
  let position = views.length;
  let longest = 0;
  let end = 0;
  for (const run of runsOf(views)) {
    end += run.length;
    if (run[0]?.widgetType === widgetType && run.length > longest) {
      longest = run.length;
      position = end;
    }
  }
  return position;
}

export function insertAt<Item>(items: readonly Item[], item: Item, position: number): Item[] {
  return [...items.slice(0, position), item, ...items.slice(position)];
}

export function move<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const item = items[from];
  if (item === undefined) return [...items];
  return insertAt(
    items.filter((_, index) => index !== from),
    item,
    Math.max(0, to),
  );
}

/** Unknown and repeated ids are ignored, and views left out follow in their old order: none is lost or doubled. */
export function applyOrder<Item extends Identified>(views: readonly Item[], ids: readonly string[]): Item[] {
  const ranks = new Map([...new Set(ids)].map((id, rank) => [id, rank]));
  const rankOf = ({ id }: Item): number => ranks.get(id) ?? ranks.size;
  return [...views].sort((a, b) => rankOf(a) - rankOf(b));
}

/** Puts some of the views, such as Home's, in a new order within the places that they hold. The rest stay put. */
export function reorderAmong<Item extends Identified>(
  views: readonly Item[],
  ids: readonly string[],
): Item[] {
  const chosen = new Set(ids);
  const queue = applyOrder(
    views.filter(({ id }) => chosen.has(id)),
    ids,
  );
  return views.map((view) => (chosen.has(view.id) ? (queue.shift() ?? view) : view));
}

/** One run for each type, in the order in which the types first appear. */
export function regroup<Item extends Typed>(views: readonly Item[]): Item[] {
  const types = [...new Set(views.map(({ widgetType }) => widgetType))];
  return types.flatMap((type) => views.filter(({ widgetType }) => widgetType === type));
}

export function isGrouped(views: readonly Typed[]): boolean {
  return runsOf(views).length === new Set(views.map(({ widgetType }) => widgetType)).size;
}
