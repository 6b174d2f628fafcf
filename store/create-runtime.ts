import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services/types';

import { type AppState, INITIAL_STATE, areSettingsTrusted } from './app-state';
import { createLifecycleActions } from './lifecycle-actions';
import { createNotificationHandler } from './notification-handler';
import { createPersistence } from './persistence';
import { createRepostFilter } from './repost-filter';
import { createRuleActions } from './rule-actions';
import { createSettingsActions } from './settings-actions';
import type { StoreContext } from './store-context';
import { createTransferActions } from './transfer-actions';

export type Runtime = ReturnType<typeof createRuntime>;
export type Actions = Runtime['actions'];

/**
 * Creates the store that the screens and the headless tasks of one process share, and subscribes it
 * to notifications and to the Quick Settings tile. It needs no mounted screen.
 */
export function createRuntime(services: Services) {
  const store = createStore<AppState>()(() => INITIAL_STATE);
  const persistence = createPersistence(store, services.storage);
  const context: StoreContext = {
    store,
    services,
    persistence,
    repostFilter: createRepostFilter(),
    deletionCount: 0,
    lastPrunedAt: null,
  };
  const actions = {
    ...createLifecycleActions(context),
    ...createRuleActions(context),
    ...createSettingsActions(context),
    ...createTransferActions(context),
  };

  const updateTile = (state: AppState) =>
    services.tile.setState(state.settings.masterOn && areSettingsTrusted(state));

  store.subscribe((state, previousState) => {
    const hasChanged =
      state.settings !== previousState.settings ||
      state.isHydrated !== previousState.isHydrated ||
      areSettingsTrusted(state) !== areSettingsTrusted(previousState);
    if (hasChanged) updateTile(state);
  });
  services.tile.onToggle(actions.setMasterOn);
  services.listener.onNotification(createNotificationHandler(context));

  return { store, actions, services };
}
