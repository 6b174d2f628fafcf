import type { FileTransfer } from '@/services/types';

/** Ignores a failure of `deleteFiles`, because the next launch deletes the cached files again. */
export function tryToDelete(deleteFiles: () => void) {
  try {
    deleteFiles();
  } catch {
    // A leftover cache file must not fail the action that the owner asked for.
  }
}

export function deleteCachedFiles(fileTransfer: FileTransfer) {
  tryToDelete(() => fileTransfer.deleteExportedFiles());
  tryToDelete(() => fileTransfer.deletePickedFiles());
}
