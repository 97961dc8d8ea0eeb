import { formatCount } from '@family-office/core/format/amounts';
import { formatInstant } from '@family-office/core/format/dates';
import type { ReactElement } from 'react';
import { Text } from '@/components/Kit/Text';
import { useOnline } from '@/lib/hooks/useOnline';
import { selectRefreshFailed, selectShownAsOf } from '@/store/cache/shown';
import { useAppSelector } from '@/store/hooks';
import { selectUnsentCount } from '@/store/outbox/slice';
import { Notice } from './Notice';

/** Says when the screen's data may be old, and when edits are held up. Draws nothing while all is well. */
export function OfflineBanner(): ReactElement | null {
  const online = useOnline();
  const refreshFailed = useAppSelector(selectRefreshFailed);
  const stale = !online || refreshFailed;
  const asOf = useAppSelector((state) => (stale ? selectShownAsOf(state) : undefined));
  const waiting = useAppSelector((state) => (stale || state.outbox.stalled ? selectUnsentCount(state) : 0));
  if (!stale && waiting === 0) return null;

  const cause = online ? "Can't refresh" : 'Offline';
  return (
    <Notice warning icon="cloud-offline-outline">
      {stale && (
        <Text variant="label" tone="primary" medium>
          {asOf ? `${cause} – as of ${formatInstant(asOf)}` : cause}
        </Text>
      )}
      {waiting > 0 && <Text variant="label">{`${formatCount(waiting, 'change')} waiting`}</Text>}
    </Notice>
  );
}
