import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Choices } from '@/components/Fields/ChoiceField';
import type { FieldProps } from '@/components/Fields/FieldFrame';
import { TextField } from '@/components/Fields/TextField';
import type { LabelEdit } from '@/lib/hooks/useLabels';

/** An advisor, a strategy or a category. */
export function LabelField<Values extends FieldValues>({
  edit,
  ...field
}: FieldProps<Values> & { edit: LabelEdit }): ReactElement {
  const typed = useWatch({ control: field.control, name: field.name });
  return (
    <>
      <TextField {...field} placeholder="Optional" suggestions={edit.suggestions} />
      {edit.mayBeRename(typed) && (
        <Choices
          label={`Change “${edit.original}”`}
          value={edit.everywhere}
          onChange={edit.setEverywhere}
          options={[
            {
              value: false,
              label: 'Only here',
              hint: `Views that filter by “${edit.original}” will no longer match this.`,
            },
            {
              value: true,
              label: 'Rename everywhere',
              hint: "All the data and every member's views follow, and keep their figures.",
            },
          ]}
        />
      )}
    </>
  );
}
