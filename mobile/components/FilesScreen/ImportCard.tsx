import { formatCount } from '@family-office/core/format/amounts';
import type { ImportResult } from '@family-office/core/schemas/imports';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Text } from '@/components/Kit/Text';
import { isTemporary, type ApiError } from '@/lib/api/errors';
import { useMaskedWords } from '@/lib/hooks/useMaskedWords';
import { useOnline } from '@/lib/hooks/useOnline';
import { useAppDispatch } from '@/store/hooks';
import { importClosed, type ImportJob } from '@/store/imports/slice';
import { answerQuestion, chooseFile, confirmImport, previewAgain } from '@/store/imports/steps';
import { BadRows } from './BadRows';
import { FormatQuestions, isQuestion } from './FormatQuestions';
import { ImportOutcome } from './ImportOutcome';
import { ImportProgressBar } from './ImportProgressBar';
import { allAnswered, LedgerQuestions } from './LedgerQuestions';
import { styles } from './style';

/** The chosen file, from its preview to its import. */
export function ImportCard({ job: { id, kind, file, step, answers } }: { job: ImportJob }): ReactElement {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const words = useMaskedWords();

  const action = (label: string, onPress: () => void, ready = true): ReactElement => (
    <Button label={label} disabled={!online || !ready} onPress={onPress} />
  );
  const close = (): void => void dispatch(importClosed(id));
  const choose = (): void => void dispatch(chooseFile(kind));
  const confirm = (): void => void dispatch(confirmImport());
  const cancel = <Button label="Cancel" variant="secondary" onPress={close} />;
  const formatQuestions = (error?: ApiError): ReactElement => (
    <FormatQuestions answers={answers} answer={(added) => dispatch(previewAgain(added))} error={error} />
  );

  function nextAfter(result: ImportResult): ReactNode {
    const { created, updated, problemCount, questions } = result;
    if (problemCount > 0) return <BadRows result={result} remedy={action('Choose the file again', choose)} />;
    if (created + updated === 0)
      return <Banner tone="info" title="Nothing new" message="Everything in this file is here already." />;
    return (
      <>
        <LedgerQuestions
          questions={questions}
          answers={answers}
          answer={(added) => dispatch(answerQuestion(added))}
        />
        {action(`Import ${formatCount(created + updated, 'row')}`, confirm, allAnswered(questions, answers))}
      </>
    );
  }

  function failure(error: ApiError, whileSaving: boolean): ReactNode {
    if (isQuestion(error)) return formatQuestions(error);
    if (!isTemporary(error)) {
      const cause = error.code === 'invalid_rows' ? words.fileProblem(error.message) : error.message;
      return (
        <>
          <Banner tone="loss" title="Nothing was imported" message={cause} />
          {action('Choose another file', choose)}
        </>
      );
    }
    const doubt = 'Either all of it was imported or none. Trying again finishes it, and adds nothing twice.';
    return (
      <>
        <Banner tone="loss" title={error.message} message={whileSaving && doubt} />
        {action('Try again', whileSaving ? confirm : () => dispatch(previewAgain()))}
      </>
    );
  }

  function content(): ReactNode {
    switch (step.name) {
      case 'previewing':
        return (
          <>
            <ImportProgressBar {...step} />
            {cancel}
          </>
        );
      case 'previewed':
        return (
          <>
            {formatQuestions()}
            <ImportOutcome result={step.result} />
            {nextAfter(step.result)}
            {cancel}
          </>
        );
      case 'saving':
        return (
          <>
            <ImportProgressBar {...step} />
            <Text variant="caption">You can leave this screen. The import carries on.</Text>
          </>
        );
      case 'imported':
        return (
          <>
            <Text variant="title" tone="gain" role="alert">
              Imported
            </Text>
            <ImportOutcome done result={step.result} />
            <Button label="Done" onPress={close} />
          </>
        );
      case 'failed':
        return (
          <>
            {failure(step.error, step.whileSaving)}
            {cancel}
          </>
        );
    }
  }

  return (
    <Card title={answers.symbol ? `${file.name}, as ${answers.symbol}` : file.name} style={styles.card}>
      {content()}
    </Card>
  );
}
