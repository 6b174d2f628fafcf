import * as fc from 'fast-check';

import { LOG_RETENTION_DAYS, STORAGE_KEYS } from '@/engine/model/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/engine/time';

/** The first app starts watched, and the second is not yet discovered. */
const PACKAGE_NAMES = ['com.example.chat', 'com.example.other'] as const;

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createStep<const Type extends string, Fields extends object>(
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return fc.record<Fields>(fields).map((values) => ({ type, ...values }));
}

function weigh<Value>(weight: number, arbitrary: fc.Arbitrary<Value>) {
  return { weight, arbitrary };
}

/** Selects an item, counting from the newest, modulo the length of its list. */
const index = fc.nat(3);
const packageName = fc.constantFrom(PACKAGE_NAMES[0], ...PACKAGE_NAMES);
const rarelyTrue = fc.constantFrom(false, false, false, true);

const messageStep = fc.oneof(
  weigh(5, createStep('message', { packageName, chatIndex: fc.nat(1), isSelf: rarelyTrue })),
  weigh(4, createStep('repost', { index })),
  weigh(2, createStep('echo', { index })),
);

const ownerStep = fc.oneof(
  weigh(
    3,
    createStep('saveRule', {
      editedIndex: fc.option(index, { freq: 2 }),
      cooldownMin: fc.constantFrom(0, 0, 1, 10),
      isLong: fc.boolean(),
      replyOnce: rarelyTrue,
    }),
  ),
  createStep('deleteRule', { index }),
  createStep('moveRule', { index }),
  createStep('setMasterOn', { masterOn: fc.boolean() }),
  weigh(2, createStep('setAppWatched', { packageName, watched: fc.boolean() })),
  createStep('setStorePreview', { storePreview: fc.boolean() }),
  createStep('setLogRetention', { days: fc.constantFrom(...LOG_RETENTION_DAYS) }),
  createStep('clearLog', {}),
  createStep('deleteAllData', {}),
  createStep('endOnboarding', {}),
  createStep('discardUnreadableData', {}),
);

const clockChange = fc.constantFrom(
  ...[6 * SECOND_MS, 6 * SECOND_MS, 3 * MINUTE_MS, 11 * MINUTE_MS, 2 * HOUR_MS, 2 * DAY_MS],
  ...[-6 * SECOND_MS, -3 * MINUTE_MS, -2 * HOUR_MS],
);

const faultStep = fc.oneof(
  weigh(12, messageStep),
  weigh(12, ownerStep),
  weigh(6, createStep('completeCalls', { callCount: fc.integer({ min: 1, max: 6 }) })),
  weigh(10, createStep('runUntilIdle', {})),
  weigh(3, createStep('rejectCall', {})),
  weigh(7, createStep('changeClock', { deltaMs: clockChange })),
  weigh(2, createStep('openApp', {})),
  createStep('tapTile', {}),
  createStep('setReadOnly', { isReadOnly: rarelyTrue }),
  weigh(
    3,
    createStep('restart', {
      /** Whether the oldest pending call takes effect although the process never sees its result. */
      isCallExecuted: fc.boolean(),
      isHeadless: fc.boolean(),
      unreadableKey: fc.oneof(fc.constant(null), fc.constantFrom('log', ...STORAGE_KEYS)),
    }),
  ),
  createStep('repairReads', {}),
);

export const faultSequence = fc.array(faultStep, { maxLength: 100, size: 'max' });

export type MessageStep = ValueOf<typeof messageStep>;
export type OwnerStep = ValueOf<typeof ownerStep>;
export type FaultStep = ValueOf<typeof faultStep>;

export function selectItem<Item>(items: Item[], indexFromEnd: number): Item | undefined {
  return items.at(-1 - (indexFromEnd % items.length));
}
