import * as QuickActions from 'expo-quick-actions';

import type { Logger } from '@/services/logger';
import type { SystemSearch } from '@/services/system-search';

import { loadSystemSearchModule } from '../../modules/system-search';

import { createLauncherSearch } from './system-search/launcher-search';
import { createSpotlightSearch } from './system-search/spotlight-search';

/**
 * Call once per JavaScript runtime: the result takes the request that launched the app. Without
 * either native module, as in Expo Go, it has no effect and reports every capability as false.
 */
export function createSystemSearch(logger: Logger): SystemSearch {
  const nativeModule = loadSystemSearchModule();
  return nativeModule === null
    ? createLauncherSearch(QuickActions)
    : createSpotlightSearch(nativeModule, QuickActions, logger);
}
