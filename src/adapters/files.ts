import { File } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportFileType, FileService } from '@/services/files';

import type { ExportCache } from './export-cache';

const SHARING_OPTIONS: Record<ExportFileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  backup: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};

const PICKER_MIME_TYPES = {
  // Mail and storage providers relabel unfamiliar files, and a filter would then hide the backup.
  backup: ['*/*'],
  image: ['image/*'],
};

export function createFileService(exportCache: ExportCache): FileService {
  return {
    createExportFile(fileName) {
      const file = exportCache.allocateFile(fileName);
      file.create();
      return { uri: file.uri, appendText: (text) => file.write(text, { append: true }) };
    },

    shareFile: (uri, type) => shareAsync(uri, SHARING_OPTIONS[type]),

    async pickFile(type) {
      // The library reports every picker failure as a cancellation.
      const { result: file } = await File.pickFileAsync({ mimeTypes: PICKER_MIME_TYPES[type] });
      if (file === null) return null;
      // iOS returns a copy that the app must delete. Android returns the user's own document.
      if (Platform.OS === 'ios') await file.move(exportCache.allocateFile(file.name));
      return { uri: file.uri, sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
