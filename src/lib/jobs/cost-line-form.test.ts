import { buildCostLine } from '../../../tests/support/builders';

import { changeLineKind, createBlankLineForm, getLabourRate } from './cost-line-form';

const CONTEXT = {
  currency: 'GBP',
  decimalSeparator: '.',
  labourRate: { unit: 'day', unitCost: 300 },
};

test('labour inherits the rate and unit of the estimate', () => {
  const costLines = [
    buildCostLine(),
    buildCostLine({ kind: 'labour', unit: 'day', unitCost: 300 }),
  ];

  expect(getLabourRate(costLines, 50)).toEqual({ unit: 'day', unitCost: 300 });
});

test('labour uses the default hourly rate when the estimate has only an allowance', () => {
  const allowance = buildCostLine({ kind: 'labour', unit: '', unitCost: 90, isContingency: true });

  expect(getLabourRate([allowance], 50)).toEqual({ unit: 'hour', unitCost: 50 });
});

test('a new labour line has the rate and asks for the time', () => {
  expect(createBlankLineForm('labour', CONTEXT)).toMatchObject({
    quantity: '',
    unit: 'day',
    unitCost: '300.00',
  });
});

test('changing labour to a material drops the prefilled rate and unit', () => {
  const form = createBlankLineForm('labour', CONTEXT);

  expect(changeLineKind(form, 'material', CONTEXT)).toEqual(
    createBlankLineForm('material', CONTEXT),
  );
});

test('changing the kind keeps what the user typed', () => {
  const typedFields = { description: 'Tiling', quantity: '3', unitCost: '280' };
  const form = { ...createBlankLineForm('material', CONTEXT), ...typedFields };

  expect(changeLineKind(form, 'labour', CONTEXT)).toEqual({
    ...typedFields,
    kind: 'labour',
    unit: 'day',
  });
});
