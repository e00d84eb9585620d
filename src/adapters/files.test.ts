import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createExportCache, MAX_EXPORT_AGE_MS, MAX_EXPORT_COUNT } from './export-cache';
import { createFileService } from './files';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let nowMs = Date.parse('2027-01-10T09:00:00Z');
const clock = { getCurrentTime: () => new Date(nowMs) };
const files = createFileService(createExportCache(clock, { logError: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  const cacheDirectory = new Directory(Paths.cache, 'exports');
  if (cacheDirectory.exists) cacheDirectory.delete();
});

function createExport(fileName = 'Jobs.csv') {
  nowMs += 1000;
  return files.createExportFile(fileName);
}

function fileExists({ uri }) {
  return new File(uri).exists;
}

function stubPickedFile(content) {
  const file = new File(Paths.document, 'backup.json');
  file.write(content);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false });
  return { uri: file.uri };
}

test('appends each text to the export', async () => {
  const file = createExport();

  file.appendText('Müller,');
  file.appendText('山田');

  expect(await new File(file.uri).text()).toBe('Müller,山田');
});

test.each(['Flat #4.pdf', '100% done?.pdf', 'a%20b.pdf', 'Café 山田 🚿.pdf'])(
  'keeps the file name "%s"',
  (fileName) => {
    expect(new File(createExport(fileName).uri).name).toBe(fileName);
  },
);

test('escapes the characters that Android rejects in a URI', () => {
  expect(createExport('Acme [Leeds] | {1}^.pdf').uri).not.toMatch(/[[\] |{}^]/);
});

test('keeps an export when the next one has the same name', async () => {
  const first = createExport();
  first.appendText('first');

  createExport().appendText('second');

  expect(await new File(first.uri).text()).toBe('first');
});

test('retains only the most recent exports', () => {
  const exportFiles = Array.from({ length: MAX_EXPORT_COUNT + 2 }, () => createExport());

  expect(exportFiles.filter(fileExists)).toEqual(exportFiles.slice(2));
});

test('evicts an export that exceeds the maximum age', () => {
  const staleFile = createExport();
  nowMs += MAX_EXPORT_AGE_MS;

  createExport();

  expect(fileExists(staleFile)).toBe(false);
});

test('keeps a file after its share sheet closes', async () => {
  const file = createExport();

  await files.shareFile(file.uri, 'csv');

  expect(fileExists(file)).toBe(true);
});

test('declares the file type for both platforms', async () => {
  await files.shareFile('file:///quote.pdf', 'pdf');

  expect(shareAsync).toHaveBeenLastCalledWith('file:///quote.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('resolves to null when the user cancels the picker', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });

  expect(await files.pickFile('backup')).toBeNull();
});

test('reads the picked file', async () => {
  stubPickedFile('{"jobs":[]}');

  const file = await files.pickFile('backup');

  expect(await file.readText()).toBe('{"jobs":[]}');
});

test("evicts the picker's copy on iOS, but never the user's document on Android", async () => {
  const source = stubPickedFile('{}');
  const pickedFile = await files.pickFile('backup');
  nowMs += MAX_EXPORT_AGE_MS;

  createExport();

  expect([source, pickedFile].some(fileExists)).toBe(Platform.OS === 'android');
});
