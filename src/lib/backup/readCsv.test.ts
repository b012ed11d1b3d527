import fc from 'fast-check';

import { anyJournal, csvOf, journalOf, plan, read, ZONES } from '@test/support/backups';
import { entry } from '@test/support/journal';
import { SEED, wallIn } from '@test/support/time';

const HEADER = 'date,time,meal,name,portion,unit,calories';
const CLEAN = `${HEADER}
2027-01-06,08:10,breakfast,"Müsli, ""fein""",0.25,kg,1310
2027-01-26,19:05,snack,Water,1500,ml,
`;
const SAID = [
  ['2027-01-06T08:10:00+01:00', 'breakfast', 'Müsli, "fein"', 0.25, 'kg', 1310],
  ['2027-01-26T19:05:00+01:00', 'snack', 'Water', 1500, 'ml', null],
];
const said = ({ entries }) =>
  entries.map((e) => [e.eatenAt, e.mealType, e.name, e.portionAmount, e.unit, e.calories]);
const swap = (...pairs) => pairs.reduce((text, [from, to]) => text.replace(from, to), CLEAN);
const dated = (first, second) => swap(['2027-01-06', first], ['2027-01-26', second]);
const timed = (first, second) => swap(['08:10', first], ['19:05', second]);
const rows = (...lines) => [HEADER, ...lines, ''].join('\n');
const onDays = (...dates) => rows(...dates.map((date) => `${date},08:00,lunch,Rice,1,g,1`));

