import { calculateAxisRange } from './axis-range';

test('the ticks are round amounts from 0 up to the largest amount', () => {
  expect(calculateAxisRange([6800, 1630]).ticks).toEqual([0, 2000, 4000, 6000]);
});

test('a loss extends the axis below 0', () => {
  expect(calculateAxisRange([3000, -1200])).toEqual({ min: -1200, max: 3000, ticks: [0, 2000] });
});

test('months without revenue still give the axis a height', () => {
  const { min, max } = calculateAxisRange([0, 0]);
  expect(max).toBeGreaterThan(min);
});
