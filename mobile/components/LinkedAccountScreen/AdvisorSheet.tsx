import { updateLinkedAccountSchema } from '@family-office/core/schemas/links';
import type { ReactElement } from 'react';
import { TextField } from '@/components/Fields/TextField';
import { Button } from '@/components/Kit/Button';
import { Sheet } from '@/components/Kit/Sheet';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import type { AccountCorrection } from '@/lib/hooks/useAccountCorrection';
import { useLabels } from '@/lib/hooks/useLabels';

const advisorSchema = updateLinkedAccountSchema.pick({ advisor: true });

interface AdvisorSheetProps {
  visible: boolean;
  advisor: string | null;
  correct: AccountCorrection['correct'];
  onClose: () => void;
}

/** The form outlives the sheet, so closing it loses no typed text. */
export function AdvisorSheet({ visible, advisor, correct, onClose }: AdvisorSheetProps): ReactElement {
  const form = useSchemaForm(advisorSchema, { advisor });
  const { labels } = useLabels('advisor');
  const save = form.handleSubmit(async (changes) => {
    if (await correct(changes)) onClose();
  });
  return (
    <Sheet
      visible={visible}
      title="Who advises on this account?"
      onClose={onClose}
      footer={<Button label="Save" loading={form.formState.isSubmitting} onPress={save} />}
    >
      <TextField
        control={form.control}
        name="advisor"
        label="Advisor"
        suggestions={labels}
        hint="Leave it empty for none"
        autoCapitalize="words"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
