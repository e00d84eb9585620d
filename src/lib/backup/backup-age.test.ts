import { buildJob } from '../../../tests/support/builders';

import { isBackupOverdue } from './backup-age';

const JOBS = [
  buildJob({ createdAt: '2027-01-01T09:00:00.000Z', updatedAt: '2027-01-01T09:00:00.000Z' }),
];

test('a change of exactly 30 days ago is not overdue', () => {
  expect(isBackupOverdue(JOBS, null, '2027-01-31T09:00:00.000Z')).toBe(false);
});

test('a change of over 30 days ago is overdue', () => {
  expect(isBackupOverdue(JOBS, null, '2027-01-31T09:01:00.000Z')).toBe(true);
});

test('a change that a backup holds is never overdue', () => {
  expect(isBackupOverdue(JOBS, '2027-01-02T09:00:00.000Z', '2028-01-01T09:00:00.000Z')).toBe(false);
});
