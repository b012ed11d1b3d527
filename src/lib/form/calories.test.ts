import { label, logged, openWith } from '@test/support/form';
import { favorite } from '@test/support/journal';

const RICE = logged('Rice', 100, 130);
const KNOWN = [
  RICE,
  logged('Apple', 150, 80),
  logged('Cucumber', 300, 45),
  logged('Kefir', 150, 90),
  logged('Pizza', 400, 1000),
  logged('Stew', 3000, 1000),
  logged('Milk', 200, 120, { unit: 'ml' }),
  logged('Smoothie', 300, 180, { unit: 'ml' }),
  logged('Juice', 0.5, 220, { unit: 'l' }),
  logged('Pesto', 30, 135, label(450)),
  logged('Salad', 80, null),
];
const open = (start = {}) => openWith({ known: KNOWN, ...start });
const edit = (...food) => open({ edited: logged(...food) });

describe('Calories and Per 100', () => {
  test("a label's figure typed again for a known food stays a label's figure", () => {
    const form = open().name('Pesto 20 g').per100('450');
    expect([form.saved(), form.nextDay().name('Pesto 30 g').per100('450').saved()]).toEqual([
      'Pesto, 20 g, 90',
      'Pesto, 30 g, 135',
    ]);
  });

  test('the same place means the same for the next food', () => {
    const form = open().name('Bread').portion('80').per100('250').saveAndStay();
    expect(form.name('Butter').portion('10').per100('740').saved()).toBe('Butter, 10 g, 74');
  });

  test('a figure typed before the line serves the line', () => {
    expect(open().per100('450').name('Granola 60 g').saved()).toBe('Granola, 60 g, 270');
    expect(open().calories('200').name('Granola 60 g').saved()).toBe('Granola, 60 g, 200');
  });

  test('the one last typed is the basis, and the other shows its result', () => {
    const form = open().name('Oats').portion('40').calories('150');
    expect(form.text()).toMatchObject({ calories: '150', per100: '375' });
    expect(form.per100('52,5').text()).toMatchObject({ calories: '21', per100: '52,5' });
    expect(form.portion('0.2').unit('kg').saved()).toBe('Oats, 0.2 kg, 105');
  });

  test.each(['calories', 'per100'])('emptying %s empties both, and they stay empty', (field) => {
    for (const form of [
      open({ edited: RICE }),
      open().find('Rice'),
      open().name('Rice').portion('5'),
    ]) {
      expect(form[field]('').portion('200').text()).toMatchObject({ calories: '', per100: '' });
      expect(form.saved()).toBe('Rice, 200 g, null');
    }
  });

  test('an emptied field does not hold back the next pick or line', () => {
    const emptied = () => open().calories('5').calories('');
    expect([emptied().find('Rice').saved(), emptied().name('rice 50 g').saved()]).toEqual([
      'Rice, 100 g, 130',
      'Rice, 50 g, 65',
    ]);
  });

  test('each has its own limits', () => {
    const oats = () => open().name('Oats').portion('2').unit('kg');
    expect([
      oats().per100('1500').saved(),
      oats().per100('900').saved(),
      oats().calories('52,5').saved(),
    ]).toEqual([
      { per100: 'Calories per 100 can be at most 1000. Is the figure in kJ?' },
      { calories: 'That makes 18000 kcal, and an entry can be at most 10000' },
      { calories: 'Calories must be a whole number' },
    ]);
  });

  test('a rounded Per 100 on show changes no total', () => {
    const form = open().find('Stew');
    expect([form.text().per100, form.saved()]).toEqual(['33.3', 'Stew, 3000 g, 1000']);
  });
});

