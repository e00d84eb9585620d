import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { createStore } from '@/store/create-store';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
