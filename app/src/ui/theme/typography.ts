import type { TextStyle } from 'react-native';

/** PostScript names. Each file is its own family, so no style sets `fontWeight`. */
export const FONTS = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  serif: 'SourceSerif4-Medium',
} as const;

export const TEXT_STYLES = {
  /** The main amount of a screen. */
  display: { fontFamily: FONTS.serif, fontSize: 44, lineHeight: 52, letterSpacing: -0.6 },
  /** The main amount of a card. */
  displaySmall: { fontFamily: FONTS.serif, fontSize: 36, lineHeight: 42, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  /** The title of an empty state or a sheet. */
  titleSmall: { fontFamily: FONTS.serif, fontSize: 26, lineHeight: 32, letterSpacing: -0.2 },
  /** A number that someone reads aloud or copies. */
  identifier: { fontFamily: FONTS.semiBold, fontSize: 30, lineHeight: 36, letterSpacing: 1 },
  identifierSmall: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26 },
  sectionTitle: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
  headerTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Has no `lineHeight`, with which iOS draws the text of an input off-centre. */
export const INPUT_FONT = { fontFamily: FONTS.regular, fontSize: TEXT_STYLES.body.fontSize };

const MAX_SCALED_FONT_SIZE = 38;
const MIN_FONT_SCALE = 1.15;
const MAX_FONT_SCALE = 2;

/** Body text scales to 200%; text that is already large scales less, so that a word still fits on a line. */
export function getMaxFontScale(variant: TextVariant): number {
  const fittingScale = MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize;
  return Math.min(MAX_FONT_SCALE, Math.max(MIN_FONT_SCALE, fittingScale));
}
