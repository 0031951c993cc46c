import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { QuickAddSheet } from '../../components/quickAdd/QuickAddSheet';
import { AddBar } from '../../components/radar/AddBar';
import { RadarEmptyState } from '../../components/radar/RadarEmptyState';
import { RadarList } from '../../components/radar/RadarList';
import { TabScreen } from '../../components/TabScreen';
import { useFormat } from '../../hooks/useFormat';
import { useAppState } from '../../hooks/useStore';

/** The window width, at the default text size, from which any long date fits beside the header's buttons. */
const MIN_LONG_DATE_WIDTH = 390;

export function RadarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatWeekdayDate, today } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const hasReminders = useAppState(({ data }) => Object.keys(data.reminders).length > 0);
  const [isQuickAddVisible, setIsQuickAddVisible] = useState(false);

  return (
    <>
      <TabScreen
        testID="radar-screen"
        overline={width / fontScale >= MIN_LONG_DATE_WIDTH ? formatLongDate(today) : formatWeekdayDate(today)}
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
