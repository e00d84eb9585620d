import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

import type { PreviewFile } from '../../../dev/browser/documents';

import { test } from './test';

interface PrintedPdf {
  /** The text of all pages. */
  text: string;
  pageTexts: string[];
  pageCount: number;
  /** Where the PDF is saved for inspection, under test-results/. */
  path: string;
}

/** Prints a shared quote's HTML with Chromium, the engine that Android prints with. */
export async function printToPdf(page: Page, file: PreviewFile): Promise<PrintedPdf> {
  if (file.paperSize === null) throw new Error(`file "${file.fileName}" is not a PDF`);

  const path = test.info().outputPath(file.fileName);
  const printPage = await page.context().newPage();
  await printPage.setContent(file.content);
  const bytes = await printPage.pdf({ path, format: file.paperSize, preferCSSPageSize: true });
  await printPage.close();

  const { text: pageTexts, totalPages } = await extractText(new Uint8Array(bytes));
  return { text: pageTexts.join('\n'), pageTexts, pageCount: totalPages, path };
}
