import { affectedViewsText } from '@family-office/core/entry/deletion';
import { viewsAffectedBy, type DeleteTarget } from '@family-office/core/views/filterRules';
import { useConfirm } from '@/components/Kit/Confirm';
import { COLLECTIONS, recordPath, type Collection } from '@/store/endpoints/records';
import { useViews } from './useViews';
import { useWrite } from './useWrite';

interface Deletion {
  id: string;
  /** As in "Delete …?". Never holds an amount. */
  name: string;
  /** What else goes. */
  loss: string;
  /** What a view's filters might name. */
  target?: DeleteTarget;
}

/** Asks, then deletes. Answers whether the user agreed. */
export function useDeleteRecord(collection: Collection): (deletion: Deletion) => Promise<boolean> {
  const confirm = useConfirm();
  const write = useWrite();
  const { views } = useViews();

  return async ({ id, name, loss, target = {} }) => {
    const affected = viewsAffectedBy(views, target).map((view) => view.name);
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: affected.length > 0 ? `${loss}\n\n${affectedViewsText(affected)}` : loss,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) {
      const path = recordPath({ collection, id });
      void write({
        method: 'DELETE',
        path,
        resource: COLLECTIONS[collection].tag,
        recordId: id,
        label: `Deleting ${name}`,
      });
    }
    return agreed;
  };
}
