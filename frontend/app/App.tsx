import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components/ToastHost';
import { PreferencesProvider } from '../context/PreferencesProvider';
import { StoreContext } from '../context/StoreContext';
import type { Services } from '../services/Services';
import { getAppStore } from '../store/getAppStore';
import { startStore } from '../store/startStore';
import { AppContent } from './AppContent';

interface Props {
  services: Services;
  /** Called when the first screen is shown. */
  onReady?: () => void;
}

export function App({ services, onReady }: Props): ReactElement {
  const store = getAppStore(services);
  useEffect(() => startStore(store), [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreContext value={store}>
            <PreferencesProvider>
              <AppContent onReady={onReady} />
              <ToastHost />
            </PreferencesProvider>
          </StoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
