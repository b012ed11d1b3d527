// What the four fields show, and the food that they amount to.
import type { FieldName, FoodState } from '@/types/form.types';
import type { Basis, Food, Portion, Unit } from '@/types/journal.types';
import type { Energy } from '@/types/line.types';

import { basisOf, foodFrom, isSameKind, nameKey, per100Of, sizeOf, UNIT_FACTS } from '../food';
import { lend, type KnownFood } from '../foods/knownFood';
import { ownFoodNamed, type Pantry } from '../foods/pantry';
import { FIRST_WEIGHT } from '../foods/portions';
import {
  accept,
  CALORIE_LIMITS,
  parseCalories,
  parseLabelCalories,
  parseName,
  parsePortion,
  type Parsed,
} from '../validation';

export interface FoodContext {
  pantry: Pantry;
  /** The food as it is stored, if the form edits one. */
  saved?: Food;
}

export type FieldErrors = Partial<Record<FieldName, string>>;

export interface Fields {
  text: Record<FieldName, string>;
  unit: Unit;
  portion: Portion | null;
  basis: Basis | null;
  /** The digits in Portion may be a count, so Save asks. */
  isDoubtful: boolean;
  errors: FieldErrors;
  /** Null if there is any error. */
  food: Food | null;
}

export function typedBasis(
  { field, text }: Energy,
  { portionAmount, unit }: Portion,
): Parsed<Basis | null> {
  const isLabel = field === 'per100';
  const read = isLabel ? parseLabelCalories(text) : parseCalories(text);
  if (!read.ok) return read;
  const per = isLabel
    ? { amount: 100, unit: UNIT_FACTS[unit].base }
    : { amount: portionAmount, unit };
  return accept(read.value === null ? null : { calories: read.value, ...per, isLabel });
}

/** A switch between weight and volume relabels the same food, so it keeps its calories. */
function relabelled(basis: Basis, unit: Unit): Basis {
  return isSameKind(basis.unit, unit) ? basis : { ...basis, unit: UNIT_FACTS[basis.unit].twin };
}

/** A new unit on a stored food mends a slip, unless the new amount is nearer to what was stored. */
function mendedBasis(saved: Food, basis: Basis, { portionAmount, unit }: Portion): Basis {
  const distanceIn = (from: Unit): number =>
    Math.abs(Math.log(sizeOf(portionAmount, unit) / sizeOf(saved.portionAmount, from)));
  const isMend = !basis.isLabel && distanceIn(unit) < distanceIn(saved.unit);
  return (isMend && basisOf({ ...saved, unit, basis: null })) || basis;
}

export function knownFoodOf(
  { as, food }: NonNullable<FoodState['filled']>,
  pantry: Pantry,
): KnownFood | undefined {
  return pantry.foodsNamed(as ?? food.name)[0];
}

function filledBasis(
  { filled }: FoodState,
  portion: Portion,
  { pantry, saved }: FoodContext,
): Basis | null {
  const basis = filled && basisOf(filled.food);
  if (!basis) return null;
  const { food, isTypical } = filled;
  const isConverted = isTypical && !isSameKind(basis.unit, portion.unit);
  const density = (isConverted && knownFoodOf(filled, pantry)?.density) || null;
  if (density) return lend(basis, density, portion);

  const own = relabelled(food === saved ? mendedBasis(saved, basis, portion) : basis, portion.unit);
  return portion.portionAmount === food.portionAmount ? own : lend(own, null, portion);
}

/** The user's food of exactly this name, if nothing else gives calories. */
function lenderOf({ name, filled }: FoodState, pantry: Pantry): KnownFood | undefined {
  const isFree =
    !filled || (filled.food.calories === null && nameKey(filled.food) !== nameKey({ name }));
  return isFree ? ownFoodNamed(pantry, name) : undefined;
}

/** 2 g of a food that comes in 50s is likelier two of them. */
function looksCounted({ portionAmount, unit }: Portion, usual: Portion): boolean {
  const size = sizeOf(portionAmount, unit);
  return size < FIRST_WEIGHT && 10 * size <= sizeOf(usual.portionAmount, usual.unit);
}

export function fieldsOf(state: FoodState, context: FoodContext): Fields {
  const { filled, energy } = state;
  const name = parseName(state.name);
  const portionText = state.portion ?? String(filled?.food.portionAmount ?? '');
  const amount = parsePortion(portionText);
  const lender = name.ok && amount.ok ? lenderOf(state, context.pantry) : undefined;
  const unit = state.unit ?? filled?.food.unit ?? lender?.unit ?? 'g';
  const measure = state.portion === null && unit === filled?.food.unit ? filled.food.measure : null;
  const portion = amount.ok ? { portionAmount: amount.value, unit, measure } : null;

  // Per 100 can be judged and shown before there is a portion.
  const some = portion ?? { portionAmount: filled?.food.portionAmount ?? 1, unit, measure };
  const read = energy
    ? typedBasis(energy, some)
    : accept(lender ? lend(lender.basis, lender.density, some) : filledBasis(state, some, context));
  const basis = read.ok && (portion || energy?.field !== 'calories') ? read.value : null;
  const food = portion && foodFrom(name.ok ? name.value : '', portion, basis);
  const total = food?.calories ?? null;

  const known = lender?.usual ?? filled?.food;
  const isDoubtful = Boolean(known && basis && !energy && !state.unit && looksCounted(some, known));

  const errors: FieldErrors = {};
  if (!name.ok) errors.name = name.message;
  if (!amount.ok) errors.portion = amount.message;
  else if (isDoubtful) errors.portion = `Only ${amount.value} ${unit}? Tap ${unit} if so`;
  if (!read.ok) errors[energy?.field ?? 'calories'] = read.message;
  else if (total !== null && total > CALORIE_LIMITS.max) {
    errors.calories = `That makes ${total} kcal, and an entry can be at most ${CALORIE_LIMITS.max}`;
  }

  const text = {
    name: state.name,
    portion: portionText,
    calories: String(total ?? ''),
    per100: basis ? String(per100Of(basis)) : '',
    ...(energy && { [energy.field]: energy.text }),
  };
  return {
    text,
    unit,
    portion,
    basis,
    isDoubtful,
    errors,
    food: Object.keys(errors).length === 0 ? food : null,
  };
}
