import { entry, favorite } from '@test/support/journal';
import { clockAt } from '@test/support/time';

import { completeReminders } from '../meals';
import { habitsOf, indexSuggestions, suggest } from '../suggestions';
import { chooseMeal, chooseMinutesAgo, chooseYesterday } from '../time/choice';
import { toEatenAt } from '../time/zone';
import { draftOf, isDirty, isStarOn, mealOf, openForm, reduceForm } from './form';
import { readFood } from './reading';
import { timeRefusal } from './when';

const NOON = '2026-06-10T12:11+02:00';
const logged = (name, portionAmount, calories, more = {}) =>
  entry(name, '2026-06-09T08:00', calories, { portionAmount, ...more });
const label = (calories) => ({ calories, amount: 100, unit: 'g', isLabel: true });

const OATMEAL = favorite('Oatmeal', 120, 450, { mealType: 'breakfast' });
const RICE = logged('Rice', 100, 130);
const KNOWN = [
  RICE,
  logged('Cucumber', 300, 45),
  logged('Kefir', 150, 90),
  logged('Soup', 400, 200),
  logged('Stew', 3000, 1000),
  logged('Milk', 250, 150, { unit: 'ml' }),
  logged('Juice', 0.5, 220, { unit: 'l' }),
  logged('Muesli', 45, 167, { basis: label(372) }),
  logged('Salad', 80, null),
];

/** A form in a person's hands. */
function open(start = {}, { now = NOON, zone = 'Europe/Berlin', known = KNOWN } = {}) {
  const index = indexSuggestions([OATMEAL], habitsOf(known));
  const opened = openForm(start, clockAt(now, zone));
  const form = {
    clock: clockAt(now, zone),
    state: opened,
    do(action) {
      form.state = reduceForm(form.state, action, form.clock);
      return form;
    },
    at(later, laterZone = zone) {
      form.clock = clockAt(later, laterZone);
      return form;
    },
    tick: (...when) => form.at(...when).do({ type: 'clockTicked' }),
    name: (text) => form.do({ type: 'typed', field: 'name', text }),
    portion: (text) => form.do({ type: 'typed', field: 'portion', text }),
    calories: (text) => form.do({ type: 'typed', field: 'calories', text }),
    unit: (unit) => form.do({ type: 'pickedUnit', unit }),
    flip: () => form.do({ type: 'flippedPer100' }),
    pick: (name) =>
      form.do({ type: 'pickedSuggestion', suggestion: suggest(index, name, 'lunch')[0] }),
    day: (day) => form.do({ type: 'pickedDay', day }),
    time: (time) => form.do({ type: 'pickedTime', time }),
    chip: (choice) => form.do({ type: 'tappedChip', choice }),
    now: () => form.do({ type: 'tappedNow' }),
    meal: (mealType) => form.do({ type: 'pickedMeal', mealType }),
    star: (match?) => form.do({ type: 'tappedStar', favorite: match }),
    saveAndStay: () => form.do({ type: 'savedAndStayed', draft: form.draft() }),
    text: () => form.state.food.text,
    reading: () => readFood(form.state.food, index),
    draft: (match?) => draftOf(form.state, form.reading().food, form.clock.zone, match),
    isDirty: () => isDirty(form.state, opened),
    refusal: () => timeRefusal(form.state.when, form.clock, form.state.edited),
    eatenAt: () => toEatenAt(form.state.when.instant, form.clock.zone),
    when: () =>
      `${form.eatenAt().slice(5, 16).replace('T', ' ')} ${mealOf(form.state, form.clock.zone)}`,
    saved() {
      const { food, errors } = form.reading();
      return food ? `${food.name}, ${food.portionAmount} ${food.unit}, ${food.calories}` : errors;
    },
  };
  return form;
}

