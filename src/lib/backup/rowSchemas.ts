// The rows of a backup. Each figure passes the rule of the field in which it was typed.
import * as v from 'valibot';

import type { PortableReminder } from '@/types/backup.types';
import type { EntryRecord, Favorite, Food, PastTarget } from '@/types/journal.types';

import { scaleCalories } from '../food';
import { remember } from '../remember';
import {
  accept,
  parseCalories,
  parseLabelCalories,
  parsePortion,
  parseTarget,
  refuse,
  type Parsed,
} from '../validation';
import { isDayKey, YEAR_LIMITS } from './calendar';
import { parseStoredName } from './storedName';
import { parseMeal, parseUnit } from './words';

export type Schema<Row> = v.GenericSchema<unknown, Row>;

const CLOCK = '(?:[01]\\d|2[0-3]):[0-5]\\d';
const MOMENT = new RegExp(
  `^(.{10})[T ](${CLOCK})(:[0-5]\\d)?(\\.\\d{1,9})?(?:Z|([+-](?:0\\d|1[0-4])):?([0-5]\\d))$`,
);

function byRule<In, Out>(rule: (input: In) => Parsed<Out>): v.RawTransformAction<In, Out> {
  return v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const parsed = rule(dataset.value);
    if (parsed.ok) return parsed.value;
    addIssue({ message: parsed.message });
    return NEVER;
  });
}

/** JSON's point is never a thousands mark, so 1.234 must not reach a rule as it is typed. */
const asTyped = (figure: number | string): string =>
  typeof figure === 'string' ? figure : String(figure).replace(/\.\d{3}$/, '$&0');

function figure<Out>(label: string, rule: (text: string) => Parsed<Out>): Schema<Out> {
  return v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.nonEmpty())], `${label} must be a number`),
    byRule(remember((input: number | string) => rule(asTyped(input)))),
  );
}

const anyWhole = (label: string): Schema<number> =>
  figure(label, (text) =>
    /^-?\d{1,15}$/.test(text)
      ? accept(Math.max(0, Number(text)))
      : refuse(`${label} must be a whole number`),
  );

/** Calories that are not those of the basis were edited in the file, and are the new basis. */
function withTrueBasis<Row extends Food>(food: Row): Row {
  const { basis, portionAmount, unit, calories } = food;
  const isTrue = basis === null || scaleCalories(basis, portionAmount, unit) === calories;
  return isTrue ? food : { ...food, basis: null };
}

interface RowSchemas {
  day: Schema<string>;
  entry: Schema<EntryRecord>;
  favorite: Schema<Favorite>;
  pastTarget: Schema<PastTarget>;
  reminder: Schema<PortableReminder>;
}

/** Made for each file, since they remember what they have read. */
export function createRowSchemas(): RowSchemas {
  const isDay = remember(isDayKey);
  const DAY_RULE = `Date must be a day ${YEAR_LIMITS}`;
  const day = v.pipe(v.string(DAY_RULE), v.check(isDay, DAY_RULE));

  const moment = (key: string, form: 'local' | 'utc'): Schema<string> => {
    const message = `${key} must be a date ${YEAR_LIMITS}, with a time and its offset`;
    const read = (text: string): Parsed<string> => {
      const [, date, time, seconds = ':00', fraction = '', hours = '+00', minutes = '00'] =
        MOMENT.exec(text) ?? [];
      if (date === undefined || !isDay(date)) return refuse(message);
      const offset = `${hours}:${minutes}`;
      if (form === 'local') return accept(`${date}T${time}:00${offset}`);
      // As the app writes it, which spares a long journal the conversion.
      if (text.length === 24 && text[10] === 'T' && fraction.length === 4 && text.endsWith('Z')) {
        return accept(text);
      }
      const milliseconds = (fraction || '.').padEnd(4, '0').slice(0, 4);
      const instant = Date.parse(`${date}T${time}${seconds}${milliseconds}${offset}`);
      return accept(new Date(instant).toISOString());
    };
    return v.pipe(v.string(message), byRule(read));
  };

  const row = <Fields extends v.ObjectEntries>(
    fields: Fields,
  ): v.ObjectSchema<Fields, v.ErrorMessage<v.ObjectIssue>> =>
    v.object(fields, ({ expected }) =>
      expected === 'Object' ? 'Its fields are missing' : `${expected} is missing`,
    );

  const ID_RULE = 'Its id is not one that the app makes';
  const unit = v.pipe(v.string('Unit required'), byRule(remember(parseUnit)));
  const mealType = v.pipe(v.string('Meal required'), byRule(remember(parseMeal)));
  const portion = figure('Portion', parsePortion);
  const calories = figure('Calories', parseCalories);
  const basis = (isLabel: boolean, typed: Schema<number | null>): Schema<Food['basis']> =>
    row({
      calories: v.pipe(typed, v.number('Calories must be a number')),
      amount: isLabel ? v.pipe(portion, v.value(100, 'A label is for 100 g or ml')) : portion,
      unit: isLabel ? v.picklist(['g', 'ml'], 'A label is for 100 g or ml') : unit,
      isLabel: v.literal(isLabel, 'isLabel must be true or false'),
    });
  const labelBasis = basis(true, figure('Calories', parseLabelCalories));
  // A figure over the limit becomes a basis when the form goes from weight to volume.
  const typedBasis = basis(false, anyWhole('Calories'));
  const isOfLabel = (input: unknown): boolean => Object(input).isLabel === true;
  const COUNT_RULE = "A measure's count must be a number over 0";
  const MEASURE_RULE = "A measure's name must be a few words";
  const measure = row({
    count: figure("A measure's count", (text) =>
      Number(text) > 0 && Number(text) < Infinity ? accept(Number(text)) : refuse(COUNT_RULE),
    ),
    name: v.nullish(
      v.pipe(v.string(MEASURE_RULE), v.trim(), v.regex(/^.{1,80}$/, MEASURE_RULE)),
      null,
    ),
  });
  const food = {
    id: v.pipe(v.string(ID_RULE), v.regex(/^[\w-]{1,64}$/, ID_RULE)),
    name: v.pipe(v.string('Name required'), byRule(remember(parseStoredName))),
    portionAmount: portion,
    unit,
    calories: v.nullable(calories),
    basis: v.nullish(
      v.lazy((input) => (isOfLabel(input) ? labelBasis : typedBasis)),
      null,
    ),
    measure: v.nullish(measure, null),
  };

  return {
    day,
    entry: v.pipe(
      row({
        ...food,
        mealType,
        eatenAt: moment('eatenAt', 'local'),
        createdAt: moment('createdAt', 'utc'),
        updatedAt: moment('updatedAt', 'utc'),
      }),
      v.transform((entry) => withTrueBasis(entry)),
    ),
    favorite: v.pipe(
      row({
        ...food,
        mealType: v.nullable(mealType),
        useCount: anyWhole('useCount'),
        lastUsedAt: v.nullable(moment('lastUsedAt', 'utc')),
        updatedAt: v.nullish(moment('updatedAt', 'utc'), null),
      }),
      v.transform((favorite) => withTrueBasis(favorite)),
    ),
    pastTarget: row({ until: day, target: v.nullable(figure('Target', parseTarget)) }),
    reminder: row({
      mealType,
      enabled: v.boolean('enabled must be true or false'),
      time: v.pipe(
        v.string('Time required'),
        v.regex(new RegExp(`^${CLOCK}$`), 'Time must be like 08:00'),
      ),
    }),
  };
}
