import type { AppRegistry } from 'react-native';

import { CHAT_APP } from './builders';

export const NOTIFICATION_KEY = '0|com.example.chat|42';

/** Returns what Kotlin copies from a direct message that is posted now. */
export function buildSnapshot(text: string) {
  return {
    packageName: CHAT_APP.packageName,
    key: NOTIFICATION_KEY,
    postedAt: Date.now(),
    category: 'msg',
    title: 'Sam R',
    text,
    hasRemoteInput: true,
  };
}

/**
 * Empties the module registry, as a new process would, and simulates Android: the Kotlin module
 * and the caller of React Native's own `AppRegistry.startHeadlessTask`.
 */
export function createNativeHost() {
  const nativeModule = {
    isAccessGranted: () => true,
    isConnected: () => true,
    isDoNotDisturbOn: () => false,
    getAppLabel: async () => CHAT_APP.label,
    reply: jest.fn(async (_deliveryId: string, _text: string) => {}),
    setTileState: jest.fn(),
  };
  const finishCallbacks: (() => void)[] = [];

  jest.resetModules();
  jest.doMock('expo', () => {
    const expo = jest.requireActual('expo');
    const requireNativeModule = (name: string) =>
      name === 'NotificationListener' ? nativeModule : expo.requireNativeModule(name);
    return { ...expo, requireNativeModule };
  });
  jest.doMock('react-native/Libraries/ReactNative/NativeHeadlessJsTaskSupport', () => ({
    __esModule: true,
    default: { notifyTaskFinished: (taskId: number) => finishCallbacks[taskId]?.() },
  }));
  const appRegistry: typeof AppRegistry = jest.requireActual('react-native').AppRegistry;

  /** Resolves when React Native reports the task as finished. */
  function runTask(taskName: string, data: object): Promise<void> {
    return new Promise((resolve) => {
      const taskId = finishCallbacks.push(resolve) - 1;
      appRegistry.startHeadlessTask(taskId, taskName, data);
    });
  }

  return {
    nativeModule,
    appRegistry,
    runNotificationTask: (deliveryId: string, snapshot: unknown) =>
      runTask('AwaynoteNotification', { deliveryId, snapshot }),
    runTileTask: (masterOn: boolean) => runTask('AwaynoteTile', { masterOn }),
  };
}
