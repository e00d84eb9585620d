import { View } from 'react-native';

import { createFakeAnalytics } from '../../dev/analytics.fake';
import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeNotifications } from '../../dev/notifications.fake';
import { serializeDatabase } from '../../dev/serialize-database';
import { createFakeStorage } from '../../dev/storage.fake';
import { createFakeSystemSearch } from '../../dev/system-search.fake';

import { buildDatabase } from './build-database';
import { createFakeApplication, createFakeFiles, createFakePrinter } from './device-fakes';
import { UK_LOCALE } from './locales';

let idCount = 0;

/** Fakes for every service. `records` seed the storage; see `buildDatabase`. */
export function createTestServices({ isPro = false, locale = UK_LOCALE, ...records } = {}) {
  const billing = createFakeBilling();
  if (isPro) billing.activateSubscription();
  const entitlement = { ...billing.subscription, lastCheckedAt: null };
  const loggedErrors = [];
  const playedFeedback = [];

  return {
    analytics: createFakeAnalytics(),
    application: createFakeApplication(),
    billing,
    clock: { getCurrentTime: () => new Date(), yieldToEventLoop: async () => {} },
    createId: () => `id-${(idCount += 1)}`,
    files: createFakeFiles(),
    haptics: { playedFeedback, playFeedback: (feedback) => playedFeedback.push(feedback) },
    images: { encodeImage: async () => 'data:image/png;base64,AAAA' },
    locale,
    logger: {
      loggedErrors,
      logError: (operation, error) => loggedErrors.push({ operation, error }),
    },
    notifications: createFakeNotifications(),
    printer: createFakePrinter(),
    storage: createFakeStorage(serializeDatabase(buildDatabase({ entitlement, ...records }))),
    systemSearch: createFakeSystemSearch(),
    views: {
      DatePicker: ({ label, ...props }) => <View aria-label={label} {...props} />,
      HtmlView: ({ label, html }) => <View aria-label={label} html={html} />,
    },
  };
}
