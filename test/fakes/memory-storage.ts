import type { KeyValueStorage } from '@/services/types';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** `getItem` rejects for these keys. */
  readonly unreadableKeys = new Set<string>();
  /** While true, `setItem` and `removeItem` reject. */
  isReadOnly = false;

  async getItem(key: string) {
    if (this.unreadableKeys.has(key)) throw new Error(`Cannot read key "${key}"`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isReadOnly) throw new Error(`Cannot write key "${key}"`);
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    if (this.isReadOnly) throw new Error(`Cannot remove key "${key}"`);
    this.values.delete(key);
  }

  /** Stores each field of `data` as JSON under its own name. */
  seed(data: Record<string, unknown>) {
    for (const [key, value] of Object.entries(data)) this.values.set(key, JSON.stringify(value));
  }

  readJson(key: string): unknown {
    return JSON.parse(this.values.get(key) ?? 'null');
  }
}
