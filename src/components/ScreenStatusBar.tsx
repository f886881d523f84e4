import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { useTheme } from '../theme';

/** Hidden screens stay mounted, so only the focused one may set the status bar's style. */
export const ScreenStatusBar = () => {
  const { scheme } = useTheme();
  return useIsFocused() ? (
    <StatusBar
      barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  ) : null;
};