describe('calories', () => {
  test.each([
    ['Edit', { edited: RICE }],
    ['a favorite', { food: favorite('Rice', 100, 130) }],
  ])('follow the portion in %s, and one tap keeps the old figure', (_, start) => {
    const form = open(start).portion('200');
    expect([form.text().calories, form.saved()]).toEqual(['260', 'Rice, 200 g, 260']);
    form.do({ type: 'keptCalories', calories: 130 });
    expect(form.reading().food).toMatchObject({ portionAmount: 200, calories: 130, basis: null });
  });

  test('are scaled from the basis, never from a rounded result that was logged', () => {
    const { food } = open().pick('Cucumber').portion('10').reading();
    expect(food.calories).toBe(2);
    const next = open({}, { known: [{ ...RICE, ...food }, ...KNOWN] }).pick('Cucumber');
    expect([next.saved(), next.portion('300').saved()]).toEqual([
      'Cucumber, 10 g, 2',
      'Cucumber, 300 g, 45',
    ]);
  });

  test('that were typed stay when the portion or unit changes', () => {
    expect(open().pick('Rice').calories('99').portion('0.5').unit('kg').saved()).toBe(
      'Rice, 0.5 kg, 99',
    );
  });

  test('that were deleted stay away', () => {
    expect(open({ edited: RICE }).calories('').portion('200').saved()).toBe('Rice, 200 g, null');
    expect(open().pick('Rice').calories('').portion('200').saved()).toBe('Rice, 200 g, null');
    expect(open().pick('Rice').calories('').unit('ml').unit('g').saved()).toBe('Rice, 100 g, null');
  });

  test('stay in a switch between weight and volume, and go on following', () => {
    const form = open().pick('Kefir').portion('450').unit('ml');
    expect([form.saved(), form.portion('150').saved()]).toEqual([
      'Kefir, 450 ml, 270',
      'Kefir, 150 ml, 90',
    ]);
  });

  test('are right when the amount is typed before its unit', () => {
    expect(open().pick('Kefir').portion('0.45').unit('l').saved()).toBe('Kefir, 0.45 l, 270');
  });

  test("go, with a favorite's meal, when the picked food is turned into another", () => {
    const form = open().pick('Oatmeal');
    expect(form.draft()).toMatchObject({ mealType: 'breakfast', favoriteId: OATMEAL.id });
    form.name('Steak').portion('300');
    expect(form.saved()).toBe('Steak, 300 g, null');
    expect(form.draft()).toMatchObject({ mealType: 'lunch', favoriteId: undefined });
  });

  test('stay when only the case of a picked name changes, or its spelling in Edit', () => {
    expect(open().pick('Rice').name('rice ').saved()).toBe('rice, 100 g, 130');
    expect(
      open({ edited: logged('Ric', 250, 330) })
        .name('Rice')
        .saved(),
    ).toBe('Rice, 250 g, 330');
  });

  test('come back when a slip in a picked name is deleted', () => {
    expect(open().pick('Rice').name('Ricex').name('Rice').saved()).toBe('Rice, 100 g, 130');
  });
});

describe('a suggestion', () => {
  test('leaves what was saved, and the meal', () => {
    const edited = logged('Ric', 250, 330, { mealType: 'dinner' });
    expect(open({ edited }).pick('Rice').saved()).toBe('Rice, 250 g, 330');
    expect(open({ edited }).pick('Oatmeal').draft().mealType).toBe('dinner');
  });

  test('leaves typed calories', () => {
    expect(open().calories('400').pick('Oatmeal').saved()).toBe('Oatmeal, 120 g, 400');
  });

  test.each([
    ['60', 'Oatmeal, 60 g, 225'],
    ['0.2', 'Oatmeal, 0.2 kg, 750'],
    ['10', 'Soup, 10 g, 5'],
    ['2', 'Rice, 2 g, 3'],
    ['100', 'Milk, 100 ml, 60'],
    ['20', 'Juice, 20 ml, 9'],
    ['1', 'Juice, 1 l, 440'],
  ])('picked after the portion %s gives %s', (portion, saved) => {
    expect(open().portion(portion).pick(saved.split(',')[0]).saved()).toBe(saved);
  });

  test('brings no calories to a portion of the other measure, until the unit is switched', () => {
    const form = open().portion('100').unit('g').pick('Milk');
    expect([form.saved(), form.unit('ml').saved()]).toEqual([
      'Milk, 100 g, null',
      'Milk, 100 ml, 60',
    ]);
  });

  test('replaces all that another brought', () => {
    expect(open().pick('Muesli').pick('Milk').saved()).toBe('Milk, 250 ml, 150');
    expect(open().pick('Milk').pick('Salad').saved()).toBe('Salad, 80 g, null');
  });

  test('takes its unit away with it', () => {
    expect(open().pick('Juice').name('Steak').portion('300').saved()).toBe('Steak, 300 g, null');
    expect(open().pick('Juice').portion('').name('Steak').portion('300').saved()).toBe(
      'Steak, 300 g, null',
    );
  });
});

