import * as fc from 'fast-check';

import { buildDatabase } from '../../../tests/support/build-database';
import { buildJobs, buildSentJob } from '../../../tests/support/builders';

import { formatBackupEntries, formatBackupHeader, listBackupEntries } from './backup-format';
import { parseBackup } from './parse-backup';

const CREATED_AT = '2027-01-10T09:00:00.000Z';
const DATABASE = buildDatabase({
  jobs: [buildSentJob({ title: 'Küche 厨房', notes: 'One\r\nTwo\u2028Three\uFEFF' })],
});
const BACKUP_TEXT = formatBackup(DATABASE);

function formatBackup(database) {
  const entries = listBackupEntries(database);
  return formatBackupHeader(entries.length, CREATED_AT) + formatBackupEntries(entries);
}

function parseText(text) {
  return parseBackup(text, async () => {});
}

test('reads the records and the date of a backup', async () => {
  expect(await parseText(BACKUP_TEXT)).toEqual({ backup: { ...DATABASE, createdAt: CREATED_AT } });
});

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line ends', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', BACKUP_TEXT.replaceAll('\n', '\r')],
  ['blank lines and indentation', BACKUP_TEXT.replaceAll('\n', ' \n\n\t')],
  ['no final line end', BACKUP_TEXT.trimEnd()],
])('reads the same backup from a file with %s', async (_description, text) => {
  expect(await parseText(text)).toEqual(await parseText(BACKUP_TEXT));
});

test.each([
  ['an empty file', 'notBackup', ''],
  ['a CSV export', 'notBackup', '\uFEFFReference,Title\r\nQ-0001,Tap\r\n'],
  ['the JSON of another app', 'notBackup', '{"format":"other","schemaVersion":1}'],
  ['a newer version', 'newerVersion', '{"format":"quotewright-backup","schemaVersion":2}'],
  ['a header without a count', 'damaged', BACKUP_TEXT.replace(/,"recordCount":\d+/, '')],
  ['a header that is not JSON', 'damaged', BACKUP_TEXT.replace('}\n', '},\n')],
  ['an extra record', 'damaged', `${BACKUP_TEXT}{"table":"nextQuoteNumber","record":9}`],
  ['a line that is not JSON', 'damaged', BACKUP_TEXT.replace('{"table":"prefs"', '{table')],
  ['an unknown table', 'damaged', BACKUP_TEXT.replace('"table":"prefs"', '"table":"invoices"')],
  ['a negative cost', 'damaged', BACKUP_TEXT.replace('"unitCost":50', '"unitCost":-50')],
  ['a job without its client', 'damaged', formatBackup({ ...DATABASE, clients: {} })],
  ['an unusable quote counter', 'damaged', formatBackup({ ...DATABASE, nextQuoteNumber: 1e10 })],
  ['ten million blank lines', 'notBackup', '\n'.repeat(10_000_000)],
  ['one line of ten million brackets', 'notBackup', '['.repeat(10_000_000)],
])('refuses %s as %s', async (_description, refusal, text) => {
  expect(await parseText(text)).toEqual({ refusal });
});

test('refuses a backup that is cut anywhere after its format name as truncated', async () => {
  const minLength = '{"format":"quotewright-backup"'.length;
  const refusals = new Set();
  for (let length = minLength; length < BACKUP_TEXT.trimEnd().length; length += 7) {
    refusals.add((await parseText(BACKUP_TEXT.slice(0, length))).refusal);
  }
  expect([...refusals]).toEqual(['truncated']);
});

test('refuses a backup that is cut at the end of a line as truncated', async () => {
  const text = BACKUP_TEXT.replace(/[^\n]+\n$/, '');
  expect(await parseText(text)).toEqual({ refusal: 'truncated' });
});

test('raises a quote counter that is behind the references in the backup', async () => {
  const { backup } = await parseText(formatBackup({ ...DATABASE, nextQuoteNumber: 1 }));
  expect(backup.nextQuoteNumber).toBe(2);
});

test('reports increasing progress through a long backup', async () => {
  const fractions = [];
  const text = formatBackup(buildDatabase({ jobs: buildJobs(200) }));
  await parseBackup(text, async (fraction) => void fractions.push(Math.round(fraction * 4)));
  expect(fractions).toEqual([1, 2, 3, 4]);
});

const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.json());
const textIndex = fc.nat(BACKUP_TEXT.length);
const editedBackup = fc
  .tuple(textIndex, fc.nat(20), anyText)
  .map(
    ([index, length, text]) =>
      BACKUP_TEXT.slice(0, index) + text + BACKUP_TEXT.slice(index + length),
  );
const backupWithAnyRecord = fc
  .tuple(
    fc.constantFrom('jobs', 'clients', 'business', 'nextQuoteNumber', '__proto__'),
    fc.jsonValue(),
  )
  .map(([table, record]) => formatBackupHeader(1, CREATED_AT) + JSON.stringify({ table, record }));

test('returns a backup or a refusal for any text', () =>
  fc.assert(
    fc.asyncProperty(fc.oneof(anyText, editedBackup, backupWithAnyRecord), async (text) => {
      const result = await parseText(text);
      return 'backup' in result || 'refusal' in result;
    }),
    { numRuns: 1_000 },
  ));
