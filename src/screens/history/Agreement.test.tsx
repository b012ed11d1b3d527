import { screen, within } from '@testing-library/react-native';
import fc from 'fast-check';

import { rangeOf } from '@/lib/export/period';
import { createReportWriter } from '@/lib/export/report';
import { read } from '@/queries/read';
import { useClock } from '@/stores/clock.store';
import { entry } from '@test/support/journal';
import { launch, pick, tap } from '@test/support/phone';
import { plusDays, SEED } from '@test/support/time';

import { DayHeading } from './components/DayHeading';

const [TODAY, TARGET] = ['2026-06-10', 1000];
const PLAIN = ['Water', 'Green tea'];

const anyEntry = fc
  .tuple(
    fc.constantFrom('Stew', 'Tea cake', ...PLAIN),
    fc.constantFrom(0, 1, 29, 30),
    fc.oneof(fc.constantFrom(null, null, 0), fc.integer({ min: 1, max: 1200 })),
  )
  .map(([name, back, kcal]) => entry(name, `${plusDays(TODAY, -back)}T08:00`, kcal));

const sum = (figures) => figures.reduce((a, b) => a + b, 0);
const numberIn = (text, pattern) => Number(pattern.exec(text)?.[1] ?? 0);
const MISSING = /(\d+)(?: of \d+)? foods? ha\w+ no calories/;

/** Newest first. */
function daysByCounting(entries) {
  return [...new Set(entries.map(({ dayKey }) => dayKey))]
    .sort()
    .reverse()
    .map((day) => {
      const foods = entries.filter(({ dayKey }) => dayKey === day);
      const unknown = foods.filter(({ calories }) => calories === null);
      const kcal =
        unknown.length < foods.length ? sum(foods.map(({ calories }) => calories)) : null;
      return { day, kcal, missing: unknown.filter(({ name }) => !PLAIN.includes(name)).length };
    });
}

async function monthReport() {
  const range = rangeOf('month', TODAY);
  const totals = await read(({ entries }) => entries.totals(range));
  return createReportWriter({ range, totals, calendar: useClock.getState() }).finish();
}

async function expectRings(days) {
  for (const { day, kcal, missing } of days) {
    await pick('Day shown', day);
    const line = screen.queryByText(MISSING)?.props.children;
    expect(screen.getByLabelText(/kcal eaten/)).toHaveTextContent(new RegExp(`^${kcal ?? '—'}/`));
    expect(numberIn(line, MISSING)).toBe(missing);
  }
}

function expectHeadings(days) {
  const headings = screen.UNSAFE_getAllByType(DayHeading).map(within);
  expect(
    headings.map(({ getByText, queryByLabelText }) => [
      getByText(/kcal|—/).props.children,
      queryByLabelText('Within your target') !== null,
    ]),
  ).toEqual(
    days.map(({ kcal, missing }) =>
      kcal === null ? ['—', false] : [`${kcal} kcal`, missing === 0 && kcal <= TARGET],
    ),
  );
}

async function expectMonth(days) {
  const known = days.filter(({ kcal }) => kcal !== null);
  const finished = known.filter(({ day }) => day < TODAY);
  const counted = (finished.length > 0 ? finished : known).map(({ kcal }) => kcal);
  const average = Math.round(sum(counted) / counted.length) || 0;

  const card = screen.getByLabelText(/^Last 30 days/).props['aria-label'];
  expect(numberIn(card, /(\d+) kcal/)).toBe(average);
  expect(numberIn(card, MISSING)).toBe(sum(days.map(({ missing }) => missing)));

  const report = await monthReport();
  const totals = (report.match(/class="total".*/g) ?? []).reverse();
  expect(numberIn(report, /Average: (\d+)/)).toBe(average);
  expect(totals.map((row) => [numberIn(row, /<td>(\d+)/), numberIn(row, MISSING)])).toEqual(
    known.length > 0 ? days.map(({ kcal, missing }) => [kcal ?? 0, missing]) : [],
  );
}

test('the ring, History, the card and the report agree on any journal', async () => {
  // Few enough for History to draw them all at once.
  const journals = fc.array(anyEntry, { minLength: 2, maxLength: 5 });
  const property = fc.asyncProperty(journals, async (entries) => {
    const days = daysByCounting(entries);
    await launch({ entries, settings: { dailyTarget: TARGET } });
    await expectRings(days);
    await tap('History');
    expectHeadings(days);
    await expectMonth(days.filter(({ day }) => day > plusDays(TODAY, -30)));
  });
  await fc.assert(property, { seed: SEED, numRuns: 20, endOnFailure: true });
});
