import { eq } from 'drizzle-orm';
import type { Day, Instant } from '../../../core/domain/calendar';
import type { Decimal } from '../../../core/domain/decimal';
import type { MemberContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { boqItems } from '../boq';
import { projects, todayOn } from '../projects';

/** A BOQ item that progress is logged against, with what its project says about that. */
export interface Target {
  id: string;
  projectId: string;
  plannedQty: Decimal | null;
  installedQty: Decimal;
  closedAt: Instant | null;
  today: Day;
}

export async function lockTargets(
  context: MemberContext,
  ids: string[],
): Promise<Map<string, Target>> {
  const { id, projectId, plannedQty, installedQty } = boqItems;
  const { closedAt, timeZone } = projects;
  const rows = await context.tx
    .select({ id, projectId, plannedQty, installedQty, closedAt, timeZone })
    .from(boqItems)
    .innerJoin(projects, eq(projects.id, projectId))
    .where(owned(context, boqItems, amongIds(id, ids)))
    .orderBy(id)
    .for('no key update', { of: boqItems });
  const todayIn: Record<string, Day> = {};
  return new Map(
    rows.map(row => [
      row.id,
      { ...row, today: (todayIn[row.timeZone] ??= todayOn(context, row)) },
    ]),
  );
}
