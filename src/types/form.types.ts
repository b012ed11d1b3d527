import type { Entry, Food, MealType } from './journal.types';
import type { Instant } from './time.types';

export interface MealChoice {
  type: MealType;
  /** The user's own pick stays. Any other came with a time, and goes when the time of day changes. */
  isOwn: boolean;
}

/** What a form opens with. */
export interface FormStart {
  edited?: Entry;
  /** A food to begin with, if it is not that of `edited`. */
  food?: Food;
  /** With none, the form follows the clock. */
  instant?: Instant;
  meal?: MealChoice | null;
}
