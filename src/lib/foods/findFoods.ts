// One ranking over the user's foods and the table's.
import { nameKey } from '../food';
import { isOneDish } from '../line/dishes';
import { HOLDERS } from '../measureWords';
import { wordKey } from '../words';
import type { KnownFood } from './knownFood';
import { FIT, tellingWords, type NameMatch } from './nameIndex';
import { hasCalories } from './ownFoods';
import { completed, type Pantry } from './pantry';
import { isLikeness, scoreOf, TIER, type Query } from './ranking';
import {
  commonnessOf,
  hasTwoForms,
  isLocal,
  isSweetDrink,
  loadTable,
  plainName,
  tableFood,
  tableName,
  type TableName,
} from './table';
import type { TableRow } from './tableRow';

interface Candidate {
  score: number;
  match?: NameMatch;
  /** Worked out only for the best. */
  foods: () => KnownFood[];
}

/** More than the commonest food of the table. */
const OWN = 20;
const MOST_LIKENESSES = 4;
/** With these words, a likeness would be a wrong food. */
const NO_FOOD = /\b(tablet|pill|capsule|supplement|vitamin)\b/;
const NO_SUGAR =
  /\b(diet|zero|light|lite|skinny|slimline|unsweetened|(sugar|alcohol) ?free|no (added )?sugar)\b/;

function queryOf(typed: string): Query {
  const [main = ''] = typed.replace(/\([^)]*\)?/g, ' ').split(/ (?:with|in|on|for|-) /i);
  const mainWords = wordKey(main).split(' ');
  const words = tellingWords(wordKey(typed.replace(/ (without|no) \p{L}{3,}$/iu, '')));
  const isMain = words.map((word) => mainWords.includes(word));
  const isReal = words.map((word) => loadTable().hasWord(word) || HOLDERS.includes(word));
  return { words, distinct: new Set(words).size, isMain, isReal };
}

/** One of several foods is no likeness of them all. */
function isSeveral(typed: string): boolean {
  const [first = '', second, third] =
    typed
      .replace(/\([^)]*\)?/g, '')
      .split(/ with /i)[0]
      ?.split(/ and /i) ?? [];
  return second !== undefined && (third !== undefined || !isOneDish(first, second));
}

function ownCandidates(pantry: Pantry, key: string, query: Query): Candidate[] {
  const index = pantry.own();
  const matches = index.search(query.words);
  // What the table calls these words is the user's too, once they have logged it.
  const typical = tableName(key, pantry.region);
  const exactKeys = typical ? [wordKey(tableFood(typical, pantry.region).name), key] : [key];
  const exact = exactKeys.flatMap(index.exact);

  const candidates: Candidate[] = [];
  const [first = '', ...others] = query.words;
  index.names.forEach((name, age) => {
    const match = matches.get(name);
    const isInside = name.key.includes(first) && others.every((word) => name.key.includes(word));
    const fit = Math.max((match && scoreOf(match, query)) ?? 0, isInside ? TIER.inside : 0);
    const score = exact.includes(name) ? TIER.exact - (hasCalories(name.food) ? 0 : 50) : fit;
    if (score === 0) return;
    // Favorites come first, then the newest.
    const bonus = OWN + (name.food.favorites.length > 0 ? 10 : 0) - age / index.names.length;
    candidates.push({
      score: score + (isLikeness(score) ? bonus / 2 : bonus),
      match,
      foods: () => completed(pantry, name.food),
    });
  });
  return candidates;
}

function tableCandidates({ region }: Pantry, key: string, query: Query): Candidate[] {
  const index = loadTable();
  const best = new Map<TableRow, Candidate>();
  const offer = (name: TableName | undefined, score: number, match?: NameMatch): void => {
    if (!name || score <= (best.get(name.food)?.score ?? 0)) return;
    const local = (): TableName => (isLocal(name, region) ? name : plainName(name, region));
    best.set(name.food, { score, match, foods: () => [tableFood(local(), region)] });
  };

  const isUnsweetened = NO_SUGAR.test(key);
  index.search(query.words).forEach((match, name) => {
    const score = scoreOf(match, query);
    if (score === null) return;
    if (isLikeness(score) && isUnsweetened && isSweetDrink(name) && !NO_SUGAR.test(name.key))
      return;
    const isOtherName = name.place > 0 && !isLikeness(score);
    const penalty = (isOtherName ? 2.5 : 0) + (isLocal(name, region) ? 0 : 5);
    offer(name, score + commonnessOf(name) - penalty, match);
  });
  // The very food comes first. Then what the words mean elsewhere, or its other form.
  const exact = tableName(key, region);
  for (const name of index.exact(key)) offer(name, TIER.exact);
  offer(exact, TIER.exact + 1);
  if (exact && hasTwoForms(exact)) {
    const bare = exact.food[1].split(';')[0]?.replace(/ \w+$/, '');
    for (const form of ['cooked', 'dry', 'raw'])
      offer(tableName(`${bare} ${form}`, region), TIER.exact);
  }
  return [...best.values()];
}

/** The user's words, with the one that was begun completed and any slip mended. */
function mended(typed: string, { matches }: NameMatch, { words }: Query): string {
  return typed.replace(/\p{L}+/gu, (word) => {
    const match = matches[words.indexOf(wordKey(word))];
    const isAlone = matches.filter((other) => other?.word === match?.word).length === 1;
    return match && match.fit !== FIT.whole && isAlone ? match.word : word;
  });
}

/** Best first. A likeness keeps the typed name, and says what it is taken `as`. */
export function findFoods(pantry: Pantry, typed: string, limit: number): KnownFood[] {
  const key = wordKey(typed);
  if (key === '') return [];
  const query = queryOf(typed);
  const ranked = [
    ...ownCandidates(pantry, key, query),
    ...tableCandidates(pantry, key, query),
  ].sort((a, b) => b.score - a.score);
  const named = ranked
    .filter(({ score }) => !isLikeness(score))
    .slice(0, limit)
    .flatMap(({ foods }) => foods());
  const isAnswered = NO_FOOD.test(key) || isSeveral(typed) || (ranked[0]?.score ?? 0) >= TIER.exact;
  const likenesses = (isAnswered ? [] : ranked.filter(({ score }) => isLikeness(score)))
    .slice(0, MOST_LIKENESSES)
    .flatMap(({ match, foods }) => {
      const [food] = foods();
      if (!food?.basis || !match) return [];
      return {
        ...food,
        name: mended(typed, match, query),
        as: food.as ?? food.name,
        favorite: undefined,
      };
    });

  // The table has nothing to add to a food that was logged from it.
  const logged = named.filter((food) => food.isOwn && food.isTypical).map(nameKey);
  return [...named.filter((food) => food.isOwn || !logged.includes(nameKey(food))), ...likenesses];
}
