import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { combineDateAndTime } from '@/domain/calendarDate';

import { advanceTime } from './launchApp';

const SETTLE_DELAY_MS = 20;

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

export async function pressControl(role: string, name: string | RegExp) {
  // An open dialog is last in the tree, and may repeat a label of the screen beneath it.
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(SETTLE_DELAY_MS);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', new RegExp(`^${name}$`));
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getField(label), text);
    await advanceTime(SETTLE_DELAY_MS);
  }
}

/** Deletes a row through the accessibility action that stands for the swipe. */
export async function deleteRow(name: RegExp) {
  fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime(SETTLE_DELAY_MS);
}

export async function setClock(phone, date: string, time: string) {
  act(() => phone.clock.setNow(combineDateAndTime(date, time)));
  await advanceTime(SETTLE_DELAY_MS);
}

export function waitForReminderSync() {
  return advanceTime(1500);
}

/** Returns the names of the in-stock item rows in tree order. */
export function listRowNames() {
  return screen
    .queryAllByLabelText(/^Use 1 of /)
    .map((button) =>
      (button.props['aria-label'] ?? button.props.accessibilityLabel).replace('Use 1 of ', ''),
    );
}
