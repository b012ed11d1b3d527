// Every food that a name can mean: the user's own and the table's.
import type { Entry, Favorite, Food } from '@/types/journal.types';

import { fold } from '../fold';
import { nameKey } from '../food';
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
  own: () => { names: OwnName[]; keys: string[]; index: NameIndex };
}

export function stockPantry({ latest, recent, favorites }: JournalFoods, region: Region): Pantry {
  const byName = gatherNames(latest, favorites);
  let own: ReturnType<Pantry['own']> | undefined;
  return {
    recent,
    favorites,
    region,
    byName,
    own() {
      if (own) return own;
      const names = [...byName.values()];
      const keys = names.map(({ foods }) => wordKey(foods[0].name));
      return (own = { names, keys, index: indexNames(keys) });
    },
  };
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
  const { names, index } = pantry.own();
  const alike = key ? index.exact(key).map((id) => names[id]) : [];
  const all = [pantry.byName.get(nameKey({ name })), ...alike].filter((own) => own !== undefined);
  return all.find(hasCalories) ?? all[0];
}

export function ownFoodNamed(pantry: Pantry, name: string): KnownFood | undefined {
  const own = ownName(pantry, name);
  return own && completed(pantry, own)[0];
}

/** The foods that these whole words name: the user's own, then the table's. */
export function foodsNamed(pantry: Pantry, name: string): KnownFood[] {
  const typical = fromTable(wordKey(name), pantry.region);
  // "Rice" is logged as "Rice, cooked", and is the user's own from then on.
  const logged = typical?.hasTwoForms ? ownFoodNamed(pantry, typical.name) : undefined;
  return [ownFoodNamed(pantry, name), logged && { ...logged, hasTwoForms: true }, typical].filter(
    (food) => food !== undefined,
  );
}

/** Whether the text is one name, as it stands. "Rice, cooked" is, but "chicken, salad" is two. */
export function isKnownName(pantry: Pantry, name: string): boolean {
  const key = wordKey(name);
  if (!/[,;+\n]/.test(name)) {
    return ownName(pantry, name, key) !== undefined || isInTable(key, pantry.region);
  }
  const [whole] = foodsNamed(pantry, name);
  if (!whole) return false;
  const unspaced = (text: string): string => fold(text).replace(/\s/g, '');
  if (unspaced(whole.name) === unspaced(name)) return true;
  // "Coffee, black" only says which kind.
  return name.split(/[,;+\n]/).some((piece) => foodsNamed(pantry, piece).length === 0);
}

/** Numbers count only in their place: "bean salad 3" is no "3 bean salad". */
function isInTable(key: string, region: Region): boolean {
  return /\d/.test(key)
    ? loadTable().index.exact(key).length > 0
    : tableName(key, region) !== undefined;
}
