import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Kit/Badge';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { healthBadge } from '@/lib/linking/health';
import { useGetLinksQuery } from '@/store/endpoints/links';

/** The state of the worst off among some accounts, if any is linked. It opens that account's link. */
export function SyncBadge({ accounts }: { accounts: readonly { id: string }[] }): ReactElement | null {
  const { currentData: links = [] } = useGetLinksQuery(usePortfolio().id);
  const linked = links
    .flatMap((link) => link.accounts)
    .filter(({ accountId }) => accounts.some(({ id }) => id === accountId));
  const worst =
    linked.find(({ status }) => status !== 'ok') ?? linked.find(({ stale }) => stale) ?? linked[0];
  if (!worst) return null;

  const badge = healthBadge(worst);
  return (
    <Badge
      {...badge}
      accessibilityLabel={`${badge.label}. Manage the link to ${worst.institution}`}
      onPress={() => router.push(`/links/${worst.linkId}`)}
    />
  );
}
