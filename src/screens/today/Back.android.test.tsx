import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { launch, tap, wait } from '@test/support/phone';

test('Back closes a form, then leaves a past day, and only then the app', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const afterBack = async () => {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await wait();
    return {
      hasForm: screen.queryByLabelText('Name') !== null,
      isPast: screen.queryByText('Back to today') !== null,
      exits: exit.mock.calls.length,
    };
  };
  await launch();
  await tap(/^Show Mon 8 Jun/);
  await tap('Add entry');
  expect(await afterBack()).toEqual({ hasForm: false, isPast: true, exits: 0 });
  expect(await afterBack()).toEqual({ hasForm: false, isPast: false, exits: 0 });
  expect(await afterBack()).toEqual({ hasForm: false, isPast: false, exits: 1 });
});
