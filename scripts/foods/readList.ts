// Reads one line of a food list, and refuses one that is out of bounds. docs/foods.md has the format.
import type { TableRow } from '@/lib/foods/tableRow';
import { HOLDERS, isStandardMeasure, PIECES, splitMeasure } from '@/lib/measureWords';
import { wordKey } from '@/lib/words';

const TAG = /^(drink|hot|two forms|in a hot drink .+)$/;
const FORM = /, (cooked|dry|raw)$/;

const items = (cell: string): string[] =>
  cell
    .split(';')
    .map((item) => item.trim())
    .filter(Boolean);

function check(isRight: unknown, problem: string): asserts isRight {
  if (!isRight) throw new Error(problem);
}

/** "01123", or a recipe such as "20038*40 + 01079*200 = 220", in grams, with its cooked weight. */
function caloriesOf(source: string, usda: Map<string, number>): number {
  const [recipe = '', cooked] = source.split('=');
  let [calories, weight] = [0, 0];
  for (const part of recipe.split('+')) {
    const [id = '', grams = '100'] = part.split('*').map((text) => text.trim());
    const per100 = id === 'water' ? 0 : usda.get(id);
    check(per100 !== undefined, `USDA has no row ${id}`);
    calories += per100 * Number(grams);
    weight += Number(grams);
  }
  const yielded = Number(cooked ?? weight);
  check(yielded >= 0.3 * weight && yielded <= weight, 'the cooked weight is out of bounds');
  return Math.round((10 * calories) / yielded) / 10;
}

/** Returns the measure's name. */
function checkMeasure(measure: string, density: number, isDrink: boolean): string {
  const [, star, name = '', size] = /^(\*?)([a-z ]+?)(?: ([\d.]+))?$/.exec(measure) ?? [];
  if (isStandardMeasure(name)) {
    check(!size, `"${name}" takes its size from the region and the density`);
    check(!star, `"${name}" can't be the piece`);
    check(density > 0 || name === 'oz' || name === 'lb', `"${name}" needs a density`);
    return name;
  }
  if (name === 'can' && isDrink && !size) return name;
  const { noun } = splitMeasure(name);
  check(name && (!noun || [...PIECES, ...HOLDERS].includes(noun)), `"${measure}" is no measure`);
  check(Number(size) >= 0.1 && Number(size) <= 2500, `the size of "${measure}" is out of bounds`);
  return name;
}

function checkPortion(portion: string, measures: string[]): void {
  const [, count, name] = /^([\d.]+)(?: (.+))?$/.exec(portion) ?? [];
  check(Number(count) > 0 && Number(count) <= 1000, `the portion "${portion}" is out of bounds`);
  check(!name || measures.includes(name), `"${name}" is not one of its measures`);
}

export function readFoodLine(line: string, usda: Map<string, number>): TableRow {
  const cells = line.split('|').map((cell) => cell.trim());
  check(cells.length === 7 || cells.length === 8, 'a line has 7 cells, or 8 with tags');
  const [name = '', others = '', source = '', , measureCell = '', usual = '', , tagCell] = cells;
  const [density, commonness] = [Number(cells[3]), Number(cells[6])];
  const names = [name, ...items(others)];
  const [measures, tags] = [items(measureCell), items(tagCell ?? '')];
  const isDrink = tags.includes('drink');

  check(density === 0 || (density >= 0.03 && density <= 1.5), 'the density is out of bounds');
  check(density > 0 || !isDrink, 'a drink needs a density');
  check(/^[1-9]$/.test(String(commonness)), 'how common it is runs from 1 to 9');
  check(measures.filter((text) => text.startsWith('*')).length <= 1, 'it has two pieces');
  check(!tags.includes('two forms') || FORM.test(name), 'its name must say which form it is');
  const measureNames = measures.map((measure) => checkMeasure(measure, density, isDrink));
  checkPortion(usual, measureNames);
  for (const tag of tags) {
    check(TAG.test(tag), `"${tag}" is no tag`);
    if (tag.startsWith('in a')) checkPortion(tag.replace('in a hot drink ', ''), measureNames);
  }

  return [
    names.join(';'),
    names.map((text) => wordKey(text.replace(/@(US|GB)$/, ''))).join(';'),
    caloriesOf(source, usda),
    density,
    measures.join(';'),
    usual,
    commonness,
    tags.join(';'),
  ];
}
