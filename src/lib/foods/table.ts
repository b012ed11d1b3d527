// The built-in foods. Nothing here runs, and the table is not loaded, until a food is looked for.
import type { Portion } from '@/types/journal.types';

import { convertBasis, type KnownFood, type Sizes } from './knownFood';
import { indexNames, type Name, type NameIndex } from './nameIndex';
import { portionBy, statedSize } from './portions';
import type { Region } from './region';
import ROWS from './table.json';
import type { TableRow } from './tableRow';

export type TableName = Omit<Name<TableRow>, 'key'>;

let table: NameIndex<TableRow> | undefined;

export function loadTable(): NameIndex<TableRow> {
  if (table) return table;
  const names: Name<TableRow>[] = [];
  for (const food of ROWS as TableRow[])
    food[1].split(';').forEach((key, place) => names.push({ food, place, key }));
  return (table = indexNames(names));
}

function spellingOf({ food, place }: TableName): [name: string, dialect?: string] {
  const [name = '', dialect] = food[0].split(';')[place]?.split('@') ?? [];
  return [name.charAt(0).toUpperCase() + name.slice(1), dialect];
}

/** Whether the name means this food in the region. */
export function isLocal(name: TableName, { dialect }: Region): boolean {
  return !name.food[0].includes('@') || (spellingOf(name)[1] ?? dialect) === dialect;
}

/** The food's first name that the region knows it by. */
export function plainName({ food }: TableName, region: Region): TableName {
  let place = 0;
  while (!isLocal({ food, place }, region)) place++;
  return { food, place };
}

export const commonnessOf = ({ food }: TableName): number => food[6];
export const hasTwoForms = ({ food }: TableName): boolean => food[7].includes('two forms');
export const isSweetDrink = ({ food }: TableName): boolean =>
  /(^|;)drink/.test(food[7]) && food[2] > 20;

export function saysForm(name: string): boolean {
  return /cooked|boiled|dry|dried|raw|grilled|baked|roast|steamed|poached|fried|canned/i.test(name);
}

/** A food with two forms is logged under a name that says which. */
function loggedName(found: TableName): string {
  const [name] = spellingOf(found);
  return hasTwoForms(found) && !saysForm(name) ? `${name}, cooked` : name;
}

function sizesOf([, , , density, measures, , , tags]: TableRow, region: Region): Sizes {
  const unit = tags.split(';').includes('drink') ? 'ml' : 'g';
  const sizes: Sizes = { unit, density: density || null, measures: new Map(), piece: null };
  for (const [, star, name = '', size] of measures.matchAll(/(\*?)([a-z ]*[a-z]) ?([\d.]*)/g)) {
    sizes.measures.set(name, Number(size || statedSize(sizes, name, region)?.size));
    if (star) sizes.piece = name;
  }
  return sizes;
}

export function tableFood(found: TableName, region: Region): KnownFood {
  const [, , calories, , , usual, , tags] = found.food;
  const sizes = sizesOf(found.food, region);
  const portionOf = (text: string): Portion => {
    const [count, name] = [parseFloat(text), text.replace(/^[\d.]+ ?/, '')];
    const size = sizes.measures.get(name);
    return size
      ? portionBy(count, name, { ...sizes, size })
      : portionBy(1, null, { ...sizes, size: count });
  };
  // In a kilogram, a whole number holds a tenth of a calorie per 100 g.
  const weighed = {
    calories: Math.round(10 * calories),
    amount: 1000,
    unit: 'g',
    isLabel: false,
  } as const;
  const inHotDrink = /in a hot drink ([^;]+)/.exec(tags)?.[1];
  const [name, plain] = [loggedName(found), loggedName(plainName(found, region))];
  return {
    ...sizes,
    name,
    as: name === plain ? undefined : plain,
    basis: convertBasis(weighed, sizes.unit, sizes.density),
    usual: portionOf(usual),
    inHotDrink: inHotDrink ? portionOf(inHotDrink) : undefined,
    isHotDrink: tags.split(';').includes('hot'),
    hasTwoForms: hasTwoForms(found),
    isOwn: false,
    isTypical: true,
  };
}

/** The food whose name has exactly these words. Their order decides between two. */
export function tableName(key: string, region: Region): TableName | undefined {
  const index = loadTable();
  const local = (names: TableName[]): TableName | undefined =>
    names.find((name) => isLocal(name, region));
  const found = local(index.exact(key)) ?? local(index.reordered(key));
  const bare = key.replace(/^cooked | cooked$/, '');
  if (found || bare === key) return found;
  const cooked = tableName(bare, region);
  return cooked && loggedName(cooked).endsWith(', cooked') ? cooked : undefined;
}
