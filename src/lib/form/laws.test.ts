// Random sequences of what a person can do in the form, judged without the app's own arithmetic.
import fc from 'fast-check';

import { label, logged, openWith } from '@test/support/form';
import { favorite } from '@test/support/journal';
import { instantIn, plusDays, SEED, wallIn } from '@test/support/time';

import { chooseMeal, chooseMinutesAgo } from '../time/choice';
import { canAdd, draftsOf } from './drafts';

const ZONES = ['Europe/Berlin', 'Europe/London', 'America/New_York', 'Pacific/Auckland'];
const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'];
const SIZES = { g: 1, ml: 1, kg: 1000, l: 1000 };
const isWeight = (unit) => unit.endsWith('g');
const numberIn = (text) => Number(text.replace(',', '.'));

const KNOWN = [
  logged('Rice', 100, 130),
  logged('Stew', 3, 1000, { unit: 'kg' }),
  logged('Juice', 0.33, 139, { unit: 'l' }),
  logged('Water', 500, null, { unit: 'ml' }),
  logged('Cola 330 ml', 660, 277, { unit: 'ml' }),
  logged('Banana', 1, 105),
  logged('Egg', 76, 120, { measure: { count: 2, name: 'small' } }),
  logged('Cucumber', 10, 2, { basis: { calories: 45, amount: 300, unit: 'g', isLabel: false } }),
  logged('Apple', 0.2, 105, { unit: 'kg', ...label(52.5) }),
];
const FAVORITES = [
  favorite('Oatmeal', 120, 450, { mealType: 'breakfast' }),
  favorite('Rice', 250, 400),
];

/** Lines, with the digits that each types. */
const LINES = {
  'rice 60 g': { unit: 'g' },
  'juice 0,5 l': { unit: 'l' },
  'oats 45 g 372': { unit: 'g', calories: '372' },
  'pesto 20 g 450/100g': { unit: 'g', per100: '450' },
  'apple 90 kcal': { calories: '90' },
};
const NAMES = [
  '',
  'Steak',
  'rice',
  'app',
  'Oatmeal',
  'milk',
  'olive oil',
  'xyzzy',
  '3 eggs',
  'egg 2',
  'banana 90',
  '1 cup milk',
  'toast, 2 eggs and xyzzy',
];

const oneOf = fc.constantFrom;
const step = (verb, value = fc.constant(undefined)) => fc.tuple(fc.constant(verb), value);
const foodStep = fc.oneof(
  step('name', oneOf(...NAMES)),
  step('name', oneOf(...Object.keys(LINES))),
  step('portion', oneOf('', '', '1', '0,25', '7.5', '60', '450', 'x')),
  step('calories', oneOf('', '', '0', '52,5', '90', '372')),
  step('per100', oneOf('', '', '52,5', '372')),
  step('unit', oneOf(...Object.keys(SIZES))),
  step('pickAt', fc.nat(3)),
  step('pickAt', fc.nat(11)),
  step('measureAt', fc.nat(4)),
  fc.oneof(step('more'), step('less'), step('stay')),
);
const timeStep = fc.oneof(
  step('meal', oneOf(...MEALS)),
  step('time', oneOf('00:01', '01:30', '02:30', '10:30', '19:30')),
  step('daysBack', fc.nat(3)),
  step('ago', oneOf(30, 60)),
  step('lunchChip'),
  step('now'),
  step('wait', oneOf(1, 45, 600)),
  step('fly', oneOf(...ZONES)),
);

