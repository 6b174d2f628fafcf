import assert from 'node:assert/strict';
import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { limitMarks } from '@/engine/decision/reply-history';
import { DAY_MS, HOUR_MS, toIsoString } from '@/engine/time';
import type { StoredData } from '@/store/app-state';

import { CHAT_APP, buildRule, buildServices } from '../builders';
import { SAMPLE_TIME } from '../fakes/fake-services';
import type { FaultStep } from './fault-steps';
import { MessageModel } from './message-model';
import { OwnerModel } from './owner-model';
import { runOwnerStep } from './owner-steps';
import { type ServiceCall, SimulatedProcess } from './simulated-process';
import { checkLogPrivacy, checkStorage } from './storage-invariants';

/**
 * Marks are pruned after a day, so a clock that jumps by more than a day and back, plus a restart,
 * can lose a mark. The clock therefore never goes back by a day, and jumps a day only when idle.
 */
const MAX_CLOCK_REVERSAL_MS = 12 * HOUR_MS;

const RULE = buildRule({ matchType: 'all', reply: 'Re {name}', cooldownMin: 0 });

/** Fills `cooldowns` to its limit with marks that are not pruned, so that each reply evicts one. */
const OLD_MARKS = limitMarks(
  Array.from({ length: 50 }, (_, index) => ({
    conversationKey: `com.example.old|${String(index).padStart(400)}`,
    ruleId: RULE.id,
    lastReplyAt: toIsoString(0),
    newestSentAt: 0,
    recentReplies: [],
    onceRuleIds: [RULE.id],
  })),
);

/** Runs fault steps against one phone, and throws as soon as an invariant fails. */
export class Simulation {
  readonly phone = buildServices({ rules: [RULE], cooldowns: OLD_MARKS });
  readonly owner = new OwnerModel();
  readonly messages = new MessageModel(this.phone, this.owner);
  process = this.startProcess();
  stepCount = 0;
  private latestTime = SAMPLE_TIME;
  private hasReadLog = false;
  private readonly failedCalls = new Set<string>();
  /** Failures of code that the simulation does not await, including assertions inside `reply`. */
  private readonly errors: unknown[] = [];

  constructor() {
    this.owner.set('masterOn', true);
    this.owner.set(`watched:${CHAT_APP.packageName}`, true);
    this.owner.set(`rule:${RULE.id}`, RULE.name);
    this.owner.confirm();
  }

  /** Ends with a launch on working storage, where nothing that was confirmed may be missing. */
  async run(steps: FaultStep[]) {
    const finalSteps: FaultStep[] = [
      { type: 'repairReads' },
      { type: 'setReadOnly', isReadOnly: false },
      { type: 'openApp' },
      { type: 'runUntilIdle' },
    ];
    await this.runSteps([{ type: 'openApp' }, { type: 'runUntilIdle' }, ...steps, ...finalSteps]);
    assert(!this.process.runtime.store.getState().hasWriteFailed, 'A failed write was not retried');
    await this.runSteps([
      { type: 'restart', isCallExecuted: false, isHeadless: false, unreadableKey: null },
      { type: 'runUntilIdle' },
    ]);
  }

  readStoredData(): Pick<StoredData, 'rules' | 'log' | 'cooldowns'> {
    const readList = (key: string) => JSON.parse(this.phone.storage.values.get(key) ?? '[]');
    return { rules: readList('rules'), log: readList('log'), cooldowns: readList('cooldowns') };
  }

  private async runSteps(steps: FaultStep[]) {
    for (const step of steps) {
      this.stepCount += 1;
      this.phone.clock.time += 1;
      await this.runStep(step);
      await waitForMicrotasks();
      this.checkInvariants();
    }
  }

  private async runStep(step: FaultStep) {
    const { storage, tile } = this.phone;
    switch (step.type) {
      case 'message':
      case 'repost':
      case 'echo':
        return this.watchTask(this.messages.post(step));
      case 'completeCalls':
        return this.completeCalls(step.callCount);
      case 'runUntilIdle':
        return this.completeCalls(Infinity);
      case 'rejectCall':
        return this.completeCall('reject');
      case 'changeClock':
        return this.changeClock(step.deltaMs);
      case 'openApp':
        return this.openApp();
      case 'tapTile':
        this.owner.set('masterOn', !tile.isActive);
        return this.watchTask(tile.tap());
      case 'setReadOnly':
        storage.isReadOnly = step.isReadOnly;
        return;
      case 'repairReads':
        return storage.unreadableKeys.clear();
      case 'restart':
        return this.restart(step);
      default:
        return runOwnerStep(this, step);
    }
  }

  private startProcess(): SimulatedProcess {
    return new SimulatedProcess(this.phone, (call) => {
      if (call.type !== 'reply') return;
      const isMarkStored = ![...this.failedCalls].some((name) => /^remove|cooldowns/.test(name));
      try {
        this.messages.recordReply(call.key, call.text, isMarkStored);
      } catch (error) {
        this.errors.push(error);
      }
    });
  }

  private async restart(step: Extract<FaultStep, { type: 'restart' }>) {
    if (step.isCallExecuted) await this.process.executeCallUnobserved();
    this.owner.restart();
    this.messages.restart();
    this.failedCalls.clear();
    this.hasReadLog = false;
    this.phone.storage.unreadableKeys.clear();
    if (step.unreadableKey) this.phone.storage.unreadableKeys.add(step.unreadableKey);
    this.process = this.startProcess();
    if (!step.isHeadless) this.openApp();
  }

  private openApp() {
    this.watchTask(this.process.runtime.actions.launch());
  }

  private watchTask(task: Promise<void>) {
    task.catch((error: unknown) => this.errors.push(error));
  }

  private async changeClock(deltaMs: number) {
    const { clock } = this.phone;
    if (deltaMs >= DAY_MS) await this.completeCalls(Infinity);
    this.latestTime = Math.max(this.latestTime, clock.time);
    if (clock.time + deltaMs >= this.latestTime - MAX_CLOCK_REVERSAL_MS) clock.time += deltaMs;
  }

  private async completeCalls(maxCount: number) {
    for (let count = 0; count < maxCount && this.process.pendingCalls.length > 0; count += 1) {
      await this.completeCall('execute');
      this.checkInvariants();
    }
  }

  private async completeCall(outcome: 'execute' | 'reject') {
    const call = this.process.pendingCalls[0]?.call;
    if (call) this.recordCall(call, outcome === 'reject');
    await this.process.completeCall(outcome);
  }

  private recordCall(call: ServiceCall, isRejected: boolean) {
    if (call.type === 'reply' && isRejected) this.messages.recordSendError();
    if (call.type === 'read' && call.key === 'log') this.hasReadLog = true;
    if (call.type !== 'write' && call.type !== 'remove') return;
    const name = `${call.type} ${call.key}`;
    if (isRejected || this.phone.storage.isReadOnly) this.failedCalls.add(name);
    else this.failedCalls.delete(name);
  }

  private checkInvariants() {
    if (this.errors.length > 0) throw this.errors[0];
    const isIdle = this.process.pendingCalls.length === 0;
    if (isIdle && !this.process.runtime.store.getState().hasWriteFailed) {
      this.owner.confirm();
      if (this.hasReadLog) checkLogPrivacy(this);
    }
    checkStorage(this);
  }
}
