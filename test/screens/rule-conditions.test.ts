import { screen } from '@testing-library/react-native';

import { TEMPLATES } from '@/components/templates/templates';
import type { Rule } from '@/engine/model/rule';
import { HOUR_MS } from '@/engine/time';
import {
  buildLogEntry,
  buildRules,
  buildServices,
  buildWatchedApp,
  getReplyTexts,
} from '@/test/builders';
import { deliverMessage, renderApp } from '@/test/render-app';
import {
  enterText,
  getRuleNames,
  pressButton,
  pressRadio,
  selectOption,
  toggleCheckbox,
} from '@/test/user-actions';

async function openSection(title: string, fields: Partial<Rule> = {}) {
  const rules = buildRules({ trigger: 'free', ...fields });
  const services = await renderApp(buildServices({ rules, log: [buildLogEntry()] }));
  await pressButton(/^Rule 1\./);
  await pressButton(new RegExp(`^${title},`));
  return services;
}

describe('a template', () => {
  it.each(TEMPLATES)('"$name" is saved unedited from the empty state', async ({ name }) => {
    await renderApp(buildServices());
    await pressButton(name);
    await pressButton('Save rule');
    expect(getRuleNames()).toEqual([name]);
  });

  it('fills an empty editor from the Templates sheet', async () => {
    await renderApp(buildServices());
    await pressButton('Add rule');
    await pressButton('Templates');
    await pressButton(/^On holiday/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('On holiday');
  });

  it('for a move answers only in the app that the owner has left', async () => {
    const otherApp = buildWatchedApp({ packageName: 'org.example.post', label: 'Post' });
    const services = buildServices({ watchedApps: [buildWatchedApp(), otherApp] });
    await renderApp(services, '/rule/new?template=moved');
    await pressButton('Chat');
    await pressButton('Save rule');
    await deliverMessage(services, { packageName: otherApp.packageName, key: 'other' });
    await deliverMessage(services);
    expect(getReplyTexts(services)).toEqual([expect.stringContaining('no longer check Chat')]);
  });

  it('gets a unique name when it is used a second time', async () => {
    const rules = buildRules({ name: 'Driving', trigger: 'free' });
    await renderApp(buildServices({ rules }), '/rule/new?template=driving');
    await pressButton('Save rule');
    expect(getRuleNames()).toEqual(['Driving', expect.stringMatching(/^Driving ./)]);
  });
});

describe('a condition', () => {
  it('adds an alternative trigger', async () => {
    const services = await openSection('Matching');
    await pressButton('Add another trigger');
    await enterText('Alternative 1', 'available');
    await pressButton('Save rule');
    await deliverMessage(services, { text: 'Are you available?' });
    expect(getReplyTexts(services)).toEqual(['Reply 1']);
  });

  it('leaves out a chat that is picked from the recent ones', async () => {
    const services = await openSection('Who');
    await pressRadio('Everyone except');
    await pressButton('Add Sam R');
    await pressButton('Save rule');
    await deliverMessage(services);
    expect(screen.getByText('Except Sam R')).toBeOnTheScreen();
    expect(getReplyTexts(services)).toEqual([]);
  });

  it('shows the picked days and hours on the card', async () => {
    const { dateTimePicker } = await openSection('When');
    await pressRadio('Outside these hours');
    await toggleCheckbox('Friday');
    dateTimePicker.nextValue = new Date(2026, 4, 28, 18, 30);
    await pressButton('To 17:00');
    await pressButton('Save rule');
    expect(screen.getByText('Outside Mon–Thu 9:00–18:30')).toBeOnTheScreen();
  });

  it('lets a rule that ends today answer until the end of the day', async () => {
    const { dateTimePicker, clock } = await openSection('When');
    dateTimePicker.nextValue = new Date(clock.now());
    await pressButton('Set an end date');
    await pressButton('Save rule');
    expect(screen.getByText('Until Thu 28 May, 23:59')).toBeOnTheScreen();
  });

  it('answers a chat once more after the reply-once reset', async () => {
    const services = await openSection('When', { replyOnce: true });
    await deliverMessage(services);
    await pressButton('Reset, 1 chat already answered');
    await pressButton('Reset now');
    services.clock.time += HOUR_MS;
    await deliverMessage(services, { text: 'Still free?' });
    expect(getReplyTexts(services)).toEqual(['Reply 1', 'Reply 1']);
  });

  it('does not widen the scope to every app when its last app is unticked', async () => {
    await openSection('Apps', { appScope: ['com.example.chat'] });
    await toggleCheckbox('Chat');
    expect(screen.getByRole('checkbox', { name: 'All watched apps' })).not.toBeChecked();
  });
});

it('says on Save that an earlier rule always answers first', async () => {
  await renderApp(
    buildServices({ rules: buildRules({ matchType: 'all' }) }),
    '/rule/new?template=prices',
  );
  await pressButton('Save rule');
  expect(screen.getByText(/^Saved, but “Rule 1” answers first/)).toBeOnTheScreen();
});

it('warns before a match type drops the alternative triggers', async () => {
  await openSection('Matching', { extraTriggers: ['available'] });
  await selectOption(/^Match type/, 'Matches a pattern (regex)');
  expect(screen.getByText('Saving removes 1 alternative trigger')).toBeOnTheScreen();
});
