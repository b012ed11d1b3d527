import { logged, NOON, openWith } from '@test/support/form';
import { entry, favorite } from '@test/support/journal';
import { clockAt } from '@test/support/time';

import { completeReminders } from '../meals';
import { chooseMeal, chooseMinutesAgo, chooseYesterday } from '../time/choice';

const RICE = logged('Rice', 100, 130);
const favorites = [favorite('Oatmeal', 120, 450, { mealType: 'breakfast' })];
const open = (start = {}, clock = {}) => openWith({ favorites, ...start, ...clock });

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

  test("picked after midnight under a typed food is today's if it has come, unless the day was chosen", () => {
    const typed = (form = open({}, { now: '2026-06-09T23:58+02:00' })) =>
      form.name('Tea').tick('2026-06-10T00:01+02:00');
    expect([typed().time('00:01').when(), typed().time('23:40').when()]).toEqual([
      '06-10 00:01 breakfast',
      '06-09 23:40 snack',
    ]);
    expect(typed().time('23:40').time('00:00').when()).toBe('06-10 00:00 breakfast');
    expect(typed().day('2026-06-09').time('00:01').when()).toBe('06-09 00:01 breakfast');
    expect(open({ edited: RICE }).time('07:00').when()).toBe('06-09 07:00 breakfast');
  });

  test('counts as chosen only if the user set it', () => {
    const forms = [
      open(),
      open().now(),
      open({ edited: RICE }),
      open().name('2 eggs').saveAndStay(),
      open().time('09:00'),
      open().day('2026-06-01'),
    ];
    expect(forms.map((form) => form.name('Tea').portion('200').draft().isTimeChosen)).toEqual([
      false,
      false,
      false,
      false,
      true,
      true,
    ]);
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

  test('of a chip goes with a far time of day or Now, and stays when only the day changes', () => {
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

  const chipOf = (meal, form) =>
    form.chip(chooseMeal(completeReminders([])[meal], form.state.when.instant, form.clock));

  test("that the user picked stays through any time, until a meal's chip", () => {
    const form = open().meal('snack').find('Oatmeal').time('07:00');
    expect([form.when(), form.now().when()]).toEqual(['06-10 07:00 snack', '06-10 12:11 snack']);
    expect(chipOf('dinner', form).when()).toBe('06-09 19:00 dinner');
  });

  test('of a chip lasts for three hours either way, across midnight too', () => {
    const at = (time) => chipOf('dinner', open()).time(time).when();
    expect(['21:15', '22:00', '22:01'].map(at)).toEqual([
      '06-09 21:15 dinner',
      '06-09 22:00 dinner',
      '06-09 22:01 snack',
    ]);
    const late = { instant: Date.parse('2026-06-08T23:00+02:00'), mealType: 'dinner' };
    expect(open().chip(late).time('00:30').when()).toBe('06-08 00:30 dinner');
  });

  test('of a "+", kept for the next food, gives way to a chip', () => {
    const form = open({ instant: sameAsLast.instant, meal: { type: 'breakfast', isOwn: false } });
    expect(chipOf('lunch', form.name('2 eggs').saveAndStay()).when()).toBe('06-04 12:30 lunch');
  });

  test('of a "+" lasts as that of a chip does', () => {
    const at = (time) =>
      open({ meal: { type: 'snack', isOwn: false } })
        .time(time)
        .when();
    expect(['11:00', '08:00'].map(at)).toEqual(['06-10 11:00 snack', '06-10 08:00 breakfast']);
  });

  test('that was picked for the food before goes with Now', () => {
    const form = open({}, { now: '2026-06-10T09:00+02:00' })
      .day('2026-06-09')
      .time('22:00')
      .meal('dinner');
    form.name('2 eggs').saveAndStay();
    expect([form.when(), form.now().when()]).toEqual([
      '06-09 22:00 dinner',
      '06-10 09:00 breakfast',
    ]);
  });

  test('of an entry seen from another zone stays through a new date or a small move', () => {
    const abroad = () =>
      open({ edited: entry('Stew', '2026-06-08T19:00') }, { zone: 'America/New_York' });
    expect([abroad().day('2026-06-07').when(), abroad().time('13:05').when()]).toEqual([
      '06-07 13:00 dinner',
      '06-08 13:05 dinner',
    ]);
  });

  test('of a favorite gives way to a time that the user set, before or after', () => {
    const evening = chooseYesterday('19:30', clockAt(NOON));
    expect(open().chip(evening).find('Oatmeal').when()).toBe('06-09 19:30 dinner');
    expect(open().find('Oatmeal').chip(evening).when()).toBe('06-09 19:30 dinner');
  });

  test.each(['lunch', 'dinner'])('control changes only the meal to %s', (meal) => {
    expect(open().meal(meal).when()).toBe(`06-10 12:11 ${meal}`);
    expect(open({ edited: RICE }).meal(meal).when()).toBe(`06-09 08:00 ${meal}`);
  });
});
