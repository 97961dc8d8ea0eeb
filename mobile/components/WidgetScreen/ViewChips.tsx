import type { View as SavedView } from '@family-office/core/schemas/views';
import type { WidgetType } from '@family-office/core/schemas/widgets';
import { router } from 'expo-router';
import { memo, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Chip } from '@/components/Kit/Chip';
import { ChipRow } from '@/components/Kit/ChipRow';
import { editorHref } from '@/lib/editorHref';
import { useFirstFrame } from '@/lib/hooks/useFirstFrame';
import { TOUCH_TARGET } from '@/lib/theme';
import { styles } from './style';

/** How much of the chip before the current one stays in sight. */
const LEAD_IN = 56;

interface ViewChipsProps {
  views: SavedView[];
  current: SavedView;
  onSelect: (viewId: string) => void;
}

export function ViewChips({ views, current, onSelect }: ViewChipsProps): ReactElement {
  const row = useRef<ScrollView>(null);
  const hasRevealed = useRef(false);
  const position = views.findIndex(({ id }) => id === current.id);
  const mostInSight = Math.ceil(useWindowDimensions().width / TOUCH_TARGET);
  const drawn = useFirstFrame() ? views.slice(0, position + mostInSight) : views;

  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // On the web a screen that another covers measures zero.
    if (layout.height === 0) return;
    row.current?.scrollTo({ x: layout.x - LEAD_IN, animated: hasRevealed.current });
    hasRevealed.current = true;
  }

  // A widget may have hundreds of views, so one marker is measured in place of every chip.
  const marker = <View key={`before ${current.id}`} onLayout={reveal} style={styles.marker} />;
  return (
    <ChipRow ref={row}>
      {drawn.flatMap(({ id, name }, index) => {
        const chip = (
          <ViewChip key={id} id={id} name={name} selected={index === position} onSelect={onSelect} />
        );
        return index === position ? [marker, chip] : chip;
      })}
      <NewViewChip widgetType={current.widgetType} />
    </ChipRow>
  );
}

interface ViewChipProps extends Pick<SavedView, 'id' | 'name'>, Pick<ViewChipsProps, 'onSelect'> {
  selected: boolean;
}

const ViewChip = memo(function ViewChip({ id, name, selected, onSelect }: ViewChipProps) {
  return <Chip label={name} selected={selected} onPress={() => onSelect(id)} />;
});

const NewViewChip = memo(function NewViewChip({ widgetType }: { widgetType: WidgetType }) {
  return (
    <Chip icon="add" label="New view" onPress={() => router.push(editorHref({ draft: { widgetType } }))} />
  );
});
