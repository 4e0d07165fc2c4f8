import type { Day } from './calendar';
import { Refusal } from './refusal';

/** An unbroken time on the roll. Both days count. */
export interface Stint {
  joinedAt: Day;
  leftAt: Day | null;
}

/** A worker's latest stint, with those before it, oldest first. */
export interface Employment extends Stint {
  pastStints: Stint[];
}

export const stintsOf = ({
  pastStints,
  joinedAt,
  leftAt,
}: Employment): Stint[] => [...pastStints, { joinedAt, leftAt }];

export const firstJoined = ({ pastStints, joinedAt }: Employment): Day =>
  pastStints[0]?.joinedAt ?? joinedAt;

const covers = ({ joinedAt, leftAt }: Stint, day: Day): boolean =>
  joinedAt <= day && (!leftAt || day <= leftAt);

export const isOnRoll = (worker: Employment, day: Day): boolean =>
  covers(worker, day) || worker.pastStints.some(stint => covers(stint, day));

export function refuseTangledStints({
  pastStints,
  joinedAt,
  leftAt,
}: Employment): void {
  const leftBefore = pastStints[pastStints.length - 1]?.leftAt;
  if (leftBefore && joinedAt <= leftBefore) {
    throw new Refusal('rejoinsBeforeLeaving', {
      field: 'joinedAt',
      params: { date: leftBefore },
    });
  }
  if (leftAt && leftAt < joinedAt) {
    throw new Refusal('leavesBeforeJoining', {
      field: 'leftAt',
      params: { date: joinedAt },
    });
  }
}
