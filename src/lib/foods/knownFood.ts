// What is known of a food, whether the user or the table knows it, and the calories that it lends.
import type { Basis, Favorite, Portion, Unit } from '@/types/journal.types';

import { isSameKind, per100Of, sizeOf, UNIT_FACTS, type BaseUnit } from '../food';
import { MAX_LABEL_CALORIES } from '../validation';

/** How a food is measured. */
export interface Sizes {
  unit: BaseUnit;
  /** In g per ml. */
  density: number | null;
  /** The size of each of its measures, in `unit`. */
  measures: Map<string, number>;
  /** The measure that a bare count means. */
  piece: string | null;
}

export interface KnownFood extends Sizes {
  name: string;
  /** The table's name for it, if that is another. */
  as?: string;
  basis: Basis | null;
  usual: Portion;
  /** Its usual portion after tea or coffee. */
  inHotDrink?: Portion;
  isHotDrink: boolean;
  /** It is weighed dry or cooked, so a weight alone doesn't tell its calories. */
  hasTwoForms: boolean;
  isOwn: boolean;
  /** Whether its figures are still the table's. */
  isTypical: boolean;
  favorite?: Favorite;
}

/** Some people count pieces in the Portion field, as in 1 g of banana with 105 kcal. */
const MOST_PIECES = 12;

export function countsPieces(basis: Basis | null): boolean {
  return basis !== null && per100Of(basis) > MAX_LABEL_CALORIES;
}

/** How many `to` one `from` makes, or null if that takes a density and there is none. */
export function factorBetween(
  from: BaseUnit,
  to: BaseUnit,
  density?: number | null,
): number | null {
  if (from === to) return 1;
  if (!density) return null;
  return to === 'g' ? density : 1 / density;
}

/** Whether two sizes differ by no more than rounding would make them. */
export function isAboutTheSame(size: number, other: number): boolean {
  return Math.abs(size / other - 1) <= 0.03;
}

/** `basis` for a unit of either kind. Between weight and volume, that takes a density. */
export function convertBasis(basis: Basis, unit: Unit, density: number | null): Basis | null {
  if (isSameKind(basis.unit, unit)) return basis;
  const { base } = UNIT_FACTS[unit];
  const factor = factorBetween(base, UNIT_FACTS[basis.unit].base, density);
  if (!factor || countsPieces(basis)) return null;
  const each = (basis.calories / sizeOf(basis.amount, basis.unit)) * factor;
  const converted = { calories: Math.round(1000 * each), amount: 1000, unit: base, isLabel: false };
  return countsPieces(converted) ? null : converted;
}

/** What a portion's calories are scaled from, or null if `basis` says nothing about it. */
export function lend(basis: Basis | null, density: number | null, portion: Portion): Basis | null {
  if (!basis) return null;
  const size = sizeOf(portion.portionAmount, portion.unit);
  const isItsOwn = size === sizeOf(basis.amount, basis.unit);
  if (countsPieces(basis) && size > MOST_PIECES && !isItsOwn) return null;
  return convertBasis(basis, portion.unit, density);
}
