import type { Grouping } from '@family-office/core/schemas/groupings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HoldingList } from '@/components/Data/HoldingList';
import { ListScreen } from '@/components/Data/ListScreen';
import { FormGate, RecordGate } from '@/components/Data/RecordGate';
import { FormScreen } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { useGroupingForm } from '@/lib/hooks/useGroupingForm';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import type { DataParams } from '@/lib/ledger/routes';
import { MembersField } from './MembersField';

export function GroupingScreen(): ReactElement {
  const { id } = useLocalSearchParams<DataParams<'grouping'>>();
  const { canEdit } = usePortfolio();
  if (id && !canEdit) {
    return (
      <RecordGate collection="groupings" id={id} title="Grouping">
        {({ name }) => (
          <ListScreen title={name} backTo="/data/groupings">
            {(scrollProps) => <HoldingList scrollProps={scrollProps} scope={{ groupingId: id }} />}
          </ListScreen>
        )}
      </RecordGate>
    );
  }
  return (
    <FormGate collection="groupings" id={id} title="Grouping" blank={<GroupingForm />}>
      {(grouping) => <GroupingForm grouping={grouping} />}
    </FormGate>
  );
}

function GroupingForm({ grouping }: { grouping?: Grouping }): ReactElement {
  const controller = useGroupingForm(grouping);
  const { control } = controller.form;
  return (
    <FormScreen {...controller} title={grouping ? 'Edit grouping' : 'New grouping'} backTo="/data/groupings">
      <TextField control={control} name="name" label="Name" placeholder="Europe, Anna's trust" />
      <MembersField control={control} groupingId={grouping?.id} />
    </FormScreen>
  );
}
