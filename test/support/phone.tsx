import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { App } from '@/App';

import { dialogs } from '../fakes/androidDialogs';
import { device } from '../fakes/device';
import { prepare, returnToApp } from './stores';
import { instantIn, wallIn } from './time';

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the whole app. With no arguments after an earlier launch, that is a restart. */
export async function launch(setup?) {
  await cleanupAsync();
  await prepare(setup);
  render(<App />);
  await wait();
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
  fireEvent.changeText(
    screen.getAllByLabelText(label).find((node) => node.type === 'TextInput'),
    text,
  );
  await wait();
}

export async function add(name, portion, calories = '') {
  await tap('Add entry');
  await type('Name', name);
  await type('Portion', portion);
  await type('Calories', calories);
  await tap('Save');
}

export async function resume({ now, zone } = {}) {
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
    return tap(name);
  }
  const dialog = dialogs.date ?? dialogs.time;
  dialog.shown = value;
  dialog.confirm();
  await wait();
}
