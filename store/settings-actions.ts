import { MAX_STORED_BYTES } from '@/engine/limits';
import { normalizeName } from '@/engine/matching/normalize';
import {
  type LogRetentionDays,
  STORAGE_KEYS,
  type Settings,
  type SortMode,
} from '@/engine/model/settings';
import { findApp } from '@/engine/model/watched-app';
import { measureItem } from '@/engine/serialized-size';
import { toIsoString } from '@/engine/time';
import type { InstalledApp } from '@/services/types';

import { pruneData } from './prune';
import type { StoreContext } from './store-context';

/** Leaves a margin for the other fields, whose changes are never refused. */
const MAX_SETTINGS_BYTES = MAX_STORED_BYTES - 200;

export function createSettingsActions(context: StoreContext) {
  const { store, services, persistence } = context;
  const changeSettings = (fields: Partial<Settings>) =>
    persistence.update('settings', (settings) => ({ ...settings, ...fields }));

  return {
    setMasterOn: (masterOn: boolean) => changeSettings({ masterOn }),
    setSortMode: (sortMode: SortMode) => changeSettings({ sortMode }),
    restartOnboarding: () => changeSettings({ onboardingDone: false }),

    async endOnboarding({ isSkipped }: { isSkipped: boolean }) {
      await persistence.load(STORAGE_KEYS);
      store.setState({ isReadFailureAcknowledged: true });
      const isUnreadable = store.getState().unreadableKeys.includes('settings');
      await Promise.all([
        isUnreadable && persistence.overwrite('settings'),
        changeSettings({ onboardingDone: true, onboardingSkipped: isSkipped, corruptKeys: [] }),
        pruneData(context),
      ]);
    },

    async setLogRetention(logRetentionDays: LogRetentionDays) {
      await Promise.all([
        changeSettings({ logRetentionDays }),
        logRetentionDays === 0 ? persistence.remove(['log']) : pruneData(context),
      ]);
    },

    async setStorePreview(storePreview: boolean) {
      await Promise.all([changeSettings({ storePreview }), pruneData(context)]);
      // The previews in an unreadable log can only be erased together with it.
      if (!storePreview && store.getState().unreadableKeys.includes('log')) {
        await persistence.remove(['log']);
      }
    },

    /** Returns false, and changes nothing, if the list is full. */
    setConversationExcluded(conversationKey: string, isExcluded: boolean): boolean {
      const updater = (settings: Settings): Settings => {
        const otherKeys = settings.excludedConversations.filter(
          (key) => normalizeName(key) !== normalizeName(conversationKey),
        );
        const excludedConversations = isExcluded ? [...otherKeys, conversationKey] : otherKeys;
        return { ...settings, excludedConversations };
      };
      if (isExcluded && measureItem(updater(store.getState().settings)) > MAX_SETTINGS_BYTES) {
        return false;
      }
      void persistence.update('settings', updater);
      return true;
    },

    setAppWatched({ packageName, label }: InstalledApp, watched: boolean) {
      const firstSeenAt = toIsoString(services.clock.now());
      return persistence.update('watchedApps', (apps) =>
        findApp(apps, packageName)
          ? apps.map((app) => (app.packageName === packageName ? { ...app, label, watched } : app))
          : [...apps, { packageName, label, watched, firstSeenAt }],
      );
    },
  };
}
