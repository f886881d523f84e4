import { createContext, useContext, type ReactNode } from 'react';
import { palettes, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Providers nest, which is how a screen stays dark in a light app. */
export const ThemeProvider = ({ scheme, children }: ThemeProviderProps) => (
  <ThemeContext value={themes[scheme]}>{children}</ThemeContext>
);

export const useTheme = (): Theme => useContext(ThemeContext);
