import { screen } from '@testing-library/react-native';

import { slowDown, stored } from '@test/fakes/disk';
import { entry } from '@test/support/journal';
import { add, control, launch, pick, resume, tap, type, valueOf, wait } from '@test/support/phone';
import { toast } from '@test/support/stores';
import { plusDays } from '@test/support/time';

const TARGET = { dailyTarget: 2000 };
const ring = () => screen.getByLabelText(/kcal eaten/).props['aria-label'];
const daysAgo = (count) => plusDays('2026-06-10', -count);
const storedOn = (day) => stored().entries.filter(({ dayKey }) => dayKey === day);

async function setTarget(kcal) {
  await tap('Settings');
  await type('Daily target', kcal);
  await tap('Save');
  await tap('Today');
}

async function ringOf(day) {
  await tap(new RegExp(`^Show ${day}`));
  return ring();
}

describe('foods without calories', () => {
  const today = (foods) =>
    Object.entries(foods).map(([name, kcal]) => entry(name, '2026-06-10T08:00', kcal));

  test('the ring counts them and opens the first, and History gives no tick', async () => {
    const entries = today({ Oats: 400, Water: null, Jam: null, Egg: 200, Bun: null, Latte: null });
    await launch({ entries, settings: TARGET });
    await tap('3 foods have no calories');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jam');
    await type('Calories', '50');
    await tap('Save');
    expect(control('2 foods have no calories')).toBeOnTheScreen();
    await tap('History');
    expect(control('Log again: Jam')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Within your target')).toBeNull();
  });

  test('plain drinks leave the day whole', async () => {
    await launch({ entries: today({ Oats: 400, Water: null, Tea: null }), settings: TARGET });
    expect(screen.queryByText(/no calories/)).toBeNull();
    await tap('History');
    expect(screen.getByLabelText('Within your target')).toBeOnTheScreen();
  });
});

describe("a journal's first target", () => {
  test('is corrected for earlier days too, on the day that it was set', async () => {
    await launch();
    await setTarget('1200');
    await setTarget('2100');
    await tap(/^Show Tue 9 Jun/);
    await add('Stew', '300', '500');
    expect(ring()).toMatch(/^500 of 2100/);
  });

  test('serves the days logged before it, which keep it after a later change', async () => {
    await launch({ entries: [entry('Stew', '2026-06-08T19:00')] });
    await setTarget('2100');
    expect(await ringOf('Mon 8 Jun')).toMatch(/^100 of 2100/);
    await resume({ now: '2026-06-11T09:00+02:00' });
    await setTarget('');
    await setTarget('1800');
    expect(ring()).toMatch(/^0 of 1800/);
    expect(await ringOf('Mon 8 Jun')).toMatch(/^100 of 2100/);
  });
});

describe('from a past day', () => {
  const entries = ['Fish', 'Rice', 'Peas'].map((name) => entry(name, '2026-06-08T19:00'));
  beforeEach(async () => {
    await launch({ entries, now: '2026-06-10T21:05+02:00' });
    await tap(/^Show Mon 8 Jun/);
  });

  test('a dinner copied at 21:05 is a dinner, and its toast says "today"', async () => {
    await tap('Log dinner again now');
    expect(storedOn('2026-06-10').map(({ mealType }) => mealType)).toEqual(Array(3).fill('dinner'));
    expect(toast().message).toBe('Logged dinner to today');
  });

  test('the toast of an entry moved to today says "today"', async () => {
    await tap(/^Fish,/);
    await pick('Date', '2026-06-10');
    await tap('Save');
    expect(toast().message).toBe('Saved to today');
  });
});

test('with Breakfast hidden, "+" on an empty past day logs a lunch', async () => {
  await launch({ settings: { visibleColumns: ['lunch', 'dinner', 'snacks'] } });
  await tap(/^Show Mon 8 Jun/);
  await add('Stew', '300');
  expect(stored().entries).toMatchObject([
    { mealType: 'lunch', eatenAt: '2026-06-08T12:30:00+02:00' },
  ]);
});

test.each([
  ['an empty day', []],
  ['a day with a dinner', [entry('Fish', '2026-06-10T19:00')]],
])('at 22:30 on %s, a first-ever breakfast has a "+" that gives 08:00', async (_, entries) => {
  await launch({ entries, now: '2026-06-10T22:30+02:00' });
  await tap('Add to breakfast');
  expect(valueOf('Time')).toBe('08:00');
});

test('crisps at 00:20 leave the usual breakfast one tap away', async () => {
  const usual = Array.from({ length: 70 }, (_, n) => entry('Oats', `${daysAgo(n + 1)}T08:00`));
  await launch({
    entries: [...usual, entry('Crisps', '2026-06-10T00:20')],
    now: '2026-06-10T08:10+02:00',
  });
  await tap(/^Repeat breakfast, Oats/);
  expect(
    storedOn('2026-06-10')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Crisps', 'Oats']);
  expect(screen.queryByLabelText(/^Repeat breakfast/)).toBeNull();
});

describe('no other day shows first, on a slow disk', () => {
  const entries = [entry('Stew', '2026-05-20T19:00', 700), entry('Oats', '2026-06-10T08:00', 300)];
  beforeEach(() => launch({ entries }));

  test('when History opens a day of another week', async () => {
    await tap('History');
    slowDown(/entriesByDay/, 1000);
    await tap('Wed 20 May');
    expect(screen.queryByLabelText(/kcal eaten/)).toBeNull();
    await wait(1000);
    expect(ring()).toBe('700 kcal eaten that day');
  });

  test('when the tab was left on such a day, after a save', async () => {
    await pick('Day shown', '2026-05-20');
    await add('Pear', '100', '50');
    await tap('Favorites');
    slowDown(/entriesByDay/, 1000);
    await tap('Today');
    expect(ring()).toBe('300 kcal eaten today');
  });
});

test("Undo keeps a drifting tap when the toast's own swipe asks for it", async () => {
  await launch({ entries: [entry('Oats', '2026-06-09T08:00')] });
  await tap(/^Repeat breakfast/);
  expect(control('Undo').props.onResponderTerminationRequest()).toBe(false);
});
