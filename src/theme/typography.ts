import type { TextStyle } from 'react-native';

// Each weight is its own family: Android ignores `fontWeight` on bundled fonts.
export const fonts = {
  title: 'Barlow-Bold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  strong: 'Inter-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.title, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.title, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.title, fontSize: 22, lineHeight: 27 },
  subheading: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
