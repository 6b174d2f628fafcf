import type { StoreApi } from 'zustand/vanilla';

import type { CooldownMark } from '@/engine/model/cooldown-mark';
import type { LogEntry } from '@/engine/model/log-entry';
import type { Rule } from '@/engine/model/rule';
import { DEFAULT_SETTINGS, type Settings, type StorageKey } from '@/engine/model/settings';
import type { WatchedApp } from '@/engine/model/watched-app';
import type { InstalledApp } from '@/services/types';

/** The value of each storage key. */
export interface StoredData {
  /** In `position` order. */
  rules: Rule[];
  watchedApps: WatchedApp[];
  /** Newest first. */
  log: LogEntry[];
  /** Oldest first. */
  cooldowns: CooldownMark[];
  settings: Settings;
}

export interface AppState extends StoredData {
  /** True once every key has been read or has failed to read. */
  isHydrated: boolean;
  /** The keys whose last read was rejected. They are not written until a read succeeds. */
  unreadableKeys: StorageKey[];
  /** True once the owner has been through onboarding with the current `unreadableKeys`. */
  isReadFailureAcknowledged: boolean;
  hasWriteFailed: boolean;
  isAccessGranted: boolean;
  isConnected: boolean;
  /** Null until the list has loaded. */
  installedApps: InstalledApp[] | null;
  hasAppListFailed: boolean;
}

export type StateStore = StoreApi<AppState>;

export const EMPTY_DATA: StoredData = {
  rules: [],
  watchedApps: [],
  log: [],
  cooldowns: [],
  settings: DEFAULT_SETTINGS,
};

export const INITIAL_STATE: AppState = {
  ...EMPTY_DATA,
  isHydrated: false,
  unreadableKeys: [],
  isReadFailureAcknowledged: false,
  hasWriteFailed: false,
  isAccessGranted: false,
  isConnected: false,
  installedApps: null,
  hasAppListFailed: false,
};

/** False if the stored settings are lost: the owner may have paused replies or turned the log off. */
export function areSettingsTrusted({ unreadableKeys, settings }: AppState): boolean {
  return !unreadableKeys.includes('settings') && !settings.corruptKeys.includes('settings');
}

export function needsOnboarding(state: AppState): boolean {
  const { settings, unreadableKeys, isReadFailureAcknowledged } = state;
  return (
    !settings.onboardingDone ||
    settings.corruptKeys.length > 0 ||
    (unreadableKeys.length > 0 && !isReadFailureAcknowledged)
  );
}
