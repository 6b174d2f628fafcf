import { createRuleDraft } from '@/engine/model/rule';
import { STORAGE_KEYS } from '@/engine/model/settings';
import {
  CHAT_APP,
  buildLogEntry,
  buildRule,
  buildRules,
  buildServices,
  getReplyTexts,
  receiveMessage,
} from '@/test/builders';
import { launchApp, launchSimulatedProcess } from '@/test/faults/launch-app';
import { SimulatedProcess } from '@/test/faults/simulated-process';

import { needsOnboarding } from './app-state';
import { createRuntime } from './create-runtime';

const DRAFT = createRuleDraft({ name: 'Away', matchType: 'all', reply: 'Later' });

function buildPopulatedServices() {
  return buildServices({ rules: buildRules({ matchType: 'all' }), log: [buildLogEntry()] });
}

describe('a fresh install', () => {
  it('shows onboarding with the default settings and writes nothing', async () => {
    const services = buildServices();
    services.storage.values.clear();
    const state = (await launchApp(services)).store.getState();
    expect(needsOnboarding(state)).toBe(true);
    expect(state.settings).toMatchObject({
      masterOn: true,
      logRetentionDays: 7,
      storePreview: true,
    });
    expect(services.storage.values.size).toBe(0);
  });
});

describe('an unparseable value', () => {
  it.each(STORAGE_KEYS)('of "%s" is copied, and leads to onboarding with a notice', async (key) => {
    const services = buildPopulatedServices();
    services.storage.values.set(key, '{broken');
    const state = (await launchApp(services)).store.getState();
    expect(services.storage.values.get(`${key}.corrupt`)).toBe('{broken');
    expect(state.settings.corruptKeys).toEqual([key]);
    expect(needsOnboarding(state)).toBe(true);
  });

  it('leaves the other keys their data', async () => {
    const services = buildPopulatedServices();
    services.storage.values.set('rules', 'null');
    const { store } = await launchApp(services);
    expect(store.getState()).toMatchObject({
      rules: [],
      log: [buildLogEntry()],
      watchedApps: [CHAT_APP],
    });
  });

  it('costs only the invalid rule', async () => {
    const services = buildServices();
    services.storage.seed({ rules: [{ ...buildRule(), matchType: 'like' }, buildRule({}, 2)] });
    const { store } = await launchApp(services);
    expect(store.getState().rules).toMatchObject([{ id: 'rule-2', position: 1 }]);
  });

  it('is not overwritten until its copy is stored', async () => {
    const services = buildServices();
    services.storage.values.set('rules', '{broken');
    const process = new SimulatedProcess(services);
    void process.runtime.actions.launch();
    await process.runUntil((call) => call.type === 'write' && call.key === 'rules.corrupt');
    await process.completeCall('reject');
    await process.runUntil((call) => call.type === 'write' && call.key === 'rules');
    expect(services.storage.values.get('rules.corrupt')).toBe('{broken');
  });

  it('that a headless task finds is reported at the next launch', async () => {
    const services = buildServices();
    services.storage.values.set('rules', '{broken');
    createRuntime(services);
    await receiveMessage(services);
    expect((await launchApp(services)).store.getState().settings.corruptKeys).toEqual(['rules']);
  });
});

describe('unparseable settings', () => {
  it.each(['{broken', '[]', '{"onboardingDone":true,"masterOn":"no"}'])(
    'like %s stop replies and logging across restarts',
    async (text) => {
      const services = buildServices({ rules: buildRules({ matchType: 'all' }) });
      services.storage.values.set('settings', text);
      await launchApp(services);
      createRuntime(services);
      await receiveMessage(services);
      expect(getReplyTexts(services)).toEqual([]);
      expect(services.storage.readJson('log')).toBeNull();
    },
  );

  it('stop blocking replies after onboarding', async () => {
    const services = buildPopulatedServices();
    services.storage.values.set('settings', '{broken');
    await (await launchApp(services)).actions.endOnboarding({ isSkipped: false });
    createRuntime(services);
    await receiveMessage(services);
    expect(getReplyTexts(services)).toEqual(['Reply 1']);
  });
});

describe('a failed write', () => {
  async function saveToReadOnlyStorage() {
    const services = buildServices();
    const runtime = await launchApp(services);
    services.storage.isReadOnly = true;
    runtime.actions.saveRule(DRAFT);
    await runtime.actions.retryStorage();
    return { ...runtime, services };
  }

  it('stays in memory and raises the notice', async () => {
    const { store } = await saveToReadOnlyStorage();
    expect(store.getState()).toMatchObject({ rules: [DRAFT], hasWriteFailed: true });
  });

  it('is retried with the next change, even of another key', async () => {
    const { services, actions, store } = await saveToReadOnlyStorage();
    services.storage.isReadOnly = false;
    await actions.setSortMode('name');
    expect(services.storage.readJson('rules')).toMatchObject([DRAFT]);
    expect(store.getState().hasWriteFailed).toBe(false);
  });
});

it('starts no write until the previous one has finished', async () => {
  const services = buildServices();
  const process = await launchSimulatedProcess(services);
  void process.runtime.actions.setSortMode('name');
  await process.runUntil((call) => call.type === 'write');
  void process.runtime.actions.setSortMode('newest');
  await process.runUntil((call) => call.type === 'write');
  expect(process.pendingCalls).toHaveLength(1);
  await process.runUntilIdle();
  expect(services.storage.readJson('settings')).toMatchObject({ sortMode: 'newest' });
});

describe('"Delete all data"', () => {
  it('removes every key, corrupt copy and exported file', async () => {
    const services = buildPopulatedServices();
    for (const key of STORAGE_KEYS) services.storage.values.set(`${key}.corrupt`, '{broken');
    const { actions } = await launchApp(services);
    await actions.exportRules();
    await actions.deleteAllData();
    expect(services.storage.values.size).toBe(0);
    expect(services.fileTransfer.exportedFiles).toEqual([]);
  });

  it('returns to onboarding with empty lists', async () => {
    const { actions, store } = await launchApp(buildPopulatedServices());
    await actions.deleteAllData();
    expect(store.getState()).toMatchObject({ rules: [], watchedApps: [], log: [], cooldowns: [] });
    expect(needsOnboarding(store.getState())).toBe(true);
  });

  it.each(['execute', 'reject'] as const)(
    'leaves no key behind a write in flight that ends by "%s"',
    async (outcome) => {
      const services = buildPopulatedServices();
      const process = await launchSimulatedProcess(services);
      process.runtime.actions.saveRule(DRAFT);
      await process.runUntil((call) => call.type === 'write');
      void process.runtime.actions.deleteAllData();
      await process.completeCall(outcome);
      await process.runUntilIdle();
      expect(services.storage.values.size).toBe(0);
    },
  );

  it('cannot resume paused replies if the process dies halfway', async () => {
    const services = buildServices({
      rules: buildRules({ matchType: 'all' }),
      settings: { masterOn: false },
    });
    const process = await launchSimulatedProcess(services);
    void process.runtime.actions.deleteAllData();
    await process.runUntil((call) => call.type === 'remove' && call.key === 'settings');
    await process.executeCallUnobserved();
    createRuntime(services);
    await receiveMessage(services);
    expect(getReplyTexts(services)).toEqual([]);
  });
});
