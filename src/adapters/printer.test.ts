import { printAsync, printToFileAsync } from 'expo-print';

import { createPrinter, PDF_TIMEOUT_MS } from './printer';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { move: async (destination) => mockMoveFile(uri, destination.uri) };
  },
}));

const RENDERED_PDF = { uri: 'file:///cache/Print/1.pdf' };
const printer = createPrinter({ allocateFile: (name) => ({ uri: `file:///exports/${name}` }) });

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  printToFileAsync.mockResolvedValue(RENDERED_PDF);
});

function delayRendering(delayMs) {
  printToFileAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve(RENDERED_PDF), delayMs)),
  );
}

test('resolves to the named PDF in the export cache', async () => {
  expect(await printer.createPdf('<p>', 'a4', 'Q-0001.pdf')).toBe('file:///exports/Q-0001.pdf');
});

test.each([
  ['a4', { width: 595, height: 842 }],
  ['letter', { width: 612, height: 792 }],
])('renders on %s paper', async (paperSize, expectedDimensions) => {
  await printer.createPdf('<p>', paperSize, 'Q-0001.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(expectedDimensions));
});

test('rejects when rendering exceeds the timeout', async () => {
  delayRendering(PDF_TIMEOUT_MS + 1);

  const result = printer.createPdf('<p>', 'a4', 'Q-0001.pdf');
  jest.advanceTimersByTime(PDF_TIMEOUT_MS);

  await expect(result).rejects.toThrow('timeout');
});

test('moves a PDF that finishes after the timeout into the export cache', async () => {
  delayRendering(PDF_TIMEOUT_MS + 1);

  await Promise.allSettled([
    printer.createPdf('<p>', 'a4', 'Q-0001.pdf'),
    jest.runAllTimersAsync(),
  ]);

  expect(mockMoveFile).toHaveBeenCalledWith(RENDERED_PDF.uri, 'file:///exports/Q-0001.pdf');
});

test('resolves when the user cancels the print dialog', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(printer.printHtml('<p>', 'a4')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  const error = Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' });
  printAsync.mockRejectedValue(error);

  await expect(printer.printHtml('<p>', 'a4')).rejects.toBe(error);
});
