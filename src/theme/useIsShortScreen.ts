import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 760;

/** Whether the screen, at the user's text size, is too short for a full layout. */
export const useIsShortScreen = (): boolean => {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_FULL_LAYOUT_HEIGHT * fontScale;
};
