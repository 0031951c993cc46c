import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { QuickAddSheet } from '../../components/quickAdd/QuickAddSheet';
import { AddBar } from '../../components/radar/AddBar';
import { RadarEmptyState } from '../../components/radar/RadarEmptyState';
import { RadarList } from '../../components/radar/RadarList';
import { TabScreen } from '../../components/TabScreen';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';

export function RadarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, today } = useFormat();
  const navigation = useNavigation();
  const hasReminders = useAppState(({ data }) => Object.keys(data.reminders).length > 0);
  const [isQuickAddVisible, setIsQuickAddVisible] = useState(false);

  return (
    <>
      <TabScreen
        testID="radar-screen"
        overline={formatLongDate(today)}
        title={t('app.tabs.radar')}
        actions={
          <>
            <IconButton
              variant="outlined"
              icon="magnify"
              label={t('common.actions.search')}
              onPress={() => navigation.navigate('Search')}
            />
            <IconButton
              variant="outlined"
              icon="history"
              label={t('radar.history')}
              onPress={() => navigation.navigate('History')}
            />
            <IconButton
              variant="outlined"
              icon="cog"
              label={t('radar.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
        scrollable={!hasReminders}
        footer={<AddBar onQuickAdd={() => setIsQuickAddVisible(true)} onCreate={() => navigation.navigate('Editor')} />}
      >
        {hasReminders ? <RadarList /> : <RadarEmptyState />}
      </TabScreen>
      <QuickAddSheet visible={isQuickAddVisible} onClose={() => setIsQuickAddVisible(false)} />
    </>
  );
}
