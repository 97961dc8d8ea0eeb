import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Row } from '@/components/Kit/Row';
import { Screen } from '@/components/Kit/Screen';
import { useOpenPortfolio } from '@/lib/hooks/usePortfolio';
import { useSignOut } from '@/lib/hooks/useSignOut';
import { palette } from '@/lib/theme';
import { PrivacyCard } from './PrivacyCard';
import { ProfileCard } from './ProfileCard';
import { ReportsCard } from './ReportsCard';

export function SettingsScreen(): ReactElement {
  const portfolio = useOpenPortfolio();
  const signOut = useSignOut();
  return (
    <Screen title="Settings" backTo={portfolio ? '/home' : '/portfolios'}>
      <ProfileCard />
      <PrivacyCard />
      {portfolio && (
        <>
          <ReportsCard key={portfolio.id} portfolio={portfolio} />
          <Card title={portfolio.name}>
            {portfolio.role === 'owner' && (
              <Row
                icon="people"
                color={palette.pink}
                title="Members and invites"
                chevron
                onPress={() => router.push('/settings/members')}
              />
            )}
            <Row
              icon="link"
              color={palette.blue}
              title="Linked institutions"
              chevron
              onPress={() => router.push('/links')}
            />
          </Card>
        </>
      )}
      <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
