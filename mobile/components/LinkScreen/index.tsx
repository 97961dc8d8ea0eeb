import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { Screen } from '@/components/Kit/Screen';
import { MissingLink } from '@/components/Linking/MissingLink';
import { SameAccountQuestion } from '@/components/Linking/SameAccountQuestion';
import { SandboxBadge } from '@/components/Linking/SandboxBadge';
import { SyncHistory } from '@/components/Linking/SyncHistory';
import { goBack } from '@/lib/goBack';
import { useCanChangeLinks, useLink } from '@/lib/hooks/useLink';
import { startRelink, useLinkActions } from '@/lib/hooks/useLinkActions';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { AccountsCards } from './AccountsCards';
import { ImportSummary } from './ImportSummary';
import { PayeeRulesCard } from './PayeeRulesCard';
import { ReviewCard } from './ReviewCard';
import { StatusCard } from './StatusCard';
import { UnlinkSheet } from './UnlinkSheet';

/** A link's standing page. With `review` it opens as the summary of what has just come in. */
export function LinkScreen(): ReactElement {
  const { linkId, review } = useLocalSearchParams<{ linkId: string; review?: string }>();
  const actions = useLinkActions(linkId);
  const query = useLink(linkId, actions.syncing);
  const { canEdit } = usePortfolio();
  const canChange = useCanChangeLinks();
  const [askingToUnlink, setAskingToUnlink] = useState(false);
  const { link } = query;
  if (!link) return <MissingLink {...query} />;

  const summarises = review && link.status === 'ok' && !link.progress;
  return (
    <Screen
      title={link.name}
      backTo="/data/accounts"
      actions={link.sandbox && <SandboxBadge />}
      footer={review && <Button label="Done" onPress={() => goBack('/data/accounts')} />}
    >
      {summarises ? <ImportSummary link={link} /> : <StatusCard link={link} actions={actions} />}
      {link.accounts
        .filter(({ state }) => state === 'undecided')
        .map((account) => (
          <SameAccountQuestion key={account.id} account={account} />
        ))}
      <AccountsCards link={link} />
      {link.notices.map((notice) => (
        <Banner key={notice} tone="info" title="Not imported" message={notice} />
      ))}
      <ReviewCard linkId={link.id} />
      <PayeeRulesCard />
      {!summarises && <SyncHistory syncs={link.syncs} />}
      {canEdit && !summarises && (
        <>
          <Button
            variant="secondary"
            icon="key-outline"
            label="Sign in again"
            disabled={!canChange}
            onPress={() => startRelink(link.id)}
          />
          <Button
            variant="secondary"
            icon="unlink-outline"
            label="Unlink"
            disabled={!canChange}
            loading={actions.unlinking}
            onPress={() => setAskingToUnlink(true)}
          />
        </>
      )}
      {askingToUnlink && (
        <UnlinkSheet link={link} onUnlink={actions.unlink} onClose={() => setAskingToUnlink(false)} />
      )}
    </Screen>
  );
}
