// Accents of Latin, Greek and Cyrillic, and the optional vowel points of Hebrew and Arabic. Other
// marks, such as Hindi vowel signs and Japanese voicing, make a different word and must stay.
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652\ufe0f]/g;
const APOSTROPHES = /[‘’‛ʼ´`′]/g;
const QUOTES = /[“”„]/g;

/** Letters that Unicode does not split into a base and an accent. */
const LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const ANY_LETTER = new RegExp(`[${Object.keys(LETTERS).join('')}]`, 'g');

/** Soft hyphens and the like count too. "%" does not: "2% milk" is not "2 eggs". */
const PUNCTUATION = /(?!%)[\p{P}\p{Cf}]/gu;

/** Text without its case and accents. */
export function fold(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .replace(QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(ANY_LETTER, (letter) => LETTERS[letter] ?? letter)
    .normalize('NFC');
}

export function withoutPunctuation(text: string): string {
  return text.replace(PUNCTUATION, '');
}

/**
 * The form in which a name is searched: folded, with and without its punctuation. It is stored, so
 * a change here or in `fold` needs a migration.
 */
export function searchKey(name: string): string {
  const folded = fold(name);
  const bare = withoutPunctuation(folded);
  return bare === folded ? folded : `${folded} ${bare}`;
}