describe('per 100', () => {
  test.each([
    ['372', '45', 'g', 'Oats, 45 g, 167'],
    ['52,5', '0.2', 'kg', 'Oats, 0.2 kg, 105'],
    ['42', '0.33', 'l', 'Oats, 0.33 l, 139'],
    ['900', '2', 'kg', { calories: 'That makes 18000 kcal, and an entry can be at most 10000' }],
  ])('%s with %s %s gives %j, flipped before or after typing', (figure, portion, unit, saved) => {
    const form = () => open().name('Oats').portion(portion).unit(unit);
    expect(form().flip().calories(figure).saved()).toEqual(saved);
    expect(form().calories(figure).flip().saved()).toEqual(saved);
  });

  test('a decimal left over from it is refused as a total', () => {
    expect(open().name('Oats').portion('45').flip().calories('52,5').flip().saved()).toEqual({
      calories: 'Calories must be a whole number',
    });
  });

  test('the food comes back in that mode', () => {
    const { food } = open().name('Muesli').portion('45').flip().calories('372').reading();
    for (const form of [open({ food }), open().pick('Muesli')]) {
      expect([form.state.food.isPer100, form.portion('90').text().calories, form.saved()]).toEqual([
        true,
        '372',
        'Muesli, 90 g, 335',
      ]);
      expect(form.flip().text().calories).toBe('335');
    }
  });

  test('a look at it changes no figure, though what it shows is rounded', () => {
    const form = open().pick('Stew').flip();
    expect([form.text().calories, form.saved()]).toEqual(['33.3', 'Stew, 3000 g, 1000']);
  });
});

describe('one line', () => {
  test.each([
    ['oats 60 g 230', 'oats, 60 g, 230'],
    ['oats 60g, 230 kcal', 'oats, 60 g, 230'],
    ['oats 60 grams 230 calories', 'oats, 60 g, 230'],
    [' Oats,  60 G - 230kcal. ', 'Oats, 60 g, 230'],
    ['Water 500 ml', 'Water, 500 ml, null'],
    ['7 Up 0,33 l 139', '7 Up, 0.33 l, 139'],
    ['Omega 3 100 g', 'Omega 3, 100 g, null'],
    ['Roast 1.5 kilos 2 400', 'Roast, 1.5 kg, 2400'],
    ['rice 50 g', 'rice, 50 g, 65'],
    ['milk 1 litre', 'milk, 1 l, 600'],
    ['milk 100 g', 'milk, 100 g, null'],
    ['rice 50 g 0', 'rice, 50 g, 0'],
    ['2 eggs', { portion: 'Portion required' }],
    ['oats 60 230', { portion: 'Portion required' }],
    ['milk 1/2 l', { portion: 'Portion required' }],
    ['oats 60 g 960 kJ', { portion: 'Portion required' }],
    ['rice 1,000 g', { portion: 'Portion takes at most 2 decimals and no thousands separator' }],
    ['rice -5 g', { portion: "Portion can't be negative" }],
    ['oats 60 g 12,5', { calories: 'Calories must be a whole number' }],
  ])('"%s" gives %j', (line, saved) => expect(open().name(line).saved()).toEqual(saved));

  test('a typed portion keeps the name whole, and the unit that was on show', () => {
    expect(open().name('Cola 330 ml').portion('660').saved()).toBe('Cola 330 ml, 660 ml, null');
    expect(open().portion('660').name('Cola 330 ml').saved()).toBe('Cola 330 ml, 660 g, null');
  });

  test('calories in both places are refused', () => {
    expect(open().name('oats 60 g').calories('200').saved()).toBe('oats, 60 g, 200');
    expect(open().name('oats 60 g 230').calories('200').saved()).toEqual({
      calories: expect.stringContaining('in the name too'),
    });
  });

  test('in Edit, the field shows no other calories than the line saves', () => {
    const form = open({ edited: RICE }).portion('').name('Rice 60 g 230');
    expect([form.text().calories, form.saved()]).toEqual(['', 'Rice, 60 g, 230']);
  });

  test('a unit, the switch or a suggestion moves it into the fields', () => {
    expect(open().name('milk 200 g 130').unit('ml').text()).toEqual({
      name: 'milk',
      portion: '200',
      calories: '130',
    });
    expect(open().name('oats 45 g 372').flip().saved()).toBe('oats, 45 g, 167');
    expect(open().name('oat 60 g').pick('Oatmeal').saved()).toBe('Oatmeal, 60 g, 225');
  });
});

