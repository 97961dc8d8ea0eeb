import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Kit/Banner';
import { KitProvider } from '@/components/Kit/KitProvider';
import { Brand } from '@/components/Session/Brand';
import { Entrance } from '@/components/Session/Entrance';
import { useAppSelector } from '@/store/hooks';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactElement {
  const { profile, notice } = useAppSelector((state) => state.session);
  if (profile) return <Redirect href={profile.portfolio ? '/home' : '/portfolios'} />;
  return (
    <KitProvider>
      <Entrance>
        <Brand message="Your family's wealth, in one place" />
        {notice && <Banner tone="info" title={notice} />}
        <SignInForm />
      </Entrance>
    </KitProvider>
  );
}
