import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { App } from '@/App';

import { dialogs } from '../fakes/androidDialogs';
import { device } from '../fakes/device';
import { leaveApp, prepare, returnToApp } from './stores';
import { instantIn, wallIn } from './time';

/** React draws at the end of each round, and what it draws may start another read. */
export async function wait(ms = 0) {
  for (const time of [ms, 0, 0]) await act(() => jest.advanceTimersByTimeAsync(time));
}

/** Starts the whole app. With no arguments after an earlier launch, that is a restart. */
export async function launch({ beforeStart, ...setup } = {}) {
  await cleanupAsync();
  await prepare(setup);
  beforeStart?.();
  render(<App />);
  await wait();
}

/** As when Android recreates the activity: React starts again, in the same JavaScript runtime. */
export async function remount(meanwhile?) {
  await cleanupAsync();
  meanwhile?.();
  render(<App />);
  await wait();
}

export const control = (name, role = /button|radio|switch|tab/) =>
  screen.getAllByRole(role, { name }).at(-1);
export const valueOf = (name) => control(name).props.accessibilityValue.text;
export const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

export async function tap(name, role?) {
  fireEvent.press(control(name, role), { nativeEvent: {} });
  await wait();
}

export async function type(label, text) {
  const input = screen.getAllByLabelText(label).find((node) => node.type === 'TextInput');
  fireEvent(input, 'focus', { nativeEvent: {} });
  fireEvent.changeText(input, text);
  await wait();
}

export async function add(name, portion, calories = '') {
  await tap('Add entry');
  await type('Name', name);
  await type('Portion', portion);
  await type('Calories', calories);
  await tap('Save');
}

/** Deletes a row of Today as a screen reader does, which ends as a swipe does. */
export async function swipeAway(name) {
  fireEvent(control(name), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await wait();
}

/** From the Settings tab. */
export async function eraseAll() {
  await tap('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
}

/** Leaves the app, and comes back at this time and in this zone. */
export async function resume({ now, zone } = {}) {
  act(leaveApp);
  if (now) jest.setSystemTime(new Date(now));
  if (zone) device.zone = zone;
  act(returnToApp);
  await wait();
}

export const iosPicker = () => screen.root.findAll((node) => node.type === 'RNDateTimePicker')[0];

/** As UIDatePicker does: an instant in the picker's zone, held to its limit, with stray seconds. */
export async function turnIosPicker(value) {
  const {
    date,
    mode,
    maximumDate = Infinity,
    timeZoneName = device.zone,
    onChange,
  } = iosPicker().props;
  const wall = { ...wallIn(date, timeZoneName), [mode === 'date' ? 'day' : 'time']: value };
  const timestamp = Math.min(instantIn(wall, timeZoneName) + 37_000, maximumDate);
  act(() => onChange({ nativeEvent: { timestamp } }));
  await wait();
}

/** Picks a day key or a time with this platform's picker. */
export async function pick(name, value) {
  await tap(name);
  if (Platform.OS === 'ios') {
    await turnIosPicker(value);
    return iosPicker() && tap(name);
  }
  const dialog = dialogs.date ?? dialogs.time;
  dialog.shown = value;
  dialog.confirm();
  await wait();
}
