import { formatDay } from '@family-office/core/format/dates';
import { isIncomeOrExpense } from '@family-office/core/ledger/transactionRules';
import type { Transaction } from '@family-office/core/schemas/transactions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/Data/Fact';
import { HeroAmount } from '@/components/Figures/HeroAmount';
import { Card } from '@/components/Kit/Card';
import { Screen } from '@/components/Kit/Screen';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { kindAppearance } from '@/lib/ledger/transactionLook';
import { OtherSides } from './OtherSides';

/** What a viewer sees in place of the form. */
export function TransactionDetails({ transaction }: { transaction: Transaction }): ReactElement {
  const { kind, date, amount, currency, household, note } = transaction;
  const { freeText } = useMaskedWords();
  return (
    <Screen title="Transaction" backTo="/data/transactions">
      <Card title={`${kindAppearance[kind].label} on ${formatDay(date, 'long')}`}>
        <HeroAmount value={amount} currency={currency} />
        <View>
          <Fact label="Account">{transaction.accountName}</Fact>
          <Fact label="Holding">{transaction.holdingName}</Fact>
          <Fact label="Counts as">{isIncomeOrExpense(kind) && (household ? 'Household' : 'Investment')}</Fact>
          <Fact label="Category">{transaction.category}</Fact>
          <Fact label="Grouping">{transaction.grouping}</Fact>
          <Fact label="Note">{note && freeText(note)}</Fact>
          <Fact label="Source">{transaction.source === 'linked' ? 'Linked' : 'Entered by hand'}</Fact>
        </View>
      </Card>
      <OtherSides transaction={transaction} />
    </Screen>
  );
}
