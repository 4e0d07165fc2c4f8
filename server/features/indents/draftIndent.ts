import { eq, max } from 'drizzle-orm';
import type { Indent, indentApi } from '../../../core/contracts/indents';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { suggestedDay, suggestedOrder } from '../../../core/domain/indents';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { findOwned, one, owned } from '../../shared/database/records';
import { findProject, refuseIfClosed, todayOn } from '../projects';
import { materials, refuseForeignMaterials, withFigures } from '../stock';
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
  await refuseForeignMaterials(context, projectId, lines);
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
  refuseIfClosed(
    await findProject(context, fields.projectId, 'lock'),
    context.now,
  );
  const { last } = await one(
    context.tx
      .select({ last: max(indents.number) })
      .from(indents)
      .where(owned(context, indents, eq(indents.projectId, fields.projectId))),
  );
  const indent = await one(
    context.tx
      .insert(indents)
      .values({
        ...fields,
        number: (last ?? 0) + 1,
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
