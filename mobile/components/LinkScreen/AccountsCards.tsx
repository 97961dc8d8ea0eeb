import { formatDay } from '@family-office/core/format/dates';
import type { Link, LinkedAccount } from '@family-office/core/schemas/links';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountRow } from '@/components/Data/AmountRow';
import { Amount } from '@/components/Figures/Amount';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { accountTypeAppearance } from '@/lib/linking/accountTypes';
import { healthBadge } from '@/lib/linking/health';
import { palette } from '@/lib/theme';

function warningFor(account: LinkedAccount): string | undefined {
  if (account.state === 'undecided') return 'Not counted yet';
  if (account.state === 'left_out') return undefined;
  const { label, tone } = healthBadge(account);
  if (tone !== 'neutral') return label;
  return account.unexplainedRemainder === null ? undefined : 'Needs a look';
}

function AccountRow({ account }: { account: LinkedAccount }): ReactElement {
  const { id, linkId, name, state, balance, balanceDate, currency } = account;
  const { label, icon, color } = accountTypeAppearance[account.type];
  const warning = warningFor(account);
  return (
    <AmountRow
      icon={icon}
      color={state === 'included' ? color : palette.slate}
      title={name}
      subtitle={
        <>
          {state === 'left_out' ? 'Left out' : label}
          {warning && (
            <Text variant="caption" tone="warning">
              {` · ${warning}`}
            </Text>
          )}
        </>
      }
      caption={balanceDate && formatDay(balanceDate)}
      amount={
        balance !== null && (
          <Amount
            value={balance}
            currency={currency}
            form="whole"
            tone={state === 'included' ? 'primary' : 'secondary'}
          />
        )
      }
      chevron
      onPress={() => router.push({ pathname: '/links/account', params: { linkId, id } })}
    />
  );
}

export function AccountsCards({ link: { accounts } }: { link: Link }): ReactElement[] {
  return [...new Set(accounts.map(({ institution }) => institution))].map((name) => (
    <Card key={name} title={name}>
      {accounts
        .filter(({ institution }) => institution === name)
        .map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
    </Card>
  ));
}
