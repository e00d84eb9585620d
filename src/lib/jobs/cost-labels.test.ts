import { buildCostLine } from '../../../tests/support/builders';
import { UK_LOCALE } from '../../../tests/support/locales';

import { describeCostLine, getCostLineTitle } from './cost-labels';

test('titles a line by its description', () => {
  expect(getCostLineTitle(buildCostLine({ description: 'Skip hire' }))).toBe('Skip hire');
});

test('titles a line without a description by its kind', () => {
  expect(getCostLineTitle(buildCostLine({ kind: 'other' }))).toBe('Other cost');
});

test.each([
  ['10 h at £50.00', { kind: 'labour', quantity: 10, unitCost: 50 }],
  ['1 day at £300.00', { kind: 'labour', unit: 'day', unitCost: 300 }],
  ['2 days at £300.00', { kind: 'labour', quantity: 2, unit: 'day', unitCost: 300 }],
  ['18.5 m² at £24.99', { quantity: 18.5, unit: 'm²', unitCost: 24.99 }],
  ['1 at £300.00', { unitCost: 300 }],
  ['1 at £90.00', { kind: 'labour', unit: '', unitCost: 90 }],
])('describes a line as %s', (expected, overrides) => {
  expect(describeCostLine(buildCostLine(overrides), 'GBP', UK_LOCALE)).toBe(expected);
});
