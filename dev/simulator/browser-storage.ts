import { MemoryStorage } from '@/test/fakes/memory-storage';

export const STORAGE_PREFIX = 'awaynote:';

/** The fake storage, mirrored to `localStorage` so that it survives a page reload. */
export class BrowserStorage extends MemoryStorage {
  constructor() {
    super();
    for (const [name, value] of Object.entries(localStorage)) {
      if (name.startsWith(STORAGE_PREFIX))
        this.values.set(name.slice(STORAGE_PREFIX.length), value);
    }
  }

  override async setItem(key: string, value: string) {
    await super.setItem(key, value);
    localStorage.setItem(STORAGE_PREFIX + key, value);
  }

  override async removeItem(key: string) {
    await super.removeItem(key);
    localStorage.removeItem(STORAGE_PREFIX + key);
  }
}
