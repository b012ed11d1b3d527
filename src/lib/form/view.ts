// All that the form shows, worked out from its state. Save stores `foods`, and nothing else.
import type { Row } from '@/types/form.types';
import type { Favorite, Food } from '@/types/journal.types';
import type { Reading } from '@/types/line.types';

import { exactFavorite } from '../favorites';
import type { Pantry } from '../foods/pantry';
import { dayAt } from '../time/zone';
import { fieldsOf, type FieldErrors, type Fields } from './fields';
import { lineOf } from './food';
import { mealOf, type FormState } from './form';
import type { Part } from './marking';
import { measureOptions, type MeasureOption } from './measures';
import { guessFor, suggestionsFor } from './suggestions';

export interface FormView {
  state: FormState;
  fields: Fields;
  /** How Name reads, while it is a line. */
  parts: (Part & { guess?: Row })[];
  /** The marked reading of one food, if there is one, and then the suggestions. */
  rows: Row[];
  measures: MeasureOption[];
  /** The fields' food, or the marked parts. */
  foods: Food[];
  /** Why there is nothing to store. */
  errors: FieldErrors;
  /** The favorite that the food is. */
  favorite?: Favorite;
  /** The favorite that the edited entry was, before its name or calories were corrected. */
  outdated?: Favorite;
}

/** So that the rough measures for an unknown food are in view. */
const ROWS_ABOVE_ROUGH = 2;

function needsRoughMeasure(
  { name, amount, energy }: Reading,
  rows: Row[],
  pantry: Pantry,
): boolean {
  // Someone who gives the calories has finished the name, so longer names are no answer.
  const hasNoAnswer = amount ? rows.length === 0 : energy !== null || rows.every(({ as }) => as);
  return hasNoAnswer && pantry.foodsNamed(name).length === 0;
}

function errorsOf({ errors }: Fields, parts: Part[]): FieldErrors {
  const problem = parts.find((part) => part.problem)?.problem;
  if (problem) return { name: problem };
  return parts[0]?.reading?.name === '' ? { name: 'Name required' } : errors;
}

function outdatedBy(
  food: Food,
  { edited }: FormState,
  { favorites }: Pantry,
): Favorite | undefined {
  const isCorrection = edited?.portionAmount === food.portionAmount && edited.unit === food.unit;
  return isCorrection ? exactFavorite(favorites, edited) : undefined;
}

export function viewOf(state: FormState, pantry: Pantry, zone: string): FormView {
  const { food, saved, when, heldRows } = state;
  const context = { pantry, saved, day: dayAt(when.instant, zone), mealType: mealOf(state, zone) };
  const fields = fieldsOf(food, context);
  const parts = lineOf(food, context);
  const foods = fields.food ? [fields.food] : parts.flatMap(({ row }) => row?.food ?? []);

  const isSuggesting = food.list !== 'closed' && parts.length <= 1 && !parts[0]?.problem;
  const found = heldRows ?? (isSuggesting ? suggestionsFor(food, fields, parts[0], context) : []);
  const reading = isSuggesting && foods.length === 0 ? parts[0]?.reading : undefined;
  const isUnknown = reading && needsRoughMeasure(reading, found, pantry);
  const rows = isUnknown ? found.slice(0, ROWS_ABOVE_ROUGH) : found;
  const [only] = foods.length === 1 ? foods : [];
  const favorite = only && exactFavorite(pantry.favorites, only);
  return {
    state,
    fields,
    parts:
      parts.length > 1 ? parts.map((part) => ({ ...part, guess: guessFor(part, pantry) })) : parts,
    rows,
    measures: food.list === 'closed' || isUnknown ? measureOptions(food, fields, context) : [],
    foods,
    errors: foods.length > 0 ? {} : errorsOf(fields, parts),
    favorite,
    outdated: only && !favorite ? outdatedBy(only, state, pantry) : undefined,
  };
}
