import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/engine/time';
import { buildLogEntry, buildRules, buildServices, getReplyTexts } from '@/test/builders';
import { FakeServices } from '@/test/fakes/fake-services';
import { deliverMessage, relaunchApp, renderApp } from '@/test/render-app';
import {
  enterText,
  getActivityLabels,
  getRuleNames,
  openTab,
  pressButton,
  pressRadio,
  selectOption,
  toggleSwitch,
} from '@/test/user-actions';

const MEETING_RULE = { name: 'Busy', trigger: 'meeting', reply: 'In a meeting' };

const renderWithMeetingRule = () => renderApp(buildServices({ rules: buildRules(MEETING_RULE) }));

afterEach(() => jest.restoreAllMocks());

test('1. a fresh install opens on onboarding step 1, with access not granted', async () => {
  const services = new FakeServices();
  services.listener.hasAccess = false;
  await renderApp(services);
  expect(screen.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeOnTheScreen();
  expect(screen.getByText('Access not granted')).toBeOnTheScreen();
});

test('2. a matching message is answered, and logged with the name of the rule', async () => {
  const services = await renderWithMeetingRule();
  await deliverMessage(services, { key: 'key-1', text: 'Meeting at 3?' });
  await openTab('Activity');
  expect(services.listener.replyCalls).toEqual([{ key: 'key-1', text: 'In a meeting' }]);
  expect(getActivityLabels()).toEqual(['Sam R, 20:26, Meeting at 3?, Replied, Chat · Busy']);
});

test('3. a second match within 10 minutes is skipped for the cooldown', async () => {
  const services = await renderWithMeetingRule();
  await deliverMessage(services, { text: 'Meeting at 3?' });
  services.clock.time += 9 * MINUTE_MS;
  await deliverMessage(services, { text: 'Or a meeting at 4?' });
  await openTab('Activity');
  expect(getReplyTexts(services)).toEqual(['In a meeting']);
  expect(screen.getByRole('button', { name: /at 4\?, Skipped.*In cooldown/ })).toBeOnTheScreen();
});

test('4. an invalid pattern blocks saving and shows an error', async () => {
  const services = await renderApp(buildServices({ rules: [] }));
  await pressButton('Add rule');
  await enterText('Name', 'Pattern');
  await enterText('Reply text', 'Later');
  await selectOption(/^Match type/, 'Matches a pattern (regex)');
  await enterText('Trigger text', '(abc');
  await pressButton('Save rule');
  expect(screen.getByRole('alert')).toHaveTextContent(/^At character 1: /);
  expect(services.storage.readJson('rules')).toEqual([]);
});

test('5. "are u there" matches the fuzzy trigger "are you there" at 80%', async () => {
  const rules = buildRules({ matchType: 'fuzzy', trigger: 'are you there', threshold: 80 });
  await renderApp(buildServices({ rules }));
  await pressButton(/^Rule 1\./);
  await enterText('Sample message', 'are u there');
  expect(screen.getByText(/^Match · ([89]\d|100)%$/)).toBeOnTheScreen();
});

test('6. a notification without a reply action is skipped', async () => {
  const services = await renderWithMeetingRule();
  await deliverMessage(services, { text: 'Meeting at 3?', hasRemoteInput: false });
  await openTab('Activity');
  expect(getReplyTexts(services)).toEqual([]);
  expect(getActivityLabels()).toEqual([expect.stringMatching(/Skipped.*No Reply button/)]);
});

test('7. a message from an unwatched app gets no reply', async () => {
  const services = await renderWithMeetingRule();
  await deliverMessage(services, { packageName: 'com.example.other', text: 'Meeting at 3?' });
  await openTab('Activity');
  expect(getReplyTexts(services)).toEqual([]);
  expect(getActivityLabels()).toEqual([expect.stringMatching(/Skipped.*App not watched/)]);
});

test('8. of two matching rules, only the first replies', async () => {
  const rules = buildRules({ trigger: 'meeting', reply: 'A' }, { trigger: 'at 3', reply: 'B' });
  const services = await renderApp(buildServices({ rules }));
  await deliverMessage(services, { text: 'Meeting at 3?' });
  expect(getReplyTexts(services)).toEqual(['A']);
});

test('9. with the master switch off, a matching message is logged as paused', async () => {
  const services = await renderWithMeetingRule();
  await toggleSwitch('Auto-reply');
  await deliverMessage(services, { text: 'Meeting at 3?' });
  await openTab('Activity');
  expect(getReplyTexts(services)).toEqual([]);
  expect(getActivityLabels()).toEqual([expect.stringMatching(/Skipped.*Paused/)]);
});

test('10. sorting by name is kept after a relaunch', async () => {
  const rules = buildRules(...['Work', 'Away', 'Gym'].map((name) => ({ name, trigger: name })));
  const services = await renderApp(buildServices({ rules }));
  await pressButton('Sort: Manual order');
  await pressRadio(/^Name/);
  await relaunchApp(services);
  expect(getRuleNames()).toEqual(['Away', 'Gym', 'Work']);
  expect(screen.getByRole('button', { name: 'Sort: Name' })).toBeOnTheScreen();
});

test('11. rules are created, edited and deleted without a network', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  await renderApp(buildServices());

  await pressButton('Add rule');
  await enterText('Name', 'Flying');
  await enterText('Trigger text', 'where');
  await enterText('Reply text', 'On a plane');
  await pressButton('Save rule');
  expect(getRuleNames()).toEqual(['Flying']);

  await pressButton(/^Flying\./);
  await enterText('Name', 'Landing');
  await pressButton('Save rule');
  expect(getRuleNames()).toEqual(['Landing']);

  await pressButton(/^Landing\./);
  await pressButton('Delete rule');
  await pressButton('Delete');
  expect(screen.getByText('No rules yet')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('12. "Delete all data" returns to onboarding with empty lists', async () => {
  const services = buildServices({ rules: buildRules(MEETING_RULE), log: [buildLogEntry()] });
  await renderApp(services);
  await openTab('Settings');
  await pressButton(/^Delete all data/);
  await pressButton('Delete everything');
  expect(screen.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeOnTheScreen();
  expect([...services.storage.values.keys()]).toEqual([]);

  await pressButton('Skip');
  expect(screen.getByText('No rules yet')).toBeOnTheScreen();
  await openTab('Apps');
  expect(screen.getByText('No apps yet')).toBeOnTheScreen();
  await openTab('Activity');
  expect(screen.getByText('Nothing handled yet.')).toBeOnTheScreen();
});
