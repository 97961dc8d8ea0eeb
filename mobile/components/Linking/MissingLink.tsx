import type { ReactElement } from 'react';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { errorMessage } from '@/lib/api/errors';
import type { LinkQuery } from '@/lib/hooks/useLink';

/** Stands in for a link's screen until the link is there, or when it is gone. */
export function MissingLink({ loading, error, refetch }: LinkQuery): ReactElement {
  function content(): ReactElement {
    if (loading) return <LoadingState />;
    if (error) return <ErrorState message={errorMessage(error)} onRetry={refetch} />;
    return (
      <EmptyState
        icon="unlink-outline"
        title="This is no longer linked"
        message="Any data that was kept is under Data."
      />
    );
  }
  return (
    <Screen title="Linked accounts" backTo="/data/accounts">
      {content()}
    </Screen>
  );
}
