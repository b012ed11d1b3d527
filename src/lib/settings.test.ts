import fc from 'fast-check';

import { SEED } from '@test/support/time';

import { DEFAULT_SETTINGS, parseSettings } from './settings';

const CHOSEN = {
  dailyTarget: 1800,
  theme: 'dark',
  visibleColumns: ['lunch', 'time'],
  sectionOrder: ['meals', 'stats', 'ring'],
  goalNudgeEnabled: true,
  goalNudgePercent: 75,
  lastNudgeDay: '2026-06-10',
};

test.each([undefined, '', '{"theme":"da', 'null', '7', '[]'])(
  'the row %j gives the defaults',
  (row) => {
    expect(parseSettings(row)).toEqual(DEFAULT_SETTINGS);
  },
);

test.each(Object.keys(CHOSEN))('a damaged or missing %s falls back alone', (field) => {
  for (const damage of [undefined, -3.5, 'rubbish', ['rubbish'], {}]) {
    expect(parseSettings(JSON.stringify({ ...CHOSEN, [field]: damage }))).toEqual({
      ...CHOSEN,
      [field]: DEFAULT_SETTINGS[field],
    });
  }
});

test('every section stands once in the order', () => {
  const property = fc.property(
    fc.array(fc.constantFrom('ring', 'stats', 'meals')),
    (sectionOrder) => {
      expect([...parseSettings(JSON.stringify({ sectionOrder })).sectionOrder].sort()).toEqual([
        'meals',
        'ring',
        'stats',
      ]);
    },
  );
  fc.assert(property, { seed: SEED });
});
