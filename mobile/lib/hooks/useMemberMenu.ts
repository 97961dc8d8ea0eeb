import type { Member } from '@family-office/core/schemas/members';
import { ROLES, type Role } from '@family-office/core/schemas/portfolios';
import { useConfirm } from '@/components/Kit/Confirm';
import { useActionMenu } from '@/components/Kit/useActionMenu';
import { reportFailure } from '@/lib/api/reportFailure';
import { useChangeRoleMutation, useRemoveMemberMutation } from '@/store/endpoints/members';
import { useMe } from './useMe';

export const memberName = ({ displayName, email }: Member): string => displayName ?? email;

/** Opens what an owner can do with a member: another role, or removal. */
export function useMemberMenu(): (member: Member) => void {
  const myId = useMe().id;
  const showMenu = useActionMenu();
  const confirm = useConfirm();
  const [changeRole] = useChangeRoleMutation();
  const [removeMember] = useRemoveMemberMutation();

  async function giveRole(member: Member, role: Role): Promise<void> {
    const question =
      member.userId === myId
        ? { title: 'Stop being an owner?', message: 'Only another owner can undo this.' }
        : role === 'owner' && {
            title: `Make ${memberName(member)} an owner?`,
            message: 'An owner can invite and remove anyone, you included.',
          };
    if (question && !(await confirm({ ...question, confirmLabel: 'Change role' }))) return;
    await reportFailure(changeRole({ id: member.id, role }));
  }

  async function remove(member: Member): Promise<void> {
    const question =
      member.status === 'invited'
        ? { title: `Withdraw the invitation to ${member.email}?`, confirmLabel: 'Withdraw' }
        : {
            title: `Remove ${memberName(member)}?`,
            message:
              'Their access ends at once. Accounts that they linked stop syncing until someone re-links them.',
            confirmLabel: 'Remove',
          };
    if (await confirm({ ...question, destructive: true })) await reportFailure(removeMember(member.id));
  }

  return (member) => {
    const invited = member.status === 'invited';
    const roles = ROLES.filter((role) => role !== member.role && !(invited && role === 'owner'));
    showMenu({
      title: memberName(member),
      actions: [
        ...roles.map((role) => ({
          label: `Make ${role}`,
          icon: 'person-outline' as const,
          onPress: () => giveRole(member, role),
        })),
        {
          label: invited ? 'Withdraw invitation' : 'Remove from portfolio',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => remove(member),
        },
      ],
    });
  };
}
