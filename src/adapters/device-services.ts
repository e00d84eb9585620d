import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { createAnalytics } from './analytics';
import { createApplication } from './application';
import { unavailableBilling } from './billing';
import { systemClock } from './clock';
import { DatePicker } from './date-picker';
import { createExportCache } from './export-cache';
import { createFileService } from './files';
import { createHaptics } from './haptics';
import { HtmlView } from './html-view';
import { imageService } from './images';
import { getDeviceLocale } from './locale';
import { consoleLogger } from './logger';
import { createNotificationService } from './notifications';
import { createPrinter } from './printer';
import { createSystemSearch } from './system-search';

/** Call once, before the first render: it holds the splash screen and registers native handlers. */
export function createDeviceServices(): Services {
  const clock = systemClock;
  const logger = consoleLogger;
  const exportCache = createExportCache(clock, logger);

  return {
    analytics: createAnalytics({ endpoint: process.env.EXPO_PUBLIC_ANALYTICS_ENDPOINT, logger }),
    application: createApplication(logger),
    billing: unavailableBilling,
    clock,
    createId: randomUUID,
    files: createFileService(exportCache),
    haptics: createHaptics(logger),
    images: imageService,
    locale: getDeviceLocale(),
    logger,
    notifications: createNotificationService(clock),
    printer: createPrinter(exportCache),
    storage: AsyncStorage,
    systemSearch: createSystemSearch(logger),
    views: { DatePicker, HtmlView },
  };
}
