export type ExportFileType = 'pdf' | 'csv' | 'backup';

export interface ExportFile {
  uri: string;
  /** Appends `text` as UTF-8. */
  appendText(text: string): void;
}

export interface PickedFile {
  uri: string;
  sizeBytes: number;
  /** Decodes the content as UTF-8. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Creates an empty file in the export cache, which retains only the most recent exports. */
  createExportFile(fileName: string): ExportFile;
  /** Opens the system share sheet. It also resolves when the user cancels. */
  shareFile(uri: string, type: ExportFileType): Promise<void>;
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickFile(type: 'backup' | 'image'): Promise<PickedFile | null>;
}
