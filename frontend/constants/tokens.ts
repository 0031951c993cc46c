import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

/** Horizontal padding of every screen and sheet. */
export const GUTTER = SPACING.lg;

export const RADIUS = { sm: 8, md: 12, card: 16, hero: 24, pill: 999 } as const;

export const SIZES = { touchTarget: 48, mainAction: 56, iconTile: 44, row: 52, border: 1 } as const;

/** Milliseconds. */
export const DURATIONS = { fast: 150, normal: 200, slow: 250 } as const;

export const DISABLED_OPACITY = 0.45;

export const SHADOWS = {
  raised: '0 6px 16px rgba(0, 0, 0, 0.14)',
  subtle: '0 1px 4px rgba(0, 0, 0, 0.12)',
} as const;

/** Each weight is its own family, so styles never set `fontWeight`. */
export const FONTS = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
  heavy: 'Roboto_800ExtraBold',
} as const;

export type FontWeight = keyof typeof FONTS;

interface TypeStyle {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  /** Upper bound of the system font scale, for text that is already large or sits in a bar of fixed width. */
  maxScale?: number;
  letterSpacing?: number;
  isUppercase?: boolean;
}

export const TYPE_SCALE = {
  heroFigure: { size: 40, lineHeight: 46, weight: 'heavy', maxScale: 1.2, letterSpacing: -0.8 },
  tabTitle: { size: 32, lineHeight: 38, weight: 'heavy', maxScale: 1.2, letterSpacing: -0.5 },
  figure: { size: 28, lineHeight: 34, weight: 'heavy', maxScale: 1.3, letterSpacing: -0.3 },
  headline: { size: 24, lineHeight: 30, weight: 'heavy', maxScale: 1.5, letterSpacing: -0.2 },
  barTitle: { size: 20, lineHeight: 26, weight: 'heavy', maxScale: 1.5 },
  section: { size: 18, lineHeight: 24, weight: 'heavy', maxScale: 1.8 },
  button: { size: 17, lineHeight: 22, weight: 'bold', maxScale: 1.6 },
  rowTitle: { size: 16, lineHeight: 22, weight: 'bold' },
  body: { size: 16, lineHeight: 23, weight: 'regular' },
  label: { size: 14, lineHeight: 20, weight: 'bold' },
  secondary: { size: 14, lineHeight: 20, weight: 'regular' },
  caption: { size: 12, lineHeight: 16, weight: 'medium' },
  badge: { size: 12, lineHeight: 16, weight: 'bold' },
  overline: { size: 12, lineHeight: 16, weight: 'bold', letterSpacing: 0.4, isUppercase: true, maxScale: 1.6 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

interface TypeProps {
  style: TextStyle;
  maxFontSizeMultiplier: number | undefined;
}

/** Returns the props that set a `Text` or `TextInput` in `variant`. `weight` overrides the variant's. */
export function getTypeProps(variant: TextVariant, weight?: FontWeight): TypeProps {
  const typeStyle: TypeStyle = TYPE_SCALE[variant];
  return {
    maxFontSizeMultiplier: typeStyle.maxScale,
    style: {
      fontFamily: FONTS[weight ?? typeStyle.weight],
      fontSize: typeStyle.size,
      lineHeight: typeStyle.lineHeight,
      letterSpacing: typeStyle.letterSpacing ?? 0,
      textTransform: typeStyle.isUppercase ? 'uppercase' : 'none',
      fontVariant: ['tabular-nums'],
    },
  };
}
