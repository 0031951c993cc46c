import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactElement } from 'react';

import { useAppTheme } from '../../hooks/useAppTheme';
import { useAppState } from '../../hooks/useStore';
import { AI_SCREENS } from '../ai/routes';
import { AppEffects } from '../AppEffects';
import { CATEGORY_SCREENS } from '../categories/routes';
import { EDITOR_SCREENS } from '../editor/routes';
import { EXPENSE_SCREENS } from '../expenses/routes';
import { HISTORY_SCREENS } from '../history/routes';
import { IMPORT_SCREENS } from '../import/routes';
import { LIST_SCREENS } from '../lists/routes';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { PREMIUM_SCREENS } from '../premium/routes';
import { REMINDER_SCREENS } from '../reminders/routes';
import { SEARCH_SCREENS } from '../search/routes';
import { SETTINGS_SCREENS } from '../settings/routes';
import { navigationRef } from './navigationRef';
import type { AreaParamList, RootStackParamList } from './routes';
import type { ScreenDefinitions } from './ScreenDefinition';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const AREA_SCREENS: ScreenDefinitions<AreaParamList> = {
  ...AI_SCREENS,
  ...CATEGORY_SCREENS,
  ...EDITOR_SCREENS,
  ...EXPENSE_SCREENS,
  ...HISTORY_SCREENS,
  ...IMPORT_SCREENS,
  ...LIST_SCREENS,
  ...PREMIUM_SCREENS,
  ...REMINDER_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
};

interface Props {
  onReady?: () => void;
}

export function RootNavigator({ onReady }: Props): ReactElement {
  const { navigationTheme } = useAppTheme();
  const hasCompletedOnboarding = useAppState((state) => state.data.settings.hasCompletedOnboarding);
  const [isReady, setIsReady] = useState(false);

  function handleReady(): void {
    setIsReady(true);
    onReady?.();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={handleReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasCompletedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {Object.entries(AREA_SCREENS).map(([name, { component, options }]) => (
              <Stack.Screen
                key={name}
                name={name as keyof AreaParamList}
                component={component as ComponentType}
                options={options}
              />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
