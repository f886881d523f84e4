import type { ReactNode } from 'react';
import { ThemeProvider } from '../theme';

/** The `layout` of a route that is dark whatever the appearance setting. */
export const renderDarkLayout = ({ children }: { children: ReactNode }) => (
  <ThemeProvider scheme="dark">{children}</ThemeProvider>
);
