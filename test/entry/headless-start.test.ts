import { randomUUID } from 'node:crypto';
import { relative, resolve, sep } from 'node:path';

import { buildRules, buildServices } from '@/test/builders';
import { buildSnapshot, createNativeHost } from '@/test/native-host';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');

const UI_MODULE_PATTERNS = {
  router: /^node_modules\/(expo-router|react-native-screens)\//,
  screen: /^(app\/|components\/(?!shell\/app-root))/,
  animation: /^node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom)\//,
};

/** Evaluates the production entry in a new process, in which nothing is ever rendered. */
function startProcess(storage = buildStorage()) {
  const host = createNativeHost();
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  jest.doMock('@react-native-community/datetimepicker', () => ({}));
  jest.requireActual('@/index');
  return { ...host, storage };
}

function buildStorage() {
  const rules = buildRules({ trigger: 'meeting', reply: 'In a meeting' });
  return buildServices({ rules }).storage;
}

function getEvaluatedUiKinds(): string[] {
  const paths = Object.keys(require.cache).map((path) =>
    relative(PROJECT_DIRECTORY, path).replaceAll(sep, '/'),
  );
  return Object.entries(UI_MODULE_PATTERNS)
    .filter(([, pattern]) => paths.some((path) => pattern.test(path)))
    .map(([kind]) => kind);
}

describe('the production entry', () => {
  it('registers the root component', () => {
    expect(startProcess().appRegistry.getAppKeys()).toContain('main');
  });

  it('answers a snapshot through the native module, with its deliveryId', async () => {
    const { nativeModule, runNotificationTask } = startProcess();
    await runNotificationTask('delivery-1', buildSnapshot('Meeting at 3?'));
    expect(nativeModule.reply.mock.calls).toEqual([['delivery-1', 'In a meeting']]);
  });

  it('has stored the log entry when the task finishes', async () => {
    const { storage, runNotificationTask } = startProcess();
    await runNotificationTask('delivery-1', buildSnapshot('Meeting at 3?'));
    expect(storage.readJson('log')).toMatchObject([{ outcome: 'replied', ruleId: 'rule-1' }]);
  });

  it('logs a rejected native reply as a send error', async () => {
    const { nativeModule, storage, runNotificationTask } = startProcess();
    nativeModule.reply.mockRejectedValue(new Error('Intent was cancelled'));
    await runNotificationTask('delivery-1', buildSnapshot('Meeting at 3?'));
    expect(storage.readJson('log')).toMatchObject([{ outcome: 'failed', reason: 'sendError' }]);
  });
});

describe('the tile task', () => {
  it('updates the tile', async () => {
    const { nativeModule, runTileTask } = startProcess();
    await runTileTask(false);
    expect(nativeModule.setTileState).toHaveBeenLastCalledWith(false);
  });

  it('pauses the replies of a later process', async () => {
    const storage = buildStorage();
    await startProcess(storage).runTileTask(false);
    const { nativeModule, runNotificationTask } = startProcess(storage);
    await runNotificationTask('delivery-1', buildSnapshot('Meeting at 3?'));
    expect(nativeModule.reply).not.toHaveBeenCalled();
    expect(storage.readJson('log')).toMatchObject([{ reason: 'paused' }]);
  });
});

describe('router, screen and animation modules', () => {
  it('are not evaluated by a headless start', async () => {
    const { runNotificationTask, runTileTask } = startProcess();
    await runNotificationTask('delivery-1', buildSnapshot('Meeting at 3?'));
    await runTileTask(false);
    expect(getEvaluatedUiKinds()).toEqual([]);
  });

  it('are detected by the same check once a route is imported', () => {
    startProcess();
    jest.requireActual('@/app/_layout');
    expect(getEvaluatedUiKinds()).toEqual(['router', 'screen', 'animation']);
  });
});