describe('a new portion', () => {
  test('keeps a total that was typed, in a field or in the line', () => {
    expect(open().name('Rice 60 g 230').portion('70').saved()).toBe('Rice, 70 g, 230');
    expect(open().find('Rice').calories('99').portion('0.5').unit('kg').saved()).toBe(
      'Rice, 0.5 kg, 99',
    );
    expect(open().name('Banana 105 calories').portion('120').saved()).toBe('Banana, 120 g, 105');
  });

  test('scales any other total', () => {
    const starts = [
      open({ edited: RICE }),
      open({ food: favorite('Rice', 100, 130) }),
      open().name('rice 50 g'),
    ];
    expect(starts.map((form) => form.portion('200').saved())).toEqual(
      Array(3).fill('Rice, 200 g, 260'),
    );
  });

  test('scales from the figures as typed, never from a rounded result', () => {
    const next = open().find('Cucumber').portion('10').nextDay().find('Cucumber');
    expect([next.saved(), next.portion('300').saved()]).toEqual([
      'Cucumber, 10 g, 2',
      'Cucumber, 300 g, 45',
    ]);
  });

  test('keeps the calories through a switch between weight and volume', () => {
    expect(open().find('Kefir').portion('450').unit('ml').saved()).toBe('Kefir, 450 ml, 270');
    expect(open().find('Kefir').portion('0.45').unit('l').saved()).toBe('Kefir, 0.45 L, 270');
  });

  test('that looks like a count is asked about, and its row counts it', () => {
    const form = () => open().name('apple').portion('2');
    const question = { portion: 'Only 2 g? Tap g if so' };
    expect([form().saved(), open().find('Egg').portion('2').saved()]).toEqual([question, question]);
    expect([form().unit('g').saved(), form().pick('Apple').saved()]).toEqual([
      'apple, 2 g, 1',
      'Apple, 2 medium, 364 g, 194',
    ]);
    expect(open().name('pesto').portion('8').saved()).toBe('pesto, 8 g, 36');
  });

  test('that nobody typed keeps its size in a larger unit', () => {
    expect(open().find('Milk').unit('l').saved()).toBe('Milk, 0.2 L, 120');
  });

  test('typed over an emptied one leaves a name with figures in it whole', () => {
    const form = edit('Cola 330 ml', 660, 280).do({ type: 'typed', field: 'portion', text: '' });
    expect(form.portion('330').saved()).toBe('Cola 330 ml, 330 g, 140');
  });
});

describe('in Edit', () => {
  test("a pick brings its food's calories for the entry's portion", () => {
    const form = edit('Banana', 120, 105).find('Apple');
    expect([form.saved(), form.portion('150').saved()]).toEqual([
      'Apple, 120 g, 64',
      'Apple, 150 g, 80',
    ]);
    expect(edit('Ric', 250, 330).find('Rice').saved()).toBe('Rice, 250 g, 325');
  });

  test("a pick brings its own portion if the entry's unit doesn't suit it", () => {
    expect(edit('Oats', 60, 230).find('Milk').saved()).toBe('Milk, 200 ml, 120');
    expect(edit('Oats', 60, 230).portion('100').find('Milk').saved()).toBe('Milk, 100 ml, 60');
  });

  test('a new spelling keeps the figures, after a pick too', () => {
    expect(edit('Ric', 250, 330).name('Rice').saved()).toBe('Rice, 250 g, 330');
    expect(edit('Banana', 120, 105).find('Apple').name('Apple, red').saved()).toBe(
      'Apple, red, 120 g, 64',
    );
  });

  test('a new unit mends a slip, and a new amount scales from the nearer portion', () => {
    const slip = edit('Rice', 200, 260, { unit: 'kg' }).unit('g');
    expect([slip.saved(), slip.portion('150').saved()]).toEqual([
      'Rice, 200 g, 260',
      'Rice, 150 g, 195',
    ]);
    expect(slip.nextDay().name('rice 100 g').saved()).toBe('Rice, 100 g, 130');
    expect(edit('Rice', 150, 195).unit('kg').portion('0.2').saved()).toBe('Rice, 0.2 kg, 260');
  });

  test("a new unit works a label's total out again", () => {
    expect(edit('Pesto', 0.2, 1, label(450)).unit('kg').saved()).toBe('Pesto, 0.2 kg, 900');
  });

  test('an entry without calories gets them only from a row, and opens with its rows', () => {
    const form = edit('Rice', 50, null).time('07:00');
    expect([form.saved(), form.rows()[0]]).toEqual(['Rice, 50 g, null', 'Rice, 50 g, 65']);
    expect(form.pick('Rice').saved()).toBe('Rice, 50 g, 65');
    expect(edit('Banana', 120, null).rows()[0]).toBe('Banana, 120 g, 107');
    expect(edit('Latte', 200, null).rows()[0]).toMatch(/^Latte, 200 g, \d+$/);
    expect(edit('Banana', 120, 105).rows()).toEqual([]);
  });

  test("a favorite's row is no use of that favorite", () => {
    const favorites = [favorite('Oatmeal', 120, 450)];
    expect(open({ favorites }).find('Oatmeal').draft().favoriteId).toBe(favorites[0].id);
    expect(open({ favorites, edited: RICE }).find('Oatmeal').draft().favoriteId).toBeUndefined();
  });
});

