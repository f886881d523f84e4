import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True when the system font is so large that side-by-side layouts must stack. */
export const useHasLargeText = (): boolean =>
  useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
