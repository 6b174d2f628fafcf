import { act, fireEvent, screen } from '@testing-library/react-native';

import { toIsoString } from '@/engine/time';
import {
  type SeedData,
  buildRules,
  buildServices,
  buildWatchedApp,
  getReplyTexts,
} from '@/test/builders';
import { SAMPLE_TIME } from '@/test/fakes/fake-services';
import { deliverMessage, flushUpdates, renderApp, returnToForeground } from '@/test/render-app';
import {
  getRuleNames,
  pressButton,
  pressRadio,
  queryRuleCards,
  toggleSwitch,
} from '@/test/user-actions';

const RULES = buildRules({ trigger: 'free' }, { trigger: 'you' }, { trigger: 'are' });
const ON_TITLE = 'Auto-reply is on';

const renderRules = (data: SeedData = {}) => renderApp(buildServices({ rules: RULES, ...data }));

function expectBlocker(text: string) {
  expect(screen.getByText('Not replying')).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(ON_TITLE)).toBeNull();
}

function getActionLabels(): string[][] {
  return queryRuleCards().map((card) =>
    (card.props.accessibilityActions ?? []).map((action: { label: string }) => action.label),
  );
}

describe('the status card', () => {
  it('counts the watched apps and the replies of the day while replies can go out', async () => {
    await deliverMessage(await renderRules());
    expect(screen.getByText(ON_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Watching 1 app · 1 reply today')).toBeOnTheScreen();
  });

  it('says paused when the master switch is off', async () => {
    await renderRules();
    await toggleSwitch('Auto-reply');
    expect(screen.getByText('Auto-reply is paused')).toBeOnTheScreen();
  });

  it('follows a tap on the Quick Settings tile', async () => {
    const { tile } = await renderRules();
    await act(() => tile.tap());
    expect(screen.getByRole('switch', { name: 'Auto-reply' })).not.toBeChecked();
  });

  it.each<[string, SeedData, string]>([
    ['no app is watched', { watchedApps: [] }, 'Choose an app to watch'],
    [
      'the only watched app is uninstalled',
      { watchedApps: [buildWatchedApp({ packageName: 'com.example.removed' })] },
      'Choose an app to watch',
    ],
    ['there is no rule', { rules: [] }, 'Add or turn on a rule to start'],
    [
      'the only rule is disabled',
      { rules: buildRules({ trigger: 'a', enabled: false }) },
      'Add or turn on a rule to start',
    ],
    [
      'the only rule has expired',
      { rules: buildRules({ trigger: 'a', expiresAt: toIsoString(SAMPLE_TIME - 1) }) },
      'Your rules are past their end date',
    ],
    [
      'no rule covers a watched app',
      { rules: buildRules({ trigger: 'a', appScope: ['com.example.other'] }) },
      'No rule covers the apps you watch',
    ],
  ])('does not say "on" if %s', async (_condition, data, text) => {
    await renderRules(data);
    expectBlocker(text);
  });

  it('does not say "on" after a return to the foreground with access revoked', async () => {
    const services = await renderRules();
    services.listener.hasAccess = false;
    await returnToForeground(services);
    expectBlocker('Needs notification access');
  });

  it('does not say "on" once Android disconnects the listener', async () => {
    const { listener } = await renderRules();
    listener.isBound = false;
    act(() => listener.connectionEvents.emit());
    expectBlocker('Waiting for Android to reconnect');
  });

  it('does not say "on" while the reply history is unreadable', async () => {
    const services = buildServices({ rules: RULES });
    services.storage.unreadableKeys.add('cooldowns');
    await renderApp(services);
    await pressButton('Skip');
    expectBlocker('Some saved data can’t be opened');
  });
});

describe('a banner', () => {
  it('offers the system settings when access is revoked', async () => {
    const services = await renderRules();
    const openAccessSettings = jest.spyOn(services.listener, 'openAccessSettings');
    services.listener.hasAccess = false;
    await returnToForeground(services);
    await pressButton(/^Notification access is off/);
    await pressButton('Open system settings');
    expect(openAccessSettings).toHaveBeenCalledTimes(1);
  });

  it('explains how to reconnect the listener', async () => {
    const services = buildServices({ rules: RULES });
    services.listener.isBound = false;
    await renderApp(services);
    await pressButton(/^Android has disconnected Awaynote/);
    expect(screen.getByText(/access off, then on again/)).toBeOnTheScreen();
  });

  it('leads to the Apps tab when no app is watched', async () => {
    await renderRules({ watchedApps: [] });
    await pressButton(/^No apps are watched/);
    expect(screen.getByRole('tab', { name: 'Apps' })).toBeSelected();
  });
});

describe('a rule card', () => {
  it('disables its rule with its switch', async () => {
    const services = await renderRules();
    await toggleSwitch('Rule 1 enabled');
    await deliverMessage(services);
    expect(getReplyTexts(services)).toEqual(['Reply 2']);
  });

  it('shows that its rule has just fired', async () => {
    await deliverMessage(await renderRules());
    expect(
      screen.getByRole('button', { name: /^Rule 1\..*Last fired just now$/ }),
    ).toBeOnTheScreen();
  });

  it('offers only the moves that stay inside the list', async () => {
    await renderRules();
    expect(getActionLabels()).toEqual([['Move down'], ['Move up', 'Move down'], ['Move up']]);
  });

  it.each([
    ['moveUp', ['Rule 2', 'Rule 1', 'Rule 3']],
    ['moveDown', ['Rule 1', 'Rule 3', 'Rule 2']],
  ])('moves by one position on the accessibility action %s', async (actionName, expectedNames) => {
    const { storage } = await renderRules();
    const card = screen.getByRole('button', { name: /^Rule 2\./ });
    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
    await flushUpdates();
    expect(storage.readJson('rules')).toMatchObject(expectedNames.map((name) => ({ name })));
  });

  it('has a hint instead of move actions outside manual sort', async () => {
    await renderRules();
    await pressButton('Sort: Manual order');
    await pressRadio(/^Newest/);
    expect(getActionLabels()).toEqual([[], [], []]);
    expect(screen.getByText(/only in manual order/)).toBeOnTheScreen();
  });

  it('keeps its priority when sorting shows it last', async () => {
    const rules = buildRules({ name: 'Zoo', trigger: 'free' }, { name: 'Art', trigger: 'you' });
    const services = await renderRules({ rules, settings: { sortMode: 'name' } });
    await deliverMessage(services);
    expect(getRuleNames()).toEqual(['Art', 'Zoo']);
    expect(getReplyTexts(services)).toEqual(['Reply 1']);
  });
});

describe('the priority warning', () => {
  const rules = buildRules({ name: 'Away', matchType: 'all' }, { name: 'Free', trigger: 'free' });

  it('names the earlier rule that always answers first', async () => {
    await renderRules({ rules });
    expect(screen.getByText('“Away” always answers first.')).toBeOnTheScreen();
  });

  it('moves its rule above that rule with its button', async () => {
    const services = await renderRules({ rules });
    await pressButton('Move Free above Away');
    await deliverMessage(services);
    expect(getReplyTexts(services)).toEqual(['Reply 2']);
    expect(screen.queryByText(/always answers first/)).toBeNull();
  });

  it('disappears when the earlier rule is disabled', async () => {
    await renderRules({ rules });
    await toggleSwitch('Away enabled');
    expect(screen.queryByText(/always answers first/)).toBeNull();
  });
});
