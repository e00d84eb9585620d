import type { PaperSize } from '@/lib/quote/quote-document';
import type { FileService, PickedFile } from '@/services/files';
import type { Printer } from '@/services/printer';

import { showShareSheet } from './share-sheet';

export interface PreviewFile {
  fileName: string;
  /** For a PDF, the HTML that a phone would render: a page cannot create a PDF by itself. */
  content: string;
  /** Null unless the file is a PDF. */
  paperSize: PaperSize | null;
}

interface BrowserDocuments {
  files: FileService;
  printer: Printer;
  /** Oldest first. */
  sharedFiles: PreviewFile[];
}

export function createBrowserDocuments(): BrowserDocuments {
  const filesByUri = new Map<string, PreviewFile>();
  const sharedFiles: PreviewFile[] = [];

  function storeFile(file: PreviewFile): string {
    const uri = `memory:${filesByUri.size}`;
    filesByUri.set(uri, file);
    return uri;
  }

  const files: FileService = {
    createExportFile(fileName) {
      const file = { fileName, content: '', paperSize: null };
      return { uri: storeFile(file), appendText: (text) => void (file.content += text) };
    },
    async shareFile(uri, type) {
      const file = filesByUri.get(uri);
      if (file === undefined) throw new Error(`No export file exists at uri "${uri}"`);
      sharedFiles.push(file);
      await showShareSheet(
        file.fileName,
        type === 'pdf'
          ? { label: 'Print or save as PDF', perform: () => openPrintDialog(file.content) }
          : { label: 'Save file', perform: () => downloadFile(file) },
      );
    },
    pickFile,
  };

  const printer: Printer = {
    createPdf: async (content, paperSize, fileName) => storeFile({ fileName, content, paperSize }),
    printHtml: async (html) => openPrintDialog(html),
  };

  return { files, printer, sharedFiles };
}

function openPrintDialog(html: string): void {
  document.querySelector('.print-frame')?.remove();
  const frame = document.createElement('iframe');
  frame.className = 'print-frame';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

function downloadFile({ fileName, content }: PreviewFile): void {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

function pickFile(type: 'backup' | 'image'): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  if (type === 'image') input.accept = 'image/*';

  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      if (file === undefined) return resolve(null);
      resolve({
        uri: URL.createObjectURL(file),
        sizeBytes: file.size,
        readText: () => file.text(),
      });
    };
    input.click();
  });
}
