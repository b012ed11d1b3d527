import { portionFacts } from '@/lib/food';
import { stockPantry } from '@/lib/foods/pantry';
import { regionOf } from '@/lib/foods/region';
import { draftsOf, isDirty, restOf } from '@/lib/form/drafts';
import { mealOf, openForm, reduceForm } from '@/lib/form/form';
import { viewOf } from '@/lib/form/view';
import { timeRefusal } from '@/lib/form/when';
import { toEatenAt } from '@/lib/time/zone';

import { entry } from './journal';
import { clockAt } from './time';

export const NOON = '2026-06-10T12:11+02:00';

export const logged = (name, portionAmount, calories, more = {}) =>
  entry(name, '2026-06-09T08:00', calories, { portionAmount, ...more });
export const label = (calories) => ({ basis: { calories, amount: 100, unit: 'g', isLabel: true } });
export const words = (food) => [food.name, ...portionFacts(food), String(food.calories)].join(', ');

/** `known` is newest first. */
export const pantryOf = ({ known = [], favorites = [], region = 'GB' } = {}) =>
  stockPantry({ latest: known, recent: known, favorites }, regionOf(region));

/** A form in a person's hands. */
export function openWith({
  now = NOON,
  zone = 'Europe/Berlin',
  known,
  favorites,
  region,
  ...start
} = {}) {
  const pantry = pantryOf({ known, favorites, region });
  const opened = openForm(start, clockAt(now, zone));
  const type = (field) => (text) =>
    form.do({ type: 'leftName' }).do({ type: 'typed', field, text });
  const form = {
    clock: clockAt(now, zone),
    state: opened,
    do(action) {
      form.state = reduceForm(form.state, action, form.clock, pantry);
      return form;
    },
    at(later, laterZone = zone) {
      form.clock = clockAt(later, laterZone);
      return form;
    },
    tick: (...when) => form.at(...when).do({ type: 'clockTicked' }),

    name: (text) => form.do({ type: 'typed', field: 'name', text }),
    portion: type('portion'),
    calories: type('calories'),
    per100: type('per100'),
    unit: (unit) => form.do({ type: 'pickedUnit', unit }),
    row: (name) => form.view().rows.find(({ food, as }) => food.name === name || as === name),
    pick: (name) => form.do({ type: 'pickedRow', row: form.row(name) }),
    find: (name) => form.name(name).pick(name),
    measure: (name) =>
      form.do({
        type: 'pickedMeasure',
        option: form.view().measures.find((one) => one.name === name),
      }),
    more: () => form.do({ type: 'changedCount', by: 1 }),
    less: () => form.do({ type: 'changedCount', by: -1 }),
    day: (day) => form.do({ type: 'pickedDay', day }),
    time: (time) => form.do({ type: 'pickedTime', time }),
    chip: (choice) => form.do({ type: 'tappedChip', choice }),
    now: () => form.do({ type: 'tappedNow' }),
    meal: (mealType) => form.do({ type: 'pickedMeal', mealType }),
    star: () => form.do({ type: 'tappedStar', favorite: form.view().favorite }),
    /** `meanwhile` is what the user does while the write is under way. */
    saveAndStay(meanwhile?) {
      const sent = form.view();
      meanwhile?.(form);
      return form.do({ type: 'savedAndStayed', sent: sent.state, rest: restOf(sent) });
    },
    /** A new form, on a journal that holds what this one would save. */
    nextDay: () =>
      openWith({
        known: [...form.view().foods.map((food) => logged('', 1, 1, food)), ...(known ?? [])],
        favorites,
        region,
      }),

    view: () => viewOf(form.state, pantry, form.clock.zone),
    text: () => form.view().fields.text,
    rows: () => form.view().rows.map(({ food }) => words(food)),
    draft: () => draftsOf(form.view(), form.clock.zone)[0],
    /** What Save stores, or why it doesn't. */
    saved() {
      const drafts = draftsOf(form.view(), form.clock.zone);
      return drafts.length > 0
        ? drafts.map(({ food }) => words(food)).join(' + ')
        : form.view().errors;
    },
    isDirty: () => isDirty(form.view(), viewOf(opened, pantry, zone)),
    refusal: () => timeRefusal(form.state.when, form.clock, form.state.edited),
    eatenAt: () => toEatenAt(form.state.when.instant, form.clock.zone),
    when: () =>
      `${form.eatenAt().slice(5, 16).replace('T', ' ')} ${mealOf(form.state, form.clock.zone)}`,
  };
  return form;
}
