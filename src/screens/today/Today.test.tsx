import { screen } from '@testing-library/react-native';

import { failOnce, stored } from '@test/fakes/disk';
import { entry, favorite } from '@test/support/journal';
import { control, launch, resume, swipeAway, tap, wait } from '@test/support/phone';

const entries = [entry('Soup', '2026-06-10T12:00'), entry('Stew', '2026-06-08T19:00')];
const favorites = [favorite('Kefir', 150, 90)];
const errors = () => screen.queryAllByText(/^Couldn't/).map((text) => text.props.children);

describe('failed writes', () => {
  beforeEach(() => launch({ entries, favorites }));

  test('a deleted entry can be restored after its Undo and something else have failed', async () => {
    const before = stored();
    await swipeAway(/^Soup,/);
    failOnce(/INTO entries/);
    await tap('Undo');
    await tap('Favorites');
    failOnce(/INTO entries/);
    await tap(/^Kefir,/);
    expect(errors()).toEqual(["Couldn't undo, try again", "Couldn't save Kefir, try again"]);
    await wait(60_000);
    await tap('Try again');
    expect([stored(), errors()]).toEqual([before, []]);
  });

  test('a save that works a second later takes its error away', async () => {
    await tap('Favorites');
    failOnce(/INTO entries/);
    await tap(/^Kefir,/);
    await wait(1000);
    expect(errors()).toEqual(["Couldn't save Kefir, try again"]);
    await tap(/^Kefir,/);
    expect([errors(), stored().entries.length, stored().favorites[0].useCount]).toEqual([[], 3, 1]);
  });

  test('a delete that works a second later takes its error away', async () => {
    failOnce(/DELETE FROM entries/);
    await swipeAway(/^Soup,/);
    await wait(1000);
    expect(errors()).toEqual(["Couldn't delete, try again"]);
    await swipeAway(/^Soup,/);
    expect([errors(), stored().entries.length]).toEqual([[], 1]);
  });
});

test.each([
  ['stays after 9 minutes away', '2026-06-10T12:40', '2026-06-10T12:49', true],
  ['goes after 10 minutes away', '2026-06-10T12:40', '2026-06-10T12:50', false],
  ['goes on a new day, however short the time away', '2026-06-10T23:59', '2026-06-11T00:01', false],
])('a past day %s', async (_, left, back, stays) => {
  await launch({ entries, now: `${left}+02:00` });
  await tap(/^Show Mon 8 Jun/);
  jest.setSystemTime(new Date(`${left}+02:00`));
  await resume({ now: `${back}+02:00` });
  const isShown = (name) => screen.queryByRole('button', { name }) !== null;
  expect([isShown('Back to today'), isShown(/^Stew,/)]).toEqual([stays, stays]);
});

test('each repeat on a past day names its meal, so that its Undo can be told from the others', async () => {
  await launch({ entries: [...entries, entry('Rice', '2026-06-08T12:00')] });
  await tap(/^Show Tue 9 Jun/);
  await tap(/^Repeat lunch, Rice/);
  await tap(/^Repeat dinner, Stew/);
  expect(screen.getAllByText(/^Logged/).map((text) => text.props.children)).toEqual([
    'Logged lunch to yesterday',
    'Logged dinner to yesterday',
  ]);
});

test('a past day that is in use stays over midnight', async () => {
  await launch({ entries, now: '2026-06-10T23:56+02:00' });
  await tap(/^Show Mon 8 Jun/);
  await wait(8 * 60_000);
  await resume();
  expect(control(/^Stew,/)).toBeOnTheScreen();
  expect(control(/^Show Thu 11 Jun/)).toBeOnTheScreen();
});

test('a flight moves entries of 1970 and 2099 to their days with few questions to Intl', async () => {
  const times = ['1970-01-01T00:30+01:00', '2026-06-10T01:00', '2099-01-01T03:00+01:00'];
  await launch({ entries: times.map((when) => entry(when, when)) });
  const asked = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  await resume({ zone: 'America/New_York' });
  const count = asked.mock.calls.length;
  asked.mockRestore();
  expect(stored().entries.map(({ dayKey }) => dayKey)).toEqual([
    '1969-12-31',
    '2026-06-09',
    '2098-12-31',
  ]);
  expect(count).toBeGreaterThan(0);
  expect(count).toBeLessThan(20);
});
