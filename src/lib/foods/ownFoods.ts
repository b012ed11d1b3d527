// The user's own foods: each name with its newest figures, completed from the table.
import type { Basis, Favorite, Food } from '@/types/journal.types';

import { sortFavorites } from '../favorites';
import { basisOf, nameKey, per100Of, UNIT_FACTS, type BaseUnit } from '../food';
import { PIECES, splitMeasure } from '../measureWords';
import {
  convertBasis,
  countsPieces,
  factorBetween,
  isAboutTheSame,
  lend,
  type KnownFood,
  type Sizes,
} from './knownFood';
import { oneOf } from './portions';

const MADE_TO_SIZE = ['bar', 'whole', 'pot', 'bag', 'packet', 'can'];

type DatedFood = Food & { updatedAt: string | null };

export interface OwnName {
  /** Logged, edited or starred under this name, newest first. */
  foods: [Food, ...Food[]];
  /** Most used first. */
  favorites: Favorite[];
}

export function hasCalories({ foods }: OwnName): boolean {
  return foods.some(({ calories }) => calories !== null);
}

/** By `nameKey`, newest first. */
export function gatherNames(logged: DatedFood[], favorites: Favorite[]): Map<string, OwnName> {
  const timeOf = ({ updatedAt }: DatedFood): string => updatedAt ?? '';
  const newestFirst = [...logged, ...favorites].sort(
    (a, b) => Number(timeOf(a) < timeOf(b)) - Number(timeOf(a) > timeOf(b)),
  );
  const names = new Map<string, OwnName>();
  for (const food of newestFirst) {
    const key = nameKey(food);
    const own = names.get(key);
    if (own) own.foods.push(food);
    else names.set(key, { foods: [food], favorites: [] });
  }
  for (const favorite of sortFavorites(favorites))
    names.get(nameKey(favorite))?.favorites.push(favorite);
  return names;
}

/** The piece last logged, else the table's. A slice of apple doesn't make "2 apples" two slices. */
function pieceOf(logged: string[], twin?: Sizes): string | null {
  const nounOf = (name: string): string | undefined => splitMeasure(name).noun;
  const isPiece = (name: string): boolean =>
    twin?.piece ? nounOf(name) === nounOf(twin.piece) : PIECES.includes(nounOf(name) ?? 'piece');
  // Someone who has only ever weighed their pizza means that pizza by "1", and not a slice of it.
  const isCut = logged.length === 0 && twin?.piece !== 'whole' && twin?.measures.has('whole');
  return logged.find(isPiece) ?? (isCut ? null : (twin?.piece ?? null));
}

function sizesOf(foods: Food[], unit: BaseUnit, twin?: Sizes): Sizes {
  const density = twin?.density ?? null;
  const factor = twin && factorBetween(twin.unit, unit, density);
  const measures = new Map<string, number>();
  if (factor) twin?.measures.forEach((size, name) => measures.set(name, size * factor));
  const logged: string[] = [];
  for (const food of foods) {
    const [name, one] = [food.measure?.name, oneOf(food)];
    if (!name || one.unit !== unit) continue;
    logged.push(name);
    // The table's size has not been rounded, so it stands for one that is about the same.
    const size = measures.get(name) ?? Infinity;
    const isNewest = logged.indexOf(name) === logged.length - 1;
    if (isNewest && !isAboutTheSame(size, one.size)) measures.set(name, one.size);
  }
  const piece = pieceOf(logged, factor ? twin : undefined);
  // A bar or a sandwich that the user has weighed is the one that they mean by "a".
  const weighed = foods[0] && logged.length === 0 && oneOf(foods[0]);
  if (weighed && weighed.unit === unit && piece && MADE_TO_SIZE.includes(piece)) {
    const ratio = weighed.size / (measures.get(piece) ?? 0);
    if (ratio > 0.5 && ratio < 1.8) measures.set(piece, weighed.size);
  }
  return { unit, density, measures, piece };
}

function isTableFigure(basis: Basis | null, twin?: KnownFood): boolean {
  const typical = basis && twin?.basis && convertBasis(twin.basis, basis.unit, twin.density);
  return Boolean(
    typical && basis.amount === typical.amount && per100Of(typical) === per100Of(basis),
  );
}

/** The table's measures are no use to someone who weighs it dry, or who counts pieces as grams. */
function isMeasuredAlike(basis: Basis | null, twin: KnownFood): boolean {
  const isDry =
    basis && twin.basis && twin.hasTwoForms && per100Of(basis) > 1.8 * per100Of(twin.basis);
  return !isDry && !countsPieces(basis);
}

/** `twin` is the table's food of that name. */
function knownFrom(food: Food, { foods }: OwnName, twin?: KnownFood): KnownFood {
  const figured = [food, ...foods].find(({ calories }) => calories !== null) ?? food;
  const basis = basisOf(figured);
  const source = twin && isMeasuredAlike(basis, twin) ? twin : undefined;
  const { portionAmount, unit, measure } = lend(basis, source?.density ?? null, food)
    ? food
    : figured;
  return {
    ...sizesOf([food, ...foods], UNIT_FACTS[unit].base, source),
    name: food.name,
    basis,
    usual: { portionAmount, unit, measure },
    isHotDrink: twin?.isHotDrink ?? false,
    hasTwoForms: false,
    isOwn: true,
    isTypical: isTableFigure(basis, twin),
  };
}

/** Yesterday's splash of milk in tea is not today's milk on cereal, nor the other way round. */
function withHotDrink(food: KnownFood, { foods }: OwnName, twin?: KnownFood): KnownFood {
  if (!twin?.inHotDrink) return food;
  const isSmall = ({ measure }: Food): boolean =>
    measure?.name === (twin.inHotDrink?.measure?.name ?? '');
  return {
    ...food,
    usual: isSmall(foods[0]) ? (foods.find((other) => !isSmall(other)) ?? twin.usual) : food.usual,
    inHotDrink: foods.find(isSmall) ?? twin.inHotDrink,
  };
}

/** One for the name's newest figures, then one for each favorite that differs. */
export function ownFoods(own: OwnName, twin?: KnownFood): KnownFood[] {
  const [newest] = own.foods;
  const same = own.favorites.find(
    ({ portionAmount, unit, calories }) =>
      portionAmount === newest.portionAmount &&
      unit === newest.unit &&
      (calories === null || newest.calories === null || calories === newest.calories),
  );
  const others = own.favorites.filter((favorite) => favorite !== same);
  return [
    { ...withHotDrink(knownFrom(newest, own, twin), own, twin), favorite: same },
    ...others.map((favorite) => ({ ...knownFrom(favorite, own, twin), favorite })),
  ];
}
