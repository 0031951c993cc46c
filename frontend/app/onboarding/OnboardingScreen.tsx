import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { LanguageStep } from './LanguageStep';
import { PermissionStep } from './PermissionStep';
import type { OnboardingParamList } from './routes';
import { ThemeStep } from './ThemeStep';

const Stack = createNativeStackNavigator<OnboardingParamList>();

/** Each step is a route, so that Android's back button and iOS's swipe return to the previous one. */
export function OnboardingScreen(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="LanguageStep" component={LanguageStep} />
      <Stack.Screen name="ThemeStep" component={ThemeStep} />
      <Stack.Screen name="PermissionStep" component={PermissionStep} />
    </Stack.Navigator>
  );
}
