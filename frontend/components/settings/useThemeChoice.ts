import { splitThemeId, type ThemeFamily, type ThemeMode } from '../../domain/records/settings';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useAppState, useStore } from '../../hooks/useStore';
import { updateSettings } from '../../store/settingsActions';

export type ModeChoice = ThemeMode | 'system';

interface ThemeChoice {
  storedFamily: ThemeFamily;
  /** The free fallback of `storedFamily` when that is a Premium family and there is no subscription. */
  displayedFamily: ThemeFamily;
  modeChoice: ModeChoice;
  selectFamily: (family: ThemeFamily) => void;
  selectMode: (choice: ModeChoice) => void;
}

export function useThemeChoice(): ThemeChoice {
  const store = useStore();
  const displayedFamily = splitThemeId(useAppTheme().themeId).family;
  const { themeId, followsSystemAppearance } = useAppState((state) => state.data.settings);
  const { family: storedFamily, mode: storedMode } = splitThemeId(themeId);

  function selectMode(choice: ModeChoice): void {
    if (choice === 'system') updateSettings(store, { followsSystemAppearance: true });
    else updateSettings(store, { followsSystemAppearance: false, themeId: `${storedFamily}-${choice}` });
  }

  return {
    storedFamily,
    displayedFamily,
    modeChoice: followsSystemAppearance ? 'system' : storedMode,
    selectFamily: (family) => updateSettings(store, { themeId: `${family}-${storedMode}` }),
    selectMode,
  };
}
