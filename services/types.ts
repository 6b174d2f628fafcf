import type { IncomingNotification } from '@/engine/model/incoming-notification';
import type { ElapsedTimeReader } from '@/engine/time';

export type Unsubscribe = () => void;

export interface NotificationListener {
  isAccessGranted(): boolean;
  /** Access can be granted while Android has not bound the listener. */
  isConnected(): boolean;
  isDoNotDisturbOn(): boolean;
  /** Throws if the phone has no such settings screen. */
  openAccessSettings(): void;
  /** Fires the reply action of the notification being handled. Rejects if it cannot be sent. */
  reply(key: string, text: string): Promise<void>;
  /** The process may be suspended or killed as soon as the promise of `handler` resolves. */
  onNotification(handler: (notification: IncomingNotification) => Promise<void>): void;
  onConnectionChange(handler: () => void): Unsubscribe;
}

export interface InstalledApp {
  packageName: string;
  label: string;
}

export interface AppDirectory {
  listInstalledApps(): Promise<InstalledApp[]>;
  getAppLabel(packageName: string): Promise<string | null>;
  getAppIconUri(packageName: string): Promise<string | null>;
}

export interface QuickSettingsTile {
  setState(masterOn: boolean): void;
  onToggle(handler: (masterOn: boolean) => Promise<void>): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileTransfer {
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null if the owner cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteExportedFiles(): void;
}

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
  getElapsedMs: ElapsedTimeReader;
  uses24HourFormat(): boolean;
}

/** Both functions resolve to null if the owner cancels. */
export interface DateTimePicker {
  pickDate(initialDate: Date, minimumDate?: Date): Promise<Date | null>;
  pickTime(initialDate: Date): Promise<Date | null>;
}

export type HapticEvent = 'pickup' | 'drop' | 'save';

/** Everything that touches the device. The entry point creates it and hands it to the app. */
export interface Services {
  listener: NotificationListener;
  appDirectory: AppDirectory;
  tile: QuickSettingsTile;
  storage: KeyValueStorage;
  fileTransfer: FileTransfer;
  clock: Clock;
  dateTimePicker: DateTimePicker;
  createId(): string;
  playHaptic(event: HapticEvent): void;
  copyText(text: string): Promise<void>;
  /** Opens Android's "App info" screen for Awaynote. */
  openAppInfo(): Promise<void>;
  onForeground(handler: () => void): Unsubscribe;
}
