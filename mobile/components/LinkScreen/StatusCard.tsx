import { formatCount } from '@family-office/core/format/amounts';
import { formatInstant } from '@family-office/core/format/dates';
import type { Link } from '@family-office/core/schemas/links';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Row } from '@/components/Kit/Row';
import { SyncProgressBar } from '@/components/Linking/SyncProgressBar';
import { useCanChangeLinks } from '@/lib/hooks/useLink';
import { startRelink, type LinkActions } from '@/lib/hooks/useLinkActions';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { alertFor, healthBadge, needsNewToken } from '@/lib/linking/health';
import { palette } from '@/lib/theme';
import { styles } from './style';

const TONE_COLORS = { neutral: palette.green, warning: palette.amber, loss: palette.pink };

function outlook({ nextSyncAt, requestsLeft }: Link): string {
  const next = nextSyncAt ? `Next sync ${formatInstant(nextSyncAt)}` : 'No sync is planned';
  return requestsLeft === null ? next : `${next} · ${formatCount(requestsLeft, 'request')} left today`;
}

export function StatusCard({ link, actions }: { link: Link; actions: LinkActions }): ReactElement {
  const { canEdit } = usePortfolio();
  const disabled = !useCanChangeLinks();
  const words = useMaskedWords();
  const { label, icon, tone } = healthBadge(link);
  const syncing = actions.syncing || link.progress !== null;

  function mainAction(): ReactElement {
    if (needsNewToken(link))
      return <Button label="Re-link" disabled={disabled} onPress={() => startRelink(link.id)} />;
    return (
      <Button icon="sync" label="Sync now" disabled={disabled} loading={syncing} onPress={actions.sync} />
    );
  }

  return (
    <>
      {link.problem && (
        <Banner title={alertFor(link)?.title ?? label} message={words.problem(link.problem)} />
      )}
      <Card style={styles.stack}>
        <Row icon={icon} color={TONE_COLORS[tone]} title={label} subtitle={outlook(link)} />
        {syncing && <SyncProgressBar progress={link.progress} />}
        {canEdit && mainAction()}
        {canEdit && link.problem?.code === 'relink_requested' && (
          <Button
            variant="text"
            label="Keep the current sign-in"
            disabled={disabled}
            onPress={actions.withdrawRelink}
          />
        )}
      </Card>
    </>
  );
}
