import { findFoods } from '../foods/findFoods';
import type { Pantry } from '../foods/pantry';
import { lineOf, NO_FOOD } from './food';

/** Reads a line and looks a food up, which loads the table and all that the first letter needs. */
export function warmUp(pantry: Pantry): void {
  lineOf({ ...NO_FOOD, name: '2 eggs' }, { pantry });
  findFoods(pantry, 'egg', 1);
}
