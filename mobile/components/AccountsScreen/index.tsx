import type { Account } from '@family-office/core/schemas/accounts';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { TabScreen } from '@/components/Data/ListScreen';
import { MissingRates } from '@/components/Data/MissingRates';
import { PagedList } from '@/components/Data/PagedList';
import { Button } from '@/components/Kit/Button';
import { LinkBanners } from '@/components/Linking/LinkBanners';
import { SyncBadge } from '@/components/Linking/SyncBadge';
import { useAccountValues } from '@/lib/hooks/useAccountValues';
import { useOnline } from '@/lib/hooks/useOnline';
import { usePortfolio } from '@/lib/hooks/usePortfolio';
import { useRecords } from '@/lib/hooks/useRecords';
import { inSections, sectionOf } from '@/lib/ledger/accountSections';
import { openData } from '@/lib/ledger/routes';
import type { Pending } from '@/store/outbox/overlay';
import { AccountRow } from './AccountRow';

const addAccount = (): void => openData('account');

export function AccountsScreen(): ReactElement {
  const { canEdit } = usePortfolio();
  const online = useOnline();
  const accounts = useRecords('accounts');
  const values = useAccountValues();
  const rows = inSections(accounts.rows);
  const renderRow = useCallback(
    (account: Pending<Account>) => <AccountRow account={account} values={values} />,
    [values],
  );

  return (
    <TabScreen title="Accounts" add={{ label: 'New account', onPress: addAccount }}>
      {(scrollProps) => (
        <PagedList
          scrollProps={scrollProps}
          list={{ ...accounts, rows }}
          searchLabel="Search accounts"
          header={
            <>
              <LinkBanners />
              <MissingRates warnings={values.missingRates} />
            </>
          }
          sectionOf={sectionOf}
          sectionAccessory={(first) => (
            <SyncBadge accounts={rows.filter((row) => sectionOf(row) === sectionOf(first))} />
          )}
          renderRow={renderRow}
          empty={{
            icon: 'business-outline',
            title: 'No accounts yet',
            message: 'Add one by hand, link a bank, or bring in your spreadsheets.',
            action: { label: 'Add an account', onPress: addAccount },
          }}
          footer={
            canEdit && (
              <>
                <Button
                  label="Link account"
                  icon="link"
                  variant={rows.length > 0 ? 'primary' : 'secondary'}
                  disabled={!online}
                  onPress={() => router.push('/links/new')}
                />
                {rows.length === 0 && (
                  <Button
                    label="Import a file"
                    icon="document-text-outline"
                    variant="secondary"
                    disabled={!online}
                    onPress={() => openData('files')}
                  />
                )}
              </>
            )
          }
        />
      )}
    </TabScreen>
  );
}
