import type { DigestKind } from '@family-office/core/schemas/digests';
import type { Portfolio } from '@family-office/core/schemas/portfolios';
import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';
import { FieldFrame } from '@/components/Fields/FieldFrame';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { ErrorState, LoadingState } from '@/components/Kit/States';
import { SwitchRow } from '@/components/Kit/SwitchRow';
import { errorMessage } from '@/lib/api/errors';
import { DateTimeInput } from '@/lib/device/DateTimeInput';
import { useMe } from '@/lib/hooks/useMe';
import { useReportSettings } from '@/lib/hooks/useReportSettings';
import type { Permission } from '@/lib/notifications/types';
import { zoneLabel } from '@/lib/timeZones';
import { styles } from './style';

const REPORTS: { kind: DigestKind; title: string; covers: string }[] = [
  { kind: 'daily', title: 'Daily report', covers: 'Yesterday’s change and return' },
  { kind: 'weekly', title: 'Weekly report', covers: 'On Monday, for the week before' },
];

const OBSTACLES: Partial<Record<Permission, string>> = {
  denied: 'Enable in system settings',
  unavailable: 'This build of the app cannot show notifications',
};

export function ReportsCard({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { pref, error, refetch, permission, save, allowAndSave } = useReportSettings(portfolio.id);
  const { timezone } = useMe();
  const title = `Reports on ${portfolio.name}`;
  if (!pref) {
    return (
      <Card title={title}>
        {error ? <ErrorState message={errorMessage(error)} onRetry={refetch} /> : <LoadingState />}
      </Card>
    );
  }

  const obstacle = permission && OBSTACLES[permission];
  const whileOpen = Platform.OS === 'web' ? ' In a browser, reports show only while the app is open.' : '';
  return (
    <Card title={title}>
      {REPORTS.map(({ kind, title, covers }) => (
        <SwitchRow
          key={kind}
          title={title}
          subtitle={obstacle ?? covers}
          value={pref[kind]}
          disabled={obstacle !== undefined && !pref[kind]}
          onValueChange={(on) => (on ? allowAndSave : save)({ [kind]: on })}
        />
      ))}
      <View style={styles.below}>
        {permission === 'denied' && (
          <Button variant="secondary" label="Open system settings" onPress={() => Linking.openSettings()} />
        )}
        {permission === 'undetermined' && (pref.daily || pref.weekly) && (
          <Button variant="secondary" label="Allow reports on this device" onPress={() => allowAndSave({})} />
        )}
        <FieldFrame label="Report time" hint={`In your time zone, ${zoneLabel(timezone)}.${whileOpen}`}>
          <DateTimeInput
            mode="time"
            label="Report time"
            value={pref.sendAtLocal}
            onChange={(sendAtLocal) => sendAtLocal && save({ sendAtLocal })}
          />
        </FieldFrame>
      </View>
    </Card>
  );
}
