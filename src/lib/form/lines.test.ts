import { logged, openWith } from '@test/support/form';

import { restOf } from './drafts';

const saved = (line, start?) => openWith(start).name(line).saved();
const OATS = { known: [logged('Oats', 60, 230)] };

test.each([
  ['Banana 105 calories 120 grams', 'Banana, 120 g, 105'],
  ['120 grams of Banana, 105 kcal', 'Banana, 120 g, 105'],
  ['Banana 120 g (105 kcal)', 'Banana, 120 g, 105'],
  ['Banana (120 g, 105 kcal)', 'Banana, 120 g, 105'],
  ['Banana 120g and 105 calories', 'Banana, 120 g, 105'],
  ['banana 120g,105', 'banana, 120 g, 105'],
  ['Banana: about 120 g = 105 kcal!', 'Banana, 120 g, 105'],
  ['Banana one hundred and twenty grams a hundred and five calories', 'Banana, 120 g, 105'],
  ['Nuts twenty-five grams, calories 150', 'Nuts, 25 g, 150'],
  [' Oats,  60 G - 230kcal. ', 'Oats, 60 g, 230'],
  ['خرما ٢٥ g ٧٠', 'خرما, 25 g, 70'],
  ['Roast 1.5 kilos 2 400', 'Roast, 1.5 kg, 2400'],
  ['Roast 1 kg 1,200', 'Roast, 1 kg, 1200'],
  ['Gum 2 g 0', 'Gum, 2 g, 0'],
  ['Cheese 30 grams 400 calories per 100 grams', 'Cheese, 30 g, 120'],
  ['cheese 30 g 400/100g', 'cheese, 30 g, 120'],
  ['cheese 30 g, per hundred grams 400 kcal', 'cheese, 30 g, 120'],
  ['yogurt 2 x 125 g', 'Yogurt, 2 × 125 g, 250 g, 200'],
  ['two 125 g yogurts', 'Yogurt, 2 × 125 g, 250 g, 200'],
  ['2 x yogurt 125 g', 'Yogurt, 2 × 125 g, 250 g, 200'],
  ['40g oats', 'Oats, 40 g, 152'],
  ['2 slices bread 80 g', 'Bread, 2 slices, 80 g, 214'],
  ['one point five litres milk', 'Milk, 1.5 L, 773'],
  ['chicken 200 g, 2', 'chicken, 200 g, 2'],
  ['400g butter', 'Butter, 400 g, 2868'],
  ['a 330 ml can of cola', 'Cola, 330 ml, 144'],
  ['glass of milk 200 ml', 'Milk, 1 glass, 200 ml, 103'],
  ['Water one liter', 'Water, 1 L, null'],
  ['milk 1 / 2 l', 'Milk, 0.5 L, 258'],
  ['milk ½ l', 'Milk, 0.5 L, 258'],
  ['half a litre of milk', 'Milk, 0.5 L, 258'],
  ['milk one and a half litres', 'Milk, 1.5 L, 773'],
  ['milk 1½ l', 'Milk, 1.5 L, 773'],
  ['cola 0.355 l', 'Cola, 355 ml, 155'],
])('in any order and wording, "%s" is %s', (line, result) => expect(saved(line)).toBe(result));

test("a per-100 figure in a line is a label's", () => {
  expect(openWith().name('cheese 30 g 400/100g').portion('50').saved()).toBe('cheese, 50 g, 200');
  expect(openWith().name('oil 820/100 ml').portion('10').saved()).toBe('oil, 10 ml, 82');
});

test.each([
  ['Oats with banana 180 g 420', 'Oats with banana, 180 g, 420'],
  ['Toast with a fried egg 150 g 300', 'Toast with a fried egg, 150 g, 300'],
  ['Müsli, fine 60 g', 'Müsli, fine, 60 g, null'],
  ['7 Up 0,33 l 139', '7 Up, 0.33 L, 139'],
  ['Omega 3 100 g', 'Omega 3, 100 g, null'],
  ['Five spice duck 200 g 400', 'Five spice duck, 200 g, 400'],
  ['2 eggs 120 g 170', '2 eggs, 120 g, 170'],
  ['Vitamin B12 drink 250 ml', 'Vitamin B12 drink, 250 ml, null'],
  ['Acme protein bar 60 g 210', 'Acme protein bar, 60 g, 210'],
  ['2 cans cola 660 ml 280', '2 cans cola, 660 ml, 280'],
  ['50 g almonds, milk', 'almonds, milk, 50 g, null'],
  ['Pot luck 200 g', 'Pot luck, 200 g, null'],
  ['Stew (lamb, 2 kinds of bean) 300 g', 'Stew (lamb, 2 kinds of bean), 300 g, null'],
  ['<b>"Ben & Jerry’s"</b> 🍦 100 g', '<b>"Ben & Jerry’s"</b> 🍦, 100 g, null'],
])('"%s" is one food, under the name typed', (line, result) => expect(saved(line)).toBe(result));

