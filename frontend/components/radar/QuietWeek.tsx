import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

/** Takes the place of Radar's groups when there are reminders but none falls within the week. */
export function QuietWeek(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      compact
      icon="calendar-check"
      satellites={['coffee', 'flower', 'weather-sunny']}
      title={t('radar.quietWeek.title')}
      message={t('radar.quietWeek.message')}
      secondaryAction={{
        label: t('radar.quietWeek.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
      }}
    />
  );
}