test.each([
  ['as it is', CLEAN],
  [
    'with semicolons and decimal commas',
    'date;time;meal;name;portion;unit;calories\n6.1.2027;08:10;breakfast;"Müsli, ""fein""";0,25;kg;1.310\n26.1.2027;19:05;snack;Water;1.500,00;ml;',
  ],
  ['as UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN.replace(/,(?! )/g, '\t')}`, 'utf16le')],
  ['with month-first dates', dated('1/6/2027', '1/26/2027')],
  ['with day-first dates', dated('06/01/2027', '26/01/2027')],
  ['with two-digit years', dated('1/6/27', '1/26/27')],
  ['with points and two-digit years', dated('06.01.27', '26.01.27')],
  ['with month names', dated('6-Jan-27', '"Tuesday, January 26, 2027"')],
  ['with serial dates', dated('46393', '46413')],
  ['with midnight after the date', dated('2027-01-06 00:00:00', '2027/1/26')],
  ['with a 12-hour clock', timed('8:10:00 a.m.', '7:05\u202fPM')],
  ['with times as shares of a day', timed('0.340277778', '0.795138889')],
  ['with formatted numbers', swap(['0.25', '2.5E-01'], ['1310', '"1,310.00"'])],
  ['with thousands marks that its decimals explain', swap(['1500', '"1,500"'])],
  ['in other letter case', swap([HEADER, HEADER.toUpperCase()], ['snack', 'Snacks'], ['kg', 'KG'])],
  [
    'with columns moved and added',
    'Calories,Notes,Unit,Portion,Name,Meal,Time,Date\n1310,ok,kg,0.25,"Müsli, ""fein""",breakfast,08:10,2027-01-06\n,,ml,1500,Water,snack,19:05,2027-01-26',
  ],
  ['under a title, with empty rows', `sep=,\nMy food; January\n\n${CLEAN},,,,,,\n  \n`],
  ['with a row of sums', `${CLEAN}Total,,,,1500.25,,1310\n`],
  ['with retyped words', swap(['snack', ' ｓｎａｃｋ'], [',ml', ',mL.'])],
  ['with mixed line ends', swap(['\n', '\r\n'], ['1310\n', '1310\r'])],
  ['with a space after each separator', CLEAN.replace(/,(?! )/g, ', ')],
  ['joined from two exports', swap(['1310\n', `1310\n\ufeff${HEADER}\n`])],
])('a CSV %s gives the same entries', async (_, content) => {
  const reading = await read(content);
  expect(reading.unreadable).toEqual([]);
  expect(said(reading)).toEqual(SAID);
});

test('12:10 AM is just after midnight, and 12:05 PM just after noon', async () => {
  const { entries } = await read(timed('12:10 AM', '12:05 PM'));
  expect(entries.map(({ eatenAt }) => eatenAt)).toEqual([
    '2027-01-06T00:10:00+01:00',
    '2027-01-26T12:05:00+01:00',
  ]);
});

test('dates that could be read two ways are asked about, with one that shows the difference', async () => {
  const content = onDays('1/1/2027', '1/2/2027');
  expect(await read(content)).toEqual({
    kind: 'question',
    example: '1/2/2027',
    choices: [
      { order: 'dmy', day: '2027-02-01' },
      { order: 'mdy', day: '2027-01-02' },
    ],
  });
  expect((await read(content, { dateOrder: 'mdy' })).entries[1].eatenAt).toMatch(/^2027-01-02/);
});

test.each([
  ['contradict each other', ['13/1/2027', '1/13/2027', '1/2/2027']],
  ['could start with the year', ['27/01/06']],
])('dates that %s are asked about', async (_, dates) => {
  expect(await read(onDays(...dates))).toMatchObject({ kind: 'question', example: dates.at(-1) });
});

test.each([
  [['1/2/2027', '1/5/2027'], '2027-01-02'],
  [['2/1/2027', '1/1/2027'], '2027-01-02'],
  [['1/7/2027'], '2027-01-07'],
])('on 6 January 2027, %j is not read in the order that lies in the future', async (dates, day) => {
  const { entries } = await read(onDays(...dates), { now: Date.parse('2027-01-06T12:00Z') });
  expect(entries[0].eatenAt).toContain(day);
});

test.each(['3/4/2027', '07/03/27'])(
  '%s is asked about, since it may lie in the future',
  async (date) => {
    expect(await read(onDays(date))).toMatchObject({ kind: 'question' });
  },
);

test.each(['Caf\ufffd', '\u3164'])(
  "the app's own CSV with the name %j adds nothing",
  async (name) => {
    const entries = [entry(name, '2026-06-10T12:00')];
    const file = await read(csvOf(entries));
    expect([file.unreadable, plan(journalOf({ entries }), file).alreadyThere]).toEqual([[], 1]);
  },
);

test('a row that breaks a rule is listed by line and cause, and the rest are read', async () => {
  const reading = await read(
    `Title\n${rows(
      '2027-02-30,08:00,lunch,Rice,1,g,1',
      '2027-01-06,24:00,lunch,Rice,1,g,1',
      '2027-01-06,08:00,lunch,"Two\nlines",1,g,1',
      '2027-01-06,08:00,tea,Rice,1,g,1',
      '2027-01-06,08:00,lunch,,1,g,1',
      '2027-01-06,08:00,lunch,Rice,"1,000",g,1',
      '2027-01-06,08:00,lunch,Rice,1,oz,1',
      '2027-01-06,08:00,lunch,Rice,1,g,10001',
      '2027-01-06,08:00,lunch,Rice,1,g,1,200',
      '2027-01-06,08:00,lunch,"Rice,1,g,1',
      '2027-01-06,08:00,lunch,Rice,1,g,1',
    )}`,
  );
  expect(reading.entries.map(({ name }) => name)).toEqual(['Two lines']);
  expect(reading.unreadable.map(({ place, cause }) => `${place} ${cause}`)).toEqual(
    [
      /^Line 3 “2027-02-30”: Date/,
      /^Line 4 “24:00”: Time/,
      /^Line 7 “tea”: Meal/,
      /^Line 8 Name required/,
      /^Line 9 “1,000”: Portion .* no thousands/,
      /^Line 10 “oz”: Unit/,
      /^Line 11 “10001”: Calories must be from 0 to 10000/,
      /^Line 12 It has more cells/,
      /^Lines 13–14 A quotation mark/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

test('a last row that is cut short is not taken for one without calories', async () => {
  const { unreadable } = await read(`${HEADER}\n2027-01-06,08:00,lunch,Rice,100,g`);
  expect(unreadable).toEqual([{ place: 'Line 2', cause: 'The file is cut short here' }]);
});

test('a name saved in a Windows code page is listed, and never stored garbled', async () => {
  const reading = await read(Buffer.from(CLEAN, 'latin1'));
  expect(said(reading)).toEqual([SAID[1]]);
  expect(reading.unreadable).toEqual([{ place: 'Line 2', cause: expect.stringMatching(/UTF-8/) }]);
});

test('only the apostrophe that the export added is taken off a name', async () => {
  const names = [`"'=1+1"`, `'Nduja`, '=2+2', `"''=3"`];
  const { entries } = await read(
    rows(...names.map((name) => `2027-01-06,08:00,lunch,${name},1,g,`)),
  );
  expect(entries.map(({ name }) => name)).toEqual(['=1+1', "'Nduja", '=2+2', "'=3"]);
});

test('rows keep their order, within a minute and through the hour that comes twice', async () => {
  const times = ['02:40', '02:40', '02:10', '02:40'];
  const { entries } = await read(rows(...times.map((time) => `2026-10-25,${time},snack,Tea,1,l,`)));
  expect(entries.map(({ eatenAt }) => eatenAt.slice(11))).toEqual([
    '02:40:00+02:00',
    '02:40:00+02:00',
    '02:10:00+01:00',
    '02:40:00+01:00',
  ]);
  expect(entries[0].createdAt < entries[1].createdAt).toBe(true);
});

test.each([
  ['Date,Meal,Calories,Fat (g)\n1,2,3,4', 'columns time, name, portion, unit.'],
  ['Day,Group,Food Name,Amount,Energy (kcal)', 'date, time, meal, name, portion, unit, calories.'],
  [`${HEADER},Calories\n`, 'two columns named calories'],
  [`${HEADER}\r\n`, 'no entries'],
])('the table %j is refused, with the cause', async (content, cause) => {
  expect(await read(content)).toEqual({ kind: 'refused', message: expect.stringContaining(cause) });
});

test('more rows than the limit are refused', async () => {
  expect((await read(`${HEADER}\n${'x\n'.repeat(500_001)}`)).message).toContain('500000 rows');
});

test('any export reads back as what it showed', () => {
  const property = fc.asyncProperty(
    anyJournal,
    fc.constantFrom(...ZONES),
    async (journal, zone) => {
      const shown = (file) =>
        said(file).map(([eatenAt, ...rest]) => [wallIn(Date.parse(eatenAt), zone), ...rest]);
      expect(shown(await read(csvOf(journal.entries, zone), { zone }))).toEqual(shown(journal));
    },
  );
  return fc.assert(property, { seed: SEED });
});
