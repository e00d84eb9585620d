import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BACKUP_TABLES } from '@/lib/backup/backup-format';
import { parseBackup } from '@/lib/backup/parse-backup';
import { RECORD_SCHEMAS } from '@/lib/database/record-schemas';
import { getRecordAt } from '@/store/persistence/diff-database';
import { parseStorageKey } from '@/store/persistence/storage-keys';

import { createFakeStorage } from '../../dev/storage.fake';
import { createTestServices } from '../support/create-test-services';
import { launchStore } from '../support/create-test-store';

// Phones hold data in these formats. Never edit a fixture: add a migration and a new fixture.

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures', fileName), 'utf8');
}

const STORAGE_ENTRIES = Object.entries(JSON.parse(readFixture('storage-v1.json')));

beforeEach(() => jest.useFakeTimers());

async function loadStorageFixture() {
  const storage = createFakeStorage(STORAGE_ENTRIES);
  return (await launchStore({ ...createTestServices(), storage })).getDatabase();
}

test.each(STORAGE_ENTRIES)('version 1 storage loads %s with every field', async (key, value) => {
  const record = getRecordAt(await loadStorageFixture(), parseStorageKey(key));
  expect({ record }).toMatchObject({ record: JSON.parse(value).record });
});

test.each(STORAGE_ENTRIES)('version 1 storage loads %s in the current schema', async (key) => {
  const address = parseStorageKey(key);
  const record = getRecordAt(await loadStorageFixture(), address);
  expect(RECORD_SCHEMAS[address.table].parse(record)).toEqual(record);
});

test.each(BACKUP_TABLES)('a version 1 backup holds the same %s as the storage', async (table) => {
  const { backup } = await parseBackup(readFixture('backup-v1.jsonl'), async () => {});
  expect(backup[table]).toEqual((await loadStorageFixture())[table]);
});
