import { formatDay, formatPeriod } from '@family-office/core/format/dates';
import { isTrade } from '@family-office/core/ledger/transactionRules';
import type { Transaction } from '@family-office/core/schemas/transactions';
import type { ReactElement } from 'react';
import { Amount } from '@/components/Figures/Amount';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { useRecords } from '@/lib/hooks/useRecords';
import { openData } from '@/lib/ledger/routes';
import { kindAppearance, signedAmount } from '@/lib/ledger/transactionLook';
import type { Pending } from '@/store/outbox/overlay';
import { AmountRow } from './AmountRow';
import { PagedList, type ListFrame } from './PagedList';

export function TransactionRow({ transaction }: { transaction: Pending<Transaction> }): ReactElement {
  const { id, kind, note, category, holdingName, accountName, inferred, pending } = transaction;
  const { label, icon, color } = kindAppearance[kind];
  const { freeText } = useMaskedWords();
  const title = (note && freeText(note)) || holdingName || category || label;
  // A trade has no sign, so only its kind says which way it went.
  const what = isTrade(kind) ? label : (category ?? label);
  const details = [inferred ? `${label}, inferred` : what, accountName].filter((detail) => detail !== title);
  return (
    <AmountRow
      icon={icon}
      color={color}
      title={title}
      subtitle={details.join(' · ')}
      pending={pending}
      onPress={() => openData('transaction', { id })}
      caption={formatDay(transaction.date, 'withoutYear')}
      amount={
        <Amount
          medium
          tone="primary"
          signed={!isTrade(kind)}
          value={signedAmount(transaction)}
          currency={transaction.currency}
        />
      }
    />
  );
}

const renderRow = (transaction: Pending<Transaction>): ReactElement => (
  <TransactionRow transaction={transaction} />
);

export function TransactionList({
  scope = {},
  ...frame
}: ListFrame & { scope?: { accountId?: string; holdingId?: string } }): ReactElement {
  return (
    <PagedList
      {...frame}
      list={useRecords('transactions', scope)}
      searchLabel="Search transactions"
      sectionOf={({ date }) => formatPeriod(date, 'month')}
      renderRow={renderRow}
      empty={{
        icon: 'swap-vertical-outline',
        title: 'No transactions yet',
        message:
          'Record income, expenses, trades and money moved, so that returns show only what was earned.',
        action: { label: 'Add a transaction', onPress: () => openData('transaction', scope) },
      }}
    />
  );
}
