import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Brand } from '@/components/Session/Brand';
import { Entrance } from '@/components/Session/Entrance';
import { useLockScreen } from '@/lib/hooks/useLockScreen';
import { styles } from './style';

export function LockScreen(): ReactElement {
  const { triesLeft, unlock, signInInstead } = useLockScreen();
  const message =
    triesLeft === undefined
      ? 'Locked'
      : `Not recognised. ${triesLeft} more ${triesLeft === 1 ? 'try' : 'tries'} before you must sign in again.`;
  return (
    <Entrance>
      <Brand icon="lock-closed" message={message} />
      <View style={styles.actions}>
        <Button label="Unlock" icon="finger-print" onPress={unlock} />
        <Button label="Sign in with e-mail instead" variant="text" onPress={signInInstead} />
      </View>
    </Entrance>
  );
}
