import { createRuleDraft } from '@/engine/model/rule';
import { buildRules, buildServices, receiveMessage } from '@/test/builders';
import type { FakeServices } from '@/test/fakes/fake-services';
import { launchApp } from '@/test/faults/launch-app';

import { createRuntime } from './create-runtime';

const LONG_REPLY = '価'.repeat(1000);

function getByteCount(services: FakeServices, key: string): number {
  return Buffer.byteLength(services.storage.values.get(key) ?? '');
}

it('refuses the 1,001st rule with a message', async () => {
  const { actions } = await launchApp(buildServices({ rules: buildRules(...Array(999).fill({})) }));
  const results = ['A', 'B'].map((name) =>
    actions.saveRule(createRuleDraft({ name, matchType: 'all', reply: 'Later' })),
  );
  expect(results).toMatchObject([
    { status: 'saved' },
    { status: 'full', message: expect.stringContaining('1,000') },
  ]);
});

it('refuses the rule that would pass 900 KB with a message', async () => {
  const services = buildServices({ rules: buildRules(...Array(250).fill({ reply: LONG_REPLY })) });
  const { actions } = await launchApp(services);
  const results = Array.from({ length: 20 }, (_, index) =>
    actions.saveRule(
      createRuleDraft({ name: `New ${index}`, matchType: 'all', reply: LONG_REPLY }),
    ),
  );
  await actions.retryStorage();
  expect(results[0]?.status).toBe('saved');
  expect(results.at(-1)).toEqual({ status: 'full', message: expect.stringContaining('900 KB') });
  expect(getByteCount(services, 'rules')).toBeLessThanOrEqual(900_000);
});

it('evicts the oldest cooldown mark past 900 KB', async () => {
  const services = buildServices({
    rules: buildRules({ matchType: 'all' }),
    settings: { logRetentionDays: 0 },
  });
  const { store } = createRuntime(services);
  for (const key of ['a', 'b', 'c']) {
    await receiveMessage(services, { key, conversationTitle: key.repeat(300_000) });
  }
  expect(store.getState().cooldowns.map((mark) => mark.conversationKey.at(-1))).toEqual(['b', 'c']);
});

it('refuses an excluded conversation that would take the settings past 900 KB', async () => {
  const { actions } = await launchApp(buildServices());
  const results = ['a', 'b'].map((letter) =>
    actions.setConversationExcluded(letter.repeat(450_000), true),
  );
  expect(results).toEqual([true, false]);
});
