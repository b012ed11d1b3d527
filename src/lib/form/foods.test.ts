import { logged, openWith } from '@test/support/form';
import { entry, favorite } from '@test/support/journal';

const US = { region: 'US' };
const type = (line, start?) => openWith(start).name(line);
const first = (line, start?) => type(line, start).view().rows[0];
const names = (form) => form.view().rows.map(({ food }) => food.name);
const expectAbout = (figure, right) => expect(Math.abs(figure / right - 1)).toBeLessThan(0.15);

describe('an amount', () => {
  test.each(['2 eggs', 'eggs x2', 'two eggs', '2x eggs', 'a couple of eggs', '2 eggs large'])(
    '"%s" is marked',
    (line) => {
      expect(type(line).saved()).toBe('Egg, 2 large, 100 g, 143');
    },
  );

  test('after the name gives the same row, unmarked', () => {
    expect([type('egg 2').rows()[0], type('egg 2').view().foods]).toEqual([
      'Egg, 2 large, 100 g, 143',
      [],
    ]);
  });

  test.each([
    ['half a banana', 'Banana, ½ medium, 59 g, 53'],
    ['small banana', 'Banana, 1 small, 101 g, 90'],
    ['half a pizza', 'Pizza, ½ whole, 300 g, 798'],
    ['2 pizza slices', 'Pizza, 2 slices, 214 g, 569'],
    ['large slice of pizza', 'Pizza, 1 large slice, 150 g, 399'],
    ['large glass of red wine', 'Red wine, 1 large glass, 250 ml, 211'],
    ['large red wine', 'Red wine, 1 large, 250 ml, 211'],
    ['2glasses red wine', 'Red wine, 2 glasses, 300 ml, 253'],
    ['a cup and a half of rice', 'Rice, cooked, 1½ cups, 251 g, 326'],
    ['packet of crisps', 'Crisps, 1 packet, 30 g, 160'],
    ['3 egg omelette x1', '3 egg omelette, 1 whole, 180 g, 277'],
    ['2 oats', 'Oats, 2 × 40 g, 80 g, 303'],
    ['bowl of xyzzy 450 kcal', 'xyzzy, 1 bowl, 300 g, 450'],
    ['1 lb xyzzy', 'xyzzy, 1 lb, 454 g, null'],
    ['1 cup toast', 'toast, 1 cup, 250 ml, null'],
  ])('"%s" is %s', (line, saved) => expect(type(line).saved()).toBe(saved));

  test.each([
    ['1 cup rice', 205],
    ['1 tbsp olive oil', 119],
    ['15 ml olive oil', 120],
    ['10 grapes', 34],
  ])('"%s" has about %d kcal', (line, right) =>
    expectAbout(type(line, US).draft().food.calories, right),
  );

  test.each([
    ['pint of beer', 'GB', 568, 'ml'],
    ['pint of beer', 'US', 473, 'ml'],
    ['8 oz milk', 'US', 237, 'ml'],
    ['8 oz steak', 'US', 227, 'g'],
    ['1 tbsp milk', 'AU', 20, 'ml'],
    ['can of coke', 'US', 355, 'ml'],
    ['can of coke', 'GB', 330, 'ml'],
    ['2 cokes', 'AU', 750, 'ml'],
    ['can of orange juice', 'US', 355, 'ml'],
    ['can of energy drink', 'GB', 250, 'ml'],
  ])('"%s" in %s is %d %s', (line, region, portionAmount, unit) => {
    expect(type(line, { region }).draft().food).toMatchObject({ portionAmount, unit });
  });

  test.each(['4 oats', '20 fries', '2 slices egg', 'jar of banana'])(
    '"%s" is a guess, and is not marked',
    (line) => {
      expect([type(line).view().foods, first(line).food.calories > 0]).toEqual([[], true]);
    },
  );
});

