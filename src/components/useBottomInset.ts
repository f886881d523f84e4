import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The space to leave for the home indicator; none above the tab bar, which leaves it itself. */
export const useBottomInset = (): number => {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined
    ? insets.bottom
    : 0;
};
