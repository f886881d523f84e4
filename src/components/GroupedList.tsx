import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { GroupedItem } from './RowGroup';

interface GroupedListProps<Item> extends Omit<
  FlashListProps<Item>,
  'data' | 'renderItem'
> {
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}

/** A virtualised list that looks like a `RowGroup`, for a `Screen` that is not scrollable. */
export const GroupedList = <Item,>({
  items,
  renderRow,
  ...listProps
}: GroupedListProps<Item>) => (
  <FlashList
    data={items}
    renderItem={({ item, index }) => (
      <GroupedItem isFirst={index === 0} isLast={index === items.length - 1}>
        {renderRow(item)}
      </GroupedItem>
    )}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={{ disabled: true }}
    contentContainerStyle={styles.content}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
