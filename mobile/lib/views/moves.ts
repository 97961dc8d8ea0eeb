import type { MenuAction } from '@/components/Kit/useActionMenu';

/** A view's place in its list. */
export interface Place {
  isFirst: boolean;
  isLast: boolean;
}

/** What dragging does, for a menu. `moveTo` takes the new position, as a function of the present one. */
export function movesFrom(
  { isFirst, isLast }: Place,
  moveTo: (destination: (from: number) => number) => void,
): MenuAction[] {
  const upward: MenuAction[] = [
    { label: 'Move to top', icon: 'arrow-up-circle-outline', onPress: () => moveTo(() => 0) },
    { label: 'Move up', icon: 'arrow-up', onPress: () => moveTo((from) => from - 1) },
  ];
  const downward: MenuAction = {
    label: 'Move down',
    icon: 'arrow-down',
    onPress: () => moveTo((from) => from + 1),
  };
  return [...(isFirst ? [] : upward), ...(isLast ? [] : [downward])];
}
