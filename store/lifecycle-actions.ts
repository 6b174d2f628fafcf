import { STORAGE_KEYS } from '@/engine/model/settings';

import { pruneData } from './prune';
import type { StoreContext } from './store-context';

export function createLifecycleActions(context: StoreContext) {
  const { store, services, persistence, repostFilter } = context;

  function refreshListenerStatus() {
    const { listener } = services;
    store.setState({
      isAccessGranted: listener.isAccessGranted(),
      isConnected: listener.isConnected(),
    });
  }

  async function refreshInstalledApps() {
    try {
      const installedApps = await services.appDirectory.listInstalledApps();
      store.setState({ installedApps, hasAppListFailed: false });
    } catch {
      store.setState({ hasAppListFailed: true });
    }
  }

  /** Reads the keys that failed to read, and writes the changes that failed to write. */
  async function retryStorage() {
    await persistence.load(STORAGE_KEYS);
    const pruning = pruneData(context);
    store.setState({ isHydrated: true });
    await Promise.all([pruning, persistence.flush()]);
  }

  /** Runs on launch and on each return to the foreground. */
  async function refresh() {
    refreshListenerStatus();
    await retryStorage();
    await refreshInstalledApps();
  }

  function deleteExportedFiles() {
    try {
      services.fileTransfer.deleteExportedFiles();
    } catch {
      // A remaining cache file must not fail the action. The next launch deletes it.
    }
  }

  return {
    refreshListenerStatus,
    refreshInstalledApps,
    retryStorage,
    refresh,

    /** Runs once per process when the first screen mounts. A share target may still read later. */
    launch() {
      if (!store.getState().isHydrated) deleteExportedFiles();
      return refresh();
    },

    /** Only `endOnboarding` replaces unreadable settings, because their defaults resume replies. */
    async discardUnreadableData() {
      await retryStorage();
      const keys = store.getState().unreadableKeys.filter((key) => key !== 'settings');
      await Promise.all(keys.map(persistence.overwrite));
    },

    clearLog: () => persistence.remove(['log']),

    deleteAllData() {
      context.deletionCount += 1;
      repostFilter.clear();
      deleteExportedFiles();
      return persistence.remove(STORAGE_KEYS);
    },
  };
}
