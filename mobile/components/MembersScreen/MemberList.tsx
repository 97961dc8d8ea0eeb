import type { Member } from '@family-office/core/schemas/members';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Kit/Avatar';
import { Card } from '@/components/Kit/Card';
import { Row } from '@/components/Kit/Row';
import { ErrorState, LoadingState } from '@/components/Kit/States';
import { errorMessage } from '@/lib/api/errors';
import { useMe } from '@/lib/hooks/useMe';
import { memberName, useMemberMenu } from '@/lib/hooks/useMemberMenu';
import { useOnline } from '@/lib/hooks/useOnline';
import { ROLE_LABELS } from '@/lib/roles';
import { useGetMembersQuery } from '@/store/endpoints/members';

export function MemberList({ portfolioId }: { portfolioId: string }): ReactElement {
  const { currentData: members, error, refetch } = useGetMembersQuery(portfolioId);
  const myId = useMe().id;
  const online = useOnline();
  const openMenu = useMemberMenu();
  if (!members)
    return error ? <ErrorState message={errorMessage(error)} onRetry={refetch} /> : <LoadingState />;

  const owners = members.filter(({ role }) => role === 'owner');
  // A portfolio always has an owner, so its only one can be neither demoted nor removed.
  const canChange = (member: Member): boolean => online && (member.role !== 'owner' || owners.length > 1);

  return (
    <Card title="People with access">
      {members.map((member) => (
        <Row
          key={member.id}
          leading={<Avatar name={memberName(member)} />}
          title={member.userId === myId ? `${memberName(member)} (you)` : memberName(member)}
          subtitle={`${ROLE_LABELS[member.role]} · ${member.status === 'invited' ? 'Invited' : member.email}`}
          accessibilityLabel={`${member.email}, ${ROLE_LABELS[member.role]}${member.status === 'invited' ? ', invited' : ''}`}
          chevron={canChange(member)}
          onPress={canChange(member) ? () => openMenu(member) : undefined}
        />
      ))}
    </Card>
  );
}
