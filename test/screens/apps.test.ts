import { screen } from '@testing-library/react-native';

import {
  CHAT_APP,
  type SeedData,
  buildRules,
  buildServices,
  buildWatchedApp,
  getReplyTexts,
} from '@/test/builders';
import { deliverMessage, renderApp } from '@/test/render-app';
import { enterText, openTab, pressButton, toggleSwitch } from '@/test/user-actions';

function renderApps(data: SeedData = {}) {
  const services = buildServices(data);
  services.appDirectory.apps = [CHAT_APP, { packageName: 'org.example.post', label: 'Télégramme' }];
  return renderApp(services, '/apps');
}

it('says how an app gets into the empty list', async () => {
  await renderApps({ watchedApps: [] });
  expect(
    screen.getByText('Receive a message in an app, then it will appear here.'),
  ).toBeOnTheScreen();
});

it('lists an app as unwatched after its first message', async () => {
  await deliverMessage(await renderApps({ watchedApps: [] }));
  expect(screen.getByRole('switch', { name: 'Chat, com.example.chat' })).not.toBeChecked();
});

it('stops the replies in an app that is switched off', async () => {
  const services = await renderApps({ rules: buildRules({ matchType: 'all' }) });
  await toggleSwitch(/^Chat/);
  await deliverMessage(services);
  expect(getReplyTexts(services)).toEqual([]);
});

it.each(['telegr', 'ORG.example'])('finds an installed app by the query "%s"', async (query) => {
  await renderApps();
  await enterText('Search installed apps', query);
  expect(screen.getByRole('switch')).toHaveAccessibleName('Télégramme, org.example.post');
});

it('says that a search has no result', async () => {
  await renderApps();
  await enterText('Search installed apps', 'zzz');
  expect(screen.getByRole('heading', { name: 'No app found' })).toBeOnTheScreen();
});

it('marks an app that is no longer installed', async () => {
  await renderApps({ watchedApps: [buildWatchedApp({ packageName: 'com.example.removed' })] });
  expect(screen.getByText('Not installed · com.example.removed')).toBeOnTheScreen();
});

it('shows a loading state, and not an empty result, until the apps are listed', async () => {
  const services = buildServices();
  services.appDirectory.listInstalledApps = () => new Promise(() => {});
  await renderApp(services, '/apps');
  await enterText('Search installed apps', 'zzz');
  expect(screen.getByText('Looking for your apps…')).toBeOnTheScreen();
  expect(screen.queryByText('No app found')).toBeNull();
});

it('lists the apps again after a failure', async () => {
  const services = buildServices();
  services.appDirectory.apps = [{ packageName: 'com.whatsapp', label: 'WhatsApp' }];
  jest.spyOn(services.appDirectory, 'listInstalledApps').mockRejectedValueOnce(new Error('Failed'));
  await renderApp(services, '/apps');
  await pressButton(/^Couldn’t list your apps/);
  expect(screen.getByRole('switch', { name: /^WhatsApp/ })).toBeOnTheScreen();
});

it('keeps a toggled app in its section, so that a second tap hits the same app', async () => {
  await renderApps();
  await toggleSwitch(/^Chat/);
  expect(screen.queryByText('Not watched')).toBeNull();
});

it('moves a toggled app to its new section on the next visit', async () => {
  await renderApps();
  await toggleSwitch(/^Chat/);
  await openTab('Rules');
  await openTab('Apps');
  expect(screen.getByText('Not watched')).toBeOnTheScreen();
});
