// Random runs of a user's actions on real SQLite, held against a list and some counting.
import fc from 'fast-check';

import { device } from '@test/fakes/device';
import { resetDisk } from '@test/fakes/disk';
import { idle, prepare, returnToApp } from '@test/support/stores';
import { dayIn, instantIn, plusDays, SEED, streaksByCounting, wallIn } from '@test/support/time';
import { offersFor } from '@/lib/repeat';
import { totalOf } from '@/lib/stats';
import { targetOn } from '@/lib/targets';
import { loadFavorites } from '@/queries/favorites.queries';
import { loadHistoryPage } from '@/queries/history.queries';
import { read } from '@/queries/read';
import { loadStats } from '@/queries/stats.queries';
import { loadWeek } from '@/queries/week.queries';
import { useClock } from '@/stores/clock.store';
import { useSettings } from '@/stores/settings.store';
import { loadPastTargets } from '@/queries/targets.queries';
import { findUndo, useUndos } from '@/stores/undo.store';

import { deleteEntry } from './delete.actions';
import { followDevice } from './device.actions';
import { saveFromForm } from './form.actions';
import { logAgain, logFavorite, repeatMeal } from './log.actions';
import { startUp } from './startup.actions';
import { changeTarget } from './target.actions';
import { runUndo } from './undo.actions';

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

const FIRST_TARGET = 2000;

const allEntries = () => read(({ entries }) => entries.list({ order: 'oldest' }));
const known = (meals) => meals.filter((meal) => meal.calories !== null);
const total = (meals) =>
  known(meals).length > 0 ? meals.reduce((sum, meal) => sum + meal.calories, 0) : null;
const today = () => dayIn(Date.now(), device.zone);
const dayOf = (meal) => dayIn(meal.instant, device.zone);
const daysBack = (count) => Array.from({ length: count }, (_, back) => plusDays(today(), -back));
const lastWeek = () => loadWeek({ from: plusDays(today(), -6), to: today() }, useClock.getState());
const undoLast = () => runUndo(useUndos.getState().undos.at(-1).id);
const minuteNow = () => Date.now() - (Date.now() % 60_000);
const mealOf = ({ name, calories, eatenAt }) => ({ name, calories, instant: Date.parse(eatenAt) });
const spell = ({ name, calories, instant }) => `${instant} ${name} ${calories}`;

function takeOut(model, row) {
  const index = model.meals.findIndex((meal) => spell(meal) === spell(mealOf(row)));
  return model.meals.splice(index, 1)[0];
}

async function save(model, { name, calories, hoursAgo, isStarred }, edited) {
  const instant = minuteNow() - hoursAgo * HOUR;
  const food = { name, calories, portionAmount: 100, unit: 'g', basis: null, measure: null };
  const star = isStarred ? { isOn: true, mealType: null } : undefined;
  await saveFromForm([{ food, mealType: 'lunch', instant, edited, star }]);
  model.meals.push({ name, calories, instant });
  const before = model.favorites[name];
  if (isStarred)
    model.favorites[name] = {
      uses: before?.uses ?? 0,
      calories: calories ?? before?.calories ?? null,
    };
}

/** The usual time of a lunch that is over, and otherwise now. */
function lunchOn(day) {
  const isOver = day < today() || wallIn(Date.now(), device.zone).time >= '15:00';
  return isOver ? instantIn({ day, time: '12:30' }, device.zone) : minuteNow();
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
    await runUndo(findUndo(({ kind }) => kind === 'deletion')?.id);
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
    if (isUndone) return undoLast();
    model.favorites[name].uses++;
    model.meals.push({ name, calories: model.favorites[name].calories, instant: minuteNow() });
  },
  async repeat(model, { hoursAgo, isStarred: isUndone }) {
    const day = plusDays(today(), -(hoursAgo % 3));
    const lunch = { mealType: 'lunch', time: '12:30' };
    const foods = offersFor((await lastWeek()).days, day, lunch, device.zone)[0]?.foods ?? [];
    if (foods.length === 0 || foods.length > 8) return;
    await repeatMeal(foods, 'lunch', day);
    if (isUndone) return undoLast();
    model.meals.push(...foods.map((row) => ({ ...mealOf(row), instant: lunchOn(day) })));
  },
  async target(model, { calories }) {
    const target = calories === null ? null : 1000 + calories;
    await changeTarget(target);
    model.targets.push({ from: today(), target });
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

async function compare({ meals, favorites, targets }) {
  const byDay = {};
  for (const meal of meals) (byDay[dayOf(meal)] ??= []).push(meal);
  const on = (day) => byDay[day] ?? [];
  expect(useClock.getState().today).toBe(today());

  const { days } = await lastWeek();
  const stored = {
    present: useSettings.getState().dailyTarget,
    past: await loadPastTargets(),
  };
  for (const day of daysBack(7)) {
    // The last change made on or before a day sets its target. After a flight west, a change can
    // be dated tomorrow, and today has it all the same.
    const { target } = targets.findLast(({ from }) => from <= day || day === today());
    expect([day, totalOf(days[day] ?? []).kcal, targetOn(day, today(), stored)]).toEqual([
      day,
      total(on(day)),
      target,
    ]);
  }

  const withFigures = (list) => list.map(on).filter((day) => known(day).length > 0);
  const finished = withFigures(daysBack(8).slice(1));
  const counted = finished.length > 0 ? finished : withFigures([today()]);
  expect(await loadStats(today())).toMatchObject({
    ...streaksByCounting(Object.keys(byDay), today()),
    average:
      counted.length === 0
        ? null
        : {
            kcal: Math.round(total(counted.flat()) / counted.length),
            isSoFar: finished.length === 0,
          },
  });

  for (const [search, names] of Object.entries(SEARCHES)) {
    const [entries, totals] = [[], {}];
    for (let page; page?.entries.length !== 0;) {
      page = await loadHistoryPage(search, entries.at(-1));
      entries.push(...page.entries);
      for (const { dayKey, kcal } of page.totals) totals[dayKey] = kcal;
    }
    const found = meals.filter((meal) => names.includes(meal.name));
    expect(entries.map(mealOf).map(spell).sort()).toEqual(found.map(spell).sort());
    expect(entries.map(({ dayKey }) => totals[dayKey])).toEqual(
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
  action: fc.constantFrom('add', 'add', 'sleep', 'sleep', ...Object.keys(ACTIONS)),
  name: fc.constantFrom(...NAMES),
  calories: fc.option(fc.nat(900)),
  hoursAgo: fc.nat(72),
  isStarred: fc.boolean(),
  zone: fc.constantFrom(...ZONES),
  row: fc.nat(),
});

test('totals, targets, streaks, search and favorites match a simple model', async () => {
  // Within days of this date, three of the zones change their clocks.
  const now = '2026-03-28T12:00Z';
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 60, size: 'max' }),
    async (steps) => {
      await resetDisk();
      await prepare({ now, zone: ZONES[0], settings: { dailyTarget: FIRST_TARGET } });
      await startUp();
      const targets = [{ from: '', target: FIRST_TARGET }];
      const model = { meals: [], deleted: [], favorites: {}, targets, stop: followDevice() };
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
