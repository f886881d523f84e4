export * from './colors';
export * from './createStyles';
export * from './metrics';
export * from './ThemeProvider';
export * from './typography';
export * from './useHasLargeText';
export * from './useIsShortScreen';
