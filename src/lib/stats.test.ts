import fc from 'fast-check';

import { plusDays, SEED, streaksByCounting } from '@test/support/time';

import { DEFAULT_SETTINGS } from './settings';
import {
  averageOf,
  isNudgeDue,
  metTarget,
  missingNote,
  partialNote,
  progressOf,
  streaksOf,
  totalLabel,
  totalOf,
} from './stats';
import { targetOn } from './targets';

function runsOf(days) {
  const starts = days.filter((day) => !days.includes(plusDays(day, -1)));
  const ends = days.filter((day) => !days.includes(plusDays(day, 1)));
  return starts.map((from, index) => ({ from, to: ends[index] }));
}

test.each([
  [500, { fill: 0.25, isOver: false, balance: '1500 remaining' }],
  [2000, { fill: 1, isOver: false, balance: '0 remaining' }],
  [2001, { fill: 1, isOver: true, balance: '+1 kcal over' }],
])('the ring at %d of 2000', (total, expected) =>
  expect(progressOf(total, 2000)).toEqual(expected),
);

test('streaks agree with counting, across a leap day and with days after today', () => {
  const property = fc.property(
    fc.uniqueArray(fc.integer({ min: -12, max: 2 }), { maxLength: 14 }),
    (offsets) => {
      const days = offsets.map((offset) => plusDays('2028-03-02', offset)).sort();
      expect(streaksOf(runsOf(days), '2028-03-02')).toEqual(streaksByCounting(days, '2028-03-02'));
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test.each([
  ['counts only days with a figure', { 7: 2000, 8: 1001, 9: null }, 1501, 2, false],
  ['counts a day of 0 kcal', { 8: 2000, 9: 0 }, 1000, 2, false],
  ['is not dragged down by today', { 9: 2000, 10: 200 }, 2000, 1, false],
  ['leaves out days after today', { 9: 2000, 11: 200 }, 2000, 1, false],
  ["is today's until a finished day has a figure", { 9: null, 10: 200, 11: 900 }, 200, 1, true],
])('the average %s', (_, byDate, kcal, dayCount, isSoFar) => {
  const totals = Object.entries(byDate).map(([date, figure]) => ({
    dayKey: `2026-06-${date.padStart(2, '0')}`,
    kcal: figure,
  }));
  const average = averageOf(totals, '2026-06-10');
  expect([average.kcal, average.days.length, average.isSoFar]).toEqual([kcal, dayCount, isSoFar]);
});

test('there is no average without a figure', () => {
  expect(averageOf([{ dayKey: '2026-06-09', kcal: null }], '2026-06-10')).toBeNull();
});

test.each([
  [[], '—', null],
  [[null], '—', '1 of 1 food has no calories'],
  [[0], '0 kcal', null],
  [[0, null], '0 kcal', '1 of 2 foods has no calories'],
  [[200, null, 150, null, null], '350 kcal', '3 of 5 foods have no calories'],
])('foods of %j kcal total "%s", with the note %j', (figures, label, note) => {
  const total = totalOf(figures.map((calories) => ({ name: 'Soup', calories })));
  expect([totalLabel(total.kcal), partialNote([total])]).toEqual([label, note]);
});

test('a target is met at or under it, and never without a figure', () => {
  expect(
    [1999, 2000, null].map((target) => metTarget({ kcal: 2000, withoutCalories: 0 }, target)),
  ).toEqual([false, true, false]);
  expect(metTarget({ kcal: null, withoutCalories: 0 }, 2000)).toBe(false);
});

test.each([
  [['Water', 'Black coffee'], null, true],
  [['Water', 'Latte'], '1 food has no calories', false],
  [['Cake', 'Latte', 'Stew'], '3 foods have no calories', false],
])('600 kcal with no figure for %j has the note %j', (names, note, isMet) => {
  const foods = names.map((name) => ({ name, calories: null }));
  const total = totalOf([{ name: 'Soup', calories: 600 }, ...foods]);
  expect([missingNote(total), metTarget(total, 2000)]).toEqual([note, isMet]);
});

describe('a day is judged by the target that it had', () => {
  const past = [
    { until: '2026-05-31', target: 2200 },
    { until: '2026-06-04', target: null },
    { until: '2026-06-09', target: 2000 },
  ];
  const targets = { present: 1800, past };

  test.each([
    ['2020-01-01', 2200],
    ['2026-05-31', 2200],
    ['2026-06-01', null],
    ['2026-06-05', 2000],
    ['2026-06-09', 2000],
    ['2026-06-10', 1800],
    ['2026-06-12', 1800],
  ])('%s had %j', (day, target) => expect(targetOn(day, '2026-06-11', targets)).toBe(target));

  test('today has the present one, though a flight brought back the day before the change', () => {
    expect(targetOn('2026-06-09', '2026-06-09', targets)).toBe(1800);
  });
});

test('the nudge is due from the threshold, once a day', () => {
  const on = { ...DEFAULT_SETTINGS, goalNudgeEnabled: true, dailyTarget: 2000 };
  const due = (total, change) => isNudgeDue(total, '2026-06-10', { ...on, ...change });
  expect([due(1799), due(1800), due(1800, { lastNudgeDay: '2026-06-09' })]).toEqual([
    false,
    true,
    true,
  ]);
  expect(
    [{ lastNudgeDay: '2026-06-10' }, { dailyTarget: null }, { goalNudgeEnabled: false }].some(
      (change) => due(5000, change),
    ),
  ).toBe(false);
});
