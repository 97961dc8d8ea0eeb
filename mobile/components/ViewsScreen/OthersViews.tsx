import type { View as SavedView } from '@family-office/core/schemas/views';
import { dimensionNoun } from '@family-office/core/views/labels';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Kit/Banner';
import { Button } from '@/components/Kit/Button';
import { IconButton } from '@/components/Kit/IconButton';
import { Row } from '@/components/Kit/Row';
import { SectionLabel } from '@/components/Kit/SectionLabel';
import { errorMessage } from '@/lib/api/errors';
import { widgetAppearance } from '@/lib/appearance';
import type { ViewCommands } from '@/lib/hooks/useViewCommands';
import { colors } from '@/lib/theme';
import { styles } from './style';

const BATCH = 20;

interface OthersViewsProps {
  views: SavedView[];
  error: unknown;
  onRetry: () => void;
  commands: ViewCommands;
}

export function OthersViews({ views, error, onRetry, commands }: OthersViewsProps): ReactElement | null {
  const [shown, setShown] = useState(BATCH);
  if (views.length === 0 && !error) return null;
  return (
    <View style={styles.others}>
      <SectionLabel>From other members</SectionLabel>
      {error ? (
        <Banner
          tone="loss"
          title="Couldn't load their views"
          message={errorMessage(error)}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      ) : null}
      {views.slice(0, shown).map((view) => {
        const { label, icon, color } = widgetAppearance[view.widgetType];
        const summary = [label, view.groupBy && `by ${dimensionNoun(view.groupBy)}`, view.ownerName]
          .filter(Boolean)
          .join(' · ');
        return (
          <View key={view.id} style={styles.card}>
            <Row
              title={view.name}
              subtitle={summary}
              icon={icon}
              color={color}
              accessibilityLabel={`${view.name}, ${summary}`}
              onPress={() => commands.open(view)}
              accessory={
                <IconButton
                  variant="plain"
                  icon="copy-outline"
                  color={colors.accentText}
                  label={`Copy ${view.name}`}
                  onPress={() => commands.copy(view)}
                />
              }
            />
          </View>
        );
      })}
      {views.length > shown && (
        <Button
          variant="text"
          label={`Show more (${views.length - shown} left)`}
          onPress={() => setShown(shown + BATCH)}
        />
      )}
    </View>
  );
}
