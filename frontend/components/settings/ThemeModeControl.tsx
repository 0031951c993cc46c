import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../SegmentedControl';
import { useThemeChoice, type ModeChoice } from './useThemeChoice';

const MODE_CHOICES: readonly ModeChoice[] = ['system', 'light', 'dark'];

export function ThemeModeControl(): ReactElement {
  const { t } = useTranslation();
  const { modeChoice, selectMode } = useThemeChoice();
  return (
    <SegmentedControl
      label={t('settings.appearance.mode')}
      options={MODE_CHOICES.map((value) => ({ value, label: t(`settings.appearance.modes.${value}`) }))}
      value={modeChoice}
      onChange={selectMode}
    />
  );
}
