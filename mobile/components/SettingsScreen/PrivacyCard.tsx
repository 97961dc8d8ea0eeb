import { LOCK_TIMEOUTS_MIN } from '@family-office/core/schemas/me';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Kit/Card';
import { Segments } from '@/components/Kit/Segments';
import { SwitchRow } from '@/components/Kit/SwitchRow';
import { Text } from '@/components/Kit/Text';
import { useBiometrics } from '@/lib/hooks/useBiometrics';
import { useMe } from '@/lib/hooks/useMe';
import { useUpdateMe } from '@/lib/hooks/useUpdateMe';
import { styles } from './style';

const TIMEOUTS = LOCK_TIMEOUTS_MIN.map((minutes) => ({ value: minutes, label: `${minutes} min` }));

export function PrivacyCard(): ReactElement {
  const { stealthDefault, lockTimeoutMin } = useMe();
  const updateMe = useUpdateMe();
  const { available, enabled, setEnabled } = useBiometrics();
  const locks = enabled && available === true;
  return (
    <Card title="Privacy">
      <SwitchRow
        title="Stealth by default"
        subtitle="Hide amounts at launch and in reports"
        value={stealthDefault}
        onValueChange={(value) => updateMe({ stealthDefault: value })}
      />
      <SwitchRow
        title="Biometric unlock"
        subtitle={available === false ? 'This device has no biometrics' : 'At launch and after time away'}
        value={locks}
        disabled={!available}
        onValueChange={setEnabled}
      />
      {locks && (
        <View style={styles.below}>
          <Text variant="overline">Auto-lock after</Text>
          <Segments
            label="Auto-lock after"
            options={TIMEOUTS}
            value={lockTimeoutMin}
            onChange={(value) => updateMe({ lockTimeoutMin: value })}
          />
        </View>
      )}
    </Card>
  );
}
