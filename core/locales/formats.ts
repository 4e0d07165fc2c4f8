import { clockTimeIn, dayIn, type Day, type Instant } from '../domain/calendar';
import { QUANTITY_DECIMALS, roundTo, type Decimal } from '../domain/decimal';
import { toMoney } from '../domain/money';
import type { DecimalMark } from '../domain/typedNumber';

export interface Formats {
  decimalMark: DecimalMark;
  money(amount: Decimal): string;
  /** A price per unit: like money, but it keeps any further decimals. */
  rate(rate: Decimal): string;
  /** For axes and tiles: ₹1.2 Cr, $3.4M. */
  shortMoney(amount: Decimal): string;
  quantity(qty: Decimal, unit?: string | null): string;
  percent(pct: Decimal): string;
  day(day: Day): string;
  shortDay(day: Day): string;
  month(day: Day): string;
  time(instant: Instant): string;
  dayAndTime(instant: Instant): string;
}

export interface FormatSettings {
  locale: string;
  /** The device's own locale, whose keypad types the numbers, where it differs from the language's. */
  numberLocale?: string;
  currency: string;
  timeZone: string;
}

const INDIAN_SCALES = [
  [1e7, ' Cr'],
  [1e5, ' L'],
  [1e3, 'K'],
] as const;
const WESTERN_SCALES = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const;

/** Figures are written in Latin digits, so a locale with digits of its own lends them no marks. */
const hasLatinDigits = (locale: string): boolean =>
  new Intl.NumberFormat(locale).format(1) === '1';

export function createFormats({
  locale,
  numberLocale = locale,
  currency,
  timeZone,
}: FormatSettings): Formats {
  const isRupees = currency === 'INR';
  const region = isRupees ? `${locale.slice(0, 2)}-IN` : locale;
  const numberRegion =
    isRupees || !hasLatinDigits(numberLocale) ? region : numberLocale;
  const [groupMark = ',', ...marks] =
    new Intl.NumberFormat(numberRegion).format(123456.5).match(/\D/g) ?? [];
  const decimalMark = marks.at(-1) === ',' ? ',' : '.';
  const groups =
    marks.length > 1 ? /\B(?=(\d{2})*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  const moneyPattern = new Intl.NumberFormat(numberRegion, {
    style: 'currency',
    currency,
  }).format(0);

  // Intl takes floats on Hermes, so it supplies the marks and the digits stay exact.
  const digits = (value: Decimal): string => {
    const [whole = '', fraction] = value.split('.');
    return (
      whole.replace(groups, groupMark) +
      (fraction ? decimalMark + fraction : '')
    );
  };
  const withSymbol = (value: Decimal, scale: string = ''): string =>
    (value.startsWith('-') ? '−' : '') +
    moneyPattern.replace(/0([.,]0+)?/, digits(value.replace('-', '')) + scale);
  const dates = (
    options: Intl.DateTimeFormatOptions,
  ): ((value: Day | Instant) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return value =>
      (format ??= new Intl.DateTimeFormat(region, {
        timeZone: 'UTC',
        ...options,
      })).format(new Date(value));
  };
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  // Hermes knows only the phone's own zone names, and throws on a newer one such as Europe/Kyiv.
  const times = (options: Intl.DateTimeFormatOptions): Formats['time'] => {
    const write = dates(options);
    return instant =>
      write(`${dayIn(timeZone, instant)}T${clockTimeIn(timeZone, instant)}Z`);
  };

  return {
    decimalMark,
    money: amount => withSymbol(toMoney(amount, currency)),
    rate: rate => {
      const exact = roundTo(rate, QUANTITY_DECIMALS);
      const money = toMoney(rate, currency);
      return withSymbol(exact.eq(money) ? money : exact.toFixed());
    },
    shortMoney: amount => {
      const scales = isRupees ? INDIAN_SCALES : WESTERN_SCALES;
      const [size, scale] = scales.find(
        ([floor]) => Math.abs(Number(amount)) >= floor,
      ) ?? [1, ''];
      return withSymbol(
        roundTo(roundTo(amount, 2).div(size), 2).toFixed(),
        scale,
      );
    },
    quantity: (qty, unit) =>
      digits(roundTo(qty, QUANTITY_DECIMALS).toFixed()).replace('-', '−') +
      (unit ? ` ${unit}` : ''),
    percent: pct => `${digits(roundTo(pct, 2).toFixed()).replace('-', '−')}%`,
    day: dates(date),
    shortDay: dates({ day: 'numeric', month: 'short' }),
    month: dates({ month: 'short', year: 'numeric' }),
    time: times(clock),
    dayAndTime: times({ ...date, ...clock }),
  };
}
