import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { colors, radius, spacing } from '@/lib/theme';
import { CardTitle } from './Card';
import { HEADER_HEIGHT } from './Header';
import { ROW_HEIGHT } from './Row';

export interface RowDrawing<Item> {
  /** While this and the item stay the same, a row is not drawn again. */
  renderRow: (item: Item) => ReactNode;
  /** Neighbouring rows of one section share a card, with this as its title. */
  sectionOf?: (item: Item) => string;
  sectionAccessory?: (first: Item) => ReactNode;
}

interface CardListProps<Item> extends RowDrawing<Item>, Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
  data: readonly Item[];
}

/** A long list that looks like cards of rows. It is virtualised by row, so each draws its own slice of a card. */
export function CardList<Item>({
  renderRow,
  sectionOf,
  sectionAccessory,
  ...list
}: CardListProps<Item>): ReactElement {
  const rowsInSight = Math.ceil((useWindowDimensions().height - 2 * HEADER_HEIGHT) / ROW_HEIGHT);

  function renderSlice({ item, index }: { item: Item; index: number }): ReactElement {
    const section = sectionOf?.(item);
    const differs = (neighbour?: Item): boolean => !neighbour || sectionOf?.(neighbour) !== section;
    const isFirst = differs(list.data[index - 1]);
    return (
      <Slice
        item={item}
        renderRow={renderRow}
        isFirst={isFirst}
        isLast={differs(list.data[index + 1])}
        title={isFirst ? section : undefined}
        accessory={isFirst && sectionAccessory?.(item)}
      />
    );
  }

  return (
    <FlatList
      initialNumToRender={rowsInSight}
      maxToRenderPerBatch={6}
      windowSize={5}
      {...list}
      renderItem={renderSlice}
    />
  );
}

interface SliceProps<Item> extends Pick<RowDrawing<Item>, 'renderRow'> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  title: string | undefined;
  accessory: ReactNode;
}

function PlainSlice<Item>({
  item,
  renderRow,
  isFirst,
  isLast,
  title,
  accessory,
}: SliceProps<Item>): ReactElement {
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {title !== undefined && <CardTitle title={title} accessory={accessory} style={styles.title} />}
      {renderRow(item)}
    </View>
  );
}

const Slice = memo(PlainSlice) as typeof PlainSlice;

const styles = StyleSheet.create({
  slice: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  title: { minHeight: 26 },
});
