import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { getPresetTime } from '@/domain/agenda/followUpTime';

export const DATE_ORDERS = ['monthFirst', 'dayFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A cell's time under each date order, or null where it is not a valid date in that order. */
export type DateCandidates = Record<DateOrder, number | null>;

/** Each `pattern` is tested against the result of `normalizeDate`. */
const DATE_FORMATS = [
  { pattern: /^\d{4} \d\d? \d\d?$/, format: 'yyyy M d' },
  { pattern: /^\d\d? [A-Z]{3,} \d{4}$/, format: 'd MMMM yyyy' },
  { pattern: /^[A-Z]{3,} \d\d? \d{4}$/, format: 'MMMM d yyyy' },
  { pattern: /^\d\d? \d\d? \d{4}$/, format: 'M d yyyy', dayFirstFormat: 'd M yyyy' },
];
const TIME_FORMATS = [
  'H:mmXXX',
  'H:mm',
  'h:mma',
  'ha',
  'H:mm:ss',
  'h:mm:ssa',
  'H:mm:ssXXX',
  'H:mm:ss.SSSXXX',
];

const TIME_SEPARATOR = /(?: AT | |T)(?=\d\d?(?::\d\d| ?[AP]M))/;
const WEEKDAY = /^(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*/;

/** Reduces uppercase `text` to three parts between spaces: `TUE, 14TH JAN. 31` to `14 JAN 2031`. */
function normalizeDate(text: string): string {
  return text
    .replace(WEEKDAY, '')
    .replace(/(\d)(ST|ND|RD|TH)\b/, '$1')
    .replace(/\bSEPT\b/, 'SEP')
    .replace(/[\s/.,-]+/g, ' ')
    .trim()
    .replace(/^(\d\d?|[A-Z]+) (\w+) (\d\d)$/, '$1 $2 20$3');
}

function parseDateTime(date: string, dateFormat: string, time: string): number | null {
  const day = parse(date, dateFormat, 0);
  if (!isValid(day)) return null;
  if (time === '') return getPresetTime(0, day.getTime());

  for (const timeFormat of TIME_FORMATS) {
    const dateTime = parse(time, timeFormat, day);
    if (isValid(dateTime)) return dateTime.getTime();
  }
  return null;
}

/** Parses a date with an optional time. The time is local unless it has an offset. */
export function parseDateCell(cell: string): DateCandidates {
  const [dateText = '', ...timeParts] = cell.toUpperCase().split(TIME_SEPARATOR);
  const date = normalizeDate(dateText);
  const time = timeParts.join('').replace(/\s/g, '');
  const { format, dayFirstFormat } = DATE_FORMATS.find(({ pattern }) => pattern.test(date)) ?? {};

  const monthFirst = format ? parseDateTime(date, format, time) : null;
  const dayFirst = dayFirstFormat ? parseDateTime(date, dayFirstFormat, time) : monthFirst;
  return { monthFirst, dayFirst };
}
