import { searchKey, searchWords } from './fold';

const NAMES = [
  'Ben & Jerry’s',
  'Oats (daily breakfast)',
  '2% milk',
  '2 eggs',
  'Crème brûlée',
  'Weißbrot',
  'Coca-Cola',
  'दाल',
];

test.each([
  ['jerrys', ['Ben & Jerry’s']],
  ["jerry's", ['Ben & Jerry’s']],
  ['&', ['Ben & Jerry’s']],
  ['breakfast,', ['Oats (daily breakfast)']],
  [' daily  OATS ', ['Oats (daily breakfast)']],
  ['%', ['2% milk']],
  ['2%', ['2% milk']],
  ['_', []],
  ['creme brulee', ['Crème brûlée']],
  ['weissbrot', ['Weißbrot']],
  ['cocacola', ['Coca-Cola']],
  ['coca cola', ['Coca-Cola']],
  ['दाल', ['दाल']],
  ['दिल', []],
])('a search for "%s" finds %j', (query, found) => {
  const words = searchWords(query);
  expect(NAMES.filter((name) => words.every((word) => searchKey(name).includes(word)))).toEqual(
    found,
  );
});
