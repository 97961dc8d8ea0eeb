import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/Kit/ProgressBar';
import type { ImportStep } from '@/store/imports/slice';

const SAVING = {
  sending: { label: 'Sending the file', from: 0.02, to: 0.15 },
  reading: { label: 'Reading its rows', from: 0.15, to: 0.35 },
  checking: { label: 'Checking each row', from: 0.35, to: 0.55 },
  saving: { label: 'Saving', from: 0.55, to: 1 },
};

const STAGES = { saving: SAVING, previewing: { ...SAVING, checking: { ...SAVING.checking, to: 1 } } };

export function ImportProgressBar({
  name,
  progress: { stage, done, total },
}: Extract<ImportStep, { progress: unknown }>): ReactElement {
  return <ProgressBar step={STAGES[name][stage]} done={done} total={total} />;
}
