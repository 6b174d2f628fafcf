import { useCallback, useState } from 'react';

import { useFocusEffect } from 'expo-router';

import { type WatchedApp, findApp } from '@/engine/model/watched-app';
import { useStoreSelector } from '@/hooks/use-runtime';

/**
 * Returns the known apps as they were before the owner toggled them, until `unpinApps` is called or
 * the screen loses focus. A row that changed section would put another app under a second tap.
 */
export function usePinnedApps() {
  const knownApps = useStoreSelector((state) => state.watchedApps);
  // Null marks an app that was not known before it was toggled.
  const [pinnedApps, setPinnedApps] = useState<Record<string, WatchedApp | null>>({});
  const unpinApps = useCallback(() => setPinnedApps({}), []);
  useFocusEffect(useCallback(() => unpinApps, [unpinApps]));

  return {
    apps: knownApps.flatMap((app) =>
      app.packageName in pinnedApps ? (pinnedApps[app.packageName] ?? []) : app,
    ),
    pinApp: (packageName: string) =>
      setPinnedApps({ [packageName]: findApp(knownApps, packageName) ?? null, ...pinnedApps }),
    unpinApps,
  };
}
