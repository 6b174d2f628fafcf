import { buildRules, buildServices, getReplyTexts, receiveMessage } from '@/test/builders';
import { launchApp } from '@/test/faults/launch-app';

import { createRuntime } from './create-runtime';

it('stores a pause before its headless task resolves, and keeps the other settings', async () => {
  const services = buildServices({ settings: { logRetentionDays: 30 } });
  createRuntime(services);
  await services.tile.tap();
  expect(services.storage.readJson('settings')).toMatchObject({
    masterOn: false,
    logRetentionDays: 30,
    onboardingDone: true,
  });
});

it('pauses a message that is waiting for a cold start', async () => {
  const services = buildServices({ rules: buildRules({ matchType: 'all' }) });
  createRuntime(services);
  await Promise.all([receiveMessage(services), services.tile.tap()]);
  expect(getReplyTexts(services)).toEqual([]);
});

it('follows the switch in the app', async () => {
  const services = buildServices();
  await (await launchApp(services)).actions.setMasterOn(false);
  expect(services.tile.isActive).toBe(false);
});

it('shows the stored value after a launch', async () => {
  const services = buildServices({ settings: { masterOn: false } });
  await launchApp(services);
  expect(services.tile.isActive).toBe(false);
});

it('stays off when tapped while the settings are lost', async () => {
  const services = buildServices();
  services.storage.values.set('settings', '{broken');
  await launchApp(services);
  await services.tile.tap();
  expect(services.tile.isActive).toBe(false);
});
