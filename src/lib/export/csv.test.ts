import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { entry } from '@test/support/journal';
import { SEED } from '@test/support/time';

import { parseName } from '../validation';
import { createCsvWriter } from './csv';

function csvOf(...pages) {
  const writer = createCsvWriter('Europe/Berlin');
  pages.forEach(writer.add);
  return writer.finish();
}

test('the bytes are what a spreadsheet expects', () => {
  const first = entry('Müsli, "fein"', '2026-06-10T08:05', 0, { portionAmount: 0.25, unit: 'kg' });
  expect(csvOf([first], [entry('Water', '2026-06-11T05:05+12:00', null)], [])).toBe(
    '\ufeffdate,time,meal,name,portion,unit,calories\r\n' +
      '2026-06-10,08:05,breakfast,"Müsli, ""fein""",0.25,kg,0\r\n' +
      '2026-06-10,19:05,breakfast,Water,100,g,\r\n',
  );
});

test('any name comes back from another parser, and a formula only as text', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'=+-@,;"\' 1aé🍕\n'), minLength: 1 });
  const property = fc.property(typed, (text) => {
    const { ok, value: name } = parseName(text);
    fc.pre(ok);
    const [, row] = parse(csvOf([entry(name, '2026-06-10T12:00')]), { bom: true });
    expect(row).toEqual([
      '2026-06-10',
      '12:00',
      'lunch',
      /^'*[=+@-]/.test(name) ? `'${name}` : name,
      '100',
      'g',
      '100',
    ]);
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});