describe('the time', () => {
  test('follows the clock until something is typed', () => {
    const form = open({}, { now: '2026-06-09T23:50+02:00' }).tick('2026-06-09T23:58:40+02:00');
    expect(form.name('Tea').tick('2026-06-10T00:02+02:00').when()).toBe('06-09 23:58 snack');
  });

  test('follows it again once the form is empty, unless it was chosen', () => {
    const form = () => open({}, { now: '2026-06-09T22:50+02:00' });
    const morning = '2026-06-10T08:00+02:00';
    expect(form().name('a').name('').tick(morning).when()).toBe('06-10 08:00 breakfast');
    expect(form().time('20:00').name('a').name('').tick(morning).when()).toBe('06-09 20:00 dinner');
    expect(form().time('20:00').now().tick(morning).when()).toBe('06-10 08:00 breakfast');
  });

  test('never follows it in Edit', () => {
    const form = open({ edited: RICE }).name('').portion('').calories('');
    expect(form.tick('2026-06-10T13:00+02:00').when()).toBe('06-09 08:00 breakfast');
  });

  test('picked just after midnight, in a dialog opened before it, is on the new day', () => {
    const form = open({}, { now: '2026-06-09T23:59+02:00' }).at('2026-06-10T00:01+02:00');
    expect(form.time('00:01').when()).toBe('06-10 00:01 breakfast');
  });

  test('stays on its side of a repeated hour, in another zone too', () => {
    const edited = entry('Tea', '2026-10-25T02:20+01:00');
    const form = open({ edited }, { now: '2026-10-25T12:00Z', zone: 'Europe/London' });
    expect(form.time('01:25').eatenAt()).toBe('2026-10-25T01:25:00+00:00');
  });

  test('that one day skips is back on another day', () => {
    const form = open().day('2026-03-29').time('02:30');
    expect([form.when(), form.day('2026-03-27').when()]).toEqual([
      '03-29 03:30 breakfast',
      '03-27 02:30 breakfast',
    ]);
  });

  test('that was skipped in one zone is forgotten in another', () => {
    const form = open().day('2026-03-29').time('02:30').tick(NOON, 'Asia/Tokyo');
    expect(form.state.when.skipped).toBeUndefined();
    expect(form.day('2026-03-27').when()).toBe('03-27 10:30 lunch');
  });

  test.each([
    ['1999-12-31', "The date can't be before 1 Jan 2000"],
    ['2099-01-01', "The date can't be after today"],
    ['12026-01-01', "The date can't be after today"],
  ])('on %s is refused until another day is picked', (day, message) => {
    const form = open().day(day).time('09:00');
    expect([form.refusal(), form.day('2026-06-01').refusal()]).toEqual([message, null]);
  });

  test('more than five minutes ahead is refused', () => {
    expect(['12:16', '12:17'].map((time) => open().time(time).refusal())).toEqual([
      null,
      'That time is in the future',
    ]);
  });
});

