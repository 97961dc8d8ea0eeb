import { WIDGET_TYPES } from '@family-office/core/schemas/widgets';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Row } from '@/components/Kit/Row';
import { Screen } from '@/components/Kit/Screen';
import { LoadingState } from '@/components/Kit/States';
import { editorHref } from '@/lib/editorHref';
import { goBack } from '@/lib/goBack';
import { useFirstFrame } from '@/lib/hooks/useFirstFrame';
import { useGalleryScreen } from '@/lib/hooks/useGalleryScreen';
import { palette } from '@/lib/theme';
import { styles } from './style';
import { WidgetOffers } from './WidgetOffers';

const SHORTEST_CARD = 290;

export function GalleryScreen(): ReactElement {
  const { isLoading, offerOf } = useGalleryScreen();
  const cardsInSight = Math.ceil(useWindowDimensions().height / SHORTEST_CARD);
  const offered = useFirstFrame(String(isLoading)) ? WIDGET_TYPES.slice(0, cardsInSight) : WIDGET_TYPES;
  return (
    <Screen
      title="Add a widget"
      subtitle="Shown with your own figures"
      actions={<Button compact label="Done" onPress={() => goBack()} />}
    >
      {isLoading ? (
        <LoadingState />
      ) : (
        offered.map((widgetType) => (
          <WidgetOffers key={widgetType} widgetType={widgetType} offerOf={offerOf} />
        ))
      )}
      <Card style={styles.ownCard}>
        <Row
          icon="options"
          color={palette.slate}
          title="Build your own"
          subtitle="Any period, grouping, currency and filters"
          chevron
          onPress={() => router.push(editorHref({ draft: { bookmarked: true } }))}
        />
      </Card>
    </Screen>
  );
}
