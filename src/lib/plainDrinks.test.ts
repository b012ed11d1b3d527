import { isPlainDrink } from './plainDrinks';

test.each([
  'Water',
  'WATER 0,5',
  'sparkling water',
  'Iced water',
  '2 glasses of tap water',
  'Water with lemon',
  'Green tea',
  'Earl Grey tea',
  'Tea (no milk or sugar)',
  'Coffee, black',
  'Decaf coffee',
  'Double espresso',
])('%s needs no calories', (name) => expect(isPlainDrink(name)).toBe(true));

test.each([
  'Coconut water',
  'Tonic water',
  'Watermelon',
  'Water ice',
  'Iced tea',
  'Bubble tea',
  'Tea, milk, no sugar',
  'White coffee',
  'Coffee with milk',
  'Coffee cake',
  'Soda',
  'English breakfast',
  '🍕',
])('%s needs calories', (name) => expect(isPlainDrink(name)).toBe(false));
