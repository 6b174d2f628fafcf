import type { PickedFile } from '@/services/types';
import { FakeFileTransfer } from '@/test/fakes/fake-file-transfer';

/** Shares by downloading, and picks with the browser's file chooser. */
export class BrowserFileTransfer extends FakeFileTransfer {
  override async shareFile(fileName: string, text: string) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  }

  override pickFile() {
    return new Promise<PickedFile | null>((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    });
  }
}
