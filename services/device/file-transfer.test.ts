import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileTransfer } from './file-transfer';

// jest-expo replaces the native file system with one in memory.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(text: string): Promise<File> {
  await fileTransfer.shareFile('rules.json', text);
  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  return new File(uri);
}

/** Creates a file and makes the picker return it. */
async function createPickedFile(text: string) {
  const file = new File(Paths.document, 'picked.json');
  await file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'rules.json', lastModified: 0 }],
  });
}

describe('shareFile', () => {
  it('shares a file in the cache directory, which the FileProvider exposes', async () => {
    const file = await shareText('{}');
    expect(file.uri.startsWith(Paths.cache.uri)).toBe(true);
  });

  it('overwrites the previous export', async () => {
    await shareText('first export');
    const file = await shareText('second');
    await expect(file.text()).resolves.toBe('second');
  });
});

describe('pickFile', () => {
  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await expect(fileTransfer.pickFile()).resolves.toBeNull();
  });

  it('makes no cache copy, so an oversized file is never read', async () => {
    await createPickedFile('{}');
    await fileTransfer.pickFile();
    expect(getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ copyToCacheDirectory: false }),
    );
  });

  it('returns the byte count and the text of the file', async () => {
    await createPickedFile('é');
    const pickedFile = await fileTransfer.pickFile();
    expect(pickedFile?.byteCount).toBe(2);
    await expect(pickedFile?.readText()).resolves.toBe('é');
  });
});

describe('deletion', () => {
  it('removes exported files', async () => {
    const file = await shareText('{}');
    fileTransfer.deleteExportedFiles();
    expect(file.exists).toBe(false);
  });

  it('does not throw when the directory is absent', () => {
    fileTransfer.deleteExportedFiles();
    expect(() => fileTransfer.deleteExportedFiles()).not.toThrow();
  });
});
