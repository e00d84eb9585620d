import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { Clock } from '@/services/clock';
import type { Logger } from '@/services/logger';

export const MAX_EXPORT_COUNT = 10;
export const MAX_EXPORT_AGE_MS = 24 * 60 * 60 * 1000;

export interface ExportCache {
  /** Returns a location named `fileName` at which no file exists, and evicts old exports. */
  allocateFile(fileName: string): File;
}

/**
 * An app that receives a shared file can read it after the share sheet has closed, so a file is
 * evicted by a later export, never by its own. Each export has its own directory, named
 * `<epoch milliseconds>-<UUID>`, so that two exports can have the same file name.
 */
export function createExportCache(clock: Clock, logger: Logger): ExportCache {
  function evictExports(cacheDirectory: Directory, nowMs: number): void {
    const newestFirst = cacheDirectory
      .list()
      .map((entry) => ({ entry, createdAtMs: Number.parseInt(entry.name, 10) }))
      .sort((left, right) => right.createdAtMs - left.createdAtMs);

    newestFirst.forEach(({ entry, createdAtMs }, index) => {
      const isRetained = index < MAX_EXPORT_COUNT - 1 && nowMs - createdAtMs <= MAX_EXPORT_AGE_MS;
      if (isRetained) return;
      try {
        entry.delete();
      } catch (error) {
        logger.logError('evictExport', error);
      }
    });
  }

  return {
    allocateFile(fileName) {
      const nowMs = clock.getCurrentTime().getTime();
      const cacheDirectory = new Directory(Paths.cache, 'exports');
      // The system can purge the cache at any time.
      cacheDirectory.create({ idempotent: true });
      evictExports(cacheDirectory, nowMs);

      const exportDirectory = new Directory(cacheDirectory, `${nowMs}-${randomUUID()}`);
      exportDirectory.create();
      // File leaves "[", "]" and "|" unescaped in a path segment, and Android rejects such a URI.
      const directoryUri = exportDirectory.uri.replace(/\/$/, '');
      return new File(`${directoryUri}/${encodeURIComponent(fileName)}`);
    },
  };
}
