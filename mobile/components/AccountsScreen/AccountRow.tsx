import { formatCount } from '@family-office/core/format/amounts';
import type { Account } from '@family-office/core/schemas/accounts';
import type { ReactElement } from 'react';
import { AmountRow } from '@/components/Data/AmountRow';
import { Amount } from '@/components/Figures/Amount';
import type { AccountValues } from '@/lib/hooks/useAccountValues';
import { openData } from '@/lib/ledger/routes';
import { accountTypeAppearance } from '@/lib/linking/accountTypes';
import { palette, seriesColors } from '@/lib/theme';
import type { Pending } from '@/store/outbox/overlay';

export function AccountRow({
  account,
  values,
}: {
  account: Pending<Account>;
  values: AccountValues;
}): ReactElement {
  const group = values.byAccount.get(account.id);
  const type = account.type && accountTypeAppearance[account.type];
  const contents =
    type && account.holdingCount <= 1
      ? type.label.toLowerCase()
      : formatCount(account.holdingCount, 'holding');
  return (
    <AmountRow
      icon={type?.icon ?? 'briefcase'}
      color={(group && seriesColors[group.colour]) ?? palette.slate}
      title={account.name}
      subtitle={[account.source === 'linked' && 'Linked', contents, account.advisor]
        .filter(Boolean)
        .join(' · ')}
      pending={account.pending}
      amount={<Amount medium form="whole" value={group?.value ?? null} currency={values.currency} />}
      onPress={() => openData('account', { id: account.id })}
    />
  );
}
