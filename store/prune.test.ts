import { DAY_MS } from '@/engine/time';
import {
  buildLogEntry,
  buildRule,
  buildRules,
  buildServices,
  getReplyTexts,
  receiveMessage,
} from '@/test/builders';
import { launchApp } from '@/test/faults/launch-app';

async function answerOnce(fields: Parameters<typeof buildRule>[0] = {}) {
  const services = buildServices({ rules: buildRules({ matchType: 'all', ...fields }) });
  const runtime = await launchApp(services);
  await receiveMessage(services);
  return { ...runtime, services };
}

describe('an expired log entry', () => {
  it('is pruned on launch', async () => {
    const { services } = await answerOnce();
    services.clock.time += 8 * DAY_MS;
    await launchApp(services);
    expect(services.storage.readJson('log')).toEqual([]);
  });

  it('is pruned on foreground', async () => {
    const { services, actions } = await answerOnce();
    services.clock.time += 8 * DAY_MS;
    await actions.refresh();
    expect(services.storage.readJson('log')).toEqual([]);
  });

  it('is pruned when a notification is handled', async () => {
    const { services } = await answerOnce();
    services.clock.time += 8 * DAY_MS;
    await receiveMessage(services, { text: 'New' });
    expect(services.storage.readJson('log')).toMatchObject([{ preview: 'New' }]);
  });

  it('is pruned when the retention is shortened', async () => {
    const services = buildServices({ log: [buildLogEntry()], settings: { logRetentionDays: 30 } });
    services.clock.time += 8 * DAY_MS;
    await (await launchApp(services)).actions.setLogRetention(7);
    expect(services.storage.readJson('log')).toEqual([]);
  });

  it('is kept while the retention setting is unreadable', async () => {
    const { services } = await answerOnce();
    services.clock.time += 8 * DAY_MS;
    services.storage.unreadableKeys.add('settings');
    await launchApp(services);
    expect(services.storage.readJson('log')).toHaveLength(1);
  });
});

describe('a cooldown mark', () => {
  it.each([
    [DAY_MS - 1, 1],
    [DAY_MS + 1, 0],
  ])('%d ms after its reply has %d stored copies', async (elapsedMs, markCount) => {
    const { services, actions } = await answerOnce();
    services.clock.time += elapsedMs;
    await actions.refresh();
    expect(services.storage.readJson('cooldowns')).toHaveLength(markCount);
  });

  it("of a reply-once rule is kept, without the reply's text", async () => {
    const { services, actions } = await answerOnce({ replyOnce: true });
    services.clock.time += 60 * DAY_MS;
    await actions.refresh();
    expect(services.storage.readJson('cooldowns')).toMatchObject([
      { onceRuleIds: ['rule-1'], recentReplies: [] },
    ]);
  });

  it('of a reply-once rule that no longer exists is pruned', async () => {
    const { services } = await answerOnce({ replyOnce: true });
    services.storage.seed({ rules: [] });
    services.clock.time += 2 * DAY_MS;
    await launchApp(services);
    expect(services.storage.readJson('cooldowns')).toEqual([]);
  });

  it('of a reply-once rule is kept while the rules are unreadable', async () => {
    const { services } = await answerOnce({ replyOnce: true });
    services.storage.unreadableKeys.add('rules');
    await launchApp(services);
    expect(services.storage.readJson('cooldowns')).toMatchObject([{ onceRuleIds: ['rule-1'] }]);
  });

  it('from a clock that was a year ahead blocks no reply', async () => {
    const { services } = await answerOnce();
    services.clock.time -= 365 * DAY_MS;
    await receiveMessage(services);
    expect(getReplyTexts(services)).toHaveLength(2);
  });
});
