import { createRuleDraft } from '@/engine/model/rule';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@/engine/time';
import {
  buildRule,
  buildRules,
  buildServices,
  getReplyTexts,
  receiveMessage,
} from '@/test/builders';
import { SAMPLE_TIME } from '@/test/fakes/fake-services';
import { launchApp } from '@/test/faults/launch-app';

import { createRuntime } from './create-runtime';

const DRAFT = createRuleDraft({ name: 'Away', matchType: 'all', reply: 'Later' });

async function launchWithRules(...args: Parameters<typeof buildRules>) {
  const services = buildServices({ rules: buildRules(...args) });
  return { ...(await launchApp(services)), services };
}

describe('saveRule', () => {
  it('appends a trimmed rule that survives a relaunch', async () => {
    const { services, actions } = await launchWithRules({});
    actions.saveRule({ ...DRAFT, name: ' Away ' });
    await actions.retryStorage();
    expect((await launchApp(services)).store.getState().rules[1]).toMatchObject({
      ...DRAFT,
      position: 2,
      fireCount: 0,
    });
  });

  it('changes nothing for an invalid draft', async () => {
    const { actions, store } = await launchWithRules({ name: 'Away' });
    expect(actions.saveRule(DRAFT)).toEqual({
      status: 'invalid',
      errors: { name: expect.any(String) },
    });
    expect(store.getState().rules).toHaveLength(1);
  });

  it('keeps a firing that happened while the editor was open', async () => {
    const { services, actions, store } = await launchWithRules(DRAFT);
    await receiveMessage(services);
    services.clock.time += MINUTE_MS;
    actions.saveRule(buildRule({ ...DRAFT, reply: 'Edited' }), 'rule-1');
    expect(store.getState().rules).toMatchObject([
      {
        reply: 'Edited',
        fireCount: 1,
        createdAt: toIsoString(SAMPLE_TIME),
        updatedAt: toIsoString(SAMPLE_TIME + MINUTE_MS),
      },
    ]);
  });

  it('appends an edited rule that is no longer in the list', async () => {
    const { actions, store } = await launchWithRules();
    actions.saveRule(DRAFT, 'absent');
    expect(store.getState().rules).toMatchObject([DRAFT]);
  });
});

it('lets the next rule answer after one is disabled', async () => {
  const { services, actions } = await launchWithRules({ matchType: 'all' }, { matchType: 'all' });
  await actions.setRuleEnabled('rule-1', false);
  await receiveMessage(services);
  expect(getReplyTexts(services)).toEqual(['Reply 2']);
});

it('evaluates a moved rule first after a restart', async () => {
  const { services, actions } = await launchWithRules({ matchType: 'all' }, { matchType: 'all' });
  await actions.moveRule('rule-2', 0);
  createRuntime(services);
  await receiveMessage(services);
  expect(getReplyTexts(services)).toEqual(['Reply 2']);
});

it('renumbers the rules after a deletion', async () => {
  const { services, actions } = await launchWithRules({}, {});
  await actions.deleteRule('rule-1');
  expect(services.storage.readJson('rules')).toMatchObject([{ id: 'rule-2', position: 1 }]);
});

it('lets a reply-once rule answer again after a reset', async () => {
  const { services, actions } = await launchWithRules({ matchType: 'all', replyOnce: true });
  await receiveMessage(services);
  await actions.resetReplyOnce('rule-1');
  services.clock.time += HOUR_MS;
  await receiveMessage(services);
  expect(getReplyTexts(services)).toHaveLength(2);
});
