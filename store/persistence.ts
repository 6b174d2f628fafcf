import { STORAGE_KEYS, type StorageKey } from '@/engine/model/settings';
import { createSerialQueue } from '@/engine/serial-queue';
import type { KeyValueStorage } from '@/services/types';

import { EMPTY_DATA, type StateStore, type StoredData } from './app-state';
import { parseStoredValue } from './parse-stored-value';

type Updater<Key extends StorageKey> = (value: StoredData[Key]) => StoredData[Key];

export type Persistence = ReturnType<typeof createPersistence>;

/**
 * Keeps `store` and `storage` in step. Storage calls run one at a time, and no returned promise
 * rejects: failures appear in `unreadableKeys` and `hasWriteFailed`.
 */
export function createPersistence(store: StateStore, storage: KeyValueStorage) {
  const enqueue = createSerialQueue();
  const loadedKeys = new Set<StorageKey>();
  const dirtyKeys = new Set<StorageKey>();
  const pendingRemovals = new Set<string>();
  const corruptTextByKey = new Map<StorageKey, string>();
  // Changes to a key that is not loaded. They are applied again to the stored value once it is.
  const deferredChanges = new Map<StorageKey, (() => void)[]>();

  /** Reads those of `keys` that are not loaded, including the ones whose last read failed. */
  function load(keys: readonly StorageKey[]): Promise<void> {
    if (keys.every((key) => loadedKeys.has(key))) return Promise.resolve();
    return enqueue(async () => {
      for (const key of keys) await readKey(key);
      await writeChanges();
    });
  }

  /** Changes memory at once. Resolves when the change is stored, or has failed to be. */
  function update<Key extends StorageKey>(key: Key, updater: Updater<Key>): Promise<void> {
    const hasChanged = change(key, updater);
    if (!loadedKeys.has(key)) return load([key]);
    return hasChanged ? flush() : Promise.resolve();
  }

  /** Empties `keys` in memory, and removes them and their corrupt copies from storage. */
  function remove(keys: readonly StorageKey[]): Promise<void> {
    for (const key of keys) {
      markLoaded(key);
      dirtyKeys.delete(key);
      corruptTextByKey.delete(key);
      pendingRemovals.add(key).add(getCorruptCopyKey(key));
    }
    store.setState(Object.fromEntries(keys.map((key) => [key, EMPTY_DATA[key]])));
    return flush();
  }

  function removeCorruptCopy(key: StorageKey): Promise<void> {
    corruptTextByKey.delete(key);
    pendingRemovals.add(getCorruptCopyKey(key));
    return flush();
  }

  /** Gives up the stored value of an unreadable `key` for the value in memory. */
  function overwrite(key: StorageKey): Promise<void> {
    markLoaded(key);
    dirtyKeys.add(key);
    return flush();
  }

  function flush(): Promise<void> {
    return enqueue(writeChanges);
  }

  function change<Key extends StorageKey>(key: Key, updater: Updater<Key>): boolean {
    if (!loadedKeys.has(key)) {
      const changes = deferredChanges.get(key) ?? [];
      changes.push(() => change(key, updater));
      deferredChanges.set(key, changes);
    }
    const data: StoredData = store.getState();
    const value = updater(data[key]);
    if (isSameValue(data[key], value)) return false;
    dirtyKeys.add(key);
    store.setState({ [key]: value });
    return true;
  }

  function markLoaded(key: StorageKey) {
    loadedKeys.add(key);
    deferredChanges.delete(key);
    setUnreadable(key, false);
  }

  function setUnreadable(key: StorageKey, isUnreadable: boolean) {
    const { unreadableKeys } = store.getState();
    if (unreadableKeys.includes(key) === isUnreadable) return;
    const otherKeys = unreadableKeys.filter((other) => other !== key);
    store.setState({ unreadableKeys: isUnreadable ? [...otherKeys, key] : otherKeys });
  }

  async function readKey(key: StorageKey) {
    if (loadedKeys.has(key)) return;
    const text = await storage.getItem(key).catch(() => undefined);
    // `remove` or `overwrite` may have replaced the value during the read.
    if (loadedKeys.has(key)) return;
    if (text === undefined) return setUnreadable(key, true);

    const { value, isCorrupt } = parseStoredValue(key, text);
    const changes = deferredChanges.get(key) ?? [];
    store.setState({ [key]: value });
    markLoaded(key);
    for (const applyChange of changes) applyChange();
    if (isCorrupt && text !== null) recordCorruption(key, text);
  }

  /** The record is stored, because the process that finds the corruption may show no screen. */
  function recordCorruption(key: StorageKey, text: string) {
    corruptTextByKey.set(key, text);
    dirtyKeys.add(key);
    change('settings', (settings) => ({
      ...settings,
      corruptKeys: [...new Set([...settings.corruptKeys, key])],
    }));
  }

  async function writeChanges() {
    const results: boolean[] = [];
    for (const name of pendingRemovals) {
      const isRemoved = await succeeds(storage.removeItem(name));
      results.push(isRemoved);
      if (!isRemoved) break;
      pendingRemovals.delete(name);
    }
    // Settings go first: they record which of the other keys are about to be repaired.
    for (const key of [...STORAGE_KEYS].reverse()) results.push(await writeKey(key));

    const hasWriteFailed = results.includes(false);
    if (hasWriteFailed !== store.getState().hasWriteFailed) store.setState({ hasWriteFailed });
  }

  /** Returns false if a change is not stored. `key` then stays dirty for the next `writeChanges`. */
  async function writeKey(key: StorageKey): Promise<boolean> {
    const corruptText = corruptTextByKey.get(key);
    if (corruptText !== undefined) {
      if (!(await succeeds(storage.setItem(getCorruptCopyKey(key), corruptText)))) return false;
      corruptTextByKey.delete(key);
    }
    // A value that is written before its key's pending removal would be removed too.
    if (!dirtyKeys.has(key) || pendingRemovals.has(key)) return true;
    if (!loadedKeys.has(key)) return !store.getState().unreadableKeys.includes(key);

    dirtyKeys.delete(key);
    const isWritten = await succeeds(storage.setItem(key, JSON.stringify(store.getState()[key])));
    if (!isWritten && !pendingRemovals.has(key)) dirtyKeys.add(key);
    return isWritten;
  }

  const isLoaded = (key: StorageKey) => loadedKeys.has(key);

  return { isLoaded, load, update, remove, removeCorruptCopy, overwrite, flush };
}

function getCorruptCopyKey(key: StorageKey): string {
  return `${key}.corrupt`;
}

function succeeds(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

function isSameValue(left: unknown, right: unknown): boolean {
  if (!Array.isArray(left) || !Array.isArray(right)) return left === right;
  return left.length === right.length && left.every((item, index) => item === right[index]);
}
