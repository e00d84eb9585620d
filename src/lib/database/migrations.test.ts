import { migrateRecord } from './migrations';

const MIGRATIONS = [
  (_table, record) => [...record, 'to version 2'],
  (_table, record) => [...record, 'to version 3'],
];

test('applies every migration, in order, to a version 1 record', () => {
  expect(migrateRecord('jobs', [], 1, MIGRATIONS)).toEqual(['to version 2', 'to version 3']);
});

test('skips the migrations that a record already has', () => {
  expect(migrateRecord('jobs', [], 2, MIGRATIONS)).toEqual(['to version 3']);
});
