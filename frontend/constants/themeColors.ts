import type { CategoryColor } from '../domain/records/category';
import { splitThemeId, type ThemeFamily, type ThemeId, type ThemeMode } from '../domain/records/settings';
import { CATEGORY_PALETTE, PALETTES, type Palette } from './palettes';

/** A palette with the roles that derive from it. */
export interface ThemeColors extends Palette {
  /** Gradient of the main action; its content is `onPrimary`. */
  actionStart: string;
  actionEnd: string;
  /** Translucent fill of a control on the hero gradient; its content is `onHero`. */
  heroOverlay: string;
  /** Translucent track of a progress bar on the hero gradient; its fill is `accent`. */
  heroTrack: string;
  /** Translucent decorative lines on the hero gradient. */
  heroLine: string;
  /** Toast background, text and action. */
  inverseSurface: string;
  inverseOnSurface: string;
  inversePrimary: string;
  inverseError: string;
  backdrop: string;
}

export type ColorRole = keyof ThemeColors;

export interface ColorPair {
  foreground: string;
  background: string;
}

export type Tone = 'neutral' | 'primary' | 'accent' | 'success' | 'error';

/** Text and fill of badges, banners and icon tiles. */
export const TONE_ROLES: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  accent: { foreground: 'onAccent', background: 'accent' },
  success: { foreground: 'success', background: 'successContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function getHeroOverlay(family: ThemeFamily): string {
  if (family === 'green') return applyOpacity('#FFFFFF', 0.1);
  // Lightening the pink gradient would take its white text below 4.5:1.
  if (family === 'pink') return applyOpacity('#000000', 0.18);
  return applyOpacity('#FFFFFF', 0.42);
}

function hasDarkHero(palette: Palette): boolean {
  return palette.onHero === '#FFFFFF';
}

function getActionGradient(palette: Palette, mode: ThemeMode): [string, string] {
  if (mode === 'dark') return [palette.primary, palette.primary];
  return hasDarkHero(palette) ? [palette.heroStart, palette.heroEnd] : [palette.primary, palette.onPrimaryContainer];
}

export function createThemeColors(themeId: ThemeId): ThemeColors {
  const palette = PALETTES[themeId];
  const { family, mode } = splitThemeId(themeId);
  const inversePalette = PALETTES[`${family}-${mode === 'dark' ? 'light' : 'dark'}`];
  const [actionStart, actionEnd] = getActionGradient(palette, mode);
  return {
    ...palette,
    actionStart,
    actionEnd,
    heroOverlay: getHeroOverlay(family),
    heroTrack: hasDarkHero(palette) ? applyOpacity('#000000', 0.25) : getHeroOverlay(family),
    heroLine: applyOpacity(palette.onHero, 0.14),
    inverseSurface: inversePalette.surfaceVariant,
    inverseOnSurface: inversePalette.onSurface,
    inversePrimary: inversePalette.primary,
    inverseError: inversePalette.error,
    backdrop: applyOpacity('#000000', mode === 'dark' ? 0.6 : 0.45),
  };
}

/** Returns a category's icon colour and the translucent tint of the tile behind it. */
export function getCategoryColors(color: CategoryColor, mode: ThemeMode): ColorPair {
  const foreground = CATEGORY_PALETTE[color][mode];
  return { foreground, background: applyOpacity(foreground, mode === 'dark' ? 0.15 : 0.11) };
}
