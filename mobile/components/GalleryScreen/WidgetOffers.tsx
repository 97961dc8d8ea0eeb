import type { ViewDraft } from '@family-office/core/schemas/views';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import { READY_MADE } from '@family-office/core/views/readyMade';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Kit/Button';
import { Card } from '@/components/Kit/Card';
import { Chip } from '@/components/Kit/Chip';
import { ChipRow } from '@/components/Kit/ChipRow';
import { Row } from '@/components/Kit/Row';
import { ReportPreview } from '@/components/Widget/ReportPreview';
import { widgetAppearance } from '@/lib/appearance';
import type { Offer } from '@/lib/hooks/useGalleryScreen';
import { useReport } from '@/lib/hooks/useReport';
import { styles } from './style';

interface WidgetOffersProps {
  widgetType: WidgetType;
  offerOf: (widgetType: WidgetType, draft: ViewDraft) => Offer;
}

/** One widget's ready-made views, previewed one at a time. */
export function WidgetOffers({ widgetType, offerOf }: WidgetOffersProps): ReactElement {
  const { purpose, views } = READY_MADE[widgetType];
  const { label, icon, color } = widgetAppearance[widgetType];
  const [chosen, setChosen] = useState(views[0]);
  const { settings, isOnHome, toggle } = offerOf(widgetType, chosen.draft);
  const preview = useReport(settings);

  return (
    <Card testID={`offers-${widgetType}`} style={styles.offers}>
      <Row
        icon={icon}
        color={color}
        title={label}
        subtitle={purpose}
        accessory={
          <Button
            compact
            variant={isOnHome ? 'secondary' : 'primary'}
            icon={isOnHome ? 'checkmark' : 'add'}
            label={isOnHome ? 'Added' : 'Add'}
            accessibilityLabel={isOnHome ? `Remove ${settings.name} from Home` : `Add ${settings.name}`}
            onPress={toggle}
          />
        }
      />
      <ChipRow>
        {views.map((view) => (
          <Chip
            key={view.label}
            label={view.label}
            selected={view === chosen}
            onPress={() => setChosen(view)}
          />
        ))}
      </ChipRow>
      <View>
        <ReportPreview {...preview} brief={false} />
      </View>
    </Card>
  );
}
