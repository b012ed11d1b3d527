import { entry } from '@test/support/journal';
import { clockAt } from '@test/support/time';

import { totalOf } from '../stats';
import { createReportWriter } from './report';

const day = (date, ...figures) =>
  figures.map((kcal) => entry('Soup', `2026-06-${date}T12:00`, kcal));

function htmlOf(...days) {
  const writer = createReportWriter({
    range: { from: '2026-06-04', to: '2026-06-10' },
    totals: days.map((entries) => ({ dayKey: entries[0].dayKey, ...totalOf(entries) })),
    calendar: clockAt('2026-06-10T12:00Z'),
    pageMargin: 0,
  });
  for (const one of days.flat()) writer.add([one]);
  return writer.finish();
}

const textOf = (...days) => htmlOf(...days).replace(/(<[^>]*>|\s)+/g, ' ');

test('a partial total says so, beside the day and under the average', () => {
  const text = textOf(day('09', 200, null, null, 150, null, null));
  expect(text).toContain('4 of 6 foods have no calories Total 350');
  expect(text).toMatch(/Average: 350 kcal per day .*4 of 6 foods have no calories/);
});

test('a whole total has no note', () => {
  expect(textOf(day('09', 200, 0))).not.toMatch(/foods? ha(s|ve) no calories/);
});

test('a day with no calories has a dash, and no say in the average', () => {
  const text = textOf(day('08', null), day('09', 2000));
  expect(text).toContain('Total —');
  expect(text).toContain('Average: 2000 kcal per day Over 1 day with a calorie figure.');
});

test('a report with no calories has no column, totals or average for them', () => {
  const [, body] = textOf(day('08', null), day('09', null)).split('2 entries on 2 days.');
  expect(body).toContain('No calories were entered. Mon 8 Jun 2026 Time Meal Food Portion 12:00');
  expect(body).not.toMatch(/kcal|—|Total|Average/);
});

test('the average leaves today out, and says so', () => {
  expect(textOf(day('09', 2000), day('10', 200))).toMatch(
    /Average: 2000 kcal per day .*Today is left out/,
  );
});

test('with no finished day, the average is that of today so far', () => {
  expect(textOf(day('10', 200, null))).toMatch(
    /Average: 200 kcal today, so far .*1 of 2 foods has no calories/,
  );
});

test('a portion shows its measure beside its weight', () => {
  const eggs = entry('Egg', '2026-06-09T08:00', 143, { measure: { count: 2, name: 'large' } });
  expect(textOf([eggs])).toContain('08:00 Breakfast Egg 2 large · 100 g 143');
});

test('a name stays text', () => {
  expect(htmlOf([entry('<b>&', '2026-06-09T12:00')])).toContain('<bdi>&lt;b&gt;&amp;</bdi>');
});
