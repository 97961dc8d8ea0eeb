import type { Account } from '@family-office/core/schemas/accounts';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { useRecords } from '@/lib/hooks/useRecords';
import { openData } from '@/lib/ledger/routes';
import { RecordGate } from './RecordGate';

interface AccountChoiceGateProps {
  title: string;
  accountId: string | undefined;
  children: (account: Account | undefined) => ReactNode;
}

/** Starts a new holding or transaction in the given account, or in the only one there is. */
export function AccountChoiceGate({ title, accountId, children }: AccountChoiceGateProps): ReactElement {
  const { rows, loading, error, retry } = useRecords('accounts');
  // Decided once, or an account that arrives later would restart the form. Empty leaves the choice to the user.
  const start = useRef(accountId);
  if (rows.length > 0) start.current ??= rows.length === 1 ? rows[0]?.id : '';
  const id = start.current;
  if (id) {
    return (
      <RecordGate forForm collection="accounts" id={id} title={title}>
        {children}
      </RecordGate>
    );
  }
  if (id === '') return <>{children(undefined)}</>;
  return (
    <Screen title={title} backTo="/data/accounts">
      {loading ? (
        <LoadingState />
      ) : error ? (
        <ErrorState message={error} onRetry={retry} />
      ) : (
        <EmptyState
          icon="business-outline"
          title="Add an account first"
          message="Holdings and transactions belong to an account."
          action={{ label: 'Add an account', onPress: () => openData('account', {}, 'replace') }}
        />
      )}
    </Screen>
  );
}
