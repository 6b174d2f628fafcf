import { screen } from '@testing-library/react-native';

import type { Rule } from '@/engine/model/rule';
import { HOUR_MS, SECOND_MS } from '@/engine/time';
import { buildRules, buildServices } from '@/test/builders';
import { deliverMessage, renderApp } from '@/test/render-app';
import { enterText, pressButton, toggleCheckbox } from '@/test/user-actions';

async function openScreen(...ruleFields: Partial<Rule>[]) {
  const services = await renderApp(buildServices({ rules: buildRules(...ruleFields) }));
  await pressButton('Try a message');
  return services;
}

async function submitSample(text: string) {
  await enterText('Sample message', text);
  await pressButton('Try it');
}

it('shows the reply, expanded for the typed sender', async () => {
  await openScreen({ trigger: 'free', reply: 'Later, {first_name}' });
  await enterText('From', 'Ana Ruiz');
  await submitSample('Are you free?');
  expect(screen.getByText('Later, Ana')).toBeOnTheScreen();
});

it('sends and stores nothing', async () => {
  const { storage, listener } = await openScreen({ trigger: 'free' });
  const storedValues = new Map(storage.values);
  await submitSample('Are you free?');
  expect(screen.getByText('Answers this message')).toBeOnTheScreen();
  expect(listener.replyCalls).toEqual([]);
  expect(storage.values).toEqual(storedValues);
});

it('says for each rule why it did not answer', async () => {
  await openScreen(
    { trigger: 'free', enabled: false },
    { trigger: 'price' },
    { trigger: 'free' },
    { matchType: 'all' },
  );
  await submitSample('Are you free?');
  expect(screen.getByText('Turned off')).toBeOnTheScreen();
  expect(screen.getByText('The text doesn’t match')).toBeOnTheScreen();
  expect(screen.getByText('Matches, but “Rule 3” comes first')).toBeOnTheScreen();
});

it('applies the cooldown of a reply that was sent seconds ago', async () => {
  const services = await openScreen({ trigger: 'free' });
  services.clock.time += 30 * SECOND_MS;
  await deliverMessage(services);
  await enterText('From', 'Sam R');
  await submitSample('Still free?');
  expect(screen.getByText('No reply · In cooldown')).toBeOnTheScreen();
});

it('decides again when the sample becomes a group message', async () => {
  await openScreen({ trigger: 'free' });
  await submitSample('Are you free?');
  await toggleCheckbox('Group');
  expect(screen.getByText('No reply · Group chat')).toBeOnTheScreen();
});

it('evaluates a schedule at the picked time', async () => {
  const { dateTimePicker } = await openScreen({
    trigger: 'free',
    schedule: { mode: 'inside', weekdays: [1], startTime: '09:00', endTime: '17:00' },
  });
  await submitSample('Are you free?');
  expect(screen.getByText('Matches, but not at this time')).toBeOnTheScreen();
  dateTimePicker.nextValue = new Date(2026, 5, 1, 10, 0);
  await pressButton('Time: Now');
  expect(screen.getByText('Answers this message')).toBeOnTheScreen();
});

it('ignores a reply that was sent after the picked time', async () => {
  const services = await openScreen({ trigger: 'free' });
  await deliverMessage(services, { conversationTitle: 'Sam Rivera' });
  services.dateTimePicker.nextValue = new Date(services.clock.now() - HOUR_MS);
  await pressButton('Time: Now');
  await submitSample('Are you free?');
  expect(screen.getByText('Answers this message')).toBeOnTheScreen();
});