describe('the meal', () => {
  const sameAsLast = { instant: Date.parse('2026-06-04T08:00+02:00'), mealType: 'breakfast' };
  const lateLunch = chooseMeal(
    { mealType: 'lunch', time: '16:00' },
    Date.parse(NOON),
    clockAt(NOON),
  );

  test('of a chip goes when the time of day changes, and stays when only the day does', () => {
    expect(open().chip(sameAsLast).time('19:30').when()).toBe('06-04 19:30 dinner');
    expect(open().chip(lateLunch).day('2026-06-01').when()).toBe('06-01 16:00 lunch');
    expect(
      open()
        .chip(sameAsLast)
        .chip(chooseMinutesAgo(30, clockAt(NOON)))
        .when(),
    ).toBe('06-10 11:41 lunch');
    expect(open().chip(sameAsLast).now().when()).toBe('06-10 12:11 lunch');
  });

  test('and the time are the same after a double tap on a chip or on Now', () => {
    expect(open().chip(sameAsLast).chip(sameAsLast).when()).toBe('06-04 08:00 breakfast');
    expect(open().chip(sameAsLast).now().now().when()).toBe('06-10 12:11 lunch');
  });

  test('that the user picked stays', () => {
    const dinner = chooseMeal(completeReminders([]).dinner, Date.parse(NOON), clockAt(NOON));
    const form = open().meal('snack').pick('Oatmeal').time('07:00').chip(dinner);
    expect([form.when(), form.now().when()]).toEqual(['06-09 19:00 snack', '06-10 12:11 snack']);
  });

  test('of a favorite gives way to a time that the user set, before or after', () => {
    const evening = chooseYesterday('19:30', clockAt(NOON));
    expect(open().chip(evening).pick('Oatmeal').when()).toBe('06-09 19:30 dinner');
    expect(open().pick('Oatmeal').chip(evening).when()).toBe('06-09 19:30 dinner');
  });

  test.each(['lunch', 'dinner'])('control changes only the meal to %s', (meal) => {
    expect(open().meal(meal).when()).toBe(`06-10 12:11 ${meal}`);
    expect(open({ edited: RICE }).meal(meal).when()).toBe(`06-09 08:00 ${meal}`);
  });
});

test('"Save and add another" keeps the day, time and meal, and nothing of the food', () => {
  const form = open().pick('Oatmeal').flip().star().saveAndStay().tick('2026-06-10T15:30+02:00');
  expect([form.when(), form.isDirty()]).toEqual(['06-10 12:11 breakfast', false]);
  form.name('Tea').portion('200').calories('2');
  expect([form.saved(), form.draft().star, form.isDirty()]).toEqual([
    'Tea, 200 g, 2',
    undefined,
    true,
  ]);
  expect(form.saveAndStay().state.added.map(({ name }) => name)).toEqual(['Oatmeal', 'Tea']);
});

describe('the star', () => {
  test('keeps a new favorite, with a meal only if the user picked one', () => {
    expect(open().pick('Rice').star().draft().star).toEqual({ isOn: true, mealType: null });
    expect(open().pick('Rice').meal('dinner').star().draft().star).toEqual({
      isOn: true,
      mealType: 'dinner',
    });
    expect(open().pick('Rice').star().star().draft().star).toBeUndefined();
  });

  test('is on for a favorite, which goes only if it is turned off and is still the food', () => {
    const form = open().pick('Oatmeal');
    expect([isStarOn(form.state, OATMEAL), form.draft(OATMEAL).star]).toEqual([true, undefined]);
    expect(form.star(OATMEAL).draft(OATMEAL).star).toEqual({ isOn: false, favoriteId: OATMEAL.id });
    expect(form.portion('60').draft().star).toBeUndefined();
  });
});

describe('closing asks', () => {
  const changes = {
    name: (form) => form.name('Tea'),
    portion: (form) => form.portion('1'),
    calories: (form) => form.calories('1'),
    unit: (form) => form.unit('ml'),
    time: (form) => form.time('07:00'),
    day: (form) => form.day('2026-06-01'),
    meal: (form) => form.meal('snack'),
    star: (form) => form.star(),
  };

  test.each(Object.keys(changes))('after a change of the %s', (what) => {
    expect([open(), open({ edited: RICE })].map((form) => changes[what](form).isDirty())).toEqual([
      true,
      true,
    ]);
  });

  test("after Now in Edit, or a favorite's meal set to any", () => {
    expect(open({ edited: RICE }).now().isDirty()).toBe(true);
    expect(
      open({ food: OATMEAL, meal: { type: 'breakfast', isOwn: true } })
        .meal(null)
        .isDirty(),
    ).toBe(true);
  });

  test('nothing when only time has passed, or a change was taken back', () => {
    expect(open().name('a').name('').tick('2026-06-11T08:00Z').isDirty()).toBe(false);
    expect(
      open({ edited: RICE }).portion('7').portion('100').meal('snack').meal('breakfast').isDirty(),
    ).toBe(false);
  });
});
