import { useEffect, useState } from 'react';

import { findApp } from '@/engine/model/watched-app';
import type { AppDirectory } from '@/services/types';
import type { AppState } from '@/store/app-state';

import { useServices, useStoreSelector } from './use-runtime';

const iconRequestByPackage = new Map<string, Promise<string | null>>();

export function selectAppLabel(state: AppState, packageName: string): string {
  const installedApp = state.installedApps?.find((app) => app.packageName === packageName);
  return (installedApp ?? findApp(state.watchedApps, packageName))?.label ?? packageName;
}

/** False while the list of installed apps is unknown. */
export function selectIsAppMissing(state: AppState, packageName: string): boolean {
  return state.installedApps?.every((app) => app.packageName !== packageName) ?? false;
}

export function useAppLabel(packageName: string): string {
  return useStoreSelector((state) => selectAppLabel(state, packageName));
}

export function useAppIconUri(packageName: string): string | null {
  const { appDirectory } = useServices();
  const [icon, setIcon] = useState<{ packageName: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    void requestIcon(appDirectory, packageName).then((uri) => {
      if (isCurrent && uri) setIcon({ packageName, uri });
    });
    return () => {
      isCurrent = false;
    };
  }, [appDirectory, packageName]);

  // A recycled list row still holds the icon of its previous app.
  return icon?.packageName === packageName ? icon.uri : null;
}

function requestIcon(appDirectory: AppDirectory, packageName: string): Promise<string | null> {
  const request =
    iconRequestByPackage.get(packageName) ??
    appDirectory.getAppIconUri(packageName).catch(() => null);
  iconRequestByPackage.set(packageName, request);
  return request;
}
