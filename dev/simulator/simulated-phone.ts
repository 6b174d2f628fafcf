import { getConversationKey } from '@/engine/model/incoming-notification';
import { parseSnapshot } from '@/engine/notifications/parse-snapshot';
import { createSerialQueue } from '@/engine/serial-queue';
import type { Services } from '@/services/types';
import type { StoredData } from '@/store/app-state';
import { FakeServices } from '@/test/fakes/fake-services';

import { INSTALLED_APPS } from '../demo-data';
import { BrowserFileTransfer } from './browser-file-transfer';
import { BrowserStorage } from './browser-storage';
import { type SimulatedMessage, createSnapshot } from './simulated-message';
import { type SystemScreen, createSimulatorStore } from './simulator-state';

const MAX_MESSAGE_COUNT = 200;

/** Simulates Android: it owns the fakes, and outlives each app process that it hands them to. */
export class SimulatedPhone {
  readonly store = createSimulatorStore();
  readonly fakes = new FakeServices();
  readonly storage = new BrowserStorage();
  private enqueue = createSerialQueue();
  private resolveProcessStart = () => {};

  private readonly services: Services = {
    ...this.fakes,
    storage: this.storage,
    fileTransfer: new BrowserFileTransfer(),
    createId: () => crypto.randomUUID(),
    copyText: (text) => navigator.clipboard.writeText(text),
    openAppInfo: async () => this.openSystemScreen({ kind: 'appInfo' }),
    dateTimePicker: {
      pickDate: (initialDate) => this.pickDateOrTime('date', initialDate),
      pickTime: (initialDate) => this.pickDateOrTime('time', initialDate),
    },
  };

  constructor() {
    const { listener, clock, appDirectory } = this.fakes;
    appDirectory.apps = INSTALLED_APPS;
    clock.now = () => Date.now() + this.store.getState().clockOffsetMs;
    listener.openAccessSettings = () => this.openSystemScreen({ kind: 'access' });
    this.fakes.tile.setState = (isTileActive) => this.store.setState({ isTileActive });
    this.store.subscribe(() => this.applyState());
    this.applyState();
    this.holdEventsUntilProcessStart();
  }

  /** Called by the iframe each time it loads. */
  startProcess<Runtime>(createRuntime: (services: Services) => Runtime): Runtime {
    this.fakes.foregroundEvents.clear();
    this.fakes.listener.connectionEvents.clear();
    const runtime = createRuntime(this.services);
    this.resolveProcessStart();
    return runtime;
  }

  restartProcess({ isAppOpen }: { isAppOpen: boolean }) {
    this.holdEventsUntilProcessStart();
    this.store.setState(({ processId }) => ({
      processId: processId + 1,
      isAppOpen,
      systemScreen: null,
    }));
  }

  async loadData(data: StoredData) {
    this.store.setState({ hasAccess: true, isBound: true, isStorageFull: false, messages: [] });
    for (const [key, value] of Object.entries(data))
      await this.storage.setItem(key, JSON.stringify(value));
    this.restartProcess({ isAppOpen: true });
  }

  /** Changes what the owner can only change outside the app, and then returns to the app. */
  changeOutsideApp(fields: { hasAccess?: boolean; clockOffsetMs?: number; systemScreen?: null }) {
    this.store.setState(fields);
    this.fakes.foregroundEvents.emit();
  }

  setBound(isBound: boolean) {
    this.store.setState({ isBound });
    this.fakes.listener.connectionEvents.emit();
  }

  /** Resolves when every message and tile tap so far has been handled. */
  waitUntilIdle() {
    return this.enqueue(async () => {});
  }

  tapTile() {
    return this.enqueue(() => this.fakes.tile.tap());
  }

  receiveMessage(message: SimulatedMessage) {
    const { listener, clock } = this.fakes;
    const conversationKey = getConversationKey(message);
    const notification = parseSnapshot(createSnapshot(message, clock.now()));
    this.appendMessage(conversationKey, message.text, message.isOwn);

    return this.enqueue(async () => {
      listener.replyBehavior = message.failsToSend ? 'refuse' : 'grant';
      if (notification) await listener.emit(notification);
      for (const { text } of listener.replyCalls.splice(0)) {
        if (!message.failsToSend) this.appendMessage(conversationKey, text, true);
      }
    });
  }

  private applyState() {
    const { hasAccess, isBound, hasDoNotDisturb, isStorageFull, isTileActive } =
      this.store.getState();
    Object.assign(this.fakes.listener, { hasAccess, isBound, hasDoNotDisturb });
    this.fakes.tile.isActive = isTileActive;
    this.storage.isReadOnly = isStorageFull;
  }

  /** A new queue, because a task that the killed process was running never resolves. */
  private holdEventsUntilProcessStart() {
    const processStart = new Promise<void>((resolve) => (this.resolveProcessStart = resolve));
    this.enqueue = createSerialQueue();
    void this.enqueue(() => processStart);
  }

  private appendMessage(conversationKey: string, text: string, isOwn: boolean) {
    const message = { id: crypto.randomUUID(), conversationKey, text, isOwn };
    this.store.setState(({ messages }) => ({
      messages: [...messages, message].slice(-MAX_MESSAGE_COUNT),
    }));
  }

  private openSystemScreen(systemScreen: SystemScreen) {
    this.store.setState({ systemScreen });
  }

  private pickDateOrTime(kind: 'date' | 'time', initialDate: Date) {
    return new Promise<Date | null>((resolve) =>
      this.openSystemScreen({ kind, initialDate, resolve }),
    );
  }
}
