import { screen } from '@testing-library/react-native';

import { buildLogEntry, buildRules, buildServices } from '@/test/builders';
import { renderApp } from '@/test/render-app';
import { getRuleNames, pressBackInModal, pressButton, toggleSwitch } from '@/test/user-actions';

const RULES = buildRules({ trigger: 'free' });

afterEach(() => jest.restoreAllMocks());

async function renderWithUnreadableRules() {
  const services = buildServices({ rules: RULES });
  services.storage.unreadableKeys.add('rules');
  return renderApp(services);
}

async function renderWithFailedWrite() {
  const services = await renderApp(buildServices({ rules: RULES }));
  services.storage.isReadOnly = true;
  await toggleSwitch('Rule 1 enabled');
  return services;
}

describe('a failed read', () => {
  it('shows onboarding with a notice that names the data', async () => {
    await renderWithUnreadableRules();
    expect(screen.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeOnTheScreen();
    expect(screen.getByText('Couldn’t open your rules')).toBeOnTheScreen();
  });

  it('ends with the stored rules when "Try again" succeeds', async () => {
    const { storage } = await renderWithUnreadableRules();
    storage.unreadableKeys.clear();
    await pressButton('Try again');
    expect(getRuleNames()).toEqual(['Rule 1']);
  });

  it('erases the unreadable data only after "Start fresh" is confirmed', async () => {
    const { storage } = await renderWithUnreadableRules();
    await pressButton('Start fresh');
    expect(storage.readJson('rules')).toEqual(RULES);
    await pressButton('Erase');
    expect(storage.readJson('rules')).toEqual([]);
  });

  it('of malformed JSON shows onboarding with its own notice', async () => {
    const services = buildServices();
    services.storage.values.set('rules', '[{');
    await renderApp(services);
    expect(screen.getByText('Couldn’t read all of your rules')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  it('keeps the change on screen, with a notice', async () => {
    await renderWithFailedWrite();
    expect(screen.getByRole('switch', { name: 'Rule 1 enabled' })).not.toBeChecked();
    expect(screen.getByText('Your latest changes aren’t saved')).toBeOnTheScreen();
  });

  it('is repeated by a tap on its notice', async () => {
    const { storage } = await renderWithFailedWrite();
    storage.isReadOnly = false;
    await pressButton(/^Your latest changes aren’t saved/);
    expect(storage.readJson('rules')).toMatchObject([{ enabled: false }]);
    expect(screen.queryByText('Your latest changes aren’t saved')).toBeNull();
  });
});

describe('the back button', () => {
  it.each([
    { url: '/', button: /^Sort:/, title: 'Sort rules' },
    { url: '/activity', button: /^Filter:/, title: 'Show' },
    { url: '/activity', button: /^Sam R/, title: 'Why there was no reply' },
    { url: '/activity', button: /^Clear log/, title: 'Clear the log?' },
    { url: '/settings', button: /^Delete all data/, title: 'Delete all data?' },
    { url: '/rule/rule-1', button: /^Delete rule/, title: 'Delete this rule?' },
    { url: '/rule/new', button: /^Templates/, title: 'Start from a template' },
  ])('closes "$title" and changes nothing else', async ({ url, button, title }) => {
    const { storage } = await renderApp(
      buildServices({ rules: RULES, log: [buildLogEntry()] }),
      url,
    );
    const storedValues = new Map(storage.values);
    await pressButton(button);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await pressBackInModal();
    expect(screen.queryByRole('heading', { name: title })).toBeNull();
    expect(screen.getByRole('button', { name: button })).toBeOnTheScreen();
    expect(storage.values).toEqual(storedValues);
  });
});

describe('the error boundary', () => {
  function buildFailingServices() {
    const services = buildServices({ rules: RULES });
    // React reports the caught exception through `console.error`.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    services.listener.isDoNotDisturbOn = () => {
      throw new Error('Internal detail');
    };
    return services;
  }

  async function renderFailingScreen() {
    await renderApp(buildFailingServices());
    await pressButton('Try a message');
  }

  it('shows no exception text', async () => {
    await renderFailingScreen();
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(screen.queryByText(/Internal detail/)).toBeNull();
  });

  it('leads back to the rules from a screen that fails on every render', async () => {
    await renderFailingScreen();
    await pressButton('Back to Awaynote');
    expect(getRuleNames()).toEqual(['Rule 1']);
  });

  it('leads back to the rules when a link opened the failing screen', async () => {
    await renderApp(buildFailingServices(), '/try-message');
    await pressButton('Back to Awaynote');
    expect(getRuleNames()).toEqual(['Rule 1']);
  });
});

it('leads from an unknown link to the rules', async () => {
  await renderApp(buildServices({ rules: RULES }), '/unknown');
  await pressButton('Go to rules');
  expect(getRuleNames()).toEqual(['Rule 1']);
});
