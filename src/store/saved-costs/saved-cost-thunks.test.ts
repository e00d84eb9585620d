import { buildCostLine, buildSavedCost } from '../../../tests/support/builders';
import { createTestStore } from '../../../tests/support/create-test-store';
import { editEstimate, saveNewJob } from '../../../tests/support/estimate-builders';
import { deleteJob } from '../jobs/job-thunks';

import { selectSavedCosts } from './saved-cost-selectors';
import { deleteSavedCost, updateSavedCost } from './saved-cost-thunks';

const TILE_LINE = buildCostLine({ description: 'Wall tile', unit: 'm²', unitCost: 24.99 });

/** A store with one job, `new-job`, whose one line is `TILE_LINE`. */
async function createTileStore() {
  const testStore = await createTestStore();
  await saveNewJob(testStore.store, { costLines: [TILE_LINE] });
  return { ...testStore, getSavedCosts: () => selectSavedCosts(testStore.store.getState()) };
}

test('saving a job remembers the description, unit, currency and cost of a line', async () => {
  const { getSavedCosts } = await createTileStore();

  expect(getSavedCosts()).toMatchObject([
    { description: 'Wall tile', unit: 'm²', currency: 'GBP', unitCost: 24.99, useCount: 1 },
  ]);
});

test.each([
  ['a line without a description', { description: '' }],
  ['a contingency line', { description: 'Material allowance', isContingency: true }],
])('does not remember %s', async (_, fields) => {
  const { store } = await createTestStore();

  await saveNewJob(store, { costLines: [buildCostLine(fields)] });

  expect(selectSavedCosts(store.getState())).toEqual([]);
});

test('another job updates the cost and counts as a use, whatever the case of its text', async () => {
  const { store, getSavedCosts } = await createTileStore();
  const line = { ...TILE_LINE, description: 'wall TILE', unit: 'M2', unitCost: 26 };

  await saveNewJob(store, { jobId: 'second', costLines: [line] });

  expect(getSavedCosts()).toMatchObject([{ unitCost: 26, useCount: 2 }]);
});

test('correcting a cost in the same job is not another use', async () => {
  const { store, getSavedCosts } = await createTileStore();

  await editEstimate(store, 'new-job', { costLines: [{ ...TILE_LINE, unitCost: 26 }] });

  expect(getSavedCosts()).toMatchObject([{ unitCost: 26, useCount: 1 }]);
});

test.each([
  ['currency', { currency: 'EUR', costLines: [TILE_LINE] }],
  ['unit', { costLines: [{ ...TILE_LINE, unit: 'box' }] }],
])('the same item in another %s is a separate saved cost', async (_, overrides) => {
  const { store, getSavedCosts } = await createTileStore();

  await saveNewJob(store, { jobId: 'second', ...overrides });

  expect(getSavedCosts()).toHaveLength(2);
});

test('a saved cost outlives its job', async () => {
  const { store, getSavedCosts } = await createTileStore();

  await store.dispatch(deleteJob('new-job'));

  expect(getSavedCosts()).toHaveLength(1);
});

test('editing a saved cost changes no job', async () => {
  const { store, getDatabase, getSavedCosts } = await createTileStore();

  await store.dispatch(updateSavedCost({ ...getSavedCosts()[0], unitCost: 30 }));

  expect(getDatabase().jobs['new-job'].costLines).toEqual([TILE_LINE]);
});

test('saving an old job does not revert a newer cost', async () => {
  const { store, getSavedCosts } = await createTileStore();
  await store.dispatch(updateSavedCost({ ...getSavedCosts()[0], unitCost: 30 }));

  await editEstimate(store, 'new-job', { title: 'Edited' });

  expect(getSavedCosts()).toMatchObject([{ unitCost: 30 }]);
});

test('saving an old job does not bring back a deleted cost', async () => {
  const { store, getSavedCosts } = await createTileStore();
  await store.dispatch(deleteSavedCost(getSavedCosts()[0].id));

  await editEstimate(store, 'new-job', { title: 'Edited' });

  expect(getSavedCosts()).toEqual([]);
});

test('lists the most used cost first, and the more recent of equals', async () => {
  const savedCosts = [
    buildSavedCost({ id: 'older' }),
    buildSavedCost({ id: 'newer', updatedAt: '2027-01-05T09:00:00.000Z' }),
    buildSavedCost({ id: 'most-used', useCount: 2 }),
  ];
  const { store } = await createTestStore({ savedCosts });

  expect(selectSavedCosts(store.getState()).map(({ id }) => id)).toEqual([
    'most-used',
    'newer',
    'older',
  ]);
});
