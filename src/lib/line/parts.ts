// Finds where one food of a list ends and the next begins.
import { isFilledWith, isOneDish } from './dishes';
import { isBare, isImplied, isMetric, isWord, type Phrase } from './phrases';
import { spanOf } from './tokens';

const isAmount = (phrase?: Phrase): boolean =>
  isBare(phrase) || (phrase?.kind === 'amount' && !isImplied(phrase));

/** One calorie figure or one metric amount, at either end, is for the whole line. */
export function hasFiguresOfOne(phrases: Phrase[]): boolean {
  const [first, last] = [phrases.findIndex(isWord), phrases.findLastIndex(isWord)];
  const metricAt = phrases.findIndex(isMetric);
  const energies = phrases.filter(
    (phrase, at) =>
      phrase.kind === 'energy' ||
      (metricAt >= 0 && at > metricAt && isBare(phrase) && !isWord(phrases[at + 1])),
  );
  const amounts = phrases.filter((phrase) => isAmount(phrase) || phrase.kind === 'stray').length;
  const others = amounts - energies.filter(isBare).length;
  const isAtEnd = (at: number): boolean => at < first || at > last;
  if (metricAt >= 0) return energies.length <= 1 && others === 1 && isAtEnd(metricAt);
  const energyAt = phrases.findIndex(({ kind }) => kind === 'energy');
  return energies.length === 1 && (others === 0 || isAtEnd(energyAt));
}

/** Splits at the joints. Figures with no words of their own stay with the food before them. */
function splitAtJoints(phrases: Phrase[], text: string): Phrase[][] {
  const pieces: Phrase[][] = [[]];
  for (const phrase of phrases) {
    if (phrase.kind === 'joint') pieces.push([]);
    pieces.at(-1)?.push(phrase);
  }
  const nameIn = (piece: Phrase[] = []): string => {
    const { start, end } = spanOf(piece.filter(isWord));
    return text.slice(start, end);
  };

  const parts: Phrase[][] = [[]];
  let [hasName, dish] = [false, ''];
  pieces.forEach((piece, index) => {
    const [joint, ...rest] = piece;
    const word = joint?.kind === 'joint' && joint.word;
    const [before, after] = [nameIn(pieces[index - 1]), nameIn(rest)];
    // In "wrap with ham and cheese", both are in the wrap.
    if (word !== 'and') dish = word === 'with' ? before : '';
    if (!isFilledWith(dish, after)) dish = '';
    const isPlain = isWord(rest[0]) && isWord(pieces[index - 1]?.at(-1));
    const isFilling = dish !== '' || (word === 'and' && isPlain && isOneDish(before, after));
    if (hasName && rest.some(isWord) && !isFilling) parts.push(rest);
    else parts.at(-1)?.push(...piece);
    hasName ||= piece.some(isWord);
  });
  return parts;
}

/** Whether the words that start at `index` are followed by an amount of their own. */
function hasAmountAfter(phrases: Phrase[], index: number): boolean {
  let next = index;
  while (isWord(phrases[next])) next++;
  if (phrases[next]?.kind === 'energy') next++;
  return isAmount(phrases[next]) && !isBare(phrases[next]);
}

/** Splits foods that only their amounts set apart: "2 eggs 1 toast", "chicken 200 g rice 150 g". */
function splitAtAmounts(phrases: Phrase[]): Phrase[][] {
  const parts: Phrase[][] = [[]];
  let [hasName, hasAmount, isAmountFirst] = [false, false, false];
  phrases.forEach((phrase, index) => {
    const isNext = isWord(phrase)
      ? !isAmountFirst && !isWord(phrases[index - 1]) && hasAmountAfter(phrases, index)
      : isAmount(phrase) &&
        isWord(phrases[index + 1]) &&
        (isAmountFirst || !hasAmountAfter(phrases, index + 1));
    if (hasName && hasAmount && isNext) {
      parts.push([]);
      [hasName, hasAmount, isAmountFirst] = [false, false, false];
    }
    parts.at(-1)?.push(phrase);
    hasName ||= isWord(phrase);
    isAmountFirst ||= (isAmount(phrase) || isImplied(phrase)) && !hasName;
    hasAmount ||= isAmountFirst || (isAmount(phrase) && !isBare(phrase));
  });
  return parts;
}

/** The phrases of each food in the line. There is always at least one. */
export function partsOf(phrases: Phrase[], text: string): Phrase[][] {
  return splitAtJoints(phrases, text).flatMap(splitAtAmounts);
}
