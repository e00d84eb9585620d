import { act, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/app-providers';
import { selectDatabase } from '@/store/database/database-selectors';

import { createTestServices } from './create-test-services';
import { launchStore } from './create-test-store';
import { waitUntilIdle } from './user-actions';

/** Sunday 10 January 2027, mid-morning in the time zone of the test run. */
export const START_TIME = new Date(2027, 0, 10, 9, 41);

/** Renders the real routes on `services`, as a launch at `url` does. */
export async function launchApp(services, url = '/') {
  const view = renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitUntilIdle();

  return {
    services,
    getPathname: view.getPathname,
    /** Reads the storage afresh, so it shows only what was really written. */
    readDatabase: async () => {
      const { store } = await launchStore(services);
      return selectDatabase(store.getState());
    },
    /** Kills the app and launches it again on the same storage. */
    restart: (nextUrl = '/') => {
      view.unmount();
      return launchApp(services, nextUrl);
    },
    returnToForeground: async () => {
      act(() => services.application.setForeground(true));
      await waitUntilIdle();
    },
  };
}

/**
 * Launches the app with fakes. Takes the options of `createTestServices`, and `configure`, which
 * can change the fakes before the launch.
 */
export function renderApp({ url, now = START_TIME, configure, ...serviceOptions } = {}) {
  jest.useFakeTimers({ now });
  const services = createTestServices(serviceOptions);
  configure?.(services);
  return launchApp(services, url);
}
