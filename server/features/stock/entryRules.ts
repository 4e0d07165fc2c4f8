import { sql } from 'drizzle-orm';
import { refuseFutureDay } from '../../../core/domain/calendar';
import { toQuantity } from '../../../core/domain/decimal';
import { Refusal } from '../../../core/domain/refusal';
import type { StockEntry } from '../../../core/domain/stock';
import type { MemberContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { boqItems } from '../boq';
import { parties } from '../parties';
import { refuseIfClosed, todayOn } from '../projects';
import type { LockedMaterial } from './lockMaterials';
import type { NewMovement } from './tables';

export type Posting = StockEntry &
  Omit<NewMovement, 'projectId' | 'seq' | 'value' | 'createdBy' | 'receivedAt'>;

const REFERENCES = ['vendorId', 'toPartyId', 'boqItemId'] as const;

/** Drops the fields that mean nothing to the entry's kind. */
export const tidied = <Entry extends Posting>(entry: Entry): Entry => ({
  ...entry,
  qty: toQuantity(entry.qty),
  ...(entry.kind === 'receive'
    ? { toPartyId: null, boqItemId: null }
    : { vendorId: null, rate: null, qualityGrade: null, deliveryNote: null }),
});

/** Looks up all that the entries refer to, so that a bad id refuses its own entry and not the whole set. */
export async function prepareChecks(
  context: MemberContext,
  entries: readonly Posting[],
): Promise<(entry: Posting, material: LockedMaterial) => void> {
  const idsIn = (...fields: (typeof REFERENCES)[number][]): string[] =>
    entries.flatMap(entry => fields.flatMap(field => entry[field] ?? []));
  const { rows } = await context.tx.execute<{
    id: string;
    projectId: string | null;
  }>(sql`
    select id, project_id as "projectId" from ${boqItems}
    where ${owned(context, boqItems, amongIds(boqItems.id, idsIn('boqItemId')))}
    union all select id, null from ${parties}
    where ${owned(context, parties, amongIds(parties.id, idsIn('vendorId', 'toPartyId')))}`);
  const projectOf = new Map(rows.map(row => [row.id, row.projectId]));

  return (entry, material) => {
    refuseIfClosed(material, entry.capturedAt);
    refuseFutureDay(entry.date, todayOn(context, material));
    for (const field of REFERENCES) {
      const expected = field === 'boqItemId' ? material.projectId : null;
      if (entry[field] && projectOf.get(entry[field]) !== expected) {
        throw new Refusal('notFound', { status: 404, field });
      }
    }
  };
}
