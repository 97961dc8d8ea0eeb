import { groupingDraftSchema, type GroupingDraft } from '@family-office/core/entry/simpleDrafts';
import type { Grouping } from '@family-office/core/schemas/groupings';
import type { FormController } from '@/components/Fields/FormScreen';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useDeleteRecord } from './useDeleteRecord';
import { useSaveRecord } from './useSaveRecord';

export function useGroupingForm(grouping?: Grouping): FormController<GroupingDraft, GroupingDraft> {
  const { save } = useSaveRecord('groupings', grouping);
  const deleteRecord = useDeleteRecord('groupings');
  return {
    form: useSchemaForm(groupingDraftSchema, {
      name: grouping?.name ?? '',
      holdingIds: grouping?.holdingIds ?? [],
    }),
    onSave: (body) => save({ label: `Grouping “${body.name}”`, body }),
    removal: grouping && {
      label: 'Delete grouping',
      remove: () =>
        deleteRecord({
          id: grouping.id,
          name: `“${grouping.name}”`,
          loss: 'Its holdings and transactions stay, without this grouping.',
          target: { custom: [grouping.id] },
        }),
    },
  };
}
