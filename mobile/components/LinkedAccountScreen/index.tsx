import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/Kit/Screen';
import { MissingLink } from '@/components/Linking/MissingLink';
import { SyncHistory } from '@/components/Linking/SyncHistory';
import { useLink } from '@/lib/hooks/useLink';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { BalanceCard } from './BalanceCard';
import { CorrectionCards } from './CorrectionCards';

export function LinkedAccountScreen(): ReactElement {
  const { linkId, id } = useLocalSearchParams<{ linkId: string; id: string }>();
  const query = useLink(linkId);
  const { canEdit } = usePortfolio();
  const account = query.link?.accounts.find((each) => each.id === id);
  if (!account) return <MissingLink {...query} />;
  return (
    <Screen title={account.name} subtitle={account.institution} backTo={`/links/${linkId}`}>
      <BalanceCard account={account} />
      {canEdit && account.state !== 'undecided' && <CorrectionCards account={account} />}
      <SyncHistory syncs={account.syncs} />
    </Screen>
  );
}
