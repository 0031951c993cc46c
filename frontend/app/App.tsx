import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components/ToastHost';
import { PreferencesProvider } from '../context/PreferencesProvider';
import { ServicesContext, StoreContext } from '../context/StoreContext';
import type { Services } from '../services/Services';
import type { AppStore } from '../store/AppStore';
import { startStore } from '../store/startStore';
import { AppContent } from './AppContent';

interface Props {
  services: Services;
  /** Built on `services`. The entry creates it, because the Android background task shares it. */
  store: AppStore;
  /** Called when the first screen is shown. */
  onReady?: () => void;
}

export function App({ services, store, onReady }: Props): ReactElement {
  useEffect(() => startStore(store), [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreContext value={store}>
              <PreferencesProvider>
                <AppContent onReady={onReady} />
                <ToastHost />
              </PreferencesProvider>
            </StoreContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
