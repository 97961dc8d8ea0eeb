import type { ReactElement } from 'react';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState } from '@/components/Kit/States';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';

export function MembersScreen(): ReactElement {
  const { id, name, role } = usePortfolio();
  return (
    <Screen title="Members" subtitle={name} backTo="/settings">
      {role === 'owner' ? (
        <>
          <InviteCard portfolioId={id} />
          <MemberList portfolioId={id} />
        </>
      ) : (
        <EmptyState
          icon="lock-closed-outline"
          title="Only an owner manages members"
          message="Ask an owner of this portfolio."
        />
      )}
    </Screen>
  );
}
