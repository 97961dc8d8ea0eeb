import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditorsOnly } from '@/components/Data/EditorsOnly';
import { Screen } from '@/components/Kit/Screen';
import { ErrorState, LoadingState } from '@/components/Kit/States';
import { errorMessage } from '@/lib/api/errors';
import { useGetImportedRowQuery } from '@/store/endpoints/importedRows';
import { ImportedRowForm } from './ImportedRowForm';

const FRAME = { title: 'What was this?', backTo: '/data/transactions' } as const;

export function ImportedRowScreen(): ReactElement {
  return (
    <EditorsOnly title={FRAME.title}>
      <ImportedRow />
    </EditorsOnly>
  );
}

function ImportedRow(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData: row, error, refetch } = useGetImportedRowQuery(id);
  if (row) return <ImportedRowForm row={row} {...FRAME} />;
  return (
    <Screen leading="close" {...FRAME}>
      {error ? <ErrorState message={errorMessage(error)} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
