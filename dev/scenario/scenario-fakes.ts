import type { BillingService, SubscriptionStatus } from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { NotificationService } from '@/services/notifications';

import { createFakeBilling } from '../billing.fake';
import { createFakeNotifications } from '../notifications.fake';

import type { Plan } from './scenario';
import type { ScenarioStore } from './scenario-store';

const DAY_MS = 24 * 60 * 60 * 1000;

export function getSubscriptionStatus(plan: Plan, now: Date): SubscriptionStatus {
  if (plan === 'free') return { isPro: false, expiresAt: null };
  const isPro = plan === 'pro';
  const remainingDays = isPro ? 30 : -1;
  return { isPro, expiresAt: new Date(now.getTime() + remainingDays * DAY_MS).toISOString() };
}

/** The billing fake, driven by the scenario. A purchase changes the scenario's plan. */
export function createScenarioBilling(store: ScenarioStore, clock: Clock): BillingService {
  const billing = createFakeBilling();

  function applyScenario(): void {
    const { plan, billingOutcome } = store.getScenario();
    billing.outcome = billingOutcome;
    billing.subscription = getSubscriptionStatus(plan, clock.getCurrentTime());
  }
  applyScenario();
  store.subscribe(applyScenario);

  return {
    ...billing,
    async purchase() {
      await billing.purchase();
      await store.updateScenario({ plan: 'pro' });
      return billing.subscription;
    },
  };
}

/** The notification fake, driven by the scenario. The prompt changes the scenario's permission. */
export function createScenarioNotifications(store: ScenarioStore): NotificationService {
  const notifications = createFakeNotifications();

  function applyScenario(): void {
    notifications.permission = store.getScenario().notificationPermission;
    notifications.promptResponse = store.getScenario().notificationPromptResponse;
  }
  applyScenario();
  store.subscribe(applyScenario);

  return {
    ...notifications,
    async requestPermission() {
      const notificationPermission = await notifications.requestPermission();
      await store.updateScenario({ notificationPermission });
      return notificationPermission;
    },
  };
}