describe('a row', () => {
  test.each([
    ['1', 'Pizza, 400 g, 1000'],
    ['2', 'Pesto, 2 × 30 g, 60 g, 270'],
    ['250', 'Smoothie, 250 ml, 150'],
    ['10', 'Rice, 10 g, 13'],
    ['200', 'Juice, 200 ml, 88'],
  ])('after the portion %s shows and gives %s', (portion, shown) => {
    const form = open().portion(portion);
    expect(form.rows()).toContain(shown);
    expect(form.pick(shown.split(',')[0]).saved()).toBe(shown);
  });

  test('keeps a unit that was chosen', () => {
    expect(open().portion('1').unit('kg').find('Pizza').saved()).toBe('Pizza, 1 kg, 2500');
    expect(open().portion('100').unit('ml').find('Pizza').saved()).toBe('Pizza, 100 ml, null');
    expect(open().unit('l').find('Milk').saved()).toBe('Milk, 0.2 L, 120');
  });

  test('keeps typed calories', () => {
    expect(open().calories('400').find('Pizza').saved()).toBe('Pizza, 400 g, 400');
  });

  test('takes all that it brought away with it when the name becomes another', () => {
    expect(open().find('Juice').name('Steak').portion('300').saved()).toBe('Steak, 300 g, null');
    expect(open().find('Pesto').find('Milk').saved()).toBe('Milk, 200 ml, 120');
    expect(open().find('Rice').name('rice ').saved()).toBe('rice, 100 g, 130');
    expect(open().find('Juice').portion('0.3').name('Shake').saved()).toBe('Shake, 0.3 L, null');
  });
});

describe("the user's own food", () => {
  test('lends to its exact name once there is a portion, on show', () => {
    expect(open().name('pizza').text().calories).toBe('');
    expect(open().name('pizza').portion('200').text().calories).toBe('500');
    expect(open().name('milk').portion('100').saved()).toBe('milk, 100 ml, 60');
    expect(open().name('pizz').portion('200').saved()).toBe('pizz, 200 g, null');
  });

  test('has its newest figures first, and a favorite that differs second', () => {
    const starredOn = (updatedAt) => [favorite('Skyr', 150, 130, { updatedAt })];
    const rows = (favorites) =>
      open({ known: [logged('Skyr', 200, 124, label(62))], favorites })
        .name('Skyr 300 g')
        .rows();
    expect(rows(starredOn('2026-06-01T08:00:00.000Z')).slice(0, 2)).toEqual([
      'Skyr, 300 g, 186',
      'Skyr, 300 g, 260',
    ]);
    expect(rows(starredOn('2026-06-10T08:00:00.000Z'))[0]).toBe('Skyr, 300 g, 260');
  });

  test('that counts pieces as grams lends only to small amounts', () => {
    const form = () => open({ known: [logged('Banana', 1, 105)] });
    expect(
      ['banana 2 g', 'banana 12 g', 'banana 90 g'].map((line) => form().name(line).saved()),
    ).toEqual(['Banana, 2 g, 210', 'Banana, 12 g, 1260', 'Banana, 90 g, 80']);
    expect(form().name('2 bananas').draft().food.calories).toBe(210);
    expect(form().pick('Banana').portion('90').saved()).toBe('Banana, 90 g, null');
  });

  test('last logged without calories takes them from before', () => {
    const milk = (amount, calories, unit = 'ml') => logged('Moo', amount, calories, { unit });
    const first = (...known) => open({ known }).name('moo').rows()[0];
    expect(first(milk(200, null), milk(250, 150), milk(250, 999))).toBe('Moo, 200 ml, 120');
    expect(first(milk(200, null, 'g'), milk(250, 150))).toBe('Moo, 250 ml, 150');
  });

  test('is told from another by its accents', () => {
    const form = open({ known: [logged('Pâte', 100, 280), logged('Pâté', 100, 320)] });
    const found = ['pâté', 'PÂTE', 'pate', 'pât'].map(
      (name) => form.name(`${name} 100 g`).draft().food.calories,
    );
    expect(found).toEqual([320, 280, 280, null]);
  });
});
