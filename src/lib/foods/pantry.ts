// Every food that a name can mean: the user's own and the table's.
import type { Entry, Favorite, Food } from '@/types/journal.types';

import { nameKey } from '../food';
import { remember } from '../remember';
import { wordKey } from '../words';
import type { KnownFood } from './knownFood';
import { indexNames, type NameIndex } from './nameIndex';
import { gatherNames, hasCalories, ownFoods, type OwnName } from './ownFoods';
import type { Region } from './region';
import { loadTable, tableFood, tableName } from './table';

export interface JournalFoods {
  /** The newest figures of each name. */
  latest: (Food & { updatedAt: string })[];
  /** The entries by which it is judged what is usual, newest first. */
  recent: Entry[];
  favorites: Favorite[];
}

export interface Pantry extends Pick<JournalFoods, 'recent' | 'favorites'> {
  region: Region;
  byName: Map<string, OwnName>;
  /** Built at the first search. */
  own: () => NameIndex<OwnName>;
  /** The foods that these whole words name: the user's own, then the table's. */
  foodsNamed: (name: string) => readonly KnownFood[];
  /** Whether the text is one name, as it stands. */
  isKnown: (name: string) => boolean;
}

export function stockPantry({ latest, recent, favorites }: JournalFoods, region: Region): Pantry {
  const byName = gatherNames(latest, favorites);
  let own: ReturnType<Pantry['own']> | undefined;
  const pantry: Pantry = {
    recent,
    favorites,
    region,
    byName,
    own: () =>
      (own ??= indexNames(
        Array.from(byName, ([name, food]) => ({ food, place: 0, key: wordKey(name) })),
      )),
    // Each letter reads the whole line again, and most of its names are as they were.
    foodsNamed: remember((name) => foodsNamed(pantry, name)),
    isKnown: remember((name) => isKnownName(pantry, name)),
  };
  return pantry;
}

function fromTable(key: string, region: Region): KnownFood | undefined {
  const found = tableName(key, region);
  return found && tableFood(found, region);
}

/** The user's food, with the measures of the table's food of that name. */
export function completed({ region }: Pantry, own: OwnName): KnownFood[] {
  return ownFoods(own, fromTable(wordKey(own.foods[0].name), region));
}

/** Accents and plurals decide only between two foods. */
function ownName(pantry: Pantry, name: string, key = wordKey(name)): OwnName | undefined {
  const same = pantry.byName.get(nameKey({ name }));
  if (key === '' || (same && hasCalories(same))) return same;
  const alike = pantry
    .own()
    .exact(key)
    .map(({ food }) => food);
  return alike.find(hasCalories) ?? same ?? alike[0];
}

export function ownFoodNamed(pantry: Pantry, name: string): KnownFood | undefined {
  const own = ownName(pantry, name);
  return own && completed(pantry, own)[0];
}

function foodsWithWords(pantry: Pantry, name: string): KnownFood[] {
  const typical = fromTable(wordKey(name), pantry.region);
  // A fried egg is logged as "Egg, fried", and is the user's own from then on.
  const logged = typical && ownFoodNamed(pantry, typical.name);
  return [
    ownFoodNamed(pantry, name),
    logged && { ...logged, hasTwoForms: typical.hasTwoForms },
    typical,
  ].filter((food) => food !== undefined);
}

const BREAK = /[,;+\n]/;

function foodsNamed(pantry: Pantry, name: string): KnownFood[] {
  const foods = foodsWithWords(pantry, name);
  if (foods.length === 0 || !BREAK.test(name)) return foods;
  // "Coffee, black" only says which kind, but "apple, juice" is no apple juice.
  const isKind =
    !/\d/.test(name) &&
    name.split(BREAK).some((piece) => foodsWithWords(pantry, piece).length === 0);
  const piecesOf = (text: string): string => text.split(BREAK).map(wordKey).join();
  return foods.filter((food) => isKind || piecesOf(food.name) === piecesOf(name));
}

function isKnownName(pantry: Pantry, name: string): boolean {
  const key = wordKey(name);
  // Numbers count only in their place: "bean salad 3" is no "3 bean salad".
  const isInTable = /\d/.test(key)
    ? loadTable().exact(key).length > 0
    : tableName(key, pantry.region);
  if (!isInTable && !ownName(pantry, name, key)) return false;
  return !BREAK.test(name) || pantry.foodsNamed(name).length > 0;
}