describe('search', () => {
  test.each([
    ['egg', 'Egg'],
    ['milk', 'Milk'],
    ['rice', 'Rice, cooked'],
    ['apple', 'Apple'],
    ['coffee', 'Coffee'],
    ['chicken', 'Chicken'],
    ['ban', 'Banana'],
    ['bananna', 'Banana'],
    ['chikcen', 'Chicken'],
    ['tomotoes', 'Tomato'],
    ['strawberrie', 'Strawberries'],
    ['wine red', 'Red wine'],
    ['orangejuice', 'Orange juice'],
    ['courg', 'Courgette'],
    ['milk chocolate', 'Milk chocolate'],
    ['chocolate milk', 'Chocolate milk'],
  ])('"%s" opens with %s', (typed, name) => expect(first(typed).food.name).toBe(name));

  test('a weight of rice has the marked reading, then both forms', () => {
    expect(type('rice 80 g').rows().slice(0, 3)).toEqual([
      'rice, 80 g, null',
      'Rice, cooked, 80 g, 104',
      'Rice, dry, 80 g, 292',
    ]);
  });

  test('chips are what the region calls chips, with the other in view', () => {
    const meanings = (start) =>
      type('chips', start)
        .view()
        .rows.slice(0, 2)
        .map(({ as, food }) => as ?? food.name);
    expect([meanings({}), meanings(US)]).toEqual([
      ['Fries', 'Potato chips'],
      ['Potato chips', 'Fries'],
    ]);
  });

  test.each([
    ['diet coke', 'coke'],
    ['coke zero', 'coke'],
    ['diet acme cola', 'cola'],
    ['decaf', 'latte'],
    ['skinny latte', 'latte'],
    ['skinny acme mocha', 'mocha'],
  ])('"%s" never gets the figure of %s', (light, full) => {
    const per100 = (line) => first(`${line} 100`)?.food.calories ?? 0;
    expect(per100(light)).toBeLessThan(0.9 * per100(full));
  });

  test('a diet drink that the table lacks is not offered as the sweet one', () => {
    const offered = (line) =>
      type(line)
        .view()
        .rows.map(({ as }) => as);
    expect(offered('acme orange juice')).toContain('Orange juice');
    expect(offered('diet acme orange juice')).not.toContain('Orange juice');
  });

  test("words that it doesn't know hide no food, and are never dropped or changed", () => {
    expect(type('2 slices gluten free pizza').pick('Pizza').saved()).toBe(
      'gluten free pizza, 2 slices, 214 g, 569',
    );
    expect(type('2 slices gluten free pizza').view()).toMatchObject({
      rows: [{ as: 'Pizza' }],
      measures: [],
    });
    expect(first('acme popcorn bag').as).toBe('Popcorn');
    expect(first('Acme piz').food.name).toBe('Acme pizza');
    expect(new Set(names(type('acme matcha soy')))).toEqual(new Set(['acme matcha soy']));
    expect([first('acme nettle soup').as, first('salad without dressing').food.name]).toEqual([
      'Soup',
      'Salad',
    ]);
  });

  test.each(['ibuprofen', 'xyzzy', 'fish oil tablet'])('"%s" has no row', (typed) =>
    expect(type(typed).rows()).toEqual([]),
  );

  test('only whole words are marked with figures', () => {
    expect(type('banana 120 g').saved()).toBe('Banana, 120 g, 107');
    expect(type('ban 120 g').rows().slice(0, 2)).toEqual([
      'ban, 120 g, null',
      'Banana, 120 g, 107',
    ]);
    expect(type('2 banannas').view().foods).toEqual([]);
  });

  test("the very name comes first, then the user's foods, favorites first, then the table's", () => {
    const known = [logged('Goat cheese', 30, 90), logged('Iced OAT drink', 330, 90)];
    const found = names(type('oat', { known, favorites: [favorite('Oaty thing', 250, 300)] }));
    expect(found.slice(0, 3)).toEqual(['Oats', 'Oaty thing', 'Iced OAT drink']);
    expect(names(type('kornbrot', { known: [logged('Vollkornbrot', 50, 100)] }))).toEqual([
      'Vollkornbrot',
    ]);
  });

  test('there are at most 12 rows', () => {
    const favorites = Array.from({ length: 200 }, (_, n) => favorite(`Bun ${n}`, 50, 200));
    expect([type('b', { favorites }).rows().length, openWith({ favorites }).rows().length]).toEqual(
      [12, 12],
    );
  });
});

