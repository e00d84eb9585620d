import { buildSavedCost } from '../../../tests/support/builders';

import { suggestSavedCosts } from './saved-cost-search';

const TILE = buildSavedCost({ description: 'Wall tile' });
const TILING = buildSavedCost({ kind: 'labour', description: 'Tiling', unit: 'hour' });
const VALVE = buildSavedCost({ description: 'Isolation valve' });

function suggestCosts(savedCosts, description) {
  return suggestSavedCosts(savedCosts, { kind: 'material', description, currency: 'GBP' });
}

test('suggests the costs of the chosen kind before the user types', () => {
  expect(suggestCosts([TILE, TILING, VALVE], '')).toEqual([TILE, VALVE]);
});

test('suggests matching costs of any kind as the user types', () => {
  expect(suggestCosts([TILE, TILING, VALVE], 'TIL')).toEqual([TILE, TILING]);
});

test('does not suggest a cost in another currency', () => {
  expect(suggestCosts([{ ...TILE, currency: 'EUR' }], 'tile')).toEqual([]);
});

test('suggests at most 8 costs', () => {
  expect(suggestCosts(Array(9).fill(TILE), '')).toHaveLength(8);
});
