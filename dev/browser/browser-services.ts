import Constants from 'expo-constants';

import { systemClock } from '@/adapters/clock';
import { consoleLogger } from '@/adapters/logger';
import type { Application } from '@/services/application';

import type { PlatformServices } from '../scenario/start-scenario';
import { createFakeSystemSearch } from '../system-search.fake';

import { BrowserDatePicker } from './date-picker';
import { BrowserHtmlView } from './html-view';
import { canvasImageService } from './images';
import { getBrowserLocale } from './locale';
import { openIndexedDbStorage } from './storage';

const browserApplication: Application = {
  version: Constants.expoConfig?.version ?? '',
  hideSplashScreen: () => {},
  reloadApp: async () => location.reload(),
  openSystemSettings: async () =>
    alert('On a phone, the system settings open here. Use the scenario controls instead.'),

  subscribeToForeground(listener) {
    const reportVisibility = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', reportVisibility);
    return () => document.removeEventListener('visibilitychange', reportVisibility);
  },
};

export async function createBrowserServices({
  files,
  printer,
}: Pick<PlatformServices, 'files' | 'printer'>): Promise<PlatformServices> {
  return {
    application: browserApplication,
    clock: systemClock,
    createId: createRandomId,
    files,
    haptics: { playFeedback: () => {} },
    images: canvasImageService,
    locale: getBrowserLocale(),
    logger: consoleLogger,
    printer,
    storage: await openIndexedDbStorage(),
    systemSearch: createFakeSystemSearch(),
    views: { DatePicker: BrowserDatePicker, HtmlView: BrowserHtmlView },
  };
}

/** crypto.randomUUID is undefined on an insecure origin, such as the server's LAN address. */
function createRandomId(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}
