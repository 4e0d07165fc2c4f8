import { useRef } from 'react';
import {
  attendanceApi,
  attendanceKind,
  type Mark,
} from '../../../../core/contracts/attendance';
import { refuseLockedMark } from '../../../../core/domain/attendance';
import { afterFrame } from '../../../shared/application/afterFrame';
import { usePorts } from '../../../shared/application/services';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useQueuedWrite } from '../../../shared/infrastructure/outbox';
import type { ShownMark } from '../application/layMarks';
import { useHeldFix, type HeldFix } from './useHeldFix';

export interface MarkChange extends Pick<
  Mark,
  'workerId' | 'date' | 'status' | 'otHours'
> {
  /** The mark on screen when the change was made. */
  seen: ShownMark | undefined;
}

type UndrawnMarks = Map<
  string,
  Pick<ShownMark, 'status' | 'otHours' | 'version'>
>;

export interface Marking {
  isAllowed: boolean;
  fix: HeldFix;
  save(changes: MarkChange[]): Promise<void>;
}

export function useMarking({ isInUse }: { isInUse: boolean }): Marking {
  const { device } = usePorts();
  const { can } = useWorkspace();
  const isAllowed = useProject().status === 'active' && can(attendanceApi.mark);
  const fix = useHeldFix(isAllowed && isInUse);
  const queue = useQueuedWrite(attendanceKind);
  // A second tap can come before the first is stored and drawn. It must edit that mark, not rival it.
  const storing = useRef<Promise<UndrawnMarks>>(null);

  async function store(
    wanted: MarkChange[],
    undrawn: UndrawnMarks,
  ): Promise<void> {
    const changes = wanted.filter(
      ({ workerId, date, status, otHours, seen }) => {
        const current = undrawn.get(workerId + date) ?? seen;
        return current?.status !== status || current.otHours !== otHours;
      },
    );
    if (changes.length === 0) {
      return;
    }
    const markedAt = device.now();
    const place = fix.current() ?? { lat: null, lng: null };
    const ids = await queue(
      changes.map(({ seen, ...change }) => {
        if (seen) {
          refuseLockedMark(seen.markedAt, markedAt);
        }
        const replaces = (undrawn.get(change.workerId + change.date) ?? seen)
          ?.version;
        return { ...change, ...place, markedAt, replaces };
      }),
    );
    changes.forEach((change, index) =>
      undrawn.set(change.workerId + change.date, {
        ...change,
        version: ids[index]!,
      }),
    );
  }

  async function save(changes: MarkChange[]): Promise<void> {
    const earlier = storing.current ?? Promise.resolve(new Map());
    const stored = earlier.then(undrawn => store(changes, undrawn));
    const settled = Promise.allSettled([stored]).then(() => earlier);
    storing.current = settled;
    await settled;
    afterFrame(() => {
      if (storing.current === settled) {
        storing.current = null;
      }
    });
    await stored;
  }

  return { isAllowed, fix, save };
}
