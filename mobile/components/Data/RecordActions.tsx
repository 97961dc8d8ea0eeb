import type { ReactElement } from 'react';
import { IconButton } from '@/components/Kit/IconButton';
import { goBack } from '@/lib/goBack';
import { usePortfolio } from '@/lib/hooks/usePortfolio';

interface RecordActionsProps {
  noun: string;
  onEdit: () => void;
  /** Answers whether it was deleted. */
  onDelete: () => Promise<boolean>;
}

/** Edit and Delete, in the header of a record's page. Viewers get neither. */
export function RecordActions({ noun, onEdit, onDelete }: RecordActionsProps): ReactElement | null {
  if (!usePortfolio().canEdit) return null;
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${noun}`}
        onPress={async () => {
          if (await onDelete()) goBack('/data/accounts');
        }}
      />
      <IconButton icon="pencil" label={`Edit ${noun}`} onPress={onEdit} />
    </>
  );
}
