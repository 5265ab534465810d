import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

const { regular, medium, semibold, bold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  headline: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  heading: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  bodyMedium: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Font scale limit for text inside a control whose width cannot grow, such as a tab. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;
