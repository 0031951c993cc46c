import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useStore';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { BottomSheet } from '../BottomSheet';
import { ValueRow } from '../ValueRow';
import { LanguageOptions } from './LanguageOptions';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useAppState((state) => state.data.settings.language);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ValueRow
        icon="translate"
        label={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title={t('settings.language')} onClose={closeSheet}>
        <LanguageOptions onSaved={closeSheet} />
      </BottomSheet>
    </>
  );
}
