import { screen } from '@testing-library/react-native';

import { getReplyTexts } from '@/test/builders';
import { FakeServices } from '@/test/fakes/fake-services';
import { deliverMessage, relaunchApp, renderApp, returnToForeground } from '@/test/render-app';
import { enterText, getRuleNames, pressButton, toggleSwitch } from '@/test/user-actions';

function renderFreshInstall({ hasAccess }: { hasAccess: boolean }) {
  const services = new FakeServices();
  services.listener.hasAccess = hasAccess;
  services.appDirectory.apps = [
    { packageName: 'com.whatsapp', label: 'WhatsApp' },
    { packageName: 'com.example.bank', label: 'Bank' },
  ];
  return renderApp(services);
}

async function renderAppsStep() {
  const services = await renderFreshInstall({ hasAccess: true });
  await pressButton('Continue');
  return services;
}

async function renderRuleStep() {
  const services = await renderAppsStep();
  await toggleSwitch(/^WhatsApp/);
  await pressButton('Continue');
  return services;
}

describe('step 1', () => {
  it('opens the system settings', async () => {
    const { listener } = await renderFreshInstall({ hasAccess: false });
    const openAccessSettings = jest.spyOn(listener, 'openAccessSettings');
    await pressButton('Open system settings');
    expect(openAccessSettings).toHaveBeenCalledTimes(1);
  });

  it('says where the setting is if the phone cannot open it', async () => {
    const { listener } = await renderFreshInstall({ hasAccess: false });
    listener.openAccessSettings = () => {
      throw new Error('No activity handles the intent');
    };
    await pressButton('Open system settings');
    expect(screen.getByText(/search for “Notification access”/)).toBeOnTheScreen();
  });

  it('shows access as granted on return from the system settings', async () => {
    const services = await renderFreshInstall({ hasAccess: false });
    services.listener.hasAccess = true;
    await returnToForeground(services);
    expect(screen.getByText('Access granted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('explains restricted settings only after a return without access', async () => {
    const services = await renderFreshInstall({ hasAccess: false });
    expect(screen.queryByText(/Allow restricted settings/)).toBeNull();
    await returnToForeground(services);
    expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
  });
});

describe('step 2', () => {
  it('offers only the installed messaging apps before any message has arrived', async () => {
    await renderAppsStep();
    expect(screen.getByRole('switch')).toHaveAccessibleName('WhatsApp');
  });

  it('lists an app that was watched through the search', async () => {
    await renderAppsStep();
    await pressButton(/^Find another app/);
    await enterText('Search installed apps', 'bank');
    await toggleSwitch(/^Bank/);
    await pressButton('Done');
    expect(screen.getByRole('progressbar', { name: 'Step 2 of 3' })).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Bank/ })).toBeChecked();
  });
});

describe('step 3', () => {
  it('makes a working rule in three taps', async () => {
    const services = await renderRuleStep();
    await pressButton(/^Driving/);
    await pressButton('Save rule');
    await pressButton('Finish');
    await deliverMessage(services, { packageName: 'com.whatsapp' });
    expect(getRuleNames()).toEqual(['Driving']);
    expect(getReplyTexts(services)).toEqual([expect.stringContaining('driving')]);
  });

  it('ends by saying how to test the rule', async () => {
    await renderRuleStep();
    await pressButton(/^Driving/);
    await pressButton('Save rule');
    expect(screen.getByRole('heading', { name: 'Test it with a real message' })).toBeOnTheScreen();
  });

  it('is not shown again after Finish and a relaunch', async () => {
    const services = await renderRuleStep();
    await pressButton('Finish without a rule');
    await relaunchApp(services);
    expect(screen.getByRole('tab', { name: 'Rules' })).toBeSelected();
    expect(screen.queryByText('You skipped setup')).toBeNull();
  });
});

describe('Skip', () => {
  it('leaves a banner on the Rules tab', async () => {
    await renderFreshInstall({ hasAccess: false });
    await pressButton('Skip');
    expect(screen.getByRole('button', { name: /^You skipped setup/ })).toBeOnTheScreen();
  });

  it('is undone by a tap on its banner', async () => {
    await renderFreshInstall({ hasAccess: false });
    await pressButton('Skip');
    await pressButton(/^You skipped setup/);
    expect(screen.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeOnTheScreen();
  });
});
