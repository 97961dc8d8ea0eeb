import type { SyncProgress } from '@family-office/core/schemas/links';
import type { ReactElement } from 'react';
import { ProgressBar } from '@/components/Kit/ProgressBar';

const STEPS = {
  connecting: { label: 'Connecting to the provider', from: 0.05, to: 0.05 },
  fetching: { label: 'Fetching balances and transactions', from: 0.05, to: 0.6 },
  recording: { label: 'Checking for duplicates', from: 0.6, to: 0.75 },
  importing: { label: 'Adding accounts and holdings', from: 0.75, to: 1 },
};

export function SyncProgressBar({ progress }: { progress: SyncProgress | null }): ReactElement {
  return (
    <ProgressBar step={STEPS[progress?.step ?? 'connecting']} done={progress?.done} total={progress?.total} />
  );
}
