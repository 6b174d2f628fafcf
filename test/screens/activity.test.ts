import { screen } from '@testing-library/react-native';

import { DAY_MS, toIsoString } from '@/engine/time';
import {
  type SeedData,
  buildLogEntry,
  buildRules,
  buildServices,
  buildWatchedApp,
  getReplyTexts,
} from '@/test/builders';
import { SAMPLE_TIME } from '@/test/fakes/fake-services';
import { deliverMessage, renderApp } from '@/test/render-app';
import {
  enterText,
  getActivityLabels,
  getTopLayer,
  openTab,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '@/test/user-actions';

const RULES = buildRules({ name: 'Free', trigger: 'free' });
const LOG = [
  buildLogEntry({
    id: 'entry-2',
    title: 'Ana',
    outcome: 'replied',
    reason: null,
    ruleId: 'rule-1',
  }),
  buildLogEntry({ id: 'entry-1', title: 'Ben', at: toIsoString(SAMPLE_TIME - DAY_MS) }),
];

function renderActivity(data: SeedData = {}) {
  return renderApp(buildServices({ rules: RULES, ...data }), '/activity');
}

async function openEntryOfMessage(data: SeedData, text = 'are you free?') {
  const services = await renderActivity(data);
  await deliverMessage(services, { text });
  await pressButton(/, (Replied|Skipped), /);
  return services;
}

describe('the list', () => {
  it('replaces its empty state when a message arrives', async () => {
    const services = await renderActivity();
    expect(screen.getByText('Nothing handled yet.')).toBeOnTheScreen();
    await deliverMessage(services);
    expect(getActivityLabels()).toEqual(['Sam R, 20:26, are you free?, Replied, Chat · Free']);
  });

  it('groups its entries by day, newest first', async () => {
    await renderActivity({ log: LOG });
    const texts = screen.getAllByText(/^(Today|Yesterday|Ana|Ben)$/);
    expect(texts.map((text) => text.props.children)).toEqual(['Today', 'Ana', 'Yesterday', 'Ben']);
  });

  it('says that the log is off', async () => {
    await renderActivity({ settings: { logRetentionDays: 0 } });
    expect(screen.getByRole('heading', { name: 'The log is off' })).toBeOnTheScreen();
  });

  it('shows no message text while previews are off', async () => {
    await deliverMessage(await renderActivity({ settings: { storePreview: false } }));
    expect(screen.getByText('Message not saved')).toBeOnTheScreen();
    expect(screen.getByText('Message previews are turned off in Settings.')).toBeOnTheScreen();
  });

  it('marks the entry of a deleted rule', async () => {
    await renderActivity({ log: LOG, rules: [] });
    expect(screen.getByText('Chat · Deleted rule')).toBeOnTheScreen();
  });

  it('shows a send error as a failure', async () => {
    const services = await renderActivity();
    services.listener.replyBehavior = 'refuse';
    await deliverMessage(services);
    expect(getActivityLabels()).toEqual([expect.stringMatching(/Failed.*Send error/)]);
  });

  it('is cleared only after a confirmation', async () => {
    await renderActivity({ log: LOG });
    await pressButton('Clear log');
    expect(getActivityLabels()).toHaveLength(2);
    await pressButton('Clear');
    expect(screen.getByText('Nothing handled yet.')).toBeOnTheScreen();
  });
});

describe('the outcome filter', () => {
  it('keeps only the entries with the selected outcome', async () => {
    await renderActivity({ log: LOG });
    await pressButton('Filter: All outcomes');
    await pressRadio('Skipped');
    expect(getActivityLabels()).toEqual([expect.stringMatching(/^Ben/)]);
  });

  it('offers all outcomes again when no entry has the selected one', async () => {
    await renderActivity({ log: LOG });
    await pressButton('Filter: All outcomes');
    await pressRadio('Failed');
    expect(getActivityLabels()).toEqual([]);
    await pressButton('Show all outcomes');
    expect(getActivityLabels()).toHaveLength(2);
  });
});

describe('the entry sheet', () => {
  it('shows the reply that was sent', async () => {
    await openEntryOfMessage({});
    expect(getTopLayer().getByText('Reply 1')).toBeOnTheScreen();
    expect(getTopLayer().getByText('The reply was handed to Chat')).toBeOnTheScreen();
  });

  it('lists the checks up to the one that stopped the reply', async () => {
    await openEntryOfMessage({}, 'hello');
    expect(screen.getByText('The message was new')).toBeOnTheScreen();
    expect(screen.getByText('No rule matched this message')).toBeOnTheScreen();
    expect(screen.queryByText(/cooldown/)).toBeNull();
  });

  it('resumes replies from a paused entry', async () => {
    const { storage } = await openEntryOfMessage({ settings: { masterOn: false } });
    await pressButton('Turn auto-reply on');
    expect(storage.readJson('settings')).toMatchObject({ masterOn: true });
  });

  it('watches the app of an unwatched entry', async () => {
    const watchedApps = [buildWatchedApp({ watched: false })];
    const { storage } = await openEntryOfMessage({ watchedApps });
    await pressButton('Watch Chat');
    expect(storage.readJson('watchedApps')).toEqual([buildWatchedApp()]);
  });

  it('opens the rule that handled the message', async () => {
    await openEntryOfMessage({});
    await pressButton('Edit “Free”');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Free');
  });

  it('makes a rule that answers an unanswered message', async () => {
    const services = await openEntryOfMessage({}, 'Do you deliver?');
    await pressButton('Make a rule from this message');
    await enterText('Reply text', 'We do');
    await pressButton('Save rule');
    await deliverMessage(services, {
      key: 'key-2',
      conversationTitle: 'Ana',
      text: 'Do you deliver?',
    });
    expect(getReplyTexts(services)).toEqual(['We do']);
  });
});

describe('"Never reply"', () => {
  it('stops every reply to the chat', async () => {
    const services = await renderActivity({ log: [buildLogEntry()] });
    await pressButton(/^Sam R/);
    await pressButton('Never reply to Sam R');
    await deliverMessage(services);
    expect(getReplyTexts(services)).toEqual([]);
    expect(screen.getByText(/Chat left out/)).toBeOnTheScreen();
  });

  it('is undone in Settings', async () => {
    const excludedConversations = [buildLogEntry().conversationKey];
    const services = await renderActivity({ settings: { excludedConversations } });
    await openTab('Settings');
    await pressButton('Never reply to, 1 chat');
    await toggleSwitch(/^Sam R/);
    await deliverMessage(services);
    expect(screen.getByRole('switch', { name: /^Sam R/ })).not.toBeChecked();
    expect(getReplyTexts(services)).toEqual(['Reply 1']);
  });
});

it('offers a new rule for a message that came outside the hours of another rule', async () => {
  await renderActivity({ log: [buildLogEntry({ reason: 'outsideSchedule', ruleId: 'rule-1' })] });
  await pressButton(/^Sam R/);
  expect(screen.getByRole('button', { name: 'Make a rule from this message' })).toBeOnTheScreen();
});