/** Each returns false if there was nothing to tap. */
const VERBS = {
  pickAt(form, place) {
    const { rows } = form.view();
    const row = rows[place % rows.length];
    return Boolean(row) && form.do({ type: 'pickedRow', row }) && row;
  },
  measureAt(form, place) {
    const option = form.view().measures[place];
    return Boolean(option) && form.do({ type: 'pickedMeasure', option });
  },
  more: (form) => form.state.food.list === 'closed' && form.more(),
  less: (form) => form.state.food.list === 'closed' && form.less(),
  stay: (form) => !form.state.edited && form.view().foods.length > 0 && form.saveAndStay(),
  daysBack: (form, days) => form.day(plusDays(form.clock.today, -days)),
  ago: (form, minutes) => form.chip(chooseMinutesAgo(minutes, form.clock)),
  lunchChip: (form) =>
    form.chip(
      chooseMeal({ mealType: 'lunch', time: '16:00' }, form.state.when.instant, form.clock),
    ),
  wait: (form, minutes) => form.tick(form.clock.now + minutes * 60_000, form.clock.zone),
  fly: (form, zone) => form.tick(form.clock.now, zone),
};

/** `watch` makes a check for one form, which is called after each of its actions. */
function inEverySequence(watch, anyStep = fc.oneof(foodStep, foodStep, foodStep, timeStep)) {
  const property = fc.property(
    fc.option(oneOf(...KNOWN), { nil: undefined, freq: 2 }),
    oneOf('2026-03-28T22:58Z', '2026-06-10T10:11Z', '2026-10-25T00:20Z'),
    fc.array(anyStep, { minLength: 4, maxLength: 16, size: 'max' }),
    (edited, now, steps) => {
      const form = openWith({ edited, now, known: KNOWN, favorites: FAVORITES });
      const check = watch(form);
      let view = form.view();
      for (const [verb, value] of steps) {
        const result = VERBS[verb] ? VERBS[verb](form, value) : form[verb](value);
        if (result === false) continue;
        const before = view;
        view = form.view();
        const stored = draftsOf(view, form.clock.zone).map(({ food }) => food);
        check({ verb, value, result, before, view, stored });
      }
    },
  );
  fc.assert(property, { seed: SEED, numRuns: Number(process.env.FUZZ_RUNS ?? 400) });
}

test('Save stores what is on show: the fields, or the marked reading of a line', () => {
  const seen = new Set();
  inEverySequence(() => ({ view: { fields, parts, rows }, stored }) => {
    const { text, unit } = fields;
    if (text.portion === '') {
      const marked =
        parts.length > 1
          ? parts.flatMap(({ row }) => row ?? [])
          : rows.slice(0, parts[0]?.row ? 1 : 0);
      seen.add(`${marked.length} marked`);
      return expect(stored).toEqual(marked.map(({ food }) => food));
    }
    for (const food of stored) {
      seen.add(food.calories === null ? 'none' : food.basis?.isLabel ? 'label' : 'total');
      const calories = text.calories === '' ? null : numberIn(text.calories);
      expect(food).toMatchObject({
        name: text.name,
        portionAmount: numberIn(text.portion),
        unit,
        calories,
      });
      const hundreds = (food.portionAmount * SIZES[unit]) / 100;
      expect(text.per100 === '').toBe(calories === null);
      expect(Math.abs(numberIn(text.per100) * hundreds - calories)).toBeLessThan(
        0.501 + 0.05 * hundreds,
      );
      // And it opens again as it was stored.
      expect(openWith({ food }).draft().food).toEqual(food);
    }
  });
  expect([...seen].sort()).toEqual(['0 marked', '1 marked', '2 marked', 'label', 'none', 'total']);
});

test('a row shows what it gives, whether it is picked or added', () => {
  let picks = 0;
  inEverySequence(() => ({ verb, result: row, before, stored }) => {
    if (verb !== 'pickAt') return;
    picks++;
    expect(stored).toEqual(canAdd(row) ? [row.food] : []);
    expect(draftsOf(before, 'UTC', row).map(({ food }) => food)).toEqual([row.food]);
  });
  expect(picks).toBeGreaterThan(200);
});

