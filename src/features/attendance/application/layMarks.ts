import type {
  attendanceApi,
  Mark,
} from '../../../../core/contracts/attendance';
import type { InputOf } from '../../../../core/contracts/operation';
import type { Instant } from '../../../../core/domain/calendar';

export type ShownMark = Pick<
  Mark,
  'workerId' | 'date' | 'status' | 'otHours' | 'lat' | 'markedAt' | 'version'
> &
  Partial<Pick<Mark, 'editedAt' | 'isOnTime' | 'flags'>> & {
    isPending?: boolean;
  };

interface QueuedMark {
  id: string;
  input: InputOf<typeof attendanceApi.mark>;
  createdAt: Instant;
  record?: Mark | null;
}

export function afterItem(
  current: ShownMark | undefined,
  { id, input, createdAt, record }: QueuedMark,
): ShownMark {
  if (current && current.version !== input.replaces) {
    // The server has this item already, or a copy that will win over it.
    return current.version === id
      ? { ...current, isPending: !record }
      : current;
  }
  return (
    record ?? {
      workerId: input.workerId,
      date: input.date,
      lat: input.lat ?? null,
      markedAt: input.markedAt ?? createdAt,
      ...current,
      status: input.status,
      otHours: input.otHours ?? '0',
      version: id,
      isPending: true,
    }
  );
}

// Laying thousands of marks afresh at every tap would show as a pause.
const lastLaid = new WeakMap<
  QueuedMark,
  { under?: ShownMark; shown: ShownMark }
>();

function afterItemOnce(
  under: ShownMark | undefined,
  item: QueuedMark,
): ShownMark {
  const last = lastLaid.get(item);
  if (last && last.under === under) {
    return last.shown;
  }
  const shown = afterItem(under, item);
  lastLaid.set(item, { under, shown });
  return shown;
}

/** The server's marks with this device's laid over them: one day's by worker, or one worker's by date. */
export function layMarks(
  stored: readonly Mark[],
  queued: readonly QueuedMark[],
  by: 'workerId' | 'date',
): Map<string, ShownMark> {
  const marks = new Map<string, ShownMark>(
    stored.map(mark => [mark[by], mark]),
  );
  for (const item of queued) {
    marks.set(item.input[by], afterItemOnce(marks.get(item.input[by]), item));
  }
  return marks;
}
