import { createRuleDraft } from '@/engine/model/rule';
import { findCapacityError } from '@/engine/rules/rule-list';
import { needsOnboarding } from '@/store/app-state';

import { buildRule } from '../builders';
import { type OwnerStep, selectItem } from './fault-steps';
import { listErasableItems } from './owner-model';
import type { Simulation } from './simulation';

const ONBOARDING_STEP_TYPES = [
  'saveRule',
  'setAppWatched',
  'endOnboarding',
  'discardUnreadableData',
];

/** Performs `step` and records it in the model. If onboarding hides its screen, ends onboarding. */
export function runOwnerStep(simulation: Simulation, step: OwnerStep): void {
  const { owner, messages } = simulation;
  const { actions, store } = simulation.process.runtime;
  const state = store.getState();
  if (!state.isHydrated) return;
  if (needsOnboarding(state) && !ONBOARDING_STEP_TYPES.includes(step.type)) {
    return runOwnerStep(simulation, { type: 'endOnboarding' });
  }

  const erase = (prefix: string) =>
    owner.erase(
      [state, simulation.readStoredData()]
        .flatMap(listErasableItems)
        .filter((item) => item.startsWith(prefix)),
    );

  switch (step.type) {
    case 'saveRule':
      return saveRule(simulation, step);
    case 'deleteRule': {
      const rule = selectItem(state.rules, step.index);
      if (!rule) return;
      owner.set(`rule:${rule.id}`, null);
      erase(`rule:${rule.id}`);
      return void actions.deleteRule(rule.id);
    }
    case 'moveRule':
      return void actions.moveRule(selectItem(state.rules, step.index)?.id ?? '', 0);
    case 'setMasterOn':
      owner.set('masterOn', step.masterOn);
      return void actions.setMasterOn(step.masterOn);
    case 'setAppWatched':
      owner.set(`watched:${step.packageName}`, step.watched);
      if (step.watched) messages.allowPendingMessages(step.packageName);
      return void actions.setAppWatched(
        { packageName: step.packageName, label: 'App' },
        step.watched,
      );
    case 'setStorePreview':
      if (!step.storePreview) erase('preview:');
      return void actions.setStorePreview(step.storePreview);
    case 'setLogRetention':
      if (step.days === 0) erase('entry:');
      return void actions.setLogRetention(step.days);
    case 'clearLog':
      erase('entry:');
      return void actions.clearLog();
    case 'deleteAllData':
      erase('');
      owner.set('masterOn', true);
      for (const name of [...owner.getNames('rule:'), ...owner.getNames('watched:')])
        owner.set(name, null);
      messages.forgetReplies();
      return void actions.deleteAllData();
    case 'endOnboarding':
      if (state.unreadableKeys.includes('settings')) owner.allow('masterOn', true);
      return void actions.endOnboarding({ isSkipped: false });
    case 'discardUnreadableData':
      if (state.unreadableKeys.includes('cooldowns')) messages.forgetReplies();
      if (state.unreadableKeys.includes('rules')) {
        for (const name of owner.getNames('rule:')) owner.allow(name, null);
      }
      return void actions.discardUnreadableData();
  }
}

function saveRule(simulation: Simulation, step: Extract<OwnerStep, { type: 'saveRule' }>) {
  const { actions, store } = simulation.process.runtime;
  const { rules, unreadableKeys } = store.getState();
  const name = `Version ${simulation.stepCount}`;
  const { cooldownMin, replyOnce } = step;
  const reply = `Re {name} ${step.isLong ? 'é'.repeat(900) : ''}`;
  const draft = createRuleDraft({ name, matchType: 'all', reply, cooldownMin, replyOnce });

  // A rule that is saved while `rules` is unreadable is dropped if both lists together pass a limit.
  const mergedRules = [
    ...simulation.readStoredData().rules,
    ...rules,
    buildRule({ ...draft, id: simulation.phone.createId() }),
  ];
  if (unreadableKeys.includes('rules') && findCapacityError(mergedRules)) return;

  const editedRule = step.editedIndex === null ? undefined : selectItem(rules, step.editedIndex);
  const result = actions.saveRule(draft, editedRule?.id);
  if (result.status === 'saved') simulation.owner.set(`rule:${result.ruleId}`, name);
}
