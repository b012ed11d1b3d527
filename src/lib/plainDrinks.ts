import { fold } from './fold';

const DRINK = /^(water|tea|coffee|espresso|americano|decaf|seltzer|rooibos)s?$/;

/** Words that add nothing to a drink. Not "iced" or "white": those often mean sugar or milk. */
const PLAIN_WORDS = new Set(
  `plain unsweetened hot warm cold still sparkling fizzy carbonated soda mineral spring tap bottled
   filtered black green herbal herb fruit mint peppermint chamomile camomile ginger lemon jasmine
   oolong earl grey gray english breakfast filter drip instant brew brewed decaffeinated
   a an of small large double glass glasses cup cups mug mugs bottle bottles pot pint`.split(/\s+/),
);

const ADDS_NOTHING =
  /\b(no|without) (milk|sugar)( or (milk|sugar))?|\biced? (?=water)|\bwith (ice|lemon)\b/g;

/** Water, tea or coffee with nothing in it. Any word that is not known to be plain says no. */
export function isPlainDrink(name: string): boolean {
  const words: string[] =
    fold(name)
      .replace(ADDS_NOTHING, '')
      .match(/\p{L}+/gu) ?? [];
  const rest = words.filter((word) => !PLAIN_WORDS.has(word));
  return rest.length > 0 && rest.every((word) => DRINK.test(word));
}
