import { addCalendarDays, countDaysBetween } from './calendar-date';

test.each([
  ['2027-01-04', 30, '2027-02-03'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %d days is %s', (calendarDate, dayCount, expected) => {
  expect(addCalendarDays(calendarDate, dayCount)).toBe(expected);
});

test('counts days backwards as negative', () => {
  expect(countDaysBetween('2027-01-10', '2027-01-08')).toBe(-2);
});
