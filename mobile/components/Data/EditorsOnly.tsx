import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState } from '@/components/Kit/States';
import { usePortfolio } from '@/lib/hooks/usePortfolio';

/** A viewer can still reach a form by a link. */
export function EditorsOnly({ title, children }: { title: string; children: ReactNode }): ReactElement {
  if (usePortfolio().canEdit) return <>{children}</>;
  return (
    <Screen title={title} backTo="/data/accounts">
      <EmptyState
        icon="lock-closed-outline"
        title="You can only view this portfolio"
        message="Ask an owner or an editor to make this change."
      />
    </Screen>
  );
}