describe('an empty name', () => {
  const meal = (day) =>
    ['Coffee', 'Banana', 'Milk', 'Oats'].map((name) => entry(name, `${day}T08:00`));
  const morning = (known) => names(openWith({ now: '2026-06-10T08:00+02:00', known }));
  const past = [
    entry('Soup', '2026-06-09T12:00'),
    entry('Bun', '2026-06-09T09:00'),
    ...meal('2026-06-09'),
    ...meal('2026-06-08'),
  ];

  test("gives the meal's usual foods in their order, then the others", () => {
    expect(morning(past)).toEqual(['Oats', 'Milk', 'Banana', 'Coffee', 'Bun', 'Soup']);
  });

  test('puts what the meal holds already last', () => {
    expect(morning([entry('Oats', '2026-06-10T07:55'), ...past])).toEqual([
      'Milk',
      'Banana',
      'Coffee',
      'Bun',
      'Soup',
      'Oats',
    ]);
  });
});

describe('the next day', () => {
  test("a food is the user's own, with their piece and their correction", () => {
    const form = type('2 small eggs').calories('120').nextDay();
    expect(form.name('3 eggs').saved()).toBe('Egg, 3 small, 114 g, 180');
    expect(
      form
        .view()
        .rows.slice(0, 2)
        .map(({ isTypical }) => isTypical),
    ).toEqual([false, true]);
  });

  test.each([
    '2 eggs, toast and coffee with milk',
    '2 oats',
    'half a soup',
    '2 hummus',
    '1 cup rice',
    '3 grapes',
    '15 ml olive oil',
    'half a pizza',
    '2 pizza',
    'large bowl of penne',
  ])('"%s" gives what it gave', (line) => {
    const again = type(line).nextDay().name(line);
    expect([again.saved(), again.nextDay().name(line).saved()]).toEqual(
      Array(2).fill(type(line).saved()),
    );
  });

  test('a measure has the size that it was last logged with', () => {
    const slice = (size) =>
      logged('Toast', size, 3 * size, { measure: { count: 1, name: 'slice' } });
    const known = [slice(45), slice(20)];
    expect(type('2 toast', { known }).saved()).toBe('Toast, 2 slices, 90 g, 270');
  });

  test('a correction holds for the words that led to the food', () => {
    expect(type('2 fried eggs').calories('250').nextDay().name('2 fried eggs').saved()).toBe(
      'Egg, fried, 2 large, 92 g, 250',
    );
  });

  test("a bar that was weighed is the user's bar, and rice that was weighed dry gets no cooked bowl", () => {
    expect(type('protein bar 35 g 140').nextDay().name('a protein bar').draft().food.calories).toBe(
      140,
    );
    expect(type('rice 75 g 350/100g').nextDay().name('a bowl of rice').draft().food.calories).toBe(
      263,
    );
  });

  test('a food that was logged from the table has one row', () => {
    expect(
      names(type('3 eggs').nextDay().name('egg')).filter((name) => name === 'Egg'),
    ).toHaveLength(1);
  });

  test("a likeness, or an own food with no calories, doesn't stand in for the table's", () => {
    const known = [logged('Egg sandwich', 200, 450), logged('Egg', 60, null)];
    expect(type('2 eggs', { known }).saved()).toBe('Egg, 2 large, 100 g, 143');
    expect(type('egg', { known }).rows()[0]).toBe('Egg, 1 large, 50 g, 72');
  });

  test('a food that was saved as "2 eggs" is had once', () => {
    const known = [logged('2 eggs', 120, 170)];
    expect(type('2 eggs', { known }).saved()).toBe('2 eggs, 120 g, 170');
    expect(type('2 egg whites', { known }).saved()).toBe('Egg white, 2 large, 66 g, 34');
  });

  test('a count is of pieces, never of the cups or slices that were last logged', () => {
    expectAbout(type('half a cup of grapes').nextDay().name('10 grapes').draft().food.calories, 34);
    expect(type('3 slices apple').pick('Apple').nextDay().name('2 apples').saved()).toBe(
      type('2 apples').saved(),
    );
  });

  test('milk is a splash in a hot drink and a glass elsewhere, whichever came last', () => {
    const milkIn = (form, line) => form.name(line).view().foods[1].portionAmount;
    const afterCoffee = type('coffee with milk').nextDay();
    const afterBoth = afterCoffee.name('200 ml milk').nextDay();
    expect([milkIn(afterCoffee, 'cereal with milk'), milkIn(afterBoth, 'tea with milk')]).toEqual([
      240, 30,
    ]);
    const { foods } = type('coffee with sugar and milk').view();
    expect(foods.reduce((sum, { calories }) => sum + calories, 0)).toBeLessThan(50);
  });
});

