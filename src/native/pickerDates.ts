import moment from 'moment';
import type { Day } from '../../core/domain/calendar';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

// The system's pickers work in the phone's zone, where a clock change can skip midnight but never noon.
const toDate = (day: Day): Date => moment(`${day}T12:00`).toDate();

export const toDay = (date: Date): Day =>
  moment(date).locale('en').format('YYYY-MM-DD');

/** Opens on the allowed day that is nearest to the wanted one. */
export function pickerDates(
  wanted: Day,
  earliest?: Day,
  latest?: Day,
): PickerDates {
  // The picker throws on an empty range. The form's own rules explain it better.
  if (earliest && latest && earliest > latest) {
    return { value: toDate(wanted) };
  }
  const notTooEarly = earliest && wanted < earliest ? earliest : wanted;
  return {
    value: toDate(latest && wanted > latest ? latest : notTooEarly),
    minimumDate: earliest ? toDate(earliest) : undefined,
    maximumDate: latest ? toDate(latest) : undefined,
  };
}
