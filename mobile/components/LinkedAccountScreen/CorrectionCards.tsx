import { ACCOUNT_TYPES } from '@family-office/core/schemas/accounts';
import { ASSET_CLASS_LABELS, ASSET_CLASSES, type AssetClass } from '@family-office/core/schemas/holdings';
import type { LinkedAccount } from '@family-office/core/schemas/links';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Choices } from '@/components/Fields/ChoiceField';
import { Card } from '@/components/Kit/Card';
import { useConfirm } from '@/components/Kit/Confirm';
import { Row } from '@/components/Kit/Row';
import { SwitchRow } from '@/components/Kit/SwitchRow';
import { useAccountCorrection } from '@/lib/hooks/useAccountCorrection';
import { useAmountText } from '@/lib/hooks/useAmountText';
import { accountTypeAppearance } from '@/lib/linking/accountTypes';
import { showToast } from '@/lib/toast';
import { AdvisorSheet } from './AdvisorSheet';
import { JoinSheet } from './JoinSheet';
import { styles } from './style';

const TYPE_CHOICES = ACCOUNT_TYPES.map((value) => ({ value, label: accountTypeAppearance[value].label }));
const CLASS_CHOICES = ASSET_CLASSES.map((value) => ({ value, label: ASSET_CLASS_LABELS[value] }));

function joinDetail({ joined, awaitingTakeover }: LinkedAccount): string {
  if (awaitingTakeover) return 'The value that you entered stands until the bank reports a later balance';
  return joined
    ? 'Its earlier history is the one that you entered'
    : 'Keeps that history, and counts nothing twice';
}

/** Each correction is saved at once, so that the balance above shows what it did. */
export function CorrectionCards({ account }: { account: LinkedAccount }): ReactElement {
  const { correct, saving, disabled } = useAccountCorrection(account.id);
  const [sheet, setSheet] = useState<'advisor' | 'join'>();
  const confirm = useConfirm();
  const amountText = useAmountText();
  const shown = { ...account, included: account.state === 'included', ...saving };
  const close = (): void => setSheet(undefined);

  async function include(included: boolean): Promise<void> {
    const question = {
      title: `Leave out ${account.name}?`,
      message: 'What was imported for it leaves Data and every figure. You can bring it back here.',
      confirmLabel: 'Leave out',
    };
    if (included || (await confirm(question))) await correct({ included });
  }

  // The question goes once it is answered, so this says where the answer went.
  async function classRemainder(remainderClass: AssetClass): Promise<void> {
    if (!(await correct({ remainderClass }))) return;
    const message = `Counted as ${ASSET_CLASS_LABELS[remainderClass].toLowerCase()}. To change that, edit its holding in Data.`;
    showToast({ message, tone: 'success' });
  }

  async function part(): Promise<void> {
    const question = {
      title: 'Make them two accounts again?',
      message: 'Both will count, so do this only if they are not the same account.',
      confirmLabel: 'Separate',
    };
    if (await confirm(question)) await correct({ joinAccountId: null });
  }

  return (
    <>
      {account.state === 'included' && (
        <Card style={styles.stack}>
          <Choices
            label="Type"
            options={TYPE_CHOICES}
            value={shown.type}
            disabled={disabled}
            onChange={(type) => correct({ type })}
          />
          {account.unexplainedRemainder !== null && (
            <Choices
              label="The rest of the balance is"
              hint={`${amountText(account.unexplainedRemainder, account.currency)} is in no position that the provider lists.`}
              options={CLASS_CHOICES}
              value={shown.remainderClass}
              disabled={disabled}
              onChange={classRemainder}
            />
          )}
          <View>
            <SwitchRow
              title="Reverse the balance"
              subtitle="When a debt shows as wealth, or the other way"
              value={shown.flipBalance}
              disabled={disabled}
              onValueChange={(flipBalance) => correct({ flipBalance })}
            />
            <SwitchRow
              title="Reverse the transactions"
              subtitle="When spending shows as income"
              value={shown.flipTransactions}
              disabled={disabled}
              onValueChange={(flipTransactions) => correct({ flipTransactions })}
            />
          </View>
        </Card>
      )}
      <Card>
        {account.state === 'included' && (
          <>
            <Row
              title="Advisor"
              subtitle={shown.advisor ?? 'None'}
              chevron
              disabled={disabled}
              onPress={() => setSheet('advisor')}
            />
            <Row
              title={account.joined ? 'Joined to your own account' : 'Join to an account kept by hand'}
              subtitle={joinDetail(account)}
              chevron
              disabled={disabled}
              onPress={account.joined ? part : () => setSheet('join')}
            />
          </>
        )}
        <SwitchRow
          title="Count this account"
          subtitle="Turn off to leave it out"
          value={shown.included}
          disabled={disabled}
          onValueChange={include}
        />
      </Card>
      <AdvisorSheet
        key={account.advisor}
        visible={sheet === 'advisor'}
        advisor={account.advisor}
        correct={correct}
        onClose={close}
      />
      {sheet === 'join' && <JoinSheet account={account} correct={correct} onClose={close} />}
    </>
  );
}
