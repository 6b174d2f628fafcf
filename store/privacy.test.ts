import { buildLogEntry, buildRules, buildServices, receiveMessage } from '@/test/builders';
import type { FakeServices } from '@/test/fakes/fake-services';
import { launchApp, launchSimulatedProcess } from '@/test/faults/launch-app';

import { type Actions, createRuntime } from './create-runtime';

const PREVIEW = 'are you free?';

function getStoredText(services: FakeServices): string {
  return [...services.storage.values.values()].join('\n');
}

function buildServicesWithLog() {
  return buildServices({ log: [buildLogEntry({ replyPreview: PREVIEW })] });
}

describe('a log entry', () => {
  it.each([
    ['notWatched', true],
    ['paused', false],
  ])('with the reason %s holds no title or text of an unwatched app', async (reason, masterOn) => {
    const services = buildServices({ watchedApps: [], settings: { masterOn } });
    createRuntime(services);
    await receiveMessage(services);
    expect(services.storage.readJson('log')).toMatchObject([
      { reason, conversationKey: 'com.example.chat|' },
    ]);
    expect(getStoredText(services)).not.toMatch(/Sam R|are you free/);
  });

  it('holds the first 80 characters of the message', async () => {
    const services = buildServices();
    createRuntime(services);
    await receiveMessage(services, { text: '😀'.repeat(81) });
    expect(services.storage.readJson('log')).toMatchObject([{ preview: '😀'.repeat(80) }]);
  });

  it('holds no text while previews are off', async () => {
    const services = buildServices({
      rules: buildRules({ matchType: 'all' }),
      settings: { storePreview: false },
    });
    createRuntime(services);
    await receiveMessage(services);
    expect(services.storage.values.get('log')).not.toMatch(/are you free|Reply 1/);
  });

  it('is not created while the log is off', async () => {
    const services = buildServices({ settings: { logRetentionDays: 0 } });
    createRuntime(services);
    await receiveMessage(services);
    expect(services.storage.readJson('log')).toBeNull();
  });
});

describe.each<[string, (actions: Actions) => Promise<void>]>([
  ['turning previews off', (actions) => actions.setStorePreview(false)],
  ['turning the log off', (actions) => actions.setLogRetention(0)],
  ['clearing the log', (actions) => actions.clearLog()],
])('%s', (_description, erase) => {
  it('erases the stored previews', async () => {
    const services = buildServicesWithLog();
    await erase((await launchApp(services)).actions);
    expect(getStoredText(services)).not.toContain(PREVIEW);
  });

  it('erases the corrupt copy of the log', async () => {
    const services = buildServices();
    services.storage.values.set('log.corrupt', `[{"preview":"${PREVIEW}`);
    await erase((await launchApp(services)).actions);
    expect(getStoredText(services)).not.toContain(PREVIEW);
  });

  it('erases the previews that a read in flight returns', async () => {
    const services = buildServicesWithLog();
    services.storage.unreadableKeys.add('log');
    const process = await launchSimulatedProcess(services);
    services.storage.unreadableKeys.clear();
    void process.runtime.actions.refresh();
    await process.runUntil((call) => call.type === 'read');
    void erase(process.runtime.actions);
    await process.runUntilIdle();
    expect(JSON.stringify(process.runtime.store.getState().log)).not.toContain(PREVIEW);
  });

  it('erases the previews of an unreadable log', async () => {
    const services = buildServicesWithLog();
    services.storage.unreadableKeys.add('log');
    await erase((await launchApp(services)).actions);
    expect(getStoredText(services)).not.toContain(PREVIEW);
  });
});

describe('an erasure of previews that the death of the process interrupts', () => {
  async function interruptErasure() {
    const services = buildServicesWithLog();
    services.storage.values.set('log.corrupt', PREVIEW);
    const process = await launchSimulatedProcess(services);
    void process.runtime.actions.setStorePreview(false);
    await process.runUntil((call) => call.type === 'write' && call.key === 'log');
    return services;
  }

  it('shows no preview at the next launch', async () => {
    const { store, actions } = createRuntime(await interruptErasure());
    const shownPreviews = new Set<string | null | undefined>();
    store.subscribe(({ isHydrated, log }) => isHydrated && shownPreviews.add(log[0]?.preview));
    await actions.launch();
    expect([...shownPreviews]).toEqual([null]);
  });

  it('is completed by a headless start, even for a notification that is dropped', async () => {
    const services = await interruptErasure();
    createRuntime(services);
    await receiveMessage(services, { packageName: 'com.example.news', isMessagingStyle: false });
    expect(getStoredText(services)).not.toContain(PREVIEW);
  });

  it('is completed although previews are turned on before the log can be read', async () => {
    const services = await interruptErasure();
    services.storage.unreadableKeys.add('log');
    const { actions } = await launchApp(services);
    await actions.setStorePreview(true);
    services.storage.unreadableKeys.clear();
    await actions.refresh();
    expect(getStoredText(services)).not.toContain(PREVIEW);
  });
});

it('keeps the entries when previews are turned off', async () => {
  const services = buildServicesWithLog();
  await (await launchApp(services)).actions.setStorePreview(false);
  expect(services.storage.readJson('log')).toEqual([buildLogEntry({ preview: null })]);
});
