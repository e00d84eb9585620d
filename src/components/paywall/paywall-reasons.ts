import { router } from 'expo-router';

import { FREE_JOB_LIMIT } from '@/lib/entitlement/free-plan';
import type { LinkParam } from '@/lib/links/link-params';

/** What the paywall says, by what the user was trying to do. */
const PAYWALL_MESSAGES = {
  general: 'Price as many jobs as you like, and learn from every one.',
  jobLimit: `You’re using all ${FREE_JOB_LIMIT} free jobs. Go Pro, or delete one to free a slot.`,
  lockedJob: `The free plan edits your ${FREE_JOB_LIMIT} newest jobs. Pro unlocks them all.`,
  actuals: 'Pro compares each cost with your estimate.',
  insights: 'Pro shows your real profit, month by month.',
  reminders: 'Pro reminds you to follow up a quote.',
  csvExport: 'Pro exports every job to a spreadsheet.',
};

export type PaywallReason = keyof typeof PAYWALL_MESSAGES;

export function describePaywallReason(reason: PaywallReason, lockedJobCount: number): string {
  if (reason !== 'jobLimit' || lockedJobCount === 0) return PAYWALL_MESSAGES[reason];
  return `The free plan has room for ${FREE_JOB_LIMIT} jobs. Go Pro, or delete ${lockedJobCount + 1} to free a slot.`;
}

export function parsePaywallReason(param: LinkParam): PaywallReason {
  const reasons = Object.keys(PAYWALL_MESSAGES) as PaywallReason[];
  return reasons.find((reason) => reason === param) ?? 'general';
}

export function openPaywall(reason: PaywallReason): void {
  router.navigate(`/paywall?reason=${reason}`);
}
