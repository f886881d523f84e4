import { createContext, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { spacing, useTheme } from '../theme';

/** Tells a `Screen`'s header that the content has scrolled under it. */
export const IsScrolledContext = createContext(false);

/** `scrollProps` give a scroll view a top border while its content is cut off there. */
export const useScrollState = () => {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollProps = {
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > spacing.sm),
    scrollEventThrottle: 16,
    style: {
      borderTopWidth: 1,
      borderTopColor: isScrolled ? colors.border : colors.background,
    },
  };
  return { isScrolled, scrollProps };
};
