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

const VIEWS_UNKNOWN = 'Your views have not loaded. Any that name it will say that it is gone.';

/** Asks, then deletes. Answers whether the user agreed. */
export function useDeleteRecord(collection: Collection): (deletion: Deletion) => Promise<boolean> {
  const confirm = useConfirm();
  const write = useWrite();
  const { views, isLoaded } = useViews();

  return async ({ id, name, loss, target }) => {
    const affected = viewsAffectedBy(views, target ?? {}).map((view) => view.name);
    const paragraphs = [
      loss,
      affected.length > 0 && affectedViewsText(affected),
      target && !isLoaded && VIEWS_UNKNOWN,
    ];
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: paragraphs.filter(Boolean).join('\n\n'),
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