test.each([
  ['Steak 1 kg 200 g', "Couldn't place “200 g”"],
  ['soup 300 g 120 kcal 150 kcal', "Couldn't place “150 kcal”"],
  ['rice 2 cups 100 g', "Couldn't place “100 g”"],
  ['oats 60 230', "Couldn't place “230”"],
  ['2 eggs 150', "Couldn't place “150”"],
  ['2 eggs 70 kcal each', "Couldn't place “70 kcal each”"],
  ['oats 60 g 110 kcal per 30 g', "Couldn't place “110 kcal per 30 g”"],
  ['oil 10 g 820/100 ml', 'The label is per 100 ml, but the amount is in g'],
  ['oats 60 g 960 kJ', 'Give calories in kcal, not in kJ'],
  ['granola 45g 1850kJ/100g', 'Give calories in kcal, not in kJ'],
  ['rice 1,000 g', 'Portion takes at most 2 decimals and no thousands separator'],
  ['rice -5 g', "Portion can't be negative"],
  ['rice 0 g', 'Portion must be more than 0'],
  ['oats 60 g 12,5', 'Calories must be a whole number'],
  ['butter 2 kg', 'That makes 14340 kcal, and an entry can be at most 10000'],
  ['120 g', 'Name required'],
  [`${'x'.repeat(81)} 5 g`, 'Name can be at most 80 characters, and this is 81'],
  [Array(13).fill('egg').join(', '), 'A list can have at most 12 foods, and this has 13'],
])('"%s" is not saved: %s', (line, name) => expect(saved(line)).toEqual({ name }));

test('a huge paste is refused', () => {
  for (const line of ['egg, '.repeat(200_000), 'half a '.repeat(300)])
    expect(saved(line)).toEqual({ name: 'Name can be at most 80 characters' });
});

test.each(['Apple', 'oats 30', '2 xyzzy', 'Apple 80 kcal'])(
  '"%s" still needs a portion',
  (line) => {
    expect(saved(line, OATS)).toEqual({ portion: 'Portion required' });
  },
);

test('a known food lends its calories, and a bare number after it only shapes the rows', () => {
  expect(saved('Oats. 30 grams.', OATS)).toBe('Oats, 30 g, 115');
  expect(openWith(OATS).name('oats 30').rows()[0]).toBe('Oats, 30 g, 115');
});

test('water, a food with two forms, and a name beside a portion get no calories unless picked', () => {
  expect([saved('Water 500 ml'), saved('rice 80 g'), saved('3 oz rice')]).toEqual([
    'Water, 500 ml, null',
    'rice, 80 g, null',
    'rice, 3 oz, 85 g, null',
  ]);
  const apple = openWith().name('Apple').portion('150');
  expect([apple.saved(), apple.pick('Apple').saved()]).toEqual([
    'Apple, 150 g, null',
    'Apple, 150 g, 78',
  ]);
});

test('a form that the line names needs no pick, and one logged before is not assumed', () => {
  expect([saved('dry rice 80 g'), saved('penne 100 g cooked')]).toEqual([
    'Rice, dry, 80 g, 292',
    'Penne, cooked, 100 g, 158',
  ]);
  expect(openWith().name('1 cup rice').nextDay().name('rice 80 g').saved()).toBe(
    'rice, 80 g, null',
  );
});

test('a portion that was typed first keeps the name whole', () => {
  expect(openWith().portion('660').name('Cola 330 ml').saved()).toBe('Cola 330 ml, 660 g, null');
});

test('a known name that ends in an amount is that amount, unless another follows', () => {
  const known = [logged('Moo 330 ml', 660, 280, { unit: 'ml' })];
  expect(['Moo 330 ml 139', 'Moo 330 ml 330 ml'].map((line) => saved(line, { known }))).toEqual([
    'Moo, 330 ml, 139',
    'Moo 330 ml, 330 ml, 140',
  ]);
});

test('calories in both places are refused', () => {
  expect(openWith().calories('200').name('oats 60 g 230').saved()).toEqual({
    name: 'Calories are in the name too: remove one of the two',
  });
});

test('moving on spreads the line into the fields, and leaves the list open', () => {
  const form = openWith().name('moo 200 g 130').unit('ml');
  expect(form.text()).toEqual({ name: 'moo', portion: '200', calories: '130', per100: '65' });
  const eggs = openWith().name('2 eggs');
  const rows = eggs.rows().slice(0, 3);
  expect(eggs.do({ type: 'leftName' }).rows().slice(0, 3)).toEqual(rows);
});

