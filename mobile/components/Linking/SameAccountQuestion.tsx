import type { LinkedAccount } from '@family-office/core/schemas/links';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { useAccountCorrection } from '@/lib/hooks/useAccountCorrection';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { spacing } from '@/lib/theme';

export function SameAccountQuestion({ account }: { account: LinkedAccount }): ReactElement {
  const { correct, disabled } = useAccountCorrection(account.id);
  const { institution, balance, currency } = account;
  const amountText = useAmountText();
  return (
    <Card style={styles.stack}>
      <Text variant="heading" role="heading">
        Is {account.name} already here?
      </Text>
      <Text variant="caption">
        {balance !== null && `${institution} reports ${amountText(balance, currency)}. `}
        It stays out of your totals until you answer, so nothing is counted twice.
      </Text>
      {account.candidates.map(({ id, name, keptByHand, ...candidate }) => (
        <Button
          key={id}
          label={`Same as ${name} (${keptByHand ? 'kept by hand' : candidate.institution})`}
          disabled={disabled}
          onPress={() => correct({ sameAs: id })}
        />
      ))}
      <Button
        variant="secondary"
        label="It is a different account"
        disabled={disabled}
        onPress={() => correct({ sameAs: null })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
