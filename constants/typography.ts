import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  code: 'Inconsolata_500Medium',
} as const;

/** The advance width of an Inconsolata character, as a fraction of the font size. */
export const CODE_CHARACTER_WIDTH_RATIO = 0.5;

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONT_FAMILIES.serif, fontSize: 34, lineHeight: 41 },
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  subheading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  code: { fontFamily: FONT_FAMILIES.code, fontSize: 14, lineHeight: 20 },
  codeCaption: { fontFamily: FONT_FAMILIES.code, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Caps the system font scale in bars and graphics, which must leave room for the content. */
export const COMPACT_MAX_FONT_SCALE = 1.35;
/** Caps the system font scale elsewhere, so that the longest word still fits a 320 pt screen. */
export const MAX_FONT_SCALE = 2;
