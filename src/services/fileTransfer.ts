import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type TextFileType = 'json' | 'csv';

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

/** The share sheet resolves alike for saved and cancelled, so the share methods report neither. */
export interface FileTransfer {
  shareText(fileName: string, type: TextFileType, text: string): Promise<void>;
  sharePdf(fileName: string, sourceUri: string): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteCachedFiles(): Promise<void>;
}

const SHARE_OPTIONS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

const EXPORT_DIRECTORY_NAME = 'exports';

/** expo-print and expo-document-picker keep their copies in the last two. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

/** An export outlives the share sheet, because the receiving app may read it later. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const deviceFileTransfer: FileTransfer = {
  async shareText(fileName, type, text) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, SHARE_OPTIONS[type]);
  },

  async sharePdf(fileName, sourceUri) {
    const file = prepareExportFile(fileName);
    await new File(sourceUri).move(file, { overwrite: true });
    await shareAsync(file.uri, SHARE_OPTIONS.pdf);
  },

  async pickFile() {
    // Android providers mislabel JSON, so a type filter would hide valid backups.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  async deleteCachedFiles() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
