import assert from 'node:assert/strict';

import { MAX_LOG_ENTRY_COUNT, MAX_STORED_BYTES } from '@/engine/limits';
import { areSettingsTrusted } from '@/store/app-state';

import { listErasableItems } from './owner-model';
import type { Simulation } from './simulation';

/** Holds at every `await`, and so at every point where the process can die. */
export function checkStorage(simulation: Simulation) {
  const { phone, owner, messages, process } = simulation;
  for (const [key, text] of phone.storage.values) {
    assert(Buffer.byteLength(text) <= MAX_STORED_BYTES, `Key "${key}" passed its size limit`);
    assert(!key.endsWith('.corrupt'), `The runtime could not parse its own value: "${key}"`);
    messages.checkForLeaks(text);
  }

  const storedData = simulation.readStoredData();
  const state = process.runtime.store.getState();
  assert(storedData.log.length <= MAX_LOG_ENTRY_COUNT, 'The log passed its entry limit');

  const restoredItems = [
    ...listErasableItems(storedData).filter(owner.isErasureConfirmed),
    ...listErasableItems(state).filter(owner.isErased),
  ];
  assert(restoredItems.length === 0, `Erased data came back: ${restoredItems}`);

  if (!state.isHydrated || state.unreadableKeys.includes('rules')) return;
  assert(
    new Set(state.rules.map(({ id }) => id)).size === state.rules.length,
    'A rule was duplicated',
  );
  for (const name of owner.getNames('rule:')) {
    const rule = state.rules.find(({ id }) => `rule:${id}` === name);
    assert(owner.isAllowed(name, rule?.name ?? null), `A saved rule or edit was lost: ${name}`);
  }
}

/** Holds when a process that shows no failed write is idle, and has launched or handled a message. */
export function checkLogPrivacy(simulation: Simulation) {
  const state = simulation.process.runtime.store.getState();
  if (!areSettingsTrusted(state) || state.unreadableKeys.includes('log')) return;

  const { storePreview, logRetentionDays } = state.settings;
  for (const { log } of [state, simulation.readStoredData()]) {
    assert(logRetentionDays > 0 || log.length === 0, 'The log is off but holds entries');
    assert(
      storePreview || log.every(({ preview }) => preview === null),
      'Previews are off but the log holds one',
    );
  }
}
