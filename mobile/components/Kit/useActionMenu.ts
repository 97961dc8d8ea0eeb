import { createContext, useContext } from 'react';
import type { IconName } from './Icon';

export interface MenuAction {
  label: string;
  icon?: IconName;
  destructive?: boolean;
  onPress: () => void;
}

export interface Menu {
  title?: string;
  actions: MenuAction[];
}

export const CANCEL: MenuAction = { label: 'Cancel', icon: 'close', onPress: () => undefined };

export const MenuContext = createContext<((menu: Menu) => void) | null>(null);

export function useActionMenu(): (menu: Menu) => void {
  const show = useContext(MenuContext);
  if (!show) throw new Error('useActionMenu needs a KitProvider above it');
  return show;
}
