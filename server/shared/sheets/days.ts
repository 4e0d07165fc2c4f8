import moment from 'moment';
import { day as daySchema } from '../../../core/contracts/fields';
import type { DateOrder } from '../../../core/contracts/sheets';
import type { Day } from '../../../core/domain/calendar';
import { textOf, type Cell } from './grid';

const LONGEST_DATE = 60;
const TIME = /(?:T|,? +)\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;

const IN_ANY_ORDER = [
  'YYYY M D',
  'YYYYMMDD',
  ...['MMM', 'MMMM'].flatMap(month => [
    `D ${month} YYYY`,
    `D ${month} YY`,
    `${month} D YYYY`,
    `YYYY ${month} D`,
  ]),
];

const PATTERNS: Record<DateOrder, string[]> = {
  dayFirst: ['D M YYYY', 'D M YY', ...IN_ANY_ORDER],
  monthFirst: ['M D YYYY', 'M D YY', ...IN_ANY_ORDER],
};

/** The day that a cell names, as written: a time and its zone are dropped. Null if it names none. */
export function readDay(cell: Cell, order: DateOrder): Day | null {
  const text = textOf(cell);
  if (text.length > LONGEST_DATE) {
    return null;
  }
  const words = text
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .replace(/[\s,./'-]+/g, ' ')
    .trim()
    // Strict D and M take no leading zero, but YY needs its own.
    .replace(/\b0(?=\d )|(?<=^\d{4} .+ )0/g, '');
  for (const pattern of PATTERNS[order]) {
    const date = moment.utc(words, pattern, 'en', true);
    if (date.isValid()) {
      return daySchema.safeParse(date.format('YYYY-MM-DD')).data ?? null;
    }
  }
  return null;
}

/** The order that dates such as 25/03/2026 prove. Null if none does, or if they disagree. */
export function findDateOrder(cells: readonly Cell[]): DateOrder | null {
  const proven = new Set<DateOrder>();
  for (const text of new Set(cells.map(textOf))) {
    const isDayFirst = readDay(text, 'dayFirst') !== null;
    if (isDayFirst !== (readDay(text, 'monthFirst') !== null)) {
      proven.add(isDayFirst ? 'dayFirst' : 'monthFirst');
    }
  }
  const [order = null, other] = proven;
  return other ? null : order;
}
