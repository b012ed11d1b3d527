// The words in which people give a portion. The line reader and the food list both keep to these.

/** The same size for any food, by the phone's region. */
export const STANDARD_MEASURES = ['tsp', 'tbsp', 'cup', 'fl oz', 'pint', 'oz', 'lb'] as const;
export type StandardMeasure = (typeof STANDARD_MEASURES)[number];

/** Each with its share of the plain size, for a food that doesn't state its own. */
export const SIZES: Record<string, number> = {
  mini: 0.4,
  thin: 0.7,
  small: 0.7,
  medium: 1,
  large: 1.4,
  thick: 1.4,
  'extra large': 1.8,
};

/** What a bare count can mean. */
export const PIECES = (
  'piece slice rasher strip fillet stick spear stalk floret leaf clove wedge square cube bar ' +
  'ball scoop link skewer ear whole'
).split(' ');

/** What food is served in or taken by. */
export const HOLDERS = (
  'portion handful bowl plate glass mug can bottle shot double pot tub carton bag packet sachet ' +
  'box jar punnet bunch head ladle pat splash dollop drizzle pinch'
).split(' ');

export function isStandardMeasure(name: string): name is StandardMeasure {
  return STANDARD_MEASURES.some((measure) => measure === name);
}

/** "large glass" is a size and a noun. Either may be missing. */
export function splitMeasure(name: string): { size?: string; noun?: string } {
  const size = Object.keys(SIZES).find((word) => `${name} `.startsWith(`${word} `));
  return { size, noun: name.slice(size?.length).trim() || undefined };
}
