import fc from 'fast-check';

import { plusDays, SEED, streaksByCounting } from '@test/support/time';

import { DEFAULT_SETTINGS } from './settings';
import { averageOf, isNudgeDue, progressOf, streaksOf, withTarget } from './stats';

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
      expect(streaksOf(days, '2028-03-02')).toEqual(streaksByCounting(days, '2028-03-02'));
    },
  );
  fc.assert(property, { seed: SEED, numRuns: 300 });
});

test('X5: the average counts only days with a calorie figure, zero included', () => {
  const day = (totalKcal, hasCalories = true) => ({ totalKcal, hasCalories });
  expect(averageOf([day(2000), day(1000), day(0, false)])).toEqual({ kcal: 1500, days: 2 });
  expect(averageOf([day(2000), day(0)])).toEqual({ kcal: 1000, days: 2 });
  expect(averageOf([day(0, false)])).toBeNull();
});

test('a target is met at or under it', () => {
  expect(
    [1999, 2000, null].map((target) => withTarget({ totalKcal: 2000 }, target).metTarget),
  ).toEqual([false, true, false]);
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
