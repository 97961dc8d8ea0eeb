import { isClosed } from '@family-office/core/entry/closingDraft';
import { formatDay } from '@family-office/core/format/dates';
import type { Holding } from '@family-office/core/schemas/holdings';
import { useCallback, type ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { Text } from '@/components/Kit/Text';
import { assetClassAppearance } from '@/lib/appearance';
import { useRecords } from '@/lib/hooks/useRecords';
import { openData } from '@/lib/ledger/routes';
import type { Pending } from '@/store/outbox/overlay';
import { AmountRow } from './AmountRow';
import { PagedList, type ListFrame } from './PagedList';

function HoldingRow({
  holding,
  withAccount,
}: {
  holding: Pending<Holding>;
  withAccount: boolean;
}): ReactElement {
  const { label, icon, color } = assetClassAppearance[holding.assetClass];
  return (
    <AmountRow
      icon={icon}
      color={color}
      title={holding.name}
      subtitle={withAccount ? `${label} · ${holding.accountName}` : label}
      pending={holding.pending}
      onPress={() => openData('holding', { id: holding.id })}
      caption={holding.lastValuedOn ? formatDay(holding.lastValuedOn) : 'No value yet'}
      amount={
        isClosed(holding) ? (
          <Text tone="secondary">Closed</Text>
        ) : (
          <Amount medium form="whole" value={holding.latestValue} currency={holding.currency} />
        )
      }
    />
  );
}

export function HoldingList({
  scope = {},
  ...frame
}: ListFrame & { scope?: { accountId?: string; groupingId?: string } }): ReactElement {
  const withAccount = !scope.accountId;
  const renderRow = useCallback(
    (holding: Pending<Holding>) => <HoldingRow holding={holding} withAccount={withAccount} />,
    [withAccount],
  );
  return (
    <PagedList
      {...frame}
      list={useRecords('holdings', scope)}
      searchLabel="Search holdings"
      renderRow={renderRow}
      empty={{
        icon: 'pie-chart-outline',
        title: 'No holdings yet',
        message: 'A holding is anything with a value: cash, shares, a fund, a house or a loan.',
        action: {
          label: 'Add a holding',
          onPress: () => openData('holding', { accountId: scope.accountId }),
        },
      }}
    />
  );
}
