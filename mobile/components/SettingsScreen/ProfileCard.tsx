import { formatDay } from '@family-office/core/format/dates';
import type { Licence } from '@family-office/core/schemas/me';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Kit/Avatar';
import { Badge } from '@/components/Kit/Badge';
import { Card } from '@/components/Kit/Card';
import { Row } from '@/components/Kit/Row';
import { useMe } from '@/lib/hooks/useMe';
import { zoneLabel } from '@/lib/timeZones';
import { palette } from '@/lib/theme';

const LICENCE_LABELS: Record<Licence['status'], string> = {
  active: 'Active',
  suspended: 'Suspended',
  expired: 'Ended',
};

function licenceTerm({ status, expiresOn }: Licence): string {
  if (status === 'suspended') return 'Ask whoever runs the server';
  if (!expiresOn) return 'No end date';
  return `${status === 'active' ? 'Until' : 'On'} ${formatDay(expiresOn, 'long')}`;
}

export function ProfileCard(): ReactElement {
  const { displayName, email, timezone, hasPassword, licence } = useMe();
  const editProfile = (): void => router.push('/settings/profile');
  return (
    <Card>
      <Row
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={email}
        accessibilityLabel={`Name: ${displayName}`}
        chevron
        onPress={editProfile}
      />
      <Row
        icon="globe"
        color={palette.blue}
        title="Time zone"
        subtitle={zoneLabel(timezone)}
        chevron
        onPress={editProfile}
      />
      <Row
        icon="key"
        color={palette.orange}
        title={hasPassword ? 'Change password' : 'Set a password'}
        subtitle={hasPassword ? undefined : 'To sign in without a code'}
        chevron
        onPress={() => router.push('/settings/password')}
      />
      <Row
        icon="ribbon"
        color={palette.green}
        title="Licence"
        subtitle={licenceTerm(licence)}
        trailing={
          <Badge
            label={LICENCE_LABELS[licence.status]}
            tone={licence.status === 'active' ? 'gain' : 'loss'}
          />
        }
      />
    </Card>
  );
}
