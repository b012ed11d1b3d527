// Random runs of a user's actions on real SQLite, held against a list and some counting.
import fc from 'fast-check';

import { device } from '@test/fakes/device';
import { resetDisk } from '@test/fakes/disk';
import { idle, prepare, returnToApp } from '@test/support/stores';
import { dayIn, plusDays, SEED, streaksByCounting } from '@test/support/time';
import { sumCalories } from '@/lib/stats';

import { useClock } from './clock.store';
import { deleteEntry } from './delete.actions';
import { loadHistory } from './history.queries';
import { loadDay, loadFavorites, loadStats } from './journal.queries';
import { logAgain, logFavorite, saveFromForm } from './log.actions';
import { followDevice, startUp } from './startup.store';
import { clearToasts, useToasts } from './toast.store';

const HOUR = 3_600_000;
const NAMES = ['Oatmeal', 'Oat milk', 'Crème brûlée', 'Goat curry', 'Water'];
const SEARCHES = {
  '': NAMES,
  OAT: ['Oatmeal', 'Oat milk', 'Goat curry'],
  'brulee cre': ['Crème brûlée'],
};
const ZONES = [
  'Europe/Berlin',
  'Pacific/Auckland',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'America/Santiago',
];

const allEntries = async () => (await loadHistory('', Infinity)).entries;
const total = (meals) => meals.reduce((sum, meal) => sum + meal.calories, 0);
const minuteNow = () => Date.now() - (Date.now() % 60_000);
const mealOf = ({ name, calories, eatenAt }) => ({ name, calories, instant: Date.parse(eatenAt) });
const spell = ({ name, calories, instant }) => `${instant} ${name} ${calories}`;

function takeOut(model, row) {
  const index = model.meals.findIndex((meal) => spell(meal) === spell(mealOf(row)));
  return model.meals.splice(index, 1)[0];
}

async function save(model, { name, calories, hoursAgo, isStarred }, edited) {
  const instant = minuteNow() - hoursAgo * HOUR;
  const food = { name, calories, portionAmount: 100, unit: 'g' };
  await saveFromForm(
    {
      food,
      mealType: 'lunch',
      instant,
      edited,
      asFavorite: isStarred ? { mealType: null } : undefined,
    },
    true,
  );
  model.meals.push({ name, calories, instant });
  if (isStarred) model.favorites[name] = { uses: 0, ...model.favorites[name], calories };
}

const ACTIONS = {
  add: (model, input) => save(model, input),
  async edit(model, input, row) {
    if (!row) return;
    takeOut(model, row);
    await save(model, input, row);
  },
  async remove(model, _, row) {
    if (!row) return;
    await deleteEntry(row.id);
    model.deleted.push(takeOut(model, row));
  },
  async undo(model) {
    await useToasts.getState().deletion?.action.run();
    clearToasts();
    model.meals.push(...model.deleted.splice(0));
  },
  async again(model, _, row) {
    if (!row) return;
    await logAgain(row);
    model.meals.push({ ...mealOf(row), instant: minuteNow() });
  },
  async favorite(model, { name, isStarred: isUndone }) {
    const favorite = (await loadFavorites()).find((other) => other.name === name);
    if (!favorite) return;
    await logFavorite(favorite);
    if (isUndone) return useToasts.getState().notice.action.run();
    model.favorites[name].uses++;
    model.meals.push({ name, calories: model.favorites[name].calories, instant: minuteNow() });
  },
  async sleep(_, { hoursAgo }) {
    jest.setSystemTime(Date.now() + (hoursAgo % 24) * HOUR);
    await jest.advanceTimersByTimeAsync(60_000);
  },
  async fly(_, { zone }) {
    device.zone = zone;
    returnToApp();
    await idle();
  },
  async restart(model, { zone }) {
    model.stop();
    await prepare({ zone });
    await startUp();
    model.stop = followDevice();
    model.deleted = [];
  },
};

async function compare({ meals, favorites }) {
  const dayOf = (meal) => dayIn(meal.instant, device.zone);
  const on = (day) => meals.filter((meal) => dayOf(meal) === day);
  const today = dayIn(Date.now(), device.zone);
  expect(useClock.getState().today).toBe(today);
  expect(sumCalories(await loadDay(today))).toBe(total(on(today)));

  const week = [0, 1, 2, 3, 4, 5, 6]
    .map((back) => on(plusDays(today, -back)))
    .filter((day) => day.some((meal) => meal.calories !== null));
  const average =
    week.length === 0
      ? null
      : { kcal: Math.round(total(week.flat()) / week.length), days: week.length };
  expect(await loadStats(today)).toEqual({
    ...streaksByCounting(meals.map(dayOf), today),
    average,
  });

  for (const [search, names] of Object.entries(SEARCHES)) {
    const { entries, totals } = await loadHistory(search, Infinity, await loadHistory(search, 2));
    const found = meals.filter((meal) => names.includes(meal.name));
    expect(entries.map(mealOf).map(spell).sort()).toEqual(found.map(spell).sort());
    expect(entries.map(({ dayKey }) => totals[dayKey].totalKcal)).toEqual(
      entries.map((row) => total(on(dayOf(mealOf(row))))),
    );
  }
  const kept = (await loadFavorites()).map(({ name, calories, useCount }) => [
    name,
    { calories, uses: useCount },
  ]);
  expect(kept.sort()).toEqual(Object.entries(favorites).sort());
}

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'sleep', ...Object.keys(ACTIONS)),
  name: fc.constantFrom(...NAMES),
  calories: fc.option(fc.nat(900)),
  hoursAgo: fc.nat(72),
  isStarred: fc.boolean(),
  zone: fc.constantFrom(...ZONES),
  row: fc.nat(),
});

test('totals, streaks, search and favorites match a simple model', async () => {
  // Within days of this date, three of the zones change their clocks.
  const now = '2026-03-28T12:00Z';
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 60, size: 'max' }),
    async (steps) => {
      await resetDisk();
      await prepare({ now, zone: ZONES[0] });
      await startUp();
      const model = { meals: [], deleted: [], favorites: {}, stop: followDevice() };
      try {
        for (const input of steps) {
          const rows = (await allEntries()).sort((a, b) =>
            spell(mealOf(a)).localeCompare(spell(mealOf(b))),
          );
          await ACTIONS[input.action](model, input, rows[input.row % rows.length]);
          await compare(model);
        }
      } finally {
        model.stop();
      }
    },
  );
  await fc.assert(property, { seed: SEED, unbiased: true, numRuns: 20 });
});
