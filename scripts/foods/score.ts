// Scores the form's reader and ranking on a CSV of lines, for an empty journal. See docs/foods.md.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { parse } from 'csv-parse/sync';

import { portionLabel } from '@/lib/food';
import { stockPantry } from '@/lib/foods/pantry';
import { regionOf } from '@/lib/foods/region';
import { NO_FOOD } from '@/lib/form/food';
import { viewOf, type FormView } from '@/lib/form/view';
import { readLine } from '@/lib/line/readLine';
import { totalOf } from '@/lib/stats';
import type { Row } from '@/types/form.types';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { region: { type: 'string', default: 'US' }, quiet: { type: 'boolean' } },
});
const [file] = positionals;
if (!file) throw new Error('Give the path of a CSV with the columns line, and kcal or times');

const pantry = stockPantry({ latest: [], recent: [], favorites: [] }, regionOf(values.region));

function show(name: string): FormView {
  const when = { instant: 0, setBy: 'clock', meal: null } as const;
  return viewOf({ food: { ...NO_FOOD, name }, when, star: null, heldRows: null }, pantry, 'UTC');
}

const hasCalories = (row?: Row): row is Row => row !== undefined && row.food.calories !== null;
const describe = ({ food, as }: Row): string =>
  `${as ?? food.name} (${portionLabel(food)}, ${food.calories})`;

function judge({ line = '', kcal, times = '1' }: Record<string, string | undefined>) {
  const { parts, rows, foods } = show(line);
  const shown = (parts.length > 1 ? parts.map(({ row }) => row) : rows).filter(hasCalories);
  const figures = parts.length > 1 ? [totalOf(foods).kcal] : shown.map(({ food }) => food.calories);
  const right = Number(kcal);
  const isNear = (figure?: number | null): boolean =>
    typeof figure === 'number' && Math.abs(figure - right) <= Math.max(30, 0.25 * right);
  const [low, high] = [figures[0] ?? right, right].sort((a, b) => a - b);

  const read = readLine(line, pantry.isKnown);
  const unknown = (read.kind === 'list' ? read.parts : [read])
    .filter(({ start }) => !hasCalories(parts.find((part) => part.start === start)?.row))
    .map(({ start, end }) => line.slice(start, end))
    .filter((words) => !show(words).rows.some(hasCalories));
  return {
    line,
    kcal,
    times: Number(times),
    shown: shown.slice(0, parts.length > 1 ? undefined : 3).map(describe),
    unknown,
    first: isNear(figures[0]),
    topThree: figures.slice(0, 3).some(isNear),
    wild: high - low > 150 && high > 3 * low,
    known: unknown.length === 0,
  };
}

const lines = parse(readFileSync(file), { bom: true, columns: true }).map(judge);

function print(
  label: string,
  score: 'first' | 'topThree' | 'wild' | 'known',
  isWeighted = false,
): void {
  const weigh = (some: typeof lines): number =>
    some.reduce((sum, { times }) => sum + (isWeighted ? times : 1), 0);
  const [hits, all] = [weigh(lines.filter((line) => line[score])), weigh(lines)];
  console.log(`${label}: ${((100 * hits) / all).toFixed(1)}% (${hits} of ${all})`);
}

for (const { line, kcal, shown, unknown, first, wild } of values.quiet ? [] : lines) {
  if (kcal && !first)
    console.log(`${wild ? 'Wild' : 'Off'}: ${line}, ${kcal} → ${shown.join('; ')}`);
  else if (unknown.length > 0) console.log(`Unknown: ${unknown.join('; ')} ← ${line}`);
}
if (lines[0]?.kcal) {
  print('First', 'first');
  print('Top three', 'topThree');
  print('Wild', 'wild');
}
print('Known, by times', 'known', true);
print('Known, by lines', 'known');
