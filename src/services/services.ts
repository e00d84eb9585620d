import type { DeviceLocale } from '@/lib/locale/device-locale';

import type { Analytics } from './analytics';
import type { Application } from './application';
import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { FileService } from './files';
import type { Haptics } from './haptics';
import type { ImageService } from './images';
import type { Logger } from './logger';
import type { NativeViews } from './native-views';
import type { NotificationService } from './notifications';
import type { Printer } from './printer';
import type { KeyValueStorage } from './storage';
import type { SystemSearch } from './system-search';

/** Every dependency on the device or the network. An entry point builds one and injects it. */
export interface Services {
  analytics: Analytics;
  application: Application;
  billing: BillingService;
  clock: Clock;
  createId: () => string;
  files: FileService;
  haptics: Haptics;
  images: ImageService;
  locale: DeviceLocale;
  logger: Logger;
  notifications: NotificationService;
  printer: Printer;
  storage: KeyValueStorage;
  systemSearch: SystemSearch;
  views: NativeViews;
}
