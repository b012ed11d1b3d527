import escapeHtml from 'escape-html';

import type { DocumentWriter } from '@/types/export.types';
import type { DayTotal, Entry } from '@/types/journal.types';
import type { Calendar, DayKey, DayRange } from '@/types/time.types';

import { portionLabel } from '../food';
import { MEALS } from '../meals';
import { plural } from '../plural';
import { averageOf, partialNote, totalLabel, type Average } from '../stats';
import { asLoggedLabel, eatenTimeLabel, fullDateLabel } from '../time/labels';

export interface ReportFacts {
  range: DayRange;
  totals: DayTotal[];
  calendar: Calendar;
  /** In points. Zero where the printer adds margins itself. */
  pageMargin: number;
}

// WebKit doesn't repeat a table's header on a new page, so each day is a small table of its own.
// The first may break, or a long one would leave the title alone on its page.
const STYLE = `
body { margin: 0; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #18181b }
h1 { margin: 0; font-size: 20pt }
p { margin: 2pt 0 }
section { padding-top: 12pt; break-inside: avoid }
section:first-of-type { break-inside: auto }
h2 { margin: 0 0 2pt; font-size: 11pt }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { break-inside: avoid }
th, td { padding: 2pt 4pt; border-bottom: 0.5pt solid #d4d4d8; text-align: left; vertical-align: top; overflow-wrap: anywhere }
th, small, .note { font-size: 8.5pt; font-weight: normal; color: #52525b }
th:nth-child(-n + 2) { width: 13% }
th:nth-child(4) { width: 28% }
th:nth-child(5) { width: 9% }
tr > :nth-child(n + 4), .total td { text-align: right }
small { display: block }
.total td { border: 0; font-weight: bold }
.total .note { margin-right: 8pt }`;

const HEADS = ['Time', 'Meal', 'Food', 'Portion'];

function entryRow(entry: Entry, calendar: Calendar, hasCalories: boolean): string {
  const asLogged = asLoggedLabel(entry.eatenAt, calendar);
  const cells = [
    eatenTimeLabel(entry.eatenAt, calendar),
    MEALS[entry.mealType].name,
    `<bdi>${escapeHtml(entry.name)}</bdi>${asLogged ? `<small>Logged as ${asLogged}</small>` : ''}`,
    escapeHtml(portionLabel(entry)),
    ...(hasCalories ? [totalLabel(entry.calories, '')] : []),
  ];
  return `<tr><td>${cells.join('</td><td>')}</td></tr>`;
}

function opening(
  { range, totals, calendar, pageMargin }: ReportFacts,
  hasCalories: boolean,
): string {
  const dates = `${fullDateLabel(range.from, calendar)} – ${fullDateLabel(range.to, calendar)}`;
  const count = totals.reduce((sum, day) => sum + day.entryCount, 0);
  const key = hasCalories
    ? 'A dash means that no calories were entered.'
    : 'No calories were entered.';
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>Food journal ${range.from} to ${range.to}</title>
<style>${pageMargin ? `@page { margin: ${pageMargin}pt }` : ''}${STYLE}</style></head><body>
<h1>Food journal</h1><p>${dates}</p>
<p class="note">${plural(count, 'entry', 'entries')} on ${plural(totals.length, 'day')}.
Times are in ${escapeHtml(calendar.zone)}. ${key}</p>`;
}

function totalRow(day: DayTotal): string {
  const partial = partialNote([day]);
  const note = partial ? `<span class="note">${partial}</span> ` : '';
  return `<tr class="total"><td colspan="4">${note}Total</td><td>${totalLabel(day.kcal, '')}</td></tr>`;
}

function averageLines(average: Average, hasToday: boolean): [heading: string, ...notes: string[]] {
  const { kcal, days, isSoFar } = average;
  const partial = partialNote(days) ?? [];
  if (isSoFar) {
    return [
      `${kcal} kcal today, so far`,
      ...['No finished day has a calorie figure'].concat(partial),
    ];
  }
  const notes = [`Over ${plural(days.length, 'day')} with a calorie figure`].concat(
    hasToday ? 'Today is left out, since it is not finished' : [],
    partial,
  );
  return [`${kcal} kcal per day`, ...notes];
}

function averageSection(totals: DayTotal[], today: DayKey): string {
  const average = averageOf(totals, today);
  if (!average) return '';
  const hasToday = totals.some(({ dayKey }) => dayKey === today);
  const [heading, ...notes] = averageLines(average, hasToday);
  return `<section><h2>Average: ${heading}</h2>
<p class="note">${notes.join('. ')}.</p></section>`;
}

export function createReportWriter(facts: ReportFacts): DocumentWriter {
  const { calendar, totals } = facts;
  const hasCalories = totals.some(({ kcal }) => kcal !== null);
  const heads = `<tr><th>${(hasCalories ? [...HEADS, 'kcal'] : HEADS).join('</th><th>')}</th></tr>`;
  const days = new Map<DayKey, string>();
  return {
    add(entries) {
      for (const entry of entries) {
        const soFar =
          days.get(entry.dayKey) ??
          `<section><h2>${fullDateLabel(entry.dayKey, calendar)}</h2><table>${heads}`;
        days.set(entry.dayKey, soFar + entryRow(entry, calendar, hasCalories));
      }
    },
    finish() {
      const tables = totals.map(
        (day) =>
          `${days.get(day.dayKey) ?? ''}${hasCalories ? totalRow(day) : ''}</table></section>`,
      );
      const average = averageSection(totals, calendar.today);
      return [opening(facts, hasCalories), ...tables, average, '</body></html>'].join('\n');
    },
  };
}
