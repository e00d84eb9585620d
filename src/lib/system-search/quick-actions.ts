/** The fixed entries of the app icon's long-press menu, in display order. */
export const QUICK_ACTIONS = [
  { name: 'newJob', title: 'New job', href: '/jobs/new' },
  { name: 'findClientJobs', title: 'Find a client’s jobs', href: '/clients' },
  { name: 'priceCalculator', title: 'Price calculator', href: '/price' },
] as const;

export type QuickActionName = (typeof QUICK_ACTIONS)[number]['name'];
