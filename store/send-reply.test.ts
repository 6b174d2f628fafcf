import { createRuleDraft } from '@/engine/model/rule';
import { MINUTE_MS, SECOND_MS } from '@/engine/time';
import { buildRules, buildServices, getReplyTexts, receiveMessage } from '@/test/builders';
import { SAMPLE_TIME } from '@/test/fakes/fake-services';
import { launchSimulatedProcess } from '@/test/faults/launch-app';

import { createRuntime } from './create-runtime';

/** Stops when the cooldown mark of a first message is about to be written. */
async function runUntilMarkWrite() {
  const services = buildServices({ rules: buildRules({ matchType: 'all', cooldownMin: 0 }) });
  const process = await launchSimulatedProcess(services);
  void receiveMessage(services);
  await process.runUntil((call) => call.type === 'write' && call.key === 'cooldowns');
  return { ...process.runtime, services, process };
}

it('never answers twice if the process dies while sending', async () => {
  const { services, process } = await runUntilMarkWrite();
  await process.runUntil((call) => call.type === 'reply');
  await process.executeCallUnobserved();
  createRuntime(services);
  services.clock.time += MINUTE_MS;
  await receiveMessage(services, { sentAt: SAMPLE_TIME });
  expect(getReplyTexts(services)).toEqual(['Reply 1']);
});

it('replies, and keeps the mark in memory, if the mark cannot be written', async () => {
  const services = buildServices({ rules: buildRules({ matchType: 'all' }) });
  const { store } = createRuntime(services);
  services.storage.isReadOnly = true;
  await receiveMessage(services);
  services.clock.time += MINUTE_MS;
  await receiveMessage(services);
  expect(store.getState().log).toMatchObject([{ reason: 'cooldown' }, { outcome: 'replied' }]);
});

it('does not reply if the owner pauses during the mark write', async () => {
  const { process, actions, store } = await runUntilMarkWrite();
  void actions.setMasterOn(false);
  await process.runUntilIdle();
  expect(store.getState()).toMatchObject({ log: [{ reason: 'paused' }], cooldowns: [] });
});

it('sends the new text of a rule that is edited during the mark write', async () => {
  const { services, process, actions } = await runUntilMarkWrite();
  actions.saveRule(createRuleDraft({ name: 'Away', matchType: 'all', reply: 'Edited' }), 'rule-1');
  await process.runUntilIdle();
  expect(getReplyTexts(services)).toEqual(['Edited']);
});

it('recognizes the echo of a reply that a suspended CPU delayed', async () => {
  const { services, process } = await runUntilMarkWrite();
  services.clock.time += 5 * MINUTE_MS;
  await process.runUntilIdle();
  services.clock.time += 10 * SECOND_MS;
  void receiveMessage(services, { text: 'Reply 1' });
  await process.runUntilIdle();
  expect(getReplyTexts(services)).toHaveLength(1);
});

it('stores nothing if all data is deleted during the mark write', async () => {
  const { services, process, actions } = await runUntilMarkWrite();
  void actions.deleteAllData();
  await process.runUntilIdle();
  expect(services.storage.values.size).toBe(0);
});

it('keeps a reply-once reset that is made during a failing send', async () => {
  const services = buildServices({
    rules: buildRules({ matchType: 'all', replyOnce: true }, { matchType: 'all', cooldownMin: 0 }),
  });
  const process = await launchSimulatedProcess(services);
  void receiveMessage(services);
  await process.runUntilIdle();
  services.clock.time += MINUTE_MS;
  void receiveMessage(services);
  await process.runUntil((call) => call.type === 'reply');
  void process.runtime.actions.resetReplyOnce('rule-1');
  await process.completeCall('reject');
  await process.runUntilIdle();
  expect(services.storage.readJson('cooldowns')).toMatchObject([{ onceRuleIds: [] }]);
});
