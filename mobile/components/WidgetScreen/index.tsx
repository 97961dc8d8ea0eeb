import type { View } from '@family-office/core/schemas/views';
import { WIDGET_LABELS } from '@family-office/core/views/labels';
import { router } from 'expo-router';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '@/components/Kit/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/Kit/States';
import { errorMessage } from '@/lib/api/errors';
import { goBack } from '@/lib/goBack';
import { useExploredReport } from '@/lib/hooks/useExploredReport';
import { useRefresh } from '@/lib/hooks/useRefresh';
import { useViewActions } from '@/lib/hooks/useViewActions';
import { useViewPager, type ViewPager } from '@/lib/hooks/useViewPager';
import { styles } from './style';
import { SwipeArea } from './SwipeArea';
import { ViewButtons } from './ViewButtons';
import { ViewChips } from './ViewChips';
import { ViewReport } from './ViewReport';

export const WidgetScreen = memo(function WidgetScreen() {
  const pager = useViewPager();
  const { remove } = useViewActions();
  // Keeps a deleted view on screen while the screen slides away.
  const [leaving, setLeaving] = useState<View>();
  const view = pager.view ?? leaving;

  function deleteAndLeave(doomed: View): void {
    setLeaving(doomed);
    remove(doomed);
    goBack();
  }

  if (view) return <OpenView {...pager} view={view} onDelete={deleteAndLeave} />;
  return (
    <Screen title="View">
      <NoView {...pager} />
    </Screen>
  );
});

function NoView({ error, isLoading, refetch }: ViewPager): ReactElement {
  if (error) return <ErrorState message={errorMessage(error)} onRetry={refetch} />;
  if (isLoading) return <LoadingState />;
  return (
    <EmptyState
      icon="albums-outline"
      title="This view no longer exists"
      action={{ label: 'Open Views', onPress: () => router.replace('/views') }}
    />
  );
}

interface OpenViewProps extends ViewPager {
  view: View;
  onDelete: (view: View) => void;
}

function OpenView({ view, isOwn, siblings, previous, next, show, onDelete }: OpenViewProps): ReactElement {
  const explored = useExploredReport(view);
  const refresh = useRefresh(explored.refetch);
  const [isSharing, setSharing] = useState(false);
  const endSharing = useCallback(() => setSharing(false), []);
  const page = useRef<ScrollView>(null);
  useEffect(() => page.current?.scrollTo({ y: 0, animated: false }), [view.id]);

  const position = siblings.findIndex(({ id }) => id === view.id);
  const subtitle = isOwn
    ? `View ${position + 1} of ${siblings.length}`
    : view.ownerName && `Made by ${view.ownerName}`;

  return (
    <Screen
      title={WIDGET_LABELS[view.widgetType]}
      subtitle={subtitle}
      actions={
        <ViewButtons
          view={view}
          isOwn={isOwn}
          explored={explored}
          onShare={() => setSharing(true)}
          onCopied={show}
          onDelete={onDelete}
        />
      }
      {...refresh}
    >
      {({ contentContainerStyle, ...scrollProps }) => (
        <ScrollView ref={page} {...scrollProps} contentContainerStyle={[contentContainerStyle, styles.page]}>
          <ViewChips views={isOwn ? siblings : [view]} current={view} onSelect={show} />
          <SwipeArea
            position={position}
            onPrevious={previous && (() => show(previous.id))}
            onNext={next && (() => show(next.id))}
          >
            <ViewReport isOwn={isOwn} explored={explored} isSharing={isSharing} onShared={endSharing} />
          </SwipeArea>
        </ScrollView>
      )}
    </Screen>
  );
}
