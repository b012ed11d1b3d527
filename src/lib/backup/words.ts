// Meals and units, as people retype them in a file.
import { MEAL_TYPES, UNITS, type MealType, type Unit } from '@/types/journal.types';

import { MEALS } from '../meals';
import { accept, refuse, type Parsed } from '../validation';

const LONGEST = 50;

const tidy = (text: string): string =>
  text.length > LONGEST ? '' : text.normalize('NFKC').trim().toLowerCase().replace(/\.$/, '');

export function parseMeal(text: string): Parsed<MealType> {
  const word = tidy(text);
  const meal = MEAL_TYPES.find((known) => word === known || word === MEALS[known].column);
  return meal ? accept(meal) : refuse('Meal must be breakfast, lunch, dinner or snack');
}

export function parseUnit(text: string): Parsed<Unit> {
  const word = tidy(text);
  const unit = UNITS.find((known) => word === known);
  return unit ? accept(unit) : refuse('Unit must be g, kg, ml or l');
}
