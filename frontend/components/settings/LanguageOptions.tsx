import type { ReactElement } from 'react';

import { LANGUAGES } from '../../domain/records/settings';
import { useAppState, useStore } from '../../hooks/useStore';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { updateSettings } from '../../store/settingsActions';
import { OptionRow } from '../OptionRow';
import { RowGroup } from '../RowGroup';

interface Props {
  onSaved?: () => void;
}

export function LanguageOptions({ onSaved }: Props): ReactElement {
  const store = useStore();
  const selectedLanguage = useAppState((state) => state.data.settings.language);
  return (
    <RowGroup>
      {LANGUAGES.map((language) => (
        <OptionRow
          key={language}
          label={LANGUAGE_NAMES[language]}
          selected={language === selectedLanguage}
          onPress={() => {
            if (updateSettings(store, { language })) onSaved?.();
          }}
        />
      ))}
    </RowGroup>
  );
}
