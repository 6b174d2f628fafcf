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
    await persistence.flush();
  }

  /** Runs on launch and on each return to the foreground. */
  async function refresh() {
    refreshListenerStatus();
    await retryStorage();
    const pruning = pruneData(context);
    store.setState({ isHydrated: true });
    await Promise.all([pruning, refreshInstalledApps()]);
  }

  function deleteCachedFiles() {
    try {
      services.fileTransfer.deleteExportedFiles();
      services.fileTransfer.deletePickedFiles();
    } catch {
      // The next launch tries again.
    }
  }

  return {
    refreshListenerStatus,
    refreshInstalledApps,
    retryStorage,
    refresh,

    /** Runs once per process when the first screen mounts. A share target may still read later. */
    launch() {
      if (!store.getState().isHydrated) deleteCachedFiles();
      return refresh();
    },

    async discardUnreadableData() {
      await Promise.all(store.getState().unreadableKeys.map(persistence.overwrite));
    },

    clearLog: () => persistence.remove(['log']),

    deleteAllData() {
      context.deletionCount += 1;
      repostFilter.clear();
      deleteCachedFiles();
      return persistence.remove(STORAGE_KEYS);
    },
  };
}
