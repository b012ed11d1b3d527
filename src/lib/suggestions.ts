import type { Entry, Favorite, Food, MealType } from '@/types/journal.types';
import type { DayKey } from '@/types/time.types';

import { isSameFavorite, sortFavorites } from './favorites';
import { searchKey, searchWords } from './fold';
import { basisOf, foodFrom, foodOf, isSameMeasure, nameKey } from './food';
import { dayNumber } from './time/days';

/** Suggestions come from this many of the newest entries. */
export const SUGGESTION_WINDOW = 2000;

/** What is usual is judged on this many, about a month's worth. */
export const USUAL_WINDOW = 200;

const MAX_SUGGESTIONS = 12;

export interface Suggestion extends Food {
  favorite?: Favorite;
}

/** One name, with its latest portion. */
export interface Habit {
  food: Food;
  /** Its name as it is searched. */
  key: string;
  counts: Record<MealType, number>;
  lastDay: DayKey;
}

export interface SuggestionIndex {
  favorites: { food: Suggestion; key: string }[];
  /** Newest first. */
  habits: Habit[];
}

/** `food` in its own portion, with calories from `older` if it has none. */
function completed(food: Food, older: Food): Food {
  const basis = food.calories === null ? basisOf(older) : null;
  if (!basis) return food;
  return isSameMeasure(basis.unit, food.unit)
    ? foodFrom(food.name, food.portionAmount, food.unit, basis)
    : { ...foodOf(older), name: food.name };
}

export function habitsOf(newestFirst: Entry[]): Habit[] {
  const habits = new Map<string, Habit>();
  for (const entry of newestFirst) {
    const habit = habits.get(nameKey(entry)) ?? {
      food: foodOf(entry),
      key: searchKey(entry.name),
      lastDay: entry.dayKey,
      counts: { breakfast: 0, lunch: 0, dinner: 0, snack: 0 },
    };
    habit.food = completed(habit.food, entry);
    habit.counts[entry.mealType]++;
    habits.set(nameKey(entry), habit);
  }
  return [...habits.values()];
}

/** `older` adds names and calories, and no say in what is usual. */
export function indexSuggestions(
  favorites: Favorite[],
  usual: Habit[],
  older: Habit[] = [],
): SuggestionIndex {
  const byName = new Map(usual.map((habit) => [nameKey(habit.food), habit]));
  for (const habit of older) {
    const newer = byName.get(nameKey(habit.food));
    byName.set(
      nameKey(habit.food),
      newer
        ? { ...newer, food: completed(newer.food, habit.food) }
        : { ...habit, counts: { breakfast: 0, lunch: 0, dinner: 0, snack: 0 } },
    );
  }
  return {
    favorites: sortFavorites(favorites).map((favorite) => {
      const habit = byName.get(nameKey(favorite));
      const food = habit ? completed(foodOf(favorite), habit.food) : foodOf(favorite);
      return { food: { ...food, favorite }, key: searchKey(favorite.name) };
    }),
    habits: [...byName.values()],
  };
}

function usualFor({ favorites, habits }: SuggestionIndex, mealType: MealType): Suggestion[] {
  const saved = favorites.map(({ food }) => food);
  return (
    habits
      .filter(({ counts }) => counts[mealType] > 0)
      // Foods of one day stand in the order in which they were logged.
      .reverse()
      .sort(
        (a, b) =>
          b.counts[mealType] - a.counts[mealType] || dayNumber(b.lastDay) - dayNumber(a.lastDay),
      )
      .map(({ food }) => saved.find((other) => isSameFavorite(other, food)) ?? food)
  );
}

/** Names that hold every word, with those where each begins a word first. */
function matching(candidates: SuggestionIndex['favorites'], words: string[]): Suggestion[] {
  const atWordStarts: Suggestion[] = [];
  const elsewhere: Suggestion[] = [];
  for (const { food, key } of candidates) {
    if (!words.every((word) => key.includes(word))) continue;
    const spaced = ` ${key.replace(/[-(/,"]/g, '$& ')}`;
    (words.every((word) => spaced.includes(` ${word}`)) ? atWordStarts : elsewhere).push(food);
  }
  return [...atWordStarts, ...elsewhere];
}

function matchesFor(index: SuggestionIndex, words: string[]): Suggestion[] {
  const favorites = matching(index.favorites, words);
  const taken = new Set(favorites.map(nameKey));
  return [
    ...favorites,
    ...matching(index.habits, words).filter((food) => !taken.has(nameKey(food))),
  ];
}

/** `eaten` is what this meal holds already, which goes last. */
export function suggest(
  index: SuggestionIndex,
  typed: string,
  mealType: MealType,
  eaten: Pick<Food, 'name'>[] = [],
): Suggestion[] {
  const words = searchWords(typed);
  const foods = words.length === 0 ? usualFor(index, mealType) : matchesFor(index, words);
  const names = new Set(eaten.map(nameKey));
  const isEaten = (food: Food): boolean => names.has(nameKey(food));
  return [...foods.filter((food) => !isEaten(food)), ...foods.filter(isEaten)].slice(
    0,
    MAX_SUGGESTIONS,
  );
}

/** The food with calories that has this name. Accents decide only between two such foods. */
export function knownFood({ favorites, habits }: SuggestionIndex, name: string): Food | undefined {
  const key = searchKey(name);
  const foods = [...favorites, ...habits]
    .filter((other) => other.key === key && other.food.calories !== null)
    .map(({ food }) => food);
  return foods.find((food) => nameKey(food) === nameKey({ name })) ?? foods[0];
}