describe('measures', () => {
  test('scale the total, even one that was typed', () => {
    const form = openWith().find('Egg').calories('60').more();
    expect([form.saved(), form.measure('small').saved()]).toEqual([
      'Egg, 2 large, 100 g, 120',
      'Egg, 2 small, 76 g, 91',
    ]);
  });

  test.each([
    [51, 100],
    [52, 104],
    [49, 100],
    [48, 96],
  ])(
    "one more egg of %d g makes %d g: only a rounded size gives way to the table's",
    (one, two) => {
      const edited = logged('Egg', one, 70, { measure: { count: 1, name: 'large' } });
      expect(openWith({ edited }).more().draft().food.portionAmount).toBe(two);
    },
  );

  test('count down to a half, and back', () => {
    const form = openWith().find('Banana').less().less();
    expect([form.saved(), form.more().saved()]).toEqual([
      'Banana, ½ medium, 59 g, 53',
      'Banana, 1 medium, 118 g, 105',
    ]);
  });

  test('of another kind start again at one', () => {
    expect(type('10 grapes').pick('Grapes').measure('cup').draft().food.measure).toEqual({
      count: 1,
      name: 'cup',
    });
  });

  test('go when a portion is typed', () => {
    expect(type('2 eggs').portion('150').saved()).toBe('Egg, 150 g, 215');
  });

  test('go when the unit changes, since the same digits are then another amount', () => {
    const { food } = type('1 tbsp olive oil').unit('ml').draft();
    expect(food).toMatchObject({ unit: 'ml', measure: null });
  });

  test('are put in a unit that was chosen first, through the density', () => {
    const picked = (unit, name) => openWith().unit(unit).find(name).saved();
    expect([picked('ml', 'Olive oil'), picked('g', 'Milk')]).toEqual([
      'Olive oil, 1 tbsp, 15.1 ml, 121',
      'Milk, 1 glass, 247 g, 124',
    ]);
  });

  test("a volume of the table's food goes through its density", () => {
    expectAbout(openWith().find('Olive oil').unit('ml').portion('100').draft().food.calories, 810);
    expect(openWith().find('Oats').unit('ml').portion('250').draft().food.calories).toBeLessThan(
      350,
    );
  });

  test('are rough for a food that nothing knows, and a total typed before is for the first', () => {
    const form = type('xyzzy 450 kcal');
    expect(form.view().measures.map(({ name }) => name)).toEqual([
      'handful',
      'bowl',
      'plate',
      'glass',
      'mug',
    ]);
    expect([form.measure('bowl').saved(), form.measure('plate').saved()]).toEqual([
      'xyzzy, 1 bowl, 300 g, 450',
      'xyzzy, 1 plate, 400 g, 600',
    ]);
  });

  test('are rough for a dish that was given its calories, whatever it resembles', () => {
    expect(type('chicken with rice 650 kcal').measure('plate').saved()).toBe(
      'chicken with rice, 1 plate, 400 g, 650',
    );
  });

  test('of a new name shape the rows of a stored food', () => {
    const edited = logged('', 1, 1, type('2 eggs').draft().food);
    expect(openWith({ edited }).name('3 eggs').pick('Egg').saved()).toBe(
      'Egg, 3 large, 150 g, 215',
    );
  });

  test('stay through an edit that leaves the portion alone', () => {
    const edited = logged('', 1, 1, type('2 eggs').draft().food);
    expect(openWith({ edited }).name('Duck egg').calories('180').saved()).toBe(
      'Duck egg, 2 large, 100 g, 180',
    );
    expect(openWith({ edited }).more().saved()).toBe('Egg, 3 large, 150 g, 215');
  });
});
