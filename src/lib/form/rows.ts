// A known food as a row: with whatever the user has typed for it, and the rest from what is known.
import type { FoodState, Row, Typed } from '@/types/form.types';
import type { Portion, Unit } from '@/types/journal.types';
import type { Amount, Reading } from '@/types/line.types';

import { foodFrom, isSameKind, roundSize, roundTo, sizeOf, UNIT_FACTS } from '../food';
import { factorBetween, lend, type KnownFood } from '../foods/knownFood';
import { typedBasis } from './fields';

/** What the user has said of a food, in the fields or in a line. */
export interface Said extends Pick<Reading, 'name' | 'amount' | 'energy'> {
  typed: Typed;
}

/** All that a row takes from a known food, but its portion. */
export type RowSource = Pick<KnownFood, 'name'> & Partial<KnownFood>;

export const NOTHING_TYPED: Typed = { portion: null, unit: null, energy: null };

/** The typed calories, unless their field was only emptied. */
export function typedEnergy({ energy }: Typed): Typed['energy'] {
  return energy?.text.trim() ? energy : null;
}

/** Only digits that stood in the line count as typed. */
export function saidIn(reading: Reading, typed: Typed): Said {
  const { name, amount } = reading;
  const energy = reading.energy ?? typedEnergy(typed);
  const isWeighed = amount?.kind === 'bare' || (amount?.kind === 'metric' && !amount.measure);
  return {
    name,
    amount: amount?.kind === 'bare' ? typedAmount(amount.value, typed.unit) : amount,
    energy,
    typed: {
      portion: isWeighed ? String(amount.value) : null,
      unit: amount?.kind === 'metric' ? amount.unit : typed.unit,
      energy: energy && { field: energy.field, text: energy.text },
    },
  };
}

/** A number in Portion, which is bare until the unit is touched. */
export function typedAmount(value: number, unit: Unit | null): Amount {
  return unit ? { kind: 'metric', value, unit, measure: null } : { kind: 'bare', value };
}

/** The portion in the unit that the user chose, unless nothing says what that would be. */
export function inChosenUnit(
  portion: Portion,
  unit: Unit | null,
  density?: number | null,
): Portion {
  if (!unit || unit === portion.unit) return portion;
  const { base, factor } = UNIT_FACTS[unit];
  const ratio = factorBetween(UNIT_FACTS[portion.unit].base, base, density);
  if (!ratio) return portion;
  const size = roundSize(sizeOf(portion.portionAmount, portion.unit) * ratio);
  const portionAmount = Math.max(0.01, roundTo(size / factor, 2));
  // A kilogram has only two decimals, and 0.01 kg is no longer a teaspoon.
  const isSame = Math.abs(sizeOf(portionAmount, unit) / size - 1) < 0.05;
  return { portionAmount, unit, measure: isSame ? portion.measure : null };
}

/** Null if the user's label is for a weight and the portion a volume, or the other way round. */
export function rowOf(source: RowSource, served: Portion, { energy, typed }: Said): Row | null {
  const { name, as, favorite, basis = null, density = null } = source;
  const portion = inChosenUnit(served, typed.unit ?? energy?.unit ?? null, density);
  if (energy?.unit && !isSameKind(energy.unit, portion.unit)) return null;

  const given = energy && typedBasis(energy, portion);
  const food = foodFrom(
    name,
    portion,
    given ? (given.ok ? given.value : null) : lend(basis, density, portion),
  );
  return {
    food,
    as,
    favorite,
    isTypical: source.isTypical && !energy && food.calories !== null,
    typed: { ...typed, unit: typed.unit === portion.unit ? typed.unit : null },
  };
}

/** The food half of the form once it holds this row. */
export function filledBy({ typed, ...filled }: Row): FoodState {
  return { ...typed, name: filled.food.name, filled, list: 'closed' };
}
