import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';

/** Replaces Radar's groups when there are reminders but none falls within the week. */
export function EmptyWeek(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      compact
      icon="calendar-check"
      ringIcons={['coffee', 'flower', 'weather-sunny', 'book-open-variant']}
      title={t('radar.emptyWeek.title')}
      message={t('radar.emptyWeek.message')}
      secondaryAction={{
        label: t('radar.emptyWeek.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Calendar' }),
      }}
    />
  );
}
