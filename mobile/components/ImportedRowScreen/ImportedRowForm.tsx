import type { ImportedRow } from '@family-office/core/schemas/importedRows';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AccountField } from '@/components/DataFields/AccountField';
import { HoldingField } from '@/components/DataFields/HoldingField';
import { ChoiceField, type Choice } from '@/components/Fields/ChoiceField';
import { FormScreen } from '@/components/Fields/FormScreen';
import { TextField } from '@/components/Fields/TextField';
import { Card } from '@/components/Kit/Card';
import { SwitchRow } from '@/components/Kit/SwitchRow';
import { ImportedRowLine } from '@/components/Linking/ImportedRowLine';
import { outcomeOf } from '@/lib/forms/outcomeOf';
import { useSchemaForm } from '@/lib/forms/useSchemaForm';
import { useLabels } from '@/lib/hooks/useLabels';
import { correctionOf, draftOfRow, rowDraftSchema } from '@/lib/linking/rowDraft';
import { useCorrectImportedRowMutation } from '@/store/endpoints/importedRows';

function choicesFor({ kind, direction, transfer }: ImportedRow): Choice<boolean>[] {
  const isEveryday = kind === 'income' || kind === 'expense' || transfer !== null;
  const everyday = direction === 'in' && kind !== 'expense' ? 'Income' : 'Spending';
  return [
    { value: false, label: isEveryday ? everyday : 'As imported' },
    {
      value: true,
      label: 'A transfer',
      hint: 'The money stayed in the family. The other side is recorded for you.',
    },
  ];
}

export function ImportedRowForm({
  row,
  ...frame
}: {
  row: ImportedRow;
  title: string;
  backTo: string;
}): ReactElement {
  const form = useSchemaForm(rowDraftSchema, draftOfRow(row));
  const { control } = form;
  const [isTransfer, accountId, always] = useWatch({ control, name: ['isTransfer', 'accountId', 'always'] });
  const categories = useLabels('category').labels;
  const [correctRow] = useCorrectImportedRowMutation();

  return (
    <FormScreen
      {...frame}
      form={form}
      onSave={(draft) => outcomeOf(correctRow({ id: row.id, changes: correctionOf(row, draft) }))}
    >
      <Card>
        <ImportedRowLine row={row} />
      </Card>
      <ChoiceField control={control} name="isTransfer" label="Count it as" options={choicesFor(row)} />
      {isTransfer ? (
        <>
          <AccountField
            control={control}
            name="accountId"
            label={row.direction === 'in' ? 'From account' : 'To account'}
            onChange={() => form.setValue('holdingId', null)}
          />
          {accountId !== '' && (
            <HoldingField
              control={control}
              name="holdingId"
              label="Holding"
              hint="Such as the fund, the loan or the building"
              accountId={accountId}
            />
          )}
        </>
      ) : (
        <TextField control={control} name="category" label="Category" suggestions={categories} />
      )}
      <SwitchRow
        title="Always for this payee"
        subtitle="Its other rows too, and those of later syncs"
        value={always}
        onValueChange={(value) => form.setValue('always', value, { shouldDirty: true })}
      />
    </FormScreen>
  );
}
