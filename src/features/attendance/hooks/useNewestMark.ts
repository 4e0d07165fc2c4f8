import { attendanceKind } from '../../../../core/contracts/attendance';
import type { Day } from '../../../../core/domain/calendar';
import { useNewestItem } from '../../../shared/infrastructure/outbox';
import { afterItem, type ShownMark } from '../application/layMarks';
import type { MusterRow } from './useMusterRows';

/** A row's mark as soon as it is stored, a frame before the whole sheet is worked out again. */
export function useNewestMark(
  { worker, mark }: MusterRow,
  date: Day,
): ShownMark | undefined {
  const item = useNewestItem(
    attendanceKind,
    ({ id, input }) =>
      input.workerId === worker.id &&
      input.date === date &&
      id !== mark?.version,
  );
  return item ? afterItem(mark, item) : mark;
}
