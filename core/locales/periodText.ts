import type { Period } from '../domain/calendar';
import type { Formats } from './formats';

export function periodText(
  { day, shortDay }: Formats,
  { from, to }: Period,
): string {
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return from === to
    ? day(to)
    : `${isOneYear ? shortDay(from) : day(from)} – ${day(to)}`;
}
