import type { Account } from '@family-office/core/schemas/accounts';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AccountFormScreen } from '@/components/AccountFormScreen';
import { HoldingList } from '@/components/Data/HoldingList';
import { ListScreen } from '@/components/Data/ListScreen';
import { MissingRates } from '@/components/Data/MissingRates';
import { RecordActions } from '@/components/Data/RecordActions';
import { RecordGate } from '@/components/Data/RecordGate';
import { TransactionList } from '@/components/Data/TransactionList';
import { HeroAmount } from '@/components/Figures/HeroAmount';
import { Card } from '@/components/Kit/Card';
import { Segments } from '@/components/Kit/Segments';
import { Text } from '@/components/Kit/Text';
import { SyncBadge } from '@/components/Linking/SyncBadge';
import { useAccountValues } from '@/lib/hooks/useAccountValues';
import { useDeleteAccount } from '@/lib/hooks/useDeleteAccount';
import { openData, type DataParams } from '@/lib/ledger/routes';

const SECTIONS = [
  { value: 'holding', label: 'Holdings' },
  { value: 'transaction', label: 'Transactions' },
] as const;

export function AccountScreen(): ReactElement {
  const { id } = useLocalSearchParams<DataParams<'account'>>();
  if (!id) return <AccountFormScreen />;
  return (
    <RecordGate collection="accounts" id={id} title="Account">
      {(account) => <AccountPage account={account} />}
    </RecordGate>
  );
}

function AccountPage({ account }: { account: Account }): ReactElement {
  const { id: accountId, name, institution, currency, advisor, source } = account;
  const [section, setSection] = useState<'holding' | 'transaction'>('holding');
  const values = useAccountValues(accountId);
  const deleteAccount = useDeleteAccount(account);
  const List = section === 'holding' ? HoldingList : TransactionList;

  const header = (
    <>
      <Card title={`Value in ${values.currency}`} accessory={<SyncBadge accounts={[account]} />}>
        <HeroAmount value={values.byAccount.get(accountId)?.value ?? null} currency={values.currency} />
        <Text variant="caption">
          {[
            source === 'linked' ? 'Linked' : 'Entered by hand',
            `kept in ${currency}`,
            advisor && `advised by ${advisor}`,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Card>
      <MissingRates warnings={values.missingRates} />
      <Segments label="Show" options={SECTIONS} value={section} onChange={setSection} />
    </>
  );

  return (
    <ListScreen
      title={name}
      subtitle={institution}
      actions={
        <RecordActions
          noun="account"
          onEdit={() => openData('edit-account', { id: accountId })}
          onDelete={deleteAccount}
        />
      }
      add={{ label: `New ${section}`, onPress: () => openData(section, { accountId }) }}
    >
      {(scrollProps) => <List scrollProps={scrollProps} header={header} scope={{ accountId }} />}
    </ListScreen>
  );
}
