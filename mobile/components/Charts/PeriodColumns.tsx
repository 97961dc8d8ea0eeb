import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Less than a page swipe needs, so a finger that slides along the chart keeps to the chart. */
const SLIDE_START = 6;
const SCROLL_START = 12;

interface PeriodColumnsProps {
  /** What a screen reader says of each period. */
  descriptions: string[];
  isDescribed: boolean;
  columnWidth: number;
  selected: number | undefined;
  onSelect: (index: number) => void;
}

/** Lies over a chart: a tap or a sliding finger selects the period under it. */
export function PeriodColumns(props: PeriodColumnsProps): ReactElement {
  const { descriptions, isDescribed, columnWidth, selected, onSelect } = props;
  const last = descriptions.length - 1;
  const slide = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SLIDE_START, SLIDE_START])
        .failOffsetY([-SCROLL_START, SCROLL_START])
        .onUpdate(({ x }) => onSelect(Math.min(Math.max(Math.floor(x / columnWidth), 0), last))),
    [columnWidth, last, onSelect],
  );

  return (
    <GestureDetector gesture={slide} touchAction="pan-y">
      <View
        role="radiogroup"
        accessibilityLabel="Chart"
        aria-hidden={!isDescribed}
        collapsable={false}
        style={styles.columns}
      >
        {descriptions.map((description, index) => (
          <Column
            key={index}
            index={index}
            description={description}
            isSelected={index === selected}
            onSelect={onSelect}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

interface ColumnProps extends Pick<PeriodColumnsProps, 'onSelect'> {
  index: number;
  description: string;
  isSelected: boolean;
}

const Column = memo(function Column({ index, description, isSelected, onSelect }: ColumnProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={description}
      onPress={() => onSelect(index)}
      style={styles.column}
    />
  );
});

const styles = StyleSheet.create({
  columns: { ...StyleSheet.absoluteFillObject, flexDirection: 'row' },
  column: { flex: 1 },
});
