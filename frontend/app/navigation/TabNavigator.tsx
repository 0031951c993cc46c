import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { TabBar } from '../../components/TabBar';
import type { IconName } from '../../constants/icons';
import { CategoriesScreen } from '../categories/CategoriesScreen';
import { PremiumHubScreen } from '../premium/PremiumHubScreen';
import { RadarScreen } from '../radar/RadarScreen';
import type { TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon name={icon} size={size} tint={color} /> };
}

/** Keeps react-native-calendars, which evaluates all of lodash, off the start-up path. */
function loadCalendarScreen(): ComponentType {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('../calendar/CalendarScreen') as typeof import('../calendar/CalendarScreen')).CalendarScreen;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  return (
    // A frozen tab does not recompute its lists when a tap in another tab changes the data.
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Tabs.Screen name="Radar" component={RadarScreen} options={createTabOptions(t('app.tabs.radar'), 'radar')} />
      <Tabs.Screen
        name="Calendar"
        getComponent={loadCalendarScreen}
        options={createTabOptions(t('app.tabs.calendar'), 'calendar-month')}
      />
      <Tabs.Screen
        name="Categories"
        component={CategoriesScreen}
        options={createTabOptions(t('app.tabs.categories'), 'shape')}
      />
      <Tabs.Screen
        name="Premium"
        component={PremiumHubScreen}
        options={createTabOptions(t('app.tabs.premium'), 'seal-variant')}
      />
    </Tabs.Navigator>
  );
}
