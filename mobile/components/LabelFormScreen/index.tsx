import { renameLabelSchema, type LabelDimension } from '@family-office/core/schemas/labels';
import { DIMENSION_LABELS } from '@family-office/core/views/labels';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorsOnly } from '@/components/Data/EditorsOnly';
import { FormScreen } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useRenameLabel } from '@/lib/hooks/useLabels';
import type { DataParams } from '@/lib/ledger/routes';

const newNameSchema = renameLabelSchema.pick({ to: true });

export function LabelFormScreen(): ReactElement {
  const params = useLocalSearchParams<DataParams<'label'>>();
  const dimension = renameLabelSchema.shape.dimension.safeParse(params.dimension).data;
  if (!dimension || !params.name) return <Redirect href="/data/labels" />;
  return (
    <EditorsOnly title="Rename">
      <LabelForm dimension={dimension} from={params.name} />
    </EditorsOnly>
  );
}

function LabelForm({ dimension, from }: { dimension: LabelDimension; from: string }): ReactElement {
  const form = useSchemaForm(newNameSchema, { to: from });
  const rename = useRenameLabel();
  return (
    <FormScreen
      form={form}
      title={`Rename ${DIMENSION_LABELS[dimension].toLowerCase()}`}
      subtitle={from}
      backTo="/data/labels"
      onSave={async ({ to }) => (to === from ? { status: 'saved' } : rename({ dimension, from, to }))}
    >
      <TextField
        control={form.control}
        name="to"
        label="New name"
        hint="All the data and every member's views follow, and keep their figures."
      />
    </FormScreen>
  );
}
