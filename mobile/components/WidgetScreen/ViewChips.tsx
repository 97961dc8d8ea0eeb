import type { View } from '@family-office/core/schemas/views';
import { router } from 'expo-router';
import { memo, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { Chip } from '@/components/Kit/Chip';
import { ChipRow } from '@/components/Kit/ChipRow';
import { editorHref } from '@/lib/editorHref';

/** How much of the chip before the current one stays in sight. */
const LEAD_IN = 56;

interface ViewChipsProps {
  views: View[];
  current: View;
  onSelect: (viewId: string) => void;
}

export function ViewChips({ views, current, onSelect }: ViewChipsProps): ReactElement {
  const row = useRef<ScrollView>(null);
  return (
    <ChipRow ref={row}>
      {views.map(({ id, name }) => (
        <ViewChip key={id} id={id} name={name} selected={id === current.id} onSelect={onSelect} row={row} />
      ))}
      <Chip
        icon="add"
        label="New view"
        onPress={() => router.push(editorHref({ draft: { widgetType: current.widgetType } }))}
      />
    </ChipRow>
  );
}

interface ViewChipProps extends Pick<View, 'id' | 'name'>, Pick<ViewChipsProps, 'onSelect'> {
  selected: boolean;
  row: RefObject<ScrollView | null>;
}

/** Scrolls itself into sight when selected. Memoised, since a widget may have hundreds of views. */
const ViewChip = memo(function ViewChip({ id, name, selected, onSelect, row }: ViewChipProps) {
  const left = useRef<number>(undefined);
  useEffect(() => {
    if (selected && left.current !== undefined) row.current?.scrollTo({ x: left.current - LEAD_IN });
  }, [row, selected]);

  return (
    <Chip
      label={name}
      selected={selected}
      onPress={() => onSelect(id)}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width === 0) return;
        left.current = layout.x;
        if (selected) row.current?.scrollTo({ x: layout.x - LEAD_IN, animated: false });
      }}
    />
  );
});