describe('a list', () => {
  const names = (line, start?) =>
    openWith(start)
      .name(line)
      .view()
      .foods.map(({ name }) => name);

  test.each([
    'Chicken 200 g 330, rice 150 g 195',
    'Chicken 200 g 330 rice 150 g 195',
    'Chicken, 200 grams, 330 calories and rice, 150 grams, 195 calories.',
    '200 g Chicken 330 kcal 150 g rice 195 kcal',
    'Chicken 200 g 330\nrice 150 g 195',
  ])('"%s" is two entries', (line) =>
    expect(saved(line)).toBe('Chicken, 200 g, 330 + rice, 150 g, 195'),
  );

  test.each([
    ['2 eggs, toast and coffee', ['Egg', 'Toast', 'Coffee']],
    ['toast, banana and 200 ml milk', ['Toast', 'Banana', 'Milk']],
    ['2 eggs 1 toast + tea', ['Egg', 'Toast', 'Tea']],
    ['I had 2 eggs on toast and some grapes', ['Egg', 'Toast', 'Grapes']],
    ['beans on toast, corn on the cob', ['Beans on toast', 'Corn on the cob']],
    ['tea with milk, no sugar', ['Tea', 'Milk']],
    ['sandwich with crisps and cola', ['Sandwich', 'Crisps', 'Cola']],
    ['toast w/ jam', ['Toast', 'Jam']],
    ['chicken, salad', ['Chicken', 'Salad']],
    ['apple and juice', ['Apple', 'Juice']],
    ['black coffee, white toast', ['Black coffee', 'White toast']],
    ['coffee and ham sandwich', ['Coffee', 'Ham sandwich']],
    ['fish and chips and peas', ['Fish and chips', 'Peas']],
  ])('"%s" is %j', (line, foods) => expect(names(line)).toEqual(foods));

  test('gives any tea its splash of milk', () =>
    expect(saved('acme tea with milk')).toBe('Milk, 1 splash, 30 ml, 15'));

  test('has a number before a food count it', () => {
    expect(['oats 40 g, 2 eggs', 'oats 40 g 2 eggs'].map((line) => saved(line))).toEqual(
      Array(2).fill('Oats, 40 g, 152 + Egg, 2 large, 100 g, 143'),
    );
  });

  test.each([
    'mac and cheese',
    'fish & chips',
    'half and half',
    'Rice, cooked',
    'coffee, black',
    'cheese and pickle sandwich',
    'brie and grape baguette',
    'smoothie (spinach, banana)',
    'chicken with rice 650 kcal',
    'Oats, banana and nuts',
    '2 eggs and',
    '2 eggs and toast 300 kcal',
    'wrap with chicken and lettuce',
  ])('"%s" is not split', (line) => {
    const known = [logged('Oats, banana and nuts', 200, null)];
    expect(openWith({ known }).name(line).view().parts).toHaveLength(1);
  });

  test('may be longer than a name, and have 12 foods', () => {
    const line = Array(12).fill('2 large eggs').join(', ');
    expect([line.length > 150, names(line).length]).toEqual([true, 12]);
  });

  test.each([
    ['toast with butter, xyzzy', 2, 'xyzzy'],
    ['glass water, h', 1, 'h'],
    ['eggs bacon and toast', 1, 'eggs bacon'],
    ['2 plugh, tea, Steak 1 kg 200 g', 1, '2 plugh, Steak 1 kg 200 g'],
  ])('"%s" saves %d, and leaves "%s" in Name', (line, count, rest) => {
    expect([names(line).length, openWith().name(line).saveAndStay().text().name]).toEqual([
      count,
      rest,
    ]);
  });

  test('offers a guess for a part that is not marked, but none for a letter', () => {
    const { parts, foods } = openWith().name('toast, chesse, h').view();
    expect(parts.map(({ guess }) => guess?.food.name)).toEqual([undefined, 'Cheese', undefined]);
    expect(foods).toHaveLength(1);
  });

  test('keeps its other parts, marked or not, when a guess is added', () => {
    const view = openWith().name('toast, chesse, xyzzy').view();
    expect(restOf(view, view.parts[1].guess)).toBe('toast, xyzzy');
  });

  test('taken as one food keeps its number in the name, and is not two of that food', () => {
    const form = openWith().name('2 eggs and toast').do({ type: 'joinedList' });
    expect(form.view().parts[0].reading).toMatchObject({ name: '2 eggs and toast', amount: null });
  });

  test('can be taken as one food, until Name is emptied', () => {
    const form = openWith().name('2 eggs and toast').do({ type: 'joinedList' });
    expect([form.saved(), form.rows()]).toEqual([{ portion: 'Portion required' }, []]);
    expect(form.name('2 eggs and toast 200 g 300').saved()).toBe('2 eggs and toast, 200 g, 300');
    expect(form.name('').name('egg and toast').view().foods).toHaveLength(2);
  });

  test('is one food once calories are typed for it, and in Edit', () => {
    expect(openWith().name('chicken and rice').calories('650').portion('400').saved()).toBe(
      'chicken and rice, 400 g, 650',
    );
    expect(openWith().name('chicken and rice').calories('650').view().foods).toEqual([]);
    expect(
      openWith({ edited: OATS.known[0] }).portion('').name('egg and toast').view().foods,
    ).toEqual([]);
  });
});
