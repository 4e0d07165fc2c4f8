import { eq } from 'drizzle-orm';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { Tender, tenderApi } from '../../../core/contracts/tenders';
import { toQuantity } from '../../../core/domain/decimal';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import {
  deleteOwned,
  one,
  owned,
  updateOwned,
} from '../../shared/database/records';
import { boqItems } from '../boq';
import {
  findProject,
  nextNumberOn,
  refuseForeign,
  refuseIfClosed,
} from '../projects';
import { lockOpenTender, readTender } from './queries';
import { tenderLines, tenders, type TenderRow } from './tables';

type NewTender = ParsedInputOf<typeof tenderApi.create>;

async function replaceLines(
  context: MemberContext,
  { id, projectId }: TenderRow,
  lines: NewTender['lines'],
): Promise<void> {
  await refuseForeign(
    context,
    projectId,
    boqItems,
    lines.map(line => line.boqItemId),
  );
  await context.tx
    .delete(tenderLines)
    .where(owned(context, tenderLines, eq(tenderLines.tenderId, id)));
  await insertMany(
    context,
    tenderLines,
    lines.map(({ boqItemId, qty }) => ({
      tenderId: id,
      boqItemId,
      qty: toQuantity(qty),
    })),
  );
}

export async function createTender(
  context: MemberContext,
  { projectId, title, lines }: NewTender,
): Promise<Tender> {
  refuseIfClosed(await findProject(context, projectId), context.now);
  const number = await nextNumberOn(context, projectId, tenders);
  const tender = await one(
    context.tx
      .insert(tenders)
      .values({ projectId, title, number, createdAt: context.now })
      .returning(),
  );
  await replaceLines(context, tender, lines);
  return readTender(context, tender.id);
}

export async function editTender(
  context: MemberContext,
  { id, title, lines }: ParsedInputOf<typeof tenderApi.update>,
): Promise<Tender> {
  const tender = await lockOpenTender(context, id);
  await updateOwned(context, tenders, id, { title });
  if (lines) {
    await replaceLines(context, tender, lines);
  }
  return readTender(context, id);
}

export async function deleteTender(
  context: MemberContext,
  { id }: { id: string },
): Promise<void> {
  await lockOpenTender(context, id);
  await deleteOwned(context, tenders, id);
}
