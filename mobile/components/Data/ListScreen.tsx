import type { ComponentProps, ReactElement } from 'react';
import { IconButton } from '@/components/Kit/IconButton';
import { Screen } from '@/components/Kit/Screen';
import { useActionMenu, type MenuAction } from '@/components/Kit/useActionMenu';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { openData } from '@/lib/ledger/routes';
import { useAppDispatch } from '@/store/hooks';
import { syncNow } from '@/store/sync';

interface ListScreenProps extends Omit<ComponentProps<typeof Screen>, 'onRefresh' | 'refreshing'> {
  /** Hidden from viewers. */
  add?: { label: string; onPress: () => void };
}

export function ListScreen({ add, actions, ...screen }: ListScreenProps): ReactElement {
  const { canEdit } = usePortfolio();
  const dispatch = useAppDispatch();
  return (
    <Screen
      backTo="/data/accounts"
      {...screen}
      onRefresh={() => dispatch(syncNow())}
      actions={
        <>
          {actions}
          {add && canEdit && <IconButton icon="add" variant="filled" {...add} />}
        </>
      }
    />
  );
}

/** One of Data's four tabs, each of which leads to the rest of the data. */
export function TabScreen(props: ListScreenProps): ReactElement {
  const { canEdit } = usePortfolio();
  const showMenu = useActionMenu();
  const actions: MenuAction[] = [
    { label: 'Exchange rates', icon: 'swap-horizontal-outline', onPress: () => openData('rates') },
    { label: 'Benchmarks', icon: 'analytics-outline', onPress: () => openData('benchmarks') },
    {
      label: canEdit ? 'Import and export' : 'Export',
      icon: 'document-text-outline',
      onPress: () => openData('files'),
    },
  ];
  if (canEdit)
    actions.push({ label: 'Rename a label', icon: 'pricetag-outline', onPress: () => openData('labels') });
  return (
    <ListScreen
      {...props}
      aboveTabs
      backTo="/home"
      actions={
        <IconButton icon="ellipsis-horizontal" label="More data" onPress={() => showMenu({ actions })} />
      }
    />
  );
}
