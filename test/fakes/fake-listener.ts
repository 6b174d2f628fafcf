import type { IncomingNotification } from '@/engine/model/incoming-notification';
import type { NotificationListener } from '@/services/types';

import { Emitter } from './emitter';

/** `refuse` rejects, as for a cancelled intent. `throw` throws synchronously. */
export type ReplyBehavior = 'grant' | 'refuse' | 'throw';

export class FakeListener implements NotificationListener {
  /** Every call to `reply`, including those that failed. */
  readonly replyCalls: { key: string; text: string }[] = [];
  readonly connectionEvents = new Emitter();
  replyBehavior: ReplyBehavior = 'grant';
  hasAccess = true;
  isBound = true;
  hasDoNotDisturb = false;
  private handler?: (notification: IncomingNotification) => Promise<void>;

  isAccessGranted = () => this.hasAccess;
  isConnected = () => this.hasAccess && this.isBound;
  isDoNotDisturbOn = () => this.hasDoNotDisturb;
  openAccessSettings = () => {};
  onConnectionChange = this.connectionEvents.subscribe;

  reply(key: string, text: string): Promise<void> {
    this.replyCalls.push({ key, text });
    if (this.replyBehavior === 'throw') throw new Error(`Cannot send to key "${key}"`);
    if (this.replyBehavior === 'refuse') return Promise.reject(new Error('Intent was cancelled'));
    return Promise.resolve();
  }

  onNotification(handler: (notification: IncomingNotification) => Promise<void>) {
    this.handler = handler;
  }

  /** Delivers `notification` to the newest handler if connected, and waits until it is handled. */
  async emit(notification: IncomingNotification) {
    if (this.isConnected()) await this.handler?.(notification);
  }
}
