import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';

import { PAGE_MARGIN_POINTS, PAPER_DIMENSIONS } from '@/lib/quote/paper';
import type { PaperSize } from '@/lib/quote/quote-document';
import type { Printer } from '@/services/printer';

import type { ExportCache } from './export-cache';

export const PDF_TIMEOUT_MS = 30_000;

/** The code with which iOS rejects when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export function createPrinter(exportCache: ExportCache): Printer {
  /** Runs to the end after a timeout too, so a late PDF is still evicted with the cache. */
  async function renderPdf(options: FilePrintOptions, fileName: string): Promise<string> {
    const { uri } = await printToFileAsync(options);
    const destination = exportCache.allocateFile(fileName);
    await new File(uri).move(destination);
    return destination.uri;
  }

  return {
    createPdf(html, paperSize, fileName) {
      // Neither platform reports a renderer that has crashed or stalled.
      return new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`PDF rendering exceeded the timeout of ${PDF_TIMEOUT_MS} ms`)),
          PDF_TIMEOUT_MS,
        );
        renderPdf(buildPrintOptions(html, paperSize), fileName)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      });
    },

    async printHtml(html, paperSize) {
      try {
        await printAsync(buildPrintOptions(html, paperSize));
      } catch (error) {
        if (!isPrintCancellation(error)) throw error;
      }
    },
  };
}

function buildPrintOptions(html: string, paperSize: PaperSize): FilePrintOptions {
  const margin = PAGE_MARGIN_POINTS;
  return {
    html,
    ...PAPER_DIMENSIONS[paperSize],
    // iOS only: Android takes the margins from the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise apply the phone's font scale to the document.
    textZoom: 100,
  };
}

function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE;
}
