import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import type { Services } from '@/services/types';
import { type Runtime, createRuntime } from '@/store/create-runtime';

import type { FakeServices } from '../fakes/fake-services';

export type ServiceCall =
  | { type: 'read' | 'write' | 'remove'; key: string }
  | { type: 'reply'; key: string; text: string }
  | { type: 'getAppLabel' };

interface PendingCall {
  call: ServiceCall;
  /** Takes effect without telling the runtime. */
  run(): Promise<unknown>;
  execute(): Promise<void>;
  reject(): void;
}

/**
 * A production runtime whose asynchronous service calls stay pending until the test completes them.
 * Abandoning it kills the process at its current `await`.
 */
export class SimulatedProcess {
  readonly runtime: Runtime;
  readonly pendingCalls: PendingCall[] = [];

  constructor(
    phone: FakeServices,
    private readonly onCall: (call: ServiceCall) => void = () => {},
  ) {
    const { storage, appDirectory, listener } = phone;
    const services: Services = {
      ...phone,
      storage: {
        getItem: (key) => this.defer({ type: 'read', key }, () => storage.getItem(key)),
        setItem: (key, value) =>
          this.defer({ type: 'write', key }, () => storage.setItem(key, value)),
        removeItem: (key) => this.defer({ type: 'remove', key }, () => storage.removeItem(key)),
      },
      appDirectory: {
        ...appDirectory,
        getAppLabel: (name) =>
          this.defer({ type: 'getAppLabel' }, () => appDirectory.getAppLabel(name)),
      },
      listener: {
        ...listener,
        onNotification: (handler) => listener.onNotification(handler),
        reply: (key, text) =>
          this.defer({ type: 'reply', key, text }, () => listener.reply(key, text)),
      },
    };
    this.runtime = createRuntime(services);
  }

  /** Completes the oldest pending call, and runs the code that awaited it. */
  async completeCall(outcome: 'execute' | 'reject' = 'execute') {
    await waitForMicrotasks();
    await this.pendingCalls.shift()?.[outcome]();
    await waitForMicrotasks();
  }

  /** Lets the oldest pending call take effect, as when the process dies before its result arrives. */
  async executeCallUnobserved() {
    await this.pendingCalls[0]?.run().catch(() => undefined);
  }

  /** Completes calls until the oldest pending one satisfies `isTarget`, or none is pending. */
  async runUntil(isTarget: (call: ServiceCall) => boolean) {
    await waitForMicrotasks();
    while (this.pendingCalls[0] && !isTarget(this.pendingCalls[0].call)) await this.completeCall();
  }

  runUntilIdle() {
    return this.runUntil(() => false);
  }

  private defer<Result>(call: ServiceCall, run: () => Promise<Result>): Promise<Result> {
    this.onCall(call);
    return new Promise((resolve, reject) => {
      this.pendingCalls.push({
        call,
        run,
        execute: () => run().then(resolve, reject),
        reject: () => reject(new Error(`Injected failure of a "${call.type}" call`)),
      });
    });
  }
}
