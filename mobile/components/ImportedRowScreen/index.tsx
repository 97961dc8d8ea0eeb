import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { errorMessage } from '@/lib/api/errors';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useGetImportedRowQuery } from '@/store/endpoints/importedRows';
import { ImportedRowForm } from './ImportedRowForm';

const FRAME = { title: 'What was this?', backTo: '/data/transactions' } as const;

export function ImportedRowScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { canEdit } = usePortfolio();
  const { currentData: row, error, refetch } = useGetImportedRowQuery(id, { skip: !canEdit });
  if (row) return <ImportedRowForm row={row} {...FRAME} />;

  function content(): ReactElement {
    if (!canEdit) return <EmptyState icon="lock-closed-outline" title="Viewers cannot change data" />;
    return error ? <ErrorState message={errorMessage(error)} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <Screen leading="close" {...FRAME}>
      {content()}
    </Screen>
  );
}
