// How well a name fits what was typed.
import { FIT, type NameMatch } from './nameIndex';

/** Each is worth more than anything within it. */
export const TIER = {
  /** The very name. */
  exact: 500,
  /** It holds every typed word, whole or begun. */
  holds: 400,
  /** The same, but for a slip of spelling. */
  slip: 300,
  /** The typed letters stand inside its words. */
  inside: 200,
  /** The typed words hold it, and say more: "gluten free pizza". */
  likeness: 100,
};

export interface Query {
  words: string[];
  /** How many different ones there are. */
  distinct: number;
  /** For each word, whether it is outside brackets and before any "with". */
  isMain: boolean[];
  /** For each word, whether it names a food or a vessel, so that it needs no mending. */
  isReal: boolean[];
}

const SHORTEST_START = 3;
const SHORTEST_SLIP = 6;

/** Among other words, a short one begins or resembles too many foods to mean any. */
function firmMatches({ matches }: NameMatch, { words, isReal }: Query): NameMatch['matches'] {
  return matches.map((match, place) => {
    const { length } = words[place] ?? '';
    if (!match || match.fit === FIT.whole) return match;
    if (isReal[place]) return undefined;
    if (match.fit === FIT.slip) return length >= SHORTEST_SLIP ? match : undefined;
    return place === words.length - 1 && length >= SHORTEST_START ? match : undefined;
  });
}

function likenessScore(found: NameMatch, query: Query): number | null {
  const matches = firmMatches(found, query);
  if (!found.words.every((word) => matches.some((match) => match?.word === word))) return null;
  let score = TIER.likeness;
  matches.forEach((match, place) => {
    if (match) score += (query.isMain[place] ? 12 : 2) - 5 * Math.sign(match.fit);
  });
  // The last word is the food, and those before it describe it: chicken soup is soup.
  const head = matches.findLastIndex((match, place) => match && query.isMain[place]);
  const after = query.isMain.slice(head + 1).filter(Boolean).length;
  return Math.min(score, TIER.likeness + 60) + 20 / (1 + 3 * after);
}

/** Null if the name is no answer. How common the food is, from 1 to 9, is added to this. */
export function scoreOf(found: NameMatch, query: Query): number | null {
  const { words } = found;
  const matched: string[] = [];
  let isSlip = false;
  let isBegun = false;
  for (const match of found.matches) {
    if (!match) continue;
    if (!matched.includes(match.word)) matched.push(match.word);
    isSlip ||= match.fit === FIT.slip;
    isBegun ||= match.fit === FIT.begun;
  }
  if (matched.length < query.distinct) return likenessScore(found, query);

  const others = Math.min(words.length - matched.length, 5);
  // A slip and further words together are too far a guess.
  if (isSlip && others > 0 && matched.length > 1) return null;
  const tier = isSlip ? TIER.slip : TIER.holds;
  return tier + 20 - 1.5 * others - (isBegun ? 3 : 0) + (matched.includes(words[0] ?? '') ? 1 : 0);
}

export function isLikeness(score: number): boolean {
  return score < TIER.inside;
}
