// Random sequences of what a person can do in the form, judged without the app's own arithmetic.
import fc from 'fast-check';

import { entry, favorite } from '@test/support/journal';
import { clockAt, instantIn, plusDays, SEED, wallIn } from '@test/support/time';

import { habitsOf, indexSuggestions } from '../suggestions';
import { chooseMeal, chooseMinutesAgo } from '../time/choice';
import { draftOf, mealOf, openForm, reduceForm } from './form';
import { readFood } from './reading';

const MINUTE = 60_000;
const ZONES = ['Europe/Berlin', 'Europe/London', 'America/New_York', 'Pacific/Auckland'];
const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'];
const SIZES = { g: 1n, ml: 1n, kg: 1000n, l: 1000n };
const isWeight = (unit) => unit.endsWith('g');

const logged = (name, portionAmount, unit, calories, basis = null) =>
  entry(name, '2026-03-27T08:00', calories, { portionAmount, unit, basis });
const ENTRIES = [
  logged('Rice', 100, 'g', 130),
  logged('Stew', 3, 'kg', 1000),
  logged('Juice', 0.33, 'l', 139),
  logged('Water', 500, 'ml', null),
  logged('Cola 330 ml', 660, 'ml', 277),
  logged('Cucumber', 10, 'g', 2, { calories: 45, amount: 300, unit: 'g', isLabel: false }),
  logged('Apple', 0.2, 'kg', 105, { calories: 52.5, amount: 100, unit: 'g', isLabel: true }),
];
const INDEX = indexSuggestions(
  [favorite('Oatmeal', 120, 450, { mealType: 'breakfast' })],
  habitsOf(ENTRIES),
);
const SUGGESTIONS = [...INDEX.favorites, ...INDEX.habits].map(({ food }) => food);

const numberIn = (text) => Number(text.replace(',', '.'));
const hundredths = (number) => BigInt(number.toFixed(2).replace('.', ''));

/** In whole numbers, with a half rounded up. */
function scaled(calories, [from, fromUnit], [to, toUnit]) {
  const top = hundredths(calories) * hundredths(to) * SIZES[toUnit];
  const bottom = 100n * hundredths(from) * SIZES[fromUnit];
  return Number((2n * top + bottom) / (2n * bottom));
}

const oneOf = fc.constantFrom;
const act = (type, fields = {}) => fc.record({ type: fc.constant(type), ...fields });
const typing = (field, ...texts) =>
  act('typed', { field: fc.constant(field), text: oneOf(...texts) });
const foodStep = fc.oneof(
  typing('name', '', 'Steak', 'rice', 'Oatmeal', 'rice 60 g', 'juice 0,5 l', 'oats 45 g 372'),
  typing('portion', '', '', '1', '0,25', '7.5', '60', '450', 'x'),
  typing('calories', '', '0', '52,5', '90', '372'),
  act('pickedUnit', { unit: oneOf(...Object.keys(SIZES)) }),
  act('pickedSuggestion', { suggestion: oneOf(...SUGGESTIONS) }),
  act('flippedPer100'),
);
const otherStep = fc.oneof(
  act('keptCalories', { calories: fc.constant(130) }),
  act('pickedMeal', { mealType: oneOf(...MEALS) }),
  act('pickedTime', { time: oneOf('00:01', '01:30', '02:30', '10:30', '19:30') }),
  act('pickedDay', { daysBack: fc.nat(3) }),
  act('tappedChip', { minutes: oneOf(30, 60) }),
  act('tappedChip', { reminder: fc.constant({ mealType: 'lunch', time: '16:00' }) }),
  act('tappedNow'),
  act('savedAndStayed'),
  act('clockTicked', { minutes: oneOf(1, 45, 600) }),
  act('clockTicked', { zone: oneOf(...ZONES) }),
);
const sequences = fc.record({
  edited: fc.option(oneOf(...ENTRIES), { nil: undefined, freq: 2 }),
  now: oneOf('2026-03-28T22:58Z', '2026-06-10T10:11Z', '2026-10-25T00:20Z'),
  steps: fc.array(
    fc.oneof({ arbitrary: foodStep, weight: 2 }, { arbitrary: otherStep, weight: 1 }),
    { minLength: 4, maxLength: 25, size: 'max' },
  ),
});

