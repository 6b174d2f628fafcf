import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';

export const fileTransfer: FileTransfer = {
  async shareFile(fileName, text) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    // `write` is synchronous in SDK 57 and returns a promise in later SDKs.
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', dialogTitle: 'Export rules' });
  },

  async pickFile() {
    // File providers also label JSON as text/plain or application/octet-stream.
    // A cache copy would be made on the main thread, before the size of the file can be checked.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },

  deleteExportedFiles() {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  },
};
