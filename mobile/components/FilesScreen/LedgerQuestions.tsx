import { formatCount } from '@family-office/core/format/amounts';
import type { ImportResult } from '@family-office/core/schemas/imports';
import { useState, type ReactElement } from 'react';
import { Choices } from '@/components/Fields/ChoiceField';
import { OptionList } from '@/components/Fields/OptionList';
import { Sheet } from '@/components/Kit/Sheet';
import { useRecord } from '@/lib/hooks/useRecord';
import { useRecords } from '@/lib/hooks/useRecords';
import type { ImportAnswers } from '@/store/imports/slice';
import type { Answering } from './FormatQuestions';

const WAYS_ACQUIRED = [
  { value: true, label: 'Already owned', hint: 'Each first value is an opening balance, not a gain.' },
  {
    value: false,
    label: 'Bought in their accounts',
    hint: 'Import the buys as transactions too. One with no buy by its first value counts as already owned.',
  },
];

type Questions = ImportResult['questions'];

export const allAnswered = ({ newHoldings, tradesWithoutCash }: Questions, answers: ImportAnswers): boolean =>
  (newHoldings === 0 || answers.alreadyOwned !== undefined) &&
  (tradesWithoutCash === 0 || answers.tradeMoney !== undefined);

type QuestionProps = Answering & { questions: Questions };

/** What the forms would ask of each row, asked once for all of them. */
export function LedgerQuestions(props: QuestionProps): ReactElement {
  const { questions, answers, answer } = props;
  return (
    <>
      {questions.newHoldings > 0 && (
        <Choices
          label="Already owned, or bought?"
          hint={`One answer for ${formatCount(questions.newHoldings, 'new holding')}.`}
          options={WAYS_ACQUIRED}
          value={answers.alreadyOwned}
          onChange={(alreadyOwned) => answer({ alreadyOwned })}
        />
      )}
      {questions.tradesWithoutCash > 0 && <TradeMoneyQuestion {...props} />}
    </>
  );
}

function TradeMoneyQuestion({ questions, answers: { tradeMoney }, answer }: QuestionProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const accounts = useRecords('accounts');
  const accountId = tradeMoney === 'same' || tradeMoney === 'outside' ? undefined : tradeMoney;
  const account = useRecord('accounts', accountId).record;

  function closeSheet(): void {
    setChoosing(false);
    accounts.setSearch('');
  }

  return (
    <>
      <Choices
        label="Where did the money come from or go?"
        hint={`One answer for ${formatCount(questions.tradesWithoutCash, 'trade')} in accounts with no cash holding.`}
        value={accountId ? 'account' : tradeMoney}
        onChange={(place) => (place === 'account' ? setChoosing(true) : answer({ tradeMoney: place }))}
        options={[
          {
            value: 'same',
            label: 'Within each account',
            hint: 'Nothing is added. Choose this if the file lists the money going in and out.',
          },
          {
            value: 'account',
            label: 'Another account',
            hint: `Each gets a transfer from or to ${account?.name ?? 'that account'}.`,
          },
          {
            value: 'outside',
            label: 'Outside this portfolio',
            hint: 'Each buy gets a contribution, and each sale a withdrawal.',
          },
        ]}
      />
      <Sheet visible={choosing} title="Which account?" scroll={false} onClose={closeSheet}>
        <OptionList
          remote={accounts}
          options={accounts.rows.map(({ id, name, institution }) => ({
            value: id,
            label: name,
            detail: institution,
          }))}
          isChosen={({ value }) => value === accountId}
          onChoose={({ value }) => {
            closeSheet();
            answer({ tradeMoney: value });
          }}
        />
      </Sheet>
    </>
  );
}
