import { formatCount } from '@family-office/core/format/amounts';
import { formatDay } from '@family-office/core/format/dates';
import type { LinkedAccount } from '@family-office/core/schemas/links';
import type { ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { Badge } from '@/components/Kit/Badge';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { SameAccountQuestion } from '@/components/Linking/SameAccountQuestion';
import { reportFailure } from '@/lib/api/reportFailure';
import { goBack } from '@/lib/goBack';
import { useCanChangeLinks } from '@/lib/hooks/useLink';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { healthBadge } from '@/lib/linking/health';
import { useStopFollowingAccountMutation } from '@/store/endpoints/links';

function titleOf({ state, awaitingTakeover }: LinkedAccount): string {
  if (state !== 'included') return 'Not counted';
  return awaitingTakeover ? 'At the provider' : 'In net worth';
}

export function BalanceCard({ account }: { account: LinkedAccount }): ReactElement {
  const { state, balance, balanceDate, currency, problem, holdingCount, transactionCount } = account;
  const words = useMaskedWords();
  const canChange = useCanChangeLinks();
  const [stopFollowing, { isLoading }] = useStopFollowingAccountMutation();
  const badge = healthBadge(account);

  async function keepByHand(): Promise<void> {
    if (await reportFailure(stopFollowing(account.id))) goBack('/data/accounts');
  }

  return (
    <>
      {problem && <Banner title={badge.label} message={words.problem(problem)} />}
      {problem?.code === 'account_missing' && canChange && (
        <Button
          variant="secondary"
          label="Stop syncing it, and keep it by hand"
          loading={isLoading}
          onPress={keepByHand}
        />
      )}
      <Card title={titleOf(account)} accessory={<Badge {...badge} />}>
        <Amount
          variant="figure"
          value={balance}
          currency={currency}
          tone={state === 'included' ? 'primary' : 'secondary'}
        />
        <Text variant="caption">
          {balanceDate ? `Balance of ${formatDay(balanceDate, 'long')}` : 'No balance yet'}
        </Text>
        {state === 'included' && (
          <Text variant="caption">
            {formatCount(holdingCount, 'holding')} · {formatCount(transactionCount, 'transaction')}
          </Text>
        )}
      </Card>
      {account.awaitingTakeover && (
        <Banner
          tone="info"
          title="Your own value still counts"
          message="The provider’s balance takes over once it is dated after the last value that you entered."
        />
      )}
      {state === 'undecided' && <SameAccountQuestion account={account} />}
    </>
  );
}
