import type {
  AppDirectory,
  Clock,
  DateTimePicker,
  HapticEvent,
  InstalledApp,
  QuickSettingsTile,
  Services,
} from '@/services/types';

import { Emitter } from './emitter';
import { FakeFileTransfer } from './fake-file-transfer';
import { FakeListener } from './fake-listener';
import { MemoryStorage } from './memory-storage';

/** The `postedAt` of the sample event: Thursday 2026-05-28, 20:26:40 UTC. */
export const SAMPLE_TIME = 1_780_000_000_000;

class FakeClock implements Clock {
  time = SAMPLE_TIME;
  now = () => this.time;
  getElapsedMs = () => performance.now();
  uses24HourFormat = () => true;
}

class FakeTile implements QuickSettingsTile {
  isActive = true;
  private handler?: (masterOn: boolean) => Promise<void>;

  setState(masterOn: boolean) {
    this.isActive = masterOn;
  }

  onToggle(handler: (masterOn: boolean) => Promise<void>) {
    this.handler = handler;
  }

  async tap() {
    await this.handler?.(!this.isActive);
  }
}

class FakeAppDirectory implements AppDirectory {
  apps: InstalledApp[] = [{ packageName: 'com.example.chat', label: 'Chat' }];
  listInstalledApps = async () => this.apps;
  getAppIconUri = async (_packageName: string): Promise<string | null> => null;
  getAppLabel = async (packageName: string) =>
    this.apps.find((app) => app.packageName === packageName)?.label ?? null;
}

class FakeDateTimePicker implements DateTimePicker {
  /** The result of the next pick. Null means that the owner cancels. */
  nextValue: Date | null = null;
  pickDate = async () => this.nextValue;
  pickTime = async () => this.nextValue;
}

/** A phone in memory. It outlives the runtimes created over it, so a second one is a restart. */
export class FakeServices implements Services {
  readonly listener = new FakeListener();
  readonly appDirectory = new FakeAppDirectory();
  readonly tile = new FakeTile();
  readonly storage = new MemoryStorage();
  readonly fileTransfer = new FakeFileTransfer();
  readonly clock = new FakeClock();
  readonly dateTimePicker = new FakeDateTimePicker();
  readonly foregroundEvents = new Emitter();
  readonly hapticEvents: HapticEvent[] = [];
  clipboardText = '';
  private idCount = 0;

  createId = () => `00000000-0000-4000-8000-${String(++this.idCount).padStart(12, '0')}`;
  playHaptic = (event: HapticEvent) => void this.hapticEvents.push(event);
  openAppInfo = async () => {};
  onForeground = this.foregroundEvents.subscribe;
  copyText = async (text: string) => {
    this.clipboardText = text;
  };
}
