import type { PaperSize } from '@/lib/quote/quote-document';

export interface Printer {
  /** Renders `html` to a PDF in the export cache and resolves to its URI. Rejects on a timeout. */
  createPdf(html: string, paperSize: PaperSize, fileName: string): Promise<string>;
  /** Opens the system print dialog. It also resolves when the user cancels. */
  printHtml(html: string, paperSize: PaperSize): Promise<void>;
}
