// Dates and times as spreadsheets write them back.
import type { DateQuestion } from '@/types/backup.types';
import type { DateOrder, DayKey, TimeOfDay } from '@/types/time.types';

import { DAY, MINUTE, wallOfIso } from '../time/zone';
import { dayFrom } from './calendar';

const ORDERS: DateOrder[] = ['dmy', 'mdy', 'ymd'];
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const MIDNIGHT = /[t ](0?0:00(:00)?|12:00(:00)? am)$/;
const THREE_PARTS = /^(\d{1,4}|[a-z]{3,9})[-/., ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,4})\.?$/;
const SERIAL_ZERO = Date.UTC(1899, 11, 30);
const LONGEST = 50;

const tidy = (text: string): string =>
  text.length > LONGEST ? '' : text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

const monthOf = (part: string): number =>
  Number(part) || MONTHS.findIndex((month) => month.startsWith(part)) + 1;

function yearOf(part: string): number {
  return part.length === 2 ? 2000 + Number(part) : Number(part);
}

/** The day that `text` means in a file whose dates have this order. Many mean the same in all. */
export function readDay(text: string, order: DateOrder): DayKey | null {
  const date = tidy(text).replace(WEEKDAY, '').replace(MIDNIGHT, '');
  if (/^\d{5}$/.test(date)) {
    const day = new Date(SERIAL_ZERO + Number(date) * DAY);
    return dayFrom(day.getUTCFullYear(), day.getUTCMonth() + 1, day.getUTCDate());
  }
  const [, first, second = '', third = ''] = THREE_PARTS.exec(date) ?? [];
  if (first === undefined) return null;

  const readings: Record<DateOrder, [year: string, month: string, day: string]> = {
    dmy: [third, second, first],
    mdy: [third, first, second],
    ymd: [first, second, third],
  };
  const ownOrder = /^\d{4}$/.test(first) ? 'ymd' : /\D/.test(first) ? 'mdy' : null;
  const [year, month, day] = readings[ownOrder ?? (/\D/.test(second) ? 'dmy' : order)];
  return dayFrom(yearOf(year), monthOf(month), Number(day));
}

/** The one order that reads all these dates, none of them after `latest`, or else a question. */
export function findDateOrder(dates: Set<string>, latest: DayKey): DateOrder | DateQuestion {
  const open = [...dates]
    .map((text) => ({ text, days: ORDERS.map((order) => readDay(text, order)) }))
    .filter(({ days }) => new Set(days).size > 1);
  const ordersFor = (how: 'every' | 'some', until = '9999'): DateOrder[] =>
    ORDERS.filter((_, index) => open[how](({ days: { [index]: day } }) => day && day <= until));

  const fitting = ordersFor('every');
  // Points go with the day first, wherever they are used.
  if (fitting[0] === 'dmy' && open.every(({ text }) => text.includes('.'))) return 'dmy';

  // Any short date is long past if it is read year first, so that proves nothing.
  const [past, ...alsoPast] = ordersFor('every', latest);
  if (past && past !== 'ymd' && alsoPast.length === 0) return past;

  const orders = fitting.length > 0 ? fitting : ordersFor('some');
  const examples = open.map(({ text }) => ({
    example: text,
    choices: orders.flatMap((order) => {
      const day = readDay(text, order);
      return day === null ? [] : [{ order, day }];
    }),
  }));
  const spread = ({ choices }: (typeof examples)[number]): number =>
    new Set(choices.map(({ day }) => day)).size;
  const [clearest] = examples.sort((a, b) => spread(b) - spread(a));
  if (clearest && spread(clearest) > 1) return { kind: 'question', ...clearest };
  // No date has two meanings, so any that this order can't read is listed and none is misread.
  return orders[0] ?? 'dmy';
}

export function readTime(text: string): TimeOfDay | null {
  const time = tidy(text);
  const atMinute = (minutes: number): TimeOfDay =>
    wallOfIso(new Date(minutes * MINUTE).toISOString()).time;

  // A share of the day. With two decimals it could also be a time just after midnight.
  if (/^0([.,]\d+)?$/.test(time)) {
    const minutes = Math.round((Number(time.replace(',', '.')) * DAY) / MINUTE);
    return /^0\.[0-5]\d$/.test(time) || minutes * MINUTE >= DAY ? null : atMinute(minutes);
  }
  const match = /^(\d\d?)[:.h]([0-5]\d)(?:[:.][0-5]\d(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?)?$/.exec(
    time,
  );
  if (!match) return null;
  const [, hours, minutes, half] = match;
  const hour = Number(hours);
  if (hour > (half ? 12 : 23)) return null;
  return atMinute((half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + Number(minutes));
}
