// Android selects an asset font by file name and ignores fontWeight for it, so
// each weight is its own family and no style sets fontWeight.
export const FONT_FAMILIES = {
  regular: 'Literata-Regular',
  semibold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

// Android clips Literata's descenders when lineHeight is below 1.33 × fontSize.
export const TEXT_VARIANTS = {
  /** A single large figure, or the wordmark. */
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 38, lineHeight: 51 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 38 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 30 },
  subheading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;

/** For text in the header area, whose height reduces the scrollable area. */
export const MAX_HEADER_FONT_SCALE = 1.4;

/** For text inside a shape of fixed size, such as a ring or an avatar. */
export const MAX_FIXED_SHAPE_FONT_SCALE = 1.2;
