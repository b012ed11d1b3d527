import type { Entry, Favorite, Food, MealType } from '@/types/journal.types';

import { fold, searchWords } from './fold';
import { foodOf, isSameFavorite, nameKey, sortFavorites } from './food';

/** Suggestions come from this many of the newest entries. */
export const SUGGESTION_WINDOW = 2000;

/** What is usual is judged on this many, about a month's worth. */
export const USUAL_WINDOW = 200;

const MAX_RECENT = 8;

export interface Suggestion extends Food {
  favorite?: Favorite;
}

interface Candidate {
  suggestion: Suggestion;
  folded: string;
}

interface Habit extends Candidate {
  counts: Record<MealType, number>;
}

export interface SuggestionIndex {
  favorites: Candidate[];
  /** One for each name, with its latest portion, newest first. */
  recent: Habit[];
}

export function indexSuggestions(favorites: Favorite[], newestFirst: Entry[]): SuggestionIndex {
  const habits = new Map<string, Habit>();
  newestFirst.forEach((entry, age) => {
    const habit = habits.get(nameKey(entry)) ?? {
      suggestion: foodOf(entry),
      folded: fold(entry.name),
      counts: { breakfast: 0, lunch: 0, dinner: 0, snack: 0 },
    };
    if (age < USUAL_WINDOW) habit.counts[entry.mealType]++;
    habits.set(nameKey(entry), habit);
  });
  return {
    favorites: sortFavorites(favorites).map((favorite) => ({
      suggestion: { ...foodOf(favorite), favorite },
      folded: fold(favorite.name),
    })),
    recent: [...habits.values()],
  };
}

function usualFor({ favorites, recent }: SuggestionIndex, mealType: MealType): Suggestion[] {
  const saved = favorites.map(({ suggestion }) => suggestion);
  return recent
    .filter(({ counts }) => counts[mealType] > 0)
    .sort((a, b) => b.counts[mealType] - a.counts[mealType])
    .slice(0, MAX_RECENT)
    .map(
      ({ suggestion }) => saved.find((other) => isSameFavorite(other, suggestion)) ?? suggestion,
    );
}

/** Names that hold every word, with those where each begins a word first. */
function matching(candidates: Candidate[], words: string[]): Suggestion[] {
  const atWordStarts: Suggestion[] = [];
  const elsewhere: Suggestion[] = [];
  for (const { suggestion, folded } of candidates) {
    if (!words.every((word) => folded.includes(word))) continue;
    const spaced = ` ${folded.replace(/[-(/,"]/g, '$& ')}`;
    (words.every((word) => spaced.includes(` ${word}`)) ? atWordStarts : elsewhere).push(
      suggestion,
    );
  }
  return [...atWordStarts, ...elsewhere];
}

export function suggest(index: SuggestionIndex, typed: string, mealType: MealType): Suggestion[] {
  const words = searchWords(typed);
  if (words.length === 0) return usualFor(index, mealType);
  const favorites = matching(index.favorites, words);
  const taken = new Set(favorites.map(nameKey));
  const others = matching(index.recent, words).filter((food) => !taken.has(nameKey(food)));
  return [...favorites, ...others.slice(0, MAX_RECENT)];
}
