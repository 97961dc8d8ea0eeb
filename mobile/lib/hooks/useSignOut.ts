import { formatCount } from '@family-office/core/format/amounts';
import { useConfirm } from '@/components/Kit/Confirm';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnsentCount } from '@/store/outbox/slice';
import { signOut } from '@/store/session/lifecycle';

/** Signs out and wipes the device, asking first if that would lose unsent edits. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsent = useAppSelector(selectUnsentCount);

  return async () => {
    const agreed =
      unsent === 0 ||
      (await confirm({
        title: `Discard ${formatCount(unsent, 'unsent change')}?`,
        message: 'Signing out erases what has not reached the server. Stay signed in and connect to send it.',
        confirmLabel: 'Discard and sign out',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (agreed) await dispatch(signOut());
  };
}
