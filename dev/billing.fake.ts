import { BillingError, type BillingService, type SubscriptionStatus } from '@/services/billing';

export type BillingOutcome = 'succeed' | 'slow' | 'unreachable' | 'refuse' | 'unavailable';

interface FakeBilling extends BillingService {
  outcome: BillingOutcome;
  /** What the app store holds for this user. */
  subscription: SubscriptionStatus;
  purchaseCount: number;
  activateSubscription(): void;
  expireSubscription(): void;
}

const SLOW_RESPONSE_MS = 4_000;
const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

export function createFakeBilling(): FakeBilling {
  const billing: FakeBilling = {
    outcome: 'succeed',
    subscription: { isPro: false, expiresAt: null },
    purchaseCount: 0,
    activateSubscription: () => {
      const expiresAt = new Date(Date.now() + SUBSCRIPTION_PERIOD_MS).toISOString();
      billing.subscription = { isPro: true, expiresAt };
    },
    expireSubscription: () => {
      billing.subscription = { isPro: false, expiresAt: new Date().toISOString() };
    },
    getOffer: async () => {
      await simulateStoreRequest();
      return '£4.99 / month';
    },
    purchase: async () => {
      await simulateUserPrompt();
      billing.purchaseCount += 1;
      billing.activateSubscription();
      return billing.subscription;
    },
    restore: async () => {
      await simulateUserPrompt();
      return billing.subscription;
    },
    getEntitlement: async () => {
      await simulateNetwork();
      return billing.subscription;
    },
  };

  async function simulateNetwork(): Promise<void> {
    if (billing.outcome === 'unreachable') throw new BillingError('network');
    if (billing.outcome === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }

  async function simulateStoreRequest(): Promise<void> {
    if (billing.outcome === 'unavailable') throw new BillingError('unavailable');
    await simulateNetwork();
  }

  async function simulateUserPrompt(): Promise<void> {
    await simulateStoreRequest();
    if (billing.outcome === 'refuse') throw new BillingError('cancelled');
  }

  return billing;
}
