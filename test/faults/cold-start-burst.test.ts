import { createRuntime } from '@/store/create-runtime';

import { buildRules, buildServices, receiveMessage } from '../builders';

const BURST_TIMEOUT_MS = 60_000;

it(
  'handles a burst of 1,000 notifications during a cold start in order, with none lost',
  async () => {
    const services = buildServices({ rules: buildRules({ matchType: 'all' }) });
    const keys = Array.from({ length: 1000 }, (_, index) => `chat-${index}`);
    const { actions } = createRuntime(services);

    const tasks = keys.map((key) => receiveMessage(services, { key, conversationTitle: key }));
    await Promise.all([...tasks, actions.launch()]);

    expect(services.listener.replyCalls.map((call) => call.key)).toEqual(keys);
    expect(services.storage.readJson('log')).toMatchObject(
      keys.map((title) => ({ title })).reverse(),
    );
    expect(services.storage.readJson('rules')).toMatchObject([{ fireCount: 1000 }]);
  },
  BURST_TIMEOUT_MS,
);
