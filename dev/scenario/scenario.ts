import type { NotificationPermission } from '@/services/notifications';

import type { BillingOutcome } from '../billing.fake';
import type { SampleDataName } from '../sample-data/sample-data-sets';

export const SCENARIO_STORAGE_KEY = 'dev-scenario';

export type Plan = 'free' | 'pro' | 'expired';

/** The last two damage one stored job at the next launch, and then revert to `none`. */
export type StorageFault =
  'none' | 'writesFail' | 'readsFail' | 'slowRead' | 'corruptRecord' | 'newerVersionRecord';

export type FileFault = 'none' | 'pdfFails' | 'exportFails' | 'shareFails';

/** The simulated conditions under which the app runs. They survive a reload. */
export interface Scenario {
  plan: Plan;
  billingOutcome: BillingOutcome;
  /** This and `notificationPromptResponse` apply to the browser. A phone uses its own settings. */
  notificationPermission: NotificationPermission;
  notificationPromptResponse: 'granted' | 'denied';
  notificationFault: 'none' | 'schedulingFails';
  storageFault: StorageFault;
  fileFault: FileFault;
  /** Simulates the phone's text size in the browser, from the next launch. */
  textSize: 'normal' | 'large' | 'largest';
  /** Added to the system time. */
  clockOffsetMs: number;
  /** Replaces all stored data at the next launch, and then reverts to null. */
  sampleData: SampleDataName | null;
}

export const DEFAULT_SCENARIO: Scenario = {
  plan: 'free',
  billingOutcome: 'succeed',
  notificationPermission: 'undetermined',
  notificationPromptResponse: 'granted',
  notificationFault: 'none',
  storageFault: 'none',
  fileFault: 'none',
  textSize: 'normal',
  clockOffsetMs: 0,
  sampleData: null,
};
