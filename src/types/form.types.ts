import type { Entry, Favorite, Food, MealType, Unit } from './journal.types';
import type { Energy } from './line.types';
import type { Instant } from './time.types';

export interface MealChoice {
  type: MealType;
  /** The user's own pick stays. Any other came with a time, and goes when that is left behind. */
  isOwn: boolean;
}

/** What a form opens with. */
export interface FormStart {
  edited?: Entry;
  /** A stored food to edit, if it is not that of `edited`. */
  food?: Food;
  /** With none, the form follows the clock. */
  instant?: Instant;
  meal?: MealChoice | null;
}

export type FieldName = 'name' | 'portion' | Energy['field'];

/** The figures that the user gave, each null until they do. */
export interface Typed {
  portion: string | null;
  unit: Unit | null;
  /** Whichever of Calories and Per 100 was typed last. */
  energy: Energy | null;
}

/** A food as a row of the list shows it. */
export interface Row {
  food: Food;
  /** The known food whose figures it has, if that has another name. */
  as?: string;
  /** Its calories are the table's. */
  isTypical?: boolean;
  favorite?: Favorite;
  /** Which of its figures are the user's. */
  typed: Typed;
}

/** Only what the user did. All that the form shows is worked out from it. */
export interface FoodState extends Typed {
  name: string;
  /** The picked row or the stored food, which gives whatever was not typed. */
  filled: Omit<Row, 'typed'> | null;
  /** "Whole" is an open list that takes Name as one food. */
  list: 'open' | 'whole' | 'closed';
}
