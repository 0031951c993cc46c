import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../i18n/describeOccurrence';
import { RowGroup } from '../RowGroup';
import { Section } from '../Section';
import { ValueRow } from '../ValueRow';
import { LanguageRow } from './LanguageRow';
import { useThemeChoice } from './useThemeChoice';

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayedFamily, modeChoice } = useThemeChoice();
  return (
    <Section title={t('settings.general')}>
      <RowGroup>
        <ValueRow
          icon="palette"
          label={t('settings.appearance.title')}
          value={joinDetails(
            t(`settings.appearance.families.${displayedFamily}`),
            t(`settings.appearance.modes.${modeChoice}`),
          )}
          onPress={() => navigation.navigate('Appearance')}
        />
        <LanguageRow />
      </RowGroup>
    </Section>
  );
}
