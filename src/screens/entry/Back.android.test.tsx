import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

import { slowDown, stored } from '@test/fakes/disk';
import { launch, tap, type, wait } from '@test/support/phone';

/** A dialog is a window of its own, and takes Back before the activity does. */
async function pressBack() {
  const [dialog] = screen.UNSAFE_queryAllByType(Modal);
  act(() => {
    if (dialog) dialog.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
  await wait();
}

const question = () => screen.queryByText('Discard changes?');

beforeEach(async () => {
  await launch();
  await tap('Add entry');
});

test('Back closes an untouched form', async () => {
  await pressBack();
  expect([screen.queryByLabelText('Name'), question()]).toEqual([null, null]);
});

test('Back on a half-filled form asks first, and a second Back keeps the text', async () => {
  await type('Name', 'Soup');
  await pressBack();
  expect(question()).toBeOnTheScreen();
  await pressBack();
  expect(question()).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Soup');
  await pressBack();
  await tap('Discard');
  expect([screen.queryByLabelText('Name'), stored().entries]).toEqual([null, []]);
});

test('Back during a slow save neither asks nor loses the entry', async () => {
  await type('Name', 'Soup');
  await type('Portion', '300');
  slowDown(/COMMIT/, 1000);
  await tap('Save');
  await pressBack();
  expect(question()).toBeNull();
  await wait(1000);
  expect([screen.queryByLabelText('Name'), stored().entries.length]).toEqual([null, 1]);
});
