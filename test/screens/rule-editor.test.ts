import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Rule } from '@/engine/model/rule';
import { toIsoString } from '@/engine/time';
import { buildRules, buildServices } from '@/test/builders';
import { SAMPLE_TIME } from '@/test/fakes/fake-services';
import { deliverMessage, flushUpdates, renderApp } from '@/test/render-app';
import {
  enterText,
  getRuleNames,
  pressBackInModal,
  pressButton,
  pressRadio,
  selectOption,
} from '@/test/user-actions';

async function openRule(fields: Partial<Rule> = {}) {
  const rules = buildRules({ name: 'Free', trigger: 'free', ...fields }, { trigger: 'price' });
  const services = await renderApp(buildServices({ rules }));
  await pressButton(/^Free\./);
  return services;
}

async function leaveWithUnsavedName() {
  const services = await openRule();
  await enterText('Name', 'Changed');
  await pressButton('Back');
  return services;
}

describe('validation', () => {
  it('shows an error beside each required field on Save', async () => {
    await renderApp(buildServices(), '/rule/new');
    expect(screen.queryByRole('alert')).toBeNull();
    await pressButton('Save rule');
    expect(screen.getByText('Give this rule a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the text to look for.')).toBeOnTheScreen();
    expect(screen.getByText('Write the reply to send.')).toBeOnTheScreen();
  });

  it('rejects the name of another rule while it is typed', async () => {
    await openRule();
    await enterText('Name', 'Rule 2');
    expect(screen.getByText('Another rule already has this name.')).toBeOnTheScreen();
  });

  it.each(['', '1441', '1.5'])('rejects the cooldown "%s"', async (text) => {
    await openRule();
    await enterText('Cooldown in minutes', text);
    await pressButton('Save rule');
    expect(screen.getByText('Enter a whole number from 0 to 1440.')).toBeOnTheScreen();
  });

  it('highlights the character at fault in a pattern', async () => {
    await openRule({ matchType: 'regex' });
    await enterText('Trigger text', 'ab[cd');
    const character = screen.getByTestId('pattern-error-character', { hidden: true });
    expect(character).toHaveTextContent('[');
  });

  it('expands a collapsed section that holds an error on Save', async () => {
    await openRule();
    await pressButton(/^Who,/);
    await pressRadio('Only these chats');
    await pressButton(/^Who,/);
    await pressButton('Save rule');
    expect(screen.getByText('Add at least one chat.')).toBeOnTheScreen();
  });
});

describe('the fields', () => {
  it('hide the trigger for a match-all rule', async () => {
    await openRule();
    await selectOption(/^Match type/, 'Says anything at all');
    expect(screen.queryByLabelText('Trigger text')).toBeNull();
  });

  it('include the similarity slider only for a fuzzy rule', async () => {
    await openRule();
    expect(screen.queryByLabelText(/^Similarity/)).toBeNull();
    await selectOption(/^Match type/, 'Is similar to');
    expect(screen.getByLabelText('Similarity, at least 80%')).toBeOnTheScreen();
  });

  it.each([
    ['Copy trigger', 'free'],
    ['Copy reply', 'Reply 1'],
  ])('put their text on the clipboard with "%s"', async (buttonName, expectedText) => {
    const services = await openRule();
    await pressButton(buttonName);
    expect(services.clipboardText).toBe(expectedText);
  });

  it('take a placeholder from a tap', async () => {
    await openRule({ reply: 'Hi ' });
    await pressButton('Insert first name');
    expect(screen.getByLabelText('Reply text')).toHaveDisplayValue('Hi {first_name}');
  });
});

