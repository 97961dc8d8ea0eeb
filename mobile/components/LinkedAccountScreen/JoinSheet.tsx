import type { LinkedAccount } from '@family-office/core/schemas/links';
import type { ReactElement } from 'react';
import { OptionList, type Option } from '@/components/Fields/OptionList';
import { useConfirm } from '@/components/Kit/Confirm';
import { Sheet } from '@/components/Kit/Sheet';
import { Text } from '@/components/Kit/Text';
import type { AccountCorrection } from '@/lib/hooks/useAccountCorrection';
import { useRecords } from '@/lib/hooks/useRecords';

interface JoinSheetProps {
  account: LinkedAccount;
  correct: AccountCorrection['correct'];
  onClose: () => void;
}

export function JoinSheet({ account, correct, onClose }: JoinSheetProps): ReactElement {
  const accounts = useRecords('accounts');
  const confirm = useConfirm();
  const options = accounts.rows
    .filter(
      ({ source, currency, pending }) => source === 'manual' && currency === account.currency && !pending,
    )
    .map(({ id, name, institution }) => ({ value: id, label: name, detail: institution || undefined }));

  async function join({ value, label }: Option<string>): Promise<void> {
    onClose();
    const confirmed = await confirm({
      title: `Continue ${label} with ${account.name}?`,
      message:
        'They become one account. The history that you entered stays, the provider’s figures follow it, and the change-over shows no gain or loss.',
      confirmLabel: 'Join',
    });
    if (confirmed) await correct({ joinAccountId: value });
  }

  return (
    <Sheet visible title="Which account is this?" scroll={false} onClose={onClose}>
      <Text tone="secondary">Accounts that you keep by hand in {account.currency}.</Text>
      <OptionList options={options} remote={accounts} isChosen={() => false} onChoose={join} />
    </Sheet>
  );
}
