import type { FileTransfer, PickedFile } from '@/services/types';

export class FakeFileTransfer implements FileTransfer {
  exportedFiles: { fileName: string; text: string }[] = [];
  /** The result of `pickFile`. Null means that the owner cancels. */
  nextPickedFile: PickedFile | null = null;

  selectText(text: string) {
    const byteCount = new TextEncoder().encode(text).length;
    this.nextPickedFile = { byteCount, readText: async () => text };
  }

  async shareFile(fileName: string, text: string) {
    this.exportedFiles.push({ fileName, text });
  }

  async pickFile() {
    return this.nextPickedFile;
  }

  deleteExportedFiles() {
    this.exportedFiles = [];
  }
}