function actionOf(step, state, clock) {
  if (step.type === 'pickedDay') return { ...step, day: plusDays(clock.today, -step.daysBack) };
  if (step.type === 'tappedChip') {
    const choice = step.reminder
      ? chooseMeal(step.reminder, state.when.instant, clock)
      : chooseMinutesAgo(step.minutes, clock);
    return { ...step, choice };
  }
  if (step.type !== 'savedAndStayed') return step;
  const { food } = readFood(state.food, INDEX);
  return food && !state.edited
    ? { ...step, draft: draftOf(state, food, clock.zone) }
    : { type: 'clockTicked' };
}

/** `watch` makes a check for one form, which is called after each of its actions. */
function inEverySequence(watch) {
  const property = fc.property(sequences, ({ edited, now, steps }) => {
    let clock = clockAt(now);
    let state = openForm({ edited }, clock);
    const check = watch(state);
    for (const step of steps) {
      if (step.type === 'clockTicked') {
        clock = clockAt(clock.now + (step.minutes ?? 0) * MINUTE, step.zone ?? clock.zone);
      }
      const [before, action] = [state, actionOf(step, state, clock)];
      state = reduceForm(before, action, clock);
      check({ before, action, state, clock, ...readFood(state.food, INDEX) });
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 400 });
}

test('the food that is saved is the one that is shown', () => {
  const seen = new Set();
  inEverySequence(() => ({ state, food, line, unit, total }) => {
    if (!food) return;
    const { text, isPer100, basis } = state.food;
    const { name, portion } = line ?? text;
    expect(food).toMatchObject({ name, portionAmount: numberIn(portion), unit, calories: total });
    const eaten = [food.portionAmount, unit];
    const shown = numberIn(text.calories);

    if (line?.calories) {
      seen.add('in the line');
      expect([text.calories, total]).toEqual(['', Number(line.calories)]);
    } else if (text.calories === '') {
      const known =
        line && SUGGESTIONS.find((other) => other.name.toLowerCase() === name.toLowerCase());
      const fits = known?.calories && isWeight(known.unit) === isWeight(unit);
      seen.add(fits ? 'known' : 'none');
      expect(total).toBe(
        fits ? scaled(known.calories, [known.portionAmount, known.unit], eaten) : null,
      );
    } else if (!isPer100) {
      seen.add('total');
      expect(total).toBe(shown);
    } else {
      seen.add(basis ? 'followed per 100' : 'typed per 100');
      // A figure that the form worked out is shown to a tenth.
      const slack = basis && !basis.isLabel ? 0.05 : 0;
      expect(total).toBeGreaterThanOrEqual(scaled(Math.max(0, shown - slack), [100, 'g'], eaten));
      expect(total).toBeLessThanOrEqual(scaled(shown + slack, [100, 'g'], eaten));
    }
  });
  expect(seen.size).toBe(6);
});

test('saved calories are their basis scaled to the portion, and the same when reopened', () => {
  inEverySequence(() => ({ food, clock }) => {
    if (!food) return;
    const { basis, calories, portionAmount, unit } = food;
    expect(readFood(openForm({ food }, clock).food).food).toEqual(food);
    if (!basis) return expect(String(calories)).toMatch(/^(null|\d{1,4}|10000)$/);
    expect(calories).toBe(
      scaled(basis.calories, [basis.amount, basis.unit], [portionAmount, unit]),
    );
    expect(isWeight(basis.unit)).toBe(isWeight(unit));
    const figures = `${basis.calories} in ${basis.amount} ${basis.unit}`;
    expect(figures).toMatch(basis.isLabel ? /^\d+(\.\d)? in 100 (g|ml)$/ : /^\d+ in /);
  });
});

test('a typed value is never overwritten', () => {
  inEverySequence(() => {
    let own = {};
    return ({ before, action, state }) => {
      const { text, unit } = state.food;
      if (action.type === 'savedAndStayed') own = {};
      // A line's unit was typed too, and takes over when the line moves into the fields.
      if (readFood(before.food).line) own.unit = undefined;
      if (action.type === 'typed') own[action.field] = action.text || undefined;
      if (action.type === 'keptCalories') own.calories = String(action.calories);
      if (action.type === 'pickedUnit') own.unit = action.unit;
      // A suggestion's portion comes with its unit.
      const mayFill = action.type === 'pickedSuggestion' || action.field === 'name';
      if (mayFill && !own.portion) own.unit = undefined;
      const unfolds =
        readFood(before.food).line && ['pickedUnit', 'flippedPer100'].includes(action.type);
      if (unfolds || action.type === 'pickedSuggestion') own.name = undefined;
      for (const [field, value] of Object.entries(own)) {
        if (value) expect([field, { ...text, unit }[field]]).toEqual([field, value]);
      }
    };
  });
});

test('scaling away and back restores the figure', () => {
  inEverySequence(() => ({ state, food, line, clock }) => {
    if (!food || line) return;
    const trip = [
      { type: 'typed', field: 'portion', text: '0.01' },
      { type: 'pickedUnit', unit: isWeight(food.unit) ? 'l' : 'g' },
      { type: 'flippedPer100' },
      { type: 'typed', field: 'portion', text: state.food.text.portion },
      { type: 'pickedUnit', unit: food.unit },
      { type: 'flippedPer100' },
    ];
    const back = trip.reduce((so, action) => reduceForm(so, action, clock), state);
    if (food.calories !== null)
      expect([back.food.text, readFood(back.food).food]).toEqual([state.food.text, food]);
  });
});

test('the time and meal that are saved are those that the user set, or else those of the clock', () => {
  inEverySequence(({ edited }) => {
    let [isChosen, ownMeal] = [Boolean(edited), null];
    return ({ before, action, state, clock, food }) => {
      const { zone, now } = clock;
      const isEmpty = (form) => Object.values(form.food.text).join('') === '';
      const follows = (form) => !isChosen && !edited && isEmpty(form);
      const earlier = follows(before) ? now : before.when.instant;
      const { instant, mealType } = draftOf(state, food, zone);
      const [was, wall] = [wallIn(earlier, zone), wallIn(instant, zone)];
      const existing = (asked) => wallIn(instantIn(asked, zone), zone);

      if (['pickedDay', 'pickedTime', 'tappedChip', 'savedAndStayed'].includes(action.type))
        isChosen = true;
      if (action.type === 'tappedNow') isChosen = false;
      if (action.type === 'pickedMeal') ownMeal = action.mealType;

      if (action.type === 'pickedTime')
        expect(wall).toEqual(existing({ ...was, time: action.time }));
      else if (action.type === 'pickedDay')
        expect(wall).toEqual(existing({ day: action.day, time: before.when.skipped ?? was.time }));
      else if (action.type === 'tappedChip') expect(instant).toBe(action.choice.instant);
      else expect(instant).toBe(action.type === 'tappedNow' || follows(state) ? now : earlier);

      expect(mealType).toBe(ownMeal ?? mealOf(state, zone));
      const isNewTime = ['pickedTime', 'tappedNow'].includes(action.type) && wall.time !== was.time;
      if (isNewTime && !ownMeal && !edited) {
        const passed = ['10:30', '15:00', '21:00'].filter((start) => wall.time >= start);
        expect(mealType).toBe(MEALS[passed.length]);
      }
    };
  });
});
