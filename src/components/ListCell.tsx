import { useFlashListContext } from '@shopify/flash-list';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * A FlashList cell that drops a layout event which arrives after its row has left the list.
 * FlashList throws on one: https://github.com/Shopify/flash-list/issues/2291
 */
export const ListCell = ({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }) => {
  const listContext = useFlashListContext();
  const handleLayout = (event: LayoutChangeEvent) => {
    if (listContext?.getRef()?.getLayout(index) !== undefined) {
      onLayout?.(event);
    }
  };
  return <View {...viewProps} onLayout={handleLayout} />;
};
