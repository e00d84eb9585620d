import { createTestStore, launchStore } from '../../../tests/support/create-test-store';
import { setStoreTime } from '../../../tests/support/store-time';

import { selectHasProEnded, selectIsPro } from './entitlement-selectors';
import { startEntitlementSync } from './entitlement-sync';
import { purchasePro, refreshEntitlement, restorePurchases } from './entitlement-thunks';

const EXPIRES_AT = '2027-01-01T12:00:00.000Z';
const FREE_STATUS = { isPro: false, expiresAt: null };
const PRO_STATUS = { isPro: true, expiresAt: null };

/** A store whose cached Pro entitlement expires at `EXPIRES_AT`, with its clock at `now`. */
async function createCachedProStore(now) {
  const entitlement = { isPro: true, expiresAt: EXPIRES_AT, lastCheckedAt: null };
  const testStore = await createTestStore({ entitlement });
  setStoreTime(testStore, now);
  return testStore;
}

/** Starts a check. The returned function answers it and resolves when the check has ended. */
function startSlowCheck({ store, services }) {
  let resolveStatus;
  services.billing.getEntitlement = () => new Promise((resolve) => (resolveStatus = resolve));
  const check = store.dispatch(refreshEntitlement());
  return (status) => {
    resolveStatus(status);
    return check;
  };
}

test.each([
  ['holds at the end of day 7', '2027-01-08T12:00:00.000Z', true],
  ['ends at the start of day 8', '2027-01-08T12:00:00.001Z', false],
])('while checks fail, cached Pro %s past its expiry', async (_, now, expected) => {
  const { store, services } = await createCachedProStore(now);
  services.billing.outcome = 'unreachable';

  await store.dispatch(refreshEntitlement());

  expect(selectIsPro(store.getState())).toBe(expected);
});

test('a successful check ends Pro within the 7 days', async () => {
  const { store } = await createCachedProStore('2027-01-02T12:00:00.000Z');

  await store.dispatch(refreshEntitlement());

  expect(selectIsPro(store.getState())).toBe(false);
});

test('a successful check that reports Pro is final after the 7 days', async () => {
  const { store, services } = await createCachedProStore('2027-01-12T12:00:00.000Z');
  services.billing.subscription = { isPro: true, expiresAt: EXPIRES_AT };

  await store.dispatch(refreshEntitlement());

  expect(selectIsPro(store.getState())).toBe(true);
});

test('remembers that Pro has ended when billing forgets the subscription', async () => {
  const { store } = await createCachedProStore('2027-02-01T12:00:00.000Z');

  await store.dispatch(refreshEntitlement());

  expect(selectHasProEnded(store.getState())).toBe(true);
});

test('a check applies after the clock has been set back', async () => {
  const entitlement = { ...FREE_STATUS, lastCheckedAt: '2099-01-01T00:00:00.000Z' };
  const { store, services } = await createTestStore({ entitlement });
  services.billing.activateSubscription();

  await store.dispatch(refreshEntitlement());

  expect(selectIsPro(store.getState())).toBe(true);
});

test('a slow check does not undo a purchase', async () => {
  const testStore = await createTestStore();
  const finishCheck = startSlowCheck(testStore);

  await testStore.store.dispatch(purchasePro());
  await finishCheck(FREE_STATUS);

  expect(selectIsPro(testStore.store.getState())).toBe(true);
});

test('a slow check does not undo a purchase that is still being written', async () => {
  const testStore = await createTestStore();
  const { store, services } = testStore;
  const finishCheck = startSlowCheck(testStore);
  const { multiSet } = services.storage;
  let check;
  services.storage.multiSet = (entries) => {
    check ??= finishCheck(FREE_STATUS);
    return multiSet(entries);
  };

  await store.dispatch(purchasePro());
  await check;

  expect(selectIsPro(store.getState())).toBe(true);
});

test.each(['first', 'last'])(
  'the later of two checks wins when it is answered %s',
  async (order) => {
    const testStore = await createCachedProStore('2027-01-02T12:00:00.000Z');
    const finishEarlierCheck = startSlowCheck(testStore);
    setStoreTime(testStore, '2027-01-02T12:00:05.000Z');
    const finishLaterCheck = startSlowCheck(testStore);
    const answers = [() => finishLaterCheck(PRO_STATUS), () => finishEarlierCheck(FREE_STATUS)];

    for (const answerCheck of order === 'first' ? answers : answers.reverse()) await answerCheck();

    expect(selectIsPro(testStore.store.getState())).toBe(true);
  },
);

test('a purchase survives a restart', async () => {
  const { store, services } = await createTestStore();
  await store.dispatch(purchasePro());

  const restarted = await launchStore(services);

  expect(selectIsPro(restarted.store.getState())).toBe(true);
});

test.each([
  ['refuse', 'cancelled'],
  ['unreachable', 'network'],
  ['unavailable', 'unavailable'],
])('a purchase with the outcome %s changes nothing', async (outcome, code) => {
  const { store, services } = await createTestStore();
  services.billing.outcome = outcome;

  await expect(store.dispatch(purchasePro())).rejects.toMatchObject({ code });

  expect(selectIsPro(store.getState())).toBe(false);
});

test('the next check recovers a purchase whose write failed', async () => {
  const { store, services } = await createTestStore();
  services.storage.failsWrites = true;
  await expect(store.dispatch(purchasePro())).rejects.toMatchObject({ code: 'storageWriteFailed' });
  services.storage.failsWrites = false;

  await store.dispatch(refreshEntitlement());

  expect(selectIsPro(store.getState())).toBe(true);
});

test('a check whose write fails is logged and keeps the cache', async () => {
  const { store, services } = await createTestStore({ isPro: true });
  services.storage.failsWrites = true;

  await store.dispatch(refreshEntitlement());

  expect(selectIsPro(store.getState())).toBe(true);
  expect(services.logger.loggedErrors.at(-1).operation).toBe('refreshEntitlement');
});

test('restores an active subscription', async () => {
  const { store, services } = await createTestStore();
  services.billing.activateSubscription();

  await store.dispatch(restorePurchases());

  expect(selectIsPro(store.getState())).toBe(true);
});

test('reports that there is nothing to restore', async () => {
  const { store } = await createTestStore();

  expect(await store.dispatch(restorePurchases())).toBe(false);
});

test('checks at launch and on each return to the foreground', async () => {
  const { store, services } = await createTestStore();
  const getEntitlement = jest.spyOn(services.billing, 'getEntitlement');

  startEntitlementSync(store, services);
  services.application.setForeground(false);
  services.application.setForeground(true);

  expect(getEntitlement).toHaveBeenCalledTimes(2);
});
