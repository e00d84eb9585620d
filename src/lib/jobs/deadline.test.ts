import { buildJob } from '../../../tests/support/builders';
import { UK_LOCALE } from '../../../tests/support/locales';

import { describeDeadline, isDueSoon, isOverdue } from './deadline';

const TODAY = '2027-01-10';
const CLOSED_STATES = [
  ['completed', { status: 'completed' }],
  ['declined', { status: 'sent', declinedAt: '2027-01-05T09:00:00.000Z' }],
];

test.each([
  ['2027-01-09', true],
  [TODAY, false],
  [null, false],
])('a deadline of %s is overdue: %s', (deadline, expected) => {
  expect(isOverdue(buildJob({ deadline }), TODAY)).toBe(expected);
});

test.each([
  ['2027-01-09', false],
  [TODAY, true],
  ['2027-01-17', true],
  ['2027-01-18', false],
  [null, false],
])('a deadline of %s is due soon: %s', (deadline, expected) => {
  expect(isDueSoon(buildJob({ deadline }), TODAY)).toBe(expected);
});

test.each(CLOSED_STATES)('a %s job is never overdue', (_, state) => {
  expect(isOverdue(buildJob({ ...state, deadline: '2027-01-01' }), TODAY)).toBe(false);
});

test.each(CLOSED_STATES)('a %s job is never due soon', (_, state) => {
  expect(isDueSoon(buildJob({ ...state, deadline: TODAY }), TODAY)).toBe(false);
});

test.each(CLOSED_STATES)('a %s job has no deadline text', (_, state) => {
  expect(describeDeadline(buildJob({ ...state, deadline: TODAY }), TODAY, UK_LOCALE)).toBeNull();
});

test.each([
  ['2027-01-08', '2 days overdue'],
  ['2027-01-09', '1 day overdue'],
  [TODAY, 'due today'],
  ['2027-01-11', 'due tomorrow'],
  ['2027-01-15', 'due Friday'],
  ['2027-01-17', 'due 17 Jan'],
  [null, null],
])('describes a deadline of %s as %s', (deadline, expected) => {
  expect(describeDeadline(buildJob({ deadline }), TODAY, UK_LOCALE)).toBe(expected);
});
