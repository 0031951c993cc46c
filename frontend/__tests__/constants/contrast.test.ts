import { createThemeColors, getCategoryColors, TONE_ROLES, type ColorRole } from '../../constants/themeColors';
import { CATEGORY_COLORS } from '../../domain/records/category';
import { splitThemeId, THEME_IDS } from '../../domain/records/settings';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** The foreground, then the layers under it, top first. The last layer is opaque. */
type Stack = ColorRole[];

function combineRoles(foregrounds: ColorRole[], backgrounds: ColorRole[]): Stack[] {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const TONES = Object.values(TONE_ROLES);
const BANNER_TONES = TONES.filter((tone) => tone !== TONE_ROLES.accent);

const TEXT_STACKS: Stack[] = [
  ...combineRoles(
    ['onSurface', 'onSurfaceVariant', 'primary', 'error', 'success'],
    ['background', 'surface', 'surfaceVariant'],
  ),
  ...TONES.map(({ foreground, background }) => [foreground, background]),
  ...BANNER_TONES.flatMap(({ foreground, background }): Stack[] => [
    ['onSurface', background],
    [foreground, 'surface'],
  ]),
  ...combineRoles(['onPrimary'], ['primary', 'actionStart', 'actionEnd']),
  ...combineRoles(['onHero'], ['heroStart', 'heroEnd']),
  ['onHero', 'heroOverlay', 'heroStart'],
  ['onHero', 'heroOverlay', 'heroEnd'],
  ['surface', 'error'],
  ['onSurface', 'inversePrimary'],
  ...combineRoles(['inverseOnSurface', 'inversePrimary', 'inverseError'], ['inverseSurface']),
];

const GRAPHIC_STACKS: Stack[] = [
  ...combineRoles(['outline'], ['background', 'surface']),
  ...combineRoles(['surface'], ['primary', 'success']),
  ['primary', 'outlineVariant'],
  ['accent', 'heroTrack', 'heroStart'],
  ['accent', 'heroTrack', 'heroEnd'],
];

function parseColor(color: string) {
  const [red = 0, green = 0, blue = 0, alpha = 1] = color
    .match(/[0-9a-f]{2}/gi)!
    .map((pair) => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

function compositeLayers(layers: string[]) {
  return layers
    .map(parseColor)
    .reduceRight(
      (below, { channels, alpha }) => channels.map((channel, index) => channel * alpha + below[index]! * (1 - alpha)),
      [0, 0, 0],
    );
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(layers: string[]) {
  const luminances = [layers, layers.slice(1)].map((stack) => getLuminance(compositeLayers(stack)) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test('the contrast formula gives the reference values', () => {
  expect(getContrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(getContrast(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
  expect(getContrast(['#FFFFFF', '#00000089', '#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each(THEME_IDS)('%s', (themeId) => {
  const colors = createThemeColors(themeId);

  function listFailures(stacks: Stack[], minContrast: number) {
    return stacks
      .map((stack) => ({ pair: stack.join(' on '), contrast: getContrast(stack.map((role) => colors[role])) }))
      .filter(({ contrast }) => contrast < minContrast);
  }

  test('text holds 4.5:1', () => {
    expect(listFailures(TEXT_STACKS, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('outlines and marks hold 3:1', () => {
    expect(listFailures(GRAPHIC_STACKS, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });

  test('category icons hold 3:1 on every surface, with and without their tile', () => {
    const failingColors = CATEGORY_COLORS.filter((categoryColor) => {
      const { foreground, background } = getCategoryColors(categoryColor, splitThemeId(themeId).mode);
      return [colors.background, colors.surface, colors.surfaceVariant]
        .flatMap((surface) => [
          [foreground, surface],
          [foreground, background, surface],
        ])
        .some((layers) => getContrast(layers) < MIN_GRAPHIC_CONTRAST);
    });

    expect(failingColors).toEqual([]);
  });
});
