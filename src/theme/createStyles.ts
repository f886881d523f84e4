import { StyleSheet } from 'react-native';
import { themes, useTheme, type Theme } from './ThemeProvider';

/** Builds a style sheet per colour scheme, and returns the hook that selects the current one. */
export const createStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<unknown>,
): (() => Styles) => {
  const sheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
};
