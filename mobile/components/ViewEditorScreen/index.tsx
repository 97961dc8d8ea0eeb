import { copyName } from '@family-office/core/views/naming';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { errorMessage } from '@/lib/api/errors';
import { useView } from '@/lib/hooks/useViews';
import { readDraft } from '@/lib/views/draftParam';
import { ViewForm } from './ViewForm';

export function ViewEditorScreen(): ReactElement {
  const { viewId, draft } = useLocalSearchParams<{ viewId?: string; draft?: string }>();
  if (viewId) return <SavedViewEditor key={viewId} viewId={viewId} />;

  const start = readDraft(draft);
  if (start) return <ViewForm key={draft} start={start} />;
  return (
    <Notice>
      <EmptyState
        icon="link-outline"
        title="This link can't be read"
        message="The view that it describes is incomplete or damaged."
        action={{ label: 'Start a new view', onPress: () => router.replace('/views/edit') }}
      />
    </Notice>
  );
}

function SavedViewEditor({ viewId }: { viewId: string }): ReactElement {
  const found = useView(viewId);
  // The form keeps the view as it was opened, so a refresh cannot take away what is being typed.
  const [opened, setOpened] = useState(found);
  if (!opened.view && found.view) setOpened(found);

  const { view, isOwn } = opened;
  if (view && isOwn) return <ViewForm start={view} saved={view} />;
  if (view) return <ViewForm start={{ ...view, name: copyName(view.name), bookmarked: false }} />;
  if (found.isLoading)
    return (
      <Notice>
        <LoadingState />
      </Notice>
    );
  if (found.error)
    return (
      <Notice>
        <ErrorState message={errorMessage(found.error)} onRetry={found.refetch} />
      </Notice>
    );
  return (
    <Notice>
      <EmptyState
        icon="albums-outline"
        title="This view was deleted"
        action={{ label: 'See your views', onPress: () => router.dismissTo('/views') }}
      />
    </Notice>
  );
}

function Notice({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen title="Edit view" leading="close" backTo="/views">
      {children}
    </Screen>
  );
}
