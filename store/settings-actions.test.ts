import {
  CHAT_APP,
  buildRules,
  buildServices,
  getReplyTexts,
  receiveMessage,
} from '@/test/builders';
import { launchApp } from '@/test/faults/launch-app';

async function launchWithRule() {
  const services = buildServices({ rules: buildRules({ matchType: 'all' }) });
  return { ...(await launchApp(services)), services };
}

it('keeps the sort mode across a relaunch', async () => {
  const { services, actions } = await launchWithRule();
  await actions.setSortMode('name');
  expect((await launchApp(services)).store.getState().settings.sortMode).toBe('name');
});

it('remembers that onboarding was skipped', async () => {
  const { services, actions } = await launchWithRule();
  await actions.restartOnboarding();
  await actions.endOnboarding({ isSkipped: true });
  expect(services.storage.readJson('settings')).toMatchObject({
    onboardingDone: true,
    onboardingSkipped: true,
  });
});

it('answers an app that the owner adds by search', async () => {
  const { services, actions } = await launchWithRule();
  await actions.setAppWatched({ packageName: 'com.example.other', label: 'Other' }, true);
  await receiveMessage(services, { packageName: 'com.example.other' });
  expect(getReplyTexts(services)).toHaveLength(1);
});

it('stops answering an app that the owner unwatches', async () => {
  const { services, actions } = await launchWithRule();
  await actions.setAppWatched(CHAT_APP, false);
  await receiveMessage(services);
  expect(getReplyTexts(services)).toEqual([]);
});

it('does not answer an excluded conversation', async () => {
  const { services, actions } = await launchWithRule();
  actions.setConversationExcluded('com.example.chat|Sam R', true);
  await receiveMessage(services);
  expect(getReplyTexts(services)).toEqual([]);
});

it('lifts an exclusion by a title in another letter case', async () => {
  const { actions, store } = await launchWithRule();
  actions.setConversationExcluded('com.example.chat|sam r', true);
  actions.setConversationExcluded('com.example.chat|Sam R', false);
  expect(store.getState().settings.excludedConversations).toEqual([]);
});
