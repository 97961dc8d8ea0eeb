import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Avatar } from '@/components/Kit/Avatar';
import { Badge } from '@/components/Kit/Badge';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { IconButton } from '@/components/Kit/IconButton';
import { Row } from '@/components/Kit/Row';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { errorMessage } from '@/lib/api/errors';
import { useMe } from '@/lib/hooks/useMe';
import { useOnline } from '@/lib/hooks/useOnline';
import { useOpenPortfolio } from '@/lib/hooks/usePortfolio';
import { usePortfoliosScreen } from '@/lib/hooks/usePortfoliosScreen';
import { useSignOut } from '@/lib/hooks/useSignOut';
import { ROLE_LABELS } from '@/lib/roles';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { syncNow } from '@/store/sync';
import { InvitationCard } from './InvitationCard';
import { LicenceEnded } from './LicenceEnded';
import { NewPortfolioSheet } from './NewPortfolioSheet';

export function PortfoliosScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { email, displayName, licence } = useMe();
  const notice = useAppSelector((state) => state.session.notice);
  const hasOpenPortfolio = useOpenPortfolio() !== null;
  const signOut = useSignOut();
  const refresh = (): void => dispatch(syncNow());

  return (
    <Screen
      title="Portfolios"
      subtitle={email}
      leading={hasOpenPortfolio ? 'close' : <Avatar name={displayName} />}
      onRefresh={refresh}
      actions={
        <>
          <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
          <IconButton icon="log-out-outline" label="Sign out" onPress={signOut} />
        </>
      }
    >
      {notice && <Banner title={notice} />}
      {licence.status === 'active' ? (
        <Choices onRetry={refresh} />
      ) : (
        <LicenceEnded licence={licence} onCheck={refresh} />
      )}
    </Screen>
  );
}

function Choices({ onRetry }: { onRetry: () => void }): ReactElement {
  const picker = usePortfoliosScreen();
  const online = useOnline();
  const [creating, setCreating] = useState(false);
  const { portfolios, invitations, error } = picker;
  if (!portfolios)
    return error ? <ErrorState message={errorMessage(error)} onRetry={onRetry} /> : <LoadingState />;

  return (
    <>
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          disabled={!online || picker.answering}
          onAccept={() => picker.accept(invitation)}
          onDecline={() => picker.decline(invitation)}
        />
      ))}
      {portfolios.length === 0 ? (
        <EmptyState
          icon="briefcase-outline"
          title="Create your first portfolio"
          message="A portfolio holds one family's accounts. To look around first, try a made-up family."
        />
      ) : (
        <Card>
          {portfolios.map((portfolio) => (
            <Row
              key={portfolio.id}
              title={portfolio.name}
              subtitle={`${ROLE_LABELS[portfolio.role]} · ${portfolio.baseCurrency}`}
              leading={<Avatar name={portfolio.name} />}
              trailing={
                portfolios.length > 1 && portfolio.id === picker.lastUsedId && <Badge label="Last used" />
              }
              chevron
              onPress={() => picker.enter(portfolio)}
            />
          ))}
        </Card>
      )}
      <Button label="New portfolio" icon="add" disabled={!online} onPress={() => setCreating(true)} />
      <Button
        label="Try a sample family"
        variant="secondary"
        icon="sparkles-outline"
        disabled={!online}
        loading={picker.makingSample}
        onPress={picker.trySample}
      />
      <NewPortfolioSheet visible={creating} onClose={() => setCreating(false)} onCreated={picker.enter} />
    </>
  );
}