test('typed digits keep their meaning', () => {
  const seen = new Set();
  inEverySequence(() => {
    let own = {};
    return ({ verb, value, before, view: { fields, parts }, stored }) => {
      // A line's digits were typed too, and count from when it moves into the fields.
      const line = LINES[before.fields.text.name];
      if (
        line &&
        (before.parts.length > 0 || (verb === 'pickAt' && before.state.food.portion === null)) &&
        verb !== 'name' &&
        fields.text.name !== before.fields.text.name
      ) {
        own = { ...own, ...line };
      }
      if (verb === 'stay') own = {};
      if (verb === 'unit') own.unit = value;
      if (verb === 'calories' || verb === 'per100')
        own = { unit: own.unit, [verb]: value || undefined };
      // A measure scales a total, and leaves it a total.
      const isMeasured = ['measureAt', 'more', 'less'].includes(verb);
      if (isMeasured && own.calories && before.fields.basis) {
        expect(fields.basis?.isLabel).toBe(false);
        own.calories = undefined;
      }
      // With no amount in it, a unit gives way only to a portion that can't be put in that unit.
      const isRefilled = isMeasured || (verb === 'pickAt' && !before.fields.portion && !line?.unit);
      if (own.unit && isRefilled && isWeight(own.unit) !== isWeight(fields.unit))
        own.unit = undefined;

      for (const [field, text] of Object.entries(own).filter(([, typed]) => typed)) {
        seen.add(field);
        expect([field, { ...fields.text, unit: fields.unit }[field]]).toEqual([field, text]);
      }
      for (const { calories, basis, unit } of stored) {
        if (own.calories) expect([calories, basis]).toEqual([numberIn(own.calories), null]);
        if (own.per100)
          expect(basis).toMatchObject({
            calories: numberIn(own.per100),
            amount: 100,
            isLabel: true,
          });
        if (own.unit && parts.length === 0) expect(unit).toBe(own.unit);
      }
    };
  });
  expect(seen.size).toBe(3);
});

test('the time and meal that are saved are those that the user set, or else those of the clock', () => {
  inEverySequence(
    (form) => {
      const { edited } = form.state;
      let [isHeld, hasDay, ownMeal] = [Boolean(edited), Boolean(edited), null];
      return ({ verb, value, before, view }) => {
        const { zone, now, today } = form.clock;
        const follows = ({ fields }) =>
          !isHeld && !edited && Object.values(fields.text).join('') === '';
        const earlier = follows(before) ? now : before.state.when.instant;
        const [{ instant, mealType }] = draftsOf(view, zone, { food: KNOWN[0] });
        const [was, wall] = [wallIn(earlier, zone), wallIn(instant, zone)];
        const existing = (asked) => wallIn(instantIn(asked, zone), zone);

        if (verb === 'time') {
          const isToday = !hasDay && instantIn({ day: today, time: value }, zone) <= now;
          expect(wall).toEqual(existing({ day: isToday ? today : was.day, time: value }));
        } else if (verb === 'daysBack') {
          expect(wall).toEqual(
            existing({ day: plusDays(today, -value), time: before.state.when.skipped ?? was.time }),
          );
        } else if (verb === 'ago') expect(instant).toBe(now - value * 60_000);
        else if (verb === 'lunchChip') expect(mealType).toBe('lunch');
        else
          expect(instant).toBe(
            verb === 'now' || (verb !== 'stay' && follows(view)) ? now : earlier,
          );

        if (['daysBack', 'ago', 'lunchChip', 'now'].includes(verb))
          hasDay = Boolean(edited) || verb !== 'now';
        if (['daysBack', 'ago', 'lunchChip', 'now', 'time', 'stay'].includes(verb))
          isHeld = verb !== 'now';
        if (['meal', 'lunchChip', 'stay'].includes(verb)) ownMeal = value;
        if (ownMeal) expect(mealType).toBe(ownMeal);
        else if (verb === 'now' && !edited) {
          expect(mealType).toBe(
            MEALS[['10:30', '15:00', '21:00'].filter((start) => wall.time >= start).length],
          );
        }
      };
    },
    fc.oneof(foodStep, timeStep),
  );
});
