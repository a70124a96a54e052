import type { TextStyle } from 'react-native';

/** Each weight is its own font file: `fontWeight` on a custom font fails in Android releases. */
export const FONT_FAMILIES = {
  medium: 'Archivo_500Medium',
  bold: 'Archivo_700Bold',
  extraBold: 'Archivo_800ExtraBold',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const MAX_FONT_SCALE = 2;

const { medium, bold, extraBold, mono } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: extraBold, fontSize: 32, lineHeight: 36, letterSpacing: -0.9 },
  title: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  rowTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  message: { fontFamily: medium, fontSize: 17, lineHeight: 27 },
  label: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  monoCaption: { fontFamily: mono, fontSize: 12, lineHeight: 18 },
  key: { fontFamily: mono, fontSize: 22, lineHeight: 34, letterSpacing: 0.8 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** As in both systems' own type ramps, text that is already large grows less. */
const LARGE_VARIANT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.5,
  heading: 1.7,
};

export function getMaxFontScale(variant: TextVariant): number {
  return LARGE_VARIANT_SCALES[variant] ?? MAX_FONT_SCALE;
}

/** Inputs set no line height, which misplaces the cursor on iOS, and draw their own focus border. */
export const INPUT_TEXT_STYLE = {
  fontFamily: medium,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const satisfies TextStyle;
