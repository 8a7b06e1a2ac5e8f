import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { reportUnexpected } from './reportError';
import { discardWorkingFiles, EXPORT_FOLDER } from './workingFiles';

export interface PickedFile {
  name: string;
  size: number;
  /** What a FormData takes as the file. */
  part: Blob;
}

export interface CsvFiles {
  /** `null` when the user cancels. */
  pick(): Promise<PickedFile | null>;
  save(name: string, bytes: ArrayBuffer): Promise<void>;
  /** Removes the copies that picking and saving left on the device. */
  discard(): void;
}

export const csvFiles: CsvFiles = {
  async pick() {
    // Android knows a CSV file under many types, and greys out those that are not asked for.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const { name, uri, size = 0 } = asset;
    // React Native's FormData reads a file from its address.
    return { name, size, part: { uri, name: 'people.csv', type: 'text/csv' } as unknown as Blob };
  },

  async save(name, bytes) {
    const folder = new Directory(Paths.cache, EXPORT_FOLDER);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  discard() {
    discardWorkingFiles().catch(reportUnexpected);
  },
};
