import fc from 'fast-check';

import { SEED } from '@test/support/time';

import { placeToasts } from './toastSlots';

test.each([
  ['a new toast goes above an older one', ['a'], ['a', 'b'], ['a', 'b']],
  ['a toast stays up when the one below goes', ['a', 'b'], ['b'], [null, 'b']],
  ['a gap below is left alone', [null, 'b'], ['b', 'c'], [null, 'b', 'c']],
  ['a tall stack starts again at the bottom', [null, 'b', 'c'], ['b', 'c', 'd'], ['d', 'b', 'c']],
  ['a full stack grows', ['a', 'b', 'c'], ['a', 'b', 'c', 'd'], ['a', 'b', 'c', 'd']],
  ['nothing is left of an empty stack', [null, 'b'], [], []],
])('%s', (_, before, keys, after) => expect(placeToasts(before, keys, () => false)).toEqual(after));

test('every toast has one place, never moves, and never comes up under the finger', () => {
  const step = fc.record({ keys: fc.shuffledSubarray([...'abcde']), finger: fc.nat(4) });
  const property = fc.property(fc.array(step), (steps) => {
    let before = [];
    for (const { keys, finger } of steps) {
      const after = placeToasts(before, keys, (_, place) => place === finger);
      expect(after.filter(Boolean).sort()).toEqual([...keys].sort());
      for (const key of keys) {
        if (before.includes(key)) expect(after.indexOf(key)).toBe(before.indexOf(key));
        else expect(after.indexOf(key)).not.toBe(finger);
      }
      before = after;
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 300 });
});
