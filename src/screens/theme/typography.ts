import type { TextStyle } from 'react-native';

/** Android ignores fontWeight on a custom font, so each weight is a family: its PostScript name. */
export const FONTS = {
  regular: 'FiraSans-Regular',
  medium: 'FiraSans-Medium',
  semiBold: 'FiraSans-SemiBold',
  bold: 'FiraSans-Bold',
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  result: { fontFamily: FONTS.semiBold, fontSize: 27, lineHeight: 38 },
  value: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
  field: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const NO_BREAK_SPACE = '\u00A0';
/** Separates a coefficient from its formula. */
export const HAIR_SPACE = '\u200A';
