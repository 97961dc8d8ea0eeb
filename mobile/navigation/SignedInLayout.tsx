import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { KitProvider } from '@/components/Kit/KitProvider';
import { LockScreen } from '@/components/LockScreen';
import { Cover } from '@/components/Session/Cover';
import { useAutoLock } from '@/lib/hooks/useAutoLock';
import { useAppSelector } from '@/store/hooks';
import { selectUserId } from '@/store/session/selectors';
import { SignedInStack } from './SignedInStack';

export function SignedInLayout(): ReactElement {
  return useAppSelector(selectUserId) ? <BehindLock /> : <Redirect href="/sign-in" />;
}

/** The lock takes the place of every screen, sheet and toast, so no data is mounted under it. */
function BehindLock(): ReactElement {
  const locked = useAppSelector((state) => state.lock.locked);
  const { covered } = useAutoLock();
  if (locked) return <LockScreen />;
  return (
    <>
      <KitProvider>
        <SignedInStack />
      </KitProvider>
      {covered && <Cover />}
    </>
  );
}
