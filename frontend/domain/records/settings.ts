import { z } from 'zod';

import { instantSchema } from './fields';

export const LANGUAGES = ['fr', 'en', 'es'] as const;
export const SNOOZE_DURATIONS_MIN = [5, 10, 30, 60] as const;
export const THEME_FAMILIES = ['green', 'pink', 'blue', 'lavender', 'peach'] as const;
export const THEME_MODES = ['light', 'dark'] as const;

export type Language = (typeof LANGUAGES)[number];
export type ThemeFamily = (typeof THEME_FAMILIES)[number];
export type ThemeMode = (typeof THEME_MODES)[number];
export type ThemeId = `${ThemeFamily}-${ThemeMode}`;

export const THEME_IDS = THEME_FAMILIES.flatMap((family) => THEME_MODES.map((mode): ThemeId => `${family}-${mode}`));

export const settingsSchema = z.strictObject({
  themeId: z.enum(THEME_IDS),
  /** When true, the system decides between the light and dark theme of `themeId`'s family. */
  followsSystemAppearance: z.boolean(),
  language: z.enum(LANGUAGES),
  snoozeMin: z.literal(SNOOZE_DURATIONS_MIN),
  hasCompletedOnboarding: z.boolean(),
  /** Absent until the user answers. */
  showsHealthDetailsInAlerts: z.boolean().optional(),
  /** Absent until the user answers. */
  ageDeclared16: z.boolean().optional(),
  aiConsentLog: z.array(instantSchema),
});

export type Settings = z.infer<typeof settingsSchema>;

export function splitThemeId(themeId: ThemeId): { family: ThemeFamily; mode: ThemeMode } {
  const [family, mode] = themeId.split('-') as [ThemeFamily, ThemeMode];
  return { family, mode };
}
