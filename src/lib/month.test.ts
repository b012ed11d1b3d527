import { monthOf } from './month';

const total = (date, kcal, withoutCalories = 0) => ({
  dayKey: `2026-06-${date}`,
  kcal,
  entryCount: 3,
  withoutCalories,
});
const TARGETS = { present: 1800, past: [{ until: '2026-06-06', target: 2200 }] };
const TOTALS = [
  total('05', null),
  total('06', 2000),
  total('07', 2000),
  total('09', 500, 2),
  total('10', 0),
];

test('empty, partial and low days differ, and each is held to the target that it had', () => {
  const { days } = monthOf(TOTALS, '2026-06-10', TARGETS);
  expect([days.length, days[0].day]).toEqual([30, '2026-05-12']);
  expect(days.slice(-6).map(({ kind, target }) => `${kind} ${target}`)).toEqual([
    'partial 2200',
    'whole 2200',
    'whole 1800',
    'empty 1800',
    'partial 1800',
    'whole 1800',
  ]);
});

test.each([
  [
    TOTALS,
    TARGETS,
    'an average of 1500 kcal per day, over 3 days. 1 day over the target. 25 days with no entries. 2 of 15 foods have no calories.',
  ],
  [
    [total('10', 300)],
    { present: null, past: [] },
    '300 kcal today, so far. 29 days with no entries.',
  ],
  [[], { present: null, past: [] }, 'no calories entered. 30 days with no entries.'],
])('a screen reader gets the month as a sentence (%#)', (totals, targets, sentence) => {
  expect(monthOf(totals, '2026-06-10', targets).sentence).toBe(`Last 30 days: ${sentence}`);
});
