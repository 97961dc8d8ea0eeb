import { formatCount } from '@family-office/core/format/amounts';
import type { ImportResult } from '@family-office/core/schemas/imports';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { ProgressBar } from '@/components/Kit/ProgressBar';
import { Text } from '@/components/Kit/Text';
import { isTemporary, type ApiError } from '@/lib/api/errors';
import type { FileImport } from '@/lib/hooks/useImport';
import { useOnline } from '@/lib/hooks/useOnline';
import { FormatQuestions, isQuestion } from './FormatQuestions';
import { ImportOutcome } from './ImportOutcome';
import { allAnswered, LedgerQuestions } from './LedgerQuestions';
import { styles } from './style';

const STAGES = {
  sending: { label: 'Sending the file', from: 0.02, to: 0.15 },
  reading: { label: 'Reading its rows', from: 0.15, to: 0.35 },
  checking: { label: 'Checking each row', from: 0.35, to: 0.55 },
  saving: { label: 'Saving', from: 0.55, to: 1 },
};

const PREVIEW_STAGES = { ...STAGES, checking: { ...STAGES.checking, to: 1 } };

/** The chosen file, from its preview to its import. */
export function ImportCard({ name, flow }: { name: string; flow: FileImport }): ReactElement {
  const { step, progress, answers, answer, choose, confirm, cancel } = flow;
  const online = useOnline();

  function preview(result: ImportResult): ReactNode {
    const rows = result.created + result.updated;
    if (result.problemCount > 0)
      return <Button label="Choose the file again" disabled={!online} onPress={choose} />;
    if (rows === 0)
      return <Banner tone="info" title="Nothing new" message="Everything in this file is here already." />;
    return (
      <>
        <LedgerQuestions questions={result.questions} answers={answers} answer={answer} />
        <Button
          label={`Import ${formatCount(rows, 'row')}`}
          disabled={!online || !allAnswered(result.questions, answers)}
          onPress={confirm}
        />
      </>
    );
  }

  function failure(error: ApiError, whileSaving: boolean): ReactNode {
    if (isQuestion(error)) return null;
    if (!isTemporary(error)) {
      return (
        <>
          <Banner tone="loss" title="Nothing was imported" message={error.message} />
          <Button label="Choose another file" disabled={!online} onPress={choose} />
        </>
      );
    }
    const doubt = whileSaving
      ? 'Either all of it was imported or none. Trying again shows which, and adds nothing twice.'
      : undefined;
    return (
      <>
        <Banner tone="loss" title={error.message} message={doubt} />
        <Button label="Try again" disabled={!online} onPress={() => answer({})} />
      </>
    );
  }

  function content(): ReactNode {
    if (progress || !step) {
      const stages = progress?.dryRun ? PREVIEW_STAGES : STAGES;
      return (
        <ProgressBar
          step={stages[progress?.stage ?? 'sending']}
          done={progress?.done}
          total={progress?.total}
        />
      );
    }
    if (step.name === 'imported') {
      return (
        <>
          <Text variant="title" tone="gain" role="alert">
            Imported
          </Text>
          <ImportOutcome done result={step.result} />
          <Button label="Done" onPress={cancel} />
        </>
      );
    }
    return (
      <>
        <FormatQuestions
          answers={answers}
          answer={answer}
          error={step.name === 'failed' ? step.error : undefined}
        />
        {step.name !== 'failed' && <ImportOutcome result={step.result} />}
        {step.name === 'failed' ? failure(step.error, step.whileSaving) : preview(step.result)}
        <Button label="Cancel" variant="secondary" onPress={cancel} />
      </>
    );
  }

  return (
    <Card title={answers.symbol ? `${name}, as ${answers.symbol}` : name} style={styles.card}>
      {content()}
    </Card>
  );
}
