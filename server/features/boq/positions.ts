import { eq, sql } from 'drizzle-orm';
import type { CompanyContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { one, owned } from '../../shared/database/records';
import { findProject } from '../projects';
import { boqItems, type BoqItemRow } from './tables';

type NewBoqItem = Pick<
  BoqItemRow,
  'section' | 'code' | 'description' | 'unit' | 'plannedQty' | 'rate'
>;

/** The end of the section if the bill has it, or else the end of the bill. */
export async function positionFor(
  context: CompanyContext,
  projectId: string,
  section: string | null,
): Promise<number> {
  const { position } = await one(
    context.tx
      .select({
        position: sql<number>`coalesce(
          max(${boqItems.position}) filter (where ${boqItems.section} = ${section}), max(${boqItems.position}) + 1, 1)`,
      })
      .from(boqItems)
      .where(owned(context, boqItems, eq(boqItems.projectId, projectId))),
  );
  return position;
}

export async function appendBoqItems(
  context: CompanyContext,
  projectId: string,
  items: NewBoqItem[],
): Promise<void> {
  await findProject(context, projectId, 'lock');
  const first = await positionFor(context, projectId, null);
  await insertMany(
    context,
    boqItems,
    items.map((item, offset) => ({
      ...item,
      projectId,
      position: first + offset,
    })),
  );
}
