const NIGHT = {
  background: '#080A14',
  card: '#131729',
  /** A surface on top of a card: inputs, tracks, icon wells. */
  raised: '#1C2138',
  line: '#262C47',
  text: '#F4F1E8',
  muted: '#9BA2BE',
  /** Accent for text, icons and strokes. */
  accent: '#F6C667',
  /** Accent for filled surfaces, which carry `onAccent` text. */
  accentFill: '#F6C667',
  onAccent: '#14172A',
  accentTint: '#2A2623',
  /** The Sun in glyphs, bars and charts on a themed surface. */
  sun: '#F6C667',
  positive: '#7FD8A8',
  positiveTint: '#132A26',
  danger: '#FF9C8F',
  dangerTint: '#321A22',
  scrim: 'rgba(2, 3, 8, 0.68)',
};

export type ThemeColors = typeof NIGHT;
export type ColorRole = keyof ThemeColors;

const DAYLIGHT: ThemeColors = {
  background: '#FAF6EC',
  card: '#FFFFFF',
  raised: '#F3EDDE',
  line: '#E3DCCB',
  text: '#14172A',
  muted: '#565C76',
  accent: '#8A5800',
  accentFill: '#F6C667',
  onAccent: '#14172A',
  accentTint: '#FCEFD0',
  sun: '#D9991C',
  positive: '#17663F',
  positiveTint: '#E0F2E6',
  danger: '#A8281A',
  dangerTint: '#FCE6E1',
  scrim: 'rgba(20, 23, 42, 0.45)',
};

export const THEMES = { night: NIGHT, daylight: DAYLIGHT };

export type ThemeName = keyof typeof THEMES;

/** Colours of the eclipse drawings, which are the same in both themes. */
export const SKY_COLORS = {
  sun: '#F6C667',
  sunCore: '#FFF3D1',
  moon: '#04050B',
  twilight: '#1B2048',
  ground: '#0B0D1A',
  horizonGlow: '#C9703F',
} as const;

/** Each weight is a separate family, so `fontWeight` must not be set. */
export const FONTS = {
  serif: 'Fraunces_500Medium',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONTS.serif, fontSize: 25, lineHeight: 32 },
  heading: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  figureLarge: { fontFamily: FONTS.semibold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  figure: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The font scale limit of large text, and of text in a row or cell that cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 12, card: 18, sheet: 26, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
