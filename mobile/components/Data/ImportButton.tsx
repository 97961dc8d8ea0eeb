import type { FileKind } from '@family-office/core/schemas/imports';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/Kit/IconButton';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { openData } from '@/lib/ledger/routes';

export function ImportButton({ kind }: { kind: FileKind }): ReactElement | null {
  if (!usePortfolio().canEdit) return null;
  return (
    <IconButton
      icon="document-text-outline"
      label="Import a file"
      onPress={() => openData('files', { kind })}
    />
  );
}
