// Turns an amount as it was said, such as 2 or half a cup, into a portion of a food.
import type { Portion } from '@/types/journal.types';
import type { Amount } from '@/types/line.types';

import { roundSize, roundTo, sizeOf, UNIT_FACTS, type BaseUnit } from '../food';
import { HOLDERS, isStandardMeasure, PIECES, SIZES, splitMeasure } from '../measureWords';
import type { KnownFood, Sizes } from './knownFood';
import type { Region } from './region';

export interface Size {
  size: number;
  unit: BaseUnit;
  isGuess?: boolean;
}

/** A guess may be suggested, but is never saved without a pick. */
export type Serving = Portion & { isGuess?: boolean };

/** For a food that nothing knows. */
export const ROUGH_MEASURES = new Map<string, Size>([
  ['handful', { size: 30, unit: 'g' }],
  ['bowl', { size: 300, unit: 'g' }],
  ['plate', { size: 400, unit: 'g' }],
  ['glass', { size: 250, unit: 'ml' }],
  ['mug', { size: 300, unit: 'ml' }],
]);
const SAME_VESSELS = [
  ['bag', 'packet', 'sachet'],
  ['pot', 'tub', 'carton'],
];
const DRINK_SIZES: Record<string, number> = { bottle: 500, shot: 30, splash: 30 };
/** In g. They are only for suggestions. */
const SMALL_SIZES: Record<string, number> = {
  slice: 30,
  square: 10,
  cube: 10,
  dollop: 20,
  drizzle: 7,
  splash: 15,
  pinch: 0.5,
};

/** A bare number under this counts the food, and any other weighs it. */
export const FIRST_WEIGHT = 10;
/** More of a food that has no piece is probably of something small: "20 chips". */
const MOST_PORTIONS = 3;

export const UNKNOWN: Sizes = { unit: 'g', density: null, measures: new Map(), piece: null };

export function portionBy(count: number, name: string | null, { size, unit }: Size): Portion {
  const measure = name === null && count === 1 ? null : { count, name };
  return { portionAmount: roundSize(count * size), unit, measure };
}

/** The size of one of whatever a portion counts. */
export function oneOf({ portionAmount, unit, measure }: Portion): Size {
  return { size: sizeOf(portionAmount, unit) / (measure?.count ?? 1), unit: UNIT_FACTS[unit].base };
}

function volumeOf(ml: number, { unit, density }: Sizes): Size {
  return unit === 'g' && density ? { size: ml * density, unit } : { size: ml, unit: 'ml' };
}

/** The size of a measure that the food has, or that is the same for any food. */
export function statedSize(food: Sizes, name: string, region: Region): Size | undefined {
  const { sizes, can } = region;
  if (name === 'lb' || (name === 'oz' && food.unit === 'g'))
    return { size: sizes[name], unit: 'g' };
  if (isStandardMeasure(name)) return volumeOf(sizes[name === 'oz' ? 'fl oz' : name], food);
  const size = food.measures.get(name) ?? (name === 'can' && food.unit === 'ml' ? can : undefined);
  return size === undefined ? undefined : { size, unit: food.unit };
}

/** One usual portion. After "2 bowls" that is one bowl, but "2 tbsp" is one portion. */
function helpingOf({ usual }: KnownFood): Size {
  const { noun = 'portion' } = splitMeasure(usual.measure?.name ?? '');
  const isCounted = HOLDERS.includes(noun) && !Object.hasOwn(SIZES, usual.measure?.name ?? '');
  return oneOf(isCounted ? usual : { ...usual, measure: null });
}

/** For a noun that the food doesn't list. With none, it is the food's piece or portion. */
function likelySize(food: KnownFood, noun: string | undefined, region: Region): Size {
  const piece = food.piece === null ? undefined : statedSize(food, food.piece, region);
  const helping = helpingOf(food);
  if (!noun) return piece ?? helping;
  if (noun === 'portion') return helping;

  const other = SAME_VESSELS.find((nouns) => nouns.includes(noun))?.find((one) =>
    food.measures.has(one),
  );
  if (other) return statedSize(food, other, region) ?? helping;

  const rough = ROUGH_MEASURES.get(noun);
  const drink = food.unit === 'ml' && DRINK_SIZES[noun];
  const small = SMALL_SIZES[noun];
  if (drink) return { size: drink, unit: 'ml' };
  if (rough && noun === 'handful') return rough;
  if (rough) return food.density && noun !== 'plate' ? volumeOf(rough.size, food) : helping;

  // Slices, rashers and strips are words for one thing, but a slice of apple is no apple.
  const own = splitMeasure(food.piece ?? '').noun ?? 'whole';
  const isAlike = noun === 'piece' || (noun === 'whole') === ['whole', 'piece'].includes(own);
  if (piece && PIECES.includes(noun) && PIECES.includes(own) && isAlike) return piece;
  return { ...(small ? { size: small, unit: food.unit } : helping), isGuess: true };
}

function scaled(plain: Size, size = 'medium', from = 'medium'): Size {
  return { ...plain, size: (plain.size * (SIZES[size] ?? 1)) / (SIZES[from] ?? 1) };
}

function measured(food: KnownFood, count: number, name: string, region: Region): Serving {
  const { size, noun } = splitMeasure(name);
  const piece = splitMeasure(food.piece ?? '');
  // A "large wine" is a large glass of it.
  const meant = noun ?? piece.noun ?? splitMeasure(food.usual.measure?.name ?? '').noun;
  const stated =
    statedSize(food, name, region) ?? statedSize(food, `${size ?? 'medium'} ${meant}`, region);
  const plain = (noun && statedSize(food, noun, region)) || likelySize(food, noun, region);
  const one = stated ?? scaled(plain, size, noun ? undefined : piece.size);
  const isMany = !stated && !noun && food.piece === null && count > MOST_PORTIONS;
  return { ...portionBy(count, name, one), isGuess: one.isGuess || isMany };
}

function counted(food: KnownFood, count: number, region: Region): Serving {
  // Half a pizza is not half a slice.
  const piece = count < 1 && food.measures.has('whole') ? 'whole' : food.piece;
  if (piece) return measured(food, count, piece, region);
  const helping = helpingOf(food);
  const isUsual = count === 1 && helping.size === sizeOf(food.usual.portionAmount, food.usual.unit);
  return isUsual
    ? food.usual
    : { ...portionBy(count, null, helping), isGuess: count > MOST_PORTIONS };
}

/** The portion that an amount means whatever the food is, or null if that depends on the food. */
export function plainPortion(amount: Amount, region: Region): Portion | null {
  if (amount.kind === 'metric') {
    return { portionAmount: amount.value, unit: amount.unit, measure: amount.measure };
  }
  if (amount.kind !== 'measure') return null;
  const { size, noun = '' } = splitMeasure(amount.name);
  const plain = statedSize(UNKNOWN, noun, region) ?? ROUGH_MEASURES.get(noun);
  return plain ? portionBy(amount.count, amount.name, scaled(plain, size)) : null;
}

/** With no amount, it is the usual portion. */
export function servingOf(food: KnownFood, amount: Amount | null, region: Region): Serving {
  switch (amount?.kind) {
    case 'measure':
      return measured(food, amount.count, amount.name, region);
    case 'count':
      return counted(food, amount.count, region);
    case 'bare': {
      const weighed = { portionAmount: roundTo(amount.value, 2), unit: food.unit, measure: null };
      const portion = amount.value < FIRST_WEIGHT ? counted(food, amount.value, region) : weighed;
      return { ...portion, isGuess: true };
    }
    default:
      return (amount && plainPortion(amount, region)) ?? food.usual;
  }
}
