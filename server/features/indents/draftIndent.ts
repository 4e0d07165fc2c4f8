import { eq } from 'drizzle-orm';
import type { Indent, indentApi } from '../../../core/contracts/indents';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { suggestedDay, suggestedOrder } from '../../../core/domain/indents';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { findOwned, one, owned } from '../../shared/database/records';
import {
  findProject,
  nextNumberOn,
  refuseForeign,
  refuseIfClosed,
  todayOn,
} from '../projects';
import { materials, withFigures } from '../stock';
import { toQuantity } from '../../../core/domain/decimal';
import { moveIndent } from './moveIndent';
import { listIndents, readIndent } from './queries';
import { indentLines, indents } from './tables';

type NewIndent = ParsedInputOf<typeof indentApi.create>;

async function writeLines(
  context: MemberContext,
  { id, projectId }: Pick<Indent, 'id' | 'projectId'>,
  lines: NewIndent['lines'],
): Promise<void> {
  await refuseForeign(
    context,
    projectId,
    materials,
    lines.map(line => line.materialId),
  );
  await context.tx
    .delete(indentLines)
    .where(owned(context, indentLines, eq(indentLines.indentId, id)));
  await insertMany(
    context,
    indentLines,
    lines.map(line => ({ ...line, indentId: id, qty: toQuantity(line.qty) })),
  );
}

export async function draftIndent(
  context: MemberContext,
  { lines, ...fields }: NewIndent,
): Promise<Indent> {
  const number = await nextNumberOn(context, fields.projectId, indents);
  refuseIfClosed(await findProject(context, fields.projectId), context.now);
  const indent = await one(
    context.tx
      .insert(indents)
      .values({
        ...fields,
        number,
        requestedBy: context.userId,
        createdAt: context.now,
      })
      .returning(),
  );
  await writeLines(context, indent, lines);
  return readIndent(context, indent.id);
}

export async function editIndent(
  context: MemberContext,
  { id, lines, ...changes }: ParsedInputOf<typeof indentApi.update>,
): Promise<Indent> {
  const undecided = {
    submittedAt: null,
    decidedBy: null,
    decidedAt: null,
    reason: null,
  };
  const indent = await moveIndent(context, id, 'edit', {
    ...changes,
    ...undecided,
  });
  if (lines) {
    await writeLines(context, indent, lines);
  }
  return readIndent(context, id);
}

/** Everyone who gets the low-stock alert may tap it, so an indent that is under way is not drafted again. */
export async function reorder(
  context: MemberContext,
  { id }: { id: string },
): Promise<Indent> {
  const material = await one(
    withFigures(context, [await findOwned(context, materials, id)]),
  );
  const project = await findProject(context, material.projectId, 'lock');
  const underWay = await listIndents(context, {
    projectId: project.id,
    awaitingMaterialId: id,
    limit: 1,
  });
  return (
    underWay.items[0] ??
    draftIndent(context, {
      projectId: project.id,
      neededBy: suggestedDay(todayOn(context, project), material.daysOfCover),
      lines: [{ materialId: id, qty: suggestedOrder(material) }],
    })
  );
}
