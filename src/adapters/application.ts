import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';

import type { Application } from '@/services/application';
import type { Logger } from '@/services/logger';

/** Holds the splash screen from this call until `hideSplashScreen`. */
export function createApplication(logger: Logger): Application {
  SplashScreen.preventAutoHideAsync().catch((error) => logger.logError('holdSplashScreen', error));

  return {
    version: Constants.expoConfig?.version ?? '',
    hideSplashScreen: () => SplashScreen.hide(),
    reloadApp: () => reloadAppAsync(),
    openSystemSettings: () => Linking.openSettings(),

    subscribeToForeground(listener) {
      // The iOS state "inactive" counts as background: it is the last event before the user can
      // kill the app from the app switcher.
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
