import { useRef, type ReactElement, type ReactNode } from 'react';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { useOnline } from '@/lib/hooks/useOnline';
import { useRecord } from '@/lib/hooks/useRecord';
import type { Collection, Records } from '@/store/endpoints/records';
import type { Pending } from '@/store/outbox/overlay';
import { EditorsOnly } from './EditorsOnly';

interface RecordGateProps<Name extends Collection> {
  collection: Name;
  id: string | undefined;
  title: string;
  /** Waits for the server's current copy and then holds it, so that nothing changes under the typing. */
  forForm?: boolean;
  children: (record: Pending<Records[Name]>) => ReactNode;
}

/** Shows a screen once its record is there, and otherwise says why it is not. */
export function RecordGate<Name extends Collection>({
  collection,
  id,
  title,
  forForm,
  children,
}: RecordGateProps<Name>): ReactElement {
  const { record, fetching, error, retry } = useRecord(collection, id);
  const online = useOnline();
  const held = useRef<typeof record>(undefined);
  if (forForm && !(fetching && online)) held.current ??= record;

  const shown = forForm ? held.current : record;
  if (shown) return <>{children(shown)}</>;
  return (
    <Screen title={title} backTo="/data/accounts">
      {fetching ? (
        <LoadingState />
      ) : error ? (
        <ErrorState message={error} onRetry={retry} />
      ) : (
        <EmptyState icon="trash-outline" title="This is no longer here" message="It may have been deleted." />
      )}
    </Screen>
  );
}

interface FormGateProps<Name extends Collection> extends Omit<RecordGateProps<Name>, 'forForm'> {
  /** The form for a new record, shown when there is no id. */
  blank?: ReactNode;
}

export function FormGate<Name extends Collection>({ blank, ...gate }: FormGateProps<Name>): ReactElement {
  return (
    <EditorsOnly title={gate.title}>
      {blank && !gate.id ? blank : <RecordGate {...gate} forForm />}
    </EditorsOnly>
  );
}
