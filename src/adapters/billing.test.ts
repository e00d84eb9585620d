import { unavailableBilling } from './billing';

test('reports the free plan', async () => {
  expect(await unavailableBilling.getEntitlement()).toEqual({ isPro: false, expiresAt: null });
});

test.each(['getOffer', 'purchase', 'restore'])('rejects %s as unavailable', async (method) => {
  await expect(unavailableBilling[method]()).rejects.toMatchObject({ code: 'unavailable' });
});
