import { Modal } from 'react-native';

import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushUpdates } from './render-app';

type Name = string | RegExp;

function queryTopModal() {
  return screen.UNSAFE_queryAllByType(Modal).at(-1);
}

/** Returns queries over the top sheet or dialog, or over the screen if none is open. */
export function getTopLayer() {
  return within(queryTopModal() ?? screen.root);
}

async function pressByRole(role: string, name: Name) {
  fireEvent.press(getTopLayer().getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name: Name) => pressByRole('button', name);
export const pressRadio = (name: Name) => pressByRole('radio', name);
export const toggleSwitch = (name: Name) => pressByRole('switch', name);
export const toggleCheckbox = (name: Name) => pressByRole('checkbox', name);
export const openTab = (name: Name) => pressByRole('tab', name);

/** Replaces the text of the field with the accessibility label `label`. */
export async function enterText(label: Name, text: string) {
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  await flushUpdates();
}

/** Sends the event that Android's picker sends for the option `optionLabel`. */
export async function selectOption(pickerLabel: RegExp, optionLabel: string) {
  const picker = screen.getByLabelText(pickerLabel);
  const options: { label: string }[] = picker.props.items;
  const position = options.findIndex((option) => option.label === optionLabel);
  if (position === -1) throw new Error(`Picker "${pickerLabel}" has no option "${optionLabel}"`);
  fireEvent(picker, 'select', { nativeEvent: { position } });
  await flushUpdates();
}

/** Android delivers the back button to an open `Modal` as `onRequestClose`. */
export async function pressBackInModal() {
  const modal = queryTopModal();
  if (!modal) throw new Error('No Modal is open');
  fireEvent(modal, 'requestClose');
  await flushUpdates();
}

export function queryRuleCards() {
  return screen.queryAllByHintText('Opens the rule');
}

/** Returns the name on each rule card, in mount order. FlashList keeps that order on a move. */
export function getRuleNames(): string[] {
  return queryRuleCards().map((card) => card.props.accessibilityLabel.split('. ')[0]);
}

/** Returns the accessibility label of each Activity row. */
export function getActivityLabels(): string[] {
  return screen.queryAllByHintText('Shows why').map((row) => row.props.accessibilityLabel);
}
