import { createRuleDraft } from '@/engine/model/rule';
import { STORAGE_KEYS, type StorageKey } from '@/engine/model/settings';
import {
  buildLogEntry,
  buildRules,
  buildServices,
  getReplyTexts,
  receiveMessage,
} from '@/test/builders';
import { launchApp } from '@/test/faults/launch-app';

import { needsOnboarding } from './app-state';
import { createRuntime } from './create-runtime';

const DRAFT = createRuleDraft({ name: 'Rule 1', matchType: 'all', reply: 'Later' });

function buildServicesWithUnreadable(key: StorageKey) {
  const services = buildServices({
    rules: buildRules({ matchType: 'all' }),
    log: [buildLogEntry()],
    cooldowns: [],
  });
  services.storage.unreadableKeys.add(key);
  return services;
}

describe('background handling after a rejected read', () => {
  it.each(STORAGE_KEYS)('does not write "%s"', async (key) => {
    const services = buildServicesWithUnreadable(key);
    const storedText = services.storage.values.get(key);
    createRuntime(services);
    await receiveMessage(services);
    expect(services.storage.values.get(key)).toBe(storedText);
  });

  it.each(['rules', 'watchedApps', 'cooldowns'] as const)(
    'logs a storage error in place of a reply without "%s"',
    async (key) => {
      const services = buildServicesWithUnreadable(key);
      const { store } = createRuntime(services);
      await receiveMessage(services);
      expect(getReplyTexts(services)).toEqual([]);
      expect(store.getState().log[0]).toMatchObject({ outcome: 'failed', reason: 'storageError' });
    },
  );

  it('neither replies nor logs without "settings"', async () => {
    const services = buildServicesWithUnreadable('settings');
    createRuntime(services);
    await receiveMessage(services);
    expect(getReplyTexts(services)).toEqual([]);
    expect(services.storage.readJson('log')).toEqual([buildLogEntry()]);
  });

  it.each(['settings', 'rules', 'watchedApps', 'cooldowns'] as const)(
    'reads "%s" again for the next message',
    async (key) => {
      const services = buildServicesWithUnreadable(key);
      createRuntime(services);
      await receiveMessage(services, { conversationTitle: 'Ana' });
      services.storage.unreadableKeys.clear();
      await receiveMessage(services);
      expect(getReplyTexts(services)).toEqual(['Reply 1']);
    },
  );

  it('replies without the log, and adds the entry once the log can be read', async () => {
    const services = buildServicesWithUnreadable('log');
    const { actions } = createRuntime(services);
    await receiveMessage(services);
    services.storage.unreadableKeys.clear();
    await actions.launch();
    expect(services.storage.readJson('log')).toMatchObject([
      { outcome: 'replied' },
      { id: 'entry-1' },
    ]);
  });
});

describe('onboarding after a rejected read', () => {
  it.each(STORAGE_KEYS)('is shown for "%s" until the owner finishes it', async (key) => {
    const { actions, store } = await launchApp(buildServicesWithUnreadable(key));
    expect(needsOnboarding(store.getState())).toBe(true);
    await actions.endOnboarding({ isSkipped: false });
    expect(needsOnboarding(store.getState())).toBe(false);
  });

  it('keeps stored rules that are still unreadable', async () => {
    const services = buildServicesWithUnreadable('rules');
    const { actions } = await launchApp(services);
    actions.saveRule(DRAFT);
    await actions.endOnboarding({ isSkipped: false });
    expect(services.storage.readJson('rules')).toMatchObject([{ id: 'rule-1' }]);
  });

  it('recovers a key that has become readable', async () => {
    const services = buildServicesWithUnreadable('rules');
    const { actions, store } = await launchApp(services);
    services.storage.unreadableKeys.clear();
    await actions.endOnboarding({ isSkipped: false });
    expect(store.getState()).toMatchObject({ rules: [{ id: 'rule-1' }], unreadableKeys: [] });
  });

  it('keeps a stored pause if the settings have become readable', async () => {
    const services = buildServices({ settings: { masterOn: false } });
    services.storage.unreadableKeys.add('settings');
    const { actions, store } = await launchApp(services);
    services.storage.unreadableKeys.clear();
    await actions.endOnboarding({ isSkipped: false });
    expect(store.getState().settings.masterOn).toBe(false);
  });

  it('replaces settings that are still unreadable, so that replies resume', async () => {
    const services = buildServicesWithUnreadable('settings');
    await (await launchApp(services)).actions.endOnboarding({ isSkipped: false });
    await receiveMessage(services);
    expect(getReplyTexts(services)).toEqual(['Reply 1']);
  });
});

describe('a rule that is saved while the rules are unreadable', () => {
  async function saveWhileUnreadable() {
    const services = buildServicesWithUnreadable('rules');
    const runtime = await launchApp(services);
    runtime.actions.saveRule(DRAFT);
    await runtime.actions.retryStorage();
    return { ...runtime, services };
  }

  it('raises the notice of a failed write', async () => {
    const { store } = await saveWhileUnreadable();
    expect(store.getState().hasWriteFailed).toBe(true);
  });

  it('joins the stored rules under a unique name once they can be read', async () => {
    const { services, actions } = await saveWhileUnreadable();
    services.storage.unreadableKeys.clear();
    await actions.refresh();
    expect(services.storage.readJson('rules')).toMatchObject([
      { name: 'Rule 1' },
      { name: 'Rule 1 (2)', position: 2 },
    ]);
  });

  it('is dropped if the stored rules leave no room for it', async () => {
    const { services, actions } = await saveWhileUnreadable();
    services.storage.seed({ rules: buildRules(...Array(1000).fill({})) });
    services.storage.unreadableKeys.clear();
    await actions.refresh();
    expect(services.storage.readJson('rules')).toHaveLength(1000);
  });

  it('replaces the stored rules when the owner discards them', async () => {
    const { services, actions, store } = await saveWhileUnreadable();
    await actions.discardUnreadableData();
    expect(services.storage.readJson('rules')).toMatchObject([DRAFT]);
    expect(store.getState()).toMatchObject({ unreadableKeys: [], hasWriteFailed: false });
  });
});

describe('discarding unreadable data', () => {
  it('spares a key that has become readable', async () => {
    const services = buildServicesWithUnreadable('rules');
    const { actions, store } = await launchApp(services);
    services.storage.unreadableKeys.clear();
    await actions.discardUnreadableData();
    expect(store.getState().rules).toHaveLength(1);
  });

  it('does not resume replies before onboarding if the settings are unreadable', async () => {
    const services = buildServicesWithUnreadable('settings');
    await (await launchApp(services)).actions.discardUnreadableData();
    await receiveMessage(services);
    expect(getReplyTexts(services)).toEqual([]);
  });
});
