import { fireEvent, render, screen } from '@testing-library/react-native';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';

import { lastTap } from '@/stores/lastTap.store';

import { Chip } from './Chip';
import { PillButton } from './PillButton';
import { Segmented } from './Segmented';
import { Tap } from './Tap';
import { Toggle } from './Toggle';

const CONTROLS = [
  ['a button', 'button', (run) => <PillButton label="It" onPress={run} />],
  ['a chip', 'button', (run) => <Chip title="It" onPress={run} />],
  ['a switch', 'switch', (run) => <Toggle label="It" isOn onChange={run} />],
  [
    'a segment',
    'radio',
    (run) => <Segmented label="All" options={[{ value: 1, label: 'It' }]} onChange={run} />,
  ],
];

/** Presses another control, and then this one. Gives whether the second press counted. */
function counts(role, draw, first, second, pause = 150) {
  const run = jest.fn();
  lastTap.setState(lastTap.getInitialState());
  render(
    <HeroUINativeProviderRaw config={{ devInfo: { stylingPrinciples: false } }}>
      <Tap aria-label="Other" />
      {draw(run)}
    </HeroUINativeProviderRaw>,
  );
  fireEvent.press(screen.getByLabelText('Other'), { nativeEvent: first });
  jest.advanceTimersByTime(pause);
  fireEvent.press(screen.getByRole(role, { name: 'It' }), { nativeEvent: second });
  return run.mock.calls.length === 1;
}

describe.each(CONTROLS)('%s', (_, role, draw) => {
  const spot = { pageX: 100, pageY: 400 };

  test('ignores the second half of a double tap on another control, but not a later tap', () => {
    expect(counts(role, draw, spot, spot)).toBe(false);
    expect(counts(role, draw, spot, spot, 500)).toBe(true);
    expect(counts(role, draw, spot, { ...spot, pageY: 430 })).toBe(true);
  });

  test('goes by the screen, where an iOS sheet and a dialog measure from different tops', () => {
    const inSheet = { ...spot, screenX: 100, screenY: 460 };
    const inDialog = (y) => ({ pageX: 100, pageY: y, screenX: 100, screenY: y });
    expect(counts(role, draw, inSheet, inDialog(460))).toBe(false);
    expect(counts(role, draw, inSheet, inDialog(400))).toBe(true);
  });
});
