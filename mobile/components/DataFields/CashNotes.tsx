import type { ReactElement } from 'react';
import { useEntrySetting } from '@/lib/hooks/useEntrySetting';
import { CountingNotes } from './CountingNotes';

interface CashNotesProps {
  accountId: string;
  /** Where the money is, when that is not the account's cash. */
  holdingId?: string | null;
  currency: string;
  kind: 'contribution' | 'withdrawal';
  date: string;
  onRedate: (date: string) => void;
}

/** How the paying or receiving side of an entry will count. */
export function CashNotes({
  accountId,
  holdingId = null,
  currency,
  kind,
  date,
  onRedate,
}: CashNotesProps): ReactElement {
  const setting = useEntrySetting({ accountId, holdingId, currency });
  return (
    <CountingNotes
      entry={{ kind, date, household: false, refund: false }}
      accountId={accountId}
      setting={setting}
      onRedate={onRedate}
    />
  );
}
