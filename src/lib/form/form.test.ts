import { logged, openWith } from '@test/support/form';
import { favorite } from '@test/support/journal';

import { canAdd, isAbandoned } from './drafts';
import { isStarOn } from './form';

const OATMEAL = favorite('Oatmeal', 120, 450, { mealType: 'breakfast' });
const RICE = logged('Rice', 100, 130);
const open = (start = {}) => openWith({ known: [RICE], favorites: [OATMEAL], ...start });

describe('"Save and add another"', () => {
  test('keeps the day, time and meal, and nothing of the food', () => {
    const form = open()
      .pick('Oatmeal')
      .per100('300')
      .star()
      .saveAndStay()
      .tick('2026-06-10T15:30+02:00');
    expect([form.when(), form.isDirty()]).toEqual(['06-10 12:11 breakfast', false]);
    form.name('Tea').portion('200').calories('2');
    expect([form.saved(), form.draft().star, form.isDirty()]).toEqual([
      'Tea, 200 g, 2',
      undefined,
      true,
    ]);
  });

  test.each([
    ['over the old name', (form) => form.name('Bre'), { name: 'Bre', portion: '' }],
    ['after the old name', (form) => form.name('SoupBre'), { name: 'Bre', portion: '' }],
    ['in Portion', (form) => form.portion('40'), { name: '', portion: '40' }],
  ])('keeps what was typed %s while it was under way', (_, meanwhile, text) => {
    const form = open().name('Soup').portion('300').calories('200').saveAndStay(meanwhile);
    expect(form.text()).toEqual({ ...text, calories: '', per100: '' });
  });

  test('keeps calories that were typed while it was under way', () => {
    const form = open().name('Soup').portion('300').calories('200');
    form.saveAndStay(() => form.calories('90'));
    expect(form.name('Bun').portion('40').saved()).toBe('Bun, 40 g, 90');
  });

  test('keeps a meal that was picked while it was under way', () => {
    expect(
      open()
        .name('2 eggs')
        .saveAndStay((form) => form.meal('snack'))
        .when(),
    ).toBe('06-10 12:11 snack');
  });
});

describe('a row\'s "+"', () => {
  test('leaves the rows in their places until the user types', () => {
    const form = open().name('egg');
    const before = form.rows();
    form.do({ type: 'tappedPlus', rows: form.view().rows }).saveAndStay().do({ type: 'leftName' });
    expect([form.text().name, form.rows()]).toEqual(['', before]);
    expect(form.name('ri').rows()[0]).toBe('Rice, 100 g, 130');
  });

  test('adds no row that Save would refuse', () => {
    const forms = [open(), open().calories('12,5'), open().portion('90').unit('kg')];
    expect(forms.map((form) => canAdd(form.row('Rice')))).toEqual([true, false, false]);
  });
});

test('only an empty form that holds a time or a meal is closed when left alone', () => {
  const closed = [open().time('09:00'), open().meal('snack'), open().name('2 eggs').saveAndStay()];
  const kept = [
    open(),
    open().time('09:00').name('a'),
    open().time('09:00').portion('1'),
    open({ edited: RICE }).name(''),
  ];
  expect(closed.map(({ state }) => isAbandoned(state))).not.toContain(false);
  expect(kept.map(({ state }) => isAbandoned(state))).not.toContain(true);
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
    expect([isStarOn(form.state, form.view().favorite), form.draft().star]).toEqual([
      true,
      undefined,
    ]);
    expect(form.star().draft().star).toEqual({ isOn: false, favoriteId: OATMEAL.id });
    expect(form.portion('60').draft().star).toBeUndefined();
  });

  test('takes a correction to the favorite that the entry was, but not another portion', () => {
    const edit = () => open({ edited: logged('Oatmeal', 120, 450) });
    const changed = [edit().name('Oat meal'), edit().calories('400'), edit().portion('60')];
    expect(changed.map((form) => form.star().draft().star.favoriteId)).toEqual([
      OATMEAL.id,
      OATMEAL.id,
      undefined,
    ]);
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
