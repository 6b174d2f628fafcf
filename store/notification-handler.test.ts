import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIsoString } from '@/engine/time';
import {
  buildLogEntry,
  buildRules,
  buildServices,
  buildWatchedApp,
  getReplyTexts,
  receiveMessage,
} from '@/test/builders';
import { SAMPLE_TIME } from '@/test/fakes/fake-services';

import { createRuntime } from './create-runtime';

const OTHER_APP = 'com.example.other';

function startHeadless(...args: Parameters<typeof buildRules>) {
  const services = buildServices({
    rules: buildRules(...args.map((fields) => ({ matchType: 'all' as const, ...fields }))),
  });
  const { store } = createRuntime(services);
  const getReasons = () =>
    store
      .getState()
      .log.map((entry) => entry.reason)
      .reverse();
  return { services, store, getReasons };
}

describe('a reply', () => {
  it('goes through the notification key with no screen mounted', async () => {
    const { services } = startHeadless({});
    await receiveMessage(services);
    expect(services.listener.replyCalls).toEqual([
      { key: '0|com.example.chat|42', text: 'Reply 1' },
    ]);
  });

  it('is in the stored log when the task resolves', async () => {
    const { services } = startHeadless({});
    await receiveMessage(services);
    expect(services.storage.readJson('log')).toEqual([
      buildLogEntry({
        id: expect.any(String),
        outcome: 'replied',
        reason: null,
        ruleId: 'rule-1',
        replyPreview: 'Reply 1',
      }),
    ]);
  });

  it('counts as a firing of its rule', async () => {
    const { services } = startHeadless({});
    await receiveMessage(services);
    expect(services.storage.readJson('rules')).toMatchObject([
      { fireCount: 1, lastFiredAt: toIsoString(SAMPLE_TIME) },
    ]);
  });

  it('is sent once for two simultaneous posts of a message', async () => {
    const { services } = startHeadless({ cooldownMin: 0 });
    await Promise.all([receiveMessage(services), receiveMessage(services, { key: 'copy' })]);
    expect(getReplyTexts(services)).toHaveLength(1);
  });
});

describe.each(['refuse', 'throw'] as const)('when `reply` fails by "%s"', (replyBehavior) => {
  async function failToSend() {
    const context = startHeadless({ replyOnce: true });
    context.services.listener.replyBehavior = replyBehavior;
    await receiveMessage(context.services);
    return context;
  }

  it('logs a failure', async () => {
    const { store } = await failToSend();
    expect(store.getState().log).toMatchObject([{ outcome: 'failed', reason: 'sendError' }]);
  });

  it('does not retry for a repost', async () => {
    const { services } = await failToSend();
    await receiveMessage(services);
    expect(services.listener.replyCalls).toHaveLength(1);
  });

  it('leaves no cooldown and no firing', async () => {
    const { services, store } = await failToSend();
    expect(services.storage.readJson('cooldowns')).toEqual([]);
    expect(store.getState().rules).toMatchObject([{ fireCount: 0, lastFiredAt: null }]);
  });
});

describe('reposts', () => {
  it('are dropped without a log entry', async () => {
    const { services, getReasons } = startHeadless();
    await receiveMessage(services);
    await receiveMessage(services, { sentAt: SAMPLE_TIME - 1 });
    expect(getReasons()).toEqual(['noMatch']);
  });

  it("are not judged by the time of the owner's message", async () => {
    const { services, getReasons } = startHeadless({});
    await receiveMessage(services, { isSelf: true });
    await receiveMessage(services, { sentAt: SAMPLE_TIME - SECOND_MS });
    expect(getReasons()).toEqual(['selfMessage', null]);
  });

  it('are not judged by a message dated days ahead', async () => {
    const { services, getReasons } = startHeadless({});
    await receiveMessage(services, { sentAt: SAMPLE_TIME + 2 * DAY_MS });
    await receiveMessage(services);
    expect(getReasons()).toEqual(['staleMessage', null]);
  });

  it('of a message skipped in a cooldown stay unanswered after a restart', async () => {
    const { services } = startHeadless({ cooldownMin: 1 });
    await receiveMessage(services);
    const sentAt = (services.clock.time += 30 * SECOND_MS);
    await receiveMessage(services);
    createRuntime(services);
    services.clock.time += MINUTE_MS;
    await receiveMessage(services, { sentAt });
    expect(getReplyTexts(services)).toHaveLength(1);
  });
});

describe("a message with the reply's text", () => {
  async function countRepliesAfter(delayMs: number, fields: Parameters<typeof receiveMessage>[1]) {
    const { services } = startHeadless({ cooldownMin: 0 });
    await receiveMessage(services);
    createRuntime(services);
    services.clock.time += delayMs;
    await receiveMessage(services, { text: 'Reply 1', ...fields });
    return getReplyTexts(services).length;
  }

  it('is an echo within 2 minutes, under any title', async () => {
    expect(await countRepliesAfter(2 * MINUTE_MS - 1, { conversationTitle: 'You' })).toBe(1);
  });

  it('is still an echo when it is reposted later', async () => {
    expect(await countRepliesAfter(5 * MINUTE_MS, { sentAt: SAMPLE_TIME + SECOND_MS })).toBe(1);
  });

  it('is answered if it was sent 2 minutes later', async () => {
    expect(await countRepliesAfter(2 * MINUTE_MS, {})).toBe(2);
  });

  it('is answered if it comes through another key', async () => {
    expect(await countRepliesAfter(MINUTE_MS, { key: 'other', conversationTitle: 'Ana' })).toBe(2);
  });
});

describe('the loop guard', () => {
  it.each([
    [HOUR_MS - 1, 10],
    [HOUR_MS, 11],
  ])(
    'across restarts, %d ms after the first of 10 replies, allows %d',
    async (elapsedMs, replyCount) => {
      const { services } = startHeadless({ cooldownMin: 0 });
      for (const offsetMs of [
        ...Array.from({ length: 10 }, (_, index) => index * MINUTE_MS),
        elapsedMs,
      ]) {
        services.clock.time = SAMPLE_TIME + offsetMs;
        createRuntime(services);
        await receiveMessage(services);
      }
      expect(getReplyTexts(services)).toHaveLength(replyCount);
    },
  );
});

describe('app discovery', () => {
  it('adds a new messaging app as unwatched, under its label', async () => {
    const { services, store } = startHeadless({});
    services.appDirectory.apps.push({ packageName: OTHER_APP, label: 'Other' });
    await receiveMessage(services, { packageName: OTHER_APP });
    expect(store.getState().watchedApps[1]).toEqual(
      buildWatchedApp({ packageName: OTHER_APP, label: 'Other', watched: false }),
    );
  });

  it('falls back to the package name if the label cannot be read', async () => {
    const { services, store } = startHeadless({});
    services.appDirectory.getAppLabel = () => Promise.reject(new Error('Package not found'));
    await receiveMessage(services, { packageName: OTHER_APP });
    expect(store.getState().watchedApps[1]?.label).toBe(OTHER_APP);
  });

  it('stores nothing for a non-messaging notification of an unwatched app', async () => {
    const { services } = startHeadless({});
    const storedValues = new Map(services.storage.values);
    await receiveMessage(services, { packageName: OTHER_APP, isMessagingStyle: false });
    expect(services.storage.values).toEqual(storedValues);
  });
});
