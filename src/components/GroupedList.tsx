import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { ListCell } from './ListCell';
import { GroupedItem, SectionTitle } from './RowGroup';
import { useScrollState } from './scrollState';
import { useBottomInset } from './useBottomInset';

interface GroupedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'renderItem'
> {
  items: readonly Item[];
  /** Consecutive items with the same title form a group under it. */
  getSectionTitle?(item: Item): string;
  renderRow(item: Item): ReactElement;
}

/** A virtualised list that looks like `RowGroup`s, for a `Screen` that is not scrollable. */
export const GroupedList = <Item,>({
  items,
  getSectionTitle,
  renderRow,
  ...listProps
}: GroupedListProps<Item>) => {
  const { scrollProps } = useScrollState();
  const paddingBottom = useBottomInset() + spacing.lg;
  const renderItem = ({ item, index }: { item: Item; index: number }) => {
    const title = getSectionTitle?.(item);
    const isInSection = (neighbor: Item | undefined) =>
      neighbor !== undefined && getSectionTitle?.(neighbor) === title;
    const isFirst = !isInSection(items[index - 1]);
    return (
      <>
        {isFirst && title !== undefined && (
          <View style={styles.title}>
            <SectionTitle>{title}</SectionTitle>
          </View>
        )}
        <GroupedItem isFirst={isFirst} isLast={!isInSection(items[index + 1])}>
          {renderRow(item)}
        </GroupedItem>
      </>
    );
  };
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...scrollProps}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  title: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
