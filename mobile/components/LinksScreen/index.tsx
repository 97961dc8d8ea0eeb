import { formatCount } from '@family-office/core/format/amounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Row } from '@/components/Kit/Row';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { LinkBanners } from '@/components/Linking/LinkBanners';
import { errorMessage } from '@/lib/api/errors';
import { useCanChangeLinks } from '@/lib/hooks/useLink';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { healthBadge } from '@/lib/linking/health';
import { useGetLinksQuery } from '@/store/endpoints/links';

/** Every link, also one with no account under Data to lead to it. */
export function LinksScreen(): ReactElement {
  const { id, canEdit } = usePortfolio();
  const { currentData: links, error, refetch } = useGetLinksQuery(id);
  const canChange = useCanChangeLinks();

  function content(): ReactElement {
    if (!links)
      return error ? <ErrorState message={errorMessage(error)} onRetry={refetch} /> : <LoadingState />;
    if (links.length === 0) {
      return (
        <EmptyState
          icon="link-outline"
          title="Nothing is linked yet"
          message="A linked bank or broker brings in its balances and transactions every day."
        />
      );
    }
    return (
      <Card>
        {links.map((link) => (
          <Row
            key={link.id}
            icon="business"
            title={link.name}
            subtitle={`${formatCount(link.accounts.length, 'account')} · ${healthBadge(link).label}`}
            chevron
            onPress={() => router.push(`/links/${link.id}`)}
          />
        ))}
      </Card>
    );
  }

  return (
    <Screen title="Linked institutions" backTo="/settings">
      <LinkBanners />
      {content()}
      {canEdit && (
        <Button
          icon="link"
          label="Link account"
          disabled={!canChange}
          onPress={() => router.push('/links/new')}
        />
      )}
    </Screen>
  );
}
