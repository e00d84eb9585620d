/** Route patterns, which contain no id and no query string. */
const SCREEN_NAMES = [
  '/',
  '/clients',
  '/clients/[id]',
  '/insights',
  '/jobs/new',
  '/jobs/[id]',
  '/jobs/[id]/actuals',
  '/jobs/[id]/edit',
  '/jobs/[id]/quote',
  '/paywall',
  '/price',
  '/search',
  '/settings',
  '/settings/backup',
  '/settings/business',
  '/settings/defaults',
  '/settings/saved-costs',
] as const;
export type ScreenName = (typeof SCREEN_NAMES)[number];

type NoProps = Record<string, never>;

/** The closed set of events. A property is a screen name or a count, never job data. */
export interface AnalyticsEvents {
  screenViewed: { screen: ScreenName };
  jobCreated: { jobsCount: number; costLineCount: number };
  jobDeleted: { jobsCount: number };
  jobStatusChanged: NoProps;
  quoteShared: NoProps;
  actualsRecorded: { costLineCount: number };
  reminderSet: NoProps;
  csvExported: { jobsCount: number };
  backupCreated: { jobsCount: number };
  backupRestored: { jobsCount: number };
  proPurchased: NoProps;
}

export type AnalyticsEventName = keyof AnalyticsEvents;

/** Returns undefined unless the router's `segments` form a known route pattern. */
export function findScreenName(segments: string[]): ScreenName | undefined {
  const pattern = `/${segments.filter((segment) => !segment.startsWith('(')).join('/')}`;
  return SCREEN_NAMES.find((name) => name === pattern);
}