describe('the Test box', () => {
  it('follows the trigger while it is typed', async () => {
    await openRule();
    await enterText('Sample message', 'How much is it?');
    expect(screen.getByText('No match')).toBeOnTheScreen();
    await enterText('Trigger text', 'how much');
    expect(screen.getByText('Match')).toBeOnTheScreen();
  });

  it('shows the reply with its placeholders expanded', async () => {
    await openRule({ reply: '{first_name}, {name}, {app}' });
    await enterText('Sample message', 'free?');
    expect(screen.getByText('Sam, Sam Rivera, Chat')).toBeOnTheScreen();
  });
});

describe('Save', () => {
  it('keeps a fireCount that changed while the editor was open', async () => {
    const services = await openRule({ fireCount: 4 });
    await enterText('Reply text', 'Edited');
    await deliverMessage(services);
    await pressButton('Save rule');
    expect(services.storage.readJson('rules')).toContainEqual(
      expect.objectContaining({
        reply: 'Edited',
        fireCount: 5,
        lastFiredAt: toIsoString(SAMPLE_TIME),
      }),
    );
  });

  it('returns to the list when a link opened the editor', async () => {
    await renderApp(buildServices({ rules: buildRules({ trigger: 'free' }) }), '/rule/rule-1');
    await enterText('Name', 'Linked');
    await pressButton('Save rule');
    expect(getRuleNames()).toEqual(['Linked']);
  });
});

describe('leaving', () => {
  it('asks nothing without changes', async () => {
    await openRule();
    await pressButton('Back');
    expect(getRuleNames()).toEqual(['Free', 'Rule 2']);
  });

  it('asks first with unsaved changes, also on the system back action', async () => {
    await openRule();
    await enterText('Name', 'Changed');
    act(() => router.back());
    await flushUpdates();
    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  it('keeps the typed text after "Keep editing"', async () => {
    await leaveWithUnsavedName();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Changed');
  });

  it('keeps the typed text when the back button closes the question', async () => {
    await leaveWithUnsavedName();
    await pressBackInModal();
    expect(screen.queryByText('Discard changes?')).toBeNull();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Changed');
  });

  it('leaves the rule unchanged after "Discard"', async () => {
    await leaveWithUnsavedName();
    await pressButton('Discard');
    expect(getRuleNames()).toEqual(['Free', 'Rule 2']);
  });
});

describe('Delete', () => {
  it('keeps the rule when it is cancelled', async () => {
    const { storage } = await openRule();
    await pressButton('Delete rule');
    await pressButton('Cancel');
    expect(storage.readJson('rules')).toHaveLength(2);
  });

  it('removes the rule without a question about unsaved changes', async () => {
    await openRule();
    await enterText('Name', 'Changed');
    await pressButton('Delete rule');
    await pressButton('Delete');
    expect(getRuleNames()).toEqual(['Rule 2']);
  });
});

describe('Duplicate', () => {
  it('saves a copy under a new name, without the history of the original', async () => {
    const { storage } = await openRule({ fireCount: 4 });
    await pressButton('Duplicate rule');
    await pressButton('Save rule');
    expect(storage.readJson('rules')).toMatchObject([
      { name: 'Free', fireCount: 4 },
      { name: 'Rule 2' },
      { name: expect.stringMatching(/^Free ./), trigger: 'free', fireCount: 0 },
    ]);
  });

  it('starts the copy of a once-per-chat rule switched off', async () => {
    await openRule({ replyOnce: true });
    await pressButton('Duplicate rule');
    expect(screen.getByRole('switch', { name: 'Enabled' })).not.toBeChecked();
  });

  it('is not offered with unsaved changes, which the copy would lack', async () => {
    await openRule();
    await enterText('Name', 'Changed');
    expect(screen.queryByRole('button', { name: 'Duplicate rule' })).toBeNull();
  });
});

it('shows an unknown rule ID as a deleted rule, with a way to the list', async () => {
  await renderApp(buildServices(), '/rule/unknown');
  expect(screen.getByRole('heading', { name: 'This rule is gone' })).toBeOnTheScreen();
  await pressButton('Go to rules');
  expect(screen.getByText('No rules yet')).toBeOnTheScreen();
});
