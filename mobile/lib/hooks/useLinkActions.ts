import type { Link } from '@family-office/core/schemas/links';
import { router } from 'expo-router';
import { useConfirm } from '@/components/Kit/Confirm';
import { reportFailure } from '@/lib/api/reportFailure';
import { goBack } from '@/lib/goBack';
import { describeChanges } from '@/lib/linking/health';
import { showToast } from '@/lib/toast';
import { useSyncLinkMutation, useUnlinkMutation, useWithdrawRelinkMutation } from '@/store/endpoints/links';

export interface LinkActions {
  sync: () => void;
  syncing: boolean;
  withdrawRelink: () => void;
  unlink: (link: Link, data: 'keep' | 'delete') => void;
  unlinking: boolean;
}

export function startRelink(linkId: string): void {
  router.push({ pathname: '/links/new', params: { relink: linkId } });
}

export function useLinkActions(linkId: string): LinkActions {
  const confirm = useConfirm();
  const [requestSync, { isLoading: syncing }] = useSyncLinkMutation();
  const [requestWithdrawal] = useWithdrawRelinkMutation();
  const [requestUnlink, { isLoading: unlinking }] = useUnlinkMutation();

  async function sync(): Promise<void> {
    const link = (await reportFailure(requestSync(linkId)))?.data.link;
    const latest = link?.syncs[0];
    // A provider's failure shows in the banner, which stays.
    if (latest && !link.problem)
      showToast({ message: `Synced. ${describeChanges(latest.changes)}.`, tone: 'success' });
  }

  async function unlink({ name }: Link, data: 'keep' | 'delete'): Promise<void> {
    const question = {
      title: `Delete the data from ${name}?`,
      message:
        'Its imported accounts, holdings, valuations and transactions are deleted for every member. This cannot be undone.',
      confirmLabel: 'Delete the data',
      destructive: true,
    };
    if (data === 'delete' && !(await confirm(question))) return;
    if (!(await reportFailure(requestUnlink({ id: linkId, data })))) return;
    showToast({ message: `${name} is unlinked. Disable its token at the provider too.` });
    goBack('/data/accounts');
  }

  return { sync, syncing, withdrawRelink: () => reportFailure(requestWithdrawal(linkId)), unlink, unlinking };
}
