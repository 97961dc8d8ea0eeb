import type { TransactionDraft } from '@family-office/core/entry/transactionDraft';
import type { ReactElement } from 'react';
import { FieldFrame, type FieldProps } from '@/components/Fields/FieldFrame';
import { styles } from '@/components/Fields/style';
import { TextField } from '@/components/Fields/TextField';
import { Text } from '@/components/Kit/Text';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';

/** A stored note may spell out an amount, so Stealth shows it masked, and not in a text field. */
export function NoteField({
  control,
  stored,
}: Pick<FieldProps<TransactionDraft>, 'control'> & { stored: string }): ReactElement {
  const shown = useMaskedWords().freeText(stored);
  if (shown === stored)
    return <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />;
  return (
    <FieldFrame label="Note" hint="Turn Stealth off to change it.">
      <Text style={styles.value}>{shown}</Text>
    </FieldFrame>
  );
}
