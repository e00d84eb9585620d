import { splitIntoBatches } from '@/lib/batches';
import { OperationError } from '@/lib/operation-error';
import type { Services } from '@/services/services';

const EXPORT_BATCH_SIZE = 100;

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

interface ExportContent<Item> {
  fileName: string;
  header: string;
  items: Item[];
  formatItems: (items: Item[]) => string;
}

/** Writes in batches, yielding between them, and resolves to the file's URI. */
export async function writeExportFile<Item>(
  { files, clock }: Services,
  { fileName, header, items, formatItems }: ExportContent<Item>,
  onProgress: ProgressListener,
): Promise<string> {
  try {
    const file = files.createExportFile(fileName);
    file.appendText(header);
    const batches = splitIntoBatches(items, EXPORT_BATCH_SIZE);
    for (const [batchIndex, batch] of batches.entries()) {
      file.appendText(formatItems(batch));
      onProgress((batchIndex + 1) / batches.length);
      await clock.yieldToEventLoop();
    }
    return file.uri;
  } catch (cause) {
    if (cause instanceof OperationError) throw cause;
    throw new OperationError('exportFailed', `fileName ${fileName}`, { cause });
  }
}
