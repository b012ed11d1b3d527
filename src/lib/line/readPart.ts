// Gives each phrase of one food its place: name, amount or calories.
import type { Amount, IsKnown, Reading, Span, Unread } from '@/types/line.types';

import { isSameKind, metricAmount } from '../food';
import { isStandardMeasure } from '../measureWords';
import { accept, type Parsed } from '../validation';
import { isImplied, isMetric, isWord, type Phrase } from './phrases';
import { spanOf } from './tokens';

/** Measures that may follow their food: "pizza slice". In "lemon bar" the noun is the food. */
const MAY_FOLLOW = /(small|medium|large|slice|piece|rasher|shot|can|bottle|glass|fillet)$/;
/** Measures that as often begin a name: "whole grain toast", "double chocolate muffin". */
const MAY_DESCRIBE = /^(whole|double|thin|thick|fillet|pot|stick|ball|bar|head|leaf|ear|lb)$/;

const isMeasure = (phrase: Phrase): boolean =>
  phrase.kind === 'amount' && phrase.amount.kind === 'measure';

/** Whether a metric amount beside it can only be what it comes to: "2 slices of bread 80 g". */
function canLabel({ count, name }: { count: number; name: string }): boolean {
  return !isStandardMeasure(name) && (count === 1 || /slice|rasher|piece/.test(name));
}

type Role = 'name' | 'amount' | 'energy' | 'none';

/** The text of some phrases, with whatever stands between neighbours. */
function textOf(phrases: Phrase[], isWanted: (index: number) => boolean, text: string): string {
  return phrases
    .map(({ start, end }, index) => {
      if (!isWanted(index)) return '';
      const before = index > 0 && isWanted(index - 1) ? phrases[index - 1] : undefined;
      return before ? text.slice(before.end, end) : ` ${text.slice(start, end)}`;
    })
    .join('')
    .trim();
}

function rolesOf(phrases: Phrase[], text: string, isKnown: IsKnown): Role[] {
  const [first, last] = [phrases.findIndex(isWord), phrases.findLastIndex(isWord)];
  const metricAt = phrases.findIndex(isMetric);
  const isFood =
    phrases.some(isImplied) && isKnown(textOf(phrases, (at) => at >= first && at <= last, text));

  return phrases.map((phrase, at): Role => {
    const isInside = at > first && at < last;
    if (phrase.kind === 'word') return 'name';
    if (phrase.kind === 'joint') return isInside ? 'name' : 'none';
    if (phrase.kind === 'number') {
      if (metricAt >= 0)
        return at > metricAt && !(isInside && metricAt < first) ? 'energy' : 'name';
      return isInside || first < 0 ? 'name' : 'amount';
    }
    if (phrase.kind !== 'amount') return 'energy';

    const { amount } = phrase;
    if (amount.kind === 'metric') return 'amount';
    if (amount.kind !== 'measure') return isInside ? 'name' : 'amount';
    // "2 cans of cola 330 ml" may be one can's size or both, so nothing is made of the cans.
    if (!phrase.isImplied)
      return at < first && metricAt > last && !canLabel(amount) ? 'name' : 'amount';
    if (phrases.findIndex(isMeasure) < at || isInside) return 'name';
    if (first < 0 || (at > last && !MAY_FOLLOW.test(amount.name))) return 'name';
    const isDoubtful = at > last || metricAt >= 0 || MAY_DESCRIBE.test(amount.name);
    return isDoubtful && !isFood ? 'name' : 'amount';
  });
}

function energyOf(phrase: Phrase): Reading['energy'] {
  if (phrase.kind === 'number') return { field: 'calories', text: phrase.text };
  return phrase.kind === 'energy' ? phrase.energy : null;
}

function amountOf(phrase: Phrase, isBeforeName: boolean): Parsed<Amount | null> {
  if (phrase.kind !== 'number') return accept(phrase.kind === 'amount' ? phrase.amount : null);
  if (!phrase.value.ok) return phrase.value;
  const { value } = phrase.value;
  return accept(isBeforeName ? { kind: 'count', count: value } : { kind: 'bare', value });
}

/** Two amounts that say one thing, as in "2 … slices" or "glass of … 250 ml". Null if they don't. */
function combine(a: Amount, b: Amount): Amount | null {
  if (a.kind === 'count' && b.kind === 'measure' && b.count === 1) return { ...b, count: a.count };
  if (b.kind !== 'metric' || b.measure) return null;
  if (a.kind === 'count') {
    return a.count === 1
      ? b
      : metricAmount(a.count * b.value, b.unit, { count: a.count, name: null });
  }
  return a.kind === 'measure' && canLabel(a)
    ? { ...b, measure: { count: a.count, name: a.name } }
    : null;
}

export function readPart(phrases: Phrase[], text: string, isKnown: IsKnown): Reading | Unread {
  const roles = rolesOf(phrases, text, isKnown);
  const span = spanOf(phrases.filter((_, at) => roles[at] !== 'none'));
  const wording = ({ start, end }: Span): string => text.slice(start, end);
  const unplaced = (phrase: Span, message = `Couldn't place “${wording(phrase)}”`): Unread => ({
    kind: 'unread',
    message,
    ...span,
  });

  const first = phrases.findIndex(isWord);
  let amount: Amount | null = null;
  let energy: Reading['energy'] = null;
  for (const [at, phrase] of phrases.entries()) {
    if (phrase.kind === 'stray') return unplaced(phrase, phrase.message);
    if (roles[at] === 'energy') {
      if (energy) return unplaced(phrase);
      energy = energyOf(phrase);
    }
    if (roles[at] === 'amount') {
      const said = amountOf(phrase, at < first);
      if (!said.ok) return unplaced(phrase, said.message);
      const next = said.value;
      amount = amount && next ? (combine(amount, next) ?? combine(next, amount)) : next;
      if (!amount) return unplaced(phrase);
    }
    if (amount?.kind === 'metric' && energy?.unit && !isSameKind(energy.unit, amount.unit)) {
      return unplaced(
        phrase,
        `The label is per 100 ${energy.unit}, but the amount is in ${amount.unit}`,
      );
    }
  }

  const name = textOf(phrases, (at) => roles[at] === 'name', text);
  const words = textOf(phrases, (at) => roles[at] === 'name' || roles[at] === 'amount', text);
  return { kind: 'reading', name, amount, energy, words, ...span };
}
